from datetime import time
from typing import Any

from kerbnote.accounts.locking import lock_user
from kerbnote.accounts.models import User
from kerbnote.alerts.enums import AlertCategory, AutoReplyPreset
from kerbnote.core.errors import ApiError, ErrorCode
from kerbnote.core.public_text import check_public_text
from kerbnote.core.runtime import UnitOfWork
from kerbnote.preferences.models import Preferences
from kerbnote.preferences.schemas import PreferencesUpdate
from kerbnote.tiers.entitlements import Feature, has_feature, require_feature

_CLEARABLE_FIELDS = {"quiet_start", "quiet_end", "auto_reply_preset", "auto_reply_text"}
_FEATURES_BY_FIELD = {
    "muted_categories": Feature.CATEGORY_FILTER,
    "quiet_start": Feature.QUIET_HOURS,
    "quiet_end": Feature.QUIET_HOURS,
    "quiet_days": Feature.QUIET_HOURS,
    "auto_reply_preset": Feature.AUTO_REPLY,
    "auto_reply_text": Feature.CUSTOM_REPLIES,
}


async def get_preferences(uow: UnitOfWork, *, user: User) -> Preferences:
    return await uow.session.get_one(Preferences, user.id)


async def update_preferences(
    uow: UnitOfWork, *, user: User, update: PreferencesUpdate
) -> Preferences:
    changes = {
        name: value
        for name, value in update.model_dump(exclude_unset=True).items()
        if value is not None or name in _CLEARABLE_FIELDS
    }
    user = await lock_user(uow, user.id)
    _check_changes(user, changes)
    preferences = await get_preferences(uow, user=user)
    had_quiet_hours = preferences.quiet_start is not None
    for name, value in changes.items():
        setattr(preferences, name, _convert_value(name, value))
    _check_quiet_hours(preferences)

    allows_custom_text = has_feature(user.tier, Feature.CUSTOM_REPLIES)
    if allows_custom_text and update.auto_reply_preset and "auto_reply_text" not in changes:
        preferences.auto_reply_text = None
    has_auto_reply = preferences.auto_reply_preset or (
        allows_custom_text and preferences.auto_reply_text
    )
    # Without an auto-reply, a passer-by would wait in vain during quiet hours.
    if preferences.quiet_start is not None and not had_quiet_hours and not has_auto_reply:
        preferences.auto_reply_preset = next(iter(AutoReplyPreset))
    return preferences


def _check_changes(user: User, changes: dict[str, Any]) -> None:
    for name, feature in _FEATURES_BY_FIELD.items():
        if changes.get(name):
            require_feature(user.tier, feature)
    if AlertCategory.EMERGENCY in changes.get("muted_categories", ()):
        raise ApiError(ErrorCode.EMERGENCY_NOT_MUTABLE, "mutedCategories contains emergency")
    check_public_text(changes.get("auto_reply_text"), field="autoReplyText", account_name=user.name)


def _convert_value(name: str, value: Any) -> Any:
    if name in ("quiet_start", "quiet_end") and value:
        return time.fromisoformat(value)
    return sorted(set(value)) if isinstance(value, list) else value


def _check_quiet_hours(preferences: Preferences) -> None:
    start, end = preferences.quiet_start, preferences.quiet_end
    if start is None and end is None:
        return
    if start is None or end is None or start == end:
        raise ApiError(
            ErrorCode.QUIET_HOURS_INVALID,
            f"quietStart={start} and quietEnd={end} must be two different times, or both null",
        )
