from fastapi import APIRouter, Request

from kerbnote.accounts.models import User
from kerbnote.accounts.service import describe_account
from kerbnote.auth import service
from kerbnote.auth.dependencies import CurrentPrincipal
from kerbnote.auth.models import UserSession
from kerbnote.auth.schemas import SessionResponse, SignInRequest, SignUpRequest
from kerbnote.auth.sessions import create_session, revoke_sessions
from kerbnote.core.client_address import get_client_address
from kerbnote.core.dependencies import RequestUnitOfWork
from kerbnote.core.runtime import UnitOfWork

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", status_code=201)
async def sign_up(body: SignUpRequest, request: Request, uow: RequestUnitOfWork) -> SessionResponse:
    address = get_client_address(request)
    user = await service.register_user(uow, request=body, client_address=address)
    return await _start_session(uow, user)


@router.post("/signin")
async def sign_in(body: SignInRequest, request: Request, uow: RequestUnitOfWork) -> SessionResponse:
    address = get_client_address(request)
    user = await service.verify_credentials(uow, request=body, client_address=address)
    return await _start_session(uow, user)


@router.post("/signout", status_code=204)
async def sign_out(principal: CurrentPrincipal, uow: RequestUnitOfWork) -> None:
    """Revoke this session and remove the device that it registered."""
    await revoke_sessions(uow, UserSession.id == principal.session_id, user=principal.user)


async def _start_session(uow: UnitOfWork, user: User) -> SessionResponse:
    token = await create_session(uow, user=user)
    return SessionResponse(token=token, user=await describe_account(uow, user=user))
