"""A timezone that the server does not know is read as the UTC offset sent with it."""

from datetime import UTC, datetime

import pytest

from tests.support.account import Account, get_error
from tests.support.records import build_capture, build_item, format_time_ago

CUSTOM_ZONE = {"timezone": "GMT+05:30", "utcOffsetMinutes": 330}


def create_account(client, **fields):
    return client.post("/auth/anonymous", json=fields)


@pytest.fixture
def custom_zone_account(client):
    return Account.from_response(client, create_account(client, **CUSTOM_ZONE))


@pytest.mark.parametrize("timezone", ["Mars/Olympus", "", "Europe", "../UTC"])
def test_unknown_timezone_without_an_offset_is_refused_by_name(client, timezone):
    response = create_account(client, timezone=timezone)

    assert get_error(response) == (422, "invalid_request")
    assert "unknown timezone" in response.json()["message"]


def test_account_keeps_the_name_that_the_device_reported(custom_zone_account):
    assert custom_zone_account.pull()["user"]["timezone"] == "GMT+05:30"


def test_sort_in_an_unknown_timezone_uses_the_offset(account, sorter):
    account.sort(**CUSTOM_ZONE, capturedAt="2026-01-04T23:00:00Z")

    assert sorter.sort_inputs[0].captured_at.isoformat() == "2026-01-05T04:30:00+05:30"


def test_sort_in_a_known_timezone_ignores_the_offset(account, sorter):
    account.sort(timezone="Asia/Tokyo", utcOffsetMinutes=330, capturedAt="2026-01-04T23:00:00Z")

    assert sorter.sort_inputs[0].captured_at.isoformat() == "2026-01-05T08:00:00+09:00"


def test_worker_uses_the_pushed_offset(account, sorter, run_sorting_job):
    account.push(
        captures=[build_capture(createdAt="2026-01-04T23:00:00Z")],
        user=CUSTOM_ZONE | {"updatedAt": format_time_ago()},
    )

    run_sorting_job()

    assert sorter.sort_inputs[0].captured_at.isoformat() == "2026-01-05T04:30:00+05:30"


def test_month_turns_over_at_the_offset(custom_zone_account, time_machine):
    time_machine.move_to(datetime(2027, 1, 31, 18, 30, tzinfo=UTC))

    assert custom_zone_account.pull()["usage"]["monthKey"] == "2027-02"


def test_plan_is_made_at_the_offset(custom_zone_account, time_machine):
    time_machine.move_to(datetime(2027, 1, 10, 4, 20, tzinfo=UTC))
    custom_zone_account.set_entitlement()
    custom_zone_account.push(items=[build_item()])

    plan = custom_zone_account.post("/ai/plan", json={}).json()

    assert plan["entries"][0]["startTime"] == "10:00"
