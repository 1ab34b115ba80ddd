import json
from pathlib import Path

import pytest

from kerbnote.alerts.enums import AlertCategory
from kerbnote.push import messages
from kerbnote.push.gateway import Platform, PushSound
from kerbnote.push.messages import build_apns_message, build_fcm_message
from tests.support.push_services import ALERT_ID, PUSH_TOKEN, USER_ID, create_device, create_payload

REPOSITORY_ROOT = Path(__file__).parents[3]
EXPO_NOTIFICATIONS = REPOSITORY_ROOT / "node_modules/expo-notifications"

IPHONE = create_device(Platform.IOS)
CRITICAL_IPHONE = create_device(Platform.IOS, allows_critical_alerts=True)
ANDROID_PHONE = create_device(Platform.ANDROID)
SIREN = create_payload(sound=PushSound.SIREN, category=AlertCategory.EMERGENCY)
NOTICE = create_payload(alert_id=None, category=None, route="/fleet")
APP_DATA = {"userId": USER_ID, "alertId": ALERT_ID, "category": "headlights_on", "sound": "default"}


def read_sources(directory, pattern):
    return "".join(path.read_text() for path in directory.rglob(pattern))


def test_apns_alert_has_actions_badge_and_app_data():
    assert build_apns_message(IPHONE, create_payload()) == {
        "aps": {
            "alert": {
                "title": "Headlights on · Blue hatch",
                "body": "Someone noticed that your lights are still on.",
            },
            "badge": 2,
            "sound": "default",
            "category": "alert",
            "thread-id": ALERT_ID,
            "interruption-level": "time-sensitive",
        },
        "body": APP_DATA,
    }


def test_apns_siren_is_critical_where_granted():
    aps = build_apns_message(CRITICAL_IPHONE, SIREN)["aps"]

    assert aps["sound"] == {"critical": 1, "name": "siren.wav", "volume": 1.0}
    assert aps["interruption-level"] == "critical"


def test_apns_siren_is_time_sensitive_without_the_grant():
    aps = build_apns_message(IPHONE, SIREN)["aps"]

    assert (aps["sound"], aps["interruption-level"]) == ("siren.wav", "time-sensitive")


def test_apns_emergency_with_the_siren_off_uses_the_default_sound():
    payload = create_payload(category=AlertCategory.EMERGENCY)

    aps = build_apns_message(CRITICAL_IPHONE, payload)["aps"]

    assert (aps["sound"], aps["interruption-level"]) == ("default", "time-sensitive")


def test_apns_notice_has_a_route_and_no_actions():
    message = build_apns_message(IPHONE, NOTICE)

    assert message["body"] == {"userId": USER_ID, "sound": "default", "route": "/fleet"}
    assert message["aps"].keys() == {"alert", "badge", "sound"}


def test_fcm_alert_is_a_high_priority_data_message():
    assert build_fcm_message(ANDROID_PHONE, create_payload())["message"] == {
        "token": PUSH_TOKEN,
        "android": {"priority": "HIGH", "ttl": "86400s"},
        "data": {
            "title": "Headlights on · Blue hatch",
            "message": "Someone noticed that your lights are still on.",
            "channelId": "alerts-v1",
            "categoryId": "alert",
            "tag": f"{ALERT_ID}:0",
            "badge": "2",
            "body": json.dumps(APP_DATA),
        },
    }


def test_fcm_siren_uses_the_siren_channel():
    assert build_fcm_message(ANDROID_PHONE, SIREN)["message"]["data"]["channelId"] == "siren-v1"


def test_fcm_notice_has_no_actions():
    assert "categoryId" not in build_fcm_message(ANDROID_PHONE, NOTICE)["message"]["data"]


def test_expo_notifications_reads_every_fcm_data_key():
    source = read_sources(EXPO_NOTIFICATIONS / "android/src/main", "*.kt")

    keys = build_fcm_message(ANDROID_PHONE, SIREN)["message"]["data"]

    assert [key for key in keys if f'data["{key}"]' not in source] == []


def test_expo_notifications_reads_the_apns_app_data_key():
    source = read_sources(EXPO_NOTIFICATIONS / "ios", "*.swift")

    (key,) = build_apns_message(IPHONE, SIREN).keys() - {"aps"}

    assert f'userInfo["{key}"]' in source


@pytest.mark.parametrize(
    "identifier",
    [
        messages.ALERT_ACTIONS_CATEGORY_ID,
        messages.SIREN_FILE_NAME,
        *messages.ANDROID_CHANNEL_IDS.values(),
    ],
)
def test_app_declares_the_identifier(identifier):
    assert f"'{identifier}'" in (REPOSITORY_ROOT / "src/services/push/identifiers.ts").read_text()
