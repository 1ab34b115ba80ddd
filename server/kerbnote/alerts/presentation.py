from datetime import datetime

from kerbnote.alerts import schemas
from kerbnote.alerts.enums import ReplyPreset
from kerbnote.alerts.models import Alert
from kerbnote.alerts.reminders import get_reminder_progress
from kerbnote.core.i18n import Language, translate


def get_reply_text(preset: ReplyPreset | None, text: str | None, language: Language) -> str | None:
    return translate(language, f"alerts.reply.{preset}") if preset else text


def get_auto_reply_text(alert: Alert, language: Language) -> str | None:
    if alert.auto_reply_preset:
        return translate(language, f"alerts.auto_reply.{alert.auto_reply_preset}")
    return alert.auto_reply_text


def present_alert(
    alert: Alert, vehicle_nickname: str, language: Language, now: datetime
) -> schemas.Alert:
    reminder_count, next_reminder_at = get_reminder_progress(alert, now)
    auto_reply_text = get_auto_reply_text(alert, language)
    return schemas.Alert(
        id=alert.id,
        vehicle_id=alert.vehicle_id,
        vehicle_nickname=vehicle_nickname,
        category=alert.category,
        status=alert.status,
        created_at=alert.created_at,
        scanned_at=alert.scanned_at,
        repeated_flag=alert.repeated_flag,
        is_test=alert.is_test,
        reminder_count=reminder_count,
        next_reminder_at=next_reminder_at,
        auto_replied=auto_reply_text is not None,
        auto_reply_text=auto_reply_text,
        reply_preset=alert.reply_preset,
        reply_text=get_reply_text(alert.reply_preset, alert.reply_text, language),
        acknowledged_at=alert.acknowledged_at,
        replied_at=alert.replied_at,
        resolved_at=alert.resolved_at,
    )
