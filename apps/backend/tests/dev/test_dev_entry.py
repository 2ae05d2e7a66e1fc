import asyncio
import signal
from datetime import timedelta

import psycopg
import pytest

from dev import logins
from dev.database import create_temporary_database, prepare_database
from dev.processes import TIMEOUT_SECONDS, run_dev_server, run_module, wait_until
from dev.settings import REPOSITORY_DIRECTORY
from meantime.settings import Settings
from tests.support.account import PASSWORD, Account, sign_in
from tests.support.records import build_capture


def sign_in_as(client, email):
    return Account.from_response(client, sign_in(client, email, logins.PASSWORD))


def get_deadline_dates(account):
    return {item["title"]: item["deadlineDate"] for item in account.pull()["items"]}


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "log"


@pytest.fixture
def dev_server(log_path):
    with create_temporary_database("meantime_test") as url, run_dev_server(url, log_path) as server:
        yield server


def test_dev_entry_prints_the_logins(dev_server, log_path):
    assert f"{logins.PRO_EMAIL} / {logins.PASSWORD}" in log_path.read_text()


def test_dev_entry_runs_the_worker(dev_server):
    _, client = dev_server
    account = Account.create(client)

    account.push(captures=[build_capture()])

    assert wait_until(lambda: account.pull()["items"])


def test_repeated_interrupt_stops_the_dev_entry_without_output(dev_server, log_path):
    process, _ = dev_server
    startup_output = log_path.read_text()

    # Sends SIGINT on every poll, until the process has exited.
    wait_until(lambda: process.send_signal(signal.SIGINT) or process.poll() is not None)

    assert (process.returncode, log_path.read_text()) == (0, startup_output)


def test_unreachable_database_ends_in_one_line_with_the_remedy(tmp_path):
    with pytest.raises(SystemExit, match=r"^[^\n]*Start PostgreSQL[^\n]*$"):
        prepare_database(f"postgresql:///meantime?host={tmp_path}")


def test_database_entry_fails_with_one_line_of_output(tmp_path, log_path):
    variables = {"DATABASE_URL": f"postgresql:///meantime?host={tmp_path}"}

    with run_module("dev.database", variables, log_path) as process:
        assert process.wait(TIMEOUT_SECONDS) == 1

    assert len(log_path.read_text().splitlines()) == 1


def test_missing_role_ends_in_one_line_with_the_remedy(monkeypatch):
    def refuse_connection(*_, **__):
        raise psycopg.OperationalError('connection failed: FATAL:  role "me" does not exist\n')

    monkeypatch.setattr(psycopg, "connect", refuse_connection)

    with pytest.raises(SystemExit, match=r'^[^\n]*role "me" does not exist.*createuser[^\n]*$'):
        prepare_database("postgresql:///meantime")


@pytest.mark.parametrize(
    ("email", "is_pro"), [(logins.FREE_EMAIL, False), (logins.PRO_EMAIL, True)]
)
def test_login_has_its_plan_and_the_sample_week(client, settings, email, is_pro):
    asyncio.run(logins.seed_logins(settings))

    page = sign_in_as(client, email).pull()

    assert page["entitlement"]["pro"] == is_pro
    assert (len(page["items"]), len(page["steps"]), len(page["places"])) == (16, 31, 3)


def test_seeding_on_a_later_day_moves_the_dates_and_adds_no_item(client, settings, time_machine):
    asyncio.run(logins.seed_logins(settings))
    account = sign_in_as(client, logins.FREE_EMAIL)
    first_dates = get_deadline_dates(account)

    time_machine.shift(timedelta(days=2))
    asyncio.run(logins.seed_logins(settings))

    later_dates = get_deadline_dates(account)
    assert len(account.pull()["items"]) == len(first_dates)
    assert later_dates["Pay the electricity bill"] == first_dates["Return the library books"]


def test_mail_route_filters_by_recipient(client, account):
    for email in ("first@example.com", "second@example.com"):
        account.post("/auth/link", json={"email": email, "password": PASSWORD})

    mails = client.get("/dev/mail", params={"to": "First@example.com"}).json()

    assert [mail["to"] for mail in mails] == ["first@example.com"]


def test_example_environment_file_lists_every_setting():
    example = (REPOSITORY_DIRECTORY / ".env.example").read_text()

    assert [name for name in Settings.model_fields if f"{name.upper()}=" not in example] == []
