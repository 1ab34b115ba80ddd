from fastapi import APIRouter

from kerbnote.accounts import deletion, export, service
from kerbnote.accounts.export_schemas import AccountExport
from kerbnote.accounts.schemas import Account, AccountUpdate, DeletionImpact
from kerbnote.auth.dependencies import CurrentUser
from kerbnote.core.dependencies import RequestUnitOfWork

router = APIRouter(prefix="/account")


@router.get("", tags=["account"])
async def get_account(user: CurrentUser, uow: RequestUnitOfWork) -> Account:
    return await service.describe_account(uow, user=user)


@router.patch("", tags=["account"])
async def update_account(body: AccountUpdate, user: CurrentUser, uow: RequestUnitOfWork) -> Account:
    await service.update_account(uow, user=user, update=body)
    return await service.describe_account(uow, user=user)


@router.post("/export", tags=["account_data"])
async def export_account(user: CurrentUser, uow: RequestUnitOfWork) -> AccountExport:
    return await export.export_account(uow, user=user)


@router.get("/deletion-impact", tags=["account_data"])
async def get_deletion_impact(user: CurrentUser, uow: RequestUnitOfWork) -> DeletionImpact:
    return await deletion.measure_deletion_impact(uow, user=user)


@router.delete("", status_code=204, tags=["account_deletion"])
async def delete_account(user: CurrentUser, uow: RequestUnitOfWork) -> None:
    """Erase the account's personal data now, and its alerts, scans and blocks after 30 days."""
    await deletion.delete_account(uow, user=user)
