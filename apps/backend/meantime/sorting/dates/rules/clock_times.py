"""Symbol `time`: "3pm", "14:30", "half two", "quarter to five", "9-11am", "4pm CET"."""

from dataclasses import replace
from datetime import timedelta, timezone, tzinfo
from zoneinfo import ZoneInfo

from meantime.sorting.dates.grammar import RuleSet
from meantime.sorting.dates.reading import Clock, Context, Evidence, LeadIn, Reading
from meantime.sorting.dates.resolution import apply_meridiem
from meantime.sorting.dates.tokens import Token

rules = RuleSet()

MAX_UTC_OFFSET_HOURS = 14
MAX_USUAL_DURATION_HOURS = 6
NEAR_YEAR_DISTANCE = 15


def _build_time(hour: int, minute: int, evidence: Evidence, *, is_24_hour: bool) -> Reading | None:
    if minute > 59 or (hour, minute) > (24, 0):
        return None
    is_half_day_known = is_24_hour or not 1 <= hour <= 12
    return Reading(clock=Clock(hour, minute, is_half_day_known), evidence=evidence)


@rules.define("clock_face", "{#number}")
def read_bare_hour(context: Context, hour: Token) -> Reading | None:
    if not 1 <= hour.value <= 12 or (len(hour.text) > 2 and not hour.is_spelled):
        return None
    return _build_time(hour.value, 0, Evidence.LEAD_IN, is_24_hour=False)


@rules.define("colon_time", "{#clock}")
def read_colon_time(context: Context, token: Token) -> Reading | None:
    hour, minute, *seconds = token.numbers
    is_24_hour = token.text.startswith("0") or bool(seconds)
    return _build_time(hour, minute, Evidence.NONE, is_24_hour=is_24_hour)


rules.define_aliases("clock_face", "{colon_time}", "{colon_time} h|hour|oclock")


@rules.define("clock_face", "{#decimal}")
def read_dotted_time(context: Context, token: Token) -> Reading | None:
    if token.text[-2] == ".":
        return None
    hour, minute = token.numbers
    evidence = Evidence.LEAD_IN if minute % 5 else Evidence.ISOLATION
    return _build_time(hour, minute, evidence, is_24_hour=token.text.startswith("0"))


@rules.define("clock_face", "{#number}")
def read_compact_time(context: Context, token: Token) -> Reading | None:
    """Read "930" and "1430", but not a number that is more likely a year or an amount."""
    hour, minute = divmod(token.value, 100)
    is_near_year = abs(token.value - context.today.year) <= NEAR_YEAR_DISTANCE
    if token.is_spelled or len(token.text) < 3 or is_near_year:
        return None
    has_leading_zero = len(token.text) == 4 and hour < 10
    evidence = Evidence.ISOLATION if has_leading_zero else Evidence.LEAD_IN
    return _build_time(hour, minute, evidence, is_24_hour=has_leading_zero)


@rules.define("spoken_minutes", "{#number}")
def read_spoken_minutes(context: Context, minutes: Token) -> int | None:
    return minutes.value if minutes.value >= 10 or minutes.text in ("00", "05") else None


@rules.define("spoken_minutes", "oh|o {#number}")
def read_minutes_after_zero(context: Context, minutes: Token) -> int | None:
    return minutes.value if minutes.value < 10 else None


@rules.define("clock_face", "{#number} {spoken_minutes}")
def read_spoken_time(context: Context, hour: Token, minute: int) -> Reading | None:
    is_usual_spoken_time = hour.is_spelled and hour.value <= 12 and minute % 15 == 0
    evidence = Evidence.BOUNDARY if is_usual_spoken_time else Evidence.LEAD_IN
    return _build_time(hour.value, minute, evidence, is_24_hour=False)


@rules.define("clock_face", "{#number} - {spoken_minutes}")
def read_hyphenated_spoken_time(context: Context, hour: Token, minute: int) -> Reading | None:
    return read_spoken_time(context, hour, minute) if hour.is_spelled else None


@rules.define("clock_face", "{#number} oclock", "{#number} o '? clock")
def read_oclock(context: Context, hour: Token) -> Reading | None:
    return _build_time(hour.value, 0, Evidence.NONE, is_24_hour=False)


@rules.define("clock_face", "{#number}? {named_hour}")
def read_named_hour(context: Context, twelve: Token | None, hour: int) -> Reading | None:
    if twelve and twelve.value != 12:
        return None
    return _build_time(hour, 0, Evidence.NONE if twelve else Evidence.BOUNDARY, is_24_hour=True)


@rules.define("clock_face", "{#number} h|hour")
def read_military_time(context: Context, token: Token) -> Reading | None:
    if len(token.text) == 4 and not token.is_spelled:
        return _build_time(*divmod(token.value, 100), Evidence.NONE, is_24_hour=True)
    is_usual_duration = token.value <= MAX_USUAL_DURATION_HOURS
    return (
        None
        if is_usual_duration
        else _build_time(token.value, 0, Evidence.LEAD_IN, is_24_hour=True)
    )


@rules.define("clock_face", "{#number} h {#number}")
def read_time_with_h(context: Context, hour: Token, minute: Token) -> Reading | None:
    evidence = Evidence.BOUNDARY if hour.value > MAX_USUAL_DURATION_HOURS else Evidence.LEAD_IN
    return _build_time(hour.value, minute.value, evidence, is_24_hour=True)


@rules.define("clock_face", "oh? {#number} hundred hour?")
def read_spoken_military_time(context: Context, hour: Token) -> Reading | None:
    if hour.value <= 12:
        return None
    return _build_time(hour.value, 0, Evidence.LEAD_IN, is_24_hour=True)


rules.define_constants("clock_fraction", {"a? quarter": 15, "half": 30})


@rules.define("relative_time", "{clock_fraction} -? {minute_direction} -? {clock_face}")
def read_fraction_of_hour(
    context: Context, minutes: int, sign: int, hour: Reading
) -> Reading | None:
    if hour.clock is None or hour.clock.minute:
        return None
    return Reading(clock=replace(hour.clock, offset_minutes=sign * minutes))


@rules.define("relative_time", "half {clock_face}")
def read_half_hour(context: Context, hour: Reading) -> Reading | None:
    """Read "half two" as 2:30."""
    reading = read_fraction_of_hour(context, 30, 1, hour)
    return replace(reading, evidence=Evidence.BOUNDARY) if reading else None


@rules.define("relative_time", "{#number} {minute_direction} {clock_face}")
def read_minutes_from_hour(
    context: Context, minutes: Token, sign: int, hour: Reading
) -> Reading | None:
    reading = read_fraction_of_hour(context, minutes.value, sign, hour)
    if reading is None or minutes.value not in (5, 10, 15, 20, 25):
        return None
    if sign > 0:
        return replace(reading, evidence=Evidence.BOUNDARY)
    # "10 to 11am" in digits is a range of hours.
    is_range = not minutes.is_spelled and minutes.value <= 12
    return None if is_range else replace(reading, evidence=Evidence.ISOLATION)


@rules.define("relative_time", "{#number} minute {minute_direction} {clock_face}")
def read_counted_minutes(
    context: Context, minutes: Token, sign: int, time: Reading
) -> Reading | None:
    if time.clock is None or minutes.value > 59:
        return None
    clock = replace(time.clock, offset_minutes=sign * minutes.value)
    return Reading(clock=clock, evidence=Evidence.BOUNDARY)


rules.define_aliases("plain_time", "{clock_face}", "{relative_time}")
rules.define_aliases("local_time", "{plain_time}")


@rules.define("local_time", "{plain_time} ish? {meridiem}", "{plain_time} in the {meridiem}")
def read_time_with_meridiem(context: Context, time: Reading, meridiem: str) -> Reading | None:
    if time.clock is None or (time.clock.hour > 12 and meridiem == "am"):
        return None
    return Reading(clock=apply_meridiem(time.clock, meridiem))


rules.define_constants("short_meridiem", {"a": "am", "p": "pm"})


@rules.define("local_time", "{clock_face} {short_meridiem}")
def read_time_with_letter(context: Context, time: Reading, meridiem: str) -> Reading | None:
    reading = read_time_with_meridiem(context, time, meridiem)
    return replace(reading, evidence=max(time.evidence, Evidence.BOUNDARY)) if reading else None


@rules.define("local_time", "{plain_time} {meridiem}? in|at the? {day_part}")
def read_time_in_day_part(
    context: Context, time: Reading, meridiem: str | None, day_part: str
) -> Reading | None:
    reading = read_time_with_meridiem(context, time, meridiem) if meridiem else time
    return Reading(clock=reading.clock, day_part=day_part) if reading else None


@rules.define("local_time", "in the {day_part} ,? at|around? {plain_time}")
def read_day_part_and_time(context: Context, day_part: str, time: Reading) -> Reading:
    return replace(time, day_part=day_part, evidence=min(time.evidence, Evidence.BOUNDARY))


@rules.define("local_time", "{plain_time} -? ish|sharp|lunchtime")
def read_qualified_time(context: Context, time: Reading) -> Reading:
    return replace(time, evidence=min(time.evidence, Evidence.BOUNDARY))


rules.define_aliases("time_span", "{local_time}", "{local_time} -? ish|sharp|approximately|oclock")


@rules.define("time_range", "{local_time} -|to|until|through|or {local_time}")
def read_time_range(context: Context, start: Reading, end: Reading) -> Reading | None:
    """A range is read as its start, which takes a.m. or p.m. from the end: "3-5pm", "11-1pm"."""
    if start.clock is None or end.clock is None:
        return None
    evidence = min(start.evidence, end.evidence)
    if start.clock.is_half_day_known or not end.clock.is_half_day_known:
        return replace(start, evidence=evidence, day_part=start.day_part or end.day_part)
    afternoon = apply_meridiem(start.clock, "pm")
    clock = afternoon if afternoon.hour <= end.clock.hour else apply_meridiem(start.clock, "am")
    return Reading(clock=clock, evidence=evidence)


rules.define_aliases("time_span", "{time_range}")


@rules.define("time_span", "from {local_time} -|to|until {local_time}")
@rules.define("time_span", "between {local_time} and|-|& {local_time}")
def read_introduced_range(context: Context, start: Reading, end: Reading) -> Reading | None:
    reading = read_time_range(context, start, end)
    if reading is None:
        return None
    return replace(reading, lead_in=LeadIn.CLOCK)


@rules.define("zone", "{time_zone}", "( {time_zone} )")
def read_named_zone(context: Context, name: str) -> tzinfo:
    return ZoneInfo(name)


rules.define_constants("offset_sign", {"+": 1, "-": -1})


@rules.define("zone", "utc|gmt {offset_sign} {#number}", "utc|gmt {offset_sign} {#clock}")
def read_utc_offset(context: Context, sign: int, offset: Token) -> tzinfo | None:
    if len(offset.numbers) > 1:
        hours, minutes = offset.numbers[:2]
    else:
        hours, minutes = divmod(offset.value, 100) if len(offset.text) > 2 else (offset.value, 0)
    if hours > MAX_UTC_OFFSET_HOURS:
        return None
    return timezone(sign * timedelta(hours=hours, minutes=minutes))


@rules.define(
    "time", "t {colon_time} {offset_sign} {#clock}", "t {colon_time} {offset_sign} {#number}"
)
def read_iso_time_with_offset(
    context: Context, time: Reading, sign: int, offset: Token
) -> Reading | None:
    zone = read_utc_offset(context, sign, offset)
    return read_iso_time(context, time, zone) if zone else None


@rules.define("time", "t {colon_time} {zone}?")
def read_iso_time(context: Context, time: Reading, zone: tzinfo | None) -> Reading | None:
    if time.clock is None:
        return None
    return Reading(clock=replace(time.clock, is_half_day_known=True, zone=zone))


rules.define_aliases("time", "{time_span}")


@rules.define("time", "{time_span} {zone}")
def read_time_in_zone(context: Context, time: Reading, zone: tzinfo) -> Reading | None:
    if time.clock is None:
        return None
    evidence = Evidence.LEAD_IN if time.evidence is Evidence.LEAD_IN else Evidence.NONE
    return replace(time, clock=replace(time.clock, zone=zone), evidence=evidence)
