from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

from tests.support.records import build_item

MORNING = datetime(2027, 1, 10, 7, 31, tzinfo=UTC)


def push_items(account, item_count, **fields):
    items = [build_item(**fields) for _ in range(item_count)]
    account.push(items=items)
    return items


def request_plan(account, regenerate=False):
    return account.post("/ai/plan", json={"regenerate": regenerate})


def get_plan(account, regenerate=False):
    return request_plan(account, regenerate).raise_for_status().json()


def request_plans_at_once(account, planner, request_count, regenerate):
    planner.overlap_next_calls(request_count)
    with ThreadPoolExecutor(request_count) as executor:
        futures = [executor.submit(request_plan, account, regenerate) for _ in range(request_count)]
    return [future.result() for future in futures]


def get_item_ids(plan):
    return [entry["itemId"] for entry in plan["entries"]]
