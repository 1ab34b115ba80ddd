import asyncio

from fastapi import APIRouter

from kerbnote.auth.dependencies import CurrentUser
from kerbnote.core.dependencies import RequestUnitOfWork
from kerbnote.core.i18n import Language
from kerbnote.shipping import addresses
from kerbnote.shipping.schemas import ShippingOptions

router = APIRouter(tags=["shipping"])


@router.get("/shipping-options")
async def get_shipping_options(
    user: CurrentUser, uow: RequestUnitOfWork, language: Language = Language.EN
) -> ShippingOptions:
    """What an address form needs: each country's rules and the account's last address."""
    return ShippingOptions(
        # The first call reads a file for each country.
        countries=await asyncio.to_thread(addresses.list_countries, language),
        last_address=await addresses.find_last_address(uow, user_id=user.id),
    )
