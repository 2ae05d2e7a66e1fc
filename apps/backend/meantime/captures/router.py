from fastapi import APIRouter

from meantime.accounts.dependencies import CurrentUser
from meantime.captures.schemas import SortRequest, SortResponse, StepsRequest, StepsResponse
from meantime.captures.service import generate_steps, sort_capture_once
from meantime.dependencies import ServicesDep, SessionDep
from meantime.rate_limits import rules
from meantime.rate_limits.dependencies import limit_per_user

router = APIRouter(prefix="/ai", tags=["ai"])


@router.post("/sort", dependencies=[limit_per_user(rules.SORTING)])
async def sort_capture(
    body: SortRequest, user: CurrentUser, session: SessionDep, services: ServicesDep
) -> SortResponse:
    """Propose items for a capture. Repeating a `captureId` returns its stored result, for free."""
    return SortResponse(items=await sort_capture_once(session, services.sorter, user, body))


@router.post("/steps", dependencies=[limit_per_user(rules.STEPS)])
async def suggest_steps(body: StepsRequest, services: ServicesDep) -> StepsResponse:
    """Suggest next steps for one item. This does not count as a sort."""
    return StepsResponse(steps=await generate_steps(services.sorter, body))
