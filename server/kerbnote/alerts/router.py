from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from kerbnote.alerts import actions, inbox, self_test
from kerbnote.alerts.detail import AlertAccess, describe_alert, get_alert_access
from kerbnote.alerts.enums import AlertStatus
from kerbnote.alerts.schemas import (
    AlertDetail,
    AlertPage,
    ReplyRequest,
    TestAlertRequest,
    UnreadCount,
)
from kerbnote.auth.dependencies import CurrentUser
from kerbnote.blocks import service as blocks
from kerbnote.core.dependencies import RequestUnitOfWork
from kerbnote.core.pagination import DEFAULT_PAGE_SIZE, CursorParameter, PageSize

router = APIRouter(prefix="/alerts", tags=["alerts"])


async def _lock_alert(alert_id: UUID, user: CurrentUser, uow: RequestUnitOfWork) -> AlertAccess:
    return await get_alert_access(uow, user=user, alert_id=alert_id, for_update=True)


LockedAlert = Annotated[AlertAccess, Depends(_lock_alert)]


@router.get("")
async def list_alerts(
    user: CurrentUser,
    uow: RequestUnitOfWork,
    vehicle_id: Annotated[UUID | None, Query(alias="vehicleId")] = None,
    status: AlertStatus | None = None,
    cursor: CursorParameter = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> AlertPage:
    return await inbox.list_alerts(
        uow, user=user, vehicle_id=vehicle_id, status=status, cursor=cursor, limit=limit
    )


@router.get("/unread-count")
async def get_unread_count(user: CurrentUser, uow: RequestUnitOfWork) -> UnreadCount:
    return UnreadCount(count=await inbox.count_unread_alerts(uow, user=user))


@router.post("/test", status_code=201)
async def send_test_alert(
    body: TestAlertRequest, user: CurrentUser, uow: RequestUnitOfWork
) -> AlertDetail:
    """Raise an alert that reaches everyone a real one would, marked as a test."""
    alert_id = await self_test.send_test_alert(uow, user=user, request=body)
    return await describe_alert(uow, await get_alert_access(uow, user=user, alert_id=alert_id))


@router.get("/{alert_id}")
async def get_alert(alert_id: UUID, user: CurrentUser, uow: RequestUnitOfWork) -> AlertDetail:
    return await describe_alert(uow, await get_alert_access(uow, user=user, alert_id=alert_id))


@router.post("/{alert_id}/acknowledge")
async def acknowledge_alert(access: LockedAlert, uow: RequestUnitOfWork) -> AlertDetail:
    await actions.acknowledge_alert(uow, access)
    return await describe_alert(uow, access)


@router.post("/{alert_id}/reply")
async def reply_to_alert(
    body: ReplyRequest, access: LockedAlert, uow: RequestUnitOfWork
) -> AlertDetail:
    await actions.reply_to_alert(uow, access, body)
    return await describe_alert(uow, access)


@router.post("/{alert_id}/resolve")
async def resolve_alert(access: LockedAlert, uow: RequestUnitOfWork) -> AlertDetail:
    await actions.resolve_alert(uow, access)
    return await describe_alert(uow, access)


@router.post("/{alert_id}/block")
async def block_scanner(access: LockedAlert, uow: RequestUnitOfWork) -> AlertDetail:
    await blocks.block_scanner(uow, alert=access.alert, grant=access.grant)
    return await describe_alert(uow, access)


@router.post("/{alert_id}/unblock")
async def unblock_scanner(access: LockedAlert, uow: RequestUnitOfWork) -> AlertDetail:
    await blocks.unblock_scanner(uow, alert=access.alert, grant=access.grant)
    return await describe_alert(uow, access)
