"""Reads and writes a user's synced records. Every write goes through `store_records`."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from functools import cache
from typing import TypeVar
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    column,
    func,
    literal,
    update,
)
from sqlalchemy.dialects.postgresql import JSON, Insert, insert
from sqlalchemy.orm import Mapped
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from meantime.accounts.models import UserRow
from meantime.clock import get_current_time
from meantime.database import get_table
from meantime.errors import create_deleted_account_error
from meantime.notices import publish_change
from meantime.records.models import StoredRow, is_owned_by
from meantime.schema_types import Schema

SchemaT = TypeVar("SchemaT", bound=Schema)

STORAGE_TIME_STEP = timedelta(microseconds=1)


async def lock_user(session: AsyncSession, user_id: UUID) -> UserRow:
    """Return the user's current row, and block their other writers until the transaction ends.

    Take this lock before reading anything on which a write depends.
    """
    user = await session.get(
        UserRow, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None:
        raise create_deleted_account_error()
    return user


def is_any_of(id_column: Mapped[UUID], ids: Collection[UUID]) -> ColumnElement[bool]:
    """Like `in_`, but with one array parameter, so `ids` may be of any length."""
    return id_column == any_(literal(list(ids), ARRAY(Uuid)))


async def load_records(
    session: AsyncSession,
    user_id: UUID,
    model: type[StoredRow],
    schema: type[SchemaT],
    *conditions: ColumnElement[bool],
) -> list[SchemaT]:
    """Return the user's rows of `model` that meet `conditions`, in storage order."""
    table = get_table(model)
    names = list(schema.model_fields)
    statement = (
        table.select()
        .with_only_columns(*(table.c[name] for name in names))
        .where(is_owned_by(model, user_id), *conditions)
        .order_by(table.c.stored_at)
    )
    connection = await session.connection()
    rows = (await connection.execute(statement)).all()
    return [schema.model_validate(dict(zip(names, row, strict=True))) for row in rows]


async def find_stored_ids(
    session: AsyncSession, user_id: UUID, model: type[StoredRow], ids: Collection[UUID]
) -> set[UUID]:
    statement = select(model.id).where(is_owned_by(model, user_id), is_any_of(col(model.id), ids))
    return set(await session.exec(statement))


async def store_records(
    session: AsyncSession, user_id: UUID, model: type[StoredRow], records: Sequence[Schema]
) -> None:
    """Insert or replace `records`, whose ids must differ, so that the next pull returns them."""
    if not records:
        return
    first_time = await _reserve_storage_times(session, user_id, len(records))
    rows = [
        record.model_dump()
        | {"user_id": user_id, "stored_at": first_time + index * STORAGE_TIME_STEP}
        for index, record in enumerate(records)
    ]
    await session.exec(_build_upsert(model), params={"rows_json": to_json(rows).decode()})
    await publish_change(session, user_id)


async def _reserve_storage_times(session: AsyncSession, user_id: UUID, count: int) -> datetime:
    """Return the first of `count` consecutive times, all later than any issued to the user.

    The update locks the user's row until commit, so the times are issued in commit order and a
    pull can never pass a record that is still to be committed.
    """
    latest_time = func.greatest(col(UserRow.last_stored_at), get_current_time())
    result = await session.exec(
        update(UserRow)
        .where(col(UserRow.id) == user_id)
        .values(last_stored_at=latest_time + count * STORAGE_TIME_STEP)
        .returning(col(UserRow.last_stored_at))
    )
    last_time: datetime = result.scalar_one()
    return last_time - (count - 1) * STORAGE_TIME_STEP


@cache
def _build_upsert(model: type[StoredRow]) -> Insert:
    """Take all rows as one JSON parameter, which is far faster than one statement per row."""
    table = get_table(model)
    columns = [column(c.name, c.type) for c in table.c if c.computed is None]
    names = [c.name for c in columns]
    source = (
        func.json_to_recordset(cast(bindparam("rows_json", type_=Text), JSON))
        .table_valued(*columns)
        .render_derived(with_types=True)
    )
    statement = insert(table).from_select(names, source.select())
    new_values = {name: statement.excluded[name] for name in names if not table.c[name].primary_key}
    return statement.on_conflict_do_update(table.primary_key, set_=new_values)
