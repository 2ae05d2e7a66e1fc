"""The two statements behind a pull, built once. Both take `user_id` and `page_start`.

A first pull holds tens of thousands of records, so PostgreSQL renders the flat ones as JSON. That
is several times faster than building a Python object for each.
"""

from datetime import datetime
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    Column,
    ColumnElement,
    Select,
    Text,
    bindparam,
    cast,
    func,
    select,
    text,
    union_all,
)
from sqlmodel import UTCDateTime, col

from meantime.database import get_table
from meantime.records import models, schemas
from meantime.schema_types import Schema

FLAT_COLLECTIONS: dict[str, tuple[type[models.StoredRow], type[Schema]]] = {
    "items": (models.ItemRow, schemas.Item),
    "steps": (models.NextStepRow, schemas.NextStep),
    "categories": (models.CategoryRow, schemas.Category),
    "places": (models.PlaceRow, schemas.Place),
    "captures": (models.CaptureRow, schemas.Capture),
    "pick_events": (models.PickEventRow, schemas.PickEvent),
    "purged_records": (models.PurgedRecordRow, schemas.PurgedRecord),
}
_PULLED_MODELS: list[type[models.StoredRow]] = [
    *(model for model, _ in FLAT_COLLECTIONS.values()),
    models.SortResultRow,
    models.DailyPlanRow,
]


def _is_after_page_start(model: type[models.StoredRow]) -> ColumnElement[bool]:
    is_owned = models.is_owned_by(model, bindparam("user_id"))
    return is_owned & (col(model.stored_at) > bindparam("page_start"))


def _build_page_end_query() -> Select[tuple[datetime]]:
    storage_times = union_all(
        *(
            select(col(model.stored_at))
            .where(_is_after_page_start(model))
            .order_by(col(model.stored_at))
            .limit(bindparam("page_size"))
            for model in _PULLED_MODELS
        )
    ).subquery()
    stored_at = storage_times.c.stored_at
    return select(stored_at).order_by(stored_at).offset(bindparam("page_size") - 1).limit(1)


def _format_column(column: Column[Any]) -> ColumnElement[Any]:
    """Write an instant as Pydantic does. The session's timezone is UTC."""
    if not isinstance(column.type, UTCDateTime):
        return column
    return func.replace(func.to_char(column, 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'), ".000000", "")


def _select_json_array(model: type[models.StoredRow], schema: type[Schema]) -> ColumnElement[Any]:
    columns = get_table(model).c
    rows = (
        select(
            *(_format_column(columns[name]).label(to_camel(name)) for name in schema.model_fields)
        )
        .where(_is_after_page_start(model), columns.stored_at <= bindparam("page_end"))
        .order_by(columns.stored_at)
        .subquery()
    )
    return select(func.coalesce(func.json_agg(rows.table_valued()), text("'[]'"))).scalar_subquery()


def _build_flat_records_query() -> Select[tuple[str]]:
    collections = select(
        *(
            _select_json_array(model, schema).label(to_camel(name))
            for name, (model, schema) in FLAT_COLLECTIONS.items()
        )
    ).subquery()
    return select(cast(func.row_to_json(collections.table_valued()), Text))


PAGE_END_QUERY = _build_page_end_query()
"""The storage time of record number `page_size` after `page_start`, if there are that many."""

FLAT_RECORDS_QUERY = _build_flat_records_query()
"""The text of a JSON object with each of `FLAT_COLLECTIONS`, up to `page_end`."""
