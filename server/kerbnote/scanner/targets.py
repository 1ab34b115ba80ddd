"""Resolves a scanned token to what the public may see of its vehicle."""

import re
from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Text, bindparam, cast, func, literal_column, select

from kerbnote.accounts.models import User
from kerbnote.alerts.enums import AlertCategory, AutoReplyPreset
from kerbnote.codes.models import Code
from kerbnote.codes.tokens import QR_TOKEN_PATTERN
from kerbnote.core.runtime import UnitOfWork
from kerbnote.preferences.models import Preferences
from kerbnote.tiers.entitlements import Feature, Tier, has_feature
from kerbnote.vehicles.models import DEFAULT_THEME_ID, Vehicle


class InactiveCodeState(StrEnum):
    UNKNOWN = auto()
    REVOKED = auto()
    UNLINKED = auto()
    PAUSED = auto()


class InactiveCodeError(Exception):
    def __init__(self, state: InactiveCodeState) -> None:
        super().__init__(f"code has state={state}")
        self.state = state


@dataclass(frozen=True, slots=True)
class Target:
    """An active vehicle, with the owner's tier and `show_plate` already applied."""

    vehicle_id: UUID
    owner_id: UUID
    nickname: str
    plate: str | None
    emergency_note: str | None
    theme_id: int
    categories: list[AlertCategory]
    auto_reply_preset: AutoReplyPreset | None
    auto_reply_text: str | None


SELECT_TARGET_ROW = (
    select(
        Code.revoked_at,
        Code.vehicle_id,
        Vehicle.owner_id,
        Vehicle.active,
        Vehicle.nickname,
        Vehicle.plate,
        Vehicle.show_plate,
        Vehicle.emergency_note,
        Vehicle.theme_id,
        User.tier,
        Preferences.muted_categories,
        Preferences.auto_reply_preset,
        Preferences.auto_reply_text,
    )
    .outerjoin(Vehicle, Vehicle.id == Code.vehicle_id)
    .outerjoin(User, User.id == Vehicle.owner_id)
    .outerjoin(Preferences, Preferences.user_id == Vehicle.owner_id)
    .where(Code.qr_token == bindparam("qr_token"))
)
_SELECT_AND_LOCK_TARGET_ROW = SELECT_TARGET_ROW.add_columns(
    func.pg_advisory_xact_lock(
        func.hashtextextended(cast(Code.vehicle_id, Text), literal_column("0"))
    )
)


async def resolve_target(uow: UnitOfWork, qr_token: str, *, lock_vehicle: bool = False) -> Target:
    """Raise `InactiveCodeError` unless the token belongs to an active vehicle."""
    row = None
    if re.fullmatch(QR_TOKEN_PATTERN, qr_token):
        statement = _SELECT_AND_LOCK_TARGET_ROW if lock_vehicle else SELECT_TARGET_ROW
        connection = await uow.session.connection()
        row = (await connection.execute(statement, {"qr_token": qr_token})).first()
    if row is None:
        raise InactiveCodeError(InactiveCodeState.UNKNOWN)
    if row.revoked_at:
        raise InactiveCodeError(InactiveCodeState.REVOKED)
    if row.vehicle_id is None:
        raise InactiveCodeError(InactiveCodeState.UNLINKED)
    if not row.active:
        raise InactiveCodeError(InactiveCodeState.PAUSED)
    return build_target(row)


def resolve_theme_id(tier: Tier, stored_theme_id: int) -> int:
    return stored_theme_id if has_feature(tier, Feature.PAGE_THEMES) else DEFAULT_THEME_ID


def build_target(row: Row[*tuple[Any, ...]]) -> Target:
    tier = row.tier
    muted_categories = row.muted_categories if has_feature(tier, Feature.CATEGORY_FILTER) else ()
    reply_text = row.auto_reply_text if has_feature(tier, Feature.CUSTOM_REPLIES) else None
    uses_preset = has_feature(tier, Feature.AUTO_REPLY) and not reply_text
    return Target(
        vehicle_id=row.vehicle_id,
        owner_id=row.owner_id,
        nickname=row.nickname,
        plate=row.plate if row.show_plate else None,
        emergency_note=row.emergency_note if has_feature(tier, Feature.EMERGENCY_NOTE) else None,
        theme_id=resolve_theme_id(tier, row.theme_id),
        categories=[category for category in AlertCategory if category not in muted_categories],
        auto_reply_preset=row.auto_reply_preset if uses_preset else None,
        auto_reply_text=reply_text,
    )
