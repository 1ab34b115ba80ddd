"""Everyone who sees a vehicle's alerts, with the preferences that apply to each."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from itertools import groupby
from operator import attrgetter
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Uuid, bindparam, func, literal_column, select, true
from sqlalchemy.dialects.postgresql import ARRAY

from kerbnote.access.queries import OWNER_ROLE, vehicle_access
from kerbnote.access.roles import AccessRole
from kerbnote.accounts.models import User
from kerbnote.core.runtime import UnitOfWork
from kerbnote.devices.models import Device
from kerbnote.fleet.models import Fleet
from kerbnote.preferences.models import Preferences
from kerbnote.preferences.quiet_hours import QuietHours
from kerbnote.tiers.entitlements import Feature, has_feature


@dataclass(frozen=True, slots=True)
class AudienceMember:
    user_id: UUID
    device_ids: list[str]
    receives_alerts: bool
    receives_reminders: bool
    receives_escalation: bool
    quiet_hours: QuietHours | None


_vehicle_ids = (
    func.unnest(bindparam("vehicle_ids", type_=ARRAY(Uuid)))
    .table_valued("id")
    .render_derived("vehicle_ids")
)
_grants = (
    select(vehicle_access)
    .where(vehicle_access.c.vehicle_id == _vehicle_ids.c.id)
    # The offset keeps this one lookup a vehicle; as a join it may read a whole fleet.
    .offset(literal_column("0"))
    .correlate(_vehicle_ids)
    .lateral("grants")
)
_access = _grants.c
_SELECT_AUDIENCE = (
    select(
        _access.vehicle_id,
        _access.user_id,
        _access.role,
        _access.notify_all_alerts,
        _access.notify_unanswered_emergencies,
        User.tier,
        Preferences.reminders,
        Preferences.quiet_start,
        Preferences.quiet_end,
        Preferences.quiet_days,
        Preferences.timezone,
        Fleet.notify_only_unassigned,
        Fleet.notify_unanswered_emergencies.label("owner_notify_unanswered_emergencies"),
        select(func.array_agg(Device.id))
        .where(Device.user_id == _access.user_id)
        .scalar_subquery()
        .label("device_ids"),
    )
    .select_from(_vehicle_ids)
    .join(_grants, true())
    .join(User, User.id == _access.user_id)
    .join(Preferences, Preferences.user_id == _access.user_id)
    .outerjoin(Fleet, (Fleet.owner_id == _access.user_id) & (_access.role == OWNER_ROLE))
    .where(_access.since <= bindparam("at"))
    .order_by(_access.vehicle_id, _access.user_id)
)


async def load_audiences(
    uow: UnitOfWork, vehicle_ids: Collection[UUID], *, at: datetime
) -> dict[UUID, list[AudienceMember]]:
    """Return, by vehicle, the audience of an alert created `at` that time."""
    connection = await uow.session.connection()
    rows = await connection.execute(_SELECT_AUDIENCE, {"vehicle_ids": list(vehicle_ids), "at": at})
    return {
        vehicle_id: _build_audience(list(vehicle_rows))
        for vehicle_id, vehicle_rows in groupby(rows, attrgetter("vehicle_id"))
    }


async def load_audience(uow: UnitOfWork, vehicle_id: UUID, *, at: datetime) -> list[AudienceMember]:
    return (await load_audiences(uow, [vehicle_id], at=at))[vehicle_id]


def _build_audience(rows: list[Row[*tuple[Any, ...]]]) -> list[AudienceMember]:
    has_driver = any(row.role == AccessRole.DRIVER for row in rows)
    return [
        _build_member(list(user_rows), has_driver=has_driver)
        for _, user_rows in groupby(rows, attrgetter("user_id"))
    ]


def _build_member(rows: list[Row[*tuple[Any, ...]]], *, has_driver: bool) -> AudienceMember:
    """Merge one user's relationships: a manager may also drive the vehicle."""
    receives_alerts = any(
        row.notify_all_alerts and not (row.notify_only_unassigned and has_driver) for row in rows
    )
    user = rows[0]
    quiet_hours = None
    if user.quiet_start is not None and has_feature(user.tier, Feature.QUIET_HOURS):
        quiet_hours = QuietHours(user.quiet_start, user.quiet_end, user.quiet_days, user.timezone)
    return AudienceMember(
        user_id=user.user_id,
        device_ids=user.device_ids or [],
        receives_alerts=receives_alerts,
        receives_reminders=receives_alerts and user.reminders,
        receives_escalation=any(
            row.notify_unanswered_emergencies
            or (row.owner_notify_unanswered_emergencies and has_feature(row.tier, Feature.FLEET))
            for row in rows
        ),
        quiet_hours=quiet_hours,
    )
