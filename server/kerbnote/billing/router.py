from fastapi import APIRouter

from kerbnote.auth.dependencies import CurrentUser
from kerbnote.billing import queries, service
from kerbnote.billing.schemas import BillingStatus, ReceiptVerification
from kerbnote.core.dependencies import RequestUnitOfWork

router = APIRouter(prefix="/billing", tags=["billing"])


@router.get("")
async def get_billing_status(user: CurrentUser, uow: RequestUnitOfWork) -> BillingStatus:
    return await queries.describe_billing_status(uow, user=user)


@router.post("/verify")
async def verify_receipt(
    body: ReceiptVerification, user: CurrentUser, uow: RequestUnitOfWork
) -> BillingStatus:
    """Ask the store for the receipt's state and apply it. Repeating the request is harmless."""
    await service.verify_receipt(
        uow, user=user, provider=body.billing_provider, receipt=body.receipt
    )
    return await queries.describe_billing_status(uow, user=user)
