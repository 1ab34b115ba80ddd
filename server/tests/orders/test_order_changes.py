import pytest

from tests.support.stickers import (
    ADDRESS,
    FULFILMENT_EMAIL,
    decode_pdf,
    get_refusal,
    mark_shipment,
    place_order,
)

NEW_ADDRESS = {**ADDRESS, "line1": "3 Quay Street"}


def get_order(account, order):
    return account.get_json(f"/orders/{order['id']}")


async def test_corrected_address_is_mailed_to_fulfilment(harness, owner, order):
    await harness.list_mail()

    response = await owner.put(f"/orders/{order['id']}/address", json=NEW_ADDRESS)

    message = (await harness.list_mail(FULFILMENT_EMAIL))[-1]
    assert response.json()["address"] == NEW_ADDRESS
    assert message.subject.endswith("new address")
    assert "3 Quay Street" in message.text


async def test_cancelling_twice_tells_fulfilment_once(harness, owner, order):
    await harness.list_mail()

    for _ in range(2):
        assert (await owner.post_json(f"/orders/{order['id']}/cancel"))["status"] == "cancelled"

    subjects = [message.subject for message in await harness.list_mail(FULFILMENT_EMAIL)]
    assert subjects[1:] == [f"Sticker order {order['number']}: cancelled, do not print or ship"]


@pytest.mark.parametrize("status", ["printing", "shipped"])
async def test_order_cannot_be_changed_once_printing_starts(harness, owner, order, status):
    await mark_shipment(harness, order, status)

    responses = [
        await owner.put(f"/orders/{order['id']}/address", json=NEW_ADDRESS),
        await owner.post(f"/orders/{order['id']}/cancel"),
    ]

    assert list(map(get_refusal, responses)) == [(409, "shipment_locked")] * 2
    assert (await get_order(owner, order))["canChange"] is False


async def test_customer_is_mailed_once_at_each_status_change(harness, owner, order):
    for status in ("printing", "printing", "shipped", "shipped"):
        await harness.list_mail()
        await mark_shipment(harness, order, status)

    assert [message.subject for message in await harness.list_mail(owner.email)] == [
        f"We have your sticker order {order['number']}",
        f"Your sticker is being printed (order {order['number']})",
        f"Your sticker is on its way (order {order['number']})",
    ]


async def test_order_can_be_cancelled_after_a_downgrade(harness, owner, order):
    await harness.set_tier(owner, "free")

    assert (await owner.post_json(f"/orders/{order['id']}/cancel"))["status"] == "cancelled"


async def test_regeneration_impact_counts_shipped_and_unshipped_orders(
    harness, owner, vehicle, order
):
    await mark_shipment(harness, await place_order(owner, vehicle), "shipped")

    impact = await owner.get_json(f"/vehicles/{vehicle['id']}/regeneration-impact")

    assert impact == {"stickerCount": 1, "orderCount": 1}


@pytest.mark.parametrize("status", [None, "printing"])
async def test_unshipped_order_follows_a_regenerated_code(harness, owner, vehicle, order, status):
    if status:
        await mark_shipment(harness, order, status)
    await harness.list_mail()

    new_vehicle = await owner.post_json(f"/vehicles/{vehicle['id']}/regenerate")

    message = (await harness.list_mail(FULFILMENT_EMAIL))[-1]
    assert decode_pdf(message.attachment.content) == [new_vehicle["qrUrl"]]
    assert (await get_order(owner, order))["isCodeActive"] is True


async def test_shipped_order_keeps_its_revoked_code(harness, owner, vehicle, order):
    await mark_shipment(harness, order, "shipped")

    await owner.post_json(f"/vehicles/{vehicle['id']}/regenerate")

    assert (await get_order(owner, order))["isCodeActive"] is False


async def test_deleting_the_vehicle_cancels_an_unshipped_order(harness, owner, vehicle, order):
    await mark_shipment(harness, order, "printing")
    await harness.list_mail()

    await owner.request_json("DELETE", f"/vehicles/{vehicle['id']}")

    assert (await get_order(owner, order))["cancellationReason"] == "vehicle_deleted"
    assert "because its vehicle was deleted" in (await harness.list_mail(owner.email))[-1].text
    assert "cancelled" in (await harness.list_mail(FULFILMENT_EMAIL))[-1].subject


async def test_replacing_a_vehicle_does_not_reset_the_allowance(harness, owner, vehicle, order):
    await mark_shipment(harness, order, "shipped")
    await owner.request_json("DELETE", f"/vehicles/{vehicle['id']}")

    new_vehicle = await owner.create_vehicle()

    options = await owner.get_json(f"/vehicles/{new_vehicle['id']}/order-options")
    assert options["allowance"]["remainingCount"] == 1
