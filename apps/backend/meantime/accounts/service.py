"""Creating, linking, recovering and deleting accounts."""

import logging

from sqlalchemy.exc import IntegrityError
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from meantime.accounts import schemas
from meantime.accounts.codes import create_code_error, issue_code, redeem_code
from meantime.accounts.hashing import hash_password, verify_password
from meantime.accounts.models import DeletedAccountRow, UserRow
from meantime.clock import EPOCH, get_current_time
from meantime.default_categories import DEFAULT_CATEGORIES
from meantime.errors import ApiError, ErrorCode
from meantime.mail.contract import Mail, Mailer, MailError
from meantime.notices import publish_change
from meantime.records.models import CategoryRow
from meantime.records.schemas import Category
from meantime.records.storage import lock_user, store_records
from meantime.settings import Settings

logger = logging.getLogger(__name__)


async def create_user(session: AsyncSession, request: schemas.AnonymousAccountRequest) -> UserRow:
    now = get_current_time()
    user = UserRow(
        timezone=request.timezone,
        utc_offset_minutes=request.utc_offset_minutes,
        locale=request.locale,
        created_at=now,
        updated_at=EPOCH,
        last_stored_at=now,
    )
    session.add(user)
    await session.flush()
    categories = [
        Category(
            id=category.id,
            name=category.name,
            color_hex=category.color_hex,
            sort_order=index,
            created_at=EPOCH,
            updated_at=EPOCH,
        )
        for index, category in enumerate(DEFAULT_CATEGORIES)
    ]
    await store_records(session, user.id, CategoryRow, categories)
    await session.commit()
    await session.refresh(user)
    return user


async def find_user_by_email(session: AsyncSession, email: str) -> UserRow | None:
    return (await session.exec(select(UserRow).where(UserRow.email == email))).first()


async def start_link(
    session: AsyncSession,
    settings: Settings,
    mailer: Mailer,
    user: UserRow,
    request: schemas.LinkRequest,
) -> None:
    """Mail a code. Only whoever enters it learns whether the address already has an account."""
    _require_anonymous(user)
    password_hash = await hash_password(settings, request.password)
    mail = await issue_code(session, settings, user.id, "link", request.email, password_hash)
    if not await _deliver_mail(mailer, mail):
        raise ApiError(ErrorCode.MAIL_FAILED, "The mail with the code could not be sent.")


async def complete_link(
    session: AsyncSession, settings: Settings, user: UserRow, code: str
) -> UserRow:
    user = await lock_user(session, user.id)
    _require_anonymous(user)
    link = await redeem_code(session, settings, user, "link", code)
    user.email = link.email
    try:
        await _replace_password(session, user, link.password_hash)
    except IntegrityError:
        raise ApiError(ErrorCode.EMAIL_TAKEN, "The email belongs to another account.") from None
    return user


async def authenticate_credentials(
    session: AsyncSession, settings: Settings, request: schemas.SignInRequest
) -> UserRow:
    user = await find_user_by_email(session, request.email)
    await session.commit()  # Releases the connection while bcrypt runs.
    is_valid = await verify_password(
        settings, request.password, user.password_hash if user else None
    )
    if user is None or not is_valid:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "The email or the password is wrong.")
    return user


async def start_password_reset(
    session: AsyncSession, settings: Settings, mailer: Mailer, email: str
) -> None:
    user = await find_user_by_email(session, email)
    if user is not None:
        mail = await issue_code(session, settings, user.id, "password_reset", email)
        await _deliver_mail(mailer, mail)


async def complete_password_reset(
    session: AsyncSession, settings: Settings, request: schemas.PasswordResetConfirmation
) -> UserRow:
    password_hash = await hash_password(settings, request.password)
    user = await find_user_by_email(session, request.email)
    if user is None:
        raise create_code_error()
    user = await lock_user(session, user.id)
    await redeem_code(session, settings, user, "password_reset", request.code)
    await _replace_password(session, user, password_hash)
    return user


async def delete_user(session: AsyncSession, user: UserRow) -> None:
    """Delete the account. Its tokens then get `account_deleted`, which erases its devices."""
    user = await lock_user(session, user.id)
    session.add(DeletedAccountRow(id=user.id))
    await _delete_user_row(session, user)


async def delete_anonymous_user(session: AsyncSession, user: UserRow) -> None:
    """Delete the account. Its tokens then get `invalid_token`, which erases no device.

    A phone that was restored from a backup of the leaving one may hold the same token.
    """
    user = await lock_user(session, user.id)
    _require_anonymous(user)
    await _delete_user_row(session, user)


async def _delete_user_row(session: AsyncSession, locked_user: UserRow) -> None:
    """Delete the user's row, and with it, by cascade, every row that they own."""
    await session.delete(locked_user)
    await publish_change(session, locked_user.id)
    await session.commit()


async def _deliver_mail(mailer: Mailer, mail: Mail) -> bool:
    """Return whether `mail` was accepted for delivery."""
    try:
        await mailer.send_mail(mail)
    except MailError as error:
        logger.error("A mail was not sent: %s", error)
        return False
    return True


async def _replace_password(
    session: AsyncSession, locked_user: UserRow, password_hash: str | None
) -> None:
    """Commit `password_hash` and revoke all earlier tokens."""
    locked_user.password_hash = password_hash
    locked_user.token_version += 1
    await publish_change(session, locked_user.id)
    await session.commit()


def _require_anonymous(user: UserRow) -> None:
    if not user.is_anonymous:
        raise ApiError(ErrorCode.ALREADY_LINKED, "The account already has an email.")
