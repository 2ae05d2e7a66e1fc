from uuid import uuid4

import pytest

from meantime.planning.contract import Block, Plan, PlanningError
from meantime.planning.validation import validate_plan
from tests.planning.builders import build_items, build_plan_input, to_minute

ITEMS = build_items(8)


def build_block(index, hour, minutes=30):
    return Block(ITEMS[index].id, None, to_minute(hour), minutes)


@pytest.mark.parametrize(
    ("blocks", "message"),
    [
        ([build_block(index, 9 + index) for index in range(8)], "the limit is 7"),
        ([build_block(0, 9), build_block(0, 10)], "same item_id"),
        ([Block(uuid4(), None, to_minute(9), 30)], "not eligible"),
        ([build_block(0, 9, minutes=90), build_block(1, 10)], "overlap"),
        ([build_block(0, 7)], "before now"),
        ([build_block(0, 23, minutes=90)], "after midnight"),
    ],
)
def test_rejects_plan_that_breaks_a_rule(blocks, message):
    with pytest.raises(PlanningError, match=message):
        validate_plan(Plan(blocks, is_day_nearly_over=False), build_plan_input(ITEMS))


def test_rejects_plan_without_a_finished_block():
    plan_input = build_plan_input(ITEMS, finished_blocks=[build_block(0, 7)])

    with pytest.raises(PlanningError, match="finished_blocks"):
        validate_plan(Plan([], is_day_nearly_over=False), plan_input)
