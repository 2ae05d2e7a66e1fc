"""Faults that users of similar apps have reported."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

import pytest

from tests.sorting.pipeline.captures import LONDON, sort_one


def test_by_friday_is_the_coming_friday():
    assert sort_one("send the form by Friday").deadline_date == date(2027, 1, 15)


def test_clock_time_that_has_passed_is_tomorrow():
    item = sort_one("check the oven at 1am", datetime(2027, 1, 10, 1, 57, tzinfo=LONDON))

    assert item.deadline == datetime(2027, 1, 11, 1, tzinfo=LONDON)


def test_offset_in_weeks_keeps_the_clock_time_across_dst():
    captured_at = datetime(2027, 3, 4, 10, tzinfo=ZoneInfo("America/Los_Angeles"))

    item = sort_one("call the bank in 2 weeks at 9am", captured_at)

    assert item.deadline == datetime(2027, 3, 18, 16, tzinfo=UTC)


@pytest.mark.parametrize(
    ("text", "expected_title"),
    [
        ("I may repaint the hall", "Repaint the hall"),
        ("check money", "Check money"),
        ("watch Friday Night Lights", "Watch Friday Night Lights"),
        ("first thing fix the gate", "Fix the gate"),
        ("pay off the loan in 10 years", "Pay off the loan in 10 years"),
        ("buy sun cream", "Buy sun cream"),
        ("read The 5th Wave", "Read The 5th Wave"),
    ],
)
def test_word_that_resembles_a_date_sets_no_deadline(text, expected_title):
    item = sort_one(text)

    assert (item.title, item.deadline) == (expected_title, None)


def test_duration_is_an_estimate_and_not_a_deadline():
    item = sort_one("stretch for 10 minutes")

    assert (item.estimated_minutes, item.deadline) == (10, None)


def test_tomorrow_counts_from_the_capture_time():
    monday = datetime(2027, 1, 4, 10, tzinfo=LONDON)

    assert sort_one("call the bank tomorrow", monday).deadline_date == date(2027, 1, 5)


@pytest.mark.parametrize(
    ("text", "expected_title"),
    [
        ("moms bday is on the 20th get her a gift", "Get mom a gift"),
        ("priyas bday is on the 20th get her a gift", "Get Priya a gift"),
        ("mum's birthday is on the 24th I have to get her something", "Get mum something"),
        ("birthday on friday get her a gift", "Get her a gift"),
    ],
)
def test_personal_pronoun_resolves_only_to_a_person(text, expected_title):
    assert sort_one(text).title == expected_title
