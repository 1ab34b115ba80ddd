"""Resolves a scanned token to what the public may see of its vehicle."""

import re
from collections.abc import Collection
from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Text, any_, bindparam, cast, func, literal_column, select
from sqlalchemy.dialects.postgresql import ARRAY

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


_SELECT_TARGETS = (
    select(
        Code.qr_token,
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
)
SELECT_TARGET_ROW = _SELECT_TARGETS.where(Code.qr_token == bindparam("qr_token"))
_LOCK_TARGETS = (
    _SELECT_TARGETS.add_columns(
        func.pg_advisory_xact_lock(
            func.hashtextextended(cast(Code.vehicle_id, Text), literal_column("0"))
        )
    )
    .where(Code.qr_token == any_(bindparam("qr_tokens", type_=ARRAY(Text))))
    # PostgreSQL evaluates the lock after the sort, and one order for all prevents deadlocks.
    .order_by(Code.vehicle_id)
)


async def resolve_target(uow: UnitOfWork, qr_token: str) -> Target:
    """Raise `InactiveCodeError` unless the token belongs to an active vehicle."""
    row = None
    if re.fullmatch(QR_TOKEN_PATTERN, qr_token):
        connection = await uow.session.connection()
        row = (await connection.execute(SELECT_TARGET_ROW, {"qr_token": qr_token})).first()
    target = _read_target(row)
    if isinstance(target, InactiveCodeError):
        raise target
    return target


async def lock_targets(
    uow: UnitOfWork, qr_tokens: Collection[str]
) -> dict[str, Target | InactiveCodeError]:
    """Resolve each token, and lock its vehicle against other submissions until the commit."""
    valid_tokens = [token for token in qr_tokens if re.fullmatch(QR_TOKEN_PATTERN, token)]
    connection = await uow.session.connection()
    rows = await connection.execute(_LOCK_TARGETS, {"qr_tokens": valid_tokens})
    rows_by_token = {row.qr_token: row for row in rows}
    return {token: _read_target(rows_by_token.get(token)) for token in qr_tokens}


def _read_target(row: Row[*tuple[Any, ...]] | None) -> Target | InactiveCodeError:
    if row is None:
        return InactiveCodeError(InactiveCodeState.UNKNOWN)
    if row.revoked_at:
        return InactiveCodeError(InactiveCodeState.REVOKED)
    if row.vehicle_id is None:
        return InactiveCodeError(InactiveCodeState.UNLINKED)
    if not row.active:
        return InactiveCodeError(InactiveCodeState.PAUSED)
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
