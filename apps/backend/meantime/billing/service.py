"""Free limits, usage and the Pro entitlement."""

from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta
from sqlalchemy import bindparam, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from meantime.accounts.models import UserRow
from meantime.billing.models import EntitlementRow, UsageRow
from meantime.billing.schemas import Entitlement, SubscriptionPlan, Usage
from meantime.clock import get_current_time
from meantime.errors import ApiError, ErrorCode
from meantime.records.models import CaptureRow, PickEventRow, is_owned_by
from meantime.records.storage import lock_user
from meantime.sync.notices import publish_change

FREE_SORT_LIMIT = 20
FREE_PICK_LIMIT = 60

# Every pull runs this query, so it is one statement and is built once.
_STATUS_QUERY = (
    select(
        EntitlementRow,
        select(UsageRow.sorts_used)
        .where(UsageRow.user_id == UserRow.id, col(UsageRow.month_key) == bindparam("month_key"))
        .scalar_subquery(),
        select(func.count())
        .where(
            PickEventRow.user_id == UserRow.id,
            PickEventRow.outcome == "shown",
            col(PickEventRow.at) >= bindparam("month_start"),
            col(PickEventRow.at) < bindparam("month_end"),
        )
        .scalar_subquery(),
    )
    .select_from(UserRow)
    .outerjoin(EntitlementRow)
    .where(col(UserRow.id) == bindparam("user_id"))
)


async def load_billing_status(session: AsyncSession, user: UserRow) -> tuple[Usage, Entitlement]:
    month_start = _get_month_start(user)
    month_key = _format_month_key(month_start)
    result = await session.exec(
        _STATUS_QUERY,
        params={
            "user_id": user.id,
            "month_key": month_key,
            "month_start": month_start,
            "month_end": month_start + relativedelta(months=1),
        },
    )
    entitlement_row, sorts_used, picks_used = result.first() or (None, 0, 0)
    usage = Usage(
        month_key=month_key,
        sorts_used=sorts_used or 0,
        picks_used=picks_used,
        sort_limit=FREE_SORT_LIMIT,
        pick_limit=FREE_PICK_LIMIT,
    )
    return usage, _build_entitlement(entitlement_row)


async def require_pro(session: AsyncSession, user: UserRow) -> None:
    _, entitlement = await load_billing_status(session, user)
    if not entitlement.pro:
        raise ApiError(ErrorCode.PRO_REQUIRED, "This feature requires a Pro entitlement.")


async def require_sort_allowance(session: AsyncSession, user: UserRow) -> None:
    usage, entitlement = await load_billing_status(session, user)
    if not entitlement.pro and usage.sorts_used >= usage.sort_limit:
        raise ApiError(
            ErrorCode.SORT_LIMIT_REACHED,
            f"All {usage.sort_limit} free sorts of {usage.month_key} are used.",
        )


async def consume_sort(session: AsyncSession, locked_user: UserRow) -> None:
    """Count one sort, or refuse it. The user's lock makes the limit hold under concurrency."""
    await require_sort_allowance(session, locked_user)
    month_key = _format_month_key(_get_month_start(locked_user))
    await session.exec(
        insert(UsageRow)
        .values(user_id=locked_user.id, month_key=month_key, sorts_used=1)
        .on_conflict_do_update(
            index_elements=["user_id", "month_key"], set_={"sorts_used": UsageRow.sorts_used + 1}
        )
    )
    await publish_change(session, locked_user.id)


def create_subscription(plan: SubscriptionPlan) -> Entitlement:
    """Return a Pro entitlement that lasts one period of `plan` from now."""
    period = relativedelta(years=1) if plan == "annual" else relativedelta(months=1)
    return Entitlement(pro=True, plan=plan, expires_at=get_current_time() + period)


async def set_entitlement(session: AsyncSession, user_id: UUID, entitlement: Entitlement) -> None:
    await lock_user(session, user_id)
    await session.merge(EntitlementRow(user_id=user_id, **entitlement.model_dump()))
    # Captures that the limit held back can now be claimed without waiting for their leases.
    await session.exec(
        update(CaptureRow)
        .where(is_owned_by(CaptureRow, user_id), col(CaptureRow.state) == "pending")
        .values(leased_until=None)
    )
    await publish_change(session, user_id)
    await session.commit()


def _build_entitlement(row: EntitlementRow | None) -> Entitlement:
    if row is None:
        return Entitlement(pro=False, plan=None, expires_at=None)
    has_expired = row.expires_at is not None and row.expires_at <= get_current_time()
    is_active = row.pro and not has_expired
    return Entitlement(
        pro=is_active, plan=row.plan if is_active else None, expires_at=row.expires_at
    )


def _get_month_start(user: UserRow) -> datetime:
    timezone = ZoneInfo(user.timezone)
    local_time = get_current_time().astimezone(timezone)
    return datetime(local_time.year, local_time.month, 1, tzinfo=timezone)


def _format_month_key(month_start: datetime) -> str:
    return month_start.strftime("%Y-%m")
