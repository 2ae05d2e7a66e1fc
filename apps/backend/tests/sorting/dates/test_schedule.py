from datetime import date

import pytest

from meantime.sorting.dates import extract_schedule, find_date_phrases
from tests.sorting.dates.clauses import NOW, format_deadline, read_deadline, read_schedule


def read_deadline_under_heading(clause, heading_text):
    [heading] = find_date_phrases(heading_text, NOW, "en-GB")
    return format_deadline(extract_schedule(clause, NOW, "en-GB", heading).schedule)


@pytest.mark.parametrize(
    ("clause", "expected"),
    [
        ("email Sam by Friday about the lease", "email Sam about the lease"),
        ("Friday: email Sam about the lease", "email Sam about the lease"),
        ("email Sam about the lease (due Friday)", "email Sam about the lease"),
        ("pay rent, due on the 1st at the latest", "pay rent"),
        ("by 3 p.m. today, pay rent", "pay rent"),
        ("put the wash on tonight", "put the wash on"),
        ("stop by tomorrow", "stop by"),
        ("apply before the deadline on 15 Jan", "apply"),
        ("report -> Friday", "report"),
        ("haircut this week or next", "haircut"),
        ("ask Jo if she agrees by Friday", "ask Jo if she agrees"),
        ("ask Jo about Saturday", "ask Jo about Saturday"),
        ("movie night Friday", "movie night"),
        ("parents evening tomorrow", "parents evening"),
        ("Mum's birthday is on Friday", "Mum's birthday"),
        ("conference 3-5 March", "conference 3-5 March"),
        ("dentist Tuesday, no wait, Wednesday", "dentist"),
        ("tomorrow call Sam at 3", "call Sam"),
        ("bins out every Tuesday", "bins out every Tuesday"),
        ("print slides for Friday's meeting", "print slides for Friday's meeting"),
        (
            "buy a gift by Thursday for the party on Saturday",
            "buy a gift for the party on Saturday",
        ),
    ],
)
def test_text_reads_well_without_its_deadline(clause, expected):
    assert extract_schedule(clause, NOW, "en-GB").text == expected


@pytest.mark.parametrize(
    ("clause", "expected"),
    [
        ("dentist Tuesday, no wait, Wednesday", "2027-01-13"),
        ("dentist tuesday no actually wednesday", "2027-01-13"),
        ("dentist Tuesday... I mean Wednesday", "2027-01-13"),
        ("dentist Wednesday not Tuesday", "2027-01-13"),
        ("dentist moved from Tuesday to Wednesday", "2027-01-13"),
        ("dentist Tuesday with Sam, actually make that Wednesday", "2027-01-13"),
        ("dentist Tuesday at 3, sorry, 4", "2027-01-12 16:00"),
        ("dentist tuesday at three no four", "2027-01-12 16:00"),
        ("dentist Tuesday at 3, no, Wednesday", "2027-01-13 15:00"),
    ],
)
def test_correction_replaces_the_part_that_it_names(clause, expected):
    assert read_deadline(clause) == expected


@pytest.mark.parametrize(
    ("clause", "expected"),
    [
        ("tomorrow call Sam at 3", "2027-01-11 15:00"),
        ("at 3 call Sam about the lease tomorrow", "2027-01-11 15:00"),
        ("buy a gift for Saturday by Thursday", "2027-01-14"),
        ("post next week's rota on Tuesday", "2027-01-12"),
    ],
)
def test_clause_with_several_phrases_has_one_deadline(clause, expected):
    assert read_deadline(clause) == expected


@pytest.mark.parametrize(
    ("clause", "expected"),
    [
        ("bins out every Tuesday", "2027-01-12"),
        ("bins out on Tuesdays", "2027-01-12"),
        ("gym every Friday and Tuesday", "2027-01-12"),
        ("pay rent on the 1st of every month", "2027-02-01"),
        ("take the tablets every day at 8am", "2027-01-11 08:00"),
    ],
)
def test_recurring_phrase_is_due_at_its_next_occurrence(clause, expected):
    assert read_deadline(clause) == expected


@pytest.mark.parametrize(
    ("clause", "expected"),
    [
        ("the report was due Friday", "2027-01-08"),
        ("the report is due yesterday", "2027-01-09"),
    ],
)
def test_deadline_is_past_when_the_text_says_so(clause, expected):
    assert read_deadline(clause) == expected


@pytest.mark.parametrize(
    ("clause", "expected"),
    [
        ("bins out on Tuesday", "2027-01-12"),
        ("call Sam Tuesday at 3", "2027-01-12"),
        ("call Sam from Tuesday", "2027-01-12"),
        ("call Sam after Monday", "2027-01-12"),
        ("wait until Tuesday to call Sam", "2027-01-12"),
        ("chase the refund after the 15th", "2027-01-16"),
    ],
)
def test_task_that_cannot_be_done_earlier_is_postponed(clause, expected):
    assert read_schedule(clause).get_postponed_until(False) == date.fromisoformat(expected)


@pytest.mark.parametrize(
    "clause",
    [
        "send the form by Friday",
        "send the form next week",
        "send the form Friday",
        "call Sam at 3pm",
        "buy a gift for the party on Saturday",
        "send the form by 5pm on Friday",
        "the offer expires on Friday",
    ],
)
def test_task_that_can_be_done_today_is_not_postponed(clause):
    assert read_schedule(clause).get_postponed_until(False) is None


def test_appointment_is_postponed_to_its_day():
    assert read_schedule("dentist Thursday").get_postponed_until(True) == date(2027, 1, 14)


def test_start_day_is_no_deadline():
    assert read_deadline("chase the refund after the 15th") is None


def test_day_without_a_time_is_due_at_its_end():
    schedule = read_schedule("send the form by Friday")

    assert schedule.deadline == NOW.replace(day=15, hour=23, minute=59)
    assert schedule.deadline_date == date(2027, 1, 15)


def test_heading_supplies_the_day():
    assert read_deadline_under_heading("call Sam at 9", "Tuesday:") == "2027-01-12 09:00"


def test_own_day_overrides_the_heading():
    assert read_deadline_under_heading("call Sam on Friday", "Tuesday:") == "2027-01-15"


def test_phrase_span_includes_its_lead_in():
    text = "🎉 send the form\u00a0by\u00a0Friday please"

    [phrase] = find_date_phrases(text, NOW, None)

    assert text[phrase.start : phrase.end] == "by\u00a0Friday"


def test_phrase_does_not_cross_a_line_end():
    phrases = find_date_phrases("pay rent Friday\r\n3pm call Sam", NOW, None)

    assert len(phrases) == 2
