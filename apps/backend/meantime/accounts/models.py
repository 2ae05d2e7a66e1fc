from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import String
from sqlmodel import Field, SQLModel

from meantime.clock import get_current_time
from meantime.fields import DEFAULT_GAP_MINUTES
from meantime.timezones import resolve_timezone

CodePurpose = Literal["link", "password_reset"]


class UserRow(SQLModel, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str | None = Field(default=None, unique=True)
    password_hash: str | None = None
    token_version: int = 0
    """Incrementing this revokes every token issued so far."""
    usual_gap_minutes: int = DEFAULT_GAP_MINUTES
    morning_plan_time: str = "07:30"
    timezone: str
    utc_offset_minutes: int | None = None
    locale: str | None = None
    created_at: datetime
    updated_at: datetime
    last_stored_at: datetime
    """The highest `stored_at` issued to any of this user's records."""

    @property
    def is_anonymous(self) -> bool:
        return self.email is None

    def get_local_time(self) -> datetime:
        """Return the current time in the user's timezone."""
        timezone = resolve_timezone(self.timezone, self.utc_offset_minutes)
        return get_current_time().astimezone(timezone)


class DeletedAccountRow(SQLModel, table=True):
    __tablename__ = "deleted_accounts"

    id: UUID = Field(primary_key=True)


class VerificationCodeRow(SQLModel, table=True):
    """A mailed code that has not been entered yet. A new code replaces the previous one."""

    __tablename__ = "verification_codes"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    purpose: CodePurpose = Field(primary_key=True, sa_type=String)
    code_digest: str
    email: str
    password_hash: str | None = None
    """The password that takes effect when a link is confirmed."""
    attempt_count: int = 0
    expires_at: datetime
