from datetime import timedelta

from meantime.tables import metadata
from tests.support import records
from tests.support.account import get_error

EMAIL = "me@example.com"
OWNED_TABLE_NAMES = set(metadata.tables) - {"deleted_accounts", "rate_limit_windows"}


def find_nonempty_tables(database):
    return {
        name for name in OWNED_TABLE_NAMES if database.execute(f"SELECT 1 FROM {name}").fetchone()
    }


def test_deletion_leaves_no_row_in_any_table(client, account, mailer, database, run_cleanup_job):
    account = account.link(mailer, EMAIL)
    item, capture = records.build_item(), records.build_capture()
    account.push(
        items=[item, records.build_item(deletedAt=records.format_time_ago(days=31))],
        steps=[records.build_step(item)],
        places=[records.build_place()],
        captures=[capture],
        pickEvents=[records.build_pick_event()],
    )
    account.sort(captureId=capture["id"])
    account.set_entitlement()
    account.post("/ai/plan", json={"regenerate": False})
    client.post("/auth/password-reset", json={"email": EMAIL})
    run_cleanup_job()
    assert find_nonempty_tables(database) == OWNED_TABLE_NAMES

    response = account.request("DELETE", "/account")

    assert response.status_code == 204
    assert find_nonempty_tables(database) == set()


def test_token_of_a_deleted_account_says_so(account):
    account.request("DELETE", "/account")

    assert get_error(account.post("/sync/push", json={})) == (401, "account_deleted")


def test_expired_token_of_a_deleted_account_says_so(account, mailer, time_machine):
    linked = account.link(mailer, EMAIL)
    linked.request("DELETE", "/account")

    time_machine.shift(timedelta(days=365))

    assert get_error(linked.get("/sync/pull")) == (401, "account_deleted")


def test_email_of_a_deleted_account_can_be_linked_again(account, other_account, mailer):
    account.link(mailer, EMAIL).request("DELETE", "/account")

    assert other_account.link(mailer, EMAIL).pull()["user"]["email"] == EMAIL


def test_anonymous_deletion_removes_an_account_without_an_email(account, database):
    account.push(items=[records.build_item()])

    account.request("DELETE", "/account/anonymous")

    assert find_nonempty_tables(database) == set()


def test_anonymous_deletion_does_not_tell_another_device_to_erase_its_records(account):
    account.request("DELETE", "/account/anonymous")

    assert get_error(account.get("/sync/pull")) == (401, "invalid_token")


def test_anonymous_deletion_refuses_a_linked_account(account, mailer):
    linked = account.link(mailer, EMAIL)

    response = linked.request("DELETE", "/account/anonymous")

    assert get_error(response) == (409, "already_linked")
    assert linked.pull()["user"]["email"] == EMAIL
