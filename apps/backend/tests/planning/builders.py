import asyncio
from datetime import UTC, datetime, time, timedelta
from itertools import count
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from meantime.planning.built_in import BuiltInPlanner
from meantime.planning.contract import EligibleItem, OpenStep, PlanInput

LONDON = ZoneInfo("Europe/London")
MORNING = datetime(2027, 1, 10, 8, 0, tzinfo=LONDON)
TODAY = MORNING.date()
ONE_DAY = timedelta(days=1)

_sequence_numbers = count(1)


def to_minute(hour, minute=0):
    return hour * 60 + minute


def build_item(minutes=15, **overrides):
    """Each item is newer than the one built before it."""
    sequence_number = next(_sequence_numbers)
    fields = {
        "id": UUID(int=sequence_number),
        "title": "Sort the post",
        "priority": 3,
        "energy": "low",
        "created_at": datetime(2026, 1, 1, tzinfo=UTC) + timedelta(seconds=sequence_number),
        "next_step": OpenStep(uuid4(), "Open the letters", minutes),
    }
    return EligibleItem(**fields | overrides)


def build_items(item_count, **overrides):
    return [build_item(**overrides) for _ in range(item_count)]


def build_plan_input(items, **overrides):
    fields = {"now": MORNING, "morning_plan_time": time(7, 30), "usual_gap_minutes": 20}
    return PlanInput(items=items, **fields | overrides)


def run_planner(plan_input):
    return asyncio.run(BuiltInPlanner().create_plan(plan_input))


def create_plan(items, **overrides):
    return run_planner(build_plan_input(items, **overrides))


def get_item_ids(plan):
    return [block.item_id for block in plan.blocks]


def find_block(plan, item):
    return next(block for block in plan.blocks if block.item_id == item.id)
