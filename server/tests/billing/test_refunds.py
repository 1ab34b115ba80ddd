"""A refund cancels the goods that its payment bought and that have not shipped."""

import pytest
from sqlalchemy import select

from kerbnote.gifts.models import GiftShipment
from kerbnote.orders.models import StickerOrder
from tests.support.billing import NEXT_PERIOD_END, PERIOD_END, get_tier, verify_receipt
from tests.support.stickers import ADDRESS, FULFILMENT_EMAIL, mark_shipment, place_order

pytestmark = pytest.mark.usefixtures("production_stores")

APPLE_EXPIRED, APPLE_REVOKED = 2, 5


async def order_goods(owner, vehicle):
    await owner.patch_json("/gift", address=ADDRESS)
    return await place_order(owner, vehicle)


@pytest.fixture
async def apple_order(owner, vehicle, app_store):
    app_store.set_subscription("1000", expires_at=PERIOD_END)
    await verify_receipt(owner, "app_store", "1000")
    return await order_goods(owner, vehicle)


@pytest.fixture
async def google_order(owner, vehicle, google_play):
    google_play.set_subscription("token", expires_at=PERIOD_END, order_id="GPA.1")
    await verify_receipt(owner, "google_play", "token")
    return await order_goods(owner, vehicle)


async def get_order_and_gift_statuses(harness):
    return [
        (await harness.execute(select(model.status))).scalar_one()
        for model in (StickerOrder, GiftShipment)
    ]


@pytest.mark.parametrize(
    ("store_status", "expected"), [(APPLE_REVOKED, "cancelled"), (APPLE_EXPIRED, "paid")]
)
async def test_app_store_subscription_cancels_its_goods_only_if_revoked(
    harness, app_store, apple_order, store_status, expected
):
    app_store.set_subscription("1000", expires_at=PERIOD_END, status=store_status)

    await harness.advance_clock(days=1)

    assert await get_order_and_gift_statuses(harness) == [expected, expected]


@pytest.mark.parametrize(
    ("order_state", "expected"),
    [("REFUNDED", "cancelled"), ("PENDING_REFUND", "cancelled"), ("PROCESSED", "paid")],
)
async def test_ended_google_subscription_cancels_its_goods_only_if_refunded(
    harness, google_play, google_order, order_state, expected
):
    google_play.set_subscription("token", expires_at=PERIOD_END, order_id="GPA.1", state="EXPIRED")
    google_play.order_states["GPA.1"] = order_state

    await harness.advance_clock(days=1)

    assert await get_order_and_gift_statuses(harness) == [expected, expected]


async def test_unreadable_google_order_does_not_keep_the_tier(
    harness, owner, google_play, google_order
):
    google_play.set_subscription("token", expires_at=PERIOD_END, order_id="GPA.1", state="EXPIRED")
    google_play.order_states.clear()

    await harness.advance_clock(days=1)

    assert await get_tier(owner) == "free"


async def test_refunded_order_has_the_refund_as_its_reason(harness, owner, app_store, apple_order):
    app_store.set_subscription("1000", expires_at=PERIOD_END, status=APPLE_REVOKED)

    await harness.advance_clock(days=1)

    assert (await owner.get_json(f"/orders/{apple_order['id']}"))[
        "cancellationReason"
    ] == "refunded"


async def test_refund_leaves_a_shipped_order(harness, app_store, apple_order):
    await mark_shipment(harness, apple_order, "shipped")
    app_store.set_subscription("1000", expires_at=PERIOD_END, status=APPLE_REVOKED)

    await harness.advance_clock(days=1)

    assert await get_order_and_gift_statuses(harness) == ["shipped", "cancelled"]


async def test_refund_leaves_the_goods_of_an_earlier_payment(harness, app_store, apple_order):
    app_store.set_subscription(
        "1000", expires_at=NEXT_PERIOD_END, transaction_id="2", status=APPLE_REVOKED
    )

    await harness.advance_clock(days=1)

    assert await get_order_and_gift_statuses(harness) == ["paid", "paid"]


async def test_refund_is_mailed_to_the_customer_and_to_fulfilment(
    harness, owner, app_store, apple_order
):
    app_store.set_subscription("1000", expires_at=PERIOD_END, status=APPLE_REVOKED)

    await harness.advance_clock(days=1)

    customer_mail = await harness.list_mail(owner.email)
    fulfilment_mail = await harness.list_mail(FULFILMENT_EMAIL)
    assert sum("was refunded" in message.text for message in customer_mail) == 2
    assert fulfilment_mail[-1].subject.endswith("cancelled, do not print or ship")
