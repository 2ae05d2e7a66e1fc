"""Inputs and outputs of a sorter. This module has no dependency on FastAPI or the database."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Protocol
from uuid import UUID

from meantime.fields import Energy, ItemKind


@dataclass(frozen=True)
class NamedRecord:
    """One of the user's categories or places."""

    id: UUID
    name: str


@dataclass(frozen=True)
class SavedItem:
    """An item that the user already has, from which the sorter learns their habits."""

    id: UUID
    title: str
    is_open: bool
    category_id: UUID | None
    place_id: UUID | None
    energy: Energy


@dataclass(frozen=True)
class SortInput:
    text: str
    captured_at: datetime
    """The capture time, with the user's timezone as `tzinfo`."""
    usual_gap_minutes: int
    locale: str | None = None
    categories: Sequence[NamedRecord] = ()
    places: Sequence[NamedRecord] = ()
    saved_items: Sequence[SavedItem] = ()
    """Most recently updated first."""


@dataclass(frozen=True)
class StepsInput:
    title: str
    kind: ItemKind
    usual_gap_minutes: int
    notes: str | None = None
    estimated_minutes: int | None = None
    kept_steps: Sequence[str] = ()
    """Finished or user-written steps that stay on the item and must not be suggested again."""
    replaced_steps: Sequence[str] = ()
    """Generated steps that the user asked to replace; the result should differ from them."""
    is_scheduled: bool = False
    """Whether the item already has a fixed day or time, so that nothing is left to book."""


@dataclass(frozen=True)
class SuggestedStep:
    text: str
    minutes: int


@dataclass(frozen=True)
class SortedItem:
    """A normalized item: every field is within the bounds in `meantime.fields`."""

    kind: ItemKind
    title: str
    priority: int
    energy: Energy
    estimated_minutes: int
    steps: Sequence[SuggestedStep]
    notes: str | None = None
    category_id: UUID | None = None
    place_id: UUID | None = None
    parent_index: int | None = None
    """Index, in the same result, of the project or goal that this item belongs to."""
    deadline: datetime | None = None
    deadline_date: date | None = None
    """Set for a deadline with no clock time; `deadline` is then 23:59 of this day."""
    postponed_until: date | None = None
    duplicate_of_id: UUID | None = None
    """The open item that this one repeats."""


class SortingError(Exception):
    """The sorter produced no usable result. The message contains no capture text."""


class Sorter(Protocol):
    async def sort_capture(self, sort_input: SortInput) -> list[SortedItem]:
        """Return the items in `sort_input.text`, or raise `SortingError`."""

    async def suggest_steps(self, steps_input: StepsInput) -> list[SuggestedStep]:
        """Return steps of at most `usual_gap_minutes` each, or raise `SortingError`."""
