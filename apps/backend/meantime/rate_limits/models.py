from datetime import datetime

from sqlmodel import Field, SQLModel


class RateLimitWindowRow(SQLModel, table=True):
    __tablename__ = "rate_limit_windows"

    key_digest: str = Field(primary_key=True)
    """A keyed digest of the action and its subject, so no address or id is stored."""
    request_count: int
    expires_at: datetime
