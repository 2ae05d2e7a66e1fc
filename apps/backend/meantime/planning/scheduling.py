"""Gives an ordered list of candidates their time blocks."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from meantime.planning.candidates import Candidate
from meantime.planning.contract import Block
from meantime.planning.day import EVENING_START_MINUTE, MINUTES_PER_DAY, WORKDAY_END_MINUTE, Day

# A spacing is both the shortest break between blocks and the grid of their start times.
# A tighter one is used only to meet a deadline or to fit the day.
SPACINGS_MINUTES = (15, 5, 0)
PREFERRED_GRID_MINUTES = 15


@dataclass(frozen=True)
class _Packing:
    """Candidates at their earliest possible start times."""

    candidates: Sequence[Candidate]
    blocks: Sequence[Block]
    spacing: int

    @property
    def missed_deadline_count(self) -> int:
        return sum(map(Candidate.is_late, self.candidates, self.blocks))

    @property
    def due_blocks(self) -> list[Block]:
        pairs = zip(self.candidates, self.blocks, strict=True)
        return [block for candidate, block in pairs if candidate.is_due]

    @property
    def end_minute(self) -> int:
        return self.blocks[-1].end_minute if self.blocks else 0


def schedule_blocks(day: Day, candidates: Sequence[Candidate]) -> list[Block] | None:
    """Return a block per candidate in order of start time, or None if they do not all fit.

    Appointments keep their time. The others keep their order unless that misses a deadline.
    """
    appointment_blocks = _schedule_appointments(day, [c for c in candidates if c.is_appointment])
    if appointment_blocks is None:
        return None
    day = day.reserve_blocks(appointment_blocks)
    packing = _find_best_packing(day, [c for c in candidates if not c.is_appointment])
    if packing is None:
        return None
    blocks = appointment_blocks + _spread_blocks(day, packing)
    return sorted(blocks, key=lambda block: block.start_minute)


def _schedule_appointments(day: Day, appointments: Sequence[Candidate]) -> list[Block] | None:
    """Each one is cut short where the next begins. One whose time is taken follows directly."""
    start_minutes = [appointment.appointment_minute or 0 for appointment in appointments]
    day = replace(day, start_minute=min([day.start_minute, *start_minutes]))
    boundaries = [*start_minutes, *(span.start for span in day.reserved_spans), MINUTES_PER_DAY]
    blocks: list[Block] = []
    for start_minute, appointment in sorted(
        zip(start_minutes, appointments, strict=True), key=lambda pair: pair[0]
    ):
        available_minutes = min(end - start_minute for end in boundaries if end > start_minute)
        shortened = replace(appointment, minutes=min(appointment.minutes, available_minutes))
        blocks.append(shortened.create_block(start_minute))

    scheduled: list[Block] = []
    displaced: list[Block] = []
    for block in blocks:
        is_free = day.reserve_blocks(scheduled).is_free(block.start_minute, block.minutes)
        (scheduled if is_free else displaced).append(block)
    for block in displaced:
        free_minute = _find_start(day.reserve_blocks(scheduled), block.start_minute, block.minutes)
        if free_minute is None:
            return None
        scheduled.append(replace(block, start_minute=free_minute))
    return scheduled


def _find_best_packing(day: Day, candidates: Sequence[Candidate]) -> _Packing | None:
    orders = (candidates, _order_by_deadline(day, candidates))
    packings = [
        packing
        for spacing in SPACINGS_MINUTES
        for order in orders
        if (packing := _pack_candidates(day, order, day.start_minute, spacing))
    ]
    return min(packings, key=lambda packing: packing.missed_deadline_count, default=None)


def _order_by_deadline(day: Day, candidates: Sequence[Candidate]) -> list[Candidate]:
    """Put first the largest set of candidates that can all be on time (Moore-Hodgson)."""
    timed_candidates = [candidate for candidate in candidates if candidate.due_minute is not None]
    on_time: list[Candidate] = []
    for candidate in sorted(timed_candidates, key=lambda timed: timed.due_minute or 0):
        on_time.append(candidate)
        while True:
            packing = _pack_candidates(day, on_time, day.start_minute, spacing=0)
            if packing and packing.missed_deadline_count == 0:
                break
            on_time.remove(max(on_time, key=lambda timed: timed.minutes))
    return on_time + [candidate for candidate in candidates if candidate not in on_time]


def _pack_candidates(
    day: Day, candidates: Sequence[Candidate], earliest_minute: int, spacing: int
) -> _Packing | None:
    blocks: list[Block] = []
    for candidate in candidates:
        start_minute = _find_start(day, earliest_minute, candidate.minutes, spacing)
        if start_minute is None:
            return None
        blocks.append(candidate.create_block(start_minute))
        earliest_minute = blocks[-1].end_minute + spacing
    return _Packing(candidates, blocks, spacing)


def _find_start(day: Day, earliest_minute: int, minutes: int, spacing: int = 0) -> int | None:
    grid = max(spacing, 1)
    span_ends = [span.stop + spacing for span in day.reserved_spans]
    options = [earliest_minute, *sorted(end for end in span_ends if end > earliest_minute)]
    start_minutes = (option + -option % grid for option in options)
    return next((start for start in start_minutes if day.is_free(start, minutes, spacing)), None)


def _spread_blocks(day: Day, packing: _Packing) -> list[Block]:
    """Keep the first block, and delay each later one by its share of the spare daytime."""
    blocks = list(packing.blocks[:1])
    while len(packing.blocks) > 1:
        packing = _Packing(packing.candidates[1:], packing.blocks[1:], packing.spacing)
        packing = _delay_packing(day, packing)
        blocks.append(packing.blocks[0])
    return blocks


def _delay_packing(day: Day, packing: _Packing) -> _Packing:
    """Start the packing later, without missing another deadline or running into the evening."""
    earliest_minute = packing.blocks[0].start_minute
    delay_minutes = _get_spare_share(packing.blocks, EVENING_START_MINUTE)
    if packing.due_blocks:
        delay_minutes = min(delay_minutes, _get_spare_share(packing.due_blocks, WORKDAY_END_MINUTE))
    target_minute = earliest_minute + delay_minutes
    target_minute -= target_minute % PREFERRED_GRID_MINUTES
    for start_minute in range(target_minute, earliest_minute, -PREFERRED_GRID_MINUTES):
        delayed = _pack_candidates(day, packing.candidates, start_minute, packing.spacing)
        if (
            delayed
            and delayed.missed_deadline_count <= packing.missed_deadline_count
            and delayed.end_minute <= EVENING_START_MINUTE
        ):
            return delayed
    return packing


def _get_spare_share(blocks: Sequence[Block], limit_minute: int) -> int:
    """One share of the spare time precedes each block, and one more follows the last."""
    return (limit_minute - blocks[-1].end_minute) // (len(blocks) + 1)
