"""Fixtures of the API tests. Each test run has a database of its own, emptied between tests."""

import importlib
from datetime import UTC, datetime, timedelta

import hypothesis
import psycopg
import pytest
from fastapi.testclient import TestClient

from dev.database import create_temporary_database
from dev.fakes import FixedSorter, PrintingMailer
from dev.routes import create_dev_router
from meantime.app import create_app
from meantime.captures.pending import sort_pending_captures
from meantime.jobs import delete_expired_data
from meantime.planning.built_in import BuiltInPlanner
from meantime.production import create_transcriber
from meantime.services import Services
from meantime.settings import Settings
from tests.support.account import Account

START_TIME = datetime(2027, 1, 10, 10, 0, 0, 123_456, tzinfo=UTC)

# Property tests are seeded, and a slow machine fails none of them.
hypothesis.settings.register_profile(
    "deterministic",
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("deterministic")
# Hypothesis also draws constants from our imported modules. Left to its lazy import, this one would
# make the examples depend on the order of the tests.
importlib.import_module("meantime.transcription.speech_server")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("meantime_test") as url:
        yield url


@pytest.fixture
def database(database_url):
    """A direct connection to the emptied test database."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        for table_name in ("users", "deleted_accounts", "rate_limit_windows"):
            connection.execute(f"DELETE FROM {table_name}")
        yield connection


@pytest.fixture
def settings(database_url):
    return Settings(
        database_url=database_url,
        jwt_secret="a-test-secret-of-at-least-32-characters",
        bcrypt_rounds=4,
    )


@pytest.fixture
def sorter():
    return FixedSorter()


@pytest.fixture
def mailer():
    return PrintingMailer()


@pytest.fixture
def services(settings, sorter, mailer):
    return Services(
        sorter=sorter,
        planner=BuiltInPlanner(),
        transcriber=create_transcriber(settings),
        mailer=mailer,
    )


@pytest.fixture
def freeze_clock(time_machine):
    """Stops the clock at `START_TIME`, so that no day or month ends unless a test moves it."""
    time_machine.move_to(START_TIME, tick=False)


@pytest.fixture
def client(freeze_clock, database, settings, services, mailer):
    app = create_app(settings, services)
    app.include_router(create_dev_router(mailer))
    with TestClient(app) as test_client:
        yield test_client


@pytest.fixture
def account(client):
    """A new free, anonymous account in Europe/London."""
    return Account.create(client)


@pytest.fixture
def other_account(client):
    return Account.create(client)


@pytest.fixture
def run_sorting_job(client, sorter):
    """A function that runs the worker's sorting job once."""
    session_factory = client.app.state.context.session_factory
    lease_duration = timedelta(minutes=1)
    return lambda: client.portal.call(
        sort_pending_captures, session_factory, sorter, lease_duration
    )


@pytest.fixture
def run_cleanup_job(client):
    """A function that runs the worker's cleanup job once."""
    session_factory = client.app.state.context.session_factory
    return lambda: client.portal.call(delete_expired_data, session_factory)
