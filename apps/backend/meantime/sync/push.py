"""Stores the records that a device pushes."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from meantime.accounts.models import UserRow
from meantime.accounts.schemas import UserInput
from meantime.clock import get_current_time
from meantime.notices import publish_change
from meantime.records import models
from meantime.records.schemas import NextStepInput, PurgedRecord, SyncedRecord
from meantime.records.storage import is_any_of, load_records, lock_user, store_records
from meantime.sync.conflicts import resolve_conflict
from meantime.sync.schemas import (
    InvalidRecord,
    PushRequest,
    PushResponse,
    RejectedRecord,
    RejectionCode,
)

MAX_CLOCK_SKEW = timedelta(minutes=1)


async def apply_push(session: AsyncSession, user_id: UUID, push: PushRequest) -> PushResponse:
    """Store every acceptable record of `push` in one transaction, and list the others."""
    user = await lock_user(session, user_id)
    now = get_current_time()
    rejected_records: list[RejectedRecord] = []

    for model, pushed_records in _group_records_by_model(push).items():
        accepted_records: list[SyncedRecord] = []
        for record in pushed_records:
            if code := _get_rejection_code(record, now):
                rejected_records.append(RejectedRecord(id=str(record.id), code=code))
            elif isinstance(record, SyncedRecord):
                accepted_records.append(record)
        await _merge_records(session, user_id, model, accepted_records)

    if push.user is not None:
        if code := _get_rejection_code(push.user, now):
            rejected_records.append(RejectedRecord(id=str(user_id), code=code))
        elif isinstance(push.user, UserInput):
            await _merge_settings(session, user, push.user)

    await session.commit()
    return PushResponse(rejected_records=rejected_records, server_time=get_current_time())


def _group_records_by_model(
    push: PushRequest,
) -> dict[type[models.StoredRow], Sequence[SyncedRecord | InvalidRecord]]:
    return {
        models.CategoryRow: push.categories,
        models.PlaceRow: push.places,
        models.ItemRow: push.items,
        models.NextStepRow: push.steps,
        models.CaptureRow: push.captures,
        models.PickEventRow: push.pick_events,
    }


def _get_rejection_code(
    record: SyncedRecord | UserInput | InvalidRecord, now: datetime
) -> RejectionCode | None:
    if isinstance(record, InvalidRecord):
        return RejectionCode.INVALID_RECORD
    if record.updated_at > now + MAX_CLOCK_SKEW:
        return RejectionCode.FUTURE_TIMESTAMP
    return None


async def _merge_records(
    session: AsyncSession,
    user_id: UUID,
    model: type[models.StoredRow],
    pushed_records: list[SyncedRecord],
) -> None:
    """Store the winning version of each record, unless it was pushed exactly as it is stored.

    A stored version that wins is stored again, so that the losing device pulls it.
    """
    if not pushed_records:
        return
    purged_ids = await _republish_purged_records(session, user_id, pushed_records)
    has_pushed_id = is_any_of(col(model.id), [record.id for record in pushed_records])
    schema = type(pushed_records[0])
    stored_records = await load_records(session, user_id, model, schema, has_pushed_id)
    stored_by_id = {record.id: record for record in stored_records}

    winners_by_id: dict[UUID, SyncedRecord] = {}
    for pushed in pushed_records:
        current = winners_by_id.get(pushed.id) or stored_by_id.get(pushed.id)
        if pushed.id in purged_ids:
            continue
        if current is None:
            winners_by_id[pushed.id] = pushed
        elif dict(current) != dict(pushed):
            winners_by_id[pushed.id] = resolve_conflict(current, pushed)
    await store_records(session, user_id, model, list(winners_by_id.values()))


async def _republish_purged_records(
    session: AsyncSession, user_id: UUID, pushed_records: list[SyncedRecord]
) -> set[UUID]:
    """Return the ids of the pushed records that are purged, and make the next pull list them.

    A step of a purged item counts as purged.
    """
    item_ids_by_step_id = {
        record.id: record.item_id for record in pushed_records if isinstance(record, NextStepInput)
    }
    ids = {record.id for record in pushed_records} | set(item_ids_by_step_id.values())
    has_pushed_id = is_any_of(col(models.PurgedRecordRow.id), ids)
    stored = await load_records(
        session, user_id, models.PurgedRecordRow, PurgedRecord, has_pushed_id
    )
    purged_by_id = {record.id: record for record in stored}
    for step_id, item_id in item_ids_by_step_id.items():
        if item_id in purged_by_id:
            purged_by_id[step_id] = purged_by_id[item_id].model_copy(update={"id": step_id})
    await store_records(session, user_id, models.PurgedRecordRow, list(purged_by_id.values()))
    return set(purged_by_id)


async def _merge_settings(session: AsyncSession, user: UserRow, pushed: UserInput) -> None:
    if pushed.updated_at > user.updated_at:
        user.sqlmodel_update(pushed.model_dump(exclude_none=True))
        await publish_change(session, user.id)
