"""Tells an appointment, which happens at its clock time, from work that is due by that time."""

import re
from datetime import date

from meantime.planning.contract import EligibleItem

_EVENT_PATTERN = re.compile(
    r"\b(appointment|appt|meeting|interview|dentist|doctor|physio|therapy|haircut|check-?up"
    r"|lesson|class|lecture|exam|rehearsal|concert|party|flight|stand-?up|webinar"
    r"|(breakfast|lunch|dinner|coffee|drinks|call) with)\b|^meet\b",
    re.IGNORECASE,
)
_WORK_PATTERN = re.compile(
    r"^(apply|book|buy|cancel|complete|confirm|draft|e-?mail|file|finish|fix|hand in|order|pack"
    r"|pay|plan|prep|prepare|print|read|register|renew|reply|reschedule|return|review|revise"
    r"|schedule|send|sign|study|submit|upload|write)\b|\b(agenda|due|notes|slides)\b",
    re.IGNORECASE,
)


def is_appointment(item: EligibleItem, deadline_day: date) -> bool:
    """Classify an item whose deadline has a clock time on `deadline_day`.

    The sorter postpones an appointment until its own day. Postponing an ordinary deadline in
    Today leaves the same two fields, and an item added by hand has no `postponed_until`, so the
    title decides in both cases.
    """
    title = item.title.strip()
    if _WORK_PATTERN.search(title):
        return False
    return item.postponed_until == deadline_day or _EVENT_PATTERN.search(title) is not None
