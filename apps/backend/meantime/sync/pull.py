"""Reads one page of the records that were stored after a cursor."""

from datetime import datetime

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from meantime.accounts.models import UserRow
from meantime.accounts.schemas import User
from meantime.billing.service import load_billing_status
from meantime.clock import EPOCH, get_current_time
from meantime.records.models import DailyPlanRow, SortResultRow, StoredRow
from meantime.records.schemas import DailyPlan, SortResult
from meantime.records.storage import load_records
from meantime.sync.page_queries import FLAT_COLLECTIONS, FLAT_RECORDS_QUERY, PAGE_END_QUERY
from meantime.sync.schemas import PullResponse

PAGE_SIZE = 2_000


async def render_page(session: AsyncSession, user: UserRow, since: datetime | None) -> str:
    """Return, as the JSON of a `PullResponse`, up to `PAGE_SIZE` records stored after `since`.

    The cursor and the records are read from one snapshot. Otherwise a record that changed during
    the pull would move past the cursor, and be missing from a page that claims to be the last.
    """
    usage, entitlement = await load_billing_status(session, user)
    page = PullResponse(
        user=User.model_validate(user, from_attributes=True),
        usage=usage,
        entitlement=entitlement,
        server_time=get_current_time(),
        cursor=user.last_stored_at,
        has_more=False,
    )
    page_start = since or EPOCH
    if page_start >= page.cursor:
        return page.model_dump_json(by_alias=True)

    await session.commit()  # Releases the connection, whose isolation level is already fixed.
    connection = await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    cursor_query = select(UserRow.last_stored_at).where(col(UserRow.id) == user.id)
    page.cursor = await connection.scalar(cursor_query) or page.cursor
    parameters = {"user_id": user.id, "page_start": page_start}
    full_page_end = await connection.scalar(PAGE_END_QUERY, parameters | {"page_size": PAGE_SIZE})
    if full_page_end is not None and full_page_end < page.cursor:
        page.cursor, page.has_more = full_page_end, True

    def is_on_page(model: type[StoredRow]) -> ColumnElement[bool]:
        return (col(model.stored_at) > page_start) & (col(model.stored_at) <= page.cursor)

    page.sort_results = await load_records(
        session, user.id, SortResultRow, SortResult, is_on_page(SortResultRow)
    )
    page.daily_plans = await load_records(
        session, user.id, DailyPlanRow, DailyPlan, is_on_page(DailyPlanRow)
    )
    result = await connection.execute(FLAT_RECORDS_QUERY, parameters | {"page_end": page.cursor})
    return _merge_json_objects(
        result.scalar_one(), page.model_dump_json(by_alias=True, exclude=set(FLAT_COLLECTIONS))
    )


def _merge_json_objects(first: str, second: str) -> str:
    return f"{first.removesuffix('}')},{second.removeprefix('{')}"
