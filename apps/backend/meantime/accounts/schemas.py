from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field

from meantime.schema_types import STORABLE, ClockTime, GapMinutes, Instant, Locale, Schema
from meantime.timezones import DeviceTimezone, TimezoneName

CODE_LENGTH = 6
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 256


def _remove_whitespace(value: object) -> object:
    return "".join(value.split()) if isinstance(value, str) else value


Email = Annotated[EmailStr, Field(max_length=254), STORABLE, AfterValidator(str.lower)]
Password = Annotated[str, Field(max_length=MAX_PASSWORD_LENGTH), STORABLE]
NewPassword = Annotated[
    str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH), STORABLE
]
Code = Annotated[
    str, Field(pattern=f"^[0-9]{{{CODE_LENGTH}}}$"), BeforeValidator(_remove_whitespace)
]


class User(Schema):
    """The account's identity, which only the server writes, and its synced settings."""

    id: UUID
    email: str | None
    is_anonymous: bool
    usual_gap_minutes: GapMinutes
    morning_plan_time: ClockTime
    timezone: TimezoneName
    locale: Locale | None
    created_at: Instant
    updated_at: Instant
    deleted_at: Instant | None = None


class UserInput(DeviceTimezone):
    """Pushed settings. A setting that is left out or null keeps its stored value."""

    updated_at: Instant
    usual_gap_minutes: GapMinutes | None = None
    morning_plan_time: ClockTime | None = None
    timezone: TimezoneName | None = None
    locale: Locale | None = None


class AuthResponse(Schema):
    token: str
    user: User


class AnonymousAccountRequest(DeviceTimezone):
    timezone: TimezoneName
    locale: Locale | None = None


class LinkRequest(Schema):
    email: Email
    password: NewPassword


class LinkConfirmation(Schema):
    code: Code


class SignInRequest(Schema):
    email: Email
    password: Password


class PasswordResetRequest(Schema):
    email: Email


class PasswordResetConfirmation(Schema):
    email: Email
    code: Code
    password: NewPassword
