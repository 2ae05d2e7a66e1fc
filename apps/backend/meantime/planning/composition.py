"""The stage that every planner shares: it turns a preference into a validated plan.

A planner decides which items it prefers and in what order they should be done. Limits, due items
and time blocks are settled here, so the same rules hold whichever planner is configured.
"""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import replace
from uuid import UUID

from meantime.planning.candidates import Candidate
from meantime.planning.contract import (
    MAX_ENTRY_COUNT,
    MIN_ENTRY_COUNT,
    Block,
    Plan,
    PlanInput,
)
from meantime.planning.day import Day, build_day
from meantime.planning.scheduling import schedule_blocks
from meantime.planning.validation import validate_plan

OrderFunction = Callable[[Sequence[Candidate]], list[Candidate]]

DAYTIME_MINUTES_PER_ENTRY = 90
MAX_WORKLOAD_SHARE = 0.5
# The last delay moves a first block that waits for a reserved span, such as a clock change.
ALTERNATIVE_START_DELAYS_MINUTES = (30, 15, 5, 120)


def get_capacity(plan_input: PlanInput) -> int:
    """Return how many entries fit beside the finished ones."""
    return MAX_ENTRY_COUNT - len(plan_input.finished_blocks)


def get_target_count(plan_input: PlanInput) -> int:
    """Return how many new entries suit the time that is left."""
    entry_count = build_day(plan_input).daytime_minutes // DAYTIME_MINUTES_PER_ENTRY
    return min(max(entry_count, MIN_ENTRY_COUNT), get_capacity(plan_input))


def compose_plan(
    plan_input: PlanInput,
    candidates: Sequence[Candidate],
    order_candidates: OrderFunction,
    target_count: int,
) -> Plan:
    """`candidates` are in order of preference; `order_candidates` orders the selected ones."""
    day = build_day(plan_input)
    capacity = get_capacity(plan_input)
    minimum_count = min(MIN_ENTRY_COUNT, capacity, len(candidates))

    def extend_selection(
        selected: list[Candidate], options: Sequence[Candidate], limit: int
    ) -> list[Candidate]:
        rejected_minutes: set[int] = set()
        for option in options:
            if len(selected) >= limit:
                break
            if option.minutes in rejected_minutes:
                continue
            extended = [*selected, option]
            is_required = option.is_due or len(selected) < minimum_count
            if (is_required or _is_workload_light(day, extended)) and schedule_blocks(
                day, order_candidates(extended)
            ):
                selected = extended
            elif not option.is_appointment:
                rejected_minutes.add(option.minutes)
        return selected

    due = extend_selection([], [c for c in candidates if c.is_due], capacity)
    optional = [candidate for candidate in candidates if not candidate.is_due]
    selected = extend_selection(due, optional, min(max(target_count, minimum_count), capacity))
    if len(selected) < minimum_count:
        shortest_first = sorted(optional, key=lambda candidate: candidate.minutes)
        selected = max(selected, extend_selection(due, shortest_first, minimum_count), key=len)

    new_blocks = _choose_schedule(day, order_candidates(selected), plan_input.replaced_blocks)
    plan = Plan(
        blocks=sorted([*plan_input.finished_blocks, *new_blocks], key=lambda b: b.start_minute),
        is_day_nearly_over=day.is_nearly_over or len(new_blocks) < minimum_count,
    )
    validate_plan(plan, plan_input)
    return plan


def _is_workload_light(day: Day, candidates: Sequence[Candidate]) -> bool:
    workload_minutes = sum(candidate.minutes for candidate in candidates)
    return workload_minutes <= day.daytime_minutes * MAX_WORKLOAD_SHARE


def _choose_schedule(
    day: Day, ordered: list[Candidate], replaced_blocks: Sequence[Block]
) -> list[Block]:
    """Prefer a sequence of items that differs from `replaced_blocks`, then different times."""
    preferred = schedule_blocks(day, ordered) or []
    replaced_item_ids = _get_item_ids(replaced_blocks)
    if _get_item_ids(preferred) != replaced_item_ids:
        return preferred

    on_time_ids = _get_on_time_item_ids(ordered, preferred)
    schedules = [preferred] + [
        blocks
        for blocks in _generate_alternatives(day, ordered)
        if blocks and _get_on_time_item_ids(ordered, blocks) >= on_time_ids
    ]
    return max(
        schedules,
        key=lambda blocks: (
            _get_item_ids(blocks) != replaced_item_ids,
            blocks != list(replaced_blocks),
        ),
    )


def _generate_alternatives(day: Day, ordered: list[Candidate]) -> Iterator[list[Block] | None]:
    for index in reversed(range(len(ordered) - 1)):
        first, second = ordered[index : index + 2]
        if first.is_due == second.is_due:
            yield schedule_blocks(day, [*ordered[:index], second, first, *ordered[index + 2 :]])
    for delay_minutes in ALTERNATIVE_START_DELAYS_MINUTES:
        yield schedule_blocks(replace(day, start_minute=day.start_minute + delay_minutes), ordered)


def _get_item_ids(blocks: Sequence[Block]) -> list[UUID]:
    return [block.item_id for block in blocks]


def _get_on_time_item_ids(candidates: Sequence[Candidate], blocks: Sequence[Block]) -> set[UUID]:
    blocks_by_item_id = {block.item_id: block for block in blocks}
    return {c.item.id for c in candidates if not c.is_late(blocks_by_item_id[c.item.id])}
