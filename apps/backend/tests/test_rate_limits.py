from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from meantime.app import create_app
from meantime.rate_limits import rules
from tests.support.account import PASSWORD, get_error, sign_in

EMAIL = "me@example.com"


def exhaust_sign_ins(client):
    for _ in range(rules.SIGN_IN_FOR_EMAIL.max_request_count):
        sign_in(client, EMAIL)


@pytest.mark.parametrize(
    ("path", "body", "limit"),
    [
        ("/auth/sign-in", {"email": EMAIL, "password": PASSWORD}, rules.SIGN_IN_FOR_EMAIL),
        ("/auth/sign-in", {}, rules.SIGN_IN_FROM_ADDRESS),
        ("/auth/link", {"email": EMAIL, "password": PASSWORD}, rules.CODE_REQUESTS_FOR_EMAIL),
        ("/auth/link", {}, rules.CODE_REQUESTS_FROM_ADDRESS),
        ("/auth/link/confirm", {}, rules.CODE_ENTRY),
        ("/auth/password-reset", {"email": EMAIL}, rules.CODE_REQUESTS_FOR_EMAIL),
        ("/auth/password-reset", {}, rules.CODE_REQUESTS_FROM_ADDRESS),
        ("/auth/password-reset/confirm", {}, rules.CODE_ENTRY),
        ("/ai/sort", {}, rules.SORTING),
        ("/ai/steps", {}, rules.STEPS),
        ("/ai/plan", {}, rules.PLANNING),
        ("/ai/transcribe", {}, rules.TRANSCRIPTION),
    ],
)
def test_first_request_over_the_limit_is_refused(account, path, body, limit):
    responses = [account.post(path, json=body) for _ in range(limit.max_request_count + 1)]

    assert responses[-2].status_code != 429
    assert get_error(responses[-1]) == (429, "rate_limited")


def test_account_creation_is_limited(client):
    responses = [
        client.post("/auth/anonymous", json={"timezone": "UTC"})
        for _ in range(rules.ACCOUNT_CREATION.max_request_count + 1)
    ]

    assert [response.status_code for response in responses[-2:]] == [200, 429]


def test_request_is_allowed_after_the_announced_wait(client, time_machine):
    exhaust_sign_ins(client)
    wait_seconds = int(sign_in(client, EMAIL).headers["Retry-After"])

    time_machine.shift(timedelta(seconds=wait_seconds))

    assert sign_in(client, EMAIL).status_code == 400


def test_limit_of_one_email_does_not_affect_another(client):
    exhaust_sign_ins(client)

    assert sign_in(client, "other@example.com").status_code == 400


def test_limit_holds_across_application_instances(client, settings, services):
    exhaust_sign_ins(client)

    with TestClient(create_app(settings, services)) as second_client:
        assert sign_in(second_client, EMAIL).status_code == 429


def test_cleanup_removes_expired_windows_and_codes(
    account, database, run_cleanup_job, time_machine
):
    account.post("/auth/link", json={"email": EMAIL, "password": PASSWORD})
    time_machine.shift(timedelta(hours=2))

    run_cleanup_job()

    for table_name in ("rate_limit_windows", "verification_codes"):
        assert database.execute(f"SELECT count(*) FROM {table_name}").fetchone() == (0,)
