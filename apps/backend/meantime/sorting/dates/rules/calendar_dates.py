"""Symbol `calendar_date`: "3 March", "the 15th", "3/4", "the first Monday of October"."""

from dataclasses import replace
from datetime import date, timedelta

from meantime.sorting.dates.calendar_days import (
    build_date,
    get_month_end,
    get_month_start,
    get_nth_weekday,
    select_next_occurrence,
)
from meantime.sorting.dates.grammar import RuleSet
from meantime.sorting.dates.reading import Context, Evidence, Reading
from meantime.sorting.dates.tokens import Token
from meantime.sorting.dates.vocabulary import WORD_SETS

rules = RuleSet()

YEAR_RANGE = range(1900, 2200)
FRACTION_DENOMINATORS = (2, 3, 4, 8, 16)
LEAP_YEAR_MAX_INTERVAL = 8

Months = tuple[date, ...]
"""The first days of the months that a phrase can mean, in ascending order."""


@rules.define("year", "{#number}")
def read_year(context: Context, number: Token) -> int | None:
    return number.value if number.value in YEAR_RANGE else None


@rules.define("year", "' {#number}")
def read_short_year(context: Context, number: Token) -> int | None:
    return 2000 + number.value if len(number.text) == 2 else None


@rules.define("year", "{#number} {#number}", "{#number} thousand and? {#number}")
def read_spoken_year(context: Context, century: Token, rest: Token) -> int | None:
    is_year = century.is_spelled and century.value in (2, 20) and 10 <= rest.value < 100
    return 2000 + rest.value if is_year and rest.is_spelled else None


@rules.define("year", "{period_offset} year")
def read_relative_year(context: Context, offset: int) -> int:
    return context.today.year + offset


@rules.define("day_number", "{#number}", "{#ordinal}", "{#number} th|saint|nd|rd")
def read_day_number(context: Context, number: Token) -> int | None:
    return number.value if 1 <= number.value <= 31 else None


rules.define_aliases("year_suffix", ",|of|in|-|/? {year}")


@rules.define(
    "calendar_date",
    "{month} the|-|/? {day_number} {year_suffix}?",
    "{month} , {day_number} , {year}",
)
def read_month_and_day(context: Context, month: int, day: int, year: int | None) -> Reading | None:
    if year is not None:
        exact_day = build_date(year, month, day)
        return Reading(exact_day) if exact_day else None
    years = range(context.today.year - 1, context.today.year + LEAP_YEAR_MAX_INTERVAL + 1)
    return select_next_occurrence(context.today, (build_date(year, month, day) for year in years))


@rules.define(
    "calendar_date",
    "the? {day_number} day? of|-|/? {month} {year_suffix}?",
    "the? {day_number} day in {month} {year_suffix}?",
    "{day_number} .|, {month} ,|.? {year}",
)
def read_day_and_month(context: Context, day: int, month: int, year: int | None) -> Reading | None:
    return read_month_and_day(context, month, day, year)


rules.define_aliases("last_day_number", "-|to|through|thru|until|& the? {day_number}")


@rules.define("calendar_date", "{month} the? {day_number} {last_day_number} {year_suffix}?")
def read_month_and_days(
    context: Context, month: int, first_day: int, last_day: int, year: int | None
) -> Reading | None:
    reading = read_month_and_day(context, month, first_day, year)
    return replace(reading, has_several_days=True) if reading and first_day < last_day else None


@rules.define("calendar_date", "the? {day_number} {last_day_number} of? {month} {year_suffix}?")
def read_days_and_month(
    context: Context, first_day: int, last_day: int, month: int, year: int | None
) -> Reading | None:
    return read_month_and_days(context, month, first_day, last_day, year)


@rules.define("calendar_date", "{day_number} {month} {#number}")
def read_date_with_near_year(context: Context, day: int, month: int, year: Token) -> Reading | None:
    """Read "5 June 27" where the last number is this year or the next."""
    if _expand_year(year.value) - context.today.year not in (0, 1):
        return None
    return _require(read_date_with_short_year(context, day, month, year), Evidence.BOUNDARY)


@rules.define("calendar_date", "{month} , {#ordinal} {year_suffix}?")
def read_month_and_ordinal(
    context: Context, month: int, ordinal: Token, year: int | None
) -> Reading | None:
    return _require(read_month_and_day(context, month, ordinal.value, year), Evidence.BOUNDARY)


@rules.define("calendar_date", "{day_number} . {month}")
def read_day_with_dot(context: Context, day: int, month: int) -> Reading | None:
    """Read "16. Nov", but not the list row "1. March to the shops"."""
    return _require(read_month_and_day(context, month, day, None), Evidence.ISOLATION)


@rules.define("calendar_date", "{year} -|/|.? {#number} -|/|.? {day_number}")
def read_spaced_iso_date(context: Context, year: int, month: Token, day: int) -> Reading | None:
    return _require(read_month_and_day(context, month.value, day, year), Evidence.BOUNDARY)


@rules.define("calendar_date", "{#number} -|/|.? {#number} -|/|.? {year}")
def read_spaced_date(context: Context, first: Token, second: Token, year: int) -> Reading | None:
    reading = _read_day_month_pair(context, first.value, second.value, year)
    return _require(reading, Evidence.BOUNDARY)


@rules.define("calendar_date", "{day_number} -|/ {month} -|/ {#number}")
def read_date_with_short_year(
    context: Context, day: int, month: int, year: Token
) -> Reading | None:
    return read_month_and_day(context, month, day, _expand_year(year.value))


@rules.define("calendar_date", "{year} ,|-|/? {month} -|/? {day_number}")
def read_year_first_date(context: Context, year: int, month: int, day: int) -> Reading | None:
    return read_month_and_day(context, month, day, year)


@rules.define("calendar_date", "the? ides of {month}")
def read_ides(context: Context, month: int) -> Reading | None:
    return read_month_and_day(context, month, 15 if month in (3, 5, 7, 10) else 13, None)


@rules.define("calendar_date", "{#full_date}")
def read_full_numeric_date(context: Context, token: Token) -> Reading | None:
    first, second, third = token.numbers
    if first in YEAR_RANGE:
        return read_month_and_day(context, second, third, first)
    has_short_year = not token.text[-2].isdigit() or not token.text[-3].isdigit()
    if not token.text[-2].isdigit() or not (has_short_year or third in YEAR_RANGE):
        return None
    reading = _read_day_month_pair(context, first, second, _expand_year(third))
    resembles_version = "." in token.text and has_short_year
    return _require(reading, Evidence.ISOLATION) if resembles_version else reading


@rules.define("calendar_date", "{#fraction}")
def read_short_numeric_date(context: Context, token: Token) -> Reading | None:
    if token.text in WORD_SETS["numeric_idioms"]:
        return None
    first, second = token.numbers
    reading = _read_day_month_pair(context, first, second, None)
    resembles_fraction = first < second and second in FRACTION_DENOMINATORS
    return _require(reading, Evidence.BOUNDARY) if resembles_fraction else reading


@rules.define("calendar_date", "{#decimal}")
def read_dotted_date(context: Context, token: Token) -> Reading | None:
    """Read "15.03", whose second number is no usual count of minutes."""
    day, month = token.numbers
    if context.is_month_first or month % 5 == 0 or token.text[-2] == ".":
        return None
    return _require(read_month_and_day(context, month, day, None), Evidence.LEAD_IN)


@rules.define("calendar_date", "the {#ordinal}")
def read_day_of_month(context: Context, ordinal: Token) -> Reading | None:
    is_ordinary_word = ordinal.is_spelled and ordinal.value <= 3
    evidence = Evidence.ISOLATION if is_ordinary_word else Evidence.BOUNDARY
    return _require(_read_day_in(context, _list_nearby_months(context), ordinal.value), evidence)


@rules.define("calendar_date", "on the? {#number}", "by|before|due the {#number}")
def read_cardinal_day_of_month(context: Context, number: Token) -> Reading | None:
    if number.is_spelled and number.value <= 12:
        return None
    reading = _read_day_in(context, _list_nearby_months(context), number.value)
    return _require(reading, Evidence.BOUNDARY)


@rules.define("calendar_date", "{#ordinal}")
def read_bare_ordinal(context: Context, ordinal: Token) -> Reading | None:
    if ordinal.is_spelled and ordinal.value <= 12:
        return None
    reading = _read_day_in(context, _list_nearby_months(context), ordinal.value)
    return _require(reading, Evidence.ISOLATION if ordinal.value <= 3 else Evidence.BOUNDARY)


@rules.define("calendar_date", "{weekday} ,? the? {#ordinal}", "{weekday} the {#number}")
def read_weekday_and_day_number(context: Context, weekday: int, number: Token) -> Reading | None:
    """Prefer a month in which both agree; failing that, the day number decides."""
    if number.is_spelled and number.value == 1:
        return None
    months = _list_nearby_months(context)
    agreeing = tuple(
        month for month in months if (month.weekday() + number.value - 1) % 7 == weekday
    )
    reading = _read_day_in(context, agreeing, number.value)
    return reading or _require(_read_day_in(context, months, number.value), Evidence.BOUNDARY)


@rules.define("calendar_date", "{weekday} ,? {#number}")
def read_weekday_and_plain_number(context: Context, weekday: int, number: Token) -> Reading | None:
    """Read "Friday 15" as a date where the number is no hour and falls on that weekday."""
    reading = _read_day_in(context, _list_nearby_months(context), number.value)
    if number.value > 12 and reading and reading.day and reading.day.weekday() == weekday:
        return _require(reading, Evidence.BOUNDARY)
    return None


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
    return _list_nearby_months(context)


@rules.define("calendar_date", "the? {day_number} day? of {months}")
def read_day_of_months(context: Context, day: int, months: Months) -> Reading | None:
    return _read_day_in(context, months, day)


@rules.define("calendar_date", "the? {#ordinal} {period_offset} month")
def read_day_and_relative_month(context: Context, ordinal: Token, offset: int) -> Reading | None:
    return read_relative_month_and_day(context, offset, ordinal)


@rules.define("calendar_date", "{period_offset} month ,? on? the? {#ordinal}")
def read_relative_month_and_day(context: Context, offset: int, ordinal: Token) -> Reading | None:
    return _read_day_in(context, read_relative_month(context, offset), ordinal.value)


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
    return _mark_period(read_nth_weekday(context, position, 4, months))


@rules.define("calendar_date", "the? {position} weekend of|in {months}")
def read_nth_weekend(context: Context, position: int, months: Months) -> Reading | None:
    return _mark_period(read_nth_weekday(context, position, 6, months))


@rules.define("calendar_date", "the? end -? of? -? {months}", "the? last day of|in {months}")
def read_month_end(context: Context, months: Months) -> Reading | None:
    return _mark_period(select_next_occurrence(context.today, map(get_month_end, months)))


@rules.define("calendar_date", "the? end -? of? -? month", "the? eom", "month 's|-? end")
def read_current_month_end(context: Context) -> Reading:
    return Reading(get_month_end(context.today), evidence=Evidence.BOUNDARY, is_period=True)


@rules.define("calendar_date", "the? start|beginning of {months}")
def read_month_start(context: Context, months: Months) -> Reading | None:
    return _mark_period(_read_day_in(context, months, 1))


@rules.define("calendar_date", "the? bom", "the? start|beginning of month")
def read_next_month_start(context: Context) -> Reading | None:
    return _require(read_month_start(context, _list_nearby_months(context)), Evidence.ISOLATION)


@rules.define("calendar_date", "mid -? {months}", "the? middle of {months}")
def read_month_middle(context: Context, months: Months) -> Reading | None:
    return _mark_period(_read_day_in(context, months, 15))


@rules.define("month_deadline", "by|due in? {months}")
def read_due_month(context: Context, months: Months) -> Reading | None:
    return _require(read_month_end(context, months), Evidence.BOUNDARY)


@rules.define("month_deadline", "before {months}")
def read_eve_of_month(context: Context, months: Months) -> Reading | None:
    eves = (month - timedelta(days=1) for month in months)
    return _require(_mark_period(select_next_occurrence(context.today, eves)), Evidence.BOUNDARY)


def _read_day_month_pair(
    context: Context, first: int, second: int, year: int | None
) -> Reading | None:
    """Read the pair in the locale's order, or in the other order where only that is a date."""
    month, day = (first, second) if context.is_month_first else (second, first)
    return read_month_and_day(context, month, day, year) or read_month_and_day(
        context, day, month, year
    )


def _read_day_in(context: Context, months: Months, day: int) -> Reading | None:
    days = (build_date(month.year, month.month, day) for month in months)
    return select_next_occurrence(context.today, days)


def _list_nearby_months(context: Context) -> Months:
    return tuple(get_month_start(context.today, offset) for offset in range(-1, 3))


def _expand_year(year: int) -> int:
    if year >= 100:
        return year
    return year + (2000 if year < 70 else 1900)


def _require(reading: Reading | None, evidence: Evidence) -> Reading | None:
    return replace(reading, evidence=evidence) if reading else None


def _mark_period(reading: Reading | None) -> Reading | None:
    return replace(reading, is_period=True) if reading else None
