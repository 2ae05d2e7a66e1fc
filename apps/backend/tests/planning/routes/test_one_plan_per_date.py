from datetime import timedelta

from tests.planning.routes.requests import (
    get_plan,
    push_items,
    request_plans_at_once,
)
from tests.support.account import Account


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


def test_next_day_has_its_own_plan_and_regenerations(pro_account, time_machine):
    push_items(pro_account, 3)
    get_plan(pro_account)
    get_plan(pro_account, regenerate=True)
    time_machine.shift(timedelta(days=1))

    plan = get_plan(pro_account)

    assert (plan["date"], plan["regenerationsLeft"]) == ("2027-01-11", 3)
