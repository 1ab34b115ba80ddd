"""The signed-in user's password, e-mail address and sessions."""

from uuid import UUID

from fastapi import APIRouter

from kerbnote.accounts.schemas import Account
from kerbnote.accounts.service import describe_account
from kerbnote.auth import email_changes, password_changes, signed_in_devices
from kerbnote.auth.dependencies import CurrentPrincipal, CurrentUser
from kerbnote.auth.models import UserSession
from kerbnote.auth.schemas import EmailChange, EmailConfirmation, PasswordChange, SignedInDevicePage
from kerbnote.auth.sessions import revoke_sessions
from kerbnote.core.dependencies import RequestUnitOfWork
from kerbnote.core.pagination import DEFAULT_PAGE_SIZE, CursorParameter, PageSize

router = APIRouter(prefix="/account")


@router.put("/password", status_code=204, tags=["sessions"])
async def change_password(
    body: PasswordChange, principal: CurrentPrincipal, uow: RequestUnitOfWork
) -> None:
    """Set a new password and end the other sessions."""
    await password_changes.change_password(uow, principal=principal, change=body)


@router.put("/email", tags=["account"])
async def change_email(
    body: EmailChange, principal: CurrentPrincipal, uow: RequestUnitOfWork
) -> Account:
    """Set a new, unconfirmed address and send it a confirmation code."""
    await email_changes.change_email(uow, principal=principal, change=body)
    return await describe_account(uow, user=principal.user)


@router.post("/email/confirmation/request", status_code=204, tags=["account"])
async def request_email_confirmation(user: CurrentUser, uow: RequestUnitOfWork) -> None:
    await email_changes.request_confirmation(uow, user=user)


@router.post("/email/confirmation", tags=["account"])
async def confirm_email(
    body: EmailConfirmation, user: CurrentUser, uow: RequestUnitOfWork
) -> Account:
    await email_changes.confirm_email(uow, user=user, code=body.code)
    return await describe_account(uow, user=user)


@router.get("/sessions", tags=["sessions"])
async def list_sessions(
    principal: CurrentPrincipal,
    uow: RequestUnitOfWork,
    cursor: CursorParameter = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> SignedInDevicePage:
    return await signed_in_devices.list_signed_in_devices(
        uow, principal=principal, cursor=cursor, limit=limit
    )


@router.delete("/sessions", status_code=204, tags=["sessions"])
async def revoke_other_sessions(principal: CurrentPrincipal, uow: RequestUnitOfWork) -> None:
    await revoke_sessions(uow, UserSession.id != principal.session_id, user=principal.user)


@router.delete("/sessions/{session_id}", status_code=204, tags=["sessions"])
async def revoke_session(session_id: UUID, user: CurrentUser, uow: RequestUnitOfWork) -> None:
    await signed_in_devices.revoke_session(uow, user=user, session_id=session_id)
