from datetime import datetime

from sqlmodel import Field, SQLModel


class RateLimitWindowRow(SQLModel, table=True):
    __tablename__ = "rate_limit_windows"
    # Losing the counts in a database crash is harmless, and no request waits for a disk flush.
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    key_digest: str = Field(primary_key=True)
    """A keyed digest of the action and its subject, so no address or id is stored."""
    request_count: int
    expires_at: datetime
