"""The rules that a plan must satisfy before it is stored."""

from itertools import pairwise

from meantime.planning.contract import MAX_ENTRY_COUNT, Plan, PlanInput, PlanningError
from meantime.planning.day import MINUTES_PER_DAY, get_minute_of_day


def validate_plan(plan: Plan, plan_input: PlanInput) -> None:
    """Raise `PlanningError`, naming the first rule that `plan` breaks."""
    blocks = plan.blocks
    new_blocks = [block for block in blocks if block not in plan_input.finished_blocks]

    if len(blocks) > MAX_ENTRY_COUNT:
        raise PlanningError(f"The plan has {len(blocks)} blocks; the limit is {MAX_ENTRY_COUNT}.")
    if len({block.item_id for block in blocks}) < len(blocks):
        raise PlanningError("The plan has two blocks with the same item_id.")
    if not set(plan_input.finished_blocks) <= set(blocks):
        raise PlanningError("The plan omits one of finished_blocks.")
    if not {block.item_id for block in new_blocks} <= {item.id for item in plan_input.items}:
        raise PlanningError("The plan has an item_id that is not eligible.")
    if any(first.end_minute > second.start_minute for first, second in pairwise(blocks)):
        raise PlanningError("The plan's blocks overlap or are out of order.")
    if any(block.start_minute < get_minute_of_day(plan_input.now) for block in new_blocks):
        raise PlanningError("A new block starts before now.")
    if any(block.end_minute > MINUTES_PER_DAY for block in new_blocks):
        raise PlanningError("A new block ends after midnight.")
