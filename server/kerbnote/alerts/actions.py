"""Answers to an alert. The status only moves forward, and repeating an action changes nothing."""

from kerbnote.access.service import list_viewer_ids
from kerbnote.alerts.detail import AlertAccess
from kerbnote.alerts.enums import AlertStatus
from kerbnote.alerts.events import publish_alert_event
from kerbnote.alerts.models import Alert
from kerbnote.alerts.reminders import stop_reminders
from kerbnote.alerts.schemas import ReplyRequest
from kerbnote.core.errors import NotFoundError
from kerbnote.core.events import EventType
from kerbnote.core.public_text import check_public_text
from kerbnote.core.runtime import UnitOfWork
from kerbnote.quick_replies.models import QuickReply
from kerbnote.tiers.entitlements import Feature, require_feature


async def acknowledge_alert(uow: UnitOfWork, access: AlertAccess) -> None:
    if access.alert.status is AlertStatus.NEW:
        _mark_seen(uow, access)
        await _publish_change(uow, access.alert)


async def reply_to_alert(uow: UnitOfWork, access: AlertAccess, reply: ReplyRequest) -> None:
    """Show the reply to the scanner, in place of an earlier quick reply."""
    alert, user = access.alert, access.user
    text = None
    if reply.quick_reply_id:
        require_feature(user.tier, Feature.CUSTOM_REPLIES)
        quick_reply = await uow.session.get(QuickReply, reply.quick_reply_id)
        if quick_reply is None or quick_reply.user_id != user.id:
            raise NotFoundError("quick_reply", reply.quick_reply_id)
        text = quick_reply.text
        # When it was saved, a recipient's or driver's reply was checked for their own name only.
        check_public_text(text, field="quickReplyId", account_name=access.grant.owner.name)
    if (alert.reply_preset, alert.reply_text) == (reply.preset, text):
        return
    _mark_seen(uow, access)
    alert.reply_preset, alert.reply_text = reply.preset, text
    alert.replied_at, alert.replied_by_id = uow.now, user.id
    await _publish_change(uow, alert)


async def resolve_alert(uow: UnitOfWork, access: AlertAccess) -> None:
    alert = access.alert
    if alert.status is not AlertStatus.RESOLVED:
        _mark_seen(uow, access)
        alert.status = AlertStatus.RESOLVED
        alert.resolved_at, alert.resolved_by_id = uow.now, access.user.id
        await _publish_change(uow, alert)


def _mark_seen(uow: UnitOfWork, access: AlertAccess) -> None:
    alert = access.alert
    if alert.status is AlertStatus.NEW:
        alert.status = AlertStatus.ACKNOWLEDGED
        alert.acknowledged_at, alert.acknowledged_by_id = uow.now, access.user.id
        stop_reminders(alert, uow.now)


async def _publish_change(uow: UnitOfWork, alert: Alert) -> None:
    publish_alert_event(
        uow,
        EventType.ALERT_CHANGED,
        alert_id=alert.id,
        vehicle_id=alert.vehicle_id,
        user_ids=await list_viewer_ids(uow, vehicle_id=alert.vehicle_id, at=alert.created_at),
    )
