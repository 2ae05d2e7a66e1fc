from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from meantime.default_categories import DEFAULT_CATEGORIES
from meantime.sync.schemas import PullResponse
from tests.support.account import Account, get_error, sign_in
from tests.support.records import (
    build_capture,
    build_item,
    build_pick_event,
    build_place,
    build_step,
    edit_record,
    format_time_ago,
)


@pytest.fixture
def small_pages(monkeypatch):
    monkeypatch.setattr("meantime.sync.pull.PAGE_SIZE", 7)


def test_first_pull_has_the_default_categories(account):
    categories = account.pull()["categories"]

    assert [category["id"] for category in categories] == [
        str(category.id) for category in DEFAULT_CATEGORIES
    ]


def test_any_edit_beats_a_default_category(account):
    default_category = account.pull()["categories"][0]
    renamed = {**default_category, "name": "Studio", "updatedAt": format_time_ago(days=3650)}

    account.push(categories=[renamed])

    assert account.pull_record("categories", renamed["id"])["name"] == "Studio"


def test_new_device_pulls_renamed_categories_and_settings(client, account, mailer):
    renamed = edit_record(account.pull()["categories"][0], name="Studio")
    account.push(categories=[renamed], user={"usualGapMinutes": 45, "updatedAt": format_time_ago()})
    account.link(mailer, "me@example.com")

    new_device = Account.from_response(client, sign_in(client, "me@example.com"))

    assert new_device.pull_record("categories", renamed["id"])["name"] == "Studio"
    assert new_device.pull()["user"]["usualGapMinutes"] == 45


def test_pull_from_cursor_returns_only_later_changes(account):
    account.push(items=[build_item(title="Earlier")])
    cursor = account.pull()["cursor"]

    account.push(items=[build_item(title="Later")])

    assert [item["title"] for item in account.pull(cursor)["items"]] == ["Later"]


def test_offline_edit_pushed_late_is_in_the_next_pull(account):
    cursor = account.pull()["cursor"]

    account.push(items=[build_item(title="Offline edit", updatedAt=format_time_ago(days=2))])

    assert [item["title"] for item in account.pull(cursor)["items"]] == ["Offline edit"]


def test_record_stored_after_the_server_clock_steps_back_is_pulled(account, time_machine):
    cursor = account.pull()["cursor"]
    time_machine.shift(-timedelta(minutes=10))

    account.push(items=[build_item()])

    assert len(account.pull(cursor)["items"]) == 1


def test_deletion_is_pulled(account):
    item = build_item()
    account.push(items=[item])
    cursor = account.pull()["cursor"]

    account.push(items=[edit_record(item, deletedAt=format_time_ago())])

    assert account.pull(cursor)["items"][0]["deletedAt"] is not None


def test_pull_without_cursor_returns_everything_again(account):
    account.push(items=[build_item()])
    account.pull()

    account.push()

    assert len(account.pull()["items"]) == 1


def test_pages_hold_every_record_exactly_once(account, small_pages):
    items = [build_item() for _ in range(20)]
    steps = [build_step(item) for item in items]
    account.push(items=items, steps=steps)

    assert account.pull()["hasMore"]
    assert [item["id"] for item in account.pull_all("items")] == [item["id"] for item in items]
    assert [step["id"] for step in account.pull_all("steps")] == [step["id"] for step in steps]


def test_paged_pulls_during_concurrent_pushes_miss_no_version(account, small_pages):
    batches = [[build_item() for _ in range(5)] for _ in range(24)]
    titles_by_id = {}
    cursor = None

    def push_then_edit(batch):
        account.push(items=batch)
        account.push(items=[edit_record(item, title="Edited") for item in batch])

    with ThreadPoolExecutor(6) as pool:
        pushes = [pool.submit(push_then_edit, batch) for batch in batches]
        is_drained = False
        while not is_drained:
            are_pushes_done = all(push.done() for push in pushes)
            page = account.pull(cursor)
            titles_by_id |= {item["id"]: item["title"] for item in page["items"]}
            cursor = page["cursor"]
            is_drained = are_pushes_done and not page["hasMore"]

    assert titles_by_id == {item["id"]: "Edited" for batch in batches for item in batch}


def test_page_is_exactly_what_its_schema_would_write(account):
    item = build_item(deadline="2027-03-01T09:00:00+05:30", deadlineDate="2027-03-01")
    capture = build_capture(createdAt="2027-01-01T00:00:00.120Z")
    account.push(
        items=[item],
        steps=[build_step(item)],
        places=[build_place(lng=0.00001)],
        captures=[capture],
        pickEvents=[build_pick_event()],
    )
    account.sort(captureId=capture["id"])

    page = account.pull()

    assert PullResponse.model_validate(page).model_dump(mode="json", by_alias=True) == page


def test_malformed_cursor_is_refused(account):
    response = account.get("/sync/pull", params={"since": "yesterday"})

    assert get_error(response) == (422, "invalid_request")
