"""Synced records. `XInput` is what a device may push; `X` is what it pulls."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import ConfigDict, Field, computed_field

from meantime.default_categories import DEFAULT_CATEGORIES
from meantime.fields import MAX_ESTIMATED_MINUTES, Energy, ItemKind, ItemStatus
from meantime.schema_types import (
    STORABLE,
    CalendarDate,
    CaptureText,
    ClockTime,
    EstimatedMinutes,
    Instant,
    Notes,
    Priority,
    Schema,
    StepMinutes,
    StepText,
    Title,
)

MAX_REGENERATIONS_PER_DAY = 3

CaptureSource = Literal["voice", "text"]
Reminder = Literal["none", "at", "1h", "1d"]
PickOutcome = Literal["shown", "started", "skipped", "done"]
CaptureState = Literal["pending", "sorting", "sorted", "failed"]
OrderIndex = Annotated[int, Field(ge=-1_000_000, le=1_000_000)]


class SyncedRecord(Schema):
    id: UUID
    created_at: Instant
    updated_at: Instant
    deleted_at: Instant | None = None


class CategoryInput(SyncedRecord):
    name: Annotated[str, Field(min_length=1, max_length=30), STORABLE]
    color_hex: Annotated[str, Field(pattern="^#[0-9A-Fa-f]{6}$")]
    sort_order: OrderIndex = 0


class Category(CategoryInput):
    # The app reads `x-defaults` from the OpenAPI file, so that it can start without a connection.
    model_config = ConfigDict(
        json_schema_extra={
            "x-defaults": [
                {"id": str(category.id), "name": category.name, "colorHex": category.color_hex}
                for category in DEFAULT_CATEGORIES
            ]
        }
    )


class PlaceInput(SyncedRecord):
    name: Annotated[str, Field(min_length=1, max_length=60), STORABLE]
    lat: Annotated[float, Field(ge=-90, le=90)]
    lng: Annotated[float, Field(ge=-180, le=180)]
    radius_m: Annotated[int, Field(ge=50, le=1_000)]


class Place(PlaceInput):
    pass


class CaptureInput(SyncedRecord):
    raw_text: CaptureText
    source: CaptureSource = "text"
    state: CaptureState
    error_message: Annotated[str, Field(max_length=500), STORABLE] | None = None


class Capture(CaptureInput):
    pass


class ItemInput(SyncedRecord):
    capture_id: UUID | None = None
    kind: ItemKind = "task"
    title: Title
    notes: Notes | None = None
    category_id: UUID | None = None
    priority: Priority = 3
    estimated_minutes: EstimatedMinutes | None = None
    energy: Energy = "medium"
    place_id: UUID | None = None
    parent_id: UUID | None = None
    deadline: Instant | None = None
    deadline_date: CalendarDate | None = None
    reminder: Reminder = "none"
    status: ItemStatus = "open"
    postponed_until: CalendarDate | None = None


class Item(ItemInput):
    pass


class NextStepInput(SyncedRecord):
    item_id: UUID
    text: StepText
    minutes: StepMinutes
    order: OrderIndex = 0
    done: bool = False
    ai_generated: bool = False


class NextStep(NextStepInput):
    pass


class PickEventInput(SyncedRecord):
    item_id: UUID
    step_id: UUID | None = None
    minutes_avail: Annotated[int, Field(ge=1, le=MAX_ESTIMATED_MINUTES)]
    energy: Energy
    place_id: UUID | None = None
    outcome: PickOutcome
    at: Instant


class PickEvent(PickEventInput):
    pass


class ProposalStep(Schema):
    id: UUID
    text: StepText
    minutes: StepMinutes


class Proposal(Schema):
    """A proposed item. Saving it keeps its id and its steps' ids, so no retry duplicates it."""

    id: UUID
    kind: ItemKind
    title: Title
    notes: Notes | None
    category_id: UUID | None
    priority: Priority
    estimated_minutes: EstimatedMinutes
    energy: Energy
    place_id: UUID | None
    parent_id: UUID | None
    deadline: Instant | None
    deadline_date: CalendarDate | None
    postponed_until: CalendarDate | None
    duplicate_of_id: UUID | None
    steps: list[ProposalStep]


class SortResult(SyncedRecord):
    """The proposals for one capture. `id` equals `captureId`."""

    capture_id: UUID
    items: list[Proposal]


class PlanEntry(Schema):
    item_id: UUID
    step_id: UUID | None
    start_time: ClockTime
    minutes: int


class DailyPlan(SyncedRecord):
    date: CalendarDate
    entries: list[PlanEntry]
    regen_count: Annotated[int, Field(ge=0, le=MAX_REGENERATIONS_PER_DAY)]
    is_day_nearly_over: bool = False

    @computed_field
    def regenerations_left(self) -> int:
        return MAX_REGENERATIONS_PER_DAY - self.regen_count


class PurgedRecord(Schema):
    """What remains of a record 30 days after its deletion."""

    id: UUID
    deleted_at: Instant
