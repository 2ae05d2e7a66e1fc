import pytest

from tests.planning.builders import (
    MORNING,
    ONE_DAY,
    TODAY,
    build_item,
    build_items,
    create_plan,
    find_block,
    get_item_ids,
    to_minute,
)

YESTERDAY_FIELDS = {"deadline": MORNING - ONE_DAY, "postponed_until": TODAY - ONE_DAY}


@pytest.mark.parametrize(
    "fields",
    [
        {"title": "Swimming", "postponed_until": TODAY},
        {"title": "Dentist"},
        {"title": "1:1 with Priya"},
        {"title": "Lunch w/ Marta"},
    ],
)
def test_appointment_keeps_its_time(fields):
    appointment = build_item(deadline=MORNING.replace(hour=15, minute=10), **fields)

    plan = create_plan([*build_items(20, priority=1), appointment])

    assert find_block(plan, appointment).start_minute == to_minute(15, 10)


@pytest.mark.parametrize(
    "fields",
    [
        {"title": "Send the report", "postponed_until": TODAY},
        {"title": "Book dentist"},
        {"title": "Call the dentist"},
        {"title": "Budget deck", "postponed_until": TODAY, "is_edited": True},
    ],
)
def test_work_that_resembles_an_appointment_ends_before_its_deadline(fields):
    item = build_item(deadline=MORNING.replace(hour=15), **fields)

    assert find_block(create_plan([item]), item).end_minute <= to_minute(15)


def test_appointment_ends_where_the_next_one_starts():
    first = build_item(title="Dentist", estimated_minutes=60, deadline=MORNING.replace(hour=9))
    second = build_item(title="Meeting", deadline=MORNING.replace(hour=9, minute=30))

    assert find_block(create_plan([first, second]), first).end_minute == to_minute(9, 30)


def test_past_event_stays_out():
    lunch = build_item(title="Lunch with Marta", **YESTERDAY_FIELDS)

    assert create_plan([lunch]).blocks == []


def test_missed_call_is_planned():
    call = build_item(title="Call the dentist", **YESTERDAY_FIELDS)

    assert get_item_ids(create_plan([call])) == [call.id]


def test_appointment_within_the_current_minute_does_not_start_before_now():
    appointment = build_item(title="Dentist", deadline=MORNING.replace(second=45))

    plan = create_plan([appointment], now=MORNING.replace(second=30))

    assert plan.blocks[0].start_minute > to_minute(8)
