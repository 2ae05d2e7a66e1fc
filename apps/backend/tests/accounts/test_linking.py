from datetime import timedelta

import pytest

from meantime.mail.contract import MailError
from tests.support.account import PASSWORD, Account, extract_code, get_error, sign_in
from tests.support.records import build_item

EMAIL = "me@example.com"


def request_link(account, email=EMAIL, password=PASSWORD):
    return account.post("/auth/link", json={"email": email, "password": password})


def confirm_link(account, code):
    return account.post("/auth/link/confirm", json={"code": code})


@pytest.fixture
def code(account, mailer):
    request_link(account)
    return extract_code(mailer.sent_mails[-1].text)


@pytest.fixture
def wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_linked_account_keeps_its_records_on_another_device(client, account, mailer):
    account.push(items=[build_item()])
    account.link(mailer, EMAIL)

    page = Account.from_response(client, sign_in(client, EMAIL)).pull()

    assert len(page["items"]) == 1
    assert (page["user"]["email"], page["user"]["isAnonymous"]) == (EMAIL, False)


def test_link_has_no_effect_before_the_code_is_entered(client, code):
    assert get_error(sign_in(client, EMAIL)) == (400, "invalid_credentials")


def test_link_revokes_the_anonymous_token(account, code):
    confirm_link(account, code)

    assert get_error(account.get("/sync/pull")) == (401, "invalid_token")


def test_pasted_code_with_spaces_is_accepted(account, code):
    assert confirm_link(account, f" {code[:3]} {code[3:]}\n").status_code == 200


def test_right_code_is_accepted_on_the_fifth_attempt(account, code, wrong_code):
    for _ in range(4):
        assert get_error(confirm_link(account, wrong_code)) == (400, "invalid_code")

    assert confirm_link(account, code).status_code == 200


def test_right_code_is_refused_after_five_wrong_ones(account, code, wrong_code):
    for _ in range(5):
        confirm_link(account, wrong_code)

    assert get_error(confirm_link(account, code)) == (400, "invalid_code")


def test_new_code_works_after_the_attempts_are_used_up(account, mailer, wrong_code):
    for _ in range(5):
        confirm_link(account, wrong_code)

    assert account.link(mailer, EMAIL).pull()["user"]["email"] == EMAIL


def test_code_expires(account, code, time_machine):
    time_machine.shift(timedelta(minutes=16))

    assert get_error(confirm_link(account, code)) == (400, "invalid_code")


def test_email_of_another_account_is_reported_only_after_its_code(account, other_account, mailer):
    other_account.link(mailer, EMAIL)

    assert request_link(account).status_code == 204
    response = confirm_link(account, extract_code(mailer.sent_mails[-1].text))

    assert get_error(response) == (409, "email_taken")
    assert account.pull()["user"]["isAnonymous"]


def test_linked_account_cannot_link_again(account, mailer):
    linked = account.link(mailer, EMAIL)

    assert get_error(request_link(linked, "new@example.com")) == (409, "already_linked")


@pytest.mark.parametrize(
    "fields",
    [{"password": "7 chars"}, {"email": "me"}, {"email": "me@example.com\r\nBcc: b@example.com"}],
)
def test_invalid_email_or_short_password_is_refused(account, fields):
    assert get_error(request_link(account, **fields)) == (422, "invalid_request")


def test_undeliverable_mail_is_reported(account, mailer):
    async def refuse_mail(_):
        raise MailError("refused")

    mailer.send_mail = refuse_mail

    assert get_error(request_link(account)) == (502, "mail_failed")
