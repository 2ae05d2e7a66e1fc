"""The part of today that is still available, in wall-clock minutes after 00:00."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass, replace
from datetime import datetime, time

from meantime.planning.contract import Block, PlanInput

MINUTES_PER_DAY = 24 * 60
MORNING_START = time(7, 0)
WORKDAY_END_MINUTE = 17 * 60
EVENING_START_MINUTE = 21 * 60
CLOCK_CHANGE_RESOLUTION_MINUTES = 15


@dataclass(frozen=True)
class Day:
    start_minute: int
    reserved_spans: tuple[range, ...]

    @property
    def is_nearly_over(self) -> bool:
        return self.start_minute >= EVENING_START_MINUTE

    @property
    def daytime_minutes(self) -> int:
        """Minutes left before the evening."""
        return max(0, EVENING_START_MINUTE - self.start_minute)

    def reserve_blocks(self, blocks: Iterable[Block]) -> "Day":
        spans = tuple(range(block.start_minute, block.end_minute) for block in blocks)
        return replace(self, reserved_spans=self.reserved_spans + spans)

    def is_free(self, start_minute: int, minutes: int, margin_minutes: int = 0) -> bool:
        """Whether the span lies within the day, `margin_minutes` clear of every reserved span."""
        end_minute = start_minute + minutes
        if start_minute < self.start_minute or end_minute > MINUTES_PER_DAY:
            return False
        return not any(
            start_minute < span.stop + margin_minutes and span.start < end_minute + margin_minutes
            for span in self.reserved_spans
        )


def get_minute_of_day(clock_time: datetime | time) -> int:
    return clock_time.hour * 60 + clock_time.minute


def format_minute_of_day(minute: int) -> str:
    return f"{minute // 60:02}:{minute % 60:02}"


def build_day(plan_input: PlanInput) -> Day:
    """A plan requested during the night starts at 07:00, or at an earlier `morning_plan_time`."""
    now = plan_input.now
    next_whole_minute = get_minute_of_day(now) + (1 if now.second or now.microsecond else 0)
    morning_minute = get_minute_of_day(min(plan_input.morning_plan_time, MORNING_START))
    day = Day(max(next_whole_minute, morning_minute), tuple(_find_clock_change_spans(now)))
    return day.reserve_blocks(plan_input.finished_blocks)


def _find_clock_change_spans(now: datetime) -> Iterator[range]:
    """Yield today's wall-clock times that DST skips or repeats: "HH:mm" cannot identify them."""
    for minute in range(0, MINUTES_PER_DAY, CLOCK_CHANGE_RESOLUTION_MINUTES):
        wall_time = now.replace(hour=minute // 60, minute=minute % 60)
        if wall_time.replace(fold=0).utcoffset() != wall_time.replace(fold=1).utcoffset():
            yield range(minute, minute + CLOCK_CHANGE_RESOLUTION_MINUTES)
