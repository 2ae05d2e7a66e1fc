from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from meantime.sorting.contract import SortingError, StepsInput
from tests.support.account import get_error
from tests.support.records import (
    build_item,
    build_place,
    edit_record,
    format_time_ago,
)

STEPS_BODY = {"title": "Renew passport", "kind": "task", "usualGapMinutes": 15}


def get_sorts_used(account):
    return account.pull()["usage"]["sortsUsed"]


def test_proposal_refers_to_its_parent_by_id(account):
    project, task = account.sort().json()["items"]

    assert (project["parentId"], task["parentId"]) == (None, project["id"])


def test_proposals_sync_as_the_captures_sort_result(account):
    capture_id = str(uuid4())

    proposals = account.sort(captureId=capture_id).json()["items"]

    assert account.pull_record("sortResults", capture_id)["items"] == proposals


def test_sort_without_capture_id_is_counted_but_not_stored(account):
    account.sort()

    assert (get_sorts_used(account), account.pull()["sortResults"]) == (1, [])


def test_repeated_sort_does_not_call_the_sorter_again(account, sorter):
    capture_id = str(uuid4())

    account.sort(captureId=capture_id)
    account.sort(captureId=capture_id)

    assert len(sorter.sort_inputs) == 1


def test_concurrent_sorts_of_one_capture_count_once(account):
    capture_id = str(uuid4())

    with ThreadPoolExecutor(8) as pool:
        bodies = set(pool.map(lambda _: account.sort(captureId=capture_id).text, range(8)))

    assert (len(bodies), get_sorts_used(account)) == (1, 1)


def test_sort_that_finds_nothing_is_not_counted(account, sorter):
    sorter.items = []

    assert account.sort().json() == {"items": []}
    assert get_sorts_used(account) == 0


def test_failed_sort_is_reported_and_not_counted(account, sorter):
    sorter.error = SortingError("malformed reply")

    assert get_error(account.sort()) == (502, "sorting_failed")
    assert get_sorts_used(account) == 0


@pytest.mark.parametrize(
    "fields",
    [
        {"text": ""},
        {"text": " \n\u00a0"},
        {"text": "x" * 5001},
        {"timezone": "Mars/Olympus"},
        {"usualGapMinutes": 4},
        {"usualGapMinutes": 241},
    ],
)
def test_invalid_field_is_named_in_the_error(account, fields):
    response = account.sort(**fields)

    assert get_error(response) == (422, "invalid_request")
    assert next(iter(fields)) in response.json()["message"]


def test_sorter_gets_the_capture_time_in_the_requested_timezone(account, sorter):
    account.sort(timezone="America/Los_Angeles", capturedAt="2027-03-05T02:00:00Z")

    assert sorter.sort_inputs[0].captured_at.isoformat() == "2027-03-04T18:00:00-08:00"


def test_sorter_gets_only_live_records(account, sorter):
    deleted = {"deletedAt": format_time_ago()}
    account.push(
        categories=[
            edit_record(category, **deleted) for category in account.pull()["categories"][1:]
        ],
        places=[build_place(name="Home"), build_place(name="Old flat", **deleted)],
        items=[build_item(title="Kept"), build_item(title="Deleted", **deleted)],
    )

    account.sort()

    (sort_input,) = sorter.sort_inputs
    assert [category.name for category in sort_input.categories] == ["Work"]
    assert [place.name for place in sort_input.places] == ["Home"]
    assert [item.title for item in sort_input.saved_items] == ["Kept"]


def test_sorter_gets_saved_items_newest_first(account, sorter):
    older = build_item(title="Plan the garden", status="done", updatedAt=format_time_ago(days=2))
    account.push(items=[older, build_item(title="Newer")])

    account.sort(text="plan the garden")

    saved_items = sorter.sort_inputs[0].saved_items
    assert [(item.title, item.is_open) for item in saved_items] == [
        ("Newer", True),
        ("Plan the garden", False),
    ]


def test_sorter_gets_an_old_item_that_shares_words_with_the_capture(account, sorter, monkeypatch):
    monkeypatch.setattr("meantime.captures.sort_input.MAX_SAVED_ITEM_COUNT", 3)
    old_item = build_item(title="Renew the passport", updatedAt=format_time_ago(days=400))
    account.push(items=[old_item, *(build_item() for _ in range(10))])

    account.sort(text="renewing passports; buy milk")

    titles = [item.title for item in sorter.sort_inputs[0].saved_items]
    assert titles == ["Call the bank", "Call the bank", "Renew the passport"]


def test_steps_request_reaches_the_sorter_and_is_not_counted(account, sorter):
    body = STEPS_BODY | {"estimatedMinutes": 40, "keptSteps": ["A"], "replacedSteps": ["B"]}

    response = account.post("/ai/steps", json=body)

    assert response.json() == {"steps": [{"text": "Sketch the beds", "minutes": 15}]}
    assert sorter.steps_inputs == [StepsInput("Renew passport", "task", 15, None, 40, ["A"], ["B"])]
    assert get_sorts_used(account) == 0


def test_failed_steps_request_is_reported(account, sorter):
    sorter.error = SortingError("malformed reply")

    assert get_error(account.post("/ai/steps", json=STEPS_BODY)) == (502, "sorting_failed")
