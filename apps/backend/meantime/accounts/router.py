from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks

from meantime.accounts import schemas, service
from meantime.accounts.dependencies import CurrentUser
from meantime.accounts.models import UserRow
from meantime.accounts.tokens import issue_token
from meantime.dependencies import ContextDep, ServicesDep, SessionDep, SettingsDep
from meantime.rate_limits import rules
from meantime.rate_limits.dependencies import limit_per_address
from meantime.rate_limits.service import count_request
from meantime.settings import Settings

router = APIRouter(tags=["accounts"])


@router.post("/auth/anonymous", dependencies=[limit_per_address(rules.ACCOUNT_CREATION)])
async def create_anonymous_account(
    body: schemas.AnonymousAccountRequest, session: SessionDep, settings: SettingsDep
) -> schemas.AuthResponse:
    return _build_auth_response(settings, await service.create_user(session, body))


@router.post(
    "/auth/link",
    status_code=HTTPStatus.NO_CONTENT,
    dependencies=[limit_per_address(rules.CODE_REQUESTS_FROM_ADDRESS)],
)
async def request_link(
    body: schemas.LinkRequest,
    user: CurrentUser,
    session: SessionDep,
    settings: SettingsDep,
    services: ServicesDep,
) -> None:
    """Mail a six-digit code. The email and password take effect when it is confirmed."""
    await count_request(session, settings, rules.CODE_REQUESTS_FOR_EMAIL, body.email)
    await service.start_link(session, settings, services.mailer, user, body)


@router.post("/auth/link/confirm", dependencies=[limit_per_address(rules.CODE_ENTRY)])
async def confirm_link(
    body: schemas.LinkConfirmation, user: CurrentUser, session: SessionDep, settings: SettingsDep
) -> schemas.AuthResponse:
    """Link the email and revoke earlier tokens, or answer `invalid_code` or `email_taken`."""
    linked_user = await service.complete_link(session, settings, user, body.code)
    return _build_auth_response(settings, linked_user)


@router.post("/auth/sign-in", dependencies=[limit_per_address(rules.SIGN_IN_FROM_ADDRESS)])
async def sign_in(
    body: schemas.SignInRequest, session: SessionDep, settings: SettingsDep
) -> schemas.AuthResponse:
    await count_request(session, settings, rules.SIGN_IN_FOR_EMAIL, body.email)
    user = await service.authenticate_credentials(session, settings, body)
    return _build_auth_response(settings, user)


@router.post("/auth/refresh")
async def refresh_token(user: CurrentUser, settings: SettingsDep) -> schemas.AuthResponse:
    """Exchange a valid token for one with a new expiry."""
    return _build_auth_response(settings, user)


@router.post(
    "/auth/password-reset",
    status_code=HTTPStatus.NO_CONTENT,
    dependencies=[limit_per_address(rules.CODE_REQUESTS_FROM_ADDRESS)],
)
async def request_password_reset(
    body: schemas.PasswordResetRequest,
    session: SessionDep,
    context: ContextDep,
    background_tasks: BackgroundTasks,
) -> None:
    """Mail a six-digit code if the email has an account. The response is the same either way."""
    await count_request(session, context.settings, rules.CODE_REQUESTS_FOR_EMAIL, body.email)

    async def start_reset() -> None:
        async with context.session_factory() as background_session:
            await service.start_password_reset(
                background_session, context.settings, context.services.mailer, body.email
            )

    # Running after the response keeps its timing independent of whether the account exists.
    background_tasks.add_task(start_reset)


@router.post("/auth/password-reset/confirm", dependencies=[limit_per_address(rules.CODE_ENTRY)])
async def confirm_password_reset(
    body: schemas.PasswordResetConfirmation, session: SessionDep, settings: SettingsDep
) -> schemas.AuthResponse:
    """Set the password, revoke earlier tokens and sign in."""
    user = await service.complete_password_reset(session, settings, body)
    return _build_auth_response(settings, user)


@router.delete("/account", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(user: CurrentUser, session: SessionDep) -> None:
    await service.delete_user(session, user)


@router.delete("/account/anonymous", status_code=HTTPStatus.NO_CONTENT)
async def delete_anonymous_account(user: CurrentUser, session: SessionDep) -> None:
    """Delete an account that its device has left, or answer `already_linked` if it has an email."""
    await service.delete_anonymous_user(session, user)


def _build_auth_response(settings: Settings, user: UserRow) -> schemas.AuthResponse:
    return schemas.AuthResponse(
        token=issue_token(settings, user),
        user=schemas.User.model_validate(user, from_attributes=True),
    )
