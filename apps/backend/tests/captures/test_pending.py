import asyncio
import threading
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime

import pytest

from dev.processes import TIMEOUT_SECONDS
from meantime.jobs import run_jobs
from meantime.sorting.contract import SortingError
from tests.support.account import Account
from tests.support.records import (
    build_capture,
    build_item,
    build_step,
    edit_record,
    format_time_ago,
)

DELETION_TIME = "2027-01-10T09:30:00Z"


@pytest.fixture
def capture(account):
    pending_capture = build_capture()
    account.push(captures=[pending_capture])
    return pending_capture


def get_state(account, capture):
    return account.pull_record("captures", capture["id"])["state"]


def save_edited_proposal(account, proposal):
    item = build_item(id=proposal["id"], title="My own words")
    steps = [build_step(item, id=step["id"]) for step in proposal["steps"]]
    account.push(items=[item], steps=steps)


def run_during_sort(sorter, action):
    sort_capture = sorter.sort_capture

    async def sort_after_action(sort_input):
        await asyncio.to_thread(action)
        return await sort_capture(sort_input)

    sorter.sort_capture = sort_after_action


def test_pending_capture_becomes_sorted_with_its_items_and_steps(account, capture, run_sorting_job):
    run_sorting_job()

    page = account.pull()
    assert get_state(account, capture) == "sorted"
    assert [(item["title"], item["captureId"]) for item in page["items"]] == [
        ("Plan the garden", capture["id"]),
        ("Buy seeds", capture["id"]),
    ]
    assert [(step["text"], step["order"]) for step in page["steps"]] == [
        ("Sketch the beds", 0),
        ("List the seeds", 0),
        ("Order them", 1),
    ]


def test_items_are_created_in_the_order_of_the_text(account, capture, run_sorting_job):
    run_sorting_job()

    first, second = (datetime.fromisoformat(item["createdAt"]) for item in account.pull()["items"])
    assert first < second


@pytest.mark.parametrize(
    "fields",
    [
        {"state": "sorting"},
        {"state": "failed"},
        {"state": "sorted"},
        {"deletedAt": DELETION_TIME},
    ],
)
def test_only_live_pending_captures_are_claimed(account, sorter, run_sorting_job, fields):
    account.push(captures=[build_capture(**fields)])

    run_sorting_job()

    assert sorter.sort_inputs == []


def test_capture_is_sorted_as_of_its_creation_with_the_users_settings(
    client, sorter, run_sorting_job
):
    account = Account.create(client, "Asia/Tokyo", "ja-JP")
    account.push(
        captures=[build_capture(createdAt="2026-01-04T23:00:00Z")],
        user={"usualGapMinutes": 45, "updatedAt": format_time_ago()},
    )

    run_sorting_job()

    (sort_input,) = sorter.sort_inputs
    assert sort_input.captured_at.isoformat() == "2026-01-05T08:00:00+09:00"
    assert (sort_input.usual_gap_minutes, sort_input.locale) == (45, "ja-JP")


def test_capture_whose_sort_response_was_lost_counts_once(account, capture, run_sorting_job):
    account.sort(captureId=capture["id"])

    run_sorting_job()

    page = account.pull()
    assert (page["usage"]["sortsUsed"], len(page["items"])) == (1, 2)


def test_retried_push_of_a_sorted_capture_adds_nothing(account, capture, run_sorting_job):
    run_sorting_job()

    account.push(captures=[edit_record(capture)])
    run_sorting_job()

    assert (get_state(account, capture), len(account.pull()["items"])) == ("sorted", 2)


@pytest.mark.parametrize("is_worker_first", [True, False])
def test_users_edit_of_a_proposal_beats_the_worker_and_nothing_is_doubled(
    account, capture, run_sorting_job, is_worker_first
):
    proposal = account.sort(captureId=capture["id"]).json()["items"][1]

    if is_worker_first:
        run_sorting_job()
    save_edited_proposal(account, proposal)
    run_sorting_job()

    page = account.pull()
    assert {item["title"] for item in page["items"]} == {"Plan the garden", "My own words"}
    assert (len(page["items"]), len(page["steps"])) == (2, 3)


@pytest.mark.parametrize("changes", [{"state": "sorted"}, {"deletedAt": DELETION_TIME}])
def test_capture_that_the_user_finished_during_the_sort_gets_no_items(
    account, capture, sorter, run_sorting_job, changes
):
    run_during_sort(sorter, lambda: account.push(captures=[edit_record(capture, **changes)]))

    run_sorting_job()

    assert account.pull()["items"] == []


def test_account_deleted_during_the_sort_gets_no_rows(
    account, capture, sorter, database, run_sorting_job
):
    run_during_sort(sorter, lambda: account.request("DELETE", "/account"))

    run_sorting_job()

    assert database.execute("SELECT count(*) FROM sort_results").fetchone() == (0,)


@pytest.mark.parametrize("error", [SortingError("malformed reply"), KeyError("a bug")])
def test_failed_sort_marks_the_capture_and_keeps_its_text(
    account, capture, sorter, run_sorting_job, error
):
    sorter.error = error

    run_sorting_job()

    expected = {"state": "failed", "errorMessage": "sorting_failed", "rawText": capture["rawText"]}
    assert account.pull_record("captures", capture["id"]).items() >= expected.items()


def test_failed_capture_is_sorted_when_it_is_pending_again(
    account, capture, sorter, run_sorting_job
):
    sorter.error = SortingError("malformed reply")
    run_sorting_job()
    sorter.error = None

    account.push(captures=[edit_record(capture, state="pending")])
    run_sorting_job()

    assert get_state(account, capture) == "sorted"


def test_capture_with_nothing_to_do_in_it_says_so(account, capture, sorter, run_sorting_job):
    sorter.items = []

    run_sorting_job()

    assert account.pull_record("captures", capture["id"])["errorMessage"] == "nothing_found"


def test_capture_over_the_limit_stays_pending_until_the_upgrade(account, run_sorting_job):
    captures = [build_capture() for _ in range(21)]
    account.push(captures=captures)

    run_sorting_job()
    assert get_state(account, captures[-1]) == "pending"

    account.set_entitlement()
    run_sorting_job()
    assert get_state(account, captures[-1]) == "sorted"


def test_concurrent_workers_sort_each_capture_once(account, sorter, run_sorting_job):
    account.push(captures=[build_capture() for _ in range(12)])

    with ThreadPoolExecutor(4) as pool:
        list(pool.map(lambda _: run_sorting_job(), range(4)))

    assert (len(sorter.sort_inputs), len(account.pull()["items"])) == (12, 24)


def test_stopping_the_worker_lets_a_running_sort_finish(
    account, capture, settings, sorter, time_machine, monkeypatch
):
    monkeypatch.setattr("meantime.jobs.SHUTDOWN_TIMEOUT_SECONDS", TIMEOUT_SECONDS)
    time_machine.move_to(format_time_ago(), tick=True)  # The scheduler needs a running clock.
    sort_start = threading.Event()
    run_during_sort(sorter, sort_start.set)

    async def stop_during_sort():
        async with run_jobs(settings, sorter):
            await asyncio.to_thread(sort_start.wait, TIMEOUT_SECONDS)

    asyncio.run(stop_during_sort())

    assert get_state(account, capture) == "sorted"
