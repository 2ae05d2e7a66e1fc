from datetime import UTC, datetime

import pytest

from tests.sorting.dates.clauses import build_now, read_deadline, read_schedule


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("3pm", "2027-01-10 15:00"),
        ("at 3 p.m.", "2027-01-10 15:00"),
        ("at 3", "2027-01-10 15:00"),
        ("3ish", "2027-01-10 15:00"),
        ("15:00", "2027-01-10 15:00"),
        ("3 o'clock", "2027-01-10 15:00"),
        ("@3", "2027-01-10 15:00"),
        ("at 3p", "2027-01-10 15:00"),
        ("3ish pm", "2027-01-10 15:00"),
        ("1430h", "2027-01-10 14:30"),
        ("at 1430", "2027-01-10 14:30"),
        ("14h30", "2027-01-10 14:30"),
        ("2.30pm", "2027-01-10 14:30"),
        ("at 2.30", "2027-01-10 14:30"),
        ("230pm", "2027-01-10 14:30"),
        ("14:30 hrs", "2027-01-10 14:30"),
        ("9am", "2027-01-11 09:00"),
        ("09:00", "2027-01-11 09:00"),
        ("at 9 in the morning", "2027-01-11 09:00"),
        ("in the morning at nine", "2027-01-11 09:00"),
        ("by noon", "2027-01-10 12:00"),
        ("12pm", "2027-01-10 12:00"),
        ("by midnight", "2027-01-10 23:59"),
        ("tonight at midnight", "2027-01-10 23:59"),
    ],
)
def test_typed_time_is_today_until_it_has_passed(phrase, expected):
    assert read_deadline(f"send the form {phrase}") == expected


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("half past two", "2027-01-10 14:30"),
        ("at half two", "2027-01-10 14:30"),
        ("two thirty", "2027-01-10 14:30"),
        ("quarter to five", "2027-01-10 16:45"),
        ("at four forty five", "2027-01-10 16:45"),
        ("at fifteen minutes to five", "2027-01-10 16:45"),
        ("three thirty p m", "2027-01-10 15:30"),
        ("at ten past three", "2027-01-10 15:10"),
        ("at three ten", "2027-01-10 15:10"),
        ("at twenty five to one", "2027-01-10 12:35"),
        ("at four oh five", "2027-01-10 16:05"),
        ("eight tonight", "2027-01-10 20:00"),
    ],
)
def test_spoken_time_is_read(phrase, expected):
    assert read_deadline(f"send the form {phrase}") == expected


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("Thursday 3pm", "2027-01-14 15:00"),
        ("3pm Thursday", "2027-01-14 15:00"),
        ("thurs at 3", "2027-01-14 15:00"),
        ("at 3 on Thursday", "2027-01-14 15:00"),
        ("Thu, Jan 14, 2027 3:00 PM", "2027-01-14 15:00"),
        ("on the 14th at 3", "2027-01-14 15:00"),
        ("3pm on the 14", "2027-01-14 15:00"),
        ("2027-01-14T15:00", "2027-01-14 15:00"),
        ("Thursday afternoon at three", "2027-01-14 15:00"),
        ("tomorrow 9.30", "2027-01-11 09:30"),
        ("9.30 tomorrow", "2027-01-11 09:30"),
        ("tomorrow morning at half nine", "2027-01-11 09:30"),
        ("thurs 7pm", "2027-01-14 19:00"),
        ("tomorrow at 17", "2027-01-11 17:00"),
        ("0715 tomorrow", "2027-01-11 07:15"),
        ("2 this afternoon", "2027-01-10 14:00"),
        ("due Friday 11:59", "2027-01-15 23:59"),
        ("tonight at 1", "2027-01-11 01:00"),
        ("Sunday 9am", "2027-01-17 09:00"),
        ("in 2 weeks at 9am", "2027-01-24 09:00"),
    ],
)
def test_day_and_time_combine_in_either_order(phrase, expected):
    assert read_deadline(f"send the form {phrase}") == expected


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("Friday 3-5pm", "2027-01-15 15:00"),
        ("Friday from 3 to 5", "2027-01-15 15:00"),
        ("Friday between 3 and 5pm", "2027-01-15 15:00"),
        ("Friday 11-1pm", "2027-01-15 11:00"),
        ("Friday 10 to 11am", "2027-01-15 10:00"),
        ("Friday 9:30-10:30", "2027-01-15 09:30"),
        ("Tuesday to Thursday", "2027-01-12"),
    ],
)
def test_range_is_read_as_its_start(phrase, expected):
    assert read_deadline(f"send the form {phrase}") == expected


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("Friday 3pm EST", "2027-01-15 20:00"),
        ("Friday at noon pacific", "2027-01-15 20:00"),
        ("Friday 9pm CET", "2027-01-15 20:00"),
        ("2027-01-15T15:00:00-05:00", "2027-01-15 20:00"),
        ("Friday 9am Sydney time", "2027-01-14 22:00"),
        ("Friday 15:00 UTC+2", "2027-01-15 13:00"),
    ],
)
def test_stated_zone_is_converted_to_the_users(phrase, expected):
    assert read_deadline(f"send the form {phrase}") == expected


@pytest.mark.parametrize(
    ("clause", "expected"),
    [
        ("dentist tomorrow at 8", "2027-01-11 08:00"),
        ("dinner with Sam tomorrow at 8", "2027-01-11 20:00"),
        ("call Sam tomorrow at 6", "2027-01-11 18:00"),
        ("set the alarm tomorrow at 6", "2027-01-11 06:00"),
        ("call Sam at 8", "2027-01-10 20:00"),
        ("pick up the kids at 3 laundry after", "2027-01-10 15:00"),
        ("call Sam at 11", "2027-01-10 11:00"),
    ],
)
def test_bare_hour_takes_the_likely_half_of_the_day(clause, expected):
    assert read_deadline(clause) == expected


def test_time_that_has_just_passed_is_tomorrow():
    now = build_now("2027-01-10 01:57")

    assert read_deadline("check the oven at 1am", now) == "2027-01-11 01:00"


def test_offset_in_weeks_keeps_the_wall_clock_time_across_dst():
    now = build_now("2027-03-04 10:00", "America/Los_Angeles")

    schedule = read_schedule("call in 2 weeks at 9am", now)

    assert schedule.deadline == datetime(2027, 3, 18, 16, tzinfo=UTC)


def test_offset_in_hours_is_elapsed_time_across_dst():
    now = build_now("2027-03-14 01:00", "America/New_York")

    assert read_deadline("leave in 2 hours", now) == "2027-03-14 04:00"


def test_time_that_dst_skips_moves_forward():
    now = build_now("2027-03-13 10:00", "America/New_York")

    assert read_deadline("leave tomorrow at 2:30am", now) == "2027-03-14 03:30"


def test_offset_into_the_hour_that_dst_repeats_is_elapsed_time():
    now = build_now("2027-11-07 00:30", "America/New_York")

    schedule = read_schedule("leave in 2 hours", now)

    assert schedule.deadline.astimezone(UTC) == datetime(2027, 11, 7, 6, 30, tzinfo=UTC)
