from uuid import UUID

import pytest

from tests.planning.routes.requests import (
    MORNING,
    get_item_ids,
    get_plan,
    push_items,
)
from tests.support.records import build_item, build_place, build_step, edit_record, format_time_ago


def test_entry_is_the_first_open_step(pro_account):
    item = build_item()
    open_step = build_step(item, order=2, minutes=25)
    steps = [
        build_step(item, order=0, done=True),
        build_step(item, order=1, deletedAt=format_time_ago(minutes=5)),
        build_step(item, order=3),
        open_step,
    ]
    pro_account.push(items=[item], steps=steps)

    assert get_plan(pro_account)["entries"] == [
        {"itemId": item["id"], "stepId": open_step["id"], "startTime": "07:45", "minutes": 25}
    ]


def test_steps_of_equal_order_are_ordered_by_id_as_on_the_device(pro_account):
    item = build_item()
    newer_step = build_step(item, id=str(UUID(int=1)), createdAt=format_time_ago(minutes=5))
    older_step = build_step(item, id=str(UUID(int=2)), createdAt=format_time_ago(minutes=10))
    pro_account.push(items=[item], steps=[older_step, newer_step])

    assert get_plan(pro_account)["entries"][0]["stepId"] == newer_step["id"]


@pytest.mark.parametrize(
    "fields",
    [
        {"kind": "idea"},
        {"status": "done"},
        {"status": "archived"},
        {"postponedUntil": "2027-01-11"},
        {"deletedAt": "2027-01-10T06:00:00Z"},
    ],
)
def test_ineligible_item_stays_out(pro_account, fields):
    push_items(pro_account, 1, **fields)

    assert get_plan(pro_account)["entries"] == []


@pytest.mark.parametrize("fields", [{"kind": "goal"}, {"postponedUntil": "2027-01-10"}])
def test_eligible_item_is_planned(pro_account, fields):
    (item,) = push_items(pro_account, 1, **fields)

    assert get_item_ids(get_plan(pro_account)) == [item["id"]]


def test_deleted_place_does_not_group_items(pro_account):
    place = build_place(deletedAt=format_time_ago(minutes=5))
    items = [
        build_item(energy="high", placeId=place["id"]),
        build_item(energy="medium"),
        build_item(energy="low", placeId=place["id"]),
    ]
    pro_account.push(items=items, places=[place])

    assert get_item_ids(get_plan(pro_account)) == [item["id"] for item in items]


def test_appointment_is_found_behind_many_overdue_items(pro_account):
    push_items(pro_account, 120, deadline="2027-01-05T12:00:00Z")
    (appointment,) = push_items(pro_account, 1, title="Dentist", deadline="2027-01-10T15:00:00Z")

    start_times = {e["itemId"]: e["startTime"] for e in get_plan(pro_account)["entries"]}

    assert start_times[appointment["id"]] == "15:00"


def test_late_plan_says_that_the_day_is_nearly_over(pro_account, time_machine):
    push_items(pro_account, 3)
    time_machine.move_to(MORNING.replace(hour=23, minute=55))

    plan = get_plan(pro_account)

    assert (plan["entries"], plan["isDayNearlyOver"]) == ([], True)


def test_deadline_that_the_user_postponed_is_no_appointment(pro_account):
    item = build_item(title="Budget deck", deadline="2027-01-09T10:00:00Z")
    postponed = edit_record(item, deadline="2027-01-10T10:00:00Z", postponedUntil="2027-01-10")
    pro_account.push(items=[postponed])

    assert get_plan(pro_account)["entries"][0]["startTime"] == "07:45"


def test_appointment_saved_with_other_items_keeps_its_time(pro_account):
    stamps = {"createdAt": format_time_ago(milliseconds=99), "updatedAt": format_time_ago()}
    schedule = {"deadline": "2027-01-10T10:00:00Z", "postponedUntil": "2027-01-10"}
    push_items(pro_account, 1, title="Swimming", **stamps, **schedule)

    assert get_plan(pro_account)["entries"][0]["startTime"] == "10:00"
