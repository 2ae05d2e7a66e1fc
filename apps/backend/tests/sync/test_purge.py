from tests.support.records import (
    build_capture,
    build_item,
    build_step,
    edit_record,
    format_time_ago,
)


def build_expired_item():
    return build_item(deletedAt=format_time_ago(days=31))


def get_purged_ids(page):
    return {record["id"] for record in page["purgedRecords"]}


def test_item_deleted_31_days_ago_leaves_only_its_id_and_deletion_time(account, run_cleanup_job):
    item = build_expired_item()
    account.push(items=[item])

    run_cleanup_job()

    page = account.pull()
    assert page["items"] == []
    assert page["purgedRecords"] == [{"id": item["id"], "deletedAt": item["deletedAt"]}]


def test_item_deleted_29_days_ago_is_kept(account, run_cleanup_job):
    account.push(items=[build_item(deletedAt=format_time_ago(days=29))])

    run_cleanup_job()

    assert len(account.pull()["items"]) == 1


def test_steps_are_purged_with_their_item_only(account, run_cleanup_job):
    item, live_item = build_expired_item(), build_item()
    step, live_step = build_step(item), build_step(live_item)
    account.push(items=[item, live_item], steps=[step, live_step])

    run_cleanup_job()

    page = account.pull()
    assert get_purged_ids(page) == {item["id"], step["id"]}
    assert [step["id"] for step in page["steps"]] == [live_step["id"]]


def test_sort_result_is_purged_with_its_capture(account, run_cleanup_job):
    capture = build_capture(state="sorted", deletedAt=format_time_ago(days=31))
    account.push(captures=[capture])
    account.sort(captureId=capture["id"])

    run_cleanup_job()

    assert account.pull()["sortResults"] == []


def test_long_offline_device_cannot_revive_a_purged_item_but_keeps_its_new_one(
    account, run_cleanup_job
):
    item, new_item = build_expired_item(), build_item()
    account.push(items=[item])
    run_cleanup_job()
    cursor = account.pull()["cursor"]

    account.push(items=[edit_record(item, deletedAt=None), new_item])

    page = account.pull(cursor)
    assert [item["id"] for item in page["items"]] == [new_item["id"]]
    assert get_purged_ids(page) == {item["id"]}


def test_new_step_of_a_purged_item_is_pulled_as_purged(account, run_cleanup_job):
    item = build_expired_item()
    account.push(items=[item])
    run_cleanup_job()
    step = build_step(item)

    account.push(steps=[step])

    page = account.pull()
    assert page["steps"] == []
    assert step["id"] in get_purged_ids(page)


def test_purge_spares_another_users_record_with_the_same_id(
    account, other_account, run_cleanup_job
):
    item = build_expired_item()
    account.push(items=[item])
    other_account.push(items=[{**item, "deletedAt": None}], steps=[build_step(item)])

    run_cleanup_job()

    page = other_account.pull()
    assert (len(page["items"]), len(page["steps"]), page["purgedRecords"]) == (1, 1, [])
