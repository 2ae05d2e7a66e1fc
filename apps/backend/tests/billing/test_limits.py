from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.support.account import Account, get_error
from tests.support.records import build_item, build_pick_event, format_time_ago


def use_sorts(account, sort_count):
    for _ in range(sort_count):
        account.sort().raise_for_status()


def test_usage_carries_the_free_limits(account):
    usage = account.pull()["usage"]

    assert (usage["sortLimit"], usage["pickLimit"]) == (20, 60)


def test_21st_sort_is_refused_without_calling_the_sorter(account, sorter):
    use_sorts(account, 20)

    assert get_error(account.sort()) == (402, "sort_limit_reached")
    assert len(sorter.sort_inputs) == 20


def test_40_concurrent_sorts_give_exactly_20_results(account):
    with ThreadPoolExecutor(40) as pool:
        responses = list(pool.map(lambda _: account.sort(captureId=str(uuid4())), range(40)))

    page = account.pull()
    assert Counter(response.status_code for response in responses) == {200: 20, 402: 20}
    assert (page["usage"]["sortsUsed"], len(page["sortResults"])) == (20, 20)


def test_result_of_the_last_free_sort_can_be_requested_again(account):
    use_sorts(account, 19)
    capture_id = str(uuid4())
    first_response = account.sort(captureId=capture_id)

    assert account.sort(captureId=capture_id).json() == first_response.json()


def test_steps_are_available_over_the_sort_limit(account):
    use_sorts(account, 20)

    response = account.post("/ai/steps", json={"title": "A", "kind": "task", "usualGapMinutes": 15})

    assert response.status_code == 200


def test_pro_has_no_sort_limit(account):
    use_sorts(account, 20)

    account.set_entitlement(plan="annual")

    assert account.sort().status_code == 200


def test_expired_entitlement_is_free_again_and_keeps_its_records(account):
    account.push(items=[build_item()])
    use_sorts(account, 20)

    account.set_entitlement(expiresAt=format_time_ago(seconds=1))

    page = account.pull()
    assert (page["entitlement"]["pro"], len(page["items"])) == (False, 1)
    assert get_error(account.sort()) == (402, "sort_limit_reached")


@pytest.mark.parametrize(
    ("timezone", "expected_usage"),
    [("Asia/Tokyo", ("2027-02", 0)), ("America/Los_Angeles", ("2027-01", 1))],
)
def test_month_turns_over_in_the_users_timezone(client, time_machine, timezone, expected_usage):
    time_machine.move_to(datetime(2027, 1, 31, 14, 59, tzinfo=UTC))
    account = Account.create(client, timezone)
    account.sort()

    time_machine.move_to(datetime(2027, 1, 31, 15, 1, tzinfo=UTC))

    usage = account.pull()["usage"]
    assert (usage["monthKey"], usage["sortsUsed"]) == expected_usage


def test_picks_used_counts_shown_events_of_the_local_month(client, time_machine):
    time_machine.move_to(datetime(2027, 2, 10, tzinfo=UTC))
    account = Account.create(client, "Asia/Tokyo")

    account.push(
        pickEvents=[
            build_pick_event(at="2027-01-31T23:59:00+09:00"),
            build_pick_event(at="2027-02-01T00:00:00+09:00"),
            build_pick_event(at="2027-02-05T12:00:00+09:00"),
            build_pick_event(at="2027-02-05T12:01:00+09:00", outcome="skipped"),
        ]
    )

    assert account.pull()["usage"]["picksUsed"] == 2
