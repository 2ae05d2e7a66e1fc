"""Runs the built-in sorter. Unless a test says otherwise, it is Sunday 2027-01-10, 10:00."""

import asyncio
from datetime import datetime
from zoneinfo import ZoneInfo

from meantime.sorting.builtin import BuiltinSorter
from meantime.sorting.contract import SortInput

LONDON = ZoneInfo("Europe/London")
NOW = datetime(2027, 1, 10, 10, tzinfo=LONDON)


def sort_text(text, captured_at=NOW, gap_minutes=30):
    return asyncio.run(BuiltinSorter().sort_capture(SortInput(text, captured_at, gap_minutes)))


def sort_one(text, captured_at=NOW):
    [item] = sort_text(text, captured_at)
    return item


def get_titles(text):
    return [item.title for item in sort_text(text)]
