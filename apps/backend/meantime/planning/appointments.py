"""Tells an appointment, which happens at its clock time, from work that is due by that time.

Each function takes an item whose deadline has a clock time on `deadline_day`.
"""

import re
from datetime import date

from meantime.planning.contract import EligibleItem

_EVENT_PATTERN = re.compile(
    r"\b(appointment|appt|meeting|interview|dentist|doctor|physio|therapy|haircut|check-?up"
    r"|lesson|class|lecture|exam|rehearsal|concert|party|flight|stand-?up|webinar"
    r"|1[:-]1|one[ -](on|to)[ -]one"
    r"|(breakfast|brunch|lunch|dinner|coffee|drinks|call|catch-?up) with)\b|^meet\b",
    re.IGNORECASE,
)
_CONTACT_PATTERN = re.compile(
    r"^(ask|call(?! with)|chase|message|phone|ring|text)\b", re.IGNORECASE
)
_WORK_PATTERN = re.compile(
    r"^(apply|book|buy|cancel|complete|confirm|draft|e-?mail|file|finish|fix|hand in|order|pack"
    r"|pay|plan|prep|prepare|print|read|register|renew|reply|reschedule|return|review|revise"
    r"|schedule|send|sign|study|submit|upload|write)\b|\b(agenda|due|minutes|notes|slides)\b",
    re.IGNORECASE,
)


def is_appointment(item: EligibleItem, deadline_day: date) -> bool:
    """The sorter postpones an appointment until its own day.

    Postponing an ordinary deadline in Today leaves the same two fields, and an item added by hand
    has no `postponed_until`, so the title decides for an edited item and for one added by hand.
    """
    is_postponed_by_sorter = item.postponed_until == deadline_day and not item.is_edited
    return _names_event(item.title) or (is_postponed_by_sorter and not _names_work(item.title))


def is_certainly_event(item: EligibleItem, deadline_day: date) -> bool:
    """Whether both signs agree. Unlike a missed call or delivery, a missed event leaves no work."""
    return item.postponed_until == deadline_day and _names_event(item.title)


def _names_event(title: str) -> bool:
    """Return False for "Call the dentist" and "Book a haircut", which only concern an event."""
    if _names_work(title) or _CONTACT_PATTERN.search(title.strip()):
        return False
    return _EVENT_PATTERN.search(title.strip().replace(" w/ ", " with ")) is not None


def _names_work(title: str) -> bool:
    return _WORK_PATTERN.search(title.strip()) is not None
