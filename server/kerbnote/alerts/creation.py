"""Inserts alerts and their outbox rows in one statement."""

from collections.abc import Sequence
from dataclasses import dataclass, fields
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, true, update

from kerbnote.alerts.enums import AlertCategory, AlertStatus, AutoReplyPreset
from kerbnote.alerts.events import publish_alert_event
from kerbnote.alerts.models import Alert
from kerbnote.alerts.reminders import REMINDER_INTERVAL
from kerbnote.core.events import EventType
from kerbnote.core.row_parameter import RowParameter
from kerbnote.core.runtime import UnitOfWork
from kerbnote.push.audience import load_audiences
from kerbnote.push.outbox import INSERT_DELIVERIES, NEW_DELIVERIES
from kerbnote.push.routing import plan_initial_deliveries
from kerbnote.scanner.models import ScanEvent


@dataclass(slots=True, kw_only=True)
class NewAlert:
    """The columns of a new `Alert`."""

    id: UUID
    vehicle_id: UUID
    owner_id: UUID
    category: AlertCategory
    created_at: datetime
    status: AlertStatus = AlertStatus.NEW
    scanned_at: datetime | None = None
    scanner_hash: bytes | None = None
    scanner_key: bytes | None = None
    address_hash: bytes | None = None
    repeated_flag: bool = False
    is_hidden: bool = False
    is_test: bool = False
    reminder_count: int = 0
    next_reminder_at: datetime | None = None
    auto_reply_preset: AutoReplyPreset | None = None
    auto_reply_text: str | None = None


@dataclass(frozen=True, slots=True)
class ConvertedScan:
    """A scan that led to an alert."""

    id: int
    scanner_hash: bytes


_NEW_ALERTS = RowParameter.from_model("new_alerts", Alert, [item.name for item in fields(NewAlert)])
_SCANS = RowParameter.from_model("scans", ScanEvent, ["id", "scanner_hash"])
_MARK_SCANS = (
    update(ScanEvent)
    .where(ScanEvent.id == _SCANS.table.c.id)
    # A first visit is stored under the cookieless hash, which other new browsers share.
    .values(sent_alert=true(), scanner_hash=_SCANS.table.c.scanner_hash)
)
_INSERT_ALERTS = select(true()).add_cte(
    _NEW_ALERTS.build_insert(Alert).cte("inserted_alerts"),
    INSERT_DELIVERIES.cte("inserted_deliveries"),
    _MARK_SCANS.cte("marked_scans"),
)


async def create_alerts(
    uow: UnitOfWork, alerts: Sequence[NewAlert], scans: Sequence[ConvertedScan] = ()
) -> None:
    audiences = await load_audiences(uow, {alert.vehicle_id for alert in alerts}, at=uow.now)
    deliveries = []
    for alert in alerts:
        audience = [] if alert.is_hidden else audiences[alert.vehicle_id]
        deliveries += plan_initial_deliveries(audience, alert.id, alert.category, uow.now)
        if alert.category is AlertCategory.EMERGENCY and any(
            member.receives_reminders for member in audience
        ):
            alert.next_reminder_at = uow.now + REMINDER_INTERVAL
        publish_alert_event(
            uow,
            EventType.ALERT_CREATED,
            alert_id=alert.id,
            vehicle_id=alert.vehicle_id,
            user_ids=[member.user_id for member in audience],
        )

    connection = await uow.session.connection()
    await connection.execute(
        _INSERT_ALERTS,
        _NEW_ALERTS.bind_rows(alerts)
        | NEW_DELIVERIES.bind_rows(deliveries)
        | _SCANS.bind_rows(scans),
    )
    uow.call_after_commit(uow.runtime.push_wakeup.set)
