"""Inputs and outputs of a planner. This module has no dependency on FastAPI or the database."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time
from typing import Protocol
from uuid import UUID

from meantime.fields import Energy

MIN_ENTRY_COUNT = 3
MAX_ENTRY_COUNT = 7


@dataclass(frozen=True)
class OpenStep:
    id: UUID
    text: str
    minutes: int


@dataclass(frozen=True)
class EligibleItem:
    """An open item that is neither an idea nor postponed beyond today."""

    id: UUID
    title: str
    priority: int
    energy: Energy
    created_at: datetime
    next_step: OpenStep | None = None
    estimated_minutes: int | None = None
    place_id: UUID | None = None
    deadline: datetime | None = None
    deadline_date: date | None = None
    postponed_until: date | None = None
    is_edited: bool = False
    """The item has changed since it was first saved."""


@dataclass(frozen=True)
class Block:
    """One entry of a plan."""

    item_id: UUID
    step_id: UUID | None
    start_minute: int
    """Wall-clock time, as minutes after 00:00."""
    minutes: int

    @property
    def end_minute(self) -> int:
        return self.start_minute + self.minutes


@dataclass(frozen=True)
class PlanInput:
    now: datetime
    """The current time, with the user's timezone as `tzinfo`."""
    morning_plan_time: time
    usual_gap_minutes: int
    items: Sequence[EligibleItem]
    finished_blocks: Sequence[Block] = ()
    """Finished entries of the current plan. The new plan keeps them unchanged."""
    replaced_blocks: Sequence[Block] = ()
    """Unfinished entries of the current plan. The new plan should differ from them."""
    regeneration_number: int = 0
    """0 for the first plan of the date, 1 for its first regeneration, and so on."""


@dataclass(frozen=True)
class Plan:
    blocks: Sequence[Block]
    """In order of start time, finished blocks included."""
    is_day_nearly_over: bool


class PlanningError(Exception):
    """The planner produced no valid plan. The message contains none of the user's text."""


class Planner(Protocol):
    async def create_plan(self, plan_input: PlanInput) -> Plan:
        """Return a plan for the rest of the day, or raise `PlanningError`."""
