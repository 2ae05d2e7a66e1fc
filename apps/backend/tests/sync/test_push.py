import pytest

from tests.support.account import get_error
from tests.support.records import (
    build_capture,
    build_category,
    build_item,
    build_pick_event,
    build_place,
    build_step,
    edit_record,
    format_time_ago,
)


@pytest.mark.parametrize(
    ("collection", "build_record"),
    [
        ("items", lambda: build_item(notes='Line 1\n"Line 2" \\ 🌱', deadlineDate="2027-01-15")),
        ("steps", lambda: build_step(build_item(), order=2, done=True)),
        ("categories", lambda: build_category(sortOrder=9)),
        ("places", lambda: build_place(lat=51.123456789012345)),
        ("captures", lambda: build_capture(source="voice")),
        ("pickEvents", build_pick_event),
    ],
)
def test_pushed_record_is_pulled_unchanged(account, collection, build_record):
    record = build_record()

    account.push(**{collection: [record]})

    assert account.pull_record(collection, record["id"]).items() >= record.items()


def test_field_left_out_of_push_is_pulled_as_null(account):
    account.push(items=[build_item()])

    assert account.pull()["items"][0]["deadline"] is None


def test_newer_version_replaces_stored_version(account):
    item = build_item(notes="Old notes")
    account.push(items=[item])

    account.push(items=[edit_record(item, notes=None)])

    assert account.pull_record("items", item["id"])["notes"] is None


@pytest.mark.parametrize("minutes_later", [-1, 0], ids=["older", "tie"])
def test_device_whose_push_lost_pulls_the_winner(account, minutes_later):
    item = build_item(title="Winner")
    account.push(items=[item])
    cursor = account.pull()["cursor"]

    account.push(items=[edit_record(item, minutes_later, title="Loser")])

    assert [item["title"] for item in account.pull(cursor)["items"]] == ["Winner"]


def test_newest_of_two_versions_in_one_push_wins(account):
    item = build_item()

    account.push(items=[edit_record(item, title="Newest"), item])

    assert account.pull_record("items", item["id"])["title"] == "Newest"


def test_retried_push_changes_nothing(account):
    item = build_item(deadline="2027-03-01T09:00:00+05:30")
    account.push(items=[item])
    cursor = account.pull()["cursor"]

    account.push(items=[item])

    assert account.pull(cursor)["cursor"] == cursor


def test_retried_push_does_not_revive_item_deleted_since(account):
    item = build_item()
    account.push(items=[item])
    account.push(items=[edit_record(item, deletedAt=format_time_ago())])

    account.push(items=[item])

    assert account.pull_record("items", item["id"])["deletedAt"] is not None


def test_stamp_a_year_ahead_is_rejected_so_that_a_later_edit_wins(account):
    item = build_item(updatedAt=format_time_ago(days=-365))

    response = account.push(items=[item])
    account.push(items=[{**item, "title": "Later edit", "updatedAt": format_time_ago()}])

    assert response["rejectedRecords"] == [{"id": item["id"], "code": "future_timestamp"}]
    assert account.pull_record("items", item["id"])["title"] == "Later edit"


def test_stamp_less_than_a_minute_ahead_is_stored_as_sent(account):
    item = build_item(updatedAt=format_time_ago(seconds=-50))

    account.push(items=[item])

    assert account.pull_record("items", item["id"])["updatedAt"] == item["updatedAt"]


@pytest.mark.parametrize(
    "invalid_fields",
    [
        {"title": ""},
        {"title": "x" * 141},
        {"notes": "x" * 10_001},
        {"priority": 5},
        {"kind": "chore"},
        {"id": "not-a-uuid"},
        {"deadline": "9999-12-31T23:59:59-12:00"},
        {"deadline": "2027-01-15T09:00:00"},
    ],
    ids=lambda fields: next(iter(fields)),
)
def test_invalid_record_is_rejected_without_blocking_the_rest(account, invalid_fields):
    valid_item, invalid_item = build_item(), build_item(**invalid_fields)

    response = account.push(items=[invalid_item, valid_item])

    assert response["rejectedRecords"] == [{"id": invalid_item["id"], "code": "invalid_record"}]
    assert [item["id"] for item in account.pull()["items"]] == [valid_item["id"]]


def test_step_may_arrive_before_its_item(account):
    response = account.push(steps=[build_step(build_item())])

    assert response["rejectedRecords"] == []


def test_push_of_1000_records_is_stored(account):
    account.push(items=[build_item() for _ in range(1000)])

    assert len(account.pull_all("items")) == 1000


def test_push_of_1001_records_is_refused(account):
    body = {"items": [build_item() for _ in range(1000)], "places": [build_place()]}

    response = account.post("/sync/push", json=body)

    assert get_error(response) == (413, "payload_too_large")


def test_pick_event_cannot_be_changed(account):
    event = build_pick_event(outcome="shown")
    account.push(pickEvents=[event])

    account.push(pickEvents=[edit_record(event, outcome="skipped")])

    assert account.pull_record("pickEvents", event["id"])["outcome"] == "shown"


def test_capture_text_never_changes(account):
    capture = build_capture(rawText="Original")
    account.push(captures=[capture])

    account.push(captures=[edit_record(capture, rawText="Rewritten")])

    assert account.pull_record("captures", capture["id"])["rawText"] == "Original"


@pytest.mark.parametrize("push_order", [(0, 1), (1, 0)])
def test_sorted_state_outlasts_a_newer_pending_version(account, push_order):
    capture = build_capture(state="sorted")
    versions = [capture, edit_record(capture, state="pending")]

    for index in push_order:
        account.push(captures=[versions[index]])

    assert account.pull_record("captures", capture["id"])["state"] == "sorted"


def test_pushed_setting_leaves_other_settings_unchanged(account):
    account.push(user={"usualGapMinutes": 30, "updatedAt": format_time_ago(days=300)})

    user = account.pull()["user"]

    assert (user["usualGapMinutes"], user["timezone"]) == (30, "Europe/London")


def test_older_settings_are_ignored(account):
    account.push(user={"usualGapMinutes": 30, "updatedAt": format_time_ago()})

    account.push(user={"usualGapMinutes": 60, "updatedAt": format_time_ago(hours=1)})

    assert account.pull()["user"]["usualGapMinutes"] == 30


def test_invalid_settings_are_rejected_under_the_user_id(account):
    response = account.push(user={"timezone": "Mars/Olympus", "updatedAt": format_time_ago()})

    assert response["rejectedRecords"] == [{"id": account.user_id, "code": "invalid_record"}]


def test_push_cannot_write_what_only_the_server_writes(account):
    before = account.pull()

    account.push(
        user={"email": "me@example.com", "isAnonymous": False, "updatedAt": format_time_ago()},
        entitlement={"pro": True, "plan": "annual"},
        usage={"sortsUsed": -100},
    )

    after = account.pull()
    assert after["user"]["email"] is None
    assert (after["entitlement"], after["usage"]) == (before["entitlement"], before["usage"])
