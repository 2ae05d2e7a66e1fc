import pytest

from meantime.sorting.durations import TimedClause, extract_duration
from tests.sorting.pipeline.captures import sort_one


@pytest.mark.parametrize(
    ("ending", "expected_minutes"),
    [
        ("for 10 minutes", 10),
        ("for twenty five mins", 25),
        ("for about half an hour", 30),
        ("for an hour and a half", 90),
        ("for 1.5 hours", 90),
        ("(1h30)", 90),
        ("(45m)", 45),
        ("- 10-15 min", 15),
    ],
)
def test_closing_duration_moves_from_the_text_to_the_estimate(ending, expected_minutes):
    assert extract_duration(f"weed the path {ending}") == TimedClause(
        "weed the path", expected_minutes
    )


def test_duration_inside_a_phrase_stays_in_the_text():
    assert extract_duration("do a 20 minute workout") == TimedClause("do a 20 minute workout", 20)


@pytest.mark.parametrize(
    "clause",
    [
        "buy 2m cable",
        "leave 10 minutes early",
        "check the oven every 20 minutes",
        "run 5k in under 30 minutes",
        "give 24 hours notice",
    ],
)
def test_other_amount_is_no_estimate(clause):
    assert extract_duration(clause) == TimedClause(clause)


def test_duration_in_a_remark_is_the_estimate():
    assert sort_one("Clean the oven. It should take about 2 hours.").estimated_minutes == 120


def test_appointment_lasts_longer_than_its_preparation():
    assert sort_one("dentist Thursday 3pm").estimated_minutes == 30
