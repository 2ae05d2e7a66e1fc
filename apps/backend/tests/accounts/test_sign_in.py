import pytest

from tests.support.account import Account, extract_code, get_error, sign_in

EMAIL = "me@example.com"
NEW_PASSWORD = "a brand new password"


def request_reset(client, email=EMAIL):
    return client.post("/auth/password-reset", json={"email": email})


def confirm_reset(client, code, email=EMAIL):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return client.post("/auth/password-reset/confirm", json=body)


@pytest.fixture
def linked_account(account, mailer):
    return account.link(mailer, EMAIL)


@pytest.fixture
def reset_code(client, linked_account, mailer):
    request_reset(client)
    return extract_code(mailer.sent_mails[-1].text)


def test_email_capitals_and_surrounding_spaces_are_ignored(client, account, mailer):
    account.link(mailer, "Me@Example.com ")

    assert sign_in(client, " mE@example.COM").json()["user"]["email"] == EMAIL


def test_every_byte_of_a_100_byte_password_counts(client, account, mailer):
    account.link(mailer, EMAIL, "p" * 100)

    assert sign_in(client, EMAIL, "p" * 100).status_code == 200
    assert sign_in(client, EMAIL, "p" * 99 + "q").status_code == 400


def test_password_matches_however_its_accents_are_composed(client, account, mailer):
    account.link(mailer, EMAIL, "caf\u00e9 au lait")

    assert sign_in(client, EMAIL, "cafe\u0301 au lait").status_code == 200


def test_sign_in_does_not_reveal_whether_an_email_has_an_account(client, linked_account):
    wrong_password = sign_in(client, EMAIL, "wrong password")
    unknown_email = sign_in(client, "nobody@example.com")

    assert get_error(wrong_password) == (400, "invalid_credentials")
    assert unknown_email.json() == wrong_password.json()


def test_reset_request_for_an_unknown_email_succeeds_and_sends_nothing(client, mailer):
    response = request_reset(client, "nobody@example.com")

    assert (response.status_code, mailer.sent_mails) == (204, [])


def test_reset_confirmation_does_not_reveal_whether_an_email_has_an_account(client, linked_account):
    known_email = confirm_reset(client, "123456")
    unknown_email = confirm_reset(client, "123456", "nobody@example.com")

    assert get_error(known_email) == (400, "invalid_code")
    assert unknown_email.json() == known_email.json()


def test_reset_replaces_the_password(client, reset_code):
    confirm_reset(client, reset_code)

    assert sign_in(client, EMAIL, NEW_PASSWORD).status_code == 200
    assert sign_in(client, EMAIL).status_code == 400


def test_reset_signs_in_and_revokes_earlier_tokens(client, linked_account, reset_code):
    signed_in = Account.from_response(client, confirm_reset(client, reset_code))

    assert signed_in.pull()["user"]["id"] == linked_account.user_id
    assert get_error(linked_account.get("/sync/pull")) == (401, "invalid_token")


def test_reset_code_works_once(client, reset_code):
    confirm_reset(client, reset_code)

    assert get_error(confirm_reset(client, reset_code)) == (400, "invalid_code")


def test_link_code_cannot_reset_a_password(client, linked_account, other_account, mailer):
    other_account.post("/auth/link", json={"email": EMAIL, "password": NEW_PASSWORD})

    response = confirm_reset(client, extract_code(mailer.sent_mails[-1].text))

    assert get_error(response) == (400, "invalid_code")
