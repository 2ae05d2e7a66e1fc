"""Symbol `calendar_date` with a day number: "3 March", "the 15th", "Friday the 13th"."""

from dataclasses import replace
from datetime import date

from meantime.sorting.dates.calendar_days import (
    build_date,
    get_month_start,
    select_next_occurrence,
)
from meantime.sorting.dates.grammar import RuleSet
from meantime.sorting.dates.reading import Context, Evidence, Reading
from meantime.sorting.dates.tokens import Token

rules = RuleSet()

YEAR_RANGE = range(1900, 2200)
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
    if expand_year(year.value) - context.today.year not in (0, 1):
        return None
    return require_evidence(read_date_with_short_year(context, day, month, year), Evidence.BOUNDARY)


@rules.define("calendar_date", "{month} , {#ordinal} {year_suffix}?")
def read_month_and_ordinal(
    context: Context, month: int, ordinal: Token, year: int | None
) -> Reading | None:
    return require_evidence(
        read_month_and_day(context, month, ordinal.value, year), Evidence.BOUNDARY
    )


@rules.define("calendar_date", "{day_number} . {month}")
def read_day_with_dot(context: Context, day: int, month: int) -> Reading | None:
    """Read "16. Nov", but not the list row "1. March to the shops"."""
    return require_evidence(read_month_and_day(context, month, day, None), Evidence.ISOLATION)


@rules.define("calendar_date", "{day_number} -|/ {month} -|/ {#number}")
def read_date_with_short_year(
    context: Context, day: int, month: int, year: Token
) -> Reading | None:
    return read_month_and_day(context, month, day, expand_year(year.value))


@rules.define("calendar_date", "{year} ,|-|/? {month} -|/? {day_number}")
def read_year_first_date(context: Context, year: int, month: int, day: int) -> Reading | None:
    return read_month_and_day(context, month, day, year)


@rules.define("calendar_date", "the? ides of {month}")
def read_ides(context: Context, month: int) -> Reading | None:
    return read_month_and_day(context, month, 15 if month in (3, 5, 7, 10) else 13, None)


@rules.define("calendar_date", "the {#ordinal}")
def read_day_of_month(context: Context, ordinal: Token) -> Reading | None:
    is_ordinary_word = ordinal.is_spelled and ordinal.value <= 3
    evidence = Evidence.ISOLATION if is_ordinary_word else Evidence.BOUNDARY
    return require_evidence(
        read_day_in_months(context, list_nearby_months(context), ordinal.value), evidence
    )


@rules.define("calendar_date", "on the? {#number}", "by|before|due the {#number}")
def read_cardinal_day_of_month(context: Context, number: Token) -> Reading | None:
    if number.is_spelled and number.value <= 12:
        return None
    reading = read_day_in_months(context, list_nearby_months(context), number.value)
    return require_evidence(reading, Evidence.BOUNDARY)


@rules.define("calendar_date", "{#ordinal}")
def read_bare_ordinal(context: Context, ordinal: Token) -> Reading | None:
    if ordinal.is_spelled and ordinal.value <= 12:
        return None
    reading = read_day_in_months(context, list_nearby_months(context), ordinal.value)
    return require_evidence(
        reading, Evidence.ISOLATION if ordinal.value <= 3 else Evidence.BOUNDARY
    )


@rules.define("calendar_date", "{weekday} ,? the? {#ordinal}", "{weekday} the {#number}")
def read_weekday_and_day_number(context: Context, weekday: int, number: Token) -> Reading | None:
    """Prefer a month in which both agree; failing that, the day number decides."""
    if number.is_spelled and number.value == 1:
        return None
    months = list_nearby_months(context)
    agreeing = tuple(
        month for month in months if (month.weekday() + number.value - 1) % 7 == weekday
    )
    reading = read_day_in_months(context, agreeing, number.value)
    return reading or require_evidence(
        read_day_in_months(context, months, number.value), Evidence.BOUNDARY
    )


@rules.define("calendar_date", "{weekday} ,? {#number}")
def read_weekday_and_plain_number(context: Context, weekday: int, number: Token) -> Reading | None:
    """Read "Friday 15" as a date where the number is no hour and falls on that weekday."""
    reading = read_day_in_months(context, list_nearby_months(context), number.value)
    if number.value > 12 and reading and reading.day and reading.day.weekday() == weekday:
        return require_evidence(reading, Evidence.BOUNDARY)
    return None


def read_day_in_months(context: Context, months: Months, day: int) -> Reading | None:
    days = (build_date(month.year, month.month, day) for month in months)
    return select_next_occurrence(context.today, days)


def list_nearby_months(context: Context) -> Months:
    return tuple(get_month_start(context.today, offset) for offset in range(-1, 3))


def expand_year(year: int) -> int:
    if year >= 100:
        return year
    return year + (2000 if year < 70 else 1900)


def require_evidence(reading: Reading | None, evidence: Evidence) -> Reading | None:
    return replace(reading, evidence=evidence) if reading else None
