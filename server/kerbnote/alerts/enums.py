from enum import StrEnum


class AlertCategory(StrEnum):
    HEADLIGHTS_ON = "headlights_on"
    WINDOW_OPEN = "window_open"
    DOOR_OPEN = "door_open"
    BAD_PARKING = "bad_parking"
    FLAT_TYRE = "flat_tyre"
    VEHICLE_DAMAGE = "vehicle_damage"
    ALARM_SOUNDING = "alarm_sounding"
    EMERGENCY = "emergency"


class AlertStatus(StrEnum):
    NEW = "new"
    ACKNOWLEDGED = "acknowledged"
    RESOLVED = "resolved"
    EXPIRED = "expired"


OPEN_STATUSES = (AlertStatus.NEW, AlertStatus.ACKNOWLEDGED)


class ReplyPreset(StrEnum):
    ON_MY_WAY = "on_my_way"
    FIVE_MINUTES = "five_minutes"
    THANK_YOU = "thank_you"
    ALREADY_KNOW = "already_know"


class AutoReplyPreset(StrEnum):
    WILL_CHECK_SOON = "will_check_soon"
    UNAVAILABLE = "unavailable"
    BACK_SHORTLY = "back_shortly"
