"""The alerts of a whole fleet: open emergencies first, then the rest, each newest first."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import product
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import (
    Select,
    func,
    literal_column,
    select,
    true,
    tuple_,
    union_all,
)

from kerbnote.access.queries import NO_START
from kerbnote.alerts.enums import OPEN_STATUSES, AlertCategory, AlertStatus
from kerbnote.alerts.inbox import NEWEST_FIRST
from kerbnote.alerts.models import Alert
from kerbnote.alerts.pair_scans import StatusAndCategory, select_per_pair, unnest_pairs
from kerbnote.alerts.presentation import present_alert
from kerbnote.core.pagination import (
    POSITION_PATTERN,
    Cursor,
    decode_cursor,
    encode_cursor,
    split_page,
)
from kerbnote.core.runtime import UnitOfWork
from kerbnote.fleet import schemas
from kerbnote.fleet.scope import FleetScope
from kerbnote.fleet.vehicles import IS_DRIVER_ASSIGNMENT, IS_VEHICLE_DRIVER
from kerbnote.memberships.models import Membership, VehicleAssignment
from kerbnote.vehicles.models import Vehicle

MAX_OPEN_ALERT_COUNT = 1000
OPEN_EMERGENCY_CURSOR_PREFIX = "e"
CURSOR_PATTERN = f"^{OPEN_EMERGENCY_CURSOR_PREFIX}?{POSITION_PATTERN}$"

# Past assignments are not stored, so an alert has a driver only during the present one.
_WAS_DRIVER_ASSIGNED = (
    (VehicleAssignment.vehicle_id == Alert.vehicle_id)
    & IS_DRIVER_ASSIGNMENT
    & (VehicleAssignment.assigned_at <= Alert.created_at)
)
DRIVER_NAME = (
    select(Membership.member_name)
    .join(VehicleAssignment, VehicleAssignment.membership_id == Membership.id)
    .where(_WAS_DRIVER_ASSIGNED, Membership.accepted_at <= Alert.created_at)
    .scalar_subquery()
    .label("driver_name")
)
"""The name of the driver who got the enclosing query's `Alert`, if still its vehicle's driver."""


@dataclass(frozen=True)
class FeedFilter:
    status: AlertStatus | Literal["open"] | None
    category: AlertCategory | None
    vehicle_id: UUID | None
    driver_id: UUID | None

    def list_pairs(self) -> list[StatusAndCategory]:
        return [
            (status, category)
            for status, category in product(AlertStatus, AlertCategory)
            if self.category in (None, category)
            and (
                status in OPEN_STATUSES if self.status == "open" else self.status in (None, status)
            )
        ]


def is_open_emergency(status: AlertStatus, category: AlertCategory) -> bool:
    return category is AlertCategory.EMERGENCY and status in OPEN_STATUSES


def select_open_alert_count(owner_id: UUID, categories: Sequence[AlertCategory]) -> Select[int]:
    pairs = list(product(OPEN_STATUSES, categories))
    alerts = select_per_pair(select(Alert.id), owner_id, pairs, MAX_OPEN_ALERT_COUNT)
    return select(func.count()).select_from(alerts.limit(MAX_OPEN_ALERT_COUNT).subquery())


async def list_alerts(
    uow: UnitOfWork, scope: FleetScope, feed_filter: FeedFilter, *, cursor: str | None, limit: int
) -> schemas.FleetAlertPage:
    pairs = feed_filter.list_pairs()
    emergency_pairs = [pair for pair in pairs if is_open_emergency(*pair)]
    other_pairs = [pair for pair in pairs if not is_open_emergency(*pair)]
    position = decode_cursor(cursor.removeprefix(OPEN_EMERGENCY_CURSOR_PREFIX)) if cursor else None
    segments: list[tuple[list[StatusAndCategory], Cursor | None]]
    if cursor is None or cursor.startswith(OPEN_EMERGENCY_CURSOR_PREFIX):
        segments = [(emergency_pairs, position), (other_pairs, None)]
    else:
        segments = [(other_pairs, position)]

    candidates = union_all(
        *(
            _select_segment(scope, feed_filter, *segment, limit + 1).add_columns(
                literal_column(str(index)).label("segment_index")
            )
            for index, segment in enumerate(segments)
        )
    ).subquery()
    page = (
        select(candidates)
        .order_by(
            candidates.c.segment_index, candidates.c.created_at.desc(), candidates.c.id.desc()
        )
        .limit(limit + 1)
        .subquery()
    )
    rows = await uow.session.execute(
        select(Alert, Vehicle.nickname, DRIVER_NAME)
        .join_from(page, Alert, Alert.id == page.c.id)
        .join(Vehicle, Vehicle.id == Alert.vehicle_id)
        .order_by(page.c.segment_index, *NEWEST_FIRST)
    )
    alerts = [
        schemas.FleetAlert(
            **dict(present_alert(alert, nickname, scope.user.language, uow.now)),
            driver_name=driver_name,
            is_open_emergency=is_open_emergency(alert.status, alert.category),
        )
        for alert, nickname, driver_name in rows
    ]
    items, next_cursor = split_page(alerts, limit, _encode_feed_cursor)
    return schemas.FleetAlertPage(items=items, next_cursor=next_cursor)


def _encode_feed_cursor(alert: schemas.FleetAlert) -> str:
    return (OPEN_EMERGENCY_CURSOR_PREFIX if alert.is_open_emergency else "") + encode_cursor(alert)


def _select_segment(
    scope: FleetScope,
    feed_filter: FeedFilter,
    pairs: list[StatusAndCategory],
    position: Cursor | None,
    limit: int,
) -> Select[*tuple[Any, ...]]:
    """Select a superset of the newest `limit` alerts of `pairs` that precede `position`."""
    alerts = select(Alert.id, Alert.created_at).order_by(*NEWEST_FIRST)
    if position:
        alerts = alerts.where(tuple_(Alert.created_at, Alert.id) < position)
    if feed_filter.vehicle_id is None and feed_filter.driver_id is None:
        return select_per_pair(alerts, scope.owner.id, pairs, limit)

    vehicles = select(Vehicle.id, NO_START.label("since"))
    if feed_filter.driver_id:
        vehicles = (
            select(Vehicle.id, VehicleAssignment.assigned_at.label("since"))
            .join(VehicleAssignment, IS_VEHICLE_DRIVER)
            .where(VehicleAssignment.membership_id == feed_filter.driver_id)
        )
    if feed_filter.vehicle_id:
        vehicles = vehicles.where(Vehicle.id == feed_filter.vehicle_id)
    vehicle = vehicles.where(Vehicle.owner_id == scope.owner.id).subquery()
    vehicle_alerts = (
        alerts.where(Alert.vehicle_id == vehicle.c.id, Alert.created_at >= vehicle.c.since)
        .where(
            ~Alert.is_hidden, tuple_(Alert.status, Alert.category).in_(select(unnest_pairs(pairs)))
        )
        .limit(limit)
        .lateral()
    )
    return select(vehicle_alerts).join_from(vehicle, vehicle_alerts, true())
