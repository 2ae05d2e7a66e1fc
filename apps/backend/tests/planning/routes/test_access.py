from tests.planning.routes.requests import get_plan, push_items, request_plan
from tests.support.account import get_error
from tests.support.records import build_step


def test_free_user_is_refused(account):
    assert get_error(request_plan(account)) == (402, "pro_required")


def test_second_user_gets_neither_the_items_nor_the_plan(pro_account, other_account):
    other_account.set_entitlement()
    push_items(pro_account, 3)
    get_plan(pro_account)

    other_plan = get_plan(other_account)

    assert other_plan["entries"] == []
    assert other_account.pull_all("dailyPlans") == [other_plan]


def test_second_user_cannot_attach_a_step_to_the_plan(pro_account, other_account):
    (item,) = push_items(pro_account, 1)
    other_account.push(steps=[build_step(item)])

    assert get_plan(pro_account)["entries"][0]["stepId"] is None
