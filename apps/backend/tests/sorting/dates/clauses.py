"""Reads clauses at a fixed time: Sunday 10 January 2027, 10:00, in London."""

from datetime import datetime
from zoneinfo import ZoneInfo

from meantime.sorting.dates import extract_schedule


def build_now(local_time="2027-01-10 10:00", timezone="Europe/London"):
    return datetime.fromisoformat(local_time).replace(tzinfo=ZoneInfo(timezone))


NOW = build_now()


def read_schedule(clause, now=NOW, locale="en-GB"):
    return extract_schedule(clause, now, locale).schedule


def format_deadline(schedule):
    if schedule.deadline is None:
        return None
    return schedule.deadline.strftime("%Y-%m-%d %H:%M" if schedule.has_clock_time else "%Y-%m-%d")


def read_deadline(clause, now=NOW, locale="en-GB"):
    return format_deadline(read_schedule(clause, now, locale))
