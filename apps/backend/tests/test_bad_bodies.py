"""No request body gives a 500."""

import json
from uuid import uuid4

import pytest

from tests.support import records
from tests.support.account import PASSWORD, get_error

EMAIL = "me@example.com"
VALID_BODIES = {
    "/auth/anonymous": {"timezone": "GMT+1", "utcOffsetMinutes": 60, "locale": "en-GB"},
    "/auth/link": {"email": EMAIL, "password": PASSWORD},
    "/auth/link/confirm": {"code": "123456"},
    "/auth/sign-in": {"email": EMAIL, "password": PASSWORD},
    "/auth/password-reset": {"email": EMAIL},
    "/auth/password-reset/confirm": {"email": EMAIL, "code": "123456", "password": PASSWORD},
    "/sync/push": {"items": [], "user": None},
    "/ai/sort": {
        "text": "call the bank",
        "timezone": "Pacific/Kiritimati",
        "utcOffsetMinutes": 840,
        "usualGapMinutes": 15,
        "locale": "en-GB",
        "captureId": str(uuid4()),
        "capturedAt": "2027-01-10T09:00:00Z",
    },
    "/ai/steps": {
        "title": "Call the bank",
        "kind": "task",
        "usualGapMinutes": 15,
        "notes": "",
        "estimatedMinutes": 5,
        "keptSteps": [],
    },
    "/ai/plan": {"regenerate": False},
}
BAD_VALUES = [
    None,
    True,
    "",
    "\x00",
    "a long\x00text@example.com",
    "a lone \ud83d@example.com",
    "9999-12-31T23:59:59-23:59",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31",
    "x" * 20_000,
    float("nan"),
    float("inf"),
    1e308,
    -1,
    2**31,
    10**30,
    [None, "\udc00", 1, [], {"id": "\udc00\x00"}],
    {"\ud800": "\x00"},
]
MALFORMED_BODIES = [b"", b"{", b"[]", b"null", b"\xff\xfe\x00", b"[" * 100_000, b"1" * 10_000]


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"rate_limit_multiplier": 1000})


def post_raw(account, path, content):
    return account.post(path, content=content, headers={"Content-Type": "application/json"})


@pytest.mark.parametrize("path", VALID_BODIES)
def test_no_field_value_gives_a_server_error(account, path):
    body = VALID_BODIES[path]

    statuses = {
        post_raw(account, path, json.dumps(body | {name: value})).status_code
        for name in body
        for value in BAD_VALUES
    }

    assert max(statuses) < 500


@pytest.mark.parametrize("path", VALID_BODIES)
def test_malformed_body_is_refused_in_the_error_format(account, path):
    codes = {post_raw(account, path, body).json()["code"] for body in MALFORMED_BODIES}

    assert codes == {"invalid_request"}


@pytest.mark.parametrize(
    ("collection", "build_record"),
    [
        ("items", records.build_item),
        ("steps", lambda: records.build_step(records.build_item())),
        ("categories", records.build_category),
        ("places", records.build_place),
        ("captures", records.build_capture),
        ("pickEvents", records.build_pick_event),
    ],
)
def test_record_with_any_field_value_is_rejected_or_can_be_pulled(
    account, collection, build_record
):
    record = build_record()
    account.push(**{collection: [record]})
    stored_records = account.pull_all(collection)
    variants = [
        record | {"id": str(uuid4())} | {name: value}
        for name in stored_records[-1]
        for value in BAD_VALUES
    ]

    response = post_raw(account, "/sync/push", json.dumps({collection: variants}))

    accepted_count = len(account.pull_all(collection)) - len(stored_records)
    assert accepted_count + len(response.json()["rejectedRecords"]) == len(variants)


def test_no_settings_value_breaks_a_later_pull(account):
    for name in account.pull()["user"]:
        for value in BAD_VALUES:
            user = {"updatedAt": records.format_time_ago(), name: value}
            post_raw(account, "/sync/push", json.dumps({"user": user})).raise_for_status()

    assert account.get("/sync/pull").status_code == 200


def test_text_keeps_everything_that_can_be_stored(account):
    item = records.build_item(title="Pas\x00ted half an emoji \ud83c")

    post_raw(account, "/sync/push", json.dumps({"items": [item]}))

    assert account.pull()["items"][0]["title"] == "Pasted half an emoji \ufffd"


@pytest.mark.parametrize("is_chunked", [False, True])
def test_body_over_5_mb_is_refused(account, is_chunked):
    body = b" " * (5 * 1024 * 1024) + b"{}"

    response = post_raw(account, "/sync/push", iter([body]) if is_chunked else body)

    assert get_error(response) == (413, "payload_too_large")


def test_unknown_route_is_refused_in_the_error_format(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")
