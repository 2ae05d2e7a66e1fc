"""The planner's rules, over random lists, times and timezones."""

from dataclasses import replace
from datetime import UTC, datetime, timedelta
from itertools import pairwise
from uuid import UUID
from zoneinfo import ZoneInfo

from hypothesis import given
from hypothesis import strategies as st

from meantime.planning.candidates import rank_candidates
from tests.planning.builders import build_item, build_plan_input, get_item_ids, run_planner

# The dates include a DST change in each of the first five zones.
TIMEZONES = [
    *("America/New_York", "Europe/London", "Australia/Lord_Howe", "America/Santiago"),
    *("America/Nuuk", "Asia/Kathmandu", "Pacific/Kiritimati"),
]
DATES = ["2027-01-10", "2027-03-14", "2027-03-27", "2027-03-28", "2027-04-03", "2027-11-07"]


@st.composite
def generate_item(draw, now):
    near_deadlines = st.integers(-300, 900).map(lambda minutes: now + timedelta(minutes=minutes))
    days = st.integers(-3, 6).map(lambda day_count: now.date() + timedelta(days=day_count))
    deadline_fields = st.one_of(
        st.just({}),
        st.fixed_dictionaries({"deadline": near_deadlines.map(lambda at: at.astimezone(UTC))}),
        st.fixed_dictionaries({"deadline_date": days}),
    )
    return build_item(
        title=draw(st.sampled_from(["Send the form", "Water the plants", "Dentist"])),
        minutes=draw(st.sampled_from([1, 5, 10, 15, 25, 30, 60, 120, 240])),
        priority=draw(st.integers(1, 4)),
        energy=draw(st.sampled_from(["low", "medium", "high"])),
        place_id=draw(st.sampled_from([None, UUID(int=2**100), UUID(int=2**101)])),
        **draw(deadline_fields),
    )


@st.composite
def generate_plan_input(draw, last_hour=23, max_item_count=15):
    wall_time = datetime.fromisoformat(draw(st.sampled_from(DATES))).replace(
        hour=draw(st.integers(0, last_hour)),
        minute=draw(st.integers(0, 59)),
        second=draw(st.sampled_from([0, 30])),
        tzinfo=ZoneInfo(draw(st.sampled_from(TIMEZONES))),
    )
    now = wall_time.astimezone(UTC).astimezone(wall_time.tzinfo)
    items = draw(st.lists(generate_item(now), min_size=1, max_size=max_item_count))
    return build_plan_input(items, now=now, morning_plan_time=draw(st.times()))


def get_instants(block, now):
    hour, minute = divmod(block.start_minute, 60)
    start = now.replace(hour=hour, minute=minute, second=0).astimezone(UTC)
    return start, start + timedelta(minutes=block.minutes)


def plan_candidates(plan_input):
    """Return each planned candidate with its block, in the plan's order."""
    candidates = {candidate.item.id: candidate for candidate in rank_candidates(plan_input)}
    return [(candidates[block.item_id], block) for block in run_planner(plan_input).blocks]


def remove_clock_times(plan_input, **overrides):
    items = [replace(item, deadline=None, **overrides) for item in plan_input.items]
    return replace(plan_input, items=items)


@given(generate_plan_input())
def test_plan_has_three_to_seven_entries_unless_items_or_time_run_out(plan_input):
    plan = run_planner(plan_input)

    minimum_count = 0 if plan.is_day_nearly_over else min(3, len(plan_input.items))
    assert minimum_count <= len(plan.blocks) <= 7


@given(generate_plan_input())
def test_blocks_follow_each_other_from_now_in_elapsed_time(plan_input):
    blocks = run_planner(plan_input).blocks

    instants = [instant for block in blocks for instant in get_instants(block, plan_input.now)]
    assert all(a <= b for a, b in pairwise([plan_input.now.astimezone(UTC), *instants]))


@given(generate_plan_input(last_hour=9, max_item_count=3))
def test_blocks_have_breaks_between_them_when_time_allows(plan_input):
    blocks = run_planner(remove_clock_times(plan_input)).blocks

    assert all(second.start_minute - first.end_minute >= 15 for first, second in pairwise(blocks))


@given(generate_plan_input())
def test_due_items_precede_the_others(plan_input):
    planned = plan_candidates(plan_input)

    due_flags = [candidate.is_due for candidate, _ in planned if not candidate.is_appointment]
    assert due_flags == sorted(due_flags, reverse=True)


@given(generate_plan_input(), st.integers(0, 600))
def test_reachable_deadline_is_met(plan_input, spare_minutes):
    now = plan_input.now.replace(hour=7 + plan_input.now.hour // 4, second=0)
    item = build_item(priority=1, minutes=30, deadline=now + timedelta(minutes=30 + spare_minutes))
    items = [*remove_clock_times(plan_input, priority=4).items, item]

    plan = run_planner(replace(plan_input, now=now, items=items))

    block = next(block for block in plan.blocks if block.item_id == item.id)
    assert get_instants(block, now)[1] <= item.deadline


@given(generate_plan_input())
def test_items_of_one_place_are_adjacent_when_nothing_is_due(plan_input):
    planned = plan_candidates(remove_clock_times(plan_input, deadline_date=None))

    keys = [candidate.item.place_id or candidate.item.id for candidate, _ in planned]
    assert keys == sorted(keys, key=keys.index)


@given(generate_plan_input(), st.integers(0, 7))
def test_regeneration_keeps_finished_blocks(plan_input, finished_count):
    blocks = run_planner(plan_input).blocks
    finished, replaced = blocks[:finished_count], blocks[finished_count:]

    plan = run_planner(replace(plan_input, finished_blocks=finished, replaced_blocks=replaced))

    assert set(finished) <= set(plan.blocks)


@given(generate_plan_input(last_hour=9, max_item_count=10))
def test_regeneration_differs_when_no_clock_time_fixes_the_plan(plan_input):
    plan_input = remove_clock_times(plan_input)
    plan = run_planner(plan_input)

    regenerated = run_planner(
        replace(plan_input, replaced_blocks=plan.blocks, regeneration_number=1)
    )

    assert regenerated.blocks != plan.blocks


@given(generate_plan_input())
def test_order_of_the_input_does_not_matter(plan_input):
    reversed_input = replace(plan_input, items=plan_input.items[::-1])

    assert get_item_ids(run_planner(reversed_input)) == get_item_ids(run_planner(plan_input))
