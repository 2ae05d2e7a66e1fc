"""The sorting service that both the API and the worker call."""

import logging
from collections.abc import Sequence
from uuid import UUID, uuid4, uuid5

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from meantime.accounts.models import UserRow
from meantime.billing.service import consume_sort, load_billing_status, require_sort_allowance
from meantime.captures.schemas import SortRequest, StepsRequest, SuggestedStep
from meantime.captures.sort_input import load_sort_input
from meantime.clock import get_current_time
from meantime.errors import ApiError, ErrorCode
from meantime.records.models import SortResultRow
from meantime.records.schemas import Proposal, ProposalStep, SortResult
from meantime.records.storage import load_records, lock_user, store_records
from meantime.sorting.contract import SortedItem, Sorter, SortingError, StepsInput

logger = logging.getLogger(__name__)


async def sort_capture_once(
    session: AsyncSession, sorter: Sorter, user: UserRow, request: SortRequest
) -> list[Proposal]:
    """Return the capture's proposals. However often this runs, a capture is counted once.

    A request without `capture_id` has no capture to review later, so its result is not stored.
    """
    # Usage is read first: if a concurrent sort of this capture used the last free sort, the second
    # read then finds its result.
    usage, entitlement = await load_billing_status(session, user)
    if stored_result := await _find_result(session, user.id, request.capture_id):
        return stored_result.items
    require_sort_allowance(usage, entitlement)

    sort_input = await load_sort_input(session, user.id, request)
    await session.commit()  # Releases the connection while the sorter runs.
    try:
        sorted_items = await sorter.sort_capture(sort_input)
    except SortingError as error:
        raise _report_sorting_failure(error) from None
    if not sorted_items:
        return []

    user = await lock_user(session, user.id)
    if stored_result := await _find_result(session, user.id, request.capture_id):
        return stored_result.items
    await consume_sort(session, user)
    proposals = _build_proposals(request.capture_id or uuid4(), sorted_items)
    if request.capture_id is not None:
        await _store_result(session, user.id, request.capture_id, proposals)
    await session.commit()
    return proposals


async def generate_steps(sorter: Sorter, request: StepsRequest) -> list[SuggestedStep]:
    try:
        steps = await sorter.suggest_steps(StepsInput(**request.model_dump()))
    except SortingError as error:
        raise _report_sorting_failure(error) from None
    return [SuggestedStep(text=step.text, minutes=step.minutes) for step in steps]


async def _find_result(
    session: AsyncSession, user_id: UUID, capture_id: UUID | None
) -> SortResult | None:
    if capture_id is None:
        return None
    results = await load_records(
        session, user_id, SortResultRow, SortResult, col(SortResultRow.id) == capture_id
    )
    return results[0] if results else None


async def _store_result(
    session: AsyncSession, user_id: UUID, capture_id: UUID, proposals: list[Proposal]
) -> None:
    now = get_current_time()
    result = SortResult(
        id=capture_id, capture_id=capture_id, items=proposals, created_at=now, updated_at=now
    )
    await store_records(session, user_id, SortResultRow, [result])


def _build_proposals(capture_id: UUID, sorted_items: Sequence[SortedItem]) -> list[Proposal]:
    item_ids = [uuid5(capture_id, f"item:{index}") for index in range(len(sorted_items))]
    return [
        Proposal(
            id=item_id,
            kind=item.kind,
            title=item.title,
            notes=item.notes,
            category_id=item.category_id,
            priority=item.priority,
            estimated_minutes=item.estimated_minutes,
            energy=item.energy,
            place_id=item.place_id,
            parent_id=None if item.parent_index is None else item_ids[item.parent_index],
            deadline=item.deadline,
            deadline_date=item.deadline_date,
            postponed_until=item.postponed_until,
            duplicate_of_id=item.duplicate_of_id,
            steps=[
                ProposalStep(
                    id=uuid5(item_id, f"step:{index}"), text=step.text, minutes=step.minutes
                )
                for index, step in enumerate(item.steps)
            ],
        )
        for item_id, item in zip(item_ids, sorted_items, strict=True)
    ]


def _report_sorting_failure(error: SortingError) -> ApiError:
    logger.warning("The sorter failed: %s", error)
    return ApiError(ErrorCode.SORTING_FAILED, "The sorter produced no usable result.")
