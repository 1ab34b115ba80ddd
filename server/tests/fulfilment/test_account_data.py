import pytest
from sqlalchemy import select

from kerbnote.gifts.models import GiftPreferences, GiftShipment
from kerbnote.orders.models import StickerOrder
from kerbnote.shipping.models import LastAddress
from tests.support.stickers import ADDRESS, FULFILMENT_EMAIL, mark_shipment, place_order


@pytest.fixture
async def open_order(harness, owner, vehicle):
    """An unshipped order of an account that also has a shipped order and a waiting gift."""
    await owner.patch_json("/gift", address=ADDRESS)
    await mark_shipment(harness, await place_order(owner, vehicle), "shipped")
    order = await place_order(owner, vehicle, label="Gone surfing")
    await harness.list_mail()
    return order


async def list_values(harness, column):
    return list((await harness.execute(select(column).order_by(column))).scalars())


async def test_deleting_the_account_cancels_what_has_not_shipped(harness, owner, open_order):
    await owner.request_json("DELETE", "/account")

    assert await list_values(harness, StickerOrder.status) == ["cancelled", "shipped"]
    assert await list_values(harness, GiftShipment.status) == ["cancelled"]
    last_message = (await harness.list_mail(FULFILMENT_EMAIL))[-1]
    assert last_message.subject.startswith(f"Sticker order {open_order['number']}: cancelled")


async def test_deleting_the_account_erases_every_address(harness, owner, open_order):
    await owner.request_json("DELETE", "/account")

    for model in (StickerOrder, GiftShipment, GiftPreferences, LastAddress):
        assert not any(await list_values(harness, model.address))


async def test_export_includes_orders_gifts_and_addresses(owner, open_order):
    data = (await owner.post_json("/account/export"))["fulfilment"]

    assert [order["design"]["label"] for order in data["orders"]] == ["", "Gone surfing"]
    assert data["gifts"][0]["address"] == data["lastAddress"] == ADDRESS
