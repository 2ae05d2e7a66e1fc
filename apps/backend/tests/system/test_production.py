import pytest

from dev.processes import TIMEOUT_SECONDS, run_module, wait_until
from tests.support.account import PASSWORD, Account, extract_code, sign_in
from tests.support.records import build_capture, build_item

pytestmark = pytest.mark.xdist_group("deployment")


def link_through_smtp(account, smtp_server, email):
    """Return the linked account and the mailed code."""
    account.post("/auth/link", json={"email": email, "password": PASSWORD}).raise_for_status()
    code = extract_code(smtp_server.messages[-1].get_content())
    response = account.post("/auth/link/confirm", json={"code": code})
    return Account.from_response(account.client, response), code


@pytest.mark.parametrize(
    ("module_name", "secret"), [("meantime.main", ""), ("meantime.worker", "too-short")]
)
def test_entry_refuses_to_start_without_a_jwt_secret(variables, tmp_path, module_name, secret):
    with run_module(module_name, variables | {"JWT_SECRET": secret}, tmp_path / "log") as process:
        exit_status = process.wait(TIMEOUT_SECONDS)

    (line,) = (tmp_path / "log").read_text().splitlines()
    assert exit_status == 1
    assert "JWT_SECRET" in line


@pytest.mark.parametrize(("method", "path"), [("GET", "/dev/mail"), ("POST", "/dev/entitlement")])
def test_dev_route_does_not_exist(account, method, path):
    assert account.request(method, path, json={"pro": True}).status_code == 404


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("https://beta.example.com", True), ("http://localhost:8081", False)]
)
def test_only_configured_origins_are_allowed(api, origin, is_allowed):
    response = api.client.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) == is_allowed


def test_account_linked_through_smtp_signs_in_at_another_process(account, second_api, smtp_server):
    link_through_smtp(account, smtp_server, "linked@example.com")

    assert smtp_server.messages[-1]["To"] == "linked@example.com"
    assert sign_in(second_api.client, "linked@example.com").json()["user"]["id"] == account.user_id


def test_push_to_one_process_sends_a_notice_from_another(account, second_api):
    with second_api.connect_to_events() as websocket:
        websocket.send(account.token)
        websocket.recv(TIMEOUT_SECONDS)

        account.push(items=[build_item()])

        assert websocket.recv(TIMEOUT_SECONDS) == '{"type":"changed"}'


def test_worker_sorts_tomorrow_as_of_the_day_of_an_offline_capture(account):
    account.push(
        captures=[build_capture(rawText="call the bank tomorrow", createdAt="2026-01-05T10:00:00Z")]
    )

    (item,) = wait_until(lambda: account.pull()["items"])

    assert (item["title"], item["deadlineDate"]) == ("Call the bank", "2026-01-06")


def test_logs_hold_no_token_password_code_email_or_capture_text(account, api, worker, smtp_server):
    linked, code = link_through_smtp(account, smtp_server, "private@example.com")
    sign_in(api.client, "private@example.com")
    linked.sort(text="feed the axolotl")
    linked.sort(text="feed the axolotl", timezone="axolotl")
    linked.push(captures=[build_capture(rawText="feed the axolotl")])
    with api.connect_to_events() as websocket:
        websocket.send(linked.token)
        websocket.recv(TIMEOUT_SECONDS)
    wait_until(lambda: linked.pull()["items"])

    logs = api.read_log() + worker.read_log()

    secrets = [account.token, linked.token, PASSWORD, f" {code}", "private@", "axolotl"]
    assert "POST /ai/sort" in logs
    assert [secret for secret in secrets if secret in logs] == []
