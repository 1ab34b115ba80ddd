import pytest

from tests.support.stickers import get_refusal, mark_shipment, place_order

NEW_NAME = "Robin Hale"
PUBLIC_TEXT = "Ask robin hale"


@pytest.fixture
async def owner(harness):
    return await harness.create_account(tier="ultimate")


def rename_account(account):
    return account.patch("/account", json={"name": NEW_NAME})


async def test_update_changes_only_the_given_fields(owner):
    await owner.patch_json("/account", tipIndex=3)
    await owner.patch_json("/account", name=NEW_NAME)

    account = await owner.get_json("/account")
    assert (account["name"], account["tipIndex"], account["language"]) == (NEW_NAME, 3, "en")


@pytest.mark.parametrize(
    "store_text",
    [
        lambda owner, _: owner.create_vehicle(PUBLIC_TEXT),
        lambda owner, _: owner.create_vehicle(emergencyNote=PUBLIC_TEXT),
        lambda owner, _: owner.patch_json("/preferences", autoReplyText=PUBLIC_TEXT),
        lambda owner, _: owner.post_json("/quick-replies", text=PUBLIC_TEXT),
        lambda owner, vehicle: place_order(owner, vehicle, label=PUBLIC_TEXT),
    ],
    ids=["nickname", "emergency_note", "auto_reply", "quick_reply", "label"],
)
async def test_name_that_a_public_text_contains_is_refused(owner, vehicle, store_text):
    await store_text(owner, vehicle)

    response = await rename_account(owner)

    assert get_refusal(response) == (422, "name_in_public_text")
    assert response.json()["details"] == {"field": "name", "text": PUBLIC_TEXT}


async def test_deleted_vehicle_does_not_prevent_a_name(owner):
    vehicle = await owner.create_vehicle(PUBLIC_TEXT)
    await owner.request_json("DELETE", f"/vehicles/{vehicle['id']}")

    assert (await rename_account(owner)).status_code == 200


async def test_shipped_label_does_not_prevent_a_name(harness, owner, vehicle):
    await mark_shipment(harness, await place_order(owner, vehicle, label=PUBLIC_TEXT), "shipped")

    assert (await rename_account(owner)).status_code == 200


async def test_another_accounts_text_does_not_prevent_a_name(harness, owner):
    await (await harness.create_account()).create_vehicle(PUBLIC_TEXT)

    assert (await rename_account(owner)).status_code == 200


async def test_texts_above_the_tier_that_contain_the_name_are_erased(harness, owner):
    await owner.create_vehicle(emergencyNote=PUBLIC_TEXT)
    await owner.patch_json("/preferences", autoReplyText=PUBLIC_TEXT)
    for text in (PUBLIC_TEXT, "Coming now"):
        await owner.post_json("/quick-replies", text=text)
    await harness.set_tier(owner, "free")

    await rename_account(owner)

    data = await owner.post_json("/account/export")
    assert data["vehicles"][0]["emergencyNote"] is None
    assert data["preferences"]["autoReplyText"] is None
    assert data["quickReplies"] == ["Coming now"]
