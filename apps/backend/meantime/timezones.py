"""A device's timezone: an IANA name, and a UTC offset for when the name is unknown here.

A device can report a custom zone such as "GMT+05:30", or a name newer than the server's tzdata.
"""

from datetime import timedelta, timezone, tzinfo
from typing import Annotated, Self
from zoneinfo import ZoneInfo, available_timezones

from pydantic import Field, model_validator

from meantime.schema_types import STORABLE, Schema

_KNOWN_NAMES = frozenset(available_timezones())
_MAX_UTC_OFFSET_MINUTES = 18 * 60

TimezoneName = Annotated[str, Field(max_length=100), STORABLE]
UtcOffsetMinutes = Annotated[int, Field(ge=-_MAX_UTC_OFFSET_MINUTES, le=_MAX_UTC_OFFSET_MINUTES)]


class DeviceTimezone(Schema):
    """The base of each request that carries a timezone."""

    timezone: TimezoneName | None
    utc_offset_minutes: UtcOffsetMinutes | None = Field(
        default=None, description="Minutes ahead of UTC. Used only where `timezone` is unknown."
    )

    @model_validator(mode="after")
    def require_known_name_or_offset(self) -> Self:
        is_name_unknown = self.timezone is not None and self.timezone not in _KNOWN_NAMES
        if is_name_unknown and self.utc_offset_minutes is None:
            raise ValueError(
                "unknown timezone; expected an IANA name such as Europe/London, or utcOffsetMinutes"
            )
        return self


def resolve_timezone(name: str, utc_offset_minutes: int | None) -> tzinfo:
    if name in _KNOWN_NAMES:
        return ZoneInfo(name)
    return timezone(timedelta(minutes=utc_offset_minutes or 0))
