"""Changes an account's name, and keeps it out of the public texts that are already stored."""

from typing import Any

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.orm import InstrumentedAttribute

from kerbnote.accounts.models import User
from kerbnote.core.errors import ApiError, ErrorCode
from kerbnote.core.public_text import contains_name
from kerbnote.core.runtime import UnitOfWork
from kerbnote.memberships.models import Membership
from kerbnote.orders.models import StickerOrder
from kerbnote.preferences.models import Preferences
from kerbnote.quick_replies.models import QuickReply
from kerbnote.shipping.schemas import ShipmentStatus
from kerbnote.tiers.entitlements import Feature, has_feature
from kerbnote.vehicles.models import Vehicle, match_owned_vehicles

# A column, the account's rows in it, and the feature that is needed to edit it.
_TextSource = tuple[InstrumentedAttribute[Any], ColumnElement[bool], Feature | None]


async def rename_account(uow: UnitOfWork, *, user: User, name: str) -> None:
    """Rename the locked user, unless one of their public texts contains `name`.

    A text above the user's tier cannot be edited, and an upgrade would show it, so it is erased.
    """
    for column, is_owned, feature in _list_text_sources(user):
        stored_texts = await uow.session.scalars(select(column).where(is_owned))
        texts = [text for text in stored_texts if text and contains_name(text, name)]
        if not texts:
            continue
        if feature is None or has_feature(user.tier, feature):
            raise ApiError(
                ErrorCode.NAME_IN_PUBLIC_TEXT,
                f"field=name is contained in the public text column={column}",
                {"field": "name", "text": texts[0]},
            )
        model = column.class_
        erasure = update(model).values({column: None}) if column.nullable else delete(model)
        await uow.session.execute(erasure.where(is_owned, column.in_(texts)))
    user.name = name
    await uow.session.execute(
        update(Membership).filter_by(user_id=user.id).values(member_name=name)
    )


def _list_text_sources(user: User) -> list[_TextSource]:
    # Once printing has started, the order can no longer be cancelled.
    is_waiting = (StickerOrder.user_id == user.id) & (StickerOrder.status == ShipmentStatus.PAID)
    return [
        (Vehicle.nickname, match_owned_vehicles(user.id), None),
        (Vehicle.emergency_note, match_owned_vehicles(user.id), Feature.EMERGENCY_NOTE),
        (Preferences.auto_reply_text, Preferences.user_id == user.id, Feature.CUSTOM_REPLIES),
        (QuickReply.text, QuickReply.user_id == user.id, Feature.CUSTOM_REPLIES),
        (StickerOrder.label, is_waiting, None),
    ]
