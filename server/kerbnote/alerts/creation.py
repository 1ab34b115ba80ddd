"""Inserts an alert and its outbox rows in one statement."""

from dataclasses import dataclass, fields
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, insert, literal_column, select, true, update

from kerbnote.alerts.enums import AlertCategory, AlertStatus, AutoReplyPreset
from kerbnote.alerts.models import Alert
from kerbnote.alerts.reminders import REMINDER_INTERVAL
from kerbnote.core.database import inline_enum
from kerbnote.core.events import EventType, get_user_topic
from kerbnote.core.runtime import UnitOfWork
from kerbnote.push.audience import load_audience
from kerbnote.push.outbox import INSERT_DELIVERIES, bind_deliveries
from kerbnote.push.routing import plan_initial_deliveries
from kerbnote.scanner.identity import ScannerIdentity, match_scanner
from kerbnote.scanner.models import ScanEvent

# A scan older than this is not shown as the one that led to the alert.
MAX_SCAN_AGE = timedelta(hours=1)


@dataclass(frozen=True, slots=True, kw_only=True)
class NewAlert:
    id: UUID
    vehicle_id: UUID
    owner_id: UUID
    category: AlertCategory
    repeated_flag: bool = False
    is_hidden: bool = False
    is_test: bool = False
    auto_reply_preset: AutoReplyPreset | None = None
    auto_reply_text: str | None = None


_FIELD_NAMES = [field.name for field in fields(NewAlert)]
_NO_IDENTITY = dict.fromkeys(f"identity_{field.name}" for field in fields(ScannerIdentity))

_candidate_scans = (
    select(ScanEvent.id, ScanEvent.vehicle_id, ScanEvent.at)
    .where(match_scanner(ScanEvent.scanner_hash, ScanEvent.scanner_key))
    .cte("candidate_scans")
    # Prevents a plan that reads all of a busy vehicle's scans through its own index.
    .prefix_with("MATERIALIZED")
)
_latest_scan_id = (
    select(_candidate_scans.c.id)
    .where(
        _candidate_scans.c.vehicle_id == bindparam("new_vehicle_id"),
        _candidate_scans.c.at > bindparam("earliest_scan_at"),
    )
    .order_by(_candidate_scans.c.at.desc())
    .limit(literal_column("1"))
    .scalar_subquery()
)
_marked_scan = (
    update(ScanEvent)
    .where(ScanEvent.id == _latest_scan_id)
    # A first visit is stored under the cookieless hash, which other new browsers share.
    .values(sent_alert=true(), scanner_hash=bindparam("identity_scanner_hash"))
    .returning(ScanEvent.at)
    .cte("marked_scan")
)
_inserted_alert = (
    insert(Alert)
    .values(
        **{name: bindparam(f"new_{name}") for name in _FIELD_NAMES},
        status=inline_enum(AlertStatus.NEW),
        created_at=bindparam("now"),
        scanned_at=select(_marked_scan.c.at).scalar_subquery(),
        scanner_hash=bindparam("identity_scanner_hash"),
        scanner_key=bindparam("identity_scanner_key"),
        address_hash=bindparam("identity_address_hash"),
        reminder_count=literal_column("0"),
        next_reminder_at=bindparam("first_reminder_at"),
    )
    .returning(Alert.id)
    .cte("inserted_alert")
)
_INSERT_ALERT = select(_inserted_alert.c.id).add_cte(INSERT_DELIVERIES.cte("inserted_deliveries"))


async def create_alert(uow: UnitOfWork, alert: NewAlert, identity: ScannerIdentity | None) -> None:
    audience = [] if alert.is_hidden else await load_audience(uow, alert.vehicle_id, at=uow.now)
    deliveries = plan_initial_deliveries(audience, alert.id, alert.category, uow.now)
    needs_reminders = alert.category is AlertCategory.EMERGENCY and any(
        member.receives_reminders for member in audience
    )
    parameters = {
        **{f"new_{name}": getattr(alert, name) for name in _FIELD_NAMES},
        **(identity.to_parameters() if identity else _NO_IDENTITY),
        **bind_deliveries(deliveries),
        "now": uow.now,
        "earliest_scan_at": uow.now - MAX_SCAN_AGE,
        "first_reminder_at": uow.now + REMINDER_INTERVAL if needs_reminders else None,
    }
    connection = await uow.session.connection()
    await connection.execute(_INSERT_ALERT, parameters)

    for member in audience:
        uow.publish_event(
            get_user_topic(member.user_id),
            {
                "type": EventType.ALERT_CREATED,
                "alertId": str(alert.id),
                "vehicleId": str(alert.vehicle_id),
            },
        )
    uow.call_after_commit(uow.runtime.push_wakeup.set)
