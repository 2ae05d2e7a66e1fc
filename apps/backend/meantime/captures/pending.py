"""The worker's side of sorting: captures that were made offline."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import or_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from meantime.accounts.models import UserRow
from meantime.captures.schemas import SortRequest
from meantime.captures.service import sort_capture_once
from meantime.clock import EPOCH, get_current_time
from meantime.database import UNAVAILABLE_ERRORS, SessionFactory
from meantime.errors import ApiError, ErrorCode
from meantime.records.models import CaptureRow, ItemRow, NextStepRow, PurgedRecordRow
from meantime.records.schemas import Capture, Item, NextStep, Proposal
from meantime.records.storage import find_stored_ids, load_records, lock_user, store_records
from meantime.sorting.contract import Sorter

logger = logging.getLogger(__name__)

NOTHING_FOUND = "nothing_found"
_SMALLEST_CLIENT_TIME_STEP = timedelta(milliseconds=1)


async def sort_pending_captures(
    session_factory: SessionFactory, sorter: Sorter, lease_duration: timedelta
) -> None:
    """Sort pending captures one at a time until none can be claimed."""
    while True:
        async with session_factory() as session:
            claim = await _claim_capture(session, lease_duration)
            if claim is None:
                return
            try:
                await _process_capture(session, sorter, *claim)
            except ApiError as error:
                # Over the free limit, the capture stays pending and is claimed again later.
                logger.debug("A pending capture was not sorted: %s", error.code)


async def _claim_capture(
    session: AsyncSession, lease_duration: timedelta
) -> tuple[CaptureRow, UserRow] | None:
    """Lease the oldest pending capture. If this worker dies, the lease expires."""
    now = get_current_time()
    leased_until = col(CaptureRow.leased_until)
    result = await session.exec(
        select(CaptureRow, UserRow)
        .join(UserRow)
        .where(CaptureRow.state == "pending", col(CaptureRow.deleted_at).is_(None))
        .where(or_(leased_until.is_(None), leased_until <= now))
        # Retries come last, so captures over the limit never delay new ones.
        .order_by(leased_until.nulls_first(), col(CaptureRow.stored_at))
        .limit(1)
        .with_for_update(of=CaptureRow, skip_locked=True)
    )
    claim = result.first()
    if claim is not None:
        claim[0].leased_until = now + lease_duration
        await session.commit()
    return claim


async def _process_capture(
    session: AsyncSession, sorter: Sorter, capture: CaptureRow, user: UserRow
) -> None:
    user_id, capture_id = user.id, capture.id
    request = SortRequest(
        text=capture.raw_text,
        timezone=user.timezone,
        utc_offset_minutes=user.utc_offset_minutes,
        usual_gap_minutes=user.usual_gap_minutes,
        locale=user.locale,
        capture_id=capture_id,
        captured_at=capture.created_at,
    )
    try:
        proposals = await sort_capture_once(session, sorter, user, request)
    except UNAVAILABLE_ERRORS:
        raise
    except ApiError as error:
        if error.code != ErrorCode.SORTING_FAILED:
            raise
        await _finish_capture(session, user_id, capture_id, [], ErrorCode.SORTING_FAILED)
    except Exception:
        # Left pending, a capture that crashes the sorter would be retried forever.
        logger.exception("Sorting capture %s raised an unexpected error", capture_id)
        await session.rollback()
        await _finish_capture(session, user_id, capture_id, [], ErrorCode.SORTING_FAILED)
    else:
        error_message = None if proposals else NOTHING_FOUND
        await _finish_capture(session, user_id, capture_id, proposals, error_message)


async def _finish_capture(
    session: AsyncSession,
    user_id: UUID,
    capture_id: UUID,
    proposals: list[Proposal],
    error_message: str | None,
) -> None:
    """Save the proposals and the capture's new state, unless the user has acted on it since."""
    await lock_user(session, user_id)
    captures = await load_records(
        session,
        user_id,
        CaptureRow,
        Capture,
        col(CaptureRow.id) == capture_id,
        col(CaptureRow.state) == "pending",
        col(CaptureRow.deleted_at).is_(None),
    )
    if not captures:
        return
    capture = captures[0]
    await _save_proposals(session, user_id, capture_id, proposals)
    capture.state = "failed" if error_message else "sorted"
    capture.error_message = error_message
    # Just newer than the pending version, so that a deletion made offline still wins.
    capture.updated_at += _SMALLEST_CLIENT_TIME_STEP
    await store_records(session, user_id, CaptureRow, [capture])
    await session.commit()


async def _save_proposals(
    session: AsyncSession, user_id: UUID, capture_id: UUID, proposals: list[Proposal]
) -> None:
    """Insert each proposal that the user has not saved, with a stamp older than any edit."""
    ids = [proposal.id for proposal in proposals]
    ids += [step.id for proposal in proposals for step in proposal.steps]
    known_ids: set[UUID] = set()
    for model in (ItemRow, NextStepRow, PurgedRecordRow):
        known_ids |= await find_stored_ids(session, user_id, model, ids)
    new_proposals = [proposal for proposal in proposals if proposal.id not in known_ids]

    now = get_current_time()
    stamps = {"created_at": now, "updated_at": EPOCH}
    # One millisecond apart, so that the app lists the items in the order of the text.
    items = [
        Item.model_validate(
            {
                **proposal.model_dump(),
                **stamps,
                "created_at": now + timedelta(milliseconds=index),
                "capture_id": capture_id,
            }
        )
        for index, proposal in enumerate(new_proposals)
    ]
    steps = [
        NextStep.model_validate(
            {**dict(step), **stamps, "item_id": proposal.id, "order": index, "ai_generated": True}
        )
        for proposal in new_proposals
        for index, step in enumerate(proposal.steps)
        if step.id not in known_ids
    ]
    await store_records(session, user_id, ItemRow, items)
    await store_records(session, user_id, NextStepRow, steps)
