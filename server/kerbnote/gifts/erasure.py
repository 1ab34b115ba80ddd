"""Erases the address from the finished gifts of accounts that have opted out."""

from sqlalchemy import ColumnElement, update

from kerbnote.core.runtime import Runtime, UnitOfWork
from kerbnote.gifts.models import GiftPreferences, GiftShipment
from kerbnote.shipping.models import UNSHIPPED_STATUSES


async def erase_gift_addresses(uow: UnitOfWork, *conditions: ColumnElement[bool]) -> None:
    await uow.session.execute(
        update(GiftShipment)
        .where(
            GiftShipment.user_id == GiftPreferences.user_id,
            GiftPreferences.address.is_(None),
            GiftShipment.address.is_not(None),
            GiftShipment.status.not_in(UNSHIPPED_STATUSES),
            *conditions,
        )
        .values(address=None)
    )


async def erase_remaining_gift_addresses(runtime: Runtime) -> None:
    """Cover the gifts that were being packed when their account opted out."""
    async with runtime.open_unit_of_work() as uow:
        await erase_gift_addresses(uow)
