"""One alert with its timeline."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select

from kerbnote.access.service import VehicleGrant, find_vehicle_grant
from kerbnote.accounts.models import User
from kerbnote.alerts.models import Alert
from kerbnote.alerts.presentation import present_alert
from kerbnote.alerts.reminders import MAX_REMINDER_COUNT
from kerbnote.alerts.schemas import Actor, AlertDetail, Delivery, DeliveryState
from kerbnote.blocks.service import is_scanner_blocked
from kerbnote.core.errors import NotFoundError
from kerbnote.core.runtime import UnitOfWork
from kerbnote.push.models import PushDelivery, PushKind, PushState

# The first state that any device has describes the delivery.
_DELIVERY_STATES = {
    PushState.ACCEPTED: DeliveryState.SENT,
    PushState.PENDING: DeliveryState.SENDING,
    PushState.FAILED: DeliveryState.FAILED,
    PushState.SUPPRESSED: DeliveryState.QUIET_HOURS,
}


@dataclass(frozen=True)
class AlertAccess:
    alert: Alert
    user: User
    grant: VehicleGrant


async def get_alert_access(
    uow: UnitOfWork, *, user: User, alert_id: UUID, for_update: bool = False
) -> AlertAccess:
    lock = {"key_share": True} if for_update else None
    alert = await uow.session.get(Alert, alert_id, with_for_update=lock)
    if alert and not alert.is_hidden:
        grant = await find_vehicle_grant(uow, user=user, vehicle_id=alert.vehicle_id)
        if grant and grant.since <= alert.created_at:
            return AlertAccess(alert, user, grant)
    raise NotFoundError("alert", alert_id)


async def describe_alert(uow: UnitOfWork, access: AlertAccess) -> AlertDetail:
    alert, grant = access.alert, access.grant
    summary = present_alert(alert, grant.vehicle.nickname, access.user.language, uow.now)
    can_block = grant.role.can_manage and not alert.is_test
    return AlertDetail(
        **dict(summary),
        delivery=await _summarize_delivery(uow, alert.id),
        max_reminder_count=MAX_REMINDER_COUNT,
        acknowledged_by=await _find_actor(uow, alert.acknowledged_by_id),
        replied_by=await _find_actor(uow, alert.replied_by_id),
        resolved_by=await _find_actor(uow, alert.resolved_by_id),
        can_block=can_block,
        is_blocked=can_block and await is_scanner_blocked(uow, alert=alert),
        server_time=uow.now,
    )


async def _summarize_delivery(uow: UnitOfWork, alert_id: UUID) -> Delivery:
    rows = await uow.session.execute(
        select(PushDelivery.state, func.count(), func.min(PushDelivery.finished_at))
        .where(PushDelivery.alert_id == alert_id, PushDelivery.kind == PushKind.ALERT)
        .group_by(PushDelivery.state)
    )
    totals = {state: (count, finished_at) for state, count, finished_at in rows}
    state = next(
        (state for push_state, state in _DELIVERY_STATES.items() if push_state in totals),
        DeliveryState.NO_DEVICES,
    )
    device_count, sent_at = totals.get(PushState.ACCEPTED, (0, None))
    return Delivery(state=state, device_count=device_count, sent_at=sent_at)


async def _find_actor(uow: UnitOfWork, user_id: UUID | None) -> Actor | None:
    user = await uow.session.get(User, user_id) if user_id else None
    return Actor(id=user.id, name=user.name) if user and not user.deleted_at else None
