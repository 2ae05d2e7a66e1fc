from fastapi import APIRouter

from meantime.accounts.dependencies import CurrentUser
from meantime.dependencies import ServicesDep, SessionDep
from meantime.planning.service import get_or_create_plan
from meantime.rate_limits import rules
from meantime.rate_limits.dependencies import limit_per_user
from meantime.records.schemas import DailyPlan
from meantime.schema_types import Schema

router = APIRouter(prefix="/ai", tags=["ai"])


class PlanRequest(Schema):
    regenerate: bool = False


@router.post("/plan", dependencies=[limit_per_user(rules.PLANNING)])
async def create_plan(
    body: PlanRequest, user: CurrentUser, session: SessionDep, services: ServicesDep
) -> DailyPlan:
    """Return today's plan, making it if there is none or if `regenerate` is set."""
    return await get_or_create_plan(session, services.planner, user, regenerate=body.regenerate)
