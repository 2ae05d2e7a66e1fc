"""Issues and verifies session tokens."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from meantime.accounts.models import DeletedAccountRow, UserRow
from meantime.clock import get_current_time
from meantime.errors import ApiError, ErrorCode, create_deleted_account_error
from meantime.settings import Settings

ALGORITHM = "HS256"

# Every request runs this query, and `session.get` would build it again each time.
_USER_QUERY = select(UserRow).where(col(UserRow.id) == bindparam("user_id"))


def issue_token(settings: Settings, user: UserRow) -> str:
    """An anonymous user's token has no expiry, because its owner cannot sign in again."""
    claims: dict[str, object] = {"sub": str(user.id), "ver": user.token_version}
    if not user.is_anonymous:
        claims["exp"] = get_current_time() + timedelta(days=settings.token_lifetime_days)
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), ALGORITHM)


async def authenticate_token(session: AsyncSession, settings: Settings, token: str) -> UserRow:
    try:
        # The expiry is checked below, so that a deleted account's expired token says "deleted".
        claims = jwt.decode(
            token,
            settings.jwt_secret.get_secret_value(),
            algorithms=[ALGORITHM],
            options={"verify_exp": False, "require": ["sub", "ver"]},
        )
        user_id = UUID(claims["sub"])
    except (jwt.InvalidTokenError, ValueError):
        raise create_token_error("The token is malformed or has a wrong signature.") from None

    user = (await session.exec(_USER_QUERY, params={"user_id": user_id})).first()
    if user is None and await session.get(DeletedAccountRow, user_id) is not None:
        raise create_deleted_account_error()
    if user is None or claims["ver"] != user.token_version:
        raise create_token_error("The token has been revoked.")
    if "exp" in claims and claims["exp"] <= get_current_time().timestamp():
        raise create_token_error("The token has expired.")
    return user


def create_token_error(message: str) -> ApiError:
    return ApiError(ErrorCode.INVALID_TOKEN, message, {"WWW-Authenticate": "Bearer"})
