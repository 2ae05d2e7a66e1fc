"""Turns a reading into a local day and clock time."""

from collections.abc import Collection
from dataclasses import replace
from datetime import UTC, date, datetime, time, timedelta

from meantime.sorting.dates.reading import Clock, LeadIn, Reading
from meantime.sorting.dates.vocabulary import WORD_SETS

END_OF_DAY = time(23, 59)
LAST_AFTERNOON_BARE_HOUR = 7
LAST_EVENING_BARE_HOUR = 9
LAST_NIGHT_HOUR = 4


def apply_meridiem(clock: Clock, meridiem: str) -> Clock:
    if clock.hour > 12:
        return clock
    hour = clock.hour % 12 + (12 if meridiem == "pm" else 0)
    return replace(clock, hour=hour, is_half_day_known=True)


def build_instant(day: date, clock_time: time, now: datetime) -> datetime:
    """Return that wall-clock time in the zone of `now`. A time that DST skips moves forward."""
    return datetime.combine(day, clock_time, now.tzinfo).astimezone(UTC).astimezone(now.tzinfo)


def resolve_reading(
    reading: Reading, now: datetime, nearby_words: Collection[str]
) -> tuple[date, time | None]:
    """Return the day and time that `reading` means in the zone of `now`."""
    is_overdue = reading.lead_in is LeadIn.OVERDUE
    day = (reading.previous_day if is_overdue else None) or reading.day or now.date()
    if reading.clock is None:
        return day, None

    clock = _choose_half_day(reading, reading.clock, day, now, nearby_words)
    if clock.hour == 24 and not clock.offset_minutes and _means_end_of_day(reading):
        return day, END_OF_DAY
    if reading.day is None and clock.zone:
        day = now.astimezone(clock.zone).date()
    instant = _resolve_clock(day, clock, now)
    if instant < now.replace(second=0, microsecond=0) and not is_overdue:
        later_day = reading.following_day if reading.day else day + timedelta(days=1)
        instant = _resolve_clock(later_day or day, clock, now)
    return instant.date(), instant.time()


def _means_end_of_day(reading: Reading) -> bool:
    """The phrases "by midnight" and "Friday at midnight" mean 23:59 of that day."""
    has_zone = reading.clock is not None and reading.clock.zone is not None
    return not has_zone and (reading.day is not None or reading.lead_in is LeadIn.DUE)


def _resolve_clock(day: date, clock: Clock, now: datetime) -> datetime:
    midnight = datetime.combine(day, time(), clock.zone or now.tzinfo)
    elapsed = timedelta(hours=clock.hour, minutes=clock.minute + clock.offset_minutes)
    return (midnight + elapsed).astimezone(now.tzinfo)


def _choose_half_day(
    reading: Reading, clock: Clock, day: date, now: datetime, nearby_words: Collection[str]
) -> Clock:
    is_small_hour = clock.hour % 12 <= LAST_NIGHT_HOUR and not (
        clock.is_half_day_known and clock.hour >= 12
    )
    if reading.day_part == "night" and is_small_hour:
        # "Tonight at 1" is after the midnight that ends the day.
        return replace(clock, hour=clock.hour % 12 + (24 if reading.day else 0))
    if clock.is_half_day_known:
        return clock
    if reading.day_part == "evening" and clock.hour == 12:
        return replace(clock, hour=24)
    if reading.day_part:
        return apply_meridiem(clock, "am" if reading.day_part == "morning" else "pm")

    morning, evening = apply_meridiem(clock, "am"), apply_meridiem(clock, "pm")
    is_last_minute = (clock.hour, clock.minute) == (11, 59)
    if (
        clock.hour == 12
        or is_last_minute
        or not WORD_SETS["evening_words"].isdisjoint(nearby_words)
    ):
        return evening
    if clock.hour > LAST_NIGHT_HOUR and not WORD_SETS["morning_words"].isdisjoint(nearby_words):
        return morning
    if clock.hour <= LAST_AFTERNOON_BARE_HOUR:
        return evening
    is_between = _resolve_clock(day, morning, now) < now <= _resolve_clock(day, evening, now)
    is_said_of_today = reading.day is not None and reading.following_day is None
    if is_between and (is_said_of_today or clock.hour <= LAST_EVENING_BARE_HOUR):
        return evening
    return morning
