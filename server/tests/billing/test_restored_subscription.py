"""A subscription that moves to a new account brings no second set of goods for one payment."""

import pytest

from kerbnote.gifts.models import GiftShipment
from tests.support.billing import NEXT_PERIOD_END, PERIOD_END, verify_receipt
from tests.support.stickers import ADDRESS, mark_shipment, place_order


@pytest.fixture
async def new_account(harness, production_stores, google_play, owner, vehicle):
    """Holds the subscription of a deleted account that was sent one sticker and one gift."""
    google_play.set_subscription("token", expires_at=PERIOD_END, order_id="GPA.1")
    await verify_receipt(owner, "google_play", "token")
    await mark_shipment(harness, await place_order(owner, vehicle), "shipped")
    [gift] = (await owner.patch_json("/gift", address=ADDRESS))["shipments"]
    await mark_shipment(harness, gift, "shipped", GiftShipment)
    await owner.request_json("DELETE", "/account")
    # The job cancels the subscription and deletes its row.
    await harness.advance_clock(minutes=1)
    account = await harness.create_account()
    await verify_receipt(account, "google_play", "token")
    return account


async def test_allowance_counts_the_previous_accounts_order(new_account):
    vehicle = await new_account.create_vehicle()

    options = await new_account.get_json(f"/vehicles/{vehicle['id']}/order-options")

    assert options["allowance"]["remainingCount"] == 1


async def test_same_payment_gives_no_second_gift(new_account):
    assert (await new_account.patch_json("/gift", address=ADDRESS))["shipments"] == []


async def test_next_payment_gives_a_gift(new_account, google_play):
    google_play.set_subscription("token", expires_at=NEXT_PERIOD_END, order_id="GPA.1..0")
    await verify_receipt(new_account, "google_play", "token")

    assert len((await new_account.patch_json("/gift", address=ADDRESS))["shipments"]) == 1
