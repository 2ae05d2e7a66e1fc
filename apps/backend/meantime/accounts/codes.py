"""The six-digit codes that prove access to a mailbox."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from meantime.accounts.hashing import compute_digest
from meantime.accounts.models import CodePurpose, UserRow, VerificationCodeRow
from meantime.accounts.schemas import CODE_LENGTH
from meantime.clock import get_current_time
from meantime.errors import ApiError, ErrorCode
from meantime.mail.contract import Mail
from meantime.records.storage import lock_user
from meantime.settings import Settings

CODE_LIFETIME_MINUTES = 15
MAX_ATTEMPT_COUNT = 5

_MAIL_WORDING: dict[CodePurpose, tuple[str, str]] = {
    "link": ("Confirm your email for Meantime", "confirm your email address"),
    "password_reset": ("Reset your Meantime password", "choose a new password"),
}


async def issue_code(
    session: AsyncSession,
    settings: Settings,
    user_id: UUID,
    purpose: CodePurpose,
    email: str,
    password_hash: str | None = None,
) -> Mail:
    """Commit a new code in place of any earlier one, and return the mail that carries it."""
    code = "".join(secrets.choice("0123456789") for _ in range(CODE_LENGTH))
    await lock_user(session, user_id)
    await session.merge(
        VerificationCodeRow(
            user_id=user_id,
            purpose=purpose,
            code_digest=compute_digest(settings, code),
            email=email,
            password_hash=password_hash,
            attempt_count=0,
            expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )
    await session.commit()
    subject, action = _MAIL_WORDING[purpose]
    text = (
        f"Your code is {code}\n\n"
        f"Enter it in Meantime to {action}.\n"
        f"It works for {CODE_LIFETIME_MINUTES} minutes.\n\n"
        "If you didn't ask for it, you can ignore this email.\n"
    )
    return Mail(to=email, subject=subject, text=text)


async def redeem_code(
    session: AsyncSession, settings: Settings, locked_user: UserRow, purpose: CodePurpose, code: str
) -> VerificationCodeRow:
    """Delete and return the user's code if `code` matches it; otherwise count the attempt."""
    row = await session.get(VerificationCodeRow, {"user_id": locked_user.id, "purpose": purpose})
    if (
        row is None
        or row.expires_at <= get_current_time()
        or row.attempt_count >= MAX_ATTEMPT_COUNT
    ):
        raise create_code_error()
    if not hmac.compare_digest(row.code_digest, compute_digest(settings, code)):
        row.attempt_count += 1
        await session.commit()
        raise create_code_error()
    await session.delete(row)
    return row


def create_code_error() -> ApiError:
    """One error for every cause, so that it does not reveal whether an address has an account."""
    return ApiError(ErrorCode.INVALID_CODE, "The code is wrong, expired or used up.")


async def delete_expired_codes(session: AsyncSession) -> None:
    has_expired = col(VerificationCodeRow.expires_at) < get_current_time()
    await session.exec(delete(VerificationCodeRow).where(has_expired))
    await session.commit()
