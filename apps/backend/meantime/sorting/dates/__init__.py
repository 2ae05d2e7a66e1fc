"""Finds English date and time phrases and turns them into deadlines. See docs/dates.md."""

from meantime.sorting.dates.phrases import DatePhrase, find_date_phrases
from meantime.sorting.dates.reading import DateRole
from meantime.sorting.dates.schedule import DatedClause, Schedule, extract_schedule

__all__ = [
    "DatePhrase",
    "DateRole",
    "DatedClause",
    "Schedule",
    "extract_schedule",
    "find_date_phrases",
]
