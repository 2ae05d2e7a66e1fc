from datetime import datetime, time
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest

from meantime.planning.contract import Block
from tests.planning.builders import (
    MORNING,
    ONE_DAY,
    TODAY,
    build_item,
    build_items,
    create_plan,
    find_block,
    get_item_ids,
    to_minute,
)

NEW_YORK = ZoneInfo("America/New_York")


@pytest.mark.parametrize(("item_count", "block_count"), [(0, 0), (2, 2), (5, 5), (30, 7)])
def test_plans_up_to_seven_of_the_eligible_items(item_count, block_count):
    assert len(create_plan(build_items(item_count)).blocks) == block_count


def test_block_is_the_next_step_of_its_item():
    item = build_item(minutes=25)

    assert create_plan([item]).blocks == [Block(item.id, item.next_step.id, to_minute(8), 25)]


@pytest.mark.parametrize(("estimated_minutes", "minutes"), [(45, 45), (None, 20), (6_000, 240)])
def test_item_without_open_step_takes_its_estimate_or_the_usual_gap(estimated_minutes, minutes):
    item = build_item(next_step=None, estimated_minutes=estimated_minutes)

    assert create_plan([item]).blocks == [Block(item.id, None, to_minute(8), minutes)]


def test_higher_priority_wins_a_slot():
    important = build_item(priority=1)

    assert important.id in get_item_ids(create_plan([*build_items(20), important]))


def test_deadline_within_three_days_outweighs_one_priority_level():
    soon = build_item(priority=3, deadline_date=TODAY + 3 * ONE_DAY)

    assert soon.id in get_item_ids(create_plan([*build_items(20, priority=2), soon]))


def test_overdue_then_due_items_come_first():
    important = build_item(priority=1, energy="high")
    due = build_item(priority=4, deadline_date=TODAY)
    overdue = build_item(priority=4, deadline=MORNING - ONE_DAY)

    plan = create_plan([important, due, overdue])

    assert get_item_ids(plan) == [overdue.id, due.id, important.id]


def test_clock_time_that_can_still_be_met_wins_a_slot_from_overdue_items():
    due_at_ten = build_item(priority=4, deadline=MORNING.replace(hour=10))
    overdue = build_items(9, priority=1, deadline_date=TODAY - ONE_DAY)

    assert due_at_ten.id in get_item_ids(create_plan([*overdue, due_at_ten]))


def test_due_items_end_within_the_working_day():
    plan = create_plan(build_items(7, deadline_date=TODAY))

    assert plan.blocks[-1].end_minute <= to_minute(17)


def test_demanding_work_goes_early():
    low, medium, high = (build_item(energy=energy) for energy in ("low", "medium", "high"))

    assert get_item_ids(create_plan([low, medium, high])) == [high.id, medium.id, low.id]


def test_items_of_one_place_are_adjacent():
    shop_id = uuid4()
    first = build_item(energy="high", place_id=shop_id)
    elsewhere = build_item(energy="medium")
    second = build_item(energy="low", place_id=shop_id)

    plan = create_plan([first, elsewhere, second])

    assert get_item_ids(plan) == [first.id, second.id, elsewhere.id]


def test_place_with_a_due_item_and_another_item_stays_together():
    shop_id = uuid4()
    due_in_shop = build_item(deadline_date=TODAY, place_id=shop_id)
    due = build_item(deadline_date=TODAY)
    demanding = build_item(energy="high")
    in_shop = build_item(place_id=shop_id)

    plan = create_plan([due_in_shop, due, demanding, in_shop])

    assert get_item_ids(plan) == [due.id, due_in_shop.id, in_shop.id, demanding.id]


def test_blocks_spread_over_the_day():
    plan = create_plan(build_items(4))

    start_minutes = [block.start_minute for block in plan.blocks]
    assert start_minutes == [to_minute(8), to_minute(11, 15), to_minute(14, 30), to_minute(17, 45)]


def test_long_steps_take_no_more_than_half_of_the_day():
    assert len(create_plan(build_items(7, minutes=90)).blocks) == 4


def test_early_deadline_goes_before_a_long_overdue_item():
    overdue = build_item(minutes=120, deadline=MORNING - ONE_DAY)
    due_at_nine = build_item(minutes=30, deadline=MORNING.replace(hour=9))

    assert get_item_ids(create_plan([overdue, due_at_nine])) == [due_at_nine.id, overdue.id]


def test_block_starts_at_once_when_rounding_would_miss_its_deadline():
    item = build_item(minutes=10, deadline=MORNING.replace(minute=12))

    plan = create_plan([item], now=MORNING.replace(minute=1))

    assert find_block(plan, item).start_minute == to_minute(8, 1)


def test_deadline_date_decides_over_the_instant_of_another_timezone():
    important = build_item(priority=1)
    due_tomorrow = build_item(priority=4, deadline_date=TODAY + ONE_DAY, deadline=MORNING - ONE_DAY)

    assert get_item_ids(create_plan([due_tomorrow, important]))[0] == important.id


def test_plan_requested_at_night_starts_in_the_morning():
    plan = create_plan(build_items(3), now=MORNING.replace(hour=2))

    assert plan.blocks[0].start_minute == to_minute(7)


@pytest.mark.parametrize(
    ("now", "start_minute"),
    [
        pytest.param(datetime(2027, 3, 14, 1, 50, tzinfo=NEW_YORK), to_minute(3, 15), id="skipped"),
        pytest.param(datetime(2027, 11, 7, 1, 0, tzinfo=NEW_YORK), to_minute(2, 15), id="repeated"),
    ],
)
def test_blocks_avoid_the_hour_that_dst_changes(now, start_minute):
    plan = create_plan([build_item(minutes=30)], now=now, morning_plan_time=time(0, 30))

    assert plan.blocks[0].start_minute == start_minute


@pytest.mark.parametrize(("hour", "is_nearly_over"), [(8, False), (20, False), (21, True)])
def test_day_is_nearly_over_from_nine_in_the_evening(hour, is_nearly_over):
    plan = create_plan(build_items(5), now=MORNING.replace(hour=hour))

    assert plan.is_day_nearly_over is is_nearly_over


def test_late_plan_holds_only_what_ends_by_midnight():
    short = build_item(minutes=10, priority=4)

    plan = create_plan(
        [*build_items(5, minutes=60), short], now=MORNING.replace(hour=23, minute=30)
    )

    assert get_item_ids(plan) == [short.id]


def test_three_short_items_replace_a_long_one_that_would_fill_the_evening():
    items = [build_item(minutes=235, priority=1), *build_items(3)]

    assert len(create_plan(items, now=MORNING.replace(hour=20)).blocks) == 3


def regenerate_plan(items, plan, regeneration_number=1):
    return create_plan(items, replaced_blocks=plan.blocks, regeneration_number=regeneration_number)


def test_each_regeneration_offers_other_items():
    items = build_items(30)
    plans = [create_plan(items)]

    for regeneration_number in (1, 2, 3):
        plans.append(regenerate_plan(items, plans[-1], regeneration_number))

    assert len({frozenset(get_item_ids(plan)) for plan in plans}) == 4


def test_regeneration_keeps_due_items():
    due = build_item(priority=4, deadline_date=TODAY)
    items = [*build_items(30), due]

    assert due.id in get_item_ids(regenerate_plan(items, create_plan(items)))


def test_regeneration_changes_the_order_when_there_are_no_other_items():
    items = build_items(3)
    plan = create_plan(items)

    assert get_item_ids(regenerate_plan(items, plan)) != get_item_ids(plan)


def test_regeneration_moves_a_single_item_to_another_time():
    items = build_items(1)

    assert regenerate_plan(items, create_plan(items)).blocks[0].start_minute == to_minute(8, 30)


def test_regeneration_moves_a_single_item_that_follows_a_clock_change():
    items = build_items(1)
    night = {"now": datetime(2027, 3, 14, 1, 40, tzinfo=NEW_YORK), "morning_plan_time": time(0)}
    blocks = create_plan(items, **night).blocks

    assert create_plan(items, **night, replaced_blocks=blocks).blocks != blocks


def test_item_with_a_finished_block_is_not_planned_again():
    item = build_item()
    finished = Block(item.id, uuid4(), to_minute(7, 30), 15)

    assert create_plan([item], finished_blocks=[finished]).blocks == [finished]
