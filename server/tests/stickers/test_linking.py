import asyncio
from uuid import uuid4

import pytest

from tests.support.stickers import create_sticker, get_refusal


@pytest.fixture
async def sticker(harness):
    return await create_sticker(harness, "7K4MQ2XD")


@pytest.fixture
async def linked_sticker(owner, vehicle, sticker):
    await owner.post_json("/stickers/link", stickerCode="7K4MQ2XD", vehicleId=vehicle["id"])
    return sticker


def link_sticker(account, vehicle, sticker_code="7K4MQ2XD"):
    body = {"stickerCode": sticker_code, "vehicleId": vehicle["id"]}
    return account.post("/stickers/link", json=body)


def link_to_new_vehicle(account, nickname="Camper"):
    body = {"stickerCode": "7K4MQ2XD", "vehicle": {"nickname": nickname}}
    return account.post("/stickers/link", json=body)


async def list_short_codes(account, vehicle):
    page = await account.get_json(f"/vehicles/{vehicle['id']}/stickers")
    return [item["shortCode"] for item in page["items"]]


async def test_acceptance_check_4_free_account_at_its_limit_links_a_sticker(
    owner, vehicle, sticker
):
    response = await link_sticker(owner, vehicle)

    assert response.status_code == 200
    assert await list_short_codes(owner, vehicle) == ["7K4MQ2XD"]


async def test_linked_sticker_alerts_the_owner(harness, owner, linked_sticker):
    await harness.send_alert({"qrToken": linked_sticker.qr_token})

    assert len(await harness.list_pushes(owner)) == 1


async def test_pdf_printed_before_linking_still_works(harness, owner, vehicle, linked_sticker):
    await harness.send_alert(vehicle)

    assert (await owner.get_json(f"/vehicles/{vehicle['id']}"))["qrUrl"] == vehicle["qrUrl"]
    assert len(await owner.list_alerts()) == 1


@pytest.mark.parametrize(
    "text",
    [
        "7k4m q2xd",
        "7K4M-Q2XD",
        " 7K4M\u2011Q2XD\n",
        "https://kerbnote.test/s/{token}",
        "Look: https://kerbnote.test/s/{token}/?utm=1 ",
        "https://previous.example/s/{token}",
    ],
)
async def test_link_accepts_codes_as_typed_or_pasted(owner, vehicle, sticker, text):
    response = await link_sticker(owner, vehicle, text.format(token=sticker.qr_token))

    assert response.json()["shortCode"] == "7K4MQ2XD"


async def test_link_reads_o_as_zero_and_i_and_l_as_one(harness, owner, vehicle):
    await create_sticker(harness, "0011ABCD")

    assert (await link_sticker(owner, vehicle, "oOil-abcd")).json()["shortCode"] == "0011ABCD"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("https://example.com/menu", (422, "sticker_code_invalid")),
        ("7K4M", (422, "sticker_code_invalid")),
        ("7K4M\x00Q2XD", (422, "validation_failed")),
        ("ZZZZ-ZZZZ", (404, "sticker_not_found")),
        (f"https://kerbnote.test/s/{'a' * 22}", (404, "sticker_not_found")),
    ],
)
async def test_link_refuses_text_that_is_no_sticker(owner, vehicle, text, expected):
    assert get_refusal(await link_sticker(owner, vehicle, text)) == expected


async def test_link_to_a_new_vehicle_creates_it(owner, sticker):
    response = await link_to_new_vehicle(owner)

    [vehicle] = (await owner.get_json("/vehicles"))["items"]
    assert (vehicle["id"], vehicle["nickname"]) == (response.json()["vehicleId"], "Camper")


async def test_vehicle_limit_refusal_leaves_the_sticker_unclaimed(owner, vehicle, sticker):
    assert get_refusal(await link_to_new_vehicle(owner)) == (403, "vehicle_limit_reached")
    assert (await link_sticker(owner, vehicle)).status_code == 200


async def test_link_needs_exactly_one_target(owner, sticker):
    response = await owner.post("/stickers/link", json={"stickerCode": "7K4MQ2XD"})

    assert get_refusal(response) == (422, "validation_failed")


async def test_exactly_one_of_concurrent_claims_wins(harness, sticker):
    accounts = [await harness.create_account() for _ in range(4)]

    responses = await asyncio.gather(*map(link_to_new_vehicle, accounts))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    pages = [await account.get_json("/vehicles") for account in accounts]
    assert sum(len(page["items"]) for page in pages) == 1


async def test_another_accounts_sticker_is_refused_without_details(harness, linked_sticker):
    response = await link_to_new_vehicle(await harness.create_account())

    assert get_refusal(response) == (409, "sticker_taken")
    assert response.json()["details"] == {}


async def test_own_sticker_is_refused_with_its_vehicle(owner, vehicle, linked_sticker):
    response = await link_sticker(owner, vehicle)

    assert get_refusal(response) == (409, "sticker_already_yours")
    assert response.json()["details"] == {"vehicleId": vehicle["id"], "nickname": "Blue hatch"}


async def test_a_vehicles_own_code_cannot_be_claimed(harness, vehicle):
    stranger = await harness.create_account()

    response = await link_sticker(stranger, await stranger.create_vehicle(), vehicle["shortCode"])

    assert get_refusal(response) == (409, "sticker_taken")


async def test_check_neither_claims_the_sticker_nor_reveals_its_token(owner, vehicle, sticker):
    body = await owner.post_json("/stickers/check", stickerCode="7k4m q2xd")

    assert body == {"shortCode": "7K4MQ2XD"}
    assert (await link_sticker(owner, vehicle)).status_code == 200


async def test_short_code_opens_no_scanner_page(harness, linked_sticker):
    assert (await harness.anonymous.get("/s/7K4MQ2XD")).status_code == 404


async def test_short_codes_are_throttled_and_scans_are_not(owner, vehicle, sticker):
    for _ in range(100):
        await owner.post("/stickers/check", json={"stickerCode": "ZZZZZZZZ"})

    assert get_refusal(await link_sticker(owner, vehicle)) == (429, "rate_limited")
    assert (await link_sticker(owner, vehicle, f"/s/{sticker.qr_token}")).status_code == 200


async def test_revoking_stops_only_that_sticker(harness, owner, vehicle, linked_sticker):
    other_sticker = await create_sticker(harness)
    await link_sticker(owner, vehicle, other_sticker.short_code)

    await owner.post_json(f"/stickers/{linked_sticker.id}/revoke")

    page = await harness.anonymous.get(f"/s/{linked_sticker.qr_token}")
    assert "This code is no longer active" in page.text
    assert await list_short_codes(owner, vehicle) == [other_sticker.short_code]
    await harness.send_alert(vehicle)


async def test_revoked_sticker_cannot_be_claimed_again(owner, vehicle, linked_sticker):
    await owner.post_json(f"/stickers/{linked_sticker.id}/revoke")

    assert get_refusal(await link_sticker(owner, vehicle)) == (409, "sticker_revoked")


async def test_regenerating_revokes_linked_stickers(owner, vehicle, linked_sticker):
    await owner.post_json(f"/vehicles/{vehicle['id']}/regenerate")

    assert await list_short_codes(owner, vehicle) == []


async def request_management(harness, client, vehicle, sticker):
    unlinked_sticker = await create_sticker(harness)
    responses = [
        await link_sticker(client, vehicle, unlinked_sticker.short_code),
        await client.get(f"/vehicles/{vehicle['id']}/stickers"),
        await client.post(f"/stickers/{sticker.id}/revoke"),
    ]
    return [response.status_code for response in responses]


async def test_anonymous_requests_are_refused(harness, vehicle, linked_sticker):
    client = harness.anonymous

    assert await request_management(harness, client, vehicle, linked_sticker) == [401] * 3
    assert (await client.post("/stickers/check", json={"stickerCode": "A"})).status_code == 401


async def test_another_account_finds_nothing(harness, vehicle, linked_sticker):
    stranger = await harness.create_account()

    assert await request_management(harness, stranger, vehicle, linked_sticker) == [404] * 3


@pytest.mark.parametrize(
    ("role", "expected"), [("driver", [403, 403, 403]), ("manager", [200, 200, 204])]
)
async def test_only_managing_members_manage_stickers(
    harness, owner, vehicle, linked_sticker, role, expected
):
    await harness.set_tier(owner, "business")
    member = await harness.add_member(owner, role, [vehicle] if role == "driver" else [])

    assert await request_management(harness, member, vehicle, linked_sticker) == expected


async def test_revoking_an_unknown_sticker_returns_404(owner):
    assert (await owner.post(f"/stickers/{uuid4()}/revoke")).status_code == 404
