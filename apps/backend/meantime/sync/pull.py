"""Reads one page of the records that were stored after a cursor."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import union_all
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from meantime.accounts.models import UserRow
from meantime.accounts.schemas import User
from meantime.billing.service import load_billing_status
from meantime.clock import EPOCH, get_current_time
from meantime.records import models, schemas
from meantime.records.storage import load_records
from meantime.schema_types import Schema
from meantime.sync.schemas import PullResponse

PAGE_SIZE = 2_000

_COLLECTIONS: dict[str, tuple[type[models.StoredRow], type[Schema]]] = {
    "items": (models.ItemRow, schemas.Item),
    "steps": (models.NextStepRow, schemas.NextStep),
    "categories": (models.CategoryRow, schemas.Category),
    "places": (models.PlaceRow, schemas.Place),
    "captures": (models.CaptureRow, schemas.Capture),
    "pick_events": (models.PickEventRow, schemas.PickEvent),
    "sort_results": (models.SortResultRow, schemas.SortResult),
    "daily_plans": (models.DailyPlanRow, schemas.DailyPlan),
    "purged_records": (models.PurgedRecordRow, schemas.PurgedRecord),
}


async def load_page(session: AsyncSession, user: UserRow, since: datetime | None) -> PullResponse:
    """Return the records stored after `since`, up to `PAGE_SIZE` of them.

    Everything up to `user.last_stored_at` is committed, and a record that changes during the pull
    moves past that time, so no snapshot is needed for the following pull to miss nothing.
    """
    page_start = since or EPOCH
    page_end = user.last_stored_at
    records_by_collection: dict[str, list[Schema]] = {}

    if page_start < page_end:
        page_end = min(
            page_end, await _find_full_page_end(session, user.id, page_start) or page_end
        )
        for name, (model, schema) in _COLLECTIONS.items():
            stored_at = col(model.stored_at)
            records_by_collection[name] = await load_records(
                session, user.id, model, schema, stored_at > page_start, stored_at <= page_end
            )

    usage, entitlement = await load_billing_status(session, user)
    page = PullResponse(
        user=User.model_validate(user, from_attributes=True),
        usage=usage,
        entitlement=entitlement,
        server_time=get_current_time(),
        cursor=page_end,
        has_more=page_end < user.last_stored_at,
    )
    return page.model_copy(update=records_by_collection)


async def _find_full_page_end(
    session: AsyncSession, user_id: UUID, page_start: datetime
) -> datetime | None:
    """Return the storage time of the page's last record, or None if the page is not full."""
    storage_times = union_all(
        *(
            select(model.stored_at)
            .where(models.is_owned_by(model, user_id), col(model.stored_at) > page_start)
            .order_by(col(model.stored_at))
            .limit(PAGE_SIZE)
            for model, _ in _COLLECTIONS.values()
        )
    ).subquery()
    stored_at = storage_times.c.stored_at
    statement = select(stored_at).order_by(stored_at).offset(PAGE_SIZE - 1).limit(1)
    page_end: datetime | None = await session.scalar(statement)
    return page_end
