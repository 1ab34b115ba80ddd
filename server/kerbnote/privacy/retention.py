"""How long data is kept. The privacy page quotes these periods."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, delete, exists, func, inspect, select

from kerbnote.accounts.models import User
from kerbnote.alerts.models import Alert
from kerbnote.auth.models import UserSession, VerificationCode
from kerbnote.auth.sessions import SESSION_IDLE_LIFETIME
from kerbnote.core.database import Base
from kerbnote.core.runtime import Runtime
from kerbnote.core.throttle import ThrottleCounter
from kerbnote.devices.models import Device
from kerbnote.mail.models import QueuedMail
from kerbnote.memberships.models import Membership, MembershipStatus
from kerbnote.push.models import PushDelivery
from kerbnote.scanner.models import DailySalt, ScanEvent
from kerbnote.vehicles.models import Vehicle

JOB_INTERVAL = timedelta(minutes=10)
BATCH_SIZE = 5000

DELETED_DATA_RETENTION = timedelta(days=30)
# An alert's pushes are its delivery timeline, so they are deleted with it.
ALERT_RETENTION = timedelta(days=365)
# Covers the analytics chart's 30 days in every time zone.
SCAN_RETENTION = timedelta(days=35)
SALT_RETENTION = timedelta(hours=48)
NOTICE_RETENTION = timedelta(hours=1)
UNSENT_MAIL_RETENTION = DELETED_DATA_RETENTION


def _list_expiry_rules(now: datetime) -> list[tuple[type[Base], ColumnElement[bool]]]:
    deletion_cutoff = now - DELETED_DATA_RETENTION
    expired_user_ids = select(User.id).where(User.deleted_at <= deletion_cutoff)
    has_device = exists().where(Device.session_id == UserSession.id)
    return [
        (DailySalt, DailySalt.day <= (now - SALT_RETENTION).date()),
        (ThrottleCounter, ThrottleCounter.expires_at <= now),
        (VerificationCode, VerificationCode.expires_at <= now),
        # Deleting a session removes its device, and a forgotten app must keep getting alerts.
        (UserSession, (UserSession.last_used_at < now - SESSION_IDLE_LIFETIME) & ~has_device),
        (QueuedMail, QueuedMail.created_at <= now - UNSENT_MAIL_RETENTION),
        (
            PushDelivery,
            PushDelivery.alert_id.is_(None) & (PushDelivery.finished_at <= now - NOTICE_RETENTION),
        ),
        (Membership, Membership.status == MembershipStatus.REMOVED),
        (ScanEvent, ScanEvent.at <= now - SCAN_RETENTION),
        (Alert, Alert.created_at <= now - ALERT_RETENTION),
        # In batches first, so that a fleet's cascade is not one long transaction.
        (Alert, Alert.owner_id.in_(expired_user_ids)),
        (User, User.deleted_at <= deletion_cutoff),
        # A deleted vehicle's alerts stay in the inbox until they expire.
        (Vehicle, Vehicle.deleted_at <= now - ALERT_RETENTION),
    ]


async def delete_expired_data(runtime: Runtime) -> None:
    for model, is_expired in _list_expiry_rules(runtime.services.clock.now()):
        (primary_key,) = inspect(model).primary_key
        batch_keys = (
            select(primary_key)
            .where(is_expired)
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
            .correlate(None)
            .scalar_subquery()
        )
        statement = delete(model).where(primary_key == func.any(func.array(batch_keys)))
        async with runtime.autocommit_engine.connect() as connection:
            while (await connection.execute(statement)).rowcount == BATCH_SIZE:
                pass
