import pytest

from tests.sorting.classification.builders import (
    FRIDAY,
    TODAY,
    classify_title,
)


@pytest.mark.parametrize(
    ("title", "expected_kind"),
    [
        ("Email the landlord about the lease", "task"),
        ("Get more stamps", "task"),
        ("12 month wall planner", "task"),
        ("How to stop snoring", "task"),
        ("Renovate the guest bathroom", "project"),
        ("Repaint five rooms", "project"),
        ("Learn Swedish", "goal"),
        ("Spend less on coffee", "goal"),
        ("An app that rates picnic spots", "idea"),
    ],
)
def test_kind_follows_the_title(title, expected_kind):
    assert classify_title(title).kind == expected_kind


@pytest.mark.parametrize(
    ("clause", "expected_kind"),
    [("what if we swim in the lake", "idea"), ("my goal is to swim in the lake", "goal")],
)
def test_kind_follows_a_cue_in_the_clause(clause, expected_kind):
    assert classify_title("Swim in the lake", clause=clause).kind == expected_kind


def test_kind_follows_the_heading():
    assert classify_title("Paint the hall green", heading="Ideas").kind == "idea"


def test_tentative_chore_stays_a_task():
    assert classify_title("Call Mum", clause="maybe call Mum").kind == "task"


@pytest.mark.parametrize(
    ("remark", "expected_priority"),
    [
        ("asap", 1),
        ("P3", 3),
        ("when you get a chance", 4),
        ("it's important", 2),
        ("", 3),
        ("no rush", 4),
        ("not urgent", 4),
    ],
)
def test_priority_follows_the_stated_urgency(remark, expected_priority):
    assert classify_title("Text Sam", clause=f"text Sam {remark}").priority == expected_priority


def test_urgent_care_is_not_an_urgency_cue():
    assert classify_title("Leave a review for the urgent care clinic").priority > 1


@pytest.mark.parametrize(("deadline_day", "expected_priority"), [(TODAY, 1), (FRIDAY, 2)])
def test_priority_rises_as_the_deadline_nears(deadline_day, expected_priority):
    assert classify_title("Text Sam", deadline_day=deadline_day).priority == expected_priority


def test_bill_outranks_leisure_without_any_cue():
    assert classify_title("Pay the water bill").priority < classify_title("Watch a film").priority


@pytest.mark.parametrize(
    ("title", "expected_energy"),
    [("Text Sam", "low"), ("Vacuum the bedroom", "medium"), ("Write the history essay", "high")],
)
def test_energy_follows_the_effort_of_the_task(title, expected_energy):
    assert classify_title(title).energy == expected_energy


def test_sending_a_deliverable_is_not_low_energy():
    assert classify_title("Email the forecast to Ines").energy == "medium"


def test_energy_follows_a_cue_in_the_clause():
    assert classify_title("Tidy the shed", clause="quickly tidy the shed").energy == "low"


@pytest.mark.parametrize("title", ["Dentist", "Lunch with Priya", "Bins out", "Chemistry exam"])
def test_appointment_is_fixed_to_its_day(title):
    assert classify_title(title, deadline_day=FRIDAY).is_fixed_to_day


@pytest.mark.parametrize(
    "title", ["Book the dentist", "Study for the exam", "Cake for the party", "History essay"]
)
def test_preparation_is_not_fixed_to_its_day(title):
    assert not classify_title(title, deadline_day=FRIDAY, has_deadline_time=True).is_fixed_to_day


def test_undated_appointment_is_not_fixed_to_a_day():
    assert not classify_title("Dentist").is_fixed_to_day


def test_routine_appointment_today_is_not_top_priority():
    assert classify_title("Pilates class", deadline_day=TODAY).priority == 2


def test_chore_that_is_due_today_is_not_top_priority():
    assert classify_title("Water the ferns", deadline_day=TODAY).priority == 2
