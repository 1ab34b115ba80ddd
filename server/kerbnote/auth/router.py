from fastapi import APIRouter, Request

from kerbnote.accounts.models import User
from kerbnote.accounts.service import describe_account
from kerbnote.auth import password_changes, service
from kerbnote.auth.dependencies import CurrentPrincipal
from kerbnote.auth.models import UserSession
from kerbnote.auth.schemas import (
    PasswordReset,
    PasswordResetRequest,
    SessionResponse,
    SignInRequest,
    SignUpRequest,
)
from kerbnote.auth.sessions import create_session, revoke_sessions
from kerbnote.core.client_address import get_client_address
from kerbnote.core.dependencies import RequestUnitOfWork
from kerbnote.core.runtime import UnitOfWork

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", status_code=201)
async def sign_up(body: SignUpRequest, request: Request, uow: RequestUnitOfWork) -> SessionResponse:
    address = get_client_address(request)
    user = await service.register_user(uow, request=body, client_address=address)
    return await _start_session(uow, user, body.device_name)


@router.post("/signin")
async def sign_in(body: SignInRequest, request: Request, uow: RequestUnitOfWork) -> SessionResponse:
    address = get_client_address(request)
    user = await service.verify_credentials(uow, request=body, client_address=address)
    return await _start_session(uow, user, body.device_name)


@router.post("/signout", status_code=204)
async def sign_out(principal: CurrentPrincipal, uow: RequestUnitOfWork) -> None:
    """Revoke this session and remove the device that it registered."""
    await revoke_sessions(uow, UserSession.id == principal.session_id, user=principal.user)


@router.post("/password-reset/request", status_code=204)
async def request_password_reset(
    body: PasswordResetRequest, request: Request, uow: RequestUnitOfWork
) -> None:
    """E-mail a reset code. The response does not reveal whether the address has an account."""
    address = get_client_address(request)
    await password_changes.request_password_reset(uow, email=body.email, client_address=address)


@router.post("/password-reset")
async def reset_password(
    body: PasswordReset, request: Request, uow: RequestUnitOfWork
) -> SessionResponse:
    """Set a new password, end every session and start a new one."""
    address = get_client_address(request)
    user = await password_changes.reset_password(uow, reset=body, client_address=address)
    return await _start_session(uow, user, body.device_name)


async def _start_session(uow: UnitOfWork, user: User, device_name: str | None) -> SessionResponse:
    token = await create_session(uow, user=user, device_name=device_name)
    return SessionResponse(token=token, user=await describe_account(uow, user=user))
