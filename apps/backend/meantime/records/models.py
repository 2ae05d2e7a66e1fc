"""Tables of the synced records.

References between records have no foreign keys, because records arrive in any order.
A table declares again those fields of its schema from which SQLModel derives no column type.
"""

from datetime import date as calendar_date
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    Column,
    ColumnElement,
    Computed,
    Index,
    PrimaryKeyConstraint,
    String,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB, TSVECTOR
from sqlmodel import Field, SQLModel, col

from meantime.fields import Energy, ItemKind, ItemStatus
from meantime.records import schemas
from meantime.schema_types import Schema


class StoredRow(SQLModel, Schema):
    model_config = SQLModel.model_config

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    id: UUID
    stored_at: datetime
    """When the server stored this version. Unique per user, and the pull cursor's unit."""


def is_owned_by(model: type[StoredRow], user_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    """Return the condition that scopes a query on `model` to one user."""
    return col(model.user_id) == user_id


def _build_table_args(table_name: str, *additional_args: object) -> tuple[object, ...]:
    return (
        PrimaryKeyConstraint("user_id", "id"),
        Index(f"ix_{table_name}_stored_at", "user_id", "stored_at"),
        *additional_args,
    )


def _build_purge_index(table_name: str) -> Index:
    return Index(
        f"ix_{table_name}_deleted_at", "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")
    )


class CategoryRow(StoredRow, schemas.CategoryInput, table=True):
    __tablename__ = "categories"
    __table_args__ = _build_table_args("categories", _build_purge_index("categories"))


class PlaceRow(StoredRow, schemas.PlaceInput, table=True):
    __tablename__ = "places"
    __table_args__ = _build_table_args("places", _build_purge_index("places"))


class CaptureRow(StoredRow, schemas.CaptureInput, table=True):
    __tablename__ = "captures"
    __table_args__ = _build_table_args(
        "captures",
        _build_purge_index("captures"),
        Index("ix_captures_pending", "stored_at", postgresql_where=text("state = 'pending'")),
    )

    source: schemas.CaptureSource = Field(sa_type=String)
    state: schemas.CaptureState = Field(sa_type=String)
    error_message: str | None = None
    leased_until: datetime | None = None
    """No worker claims this capture before this time."""


class ItemRow(StoredRow, schemas.ItemInput, table=True):
    __tablename__ = "items"
    __table_args__ = _build_table_args("items", _build_purge_index("items"))

    kind: ItemKind = Field(sa_type=String)
    energy: Energy = Field(sa_type=String)
    reminder: schemas.Reminder = Field(sa_type=String)
    status: ItemStatus = Field(sa_type=String)
    notes: str | None = None
    estimated_minutes: int | None = None
    deadline: datetime | None = None
    deadline_date: calendar_date | None = None
    postponed_until: calendar_date | None = None
    title_stems: str | None = Field(
        default=None, sa_column=Column(TSVECTOR, Computed("to_tsvector('english', title)"))
    )
    """Finds the saved items that resemble a capture."""


class NextStepRow(StoredRow, schemas.NextStepInput, table=True):
    __tablename__ = "next_steps"
    __table_args__ = _build_table_args(
        "next_steps",
        _build_purge_index("next_steps"),
        Index("ix_next_steps_item_id", "item_id", "user_id"),
    )


class PickEventRow(StoredRow, schemas.PickEventInput, table=True):
    __tablename__ = "pick_events"
    __table_args__ = _build_table_args("pick_events", Index("ix_pick_events_at", "user_id", "at"))

    energy: Energy = Field(sa_type=String)
    outcome: schemas.PickOutcome = Field(sa_type=String)


class SortResultRow(StoredRow, schemas.SyncedRecord, table=True):
    __tablename__ = "sort_results"
    __table_args__ = _build_table_args("sort_results")

    capture_id: UUID
    items: list[dict[str, Any]] = Field(sa_type=JSONB)


class DailyPlanRow(StoredRow, schemas.SyncedRecord, table=True):
    __tablename__ = "daily_plans"
    __table_args__ = _build_table_args("daily_plans", UniqueConstraint("user_id", "date"))

    date: calendar_date
    entries: list[dict[str, Any]] = Field(sa_type=JSONB)
    regen_count: int
    is_day_nearly_over: bool = False


class PurgedRecordRow(StoredRow, schemas.PurgedRecord, table=True):
    __tablename__ = "purged_records"
    __table_args__ = _build_table_args("purged_records")
