from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from kerbnote.accounts.models import User
from kerbnote.auth.sessions import Principal, authenticate_token
from kerbnote.core.dependencies import RequestUnitOfWork
from kerbnote.core.error_handlers import is_database_unavailable
from kerbnote.core.errors import ApiError, ErrorCode

_bearer_scheme = HTTPBearer(auto_error=False)


async def provide_principal(
    uow: RequestUnitOfWork,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
) -> AsyncIterator[Principal]:
    """Authenticate the request, and answer 401 if it fails after its session has ended."""
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "Authorization header has no Bearer token")
    principal = await authenticate_token(uow, credentials.credentials)
    try:
        yield principal
    except Exception as error:
        # A concurrent sign-out or account deletion removes rows that the request relies on.
        if not is_database_unavailable(error):
            await uow.session.rollback()
            await authenticate_token(uow, credentials.credentials)
        raise


CurrentPrincipal = Annotated[Principal, Depends(provide_principal, scope="function")]


async def get_current_user(principal: CurrentPrincipal) -> User:
    return principal.user


CurrentUser = Annotated[User, Depends(get_current_user)]
