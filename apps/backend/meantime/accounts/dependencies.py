from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from meantime.accounts.models import UserRow
from meantime.accounts.tokens import authenticate_token, create_token_error
from meantime.dependencies import SessionDep, SettingsDep

_bearer_scheme = HTTPBearer(auto_error=False)


async def get_current_user(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
    session: SessionDep,
    settings: SettingsDep,
) -> UserRow:
    if credentials is None:
        raise create_token_error("The Authorization header has no Bearer token.")
    return await authenticate_token(session, settings, credentials.credentials)


CurrentUser = Annotated[UserRow, Depends(get_current_user)]
