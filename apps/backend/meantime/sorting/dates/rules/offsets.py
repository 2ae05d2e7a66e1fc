"""Symbol `day`, which adds days counted from others: "in 2 weeks", "a week on Friday"."""

from dataclasses import replace
from datetime import UTC, date, timedelta
from typing import NamedTuple

from dateutil.relativedelta import relativedelta

from meantime.sorting.dates.calendar_days import (
    FRIDAY,
    add_business_days,
    get_next_weekday,
    get_weekday_in_week,
)
from meantime.sorting.dates.grammar import RuleSet
from meantime.sorting.dates.reading import Clock, Context, Evidence, LeadIn, Reading
from meantime.sorting.dates.tokens import Token

rules = RuleSet()

SECONDS_PER_UNIT = {"seconds": 1, "minutes": 60, "hours": 3600}
DAYS_PER_UNIT = {"days": 1, "weeks": 7, "fortnights": 14}
MONTHS_PER_UNIT = {"months": 1, "years": 12}
DAYS_PER_PARTIAL_MONTH = 30
MAX_MONTH_COUNT = 1200


class Duration(NamedTuple):
    months: int = 0
    days: int = 0
    business_days: int = 0
    seconds: int = 0

    def shift_day(self, day: date, sign: int = 1) -> date:
        shifted: date = day + relativedelta(months=sign * self.months, days=sign * self.days)
        return add_business_days(shifted, sign * self.business_days)


@rules.define("amount", "{#number}", "#number -|to|or {#number}")
def read_whole_amount(context: Context, number: Token) -> float:
    return number.value


@rules.define("amount", "{#decimal}")
def read_decimal_amount(context: Context, decimal: Token) -> float:
    return float(decimal.text)


@rules.define("amount", "{#fraction} of? a|an?")
def read_fractional_amount(context: Context, fraction: Token) -> float | None:
    numerator, denominator = fraction.numbers
    return numerator / denominator if numerator < denominator else None


@rules.define("amount", "{#number} and a|an? half")
def read_amount_and_half(context: Context, number: Token) -> float:
    return number.value + 0.5


@rules.define("amount", "{#number} - quarters of an", "{#number} quarters of an")
def read_quarters(context: Context, number: Token) -> float:
    return number.value / 4


@rules.define("single_duration", "{amount} more|-? {unit}")
def read_duration(context: Context, amount: float, unit: str) -> Duration | None:
    if unit in SECONDS_PER_UNIT:
        return Duration(seconds=round(amount * SECONDS_PER_UNIT[unit]))
    if unit in DAYS_PER_UNIT:
        return Duration(days=round(amount * DAYS_PER_UNIT[unit]))
    if unit == "business_days":
        return Duration(business_days=round(amount))
    months, remainder = divmod(amount * MONTHS_PER_UNIT[unit], 1)
    if months > MAX_MONTH_COUNT:
        return None
    return Duration(months=int(months), days=round(remainder * DAYS_PER_PARTIAL_MONTH))


@rules.define("single_duration", "{amount} {unit} and a half")
def read_duration_and_half(context: Context, amount: float, unit: str) -> Duration | None:
    return read_duration(context, amount + 0.5, unit)


@rules.define("single_duration", "a|an {unit} or {#number}")
def read_duration_or_more(context: Context, unit: str, amount: Token) -> Duration | None:
    """Read "a week or two" as its upper bound."""
    return read_duration(context, amount.value, unit)


rules.define_aliases("duration", "{single_duration}")


rules.define_aliases("further_duration", ",? and? {single_duration}")


@rules.define("duration", "{single_duration} {further_duration} {further_duration}?")
def add_durations(context: Context, *durations: Duration | None) -> Duration:
    return Duration(*map(sum, zip(*filter(None, durations), strict=True)))


rules.define_aliases(
    "delay",
    "in about|around|roughly|approx|exactly|like|~? {duration}",
    "in about|around? {duration} '|'s? time",
    "in {duration} or so",
    "in|about? {duration} from right? now",
    "today in {duration}",
    "{duration} hence",
)
rules.define_aliases("loose_delay", "after {duration}", "{duration} later|out", "+ {duration}")
rules.define_aliases("time_limit", "within {duration}", "within|in|over the next {duration}")
rules.define_constants("time_limit", {"within|in the next? hour": Duration(seconds=3600)})


@rules.define("offset_moment", "{delay}")
def read_delay(context: Context, duration: Duration) -> Reading:
    day = duration.shift_day(context.today)
    if not duration.seconds:
        return Reading(day, is_period=True)
    # Elapsed time is added in UTC, so that "in 2 hours" stays 2 hours across a DST change.
    start = context.now.replace(day.year, day.month, day.day).astimezone(UTC)
    end = start + timedelta(seconds=duration.seconds)
    return Reading(end.date(), Clock(end.hour, end.minute, zone=UTC))


@rules.define("offset_moment", "{loose_delay}")
def read_loose_delay(context: Context, duration: Duration) -> Reading:
    return replace(read_delay(context, duration), evidence=Evidence.BOUNDARY)


@rules.define("offset_moment", "{time_limit}")
def read_time_limit(context: Context, duration: Duration) -> Reading:
    return replace(read_delay(context, duration), lead_in=LeadIn.DUE)


@rules.define("offset_moment", "{duration} ago")
def read_time_ago(context: Context, duration: Duration) -> Reading:
    return Reading() if duration.seconds else Reading(duration.shift_day(context.today, -1))


rules.define_aliases("base_day", "{calendar_date}", "{relative_day}", "{named_day}")
rules.define_aliases("day", "{base_day}", "{offset_moment}")


@rules.define("day", "{relative_day} ,|-|(? on? {calendar_date} )?")
def read_day_with_its_date(context: Context, name: Reading, stated: Reading) -> Reading | None:
    """In "Friday, 15 January" the date decides."""
    if name.is_period or stated.is_period or stated.evidence is Evidence.LEAD_IN:
        return None
    agrees = name.day and stated.day and name.day.weekday() == stated.day.weekday()
    return replace(stated, evidence=Evidence.NONE) if agrees else stated


@rules.define("day", "{calendar_date} ,? {weekday}", "{calendar_date} ( {weekday} )")
def read_date_with_its_weekday(context: Context, stated: Reading, weekday: int) -> Reading | None:
    agrees = stated.day is not None and stated.day.weekday() == weekday
    return replace(stated, evidence=Evidence.NONE) if agrees else None


@rules.define("day", "in? {duration} {direction} {base_day}")
def read_shifted_day(
    context: Context, duration: Duration, sign: int, base: Reading
) -> Reading | None:
    if base.day is None or duration.seconds:
        return None
    return Reading(duration.shift_day(base.day, sign), evidence=_relax_evidence(base))


@rules.define("day", "the? next business|working day", "the? next weekday|workday")
def read_next_business_day(context: Context) -> Reading:
    return Reading(add_business_days(context.today, 1))


@rules.define("day", "the? day|night {direction} {base_day}")
def read_adjacent_day(context: Context, sign: int, base: Reading) -> Reading | None:
    return read_shifted_day(context, Duration(days=1), sign, base)


@rules.define("day", "{duration} on? {relative_day}")
def read_weeks_on_day(context: Context, duration: Duration, base: Reading) -> Reading | None:
    """Read "a week on Friday" and "two weeks tomorrow"."""
    is_whole_weeks = duration.days > 0 and duration == Duration(days=duration.days // 7 * 7)
    if not is_whole_weeks or base.is_period:
        return None
    return read_shifted_day(context, duration, 1, base)


@rules.define("day", "{relative_day} {unit}")
def read_day_week(context: Context, base: Reading, unit: str) -> Reading | None:
    """Read "Friday week" and "tomorrow fortnight"."""
    if base.day is None or base.is_period or unit not in ("weeks", "fortnights"):
        return None
    return Reading(base.day + timedelta(days=DAYS_PER_UNIT[unit]), evidence=Evidence.BOUNDARY)


@rules.define("day", "the? {position}? {weekday} {direction} {base_day}")
def read_weekday_beside_day(
    context: Context, position: int | None, weekday: int, sign: int, base: Reading
) -> Reading | None:
    if base.day is None or base.is_period:
        return None
    nearest = get_next_weekday(base.day + timedelta(days=1 if sign > 0 else -7), weekday)
    extra_weeks = abs(position or 1) - 1
    return Reading(nearest + timedelta(weeks=sign * extra_weeks), evidence=_relax_evidence(base))


@rules.define(
    "day",
    "the? closest|nearest {weekday} to {base_day}",
    "the? {weekday} closest|nearest to? {base_day}",
)
def read_closest_weekday(context: Context, weekday: int, base: Reading) -> Reading | None:
    return Reading(get_next_weekday(base.day - timedelta(days=3), weekday)) if base.day else None


@rules.define("day", "{weekday} {delay}")
def read_weekday_after_delay(context: Context, weekday: int, delay: Duration) -> Reading | None:
    """Read "Friday in two weeks"."""
    if delay.days % 7 or not delay.days:
        return None
    return Reading(get_weekday_in_week(delay.shift_day(context.today), weekday))


@rules.define("day", "{delay} on {weekday}")
def read_delay_and_weekday(context: Context, delay: Duration, weekday: int) -> Reading | None:
    return read_weekday_after_delay(context, weekday, delay)


@rules.define("day", "{#number} {plural_weekday} from now|today", "in {#number} {plural_weekday}")
def read_counted_weekdays(context: Context, count: Token, weekday: int) -> Reading:
    first = get_next_weekday(context.today + timedelta(days=1), weekday)
    return Reading(first + timedelta(weeks=count.value - 1))


@rules.define("day", "the? week of|commencing|starting|beginning {calendar_date}")
def read_week_of_date(context: Context, base: Reading) -> Reading | None:
    return Reading(get_next_weekday(base.day, FRIDAY), is_period=True) if base.day else None


def _relax_evidence(base: Reading) -> Evidence:
    return min(base.evidence, Evidence.BOUNDARY)
