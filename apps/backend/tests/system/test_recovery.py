"""A crash in the middle of a write loses nothing and duplicates nothing."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import httpx2
import pytest

from dev.database import connect_for_maintenance, terminate_sessions
from dev.processes import TIMEOUT_SECONDS, wait_until
from tests.support.account import get_error
from tests.support.locks import block_writes
from tests.support.records import build_capture, build_item, build_step

pytestmark = pytest.mark.xdist_group("deployment")

TWO_TASKS = "call the bank; buy milk"


@pytest.fixture
def stop_database(deployment_database_url, database):
    """A context in which the database drops and refuses connections, as during a restart."""
    name = database.info.dbname

    @contextmanager
    def refuse_connections():
        with connect_for_maintenance(deployment_database_url) as admin:
            admin.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
            try:
                terminate_sessions(admin, name, spared_pid=database.info.backend_pid)
                yield
            finally:
                admin.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")

    return refuse_connections


def build_push():
    items = [build_item() for _ in range(10)]
    return {"items": items, "steps": [build_step(item) for item in items]}


def count_items_and_steps(account):
    page = account.pull()
    return len(page["items"]), len(page["steps"])


def count_sorts(database, account):
    """Sum over all months, because the deployment runs on the real clock."""
    query = "SELECT sum(sorts_used) FROM usages WHERE user_id = %s"
    return database.execute(query, [account.user_id]).fetchone()[0]


def kill_api_during(api, database, table_name, send_request):
    with ThreadPoolExecutor() as pool, block_writes(database, table_name) as wait_for_writer:
        request = pool.submit(send_request)
        wait_for_writer()
        api.kill()
    api.start()
    api.wait_until_healthy()
    assert isinstance(request.exception(), httpx2.TransportError)


def test_push_cut_off_by_a_killed_api_is_stored_whole_by_its_retry(api, account, database):
    push = build_push()

    kill_api_during(api, database, "next_steps", lambda: account.push(**push))
    assert count_items_and_steps(account) == (0, 0)

    account.push(**push)
    assert count_items_and_steps(account) == (10, 10)


def test_sort_cut_off_by_a_killed_api_counts_once(api, account, database):
    fields = {"text": TWO_TASKS, "captureId": build_capture()["id"]}

    kill_api_during(api, database, "sort_results", lambda: account.sort(**fields))
    account.sort(**fields)

    assert (count_sorts(database, account), len(account.pull()["sortResults"])) == (1, 1)


def test_capture_of_a_killed_worker_is_sorted_once_by_the_next(account, worker, database):
    with block_writes(database, "next_steps") as wait_for_writer:
        account.push(captures=[build_capture(rawText=TWO_TASKS)])
        wait_for_writer()
        worker.kill()

    worker.start()

    wait_until(lambda: account.pull()["captures"][0]["state"] == "sorted")
    assert (count_sorts(database, account), len(account.pull()["items"])) == (1, 2)


def test_push_cut_off_by_a_database_restart_gets_503_and_can_be_retried(
    api, account, database, stop_database
):
    push = build_push()
    with ThreadPoolExecutor() as pool, block_writes(database, "next_steps") as wait_for_writer:
        request = pool.submit(account.post, "/sync/push", json=push)
        wait_for_writer()
        with stop_database():
            assert get_error(request.result()) == (503, "service_unavailable")
    api.wait_until_healthy()

    account.push(**push)

    assert count_items_and_steps(account) == (10, 10)


def test_outage_is_a_503_and_never_a_401(api, account, stop_database):
    with stop_database():
        statuses = {api.client.get("/health").status_code, account.get("/sync/pull").status_code}

    assert statuses == {503}


def test_worker_finishes_its_capture_after_a_database_restart(
    api, account, database, stop_database
):
    with block_writes(database, "next_steps") as wait_for_writer:
        account.push(captures=[build_capture(rawText=TWO_TASKS)])
        wait_for_writer()
        with stop_database():
            pass
    api.wait_until_healthy()

    wait_until(lambda: account.pull()["captures"][0]["state"] == "sorted")

    assert len(account.pull()["items"]) == 2


def test_open_connection_gets_a_notice_after_a_database_restart(api, account, stop_database):
    with api.connect_to_events() as websocket:
        websocket.send(account.token)
        websocket.recv(TIMEOUT_SECONDS)

        with stop_database():
            pass

        assert websocket.recv(TIMEOUT_SECONDS) == '{"type":"changed"}'
