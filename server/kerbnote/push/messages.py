"""Message bodies for APNs and FCM, in the shapes that expo-notifications reads.

The app declares the same identifiers in src/services/push/identifiers.ts.
"""

import json
from datetime import timedelta
from typing import Any

from kerbnote.alerts.enums import AlertCategory
from kerbnote.push.gateway import PushDevice, PushPayload, PushSound

# How long a push service stores a message for a phone that is off: until the alert expires.
MESSAGE_LIFETIME = timedelta(hours=24)

ALERT_ACTIONS_CATEGORY_ID = "alert"
SIREN_FILE_NAME = "siren.wav"
ANDROID_CHANNEL_IDS = {PushSound.DEFAULT: "alerts-v1", PushSound.SIREN: "siren-v1"}


def build_app_data(payload: PushPayload) -> dict[str, str]:
    """Return what the app receives as `notification.request.content.data`."""
    fields = {
        "userId": payload.user_id,
        "alertId": payload.alert_id,
        "category": payload.category,
        "sound": payload.sound,
        "route": payload.route,
    }
    return {name: str(value) for name, value in fields.items() if value is not None}


def build_apns_message(device: PushDevice, payload: PushPayload) -> dict[str, Any]:
    aps: dict[str, Any] = {
        "alert": {"title": payload.title, "body": payload.body},
        "badge": payload.badge_count,
        "sound": SIREN_FILE_NAME if payload.sound is PushSound.SIREN else "default",
    }
    if payload.alert_id is not None:
        aps["category"] = ALERT_ACTIONS_CATEGORY_ID
        aps["thread-id"] = str(payload.alert_id)
    if payload.sound is PushSound.SIREN and device.allows_critical_alerts:
        aps["sound"] = {"critical": 1, "name": SIREN_FILE_NAME, "volume": 1.0}
        aps["interruption-level"] = "critical"
    elif payload.alert_id is not None:
        aps["interruption-level"] = "time-sensitive"
    if payload.category is AlertCategory.EMERGENCY:
        aps["relevance-score"] = 1.0
    return {"aps": aps, "body": build_app_data(payload)}


def build_fcm_message(device: PushDevice, payload: PushPayload) -> dict[str, Any]:
    # Data only: Android itself would draw a `notification` message, without action buttons.
    data = {
        "title": payload.title,
        "message": payload.body,
        "channelId": ANDROID_CHANNEL_IDS[payload.sound],
        "tag": payload.collapse_id,
        "badge": str(payload.badge_count),
        "body": json.dumps(build_app_data(payload)),
    }
    if payload.alert_id is not None:
        data["categoryId"] = ALERT_ACTIONS_CATEGORY_ID
    if payload.sound is PushSound.SIREN:
        # Android 7 has no channels and takes the sound from the message.
        data["sound"] = SIREN_FILE_NAME
    return {
        "message": {
            "token": device.push_token,
            "data": data,
            "android": {"priority": "HIGH", "ttl": f"{MESSAGE_LIFETIME.total_seconds():.0f}s"},
        }
    }
