"""Symbol `relative_day`: "tomorrow", "next Friday", "end of the week", "this month"."""

from dataclasses import replace
from datetime import date, timedelta

from meantime.sorting.dates.calendar_days import (
    FRIDAY,
    SUNDAY,
    get_month_end,
    get_month_start,
    get_next_weekday,
    get_weekday_in_week,
)
from meantime.sorting.dates.grammar import RuleSet
from meantime.sorting.dates.reading import Context, Evidence, Reading
from meantime.sorting.dates.tokens import Token

rules = RuleSet()

ONE_DAY = timedelta(days=1)
ONE_WEEK = timedelta(weeks=1)


@rules.define("relative_day", "{day_offset}")
def read_day_offset(context: Context, offset: int) -> Reading:
    return Reading(context.today + timedelta(days=offset))


@rules.define("relative_day", "later? tonight")
def read_tonight(context: Context) -> Reading:
    return Reading(context.today, day_part="night")


@rules.define("relative_day", "later? this {day_part}")
def read_part_of_today(context: Context, day_part: str) -> Reading:
    return Reading(context.today, day_part=day_part)


@rules.define("relative_day", "the? next|following day")
def read_next_day(context: Context) -> Reading:
    return Reading(context.today + ONE_DAY, evidence=Evidence.BOUNDARY)


@rules.define("relative_day", "{weekday}", "this {weekday}")
def read_weekday(context: Context, weekday: int) -> Reading:
    day = get_next_weekday(context.today, weekday)
    return Reading(day, previous_day=day - ONE_WEEK, following_day=day + ONE_WEEK)


@rules.define("relative_day", "this|the coming {weekday}", "this|the? upcoming {weekday}")
def read_coming_weekday(context: Context, weekday: int) -> Reading:
    return Reading(get_next_weekday(context.today + ONE_DAY, weekday))


@rules.define("relative_day", "the|this? next|following {weekday}")
def read_next_weekday(context: Context, weekday: int) -> Reading:
    return Reading(get_weekday_in_week(context.today, weekday, 1))


@rules.define("relative_day", "{weekday} next")
def read_weekday_then_next(context: Context, weekday: int) -> Reading:
    return replace(read_next_weekday(context, weekday), evidence=Evidence.ISOLATION)


@rules.define("relative_day", "this? last|past|previous {weekday}")
def read_last_weekday(context: Context, weekday: int) -> Reading:
    return Reading(get_next_weekday(context.today, weekday) - ONE_WEEK)


@rules.define("relative_day", "the? {weekday} after next")
def read_weekday_after_next(context: Context, weekday: int) -> Reading:
    return Reading(get_weekday_in_week(context.today, weekday, 2))


rules.define_aliases("week_offset", "{period_offset} week")
rules.define_constants("week_offset", {"the? week after next": 2})


@rules.define("relative_day", "{weekday} ,|of|in? {week_offset}")
def read_weekday_of_week(context: Context, weekday: int, week_offset: int) -> Reading:
    day = get_weekday_in_week(context.today, weekday, week_offset)
    is_already_past = week_offset == 0 and day < context.today
    return Reading(day + ONE_WEEK if is_already_past else day)


@rules.define("relative_day", "{week_offset} ,|'s? on? {weekday}")
def read_week_and_weekday(context: Context, week_offset: int, weekday: int) -> Reading:
    return read_weekday_of_week(context, weekday, week_offset)


@rules.define(
    "relative_day",
    "later|late|sometime? {week_offset}",
    "the? end of? {week_offset}",
    "{week_offset} or next",
)
def read_week_end(context: Context, week_offset: int) -> Reading:
    friday = get_weekday_in_week(context.today, FRIDAY, week_offset)
    if week_offset == 0:
        friday = get_next_weekday(context.today, FRIDAY)
    return Reading(friday, is_period=True)


@rules.define(
    "relative_day",
    "the? end -? of? -? the? work|working? week",
    "eow",
    "week 's end",
    "later in the week",
    "within the week",
    "the week is|'s out|over",
)
def read_current_week_end(context: Context) -> Reading:
    return read_week_end(context, 0)


rules.define_constants(
    "week_part", {"the? start|beginning of": 0, "early": 1, "mid -?": 2, "the? middle of": 2}
)


@rules.define("relative_day", "{week_part} {week_offset}")
def read_part_of_week(context: Context, weekday: int, week_offset: int) -> Reading:
    return replace(read_weekday_of_week(context, weekday, week_offset), is_period=True)


@rules.define("relative_day", "midweek", "mid -? week")
def read_midweek(context: Context) -> Reading:
    return Reading(get_next_weekday(context.today, 2), evidence=Evidence.BOUNDARY, is_period=True)


@rules.define(
    "relative_day",
    "this coming? weekend",
    "this|the coming|upcoming weekend",
    "over|during|at|on|by|before the weekend",
)
def read_this_weekend(context: Context) -> Reading:
    return Reading(get_next_weekday(context.today, SUNDAY), is_period=True)


@rules.define("relative_day", "the? end of the? weekend", "the? weekend")
def read_bare_weekend(context: Context) -> Reading:
    return replace(read_this_weekend(context), evidence=Evidence.ISOLATION)


rules.define_constants(
    "weekend_offset", {"next weekend": 1, "the? weekend after next": 2, "last weekend": -1}
)


@rules.define("relative_day", "{weekend_offset}")
def read_other_weekend(context: Context, week_offset: int) -> Reading:
    return Reading(get_weekday_in_week(context.today, SUNDAY, week_offset), is_period=True)


@rules.define("relative_day", "later|sometime? {period_offset} month")
def read_month(context: Context, offset: int) -> Reading:
    return Reading(get_month_end(get_month_start(context.today, offset)), is_period=True)


@rules.define("relative_day", "the? end of? the|this? quarter", "eoq", "quarter end")
def read_quarter_end(context: Context) -> Reading:
    last_month = get_month_start(context.today, -context.today.month % 3)
    return Reading(get_month_end(last_month), is_period=True)


@rules.define("relative_day", "the? end of? q {#number}")
def read_numbered_quarter_end(context: Context, quarter: Token) -> Reading | None:
    if not 1 <= quarter.value <= 4:
        return None
    month_offset = (quarter.value * 3 - context.today.month) % 12
    return Reading(get_month_end(get_month_start(context.today, month_offset)), is_period=True)


@rules.define("relative_day", "the? end -? of? -? the? year", "the? eoy")
def read_current_year_end(context: Context) -> Reading:
    return replace(read_year_end(context, context.today.year), evidence=Evidence.BOUNDARY)


@rules.define("relative_day", "year 's|-? end")
def read_year_end_noun(context: Context) -> Reading:
    """Read "by year end", but not "year end review"."""
    return replace(read_current_year_end(context), evidence=Evidence.ISOLATION)


@rules.define("relative_day", "the? end of {year}")
def read_year_end(context: Context, year: int) -> Reading:
    return Reading(date(year, 12, 31), is_period=True)
