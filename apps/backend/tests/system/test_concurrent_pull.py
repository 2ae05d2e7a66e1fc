from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.locks import block_reads
from tests.support.records import build_item, edit_record

pytestmark = pytest.mark.xdist_group("deployment")


def test_record_that_changes_during_a_pull_is_on_its_page(account, database):
    item = build_item()
    account.push(items=[item])

    # A pull reads the entitlement after the user's row and before the records.
    with ThreadPoolExecutor() as pool, block_reads(database, "entitlements") as wait_for_reader:
        pull = pool.submit(account.pull)
        wait_for_reader()
        account.push(items=[edit_record(item)])

    assert [record["id"] for record in pull.result()["items"]] == [item["id"]]
