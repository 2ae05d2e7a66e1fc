"""Symbol `phrase`: a day, a time or both, with the words that introduce them."""

from dataclasses import replace

from meantime.sorting.dates.grammar import RuleSet
from meantime.sorting.dates.reading import Clock, Context, Evidence, LeadIn, Reading
from meantime.sorting.dates.rules.calendar_dates import read_day_of_month
from meantime.sorting.dates.rules.relative_days import ONE_DAY, ONE_WEEK, read_weekday
from meantime.sorting.dates.tokens import Token

rules = RuleSet()

EARLY_MORNING_END_HOUR = 9

rules.define_aliases("repeated_weekday", "every|each other? {weekday}", "{plural_weekday}")
rules.define_aliases("further_weekday", ",|and|&|/|+ {weekday}", ",|and|&|/|+ {plural_weekday}")


@rules.define("recurring_day", "{repeated_weekday} {further_weekday}? {further_weekday}?")
def read_weekly_days(context: Context, *weekdays: int | None) -> Reading:
    soonest = min(
        (weekday for weekday in weekdays if weekday is not None),
        key=lambda weekday: (weekday - context.today.weekday()) % 7,
    )
    return replace(read_weekday(context, soonest), is_recurring=True)


@rules.define("recurring_day", "every|each week on {weekday}", "weekly on {weekday}")
def read_weekly_day(context: Context, weekday: int) -> Reading:
    return read_weekly_days(context, weekday)


@rules.define(
    "recurring_day",
    "the? {#ordinal} of? every|each month",
    "every|each month on|by the {#ordinal}",
    "monthly on|by the {#ordinal}",
)
def read_monthly_day(context: Context, ordinal: Token) -> Reading | None:
    reading = read_day_of_month(context, ordinal)
    return replace(reading, is_recurring=True, evidence=Evidence.NONE) if reading else None


@rules.define("recurring_day", "every|each {day_part}")
def read_daily_day_part(context: Context, day_part: str) -> Reading:
    return Reading(day_part=day_part, is_recurring=True)


rules.define_constants(
    "recurring_day",
    {
        "every|each day|weekday|weekend": Reading(is_recurring=True),
        "daily": Reading(is_recurring=True),
    },
)
rules.define_aliases("any_day", "{day}", "{recurring_day}")
rules.define_aliases("day_with_part", "{any_day}")
rules.define_aliases("part_suffix", ",|in|at? the? {day_part}")
rules.define_constants("half_day", {"am": "morning", "pm": "afternoon", "eve": "evening"})


@rules.define("day_with_part", "{any_day} {part_suffix}", "{relative_day} {half_day}")
def read_day_and_part(context: Context, day: Reading, day_part: str) -> Reading:
    evidence = Evidence.BOUNDARY if day.evidence > Evidence.BOUNDARY else Evidence.NONE
    return replace(day, day_part=day_part, evidence=evidence)


@rules.define("day_with_part", "in|on? the {day_part} of|on? {day}", "{day_part} of {day}")
def read_part_of_day(context: Context, day_part: str, day: Reading) -> Reading:
    return replace(day, day_part=day_part)


@rules.define("day_with_part", "{day_part} on? {day}")
def read_part_and_day(context: Context, day_part: str, day: Reading) -> Reading | None:
    # "Movie night Friday" and "parents' evening on Monday" keep their nouns.
    return None if day_part in ("night", "evening") else replace(day, day_part=day_part)


@rules.define("day_with_part", "{end_of_day} ,|on? {day}?")
def read_end_of_day(context: Context, _: int, day: Reading | None) -> Reading:
    if day is None:
        return Reading(context.today, lead_in=LeadIn.DUE, evidence=Evidence.BOUNDARY)
    return replace(day, lead_in=LeadIn.DUE)


@rules.define("day_with_part", "{day} by|at|before? {end_of_day}")
def read_day_and_its_end(context: Context, day: Reading, _: int) -> Reading:
    return replace(day, lead_in=LeadIn.DUE, evidence=Evidence.NONE)


@rules.define("day_with_part", "the? end of the? {relative_day}")
def read_end_of_named_day(context: Context, day: Reading) -> Reading:
    return replace(day, lead_in=LeadIn.DUE)


@rules.define("day_part", "{#ordinal} thing", "{#ordinal} thing in the morning")
def read_first_thing(context: Context, ordinal: Token) -> str | None:
    return "morning" if ordinal.value == 1 else None


@rules.define("day_with_part", "{#ordinal} thing in the morning")
def read_first_thing_in_morning(context: Context, ordinal: Token) -> Reading | None:
    """A bare "first thing" gives an order and no day, so no rule reads it."""
    return read_next_morning(context) if ordinal.value == 1 else None


@rules.define("day_with_part", "by|before the? morning")
def read_next_morning(context: Context) -> Reading:
    day = context.today if context.now.hour < EARLY_MORNING_END_HOUR else context.today + ONE_DAY
    return Reading(day, day_part="morning")


rules.define_aliases("moment", "{day_with_part}", "{time}")


@rules.define("moment", "{day_with_part} ,|-|:? {lead_in}? {time}")
def read_day_and_time(
    context: Context, day: Reading, lead_in: str | None, time: Reading
) -> Reading | None:
    if day.clock or lead_in not in (None, LeadIn.CLOCK, LeadIn.DUE, LeadIn.TOPIC, LeadIn.START):
        return None
    is_unmarked = lead_in in (None, LeadIn.TOPIC, LeadIn.START) and time.lead_in is None
    if is_unmarked and time.evidence is Evidence.LEAD_IN and (lead_in or day.evidence):
        return None
    moment = replace(time, evidence=min(time.evidence, Evidence.BOUNDARY)).fill_from(day)
    return replace(moment, lead_in=LeadIn.DUE) if lead_in == LeadIn.DUE else moment


@rules.define("moment", "{day_with_part} at {#number}")
def read_day_and_late_hour(context: Context, day: Reading, hour: Token) -> Reading | None:
    """Read "tomorrow at 17". Without its day such a number is too often an amount."""
    if day.clock or not 13 <= hour.value <= 23:
        return None
    return replace(day, clock=Clock(hour.value), evidence=Evidence.BOUNDARY)


@rules.define("moment", "this|same time {day}")
def read_same_time_on_day(context: Context, day: Reading) -> Reading | None:
    return (
        None if day.is_period else replace(day, clock=Clock(context.now.hour, context.now.minute))
    )


@rules.define("moment", "this|same time {week_offset}")
def read_same_day_of_week(context: Context, week_offset: int) -> Reading:
    return Reading(context.today + week_offset * ONE_WEEK)


@rules.define("moment", "{time} ,|-? on|of? {day_with_part}")
def read_time_and_day(context: Context, time: Reading, day: Reading) -> Reading | None:
    if day.clock or day.evidence is Evidence.LEAD_IN:
        return None
    # "8 tonight" is a time, while "buy 2 tomorrow" is a count.
    fits_day_part = (
        day.day_part is not None
        and time.clock is not None
        and (time.clock.hour >= 5 or day.day_part == "afternoon")
    )
    needs_lead_in = time.evidence is Evidence.LEAD_IN and not fits_day_part
    evidence = Evidence.LEAD_IN if needs_lead_in else min(day.evidence, Evidence.BOUNDARY)
    return replace(time, evidence=evidence).fill_from(day)


@rules.define("moment", "from? {day} -|to|through|thru|until {day}", "between {day} and {day}")
def read_day_range(context: Context, first: Reading, last: Reading) -> Reading | None:
    """A range of days is read as its first day."""
    if first.day is None or last.day is None:
        return None
    return replace(first, evidence=min(first.evidence, last.evidence), has_several_days=True)


@rules.define("moment", "{day} or|/ on? {day}")
def read_day_choice(context: Context, first: Reading, second: Reading) -> Reading | None:
    """A choice of days is read as the sooner one."""
    if first.day and second.day and second.day < first.day:
        return read_day_range(context, second, first)
    return read_day_range(context, first, second)


@rules.define("moment", "{day_with_part} ,? not on? {day}")
def read_day_and_denial(context: Context, day: Reading, _: Reading) -> Reading:
    return day


@rules.define(
    "moment",
    "not on? {day} ,? but? on? {day_with_part}",
    "moved|changed|pushed|rescheduled from {day} to {day_with_part}",
)
def read_replacement_day(context: Context, _: Reading, day: Reading) -> Reading:
    return day


@rules.define("moment", "not on? {day}")
def read_denied_day(context: Context, day: Reading) -> Reading:
    return Reading(evidence=day.evidence)


@rules.define("phrase", "{lead_in}? {moment} {trailer}?")
def read_phrase(
    context: Context, lead_in: str | None, moment: Reading, trailer: str | None
) -> Reading:
    if trailer is None and moment.lead_in is LeadIn.DUE and lead_in != LeadIn.OVERDUE:
        return moment
    marker = trailer or lead_in
    return replace(moment, lead_in=LeadIn(marker)) if marker else moment


rules.define_aliases("phrase", "{month_deadline}")
