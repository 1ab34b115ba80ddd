"""What the sender of an alert may see of it, at once or after waiting for a change."""

import asyncio
import hashlib
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from kerbnote.accounts.models import User
from kerbnote.alerts.enums import AlertCategory
from kerbnote.alerts.models import Alert
from kerbnote.alerts.presentation import get_auto_reply_text, get_reply_text
from kerbnote.core.errors import RateLimitError
from kerbnote.core.events import get_alert_topic
from kerbnote.core.i18n import Language
from kerbnote.core.runtime import Runtime
from kerbnote.scanner.schemas import Progress
from kerbnote.scanner.targets import resolve_theme_id
from kerbnote.vehicles.models import Vehicle

STATUS_LIFETIME = timedelta(hours=24)
MAX_LONG_POLLS_PER_ALERT = 10
LONG_POLL_RETRY_SECONDS = 3


@dataclass(frozen=True, slots=True)
class Status:
    category: AlertCategory
    nickname: str
    theme_id: int
    sent_at: datetime
    progress: Progress


_SELECT_STATUS = (
    select(Alert, Vehicle.nickname, Vehicle.theme_id, User.tier)
    .join(Vehicle, Vehicle.id == Alert.vehicle_id)
    .join(User, User.id == Vehicle.owner_id)
    .where(Alert.id == bindparam("alert_id"))
)


async def find_status(runtime: Runtime, alert_id: UUID, language: Language) -> Status | None:
    """Return None once the status has expired."""
    async with AsyncSession(runtime.autocommit_engine) as session:
        row = (await session.execute(_SELECT_STATUS, {"alert_id": alert_id})).first()
    if row is None or runtime.services.clock.now() - row.Alert.created_at >= STATUS_LIFETIME:
        return None
    alert: Alert = row.Alert
    seen_at = alert.acknowledged_at or alert.replied_at
    reply = get_reply_text(alert.reply_preset, alert.reply_text, language)
    progress = Progress(
        version=hashlib.blake2s(f"{seen_at} {reply}".encode(), digest_size=8).hexdigest(),
        seen_at=seen_at,
        auto_reply=get_auto_reply_text(alert, language),
        reply=reply,
    )
    theme_id = resolve_theme_id(row.tier, row.theme_id)
    return Status(alert.category, row.nickname, theme_id, alert.created_at, progress)


async def wait_for_status(
    runtime: Runtime, alert_id: UUID, language: Language, *, known_version: str
) -> Status | None:
    """Return the status once it differs from `known_version`, or after the long-poll timeout.

    Raises `RateLimitError` only in place of waiting, so a refused client still sees each change.
    """
    topic = get_alert_topic(alert_id)
    # Subscribing before the read leaves no interval in which a change could be missed.
    with runtime.events.subscribe(topic) as events:
        status = await find_status(runtime, alert_id, language)
        if status is None or status.progress.version != known_version:
            return status
        if (
            runtime.long_poll_count >= runtime.settings.max_long_polls_per_worker
            or runtime.events.count_subscribers(topic) > MAX_LONG_POLLS_PER_ALERT
        ):
            raise RateLimitError("long_polls", LONG_POLL_RETRY_SECONDS)
        runtime.long_poll_count += 1
        try:
            await asyncio.wait_for(events.get(), runtime.settings.long_poll_timeout_seconds)
        except TimeoutError:
            return status
        finally:
            runtime.long_poll_count -= 1
    return await find_status(runtime, alert_id, language)
