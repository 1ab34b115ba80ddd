from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from kerbnote.accounts.models import User
from kerbnote.auth.sessions import Principal, authenticate_token
from kerbnote.core.dependencies import RequestUnitOfWork
from kerbnote.core.errors import ApiError, ErrorCode

_bearer_scheme = HTTPBearer(auto_error=False)


async def get_principal(
    uow: RequestUnitOfWork,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
) -> Principal:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "Authorization header has no Bearer token")
    return await authenticate_token(uow, credentials.credentials)


CurrentPrincipal = Annotated[Principal, Depends(get_principal)]


async def get_current_user(principal: CurrentPrincipal) -> User:
    return principal.user


CurrentUser = Annotated[User, Depends(get_current_user)]
