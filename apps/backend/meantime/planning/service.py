"""Keeps one plan per user and date, and enforces the regeneration limit."""

import logging
from datetime import datetime, time, timedelta
from uuid import uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from meantime.accounts.models import UserRow
from meantime.billing.service import require_pro
from meantime.clock import get_current_time
from meantime.errors import ApiError, ErrorCode
from meantime.planning.contract import Block, Plan, PlanInput, Planner, PlanningError
from meantime.planning.day import format_minute_of_day, get_minute_of_day
from meantime.planning.queries import load_eligible_items, load_finished_entries, load_plan
from meantime.records.models import DailyPlanRow
from meantime.records.schemas import MAX_REGENERATIONS_PER_DAY, DailyPlan, PlanEntry
from meantime.records.storage import lock_user, store_records

logger = logging.getLogger(__name__)

# Devices compare `updatedAt` in milliseconds, so each version is at least this much newer.
MIN_VERSION_INTERVAL = timedelta(milliseconds=1)


async def get_or_create_plan(
    session: AsyncSession, planner: Planner, user: UserRow, *, regenerate: bool
) -> DailyPlan:
    """Return today's plan. An empty stored plan is always made again, at no cost."""
    await require_pro(session, user)
    while True:
        now = user.get_local_time()
        stored = await load_plan(session, user.id, now.date())
        if stored and stored.entries:
            if not regenerate:
                return stored
            _require_regeneration_allowance(stored)
        plan_input = await _load_plan_input(session, user, now, stored)
        # A language model takes seconds, so no connection or lock is held while planning.
        await session.commit()
        plan = await _run_planner(planner, plan_input)

        await lock_user(session, user.id)
        if await load_plan(session, user.id, now.date()) == stored:
            daily_plan = _build_daily_plan(plan, now, stored)
            if daily_plan is not stored:
                await store_records(session, user.id, DailyPlanRow, [daily_plan])
            await session.commit()
            return daily_plan
        # Another request stored a plan meanwhile: start again from that one.


def _require_regeneration_allowance(stored: DailyPlan) -> None:
    if stored.regen_count >= MAX_REGENERATIONS_PER_DAY:
        raise ApiError(
            ErrorCode.REGENERATION_LIMIT_REACHED,
            f"The plan for {stored.date} has been regenerated {MAX_REGENERATIONS_PER_DAY} times.",
        )


async def _load_plan_input(
    session: AsyncSession, user: UserRow, now: datetime, stored: DailyPlan | None
) -> PlanInput:
    entries = stored.entries if stored else []
    finished_entries = await load_finished_entries(session, user.id, stored) if stored else []
    finished_item_ids = {entry.item_id for entry in finished_entries}
    open_entries = [entry for entry in entries if entry.item_id not in finished_item_ids]
    return PlanInput(
        now=now,
        morning_plan_time=time.fromisoformat(user.morning_plan_time),
        usual_gap_minutes=user.usual_gap_minutes,
        items=await load_eligible_items(session, user.id, now),
        finished_blocks=[_build_block(entry) for entry in finished_entries],
        replaced_blocks=[_build_block(entry) for entry in open_entries],
        regeneration_number=stored.regen_count + 1 if stored and entries else 0,
    )


async def _run_planner(planner: Planner, plan_input: PlanInput) -> Plan:
    try:
        return await planner.create_plan(plan_input)
    except PlanningError as error:
        logger.warning("Planning failed: %s", error)
        raise ApiError(ErrorCode.PLANNING_FAILED, str(error)) from error


def _build_daily_plan(plan: Plan, now: datetime, stored: DailyPlan | None) -> DailyPlan:
    """Return `stored` itself if nothing changed. Only replacing entries with others is counted."""
    entries = [_build_entry(block) for block in plan.blocks]
    current_time = get_current_time()
    if stored is None:
        return DailyPlan(
            id=uuid4(),
            created_at=current_time,
            updated_at=current_time,
            date=now.date(),
            entries=entries,
            regen_count=0,
            is_day_nearly_over=plan.is_day_nearly_over,
        )
    if entries == stored.entries and plan.is_day_nearly_over == stored.is_day_nearly_over:
        return stored
    is_regeneration = bool(entries and stored.entries) and entries != stored.entries
    return stored.model_copy(
        update={
            "updated_at": max(current_time, stored.updated_at + MIN_VERSION_INTERVAL),
            "entries": entries,
            "regen_count": stored.regen_count + (1 if is_regeneration else 0),
            "is_day_nearly_over": plan.is_day_nearly_over,
        }
    )


def _build_block(entry: PlanEntry) -> Block:
    start_minute = get_minute_of_day(time.fromisoformat(entry.start_time))
    return Block(entry.item_id, entry.step_id, start_minute, entry.minutes)


def _build_entry(block: Block) -> PlanEntry:
    return PlanEntry(
        item_id=block.item_id,
        step_id=block.step_id,
        start_time=format_minute_of_day(block.start_minute),
        minutes=block.minutes,
    )
