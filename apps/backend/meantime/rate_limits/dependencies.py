"""Route dependencies that apply a rate limit: `dependencies=[limit_per_user(rules.STEPS)]`."""

from fastapi import Request, params

from meantime.accounts.dependencies import CurrentUser
from meantime.dependencies import SessionDep, SettingsDep
from meantime.rate_limits.rules import RateLimit
from meantime.rate_limits.service import count_request


def limit_per_user(limit: RateLimit) -> params.Depends:
    async def apply_limit(user: CurrentUser, session: SessionDep, settings: SettingsDep) -> None:
        await count_request(session, settings, limit, str(user.id))

    return params.Depends(apply_limit)


def limit_per_address(limit: RateLimit) -> params.Depends:
    async def apply_limit(request: Request, session: SessionDep, settings: SettingsDep) -> None:
        await count_request(session, settings, limit, request.client.host if request.client else "")

    return params.Depends(apply_limit)
