"""The base model of the HTTP contract and the constrained types that its fields use."""

import re
from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

from meantime import fields

_LONE_SURROGATE = re.compile("[\ud800-\udfff]")

# These bounds leave room for timezone conversion and day arithmetic without overflow.
_MIN_INSTANT = datetime(1900, 1, 1, tzinfo=UTC)
_MAX_INSTANT = datetime(3000, 1, 1, tzinfo=UTC)


class Schema(BaseModel):
    """A camelCase JSON object. In a response, every field is present."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def _replace_unstorable_characters(value: object) -> object:
    """Remove NUL and replace lone surrogates, neither of which PostgreSQL can store."""
    if not isinstance(value, str):
        return value
    return _LONE_SURROGATE.sub("\ufffd", value.replace("\x00", ""))


def _validate_not_blank(text: str) -> str:
    if not text.strip():
        raise ValueError("text must contain a non-whitespace character")
    return text


STORABLE = BeforeValidator(_replace_unstorable_characters)
NOT_BLANK = AfterValidator(_validate_not_blank)

Instant = Annotated[AwareDatetime, Field(ge=_MIN_INSTANT, lt=_MAX_INSTANT)]
CalendarDate = Annotated[date, Field(ge=_MIN_INSTANT.date(), lt=_MAX_INSTANT.date())]
ClockTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
Locale = Annotated[str, Field(max_length=100), STORABLE]

CaptureText = Annotated[
    str, Field(min_length=1, max_length=fields.MAX_CAPTURE_LENGTH), STORABLE, NOT_BLANK
]
Title = Annotated[str, Field(min_length=1, max_length=fields.MAX_TITLE_LENGTH), STORABLE]
Notes = Annotated[str, Field(max_length=fields.MAX_NOTES_LENGTH), STORABLE]
StepText = Annotated[str, Field(max_length=fields.MAX_STEP_LENGTH), STORABLE]

Priority = Annotated[int, Field(ge=fields.HIGHEST_PRIORITY, le=fields.LOWEST_PRIORITY)]
GapMinutes = Annotated[int, Field(ge=fields.MIN_GAP_MINUTES, le=fields.MAX_GAP_MINUTES)]
StepMinutes = Annotated[int, Field(ge=fields.MIN_STEP_MINUTES, le=fields.MAX_STEP_MINUTES)]
EstimatedMinutes = Annotated[int, Field(ge=1, le=fields.MAX_ESTIMATED_MINUTES)]
