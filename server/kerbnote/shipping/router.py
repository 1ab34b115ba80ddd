import asyncio

from fastapi import APIRouter

from kerbnote.auth.dependencies import CurrentUser
from kerbnote.core.dependencies import RequestUnitOfWork
from kerbnote.core.i18n import Language
from kerbnote.shipping import addresses
from kerbnote.shipping.schemas import Address, CheckedAddress, ShippingOptions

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


@router.post("/addresses/check")
async def check_address(body: Address, user: CurrentUser) -> CheckedAddress:
    """Return the address as its postal label will show it, without storing it."""
    address = addresses.normalize_address(body)
    return CheckedAddress(formatted_address=addresses.format_address(address, user.language))
