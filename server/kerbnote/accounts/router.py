from fastapi import APIRouter

from kerbnote.accounts import service
from kerbnote.accounts.schemas import Account, AccountUpdate
from kerbnote.auth.dependencies import CurrentUser
from kerbnote.core.dependencies import RequestUnitOfWork

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
async def get_account(user: CurrentUser, uow: RequestUnitOfWork) -> Account:
    return await service.describe_account(uow, user=user)


@router.patch("")
async def update_account(body: AccountUpdate, user: CurrentUser, uow: RequestUnitOfWork) -> Account:
    service.update_account(user=user, update=body)
    return await service.describe_account(uow, user=user)
