"""Loads what the planner needs to know about a user."""

from collections.abc import Collection, Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import DateTime, and_, cast, func, or_, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from meantime.database import get_table
from meantime.planning.contract import EligibleItem, OpenStep
from meantime.records.models import DailyPlanRow, ItemRow, NextStepRow, PlaceRow, is_owned_by
from meantime.records.schemas import DailyPlan, Item, NextStep, PlanEntry
from meantime.records.storage import is_any_of, load_records

SHORTLIST_SIZE_PER_GROUP = 50
# A device dates items that it saves together a millisecond apart, under one `updated_at`.
MAX_CREATION_STAMP_SPREAD = timedelta(seconds=1)

_item = get_table(ItemRow).c
_step = get_table(NextStepRow).c
_place = get_table(PlaceRow).c


async def load_plan(session: AsyncSession, user_id: UUID, plan_date: date) -> DailyPlan | None:
    plans = await load_records(
        session, user_id, DailyPlanRow, DailyPlan, col(DailyPlanRow.date) == plan_date
    )
    return plans[0] if plans else None


async def load_eligible_items(
    session: AsyncSession, user_id: UUID, now: datetime
) -> list[EligibleItem]:
    """Return the eligible items that could win a slot, at most a few hundred.

    Within one priority an earlier deadline never ranks lower, so the first rows of each priority
    suffice. Clock times in the next day are a separate group, because they may be appointments.
    """
    has_upcoming_clock_time = and_(
        _item.deadline_date.is_(None), _item.deadline.between(now, now + timedelta(days=1))
    )
    rank = func.row_number().over(
        partition_by=(_item.priority, has_upcoming_clock_time),
        order_by=(
            func.coalesce(cast(_item.deadline_date, DateTime(timezone=True)), _item.deadline),
            _item.created_at,
            _item.id,
        ),
    )
    eligible = (
        select(
            *(_item.id, _item.title, _item.priority, _item.energy, _item.created_at),
            *(_item.estimated_minutes, _item.deadline, _item.deadline_date, _item.postponed_until),
            _item.place_id,
            (_item.updated_at > _item.created_at + MAX_CREATION_STAMP_SPREAD).label("is_edited"),
            rank.label("rank"),
        )
        .where(
            is_owned_by(ItemRow, user_id),
            _item.deleted_at.is_(None),
            _item.status == "open",
            _item.kind != "idea",
            or_(_item.postponed_until.is_(None), _item.postponed_until <= now.date()),
        )
        .subquery()
    )
    # A reference to a missing or deleted place reads as none.
    place_id = select(_place.id).where(
        is_owned_by(PlaceRow, user_id),
        _place.id == eligible.c.place_id,
        _place.deleted_at.is_(None),
    )
    statement = select(
        *(column for column in eligible.c if column.name not in ("rank", "place_id")),
        place_id.scalar_subquery().label("place_id"),
    ).where(eligible.c.rank <= SHORTLIST_SIZE_PER_GROUP)

    connection = await session.connection()
    rows = (await connection.execute(statement)).mappings().all()
    next_steps = await _load_next_steps(session, user_id, [row["id"] for row in rows])
    return [EligibleItem(**row, next_step=next_steps.get(row["id"])) for row in rows]


async def load_finished_entries(
    session: AsyncSession, user_id: UUID, plan: DailyPlan
) -> list[PlanEntry]:
    """Return the entries whose step or item is done, each with the step that the app shows."""
    item_ids = [entry.item_id for entry in plan.entries]
    items = await load_records(
        session, user_id, ItemRow, Item, _item.id.in_(item_ids), _item.deleted_at.is_(None)
    )
    steps = await load_records(
        session,
        user_id,
        NextStepRow,
        NextStep,
        _step.item_id.in_([item.id for item in items]),
        _step.deleted_at.is_(None),
    )
    done_item_ids = {item.id for item in items if item.status == "done"}
    finished_entries = []
    for entry in plan.entries:
        step = _find_shown_step(entry, steps, plan)
        if step is not None and step.done:
            finished_entries.append(entry.model_copy(update={"step_id": step.id}))
        elif entry.item_id in done_item_ids:
            finished_entries.append(entry)
    return finished_entries


def _find_shown_step(
    entry: PlanEntry, live_steps: Sequence[NextStep], plan: DailyPlan
) -> NextStep | None:
    """A deleted step is replaced by the first one that was not yet done when `plan` was made.

    The app's timeline works offline, so `findStep` in `domain/plan.ts` repeats this. Change both.
    """
    if entry.step_id is None:
        return None
    for step in live_steps:
        if step.id == entry.step_id:
            return step
    replacements = [
        step
        for step in live_steps
        if step.item_id == entry.item_id and (not step.done or step.updated_at > plan.updated_at)
    ]
    return min(replacements, key=lambda step: (step.order, step.id), default=None)


async def _load_next_steps(
    session: AsyncSession, user_id: UUID, item_ids: Collection[UUID]
) -> dict[UUID, OpenStep]:
    statement = (
        select(_step.item_id, _step.id, _step.text, _step.minutes)
        .distinct(_step.item_id)
        .where(
            is_owned_by(NextStepRow, user_id),
            is_any_of(col(NextStepRow.item_id), item_ids),
            _step.deleted_at.is_(None),
            ~_step.done,
        )
        .order_by(_step.item_id, _step.order, _step.id)
    )
    connection = await session.connection()
    return {item_id: OpenStep(*fields) for item_id, *fields in await connection.execute(statement)}
