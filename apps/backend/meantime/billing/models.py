from datetime import datetime
from uuid import UUID

from sqlalchemy import String
from sqlmodel import Field, SQLModel

from meantime.billing.schemas import SubscriptionPlan


class UsageRow(SQLModel, table=True):
    """Sorts used in one month. Picks used are counted from the pick events."""

    __tablename__ = "usages"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    month_key: str = Field(primary_key=True)
    sorts_used: int


class EntitlementRow(SQLModel, table=True):
    __tablename__ = "entitlements"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    pro: bool
    plan: SubscriptionPlan | None = Field(default=None, sa_type=String)
    expires_at: datetime | None = None
