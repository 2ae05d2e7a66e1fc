import asyncio
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest

from meantime.planning.built_in import BuiltInPlanner
from meantime.planning.contract import PlanningError
from tests.support.account import Account
from tests.support.records import build_item, build_place, build_step, edit_record, format_time_ago

MORNING = datetime(2027, 1, 10, 7, 31, tzinfo=UTC)


class ControlledPlanner(BuiltInPlanner):
    """Can fail, or hold its first calls until a given number of requests are planning at once."""

    def __init__(self):
        self.error = None
        self._call_count = 0
        self._barrier = asyncio.Barrier(1)

    def overlap_next_calls(self, call_count):
        self._call_count = 0
        self._barrier = asyncio.Barrier(call_count)

    async def create_plan(self, plan_input):
        self._call_count += 1
        if self._call_count <= self._barrier.parties:
            await asyncio.wait_for(self._barrier.wait(), timeout=30)
        if self.error:
            raise self.error
        return await super().create_plan(plan_input)


@pytest.fixture(autouse=True)
def start_in_the_morning(time_machine):
    time_machine.move_to(MORNING)


@pytest.fixture
def planner():
    return ControlledPlanner()


@pytest.fixture
def services(services, planner):
    return replace(services, planner=planner)


@pytest.fixture
def pro_account(account):
    account.set_entitlement()
    return account


def push_items(account, item_count, **fields):
    items = [build_item(**fields) for _ in range(item_count)]
    account.push(items=items)
    return items


def request_plan(account, regenerate=False):
    return account.post("/ai/plan", json={"regenerate": regenerate})


def get_plan(account, regenerate=False):
    return request_plan(account, regenerate).raise_for_status().json()


def request_plans_at_once(account, planner, request_count, regenerate):
    planner.overlap_next_calls(request_count)
    with ThreadPoolExecutor(request_count) as executor:
        futures = [executor.submit(request_plan, account, regenerate) for _ in range(request_count)]
    return [future.result() for future in futures]


def get_item_ids(plan):
    return [entry["itemId"] for entry in plan["entries"]]


def test_requires_a_token(client):
    assert client.post("/ai/plan", json={}).status_code == 401


def test_free_user_is_refused(account):
    response = request_plan(account)

    assert (response.status_code, response.json()["code"]) == (402, "pro_required")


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


def test_date_and_times_are_in_the_timezone_of_the_user(client):
    account = Account.create(client, timezone="Pacific/Honolulu")
    account.set_entitlement()
    push_items(account, 1)

    plan = get_plan(account)

    assert (plan["date"], plan["entries"][0]["startTime"]) == ("2027-01-09", "21:45")


def test_second_request_returns_the_stored_plan(pro_account):
    push_items(pro_account, 3)
    plan = get_plan(pro_account)
    push_items(pro_account, 3, priority=1)

    assert get_plan(pro_account) == plan


def test_devices_that_open_at_once_get_one_plan_for_the_date(pro_account, planner):
    push_items(pro_account, 5)

    responses = request_plans_at_once(pro_account, planner, 4, regenerate=False)

    (stored_plan,) = pro_account.pull_all("dailyPlans")
    assert [response.json() for response in responses] == [stored_plan] * 4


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


def test_next_day_has_its_own_plan_and_regenerations(pro_account, time_machine):
    push_items(pro_account, 3)
    get_plan(pro_account)
    get_plan(pro_account, regenerate=True)
    time_machine.shift(timedelta(days=1))

    plan = get_plan(pro_account)

    assert (plan["date"], plan["regenerationsLeft"]) == ("2027-01-11", 3)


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


def test_late_plan_says_that_the_day_is_nearly_over(pro_account, time_machine):
    push_items(pro_account, 3)
    time_machine.move_to(MORNING.replace(hour=23, minute=55))

    plan = get_plan(pro_account)

    assert (plan["entries"], plan["isDayNearlyOver"]) == ([], True)


def test_failed_regeneration_leaves_the_stored_plan(pro_account, planner):
    push_items(pro_account, 3)
    plan = get_plan(pro_account)
    planner.error = PlanningError("The language model server is unreachable.")

    response = request_plan(pro_account, regenerate=True)

    assert response.json()["code"] == "planning_failed"
    assert get_plan(pro_account) == plan


def test_second_user_gets_neither_the_items_nor_the_plan(pro_account, other_account):
    other_account.set_entitlement()
    push_items(pro_account, 3)
    get_plan(pro_account)

    other_plan = get_plan(other_account)

    assert other_plan["entries"] == []
    assert other_account.pull_all("dailyPlans") == [other_plan]


def test_second_user_cannot_attach_a_step_to_the_plan(pro_account, other_account):
    (item,) = push_items(pro_account, 1)
    other_account.push(steps=[build_step(item)])

    assert get_plan(pro_account)["entries"][0]["stepId"] is None
