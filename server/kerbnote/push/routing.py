"""Decides which devices get which pushes for an alert."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from kerbnote.alerts.enums import AlertCategory
from kerbnote.push.audience import AudienceMember
from kerbnote.push.models import PushKind, PushState
from kerbnote.push.outbox import NewDelivery

ESCALATION_DELAY = timedelta(minutes=4)


def plan_initial_deliveries(
    audience: Sequence[AudienceMember], alert_id: UUID, category: AlertCategory, now: datetime
) -> list[NewDelivery]:
    is_emergency = category is AlertCategory.EMERGENCY
    deliveries = []
    for member in audience:
        is_quiet = not is_emergency and member.quiet_hours and now in member.quiet_hours
        state = PushState.SUPPRESSED if is_quiet else PushState.PENDING
        for device_id in member.device_ids:
            address = (alert_id, member.user_id, device_id)
            if member.receives_alerts:
                deliveries.append(NewDelivery(*address, PushKind.ALERT, now, state))
            # A member whose reminders are on gets the second reminder at the same moment.
            if is_emergency and member.receives_escalation and not member.receives_reminders:
                deliveries.append(
                    NewDelivery(*address, PushKind.ESCALATION, now + ESCALATION_DELAY)
                )
    return deliveries


def plan_reminder_deliveries(
    audience: Sequence[AudienceMember], alert_id: UUID, reminder_index: int, send_at: datetime
) -> list[NewDelivery]:
    return [
        NewDelivery(
            alert_id,
            member.user_id,
            device_id,
            PushKind.REMINDER,
            send_at,
            reminder_index=reminder_index,
        )
        for member in audience
        if member.receives_reminders
        for device_id in member.device_ids
    ]
