"""Loads what the sorter needs to know about a user."""

from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Float, cast, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from meantime.captures.schemas import SortRequest
from meantime.clock import get_current_time
from meantime.database import get_table
from meantime.records.models import CategoryRow, ItemRow, PlaceRow, is_owned_by
from meantime.sorting.contract import NamedRecord, SavedItem, SortInput

MAX_SAVED_ITEM_COUNT = 500


async def load_sort_input(session: AsyncSession, user_id: UUID, request: SortRequest) -> SortInput:
    captured_at = request.captured_at or get_current_time()
    return SortInput(
        text=request.text,
        captured_at=captured_at.astimezone(ZoneInfo(request.timezone)),
        usual_gap_minutes=request.usual_gap_minutes,
        locale=request.locale,
        categories=await _load_named_records(session, user_id, CategoryRow),
        places=await _load_named_records(session, user_id, PlaceRow),
        saved_items=await _load_saved_items(session, user_id, request.text),
    )


async def _load_named_records(
    session: AsyncSession, user_id: UUID, model: type[CategoryRow | PlaceRow]
) -> list[NamedRecord]:
    rows = await session.exec(
        select(model.id, model.name)
        .where(is_owned_by(model, user_id), col(model.deleted_at).is_(None))
        .order_by(col(model.created_at), col(model.id))
    )
    return [NamedRecord(record_id, name) for record_id, name in rows]


async def _load_saved_items(session: AsyncSession, user_id: UUID, text: str) -> list[SavedItem]:
    """Return the items that most resemble `text`, topped up with recent ones, newest first.

    The bound keeps a sort fast for any number of items, and the ranking keeps an old item from
    being missed as a duplicate or as an example of the user's habits.
    """
    item = get_table(ItemRow).c
    text_stems = select(func.tsvector_to_array(func.to_tsvector("english", text))).scalar_subquery()
    unshared_stem_count = func.length(func.ts_delete(item.title_stems, text_stems))
    unshared_fraction = cast(unshared_stem_count, Float) / func.nullif(
        func.length(item.title_stems), 0, type_=Float
    )
    closest_items = (
        get_table(ItemRow)
        .select()
        .with_only_columns(
            item.id,
            item.title,
            item.status == "open",
            item.category_id,
            item.place_id,
            item.energy,
            item.updated_at,
        )
        .where(is_owned_by(ItemRow, user_id), item.deleted_at.is_(None))
        .order_by(func.coalesce(unshared_fraction, 1), item.updated_at.desc())
        .limit(MAX_SAVED_ITEM_COUNT)
        .subquery()
    )
    *saved_item_columns, updated_at = closest_items.c
    statement = closest_items.select().with_only_columns(*saved_item_columns)
    connection = await session.connection()
    rows = await connection.execute(statement.order_by(updated_at.desc()))
    return [SavedItem(*row) for row in rows.all()]
