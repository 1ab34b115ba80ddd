from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from kerbnote.accounts.locking import lock_user
from kerbnote.accounts.models import User
from kerbnote.core.runtime import UnitOfWork
from kerbnote.gifts.erasure import erase_gift_addresses
from kerbnote.gifts.models import GiftPreferences, GiftShipment
from kerbnote.gifts.scheduling import create_due_gifts
from kerbnote.gifts.schemas import Gift, GiftStatus, GiftUpdate
from kerbnote.shipping.addresses import (
    accept_address,
    erase_last_address,
    find_last_address,
    format_address,
)
from kerbnote.shipping.schemas import CancellationReason, Shipment, ShipmentStatus
from kerbnote.tiers.entitlements import Feature, require_feature

HISTORY_LENGTH = 12


async def describe_gift(uow: UnitOfWork, *, user: User) -> Gift:
    require_feature(user.tier, Feature.SCENT_GIFT)
    preferences = await uow.session.get(GiftPreferences, user.id) or GiftPreferences()
    statement = select(GiftShipment).filter_by(user_id=user.id).limit(HISTORY_LENGTH)
    shipments = list(await uow.session.scalars(statement.order_by(GiftShipment.period_end.desc())))

    if preferences.opted_out:
        status = GiftStatus.OPTED_OUT
    elif preferences.address is None:
        status = GiftStatus.ADDRESS_NEEDED
    elif shipments and shipments[0].shipped_at and shipments[0].period_end > uow.now:
        status = GiftStatus.SHIPPED
    else:
        status = GiftStatus.SCHEDULED
    return Gift(
        status=status,
        address=preferences.address,
        formatted_address=format_address(preferences.address, user.language),
        shipments=[Shipment.model_validate(shipment) for shipment in shipments],
    )


async def update_gift(uow: UnitOfWork, *, user: User, fields: GiftUpdate) -> None:
    """Change the preferences, and with them any gift that is not being packed yet."""
    user = await lock_user(uow, user.id)
    require_feature(user.tier, Feature.SCENT_GIFT)
    await uow.session.execute(
        insert(GiftPreferences).values(user_id=user.id).on_conflict_do_nothing()
    )
    preferences = await uow.session.get_one(GiftPreferences, user.id, with_for_update=True)
    if fields.address:
        preferences.address = await accept_address(uow, user_id=user.id, address=fields.address)
    if fields.opted_out is not None:
        preferences.opted_out = fields.opted_out

    if preferences.opted_out:
        await _stop_gifts(uow, preferences)
    elif preferences.address:
        await _resume_gifts(uow, preferences)


async def _stop_gifts(uow: UnitOfWork, preferences: GiftPreferences) -> None:
    """Cancel the waiting gift, and erase the address except from a gift that is being packed."""
    update_shipments = update(GiftShipment).filter_by(user_id=preferences.user_id)
    await uow.session.execute(
        update_shipments.filter_by(status=ShipmentStatus.PAID).values(
            status=ShipmentStatus.CANCELLED,
            cancelled_at=uow.now,
            cancellation_reason=CancellationReason.CUSTOMER,
        )
    )
    if preferences.address == await find_last_address(uow, user_id=preferences.user_id):
        await erase_last_address(uow, user_id=preferences.user_id)
    preferences.address = None
    await erase_gift_addresses(uow, GiftShipment.user_id == preferences.user_id)


async def _resume_gifts(uow: UnitOfWork, preferences: GiftPreferences) -> None:
    update_shipments = update(GiftShipment).filter_by(user_id=preferences.user_id)
    # Opting in again restores this billing month's gift instead of adding one.
    await uow.session.execute(
        update_shipments.where(
            GiftShipment.cancellation_reason == CancellationReason.CUSTOMER,
            GiftShipment.period_end > uow.now,
        ).values(status=ShipmentStatus.PAID, cancelled_at=None, cancellation_reason=None)
    )
    await uow.session.execute(
        update_shipments.filter_by(status=ShipmentStatus.PAID).values(address=preferences.address)
    )
    await create_due_gifts(uow, User.id == preferences.user_id)
