"""Removes the content of records that were deleted more than 30 days ago."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, union
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from meantime.clock import get_current_time
from meantime.errors import ApiError
from meantime.records import models
from meantime.records.schemas import PurgedRecord
from meantime.records.storage import is_any_of, lock_user, store_records

RETENTION = timedelta(days=30)

_DELETABLE_MODELS = (
    models.ItemRow,
    models.NextStepRow,
    models.CategoryRow,
    models.PlaceRow,
    models.CaptureRow,
)


async def purge_deleted_records(session: AsyncSession) -> None:
    """Replace each expired record with a `PurgedRecord`, in one transaction per user."""
    cutoff = get_current_time() - RETENTION
    owners = union(
        *(
            select(model.user_id).where(col(model.deleted_at) < cutoff)
            for model in _DELETABLE_MODELS
        )
    )
    connection = await session.connection()
    for user_id in (await connection.scalars(owners)).all():
        try:
            await lock_user(session, user_id)
        except ApiError:
            continue  # The account was deleted in the meantime.
        await _purge_user_records(session, user_id, cutoff)
        await session.commit()


async def _purge_user_records(session: AsyncSession, user_id: UUID, cutoff: datetime) -> None:
    deletion_times: dict[UUID, datetime] = {}
    for model in _DELETABLE_MODELS:
        deleted_rows = await session.exec(
            delete(model)
            .where(models.is_owned_by(model, user_id), col(model.deleted_at) < cutoff)
            .returning(col(model.id), col(model.deleted_at))
        )
        deletion_times.update(deleted_rows.tuples().all())

    step = models.NextStepRow
    orphaned_steps = await session.exec(
        delete(step)
        .where(models.is_owned_by(step, user_id), is_any_of(col(step.item_id), deletion_times))
        .returning(col(step.id), col(step.item_id))
    )
    for step_id, item_id in orphaned_steps:
        deletion_times[step_id] = deletion_times[item_id]

    # A sort result has its capture's id, so the capture's purged record stands for both.
    result = models.SortResultRow
    await session.exec(
        delete(result).where(
            models.is_owned_by(result, user_id), is_any_of(col(result.id), deletion_times)
        )
    )

    purged_records = [
        PurgedRecord(id=record_id, deleted_at=deleted_at)
        for record_id, deleted_at in deletion_times.items()
    ]
    await store_records(session, user_id, models.PurgedRecordRow, purged_records)
