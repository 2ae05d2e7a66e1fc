from datetime import datetime
from typing import Literal

from meantime.schema_types import Schema

SubscriptionPlan = Literal["monthly", "annual"]


class Usage(Schema):
    """The counts for the user's calendar month, and the limits that apply without Pro."""

    month_key: str
    sorts_used: int
    picks_used: int
    sort_limit: int
    pick_limit: int


class Entitlement(Schema):
    """`pro` is false once `expiresAt` has passed."""

    pro: bool
    plan: SubscriptionPlan | None
    expires_at: datetime | None


FREE_ENTITLEMENT = Entitlement(pro=False, plan=None, expires_at=None)
