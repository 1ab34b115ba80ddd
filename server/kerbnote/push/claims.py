"""Leases due outbox rows and turns them into pushes, from the state at send time."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from sqlalchemy import Row, bindparam, exists, func, literal_column, select, update

from kerbnote.access.queries import vehicle_access
from kerbnote.accounts.models import User
from kerbnote.alerts.enums import AlertCategory, AlertStatus
from kerbnote.alerts.models import Alert
from kerbnote.alerts.reminders import MAX_REMINDER_COUNT
from kerbnote.alerts.unread import select_user_unread_count
from kerbnote.core.i18n import translate
from kerbnote.core.runtime import Runtime
from kerbnote.devices.models import Device
from kerbnote.preferences.models import Preferences
from kerbnote.push.gateway import PushDevice, PushPayload, PushSound
from kerbnote.push.models import IS_PENDING, PushDelivery, PushKind
from kerbnote.vehicles.models import Vehicle

# If the worker dies, another one claims the row after this long.
LEASE = timedelta(seconds=30)
CLAIM_BATCH_SIZE = 100

ClaimRow = Row[*tuple[Any, ...]]


@dataclass(frozen=True, slots=True)
class Claim:
    delivery_id: int
    attempt_count: int
    # None if the push is no longer needed or allowed.
    push: tuple[PushDevice, PushPayload] | None


_due_ids = (
    select(PushDelivery.id)
    .where(IS_PENDING, PushDelivery.send_at <= bindparam("now"))
    .order_by(PushDelivery.send_at)
    .limit(literal_column(str(CLAIM_BATCH_SIZE)))
    .with_for_update(skip_locked=True)
    .correlate(None)
    .scalar_subquery()
)
_claimed = (
    update(PushDelivery)
    .where(PushDelivery.id == func.any(func.array(_due_ids)))
    .values(
        send_at=bindparam("lease_end"),
        attempt_count=PushDelivery.attempt_count + literal_column("1"),
        first_attempt_at=func.coalesce(PushDelivery.first_attempt_at, bindparam("now")),
    )
    .returning(*PushDelivery.__table__.c)
    .cte("claimed")
)
_claimed_users = select(_claimed.c.user_id).distinct().subquery()
_badges = (
    select(
        _claimed_users.c.user_id,
        select_user_unread_count(_claimed_users.c.user_id).label("unread_count"),
    )
    .cte("badges")
    # Counts once for each user, not once for each push.
    .prefix_with("MATERIALIZED")
)
_CLAIM_DELIVERIES = (
    select(
        _claimed.c.id,
        _claimed.c.user_id,
        _claimed.c.device_id,
        _claimed.c.kind,
        _claimed.c.alert_id,
        _claimed.c.reminder_index,
        _claimed.c.notice,
        _claimed.c.attempt_count,
        Device.platform,
        Device.push_token,
        Device.allows_critical_alerts,
        User.language,
        Preferences.siren,
        Preferences.reminders,
        Alert.category,
        Alert.status,
        Alert.is_test,
        Vehicle.nickname,
        exists()
        .where(
            vehicle_access.c.user_id == _claimed.c.user_id,
            vehicle_access.c.vehicle_id == Alert.vehicle_id,
            vehicle_access.c.since <= Alert.created_at,
        )
        .label("has_access"),
        _badges.c.unread_count,
    )
    .select_from(_claimed)
    .join(_badges, _badges.c.user_id == _claimed.c.user_id)
    .outerjoin(Device, (Device.id == _claimed.c.device_id) & (Device.user_id == _claimed.c.user_id))
    .outerjoin(User, User.id == _claimed.c.user_id)
    .outerjoin(Preferences, Preferences.user_id == _claimed.c.user_id)
    .outerjoin(Alert, Alert.id == _claimed.c.alert_id)
    .outerjoin(Vehicle, Vehicle.id == Alert.vehicle_id)
)


async def claim_deliveries(runtime: Runtime) -> list[Claim]:
    now = runtime.services.clock.now()
    async with runtime.pipeline_engine.connect() as connection:
        await connection.execution_options(isolation_level="AUTOCOMMIT")
        rows = await connection.execute(_CLAIM_DELIVERIES, {"now": now, "lease_end": now + LEASE})
    return [
        Claim(row.id, row.attempt_count, _build_push(row) if _is_deliverable(row) else None)
        for row in rows
    ]


def _is_deliverable(row: ClaimRow) -> bool:
    if row.push_token is None:
        return False
    if row.kind is PushKind.NOTICE:
        return True
    if not row.has_access:
        return False
    if row.kind is PushKind.ALERT:
        return row.status in (AlertStatus.NEW, AlertStatus.ACKNOWLEDGED)
    return row.status is AlertStatus.NEW and (row.kind is PushKind.ESCALATION or row.reminders)


def _build_push(row: ClaimRow) -> tuple[PushDevice, PushPayload]:
    device = PushDevice(row.device_id, row.platform, row.push_token, row.allows_critical_alerts)
    build_payload = _build_notice_payload if row.kind is PushKind.NOTICE else _build_alert_payload
    return device, build_payload(row)


def _build_alert_payload(row: ClaimRow) -> PushPayload:
    title = translate(
        row.language,
        "alerts.push.test_title" if row.is_test else "alerts.push.title",
        category=translate(row.language, f"alerts.category.{row.category}"),
        nickname=row.nickname,
    )
    is_first_push = row.kind is PushKind.ALERT
    body_key = f"alerts.message.{row.category}" if is_first_push else f"alerts.push.{row.kind}"
    # A retry can be due long after someone has answered.
    is_answered = row.attempt_count > 1 and row.status is not AlertStatus.NEW
    uses_siren = row.category is AlertCategory.EMERGENCY and row.siren and not is_answered
    collapse_suffix = row.kind if row.kind is PushKind.ESCALATION else row.reminder_index
    return PushPayload(
        user_id=row.user_id,
        title=title,
        body=translate(row.language, body_key, index=row.reminder_index, total=MAX_REMINDER_COUNT),
        sound=PushSound.SIREN if uses_siren else PushSound.DEFAULT,
        badge_count=row.unread_count,
        collapse_id=f"{row.alert_id}:{collapse_suffix}",
        alert_id=row.alert_id,
        category=row.category,
    )


def _build_notice_payload(row: ClaimRow) -> PushPayload:
    key, params = row.notice["key"], row.notice["params"]
    return PushPayload(
        user_id=row.user_id,
        title=translate(row.language, f"{key}.title", **params),
        body=translate(row.language, f"{key}.body", **params),
        sound=PushSound.DEFAULT,
        badge_count=row.unread_count,
        collapse_id=f"notice:{row.id}",
        route=row.notice["route"],
    )
