"""Free limits, usage and the Pro entitlement."""

from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from meantime.accounts.models import UserRow
from meantime.billing.models import EntitlementRow, UsageRow
from meantime.billing.schemas import Entitlement, SubscriptionPlan, Usage
from meantime.clock import get_current_time
from meantime.errors import ApiError, ErrorCode, create_deleted_account_error
from meantime.notices import publish_change
from meantime.records.models import CaptureRow, PickEventRow, is_owned_by
from meantime.records.storage import lock_user

FREE_SORT_LIMIT = 20
FREE_PICK_LIMIT = 60

# Every pull runs this query, so it is one statement and is built once.
_STATUS_QUERY = (
    select(
        col(EntitlementRow.pro),
        col(EntitlementRow.plan),
        col(EntitlementRow.expires_at),
        select(col(UsageRow.sorts_used))
        .where(col(UsageRow.user_id) == UserRow.id)
        .where(col(UsageRow.month_key) == bindparam("month_key"))
        .label("sorts_used"),
        select(func.count())
        .where(
            is_owned_by(PickEventRow, bindparam("user_id")),
            col(PickEventRow.outcome) == "shown",
            col(PickEventRow.at) >= bindparam("month_start"),
            col(PickEventRow.at) < bindparam("month_end"),
        )
        .label("picks_used"),
    )
    .select_from(UserRow)
    .outerjoin(EntitlementRow)
    .where(col(UserRow.id) == bindparam("user_id"))
)


async def load_billing_status(session: AsyncSession, user: UserRow) -> tuple[Usage, Entitlement]:
    now = user.get_local_time()
    month_start = now.replace(day=1, hour=0, minute=0, second=0, microsecond=0, fold=0)
    month_key = f"{now:%Y-%m}"
    connection = await session.connection()
    result = await connection.execute(
        _STATUS_QUERY,
        {
            "user_id": user.id,
            "month_key": month_key,
            "month_start": month_start,
            "month_end": month_start + relativedelta(months=1),
        },
    )
    row = result.first()
    if row is None:
        raise create_deleted_account_error()
    usage = Usage(
        month_key=month_key,
        sorts_used=row.sorts_used or 0,
        picks_used=row.picks_used,
        sort_limit=FREE_SORT_LIMIT,
        pick_limit=FREE_PICK_LIMIT,
    )
    is_pro = bool(row.pro) and (row.expires_at is None or row.expires_at > now)
    plan = row.plan if is_pro else None
    return usage, Entitlement(pro=is_pro, plan=plan, expires_at=row.expires_at)


async def require_pro(session: AsyncSession, user: UserRow) -> None:
    _, entitlement = await load_billing_status(session, user)
    if not entitlement.pro:
        raise ApiError(ErrorCode.PRO_REQUIRED, "This feature requires a Pro entitlement.")


def require_sort_allowance(usage: Usage, entitlement: Entitlement) -> None:
    if not entitlement.pro and usage.sorts_used >= usage.sort_limit:
        raise ApiError(
            ErrorCode.SORT_LIMIT_REACHED,
            f"All {usage.sort_limit} free sorts of {usage.month_key} are used.",
        )


async def consume_sort(session: AsyncSession, locked_user: UserRow) -> None:
    """Count one sort, or refuse it. The user's lock makes the limit hold under concurrency."""
    usage, entitlement = await load_billing_status(session, locked_user)
    require_sort_allowance(usage, entitlement)
    new_count = {"sorts_used": usage.sorts_used + 1}
    await session.exec(
        insert(UsageRow)
        .values(user_id=locked_user.id, month_key=usage.month_key, **new_count)
        .on_conflict_do_update(index_elements=["user_id", "month_key"], set_=new_count)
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
