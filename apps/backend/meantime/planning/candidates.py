"""Resolves each eligible item against the current time and ranks the results."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from enum import IntEnum

from meantime.fields import MAX_STEP_MINUTES
from meantime.planning.appointments import is_appointment, is_certainly_event
from meantime.planning.contract import Block, EligibleItem, PlanInput
from meantime.planning.day import get_minute_of_day

SOON_PERIOD = timedelta(days=3)
NO_DEADLINE = datetime.max.replace(tzinfo=UTC)


class Urgency(IntEnum):
    """The values are in priority levels: being overdue outweighs any difference in priority."""

    NONE = 0
    SOON = 2
    TODAY = 3
    OVERDUE = 4


@dataclass(frozen=True)
class Candidate:
    item: EligibleItem
    minutes: int
    urgency: Urgency
    due_minute: int | None = None
    """The clock time, later today, by which the block should end."""
    appointment_minute: int | None = None
    """The clock time, later today, at which the block must start."""

    @property
    def is_due(self) -> bool:
        return self.urgency >= Urgency.TODAY

    @property
    def is_appointment(self) -> bool:
        return self.appointment_minute is not None

    def is_late(self, block: Block) -> bool:
        return self.due_minute is not None and block.end_minute > self.due_minute

    def create_block(self, start_minute: int) -> Block:
        step = None if self.is_appointment else self.item.next_step
        return Block(self.item.id, step.id if step else None, start_minute, self.minutes)


def rank_candidates(plan_input: PlanInput) -> list[Candidate]:
    """Rank appointments, clock times still to be met, other due items, then the rest by weight."""
    finished_item_ids = {block.item_id for block in plan_input.finished_blocks}
    candidates = [
        _build_candidate(item, plan_input)
        for item in plan_input.items
        if item.id not in finished_item_ids and not _is_past_event(item, plan_input.now)
    ]
    return sorted(
        candidates,
        key=lambda candidate: (
            not candidate.is_appointment,
            candidate.due_minute is None,
            not candidate.is_due,
            candidate.item.priority - candidate.urgency,
            candidate.item.deadline or NO_DEADLINE,
            candidate.item.created_at,
            candidate.item.id,
        ),
    )


def _is_past_event(item: EligibleItem, now: datetime) -> bool:
    if item.deadline is None or item.deadline_date is not None or item.deadline >= now:
        return False
    return is_certainly_event(item, item.deadline.astimezone(now.tzinfo).date())


def _build_candidate(item: EligibleItem, plan_input: PlanInput) -> Candidate:
    now = plan_input.now
    item_minutes = min(item.estimated_minutes or plan_input.usual_gap_minutes, MAX_STEP_MINUTES)
    step_minutes = item.next_step.minutes if item.next_step else item_minutes
    urgency = _get_urgency(item, now)
    if urgency is not Urgency.TODAY or item.deadline is None or item.deadline_date is not None:
        return Candidate(item, step_minutes, urgency)

    deadline_minute = get_minute_of_day(item.deadline.astimezone(now.tzinfo))
    has_minute_begun = item.deadline.replace(second=0, microsecond=0) < now
    if is_appointment(item, now.date()) and not has_minute_begun:
        return Candidate(item, item_minutes, urgency, appointment_minute=deadline_minute)
    return Candidate(item, step_minutes, urgency, due_minute=deadline_minute)


def _get_urgency(item: EligibleItem, now: datetime) -> Urgency:
    if item.deadline_date is not None:
        deadline_day = item.deadline_date
    elif item.deadline is None:
        return Urgency.NONE
    elif item.deadline < now:
        return Urgency.OVERDUE
    else:
        deadline_day = item.deadline.astimezone(now.tzinfo).date()

    if deadline_day < now.date():
        return Urgency.OVERDUE
    if deadline_day == now.date():
        return Urgency.TODAY
    return Urgency.SOON if deadline_day <= now.date() + SOON_PERIOD else Urgency.NONE
