"""Which settings are each recipient's own, and which are the owner's."""

import pytest

from tests.support.fleet import assign_driver, list_alert_push_ids
from tests.support.invites import read_invite_code

# The clock starts at 12:00 UTC.
QUIET_HOURS = {"quietStart": "11:00", "quietEnd": "13:00"}


@pytest.fixture
async def owner(harness):
    return await harness.create_account(tier="ultimate")


@pytest.fixture
async def recipient(harness, owner, vehicle):
    return await harness.add_member(owner, "recipient", [vehicle], tier="ultimate")


async def collect_by_user(harness, attribute):
    return {push.user_id: getattr(push, attribute) for push in await harness.list_pushes()}


async def test_each_push_is_in_its_readers_language(harness, owner, vehicle, recipient):
    await recipient.patch_json("/account", language="de")

    await harness.send_alert(vehicle, "flat_tyre")

    assert await collect_by_user(harness, "title") == {
        owner.id: "Flat tyre · Blue hatch",
        recipient.id: "Reifen platt · Blue hatch",
    }


async def test_notice_is_in_its_readers_language(harness, owner, vehicle, recipient):
    await recipient.patch_json("/account", language="fr")

    await owner.request_json("DELETE", f"/vehicles/{vehicle['id']}")

    assert await collect_by_user(harness, "title") == {recipient.id: "Véhicule supprimé"}


async def test_siren_is_each_recipients_own(harness, owner, vehicle, recipient):
    await recipient.patch_json("/preferences", siren=False)

    await harness.send_alert(vehicle, "emergency")

    assert await collect_by_user(harness, "sound") == {owner.id: "siren", recipient.id: "default"}


@pytest.mark.parametrize(("tier", "expected_count"), [("premium", 0), ("free", 1)])
async def test_recipients_quiet_hours_follow_their_own_tier(
    harness, vehicle, recipient, tier, expected_count
):
    await recipient.patch_json("/preferences", **QUIET_HOURS)
    await harness.set_tier(recipient, tier)

    await harness.send_alert(vehicle)

    assert len(await harness.list_pushes(recipient)) == expected_count


async def test_recipients_muted_category_does_not_apply(harness, vehicle, recipient):
    await recipient.patch_json("/preferences", mutedCategories=["flat_tyre"])

    await harness.send_alert(vehicle, "flat_tyre")

    assert len(await harness.list_pushes(recipient)) == 1


async def test_recipients_auto_reply_does_not_apply(harness, vehicle, recipient):
    await recipient.patch_json("/preferences", autoReplyPreset="unavailable")

    await harness.send_alert(vehicle)

    assert [alert["autoReplied"] for alert in await recipient.list_alerts()] == [False]


async def test_one_account_is_owner_recipient_and_driver(harness, vehicle, recipient):
    fleet_owner = await harness.create_account(tier="business")
    van = await fleet_owner.create_vehicle("Van 1")
    membership = await fleet_owner.post_json("/fleet/members", email=recipient.email)
    await assign_driver(fleet_owner, [van], membership["id"])
    code = await read_invite_code(harness, recipient.email)
    await recipient.post_json("/invites/accept", code=code)
    own_vehicle = await recipient.create_vehicle("Camper")

    alert_ids = [await harness.send_alert(item) for item in (vehicle, van, own_vehicle)]

    assert await list_alert_push_ids(harness, recipient) == alert_ids
