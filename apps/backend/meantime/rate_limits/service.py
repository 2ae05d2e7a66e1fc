"""Fixed-window counters in PostgreSQL, so that a limit holds across all API processes."""

import math

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from meantime.accounts.hashing import compute_digest
from meantime.clock import get_current_time
from meantime.errors import ApiError, ErrorCode
from meantime.rate_limits.models import RateLimitWindowRow
from meantime.rate_limits.rules import RateLimit
from meantime.settings import Settings


async def count_request(
    session: AsyncSession, settings: Settings, limit: RateLimit, subject: str
) -> None:
    """Count one request by `subject`, and raise `rate_limited` if it exceeds `limit`.

    This commits, so a request that fails later still counts, and the connection is released.
    """
    now = get_current_time()
    stored_count = col(RateLimitWindowRow.request_count)
    stored_expiry = col(RateLimitWindowRow.expires_at)
    result = await session.exec(
        insert(RateLimitWindowRow)
        .values(
            key_digest=compute_digest(settings, f"{limit.name}:{subject}"),
            request_count=1,
            expires_at=now + limit.window,
        )
        .on_conflict_do_update(
            index_elements=["key_digest"],
            set_={
                "request_count": case((stored_expiry > now, stored_count + 1), else_=1),
                "expires_at": case((stored_expiry > now, stored_expiry), else_=now + limit.window),
            },
        )
        .returning(stored_count, stored_expiry)
    )
    request_count, expires_at = result.one()
    await session.commit()

    if request_count > limit.max_request_count * settings.rate_limit_multiplier:
        wait_seconds = math.ceil((expires_at - now).total_seconds())
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"Too many requests; retry in {wait_seconds} seconds.",
            {"Retry-After": str(wait_seconds)},
        )


async def delete_expired_windows(session: AsyncSession) -> None:
    has_expired = col(RateLimitWindowRow.expires_at) < get_current_time()
    await session.exec(delete(RateLimitWindowRow).where(has_expired))
    await session.commit()
