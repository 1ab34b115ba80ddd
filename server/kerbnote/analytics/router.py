from uuid import UUID

from fastapi import APIRouter

from kerbnote.access.service import get_management_grant
from kerbnote.analytics.schemas import Analytics
from kerbnote.analytics.service import compute_analytics
from kerbnote.auth.dependencies import CurrentUser
from kerbnote.core.dependencies import RequestUnitOfWork

router = APIRouter(tags=["analytics"])


@router.get("/vehicles/{vehicle_id}/analytics")
async def get_analytics(vehicle_id: UUID, user: CurrentUser, uow: RequestUnitOfWork) -> Analytics:
    """Count the last 30 days' scans and alerts, without test alerts and blocked scanners."""
    grant = await get_management_grant(uow, user=user, vehicle_id=vehicle_id)
    return await compute_analytics(uow, grant=grant)
