from datetime import timedelta

import jwt
import pytest

from tests.support.account import Account, get_error


def test_anonymous_account_starts_with_default_settings(client):
    response = client.post("/auth/anonymous", json={"timezone": "Asia/Tokyo", "locale": "ja-JP"})

    expected = {
        "isAnonymous": True,
        "email": None,
        "usualGapMinutes": 15,
        "morningPlanTime": "07:30",
        "timezone": "Asia/Tokyo",
        "locale": "ja-JP",
    }
    assert response.json()["user"].items() >= expected.items()


def test_anonymous_token_does_not_expire(account, time_machine):
    time_machine.shift(timedelta(days=3650))

    assert account.get("/sync/pull").status_code == 200


def test_linked_token_expires(account, mailer, time_machine):
    linked = account.link(mailer, "me@example.com")

    time_machine.shift(timedelta(days=91))

    assert get_error(linked.get("/sync/pull")) == (401, "invalid_token")


def test_refreshed_token_outlasts_the_original(client, account, mailer, time_machine):
    linked = account.link(mailer, "me@example.com")
    time_machine.shift(timedelta(days=60))

    refreshed = Account.from_response(client, linked.post("/auth/refresh"))

    time_machine.shift(timedelta(days=60))
    assert refreshed.get("/sync/pull").status_code == 200


@pytest.mark.parametrize(("key", "algorithm"), [("x" * 32, "HS256"), (None, "none")])
def test_token_not_signed_with_the_secret_is_refused(account, key, algorithm):
    account.token = jwt.encode({"sub": account.user_id, "ver": 0}, key, algorithm)

    assert get_error(account.get("/sync/pull")) == (401, "invalid_token")


def test_token_of_a_user_missing_from_the_database_is_not_called_deleted(account, database):
    database.execute("DELETE FROM users")

    assert get_error(account.get("/sync/pull")) == (401, "invalid_token")
