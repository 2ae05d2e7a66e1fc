"""Symbol `calendar_date` as a part of a month: "end of May", "the first Monday of October"."""

from dataclasses import replace
from datetime import date, timedelta

from meantime.sorting.dates.calendar_days import (
    FRIDAY,
    SUNDAY,
    get_month_end,
    get_month_start,
    get_nth_weekday,
    select_next_occurrence,
)
from meantime.sorting.dates.grammar import RuleSet
from meantime.sorting.dates.reading import Context, Evidence, Reading
from meantime.sorting.dates.rules.calendar_dates import (
    Months,
    list_nearby_months,
    read_day_in_months,
    require_evidence,
)
from meantime.sorting.dates.tokens import Token

rules = RuleSet()


@rules.define("months", "{month} {year_suffix}?")
def read_named_month(context: Context, month: int, year: int | None) -> Months:
    years = [year] if year else [context.today.year, context.today.year + 1]
    return tuple(date(year, month, 1) for year in years)


@rules.define("months", "this|next {month}")
def read_coming_month(context: Context, month: int) -> Months:
    return read_named_month(context, month, None)


@rules.define("months", "{period_offset} month")
def read_relative_month(context: Context, offset: int) -> Months:
    return (get_month_start(context.today, offset),)


@rules.define("months", "the month")
def read_current_month(context: Context) -> Months:
    return list_nearby_months(context)


@rules.define("calendar_date", "the? {day_number} day? of {months}")
def read_day_of_months(context: Context, day: int, months: Months) -> Reading | None:
    return read_day_in_months(context, months, day)


@rules.define("calendar_date", "the? {#ordinal} {period_offset} month")
def read_day_and_relative_month(context: Context, ordinal: Token, offset: int) -> Reading | None:
    return read_relative_month_and_day(context, offset, ordinal)


@rules.define("calendar_date", "{period_offset} month ,? on? the? {#ordinal}")
def read_relative_month_and_day(context: Context, offset: int, ordinal: Token) -> Reading | None:
    return read_day_in_months(context, read_relative_month(context, offset), ordinal.value)


@rules.define("position", "{#ordinal}")
def read_position(context: Context, ordinal: Token) -> int:
    return ordinal.value


@rules.define("position", "{#ordinal} to? last")
def read_position_from_end(context: Context, ordinal: Token) -> int:
    return -ordinal.value


rules.define_constants("position", {"last|final": -1})


@rules.define("calendar_date", "the? {position} {weekday} of|in? {months}")
def read_nth_weekday(
    context: Context, position: int, weekday: int, months: Months
) -> Reading | None:
    if not 1 <= abs(position) <= 5:
        return None
    days = (get_nth_weekday(month, weekday, position) for month in months)
    return select_next_occurrence(context.today, days) or Reading()


@rules.define("calendar_date", "the? {position} week of|in {months}")
def read_nth_week(context: Context, position: int, months: Months) -> Reading | None:
    return _mark_period(read_nth_weekday(context, position, FRIDAY, months))


@rules.define("calendar_date", "the? {position} weekend of|in {months}")
def read_nth_weekend(context: Context, position: int, months: Months) -> Reading | None:
    return _mark_period(read_nth_weekday(context, position, SUNDAY, months))


@rules.define("calendar_date", "the? end -? of? -? {months}", "the? last day of|in {months}")
def read_month_end(context: Context, months: Months) -> Reading | None:
    return _mark_period(select_next_occurrence(context.today, map(get_month_end, months)))


@rules.define("calendar_date", "the? end -? of? -? month", "the? eom", "month 's|-? end")
def read_current_month_end(context: Context) -> Reading:
    return Reading(get_month_end(context.today), evidence=Evidence.BOUNDARY, is_period=True)


@rules.define("calendar_date", "the? start|beginning of {months}")
def read_month_start(context: Context, months: Months) -> Reading | None:
    return _mark_period(read_day_in_months(context, months, 1))


@rules.define("calendar_date", "the? bom", "the? start|beginning of month")
def read_next_month_start(context: Context) -> Reading | None:
    return require_evidence(
        read_month_start(context, list_nearby_months(context)), Evidence.ISOLATION
    )


@rules.define("calendar_date", "mid -? {months}", "the? middle of {months}")
def read_month_middle(context: Context, months: Months) -> Reading | None:
    return _mark_period(read_day_in_months(context, months, 15))


@rules.define("month_deadline", "by|due in? {months}")
def read_due_month(context: Context, months: Months) -> Reading | None:
    return require_evidence(read_month_end(context, months), Evidence.BOUNDARY)


@rules.define("month_deadline", "before {months}")
def read_eve_of_month(context: Context, months: Months) -> Reading | None:
    eves = (month - timedelta(days=1) for month in months)
    return require_evidence(
        _mark_period(select_next_occurrence(context.today, eves)), Evidence.BOUNDARY
    )


def _mark_period(reading: Reading | None) -> Reading | None:
    return replace(reading, is_period=True) if reading else None
