"""Calendar arithmetic for the grammar rules. Weekday 0 is Monday, and weeks start on it."""

from collections.abc import Iterable
from datetime import date, timedelta
from functools import lru_cache

from dateutil.relativedelta import relativedelta, weekday

from meantime.sorting.dates.reading import Reading

FRIDAY = 4
SUNDAY = 6


def build_date(year: int, month: int, day: int) -> date | None:
    try:
        return date(year, month, day)
    except ValueError:
        return None


def get_next_weekday(start: date, weekday_index: int) -> date:
    """Return the first day with `weekday_index` on or after `start`."""
    return start + timedelta(days=(weekday_index - start.weekday()) % 7)


def get_weekday_in_week(day: date, weekday_index: int, week_offset: int = 0) -> date:
    return day + timedelta(days=weekday_index - day.weekday(), weeks=week_offset)


@lru_cache(maxsize=1_024)
def get_month_start(day: date, month_offset: int = 0) -> date:
    month_start: date = day + relativedelta(months=month_offset, day=1)
    return month_start


def get_month_end(day: date) -> date:
    return get_month_start(day, 1) - timedelta(days=1)


def get_nth_weekday(month_start: date, weekday_index: int, position: int) -> date:
    """Return a month's nth day with `weekday_index`. A `position` of -1 is the last one."""
    origin = month_start if position > 0 else get_month_end(month_start)
    nth_weekday: date = origin + relativedelta(weekday=weekday(weekday_index, position))
    return nth_weekday


def add_business_days(start: date, count: int) -> date:
    if count == 0:
        return start
    origin = min(start, get_weekday_in_week(start, FRIDAY))
    week_offset, weekday_index = divmod(origin.weekday() + count, 5)
    return get_weekday_in_week(origin, weekday_index, week_offset)


def select_next_occurrence(today: date, occurrences: Iterable[date | None]) -> Reading | None:
    """Read the first of the ascending `occurrences` that is not past. `None` is skipped."""
    previous_day = None
    days = filter(None, occurrences)
    for day in days:
        if day >= today:
            following_day = next(days, None) if day == today else None
            return Reading(day, previous_day=previous_day, following_day=following_day)
        previous_day = day
    return None
