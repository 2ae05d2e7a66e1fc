from contextlib import contextmanager
from uuid import uuid4

import pytest
from starlette.websockets import WebSocketDisconnect

from dev.processes import wait_until
from meantime.notices import CHANNEL
from tests.support.records import build_item, format_time_ago

NOTICE = {"type": "changed"}


@pytest.fixture
def listener(client, database):
    """The application's change listener, once notices reach it."""
    change_listener = client.app.state.context.change_listener
    user_id = uuid4()
    with change_listener.subscribe(user_id) as wake_event:

        def send_notice_and_check_arrival():
            database.execute(f"NOTIFY {CHANNEL}, '{user_id}'")
            return wake_event.is_set()

        wait_until(send_notice_and_check_arrival)
        yield change_listener


@pytest.fixture
def connect(client, listener):
    """Connects an account, and consumes the initial notice."""

    @contextmanager
    def connect_account(account):
        with client.websocket_connect("/sync/events") as websocket:
            websocket.send_text(account.token)
            assert websocket.receive_json() == NOTICE
            yield websocket

    return connect_account


def receive_close(websocket):
    """Skip any notices, and return the close code and reason."""
    while (message := websocket.receive())["type"] != "websocket.close":
        pass
    return message["code"], message["reason"]


@pytest.mark.parametrize(
    "make_change",
    [
        lambda account: account.push(items=[build_item()]),
        lambda account: account.push(user={"usualGapMinutes": 30, "updatedAt": format_time_ago()}),
        lambda account: account.sort(),
        lambda account: account.set_entitlement(),
    ],
    ids=["record", "settings", "usage", "entitlement"],
)
def test_change_sends_a_notice(account, connect, make_change):
    with connect(account) as websocket:
        make_change(account)

        assert websocket.receive_json() == NOTICE


def test_change_wakes_no_subscriber_of_another_user(account, other_account, listener, connect):
    with connect(account) as websocket, listener.subscribe(other_account.user_id) as other_event:
        account.push(items=[build_item()])
        websocket.receive_json()

        assert not other_event.is_set()


@pytest.mark.parametrize("first_message", [{"text": "not-a-token"}, {"bytes": b"\xff"}])
def test_bad_token_closes_the_connection_without_a_notice(client, first_message):
    with client.websocket_connect("/sync/events") as websocket:
        websocket.send({"type": "websocket.receive", **first_message})

        with pytest.raises(WebSocketDisconnect) as disconnect:
            websocket.receive_json()

    assert (disconnect.value.code, disconnect.value.reason) == (4401, "invalid_token")


def test_connection_without_a_token_times_out(client, monkeypatch):
    monkeypatch.setattr("meantime.sync.events.TOKEN_TIMEOUT_SECONDS", 0)

    with client.websocket_connect("/sync/events") as websocket:
        assert receive_close(websocket)[0] == 1013


def test_account_deletion_closes_its_connections(account, connect):
    with connect(account) as websocket:
        account.request("DELETE", "/account")

        assert receive_close(websocket) == (4401, "account_deleted")


def test_token_revocation_closes_its_connections(account, connect, mailer):
    with connect(account) as websocket:
        account.link(mailer, "me@example.com")

        assert receive_close(websocket) == (4401, "invalid_token")
