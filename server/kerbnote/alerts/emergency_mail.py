"""E-mails an emergency that no device's push service accepted."""

from datetime import timedelta
from zoneinfo import ZoneInfo

from babel.dates import format_datetime
from sqlalchemy import ColumnElement, exists, select

from kerbnote.accounts.mail import mail_user
from kerbnote.accounts.models import User
from kerbnote.alerts.models import AWAITS_EMERGENCY_MAIL, Alert
from kerbnote.core.i18n import get_locale
from kerbnote.core.runtime import Runtime, UnitOfWork
from kerbnote.preferences.models import Preferences
from kerbnote.push.audience import load_audience
from kerbnote.push.models import PushDelivery, PushKind, PushState
from kerbnote.vehicles.models import Vehicle

JOB_INTERVAL = timedelta(seconds=5)
# Longer than the three retries. A push service may ask for a much longer wait than that.
MAX_PUSH_WAIT = timedelta(minutes=2)
BATCH_SIZE = 100


def _has_delivery(*conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    return exists().where(PushDelivery.alert_id == Alert.id, *conditions)


_IS_ACCEPTED = _has_delivery(PushDelivery.state == PushState.ACCEPTED)
_IS_BEING_SENT = _has_delivery(
    PushDelivery.state == PushState.PENDING, PushDelivery.kind == PushKind.ALERT
)


async def mail_undelivered_emergencies(runtime: Runtime) -> None:
    """Decide once for each unanswered emergency, as soon as its pushes have an outcome."""
    decided_count = BATCH_SIZE
    while decided_count == BATCH_SIZE:
        async with runtime.open_unit_of_work() as uow:
            is_overdue = Alert.created_at <= uow.now - MAX_PUSH_WAIT
            result = await uow.session.execute(
                select(Alert, _IS_ACCEPTED)
                .where(AWAITS_EMERGENCY_MAIL, ~_IS_BEING_SENT | is_overdue)
                .order_by(Alert.created_at)
                .limit(BATCH_SIZE)
                .with_for_update(of=Alert, skip_locked=True, key_share=True)
            )
            rows = result.all()
            for alert, is_accepted in rows:
                alert.emergency_mail_count = 0 if is_accepted else await _mail_audience(uow, alert)
            decided_count = len(rows)


async def _mail_audience(uow: UnitOfWork, alert: Alert) -> int:
    audience = await load_audience(uow, alert.vehicle_id, at=alert.created_at)
    result = await uow.session.execute(
        select(User, Preferences.timezone)
        .join(Preferences, Preferences.user_id == User.id)
        .where(
            User.id.in_([member.user_id for member in audience if member.receives_alerts]),
            User.email_confirmed_at.is_not(None),
        )
    )
    recipients = result.all()
    vehicle = await uow.session.get_one(Vehicle, alert.vehicle_id)
    key = "account.test_emergency" if alert.is_test else "account.emergency"
    for user, timezone in recipients:
        local_time = alert.created_at.astimezone(ZoneInfo(timezone))
        time = format_datetime(local_time, "short", locale=get_locale(user.language))
        mail_user(uow, user, key, nickname=vehicle.nickname, time=time)
    return len(recipients)
