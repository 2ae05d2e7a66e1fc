"""Loads what the sorter needs to know about a user."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Float, Select, Text, bindparam, cast, func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from meantime.captures.schemas import SortRequest
from meantime.clock import get_current_time
from meantime.records.models import CategoryRow, ItemRow, PlaceRow, is_owned_by
from meantime.sorting.contract import NamedRecord, SavedItem, SortInput
from meantime.timezones import resolve_timezone

MAX_SAVED_ITEM_COUNT = 500


async def load_sort_input(session: AsyncSession, user_id: UUID, request: SortRequest) -> SortInput:
    connection = await session.connection()
    categories = await connection.execute(_build_names_query(CategoryRow), {"user_id": user_id})
    places = await connection.execute(_build_names_query(PlaceRow), {"user_id": user_id})
    saved_items = await connection.execute(
        _build_saved_items_query(),
        {"user_id": user_id, "text": request.text, "max_count": MAX_SAVED_ITEM_COUNT},
    )
    captured_at = request.captured_at or get_current_time()
    timezone = resolve_timezone(request.timezone, request.utc_offset_minutes)
    return SortInput(
        text=request.text,
        captured_at=captured_at.astimezone(timezone),
        usual_gap_minutes=request.usual_gap_minutes,
        locale=request.locale,
        categories=[NamedRecord(*row) for row in categories],
        places=[NamedRecord(*row) for row in places],
        saved_items=[SavedItem(*row) for row in saved_items.all()],
    )


@cache
def _build_names_query(model: type[CategoryRow | PlaceRow]) -> Select[tuple[UUID, str]]:
    return (
        select(col(model.id), col(model.name))
        .where(is_owned_by(model, bindparam("user_id")), col(model.deleted_at).is_(None))
        .order_by(col(model.created_at), col(model.id))
    )


@cache
def _build_saved_items_query() -> Select[Any]:
    """Select the items that most resemble `text`, topped up with recent ones, newest first.

    The bound keeps a sort fast for any number of items, and the ranking keeps an old item from
    being missed as a duplicate or as an example of the user's habits.
    """
    text_vector = func.to_tsvector("english", bindparam("text", type_=Text))
    text_stems = select(func.unnest(func.tsvector_to_array(text_vector)))
    title_stems = (
        select(func.unnest(func.tsvector_to_array(col(ItemRow.title_stems))).label("stem"))
        .correlate(ItemRow)
        .subquery()
    )
    # PostgreSQL hashes `text_stems` once. `ts_delete` would walk all of them for every item.
    unshared_count = select(func.count()).where(title_stems.c.stem.not_in(text_stems))
    stem_count = func.length(col(ItemRow.title_stems))
    unshared_fraction = cast(unshared_count.scalar_subquery(), Float) / func.nullif(
        stem_count, 0, type_=Float
    )
    closest_items = (
        select(
            col(ItemRow.id),
            col(ItemRow.title),
            col(ItemRow.status) == "open",
            col(ItemRow.category_id),
            col(ItemRow.place_id),
            col(ItemRow.energy),
            col(ItemRow.updated_at),
        )
        .where(is_owned_by(ItemRow, bindparam("user_id")), col(ItemRow.deleted_at).is_(None))
        .order_by(func.coalesce(unshared_fraction, 1), col(ItemRow.updated_at).desc())
        .limit(bindparam("max_count"))
        .subquery()
    )
    *saved_item_columns, updated_at = closest_items.c
    return select(*saved_item_columns).order_by(updated_at.desc())
