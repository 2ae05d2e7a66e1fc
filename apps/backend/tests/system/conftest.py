"""A production deployment: two API processes and a worker, on a database of their own.

Its tests are in one xdist group, so that a parallel run starts only one deployment.
"""

from contextlib import ExitStack

import psycopg
import pytest
from websockets.sync.client import connect

from dev.database import create_temporary_database
from dev.processes import (
    TIMEOUT_SECONDS,
    create_client,
    reserve_port,
    run_module,
    wait_until,
    wait_until_healthy,
)
from tests.support.account import Account
from tests.support.smtp_server import run_smtp_server


class Process:
    """One production entry, which a test may kill and start again."""

    def __init__(self, module_name, variables, log_path, exit_stack):
        self._arguments = (module_name, variables, log_path)
        self._exit_stack = exit_stack
        self.log_path = log_path
        self.start()

    def start(self):
        self.process = self._exit_stack.enter_context(run_module(*self._arguments))

    def kill(self):
        self.process.kill()
        self.process.wait()

    def read_log(self):
        return self.log_path.read_text()


class ApiProcess(Process):
    def __init__(self, variables, log_path, exit_stack):
        port = exit_stack.enter_context(reserve_port())
        super().__init__("meantime.main", variables | {"API_PORT": str(port)}, log_path, exit_stack)
        self._events_url = f"ws://127.0.0.1:{port}/sync/events"
        self.client = exit_stack.enter_context(create_client(port))

    def connect_to_events(self):
        return connect(self._events_url, proxy=None, open_timeout=TIMEOUT_SECONDS)

    def wait_until_healthy(self):
        wait_until_healthy(self.process, self.client)


@pytest.fixture(scope="session")
def deployment_database_url():
    with create_temporary_database("meantime_test") as url:
        yield url


@pytest.fixture(scope="session")
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture(scope="session")
def variables(deployment_database_url, smtp_server):
    return {
        "DATABASE_URL": deployment_database_url,
        # With four parallel test processes, the run stays below PostgreSQL's 100 connections.
        "DATABASE_POOL_SIZE": "3",
        "JWT_SECRET": "a-test-secret-of-at-least-32-characters",
        "CORS_ORIGINS": "https://app.example.com, https://beta.example.com/",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": "none",
        "BCRYPT_ROUNDS": "4",
        "CAPTURE_LEASE_SECONDS": "2",
    }


@pytest.fixture(scope="session")
def processes(variables, tmp_path_factory):
    log_directory = tmp_path_factory.mktemp("logs")
    with ExitStack() as exit_stack:
        first_api = ApiProcess(variables, log_directory / "first_api.log", exit_stack)
        second_api = ApiProcess(variables, log_directory / "second_api.log", exit_stack)
        worker = Process("meantime.worker", variables, log_directory / "worker.log", exit_stack)
        first_api.wait_until_healthy()
        second_api.wait_until_healthy()
        wait_until(lambda: "The worker has started" in worker.read_log())
        yield first_api, second_api, worker


@pytest.fixture
def api(processes):
    return processes[0]


@pytest.fixture
def second_api(processes):
    return processes[1]


@pytest.fixture
def worker(processes):
    return processes[2]


@pytest.fixture
def database(deployment_database_url):
    with psycopg.connect(deployment_database_url, autocommit=True) as connection:
        yield connection


@pytest.fixture
def account(api):
    return Account.create(api.client)
