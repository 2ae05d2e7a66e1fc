from datetime import timedelta

import pytest

from meantime.planning.contract import PlanningError
from tests.planning.routes.requests import (
    get_item_ids,
    get_plan,
    push_items,
    request_plan,
    request_plans_at_once,
)
from tests.support.records import build_item, build_step, edit_record, format_time_ago


def test_regenerated_plan_reaches_another_device_by_pull(pro_account):
    push_items(pro_account, 5)
    get_plan(pro_account)
    cursor = pro_account.pull()["cursor"]

    plan = get_plan(pro_account, regenerate=True)

    assert pro_account.pull(cursor)["dailyPlans"] == [plan]


def test_regeneration_gives_a_different_plan(pro_account):
    push_items(pro_account, 3)
    plan = get_plan(pro_account)

    assert get_item_ids(get_plan(pro_account, regenerate=True)) != get_item_ids(plan)


def test_fourth_regeneration_is_refused(pro_account):
    push_items(pro_account, 3)
    get_plan(pro_account)

    bodies = [request_plan(pro_account, regenerate=True).json() for _ in range(4)]

    assert [body["regenerationsLeft"] for body in bodies[:3]] == [2, 1, 0]
    assert bodies[3]["code"] == "regeneration_limit_reached"


def test_regeneration_limit_holds_under_concurrent_requests(pro_account, planner):
    push_items(pro_account, 10)
    get_plan(pro_account)

    responses = request_plans_at_once(pro_account, planner, 6, regenerate=True)

    assert sorted(response.status_code for response in responses) == [200] * 3 + [409] * 3


def test_regeneration_keeps_the_entry_of_a_finished_item(pro_account, time_machine):
    (item,) = push_items(pro_account, 1, energy="high")
    push_items(pro_account, 3)
    first_entry = get_plan(pro_account)["entries"][0]
    pro_account.push(items=[edit_record(item, status="done")])
    time_machine.shift(timedelta(hours=4))

    assert get_plan(pro_account, regenerate=True)["entries"][0] == first_entry


def test_regeneration_keeps_the_entry_of_a_finished_step(pro_account, time_machine):
    item = build_item()
    step = build_step(item, order=0)
    pro_account.push(items=[item], steps=[step, build_step(item, order=1)])
    entries = get_plan(pro_account)["entries"]
    pro_account.push(steps=[edit_record(step, done=True)])
    time_machine.shift(timedelta(hours=4))

    assert get_plan(pro_account, regenerate=True)["entries"] == entries


@pytest.fixture
def replacement_step(pro_account, time_machine):
    """The open step that took the place of a planned step, after one that was done earlier."""
    item = build_item()
    planned_step, new_step = build_step(item, order=1), build_step(item, order=1)
    pro_account.push(items=[item], steps=[build_step(item, order=0, done=True), planned_step])
    get_plan(pro_account)
    time_machine.shift(timedelta(hours=4))
    deleted_step = edit_record(planned_step, deletedAt=format_time_ago())
    pro_account.push(steps=[deleted_step, new_step, build_step(item, order=2)])
    return new_step


def test_regeneration_keeps_the_entry_of_a_finished_replacement_step(pro_account, replacement_step):
    pro_account.push(steps=[replacement_step | {"done": True, "updatedAt": format_time_ago()}])

    (entry,) = get_plan(pro_account, regenerate=True)["entries"]

    assert (entry["startTime"], entry["stepId"]) == ("07:45", replacement_step["id"])


def test_regeneration_moves_the_entry_of_an_open_replacement_step(pro_account, replacement_step):
    (entry,) = get_plan(pro_account, regenerate=True)["entries"]

    assert (entry["startTime"], entry["stepId"]) == ("11:45", replacement_step["id"])


def test_regeneration_that_changes_nothing_is_not_counted(pro_account):
    push_items(pro_account, 1, title="Dentist", deadline="2027-01-10T15:00:00Z")
    plan = get_plan(pro_account)

    assert get_plan(pro_account, regenerate=True) == plan


@pytest.mark.parametrize("regenerate", [False, True])
def test_empty_plan_is_made_again_at_no_cost(pro_account, regenerate):
    get_plan(pro_account)
    push_items(pro_account, 3)

    plan = get_plan(pro_account, regenerate)

    assert (len(plan["entries"]), plan["regenerationsLeft"]) == (3, 3)


def test_failed_regeneration_leaves_the_stored_plan(pro_account, planner):
    push_items(pro_account, 3)
    plan = get_plan(pro_account)
    planner.error = PlanningError("The language model server is unreachable.")

    response = request_plan(pro_account, regenerate=True)

    assert response.json()["code"] == "planning_failed"
    assert get_plan(pro_account) == plan
