"""What is already stored about the senders of a batch of submissions."""

from collections.abc import Sequence
from dataclasses import dataclass, fields
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Boolean, LargeBinary, Uuid, bindparam, exists, func, select, true

from kerbnote.alerts.enums import AlertCategory
from kerbnote.alerts.limits import REPEATED_FLAG_WINDOW
from kerbnote.alerts.models import Alert
from kerbnote.blocks.models import Block
from kerbnote.core.database import inline_enum
from kerbnote.core.row_parameter import RowParameter
from kerbnote.core.runtime import UnitOfWork
from kerbnote.scanner.identity import ScannerIdentity, match_scanner
from kerbnote.scanner.models import ScanEvent

# A scan older than this is not shown as the one that led to the alert.
MAX_SCAN_AGE = timedelta(hours=1)


@dataclass(frozen=True, slots=True)
class Sender(ScannerIdentity):
    alert_id: UUID
    vehicle_id: UUID
    owner_id: UUID
    is_emergency: bool


class History(NamedTuple):
    is_duplicate: bool
    is_blocked: bool
    # When this scanner, and this address with the same urgency, alerted the vehicle.
    scanner_times: list[datetime] | None
    address_times: list[datetime] | None
    scan_id: int | None
    scanned_at: datetime | None


_SENDERS = RowParameter(
    "senders",
    {
        **{field.name: LargeBinary() for field in fields(ScannerIdentity)},
        "alert_id": Uuid(),
        "vehicle_id": Uuid(),
        "owner_id": Uuid(),
        "is_emergency": Boolean(),
    },
)
_sender = _SENDERS.table.c

# Vehicle and time are tested in FILTER clauses. In WHERE they would allow a plan that reads
# all of a busy vehicle's rows through its own index.
_is_recent_alert = (Alert.vehicle_id == _sender.vehicle_id) & (
    Alert.created_at > bindparam("earliest_alert_at")
)
_is_same_address = Alert.address_hash.in_([_sender.address_hash, _sender.previous_address_hash])
_is_same_urgency = (Alert.category == inline_enum(AlertCategory.EMERGENCY)) == _sender.is_emergency
_alert_times = func.array_agg(Alert.created_at)
_earlier_alerts = (
    select(
        _alert_times.filter(
            _is_recent_alert, match_scanner(Alert.scanner_hash, Alert.scanner_key, _sender)
        ).label("scanner_times"),
        _alert_times.filter(_is_recent_alert, _is_same_address, _is_same_urgency).label(
            "address_times"
        ),
    )
    # A matching scanner_hash implies a matching address_hash, so two indexes find every row.
    .where(_is_same_address | (Alert.scanner_key == _sender.scanner_key))
    .lateral("earlier_alerts")
)
_is_recent_scan = (ScanEvent.vehicle_id == _sender.vehicle_id) & (
    ScanEvent.at > bindparam("earliest_scan_at")
)
_latest_scan = (
    select(
        func.max(ScanEvent.id).filter(_is_recent_scan).label("scan_id"),
        func.max(ScanEvent.at).filter(_is_recent_scan).label("scanned_at"),
    )
    .where(match_scanner(ScanEvent.scanner_hash, ScanEvent.scanner_key, _sender))
    .lateral("latest_scan")
)
_SELECT_HISTORIES = (
    select(
        exists().where(Alert.id == _sender.alert_id),
        exists().where(
            Block.owner_id == _sender.owner_id,
            match_scanner(Block.scanner_hash, Block.scanner_key, _sender),
        ),
        _earlier_alerts,
        _latest_scan,
    )
    .select_from(_SENDERS.table)
    .join(_earlier_alerts, true())
    .join(_latest_scan, true())
    .order_by(_sender.position)
)


async def load_histories(uow: UnitOfWork, senders: Sequence[Sender]) -> list[History]:
    """Return one history for each sender, in the same order."""
    parameters = {
        **_SENDERS.bind_rows(senders),
        "earliest_alert_at": uow.now - REPEATED_FLAG_WINDOW,
        "earliest_scan_at": uow.now - MAX_SCAN_AGE,
    }
    connection = await uow.session.connection()
    return [History(*row) for row in await connection.execute(_SELECT_HISTORIES, parameters)]
