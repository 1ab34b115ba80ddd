import asyncio

import pytest
from sqlalchemy import select

from kerbnote.billing.models import Subscription
from tests.support.stickers import (
    ADDRESS,
    FULFILMENT_EMAIL,
    build_order,
    decode_pdf,
    get_refusal,
    place_order,
)


async def get_allowance(account, vehicle):
    return (await account.get_json(f"/vehicles/{vehicle['id']}/order-options"))["allowance"]


async def test_order_is_paid_by_the_subscriptions_transaction(harness, order):
    transaction_id = (await harness.execute(select(Subscription.transaction_id))).scalar_one()

    assert (order["status"], order["paymentId"]) == ("paid", transaction_id)


async def test_fulfilment_gets_the_address_and_a_pdf_of_the_vehicles_code(harness, vehicle, order):
    [message] = await harness.list_mail(FULFILMENT_EMAIL)

    assert message.subject == f"Sticker order {order['number']}: new order"
    assert "Alex Morgan\n12 Mill Lane\nBRISTOL\nBS1 4DJ\nUnited Kingdom" in message.text
    assert decode_pdf(message.attachment.content) == [vehicle["qrUrl"]]


async def test_customer_is_mailed_in_their_language(harness, owner, vehicle):
    await owner.patch_json("/account", language="de")

    order = await place_order(owner, vehicle)

    [message] = await harness.list_mail(owner.email)
    assert message.subject == f"Deine Aufkleber-Bestellung {order['number']} ist eingegangen"
    assert "Vereinigtes Königreich" in message.text


async def test_smtp_outage_delays_order_mail_and_loses_none(harness, owner, vehicle, monkeypatch):
    async def refuse_connection(message):
        raise ConnectionRefusedError

    with monkeypatch.context() as patch:
        patch.setattr(harness.services.mailer, "send", refuse_connection)
        await place_order(owner, vehicle)
        await harness.advance_clock(minutes=10)
        assert await harness.list_mail() == []
    await harness.advance_clock(hours=1)

    recipients = sorted(message.recipient for message in await harness.list_mail())
    assert recipients == [FULFILMENT_EMAIL, owner.email]


async def test_concurrent_requests_with_one_key_make_one_order(harness, owner, vehicle):
    body = build_order(vehicle)

    orders = await asyncio.gather(*(owner.post_json("/orders", **body) for _ in range(3)))

    assert len({order["id"] for order in orders}) == 1
    assert len(await harness.list_mail(FULFILMENT_EMAIL)) == 1


async def test_repeated_key_returns_the_order_that_used_up_the_allowance(owner, vehicle, order):
    body = build_order(vehicle)
    last_order = await owner.post_json("/orders", **body)

    assert (await owner.post_json("/orders", **body))["id"] == last_order["id"]


async def test_concurrent_orders_cannot_pass_two_for_a_vehicle(owner, vehicle):
    await owner.create_vehicle("Camper")

    responses = await asyncio.gather(
        *(owner.post("/orders", json=build_order(vehicle)) for _ in range(4))
    )

    assert sorted(response.status_code for response in responses) == [201, 201, 403, 403]


async def test_allowance_returns_twelve_months_after_each_order(harness, owner, vehicle, order):
    harness.skip_time(days=100)
    await place_order(owner, vehicle)
    exhausted_allowance = await get_allowance(owner, vehicle)

    harness.skip_time(days=265)

    assert exhausted_allowance == {"remainingCount": 0, "renewsAt": "2028-01-11T12:00:00Z"}
    assert await get_allowance(owner, vehicle) == {"remainingCount": 1, "renewsAt": None}


async def test_cancelled_order_does_not_count(owner, vehicle, order):
    await owner.post_json(f"/orders/{order['id']}/cancel")

    assert (await get_allowance(owner, vehicle))["remainingCount"] == 2


async def test_account_cap_applies_across_vehicles(harness, owner, order):
    harness.settings.sticker_order_cap = 1

    response = await owner.post("/orders", json=build_order(await owner.create_vehicle("Camper")))

    assert get_refusal(response) == (403, "sticker_limit_reached")


async def test_free_tier_is_refused(harness, owner, vehicle):
    await harness.set_tier(owner, "free")

    responses = [
        await owner.get(f"/vehicles/{vehicle['id']}/order-options"),
        await owner.post("/orders", json=build_order(vehicle)),
    ]

    assert list(map(get_refusal, responses)) == [(403, "feature_locked")] * 2


async def test_paused_vehicle_is_refused(harness, owner):
    await harness.set_tier(owner, "ultimate")
    for index in range(4):
        harness.skip_time(seconds=1)
        newest_vehicle = await owner.create_vehicle(f"Van {index}")
    await harness.set_tier(owner, "premium")

    response = await owner.post("/orders", json=build_order(newest_vehicle))

    assert get_refusal(response) == (409, "vehicle_paused")


async def test_fleet_manager_cannot_spend_the_owners_allowance(harness, owner, vehicle):
    await harness.set_tier(owner, "business")
    manager = await harness.add_member(owner, "manager", tier="premium")

    response = await manager.post("/orders", json=build_order(vehicle))

    assert get_refusal(response) == (403, "role_forbidden")


@pytest.mark.parametrize(
    ("label", "expected_code"),
    [
        ("Call 07700 900123", "public_text_has_phone"),
        ("alex@example.com", "public_text_has_email"),
        ("Alex Morgan’s car", "public_text_has_name"),
        ("Beep 🚗", "label_unprintable"),
        ("x" * 25, "validation_failed"),
    ],
)
async def test_preview_and_order_refuse_the_same_labels(owner, vehicle, label, expected_code):
    responses = [
        await owner.get("/label-preview", params={"label": label}),
        await owner.post("/orders", json=build_order(vehicle, label=label)),
    ]

    assert list(map(get_refusal, responses)) == [(422, expected_code)] * 2


async def test_unprintable_characters_are_named(owner):
    body = (await owner.get("/label-preview", params={"label": "I ❤️ 車"})).json()

    assert body["details"]["characters"] == "❤ 車"
    assert "U+2764 HEAVY BLACK HEART" in body["message"]


async def test_ordered_artwork_is_the_previewed_artwork(owner, vehicle):
    options = await owner.get_json(f"/vehicles/{vehicle['id']}/order-options", language="fr")
    preview = await owner.get_json("/label-preview", label="<b>Zoé</b>", language="fr")

    order = await place_order(owner, vehicle, template="badge", label="<b>Zoé</b>", language="fr")

    assert order["artwork"] in options["artworks"]
    assert order["labelLayer"] == preview["layers"]["badge"]


async def test_last_address_is_remembered(owner, order):
    assert (await owner.get_json("/shipping-options"))["lastAddress"] == ADDRESS


async def test_orders_are_listed_newest_first_in_pages(harness, owner, vehicle, order):
    harness.skip_time(minutes=1)
    newer_order = await place_order(owner, vehicle)

    first_page = await owner.get_json("/orders", limit=1)
    second_page = await owner.get_json("/orders", limit=1, cursor=first_page["nextCursor"])

    items = first_page["items"] + second_page["items"]
    assert [item["id"] for item in items] == [newer_order["id"], order["id"]]
    assert second_page["nextCursor"] is None


async def request_order_endpoints(client, vehicle, order):
    responses = [
        await client.get(f"/vehicles/{vehicle['id']}/order-options"),
        await client.post("/orders", json=build_order(vehicle)),
        await client.get(f"/orders/{order['id']}"),
        await client.put(f"/orders/{order['id']}/address", json=ADDRESS),
        await client.post(f"/orders/{order['id']}/cancel"),
    ]
    return {response.status_code for response in responses}


async def test_anonymous_requests_are_refused(harness, vehicle, order):
    assert await request_order_endpoints(harness.anonymous, vehicle, order) == {401}
    for path in ("/orders", "/label-preview", "/shipping-options"):
        assert (await harness.anonymous.get(path)).status_code == 401


async def test_another_account_finds_nothing(harness, vehicle, order):
    stranger = await harness.create_account(tier="premium")

    assert await request_order_endpoints(stranger, vehicle, order) == {404}
    assert (await stranger.get_json("/orders"))["items"] == []
    assert (await stranger.get_json("/shipping-options"))["lastAddress"] is None
