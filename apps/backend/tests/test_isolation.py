"""A second user can neither read nor change the first one's records, on any route."""

import json

import pytest

from meantime.openapi import render_openapi
from tests.support import records
from tests.support.account import PASSWORD, extract_code, get_error

EMAIL = "owner@example.com"
PROTECTED_ROUTES = [
    (method.upper(), path)
    for path, operations in json.loads(render_openapi())["paths"].items()
    for method, operation in operations.items()
    if "security" in operation
]


@pytest.fixture
def owned_records(account):
    item = records.build_item()
    pushed_records = {
        "items": [item],
        "steps": [records.build_step(item)],
        "categories": [records.build_category()],
        "places": [records.build_place()],
        "captures": [records.build_capture(state="sorting")],
        "pickEvents": [records.build_pick_event()],
    }
    account.push(**pushed_records)
    account.sort(captureId=pushed_records["captures"][0]["id"])
    return pushed_records


def take_snapshot(account):
    return account.pull() | {"serverTime": None}


def test_only_the_routes_before_sign_in_are_public():
    paths = set(json.loads(render_openapi())["paths"])

    assert paths - {path for _, path in PROTECTED_ROUTES} == {
        "/health",
        "/auth/anonymous",
        "/auth/sign-in",
        "/auth/password-reset",
        "/auth/password-reset/confirm",
    }


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not.a.token"}])
@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
def test_route_refuses_a_missing_or_bad_token(client, method, path, headers):
    assert get_error(client.request(method, path, headers=headers)) == (401, "invalid_token")


def test_pull_returns_nothing_of_another_user(other_account, request):
    before = take_snapshot(other_account)

    request.getfixturevalue("owned_records")

    assert take_snapshot(other_account) == before


def test_push_with_another_users_ids_changes_nothing_of_theirs(
    account, other_account, owned_records
):
    before = take_snapshot(account)
    changes = {"userId": account.user_id, "deletedAt": records.format_time_ago()}

    other_account.push(
        **{
            name: [records.edit_record(group[0], **changes)]
            for name, group in owned_records.items()
        },
        user={"id": account.user_id, "usualGapMinutes": 99, "updatedAt": records.format_time_ago()},
    )

    assert take_snapshot(account) == before


def test_sort_with_another_users_capture_id_neither_reads_nor_changes_their_result(
    account, other_account, owned_records, sorter
):
    before = take_snapshot(account)
    sorter.items = sorter.items[:1]

    response = other_account.sort(captureId=owned_records["captures"][0]["id"])

    assert len(response.json()["items"]) == 1
    assert take_snapshot(account) == before


def test_sorter_gets_no_records_of_another_user(other_account, owned_records, sorter):
    other_account.sort()

    sort_input = sorter.sort_inputs[-1]
    assert (sort_input.saved_items, sort_input.places, len(sort_input.categories)) == ([], [], 8)


def test_plan_holds_no_items_of_another_user(other_account, owned_records):
    other_account.set_entitlement()

    assert other_account.post("/ai/plan", json={"regenerate": False}).json()["entries"] == []


def test_refresh_returns_the_tokens_own_user(account, other_account):
    response = other_account.post("/auth/refresh", json={"id": account.user_id})

    assert response.json()["user"]["id"] == other_account.user_id


def test_link_code_of_another_user_is_refused(account, other_account, mailer):
    account.post("/auth/link", json={"email": EMAIL, "password": PASSWORD})
    code = extract_code(mailer.sent_mails[-1].text)

    response = other_account.post("/auth/link/confirm", json={"code": code})

    assert get_error(response) == (400, "invalid_code")


def test_reset_code_of_another_user_is_refused(client, account, other_account, mailer):
    account.link(mailer, EMAIL)
    other_account.link(mailer, "other@example.com")
    client.post("/auth/password-reset", json={"email": "other@example.com"})
    body = {"email": EMAIL, "code": extract_code(mailer.sent_mails[-1].text), "password": PASSWORD}

    assert get_error(client.post("/auth/password-reset/confirm", json=body)) == (
        400,
        "invalid_code",
    )


def test_account_deletion_spares_another_user(account, other_account, owned_records):
    before = take_snapshot(account)

    other_account.request("DELETE", "/account")

    assert take_snapshot(account) == before
