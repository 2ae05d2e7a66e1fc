import pytest

from meantime.billing.command import main


@pytest.fixture
def run_command(monkeypatch, database_url):
    monkeypatch.setenv("DATABASE_URL", database_url)

    def run_with_arguments(*arguments):
        monkeypatch.setattr("sys.argv", ["command", *arguments])
        main()

    return run_with_arguments


def test_grant_by_email_gives_pro_through_the_last_day(account, mailer, run_command):
    linked = account.link(mailer, "me@example.com")

    run_command("grant", "Me@example.com", "--plan", "annual", "--until", "2099-06-30")

    assert linked.pull()["entitlement"] == {
        "pro": True,
        "plan": "annual",
        "expiresAt": "2099-07-01T00:00:00Z",
    }


def test_revoke_by_user_id_ends_pro(account, run_command):
    account.set_entitlement()

    run_command("revoke", account.user_id)

    assert account.pull()["entitlement"] == {"pro": False, "plan": None, "expiresAt": None}


def test_unknown_account_is_named_in_the_error(run_command):
    with pytest.raises(SystemExit, match=r"No account has .*nobody@example\.com"):
        run_command("grant", "nobody@example.com")
