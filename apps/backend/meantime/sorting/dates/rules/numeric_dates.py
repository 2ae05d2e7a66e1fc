"""Symbol `calendar_date` in digits only: "3/4", "2027-03-04", "15.03"."""

from meantime.sorting.dates.grammar import RuleSet
from meantime.sorting.dates.reading import Context, Evidence, Reading
from meantime.sorting.dates.rules.calendar_dates import (
    YEAR_RANGE,
    expand_year,
    read_month_and_day,
    require_evidence,
)
from meantime.sorting.dates.tokens import Token
from meantime.sorting.dates.vocabulary import WORD_SETS

rules = RuleSet()

FRACTION_DENOMINATORS = (2, 3, 4, 8, 16)


@rules.define("calendar_date", "{year} -|/|.? {#number} -|/|.? {day_number}")
def read_spaced_iso_date(context: Context, year: int, month: Token, day: int) -> Reading | None:
    return require_evidence(read_month_and_day(context, month.value, day, year), Evidence.BOUNDARY)


@rules.define("calendar_date", "{#number} -|/|.? {#number} -|/|.? {year}")
def read_spaced_date(context: Context, first: Token, second: Token, year: int) -> Reading | None:
    reading = _read_day_month_pair(context, first.value, second.value, year)
    return require_evidence(reading, Evidence.BOUNDARY)


@rules.define("calendar_date", "{#full_date}")
def read_full_numeric_date(context: Context, token: Token) -> Reading | None:
    first, second, third = token.numbers
    if first in YEAR_RANGE:
        return read_month_and_day(context, second, third, first)
    has_short_year = not token.text[-2].isdigit() or not token.text[-3].isdigit()
    if not token.text[-2].isdigit() or not (has_short_year or third in YEAR_RANGE):
        return None
    reading = _read_day_month_pair(context, first, second, expand_year(third))
    resembles_version = "." in token.text and has_short_year
    return require_evidence(reading, Evidence.ISOLATION) if resembles_version else reading


@rules.define("calendar_date", "{#fraction}")
def read_short_numeric_date(context: Context, token: Token) -> Reading | None:
    if token.text in WORD_SETS["numeric_idioms"]:
        return None
    first, second = token.numbers
    reading = _read_day_month_pair(context, first, second, None)
    resembles_fraction = first < second and second in FRACTION_DENOMINATORS
    return require_evidence(reading, Evidence.BOUNDARY) if resembles_fraction else reading


@rules.define("calendar_date", "{#decimal}")
def read_dotted_date(context: Context, token: Token) -> Reading | None:
    """Read "15.03", whose second number is no usual count of minutes."""
    day, month = token.numbers
    if context.is_month_first or month % 5 == 0 or token.text[-2] == ".":
        return None
    return require_evidence(read_month_and_day(context, month, day, None), Evidence.LEAD_IN)


def _read_day_month_pair(
    context: Context, first: int, second: int, year: int | None
) -> Reading | None:
    """Read the pair in the locale's order, or in the other order where only that is a date."""
    month, day = (first, second) if context.is_month_first else (second, first)
    return read_month_and_day(context, month, day, year) or read_month_and_day(
        context, day, month, year
    )
