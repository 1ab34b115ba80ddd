import pytest

from kerbnote.alerts.models import Alert
from kerbnote.blocks.models import Block
from kerbnote.memberships.models import Membership
from tests.support.codes import confirm_email
from tests.support.database import count_rows
from tests.support.harness import PASSWORD
from tests.support.invites import RECIPIENT_EMAIL, invite_recipient, read_invite_code
from tests.support.stickers import FULFILMENT_EMAIL, place_order


async def test_deletion_ends_every_session(harness, owner):
    other_session = await harness.sign_in(owner)

    await owner.request_json("DELETE", "/account")

    assert (await owner.get("/account")).status_code == 401
    assert (await other_session.get("/account")).status_code == 401


async def test_deleted_account_cannot_sign_in(harness, owner):
    await owner.request_json("DELETE", "/account")

    body = {"email": owner.email, "password": PASSWORD}
    assert (await harness.anonymous.post("/auth/signin", json=body)).status_code == 401


async def test_address_can_sign_up_again_with_an_empty_account(harness, owner, vehicle):
    await owner.request_json("DELETE", "/account")

    new_account = await harness.create_account(email=owner.email)

    assert (await new_account.get_json("/vehicles"))["items"] == []


async def test_deletion_deactivates_the_codes(harness, owner, vehicle):
    await owner.request_json("DELETE", "/account")

    response = await harness.create_scanner().submit_alert(vehicle)

    assert "This code is no longer active" in response.text


async def test_deletion_stops_emergency_reminders(harness, owner, vehicle):
    await harness.send_alert(vehicle, "emergency")

    await owner.request_json("DELETE", "/account")
    await harness.advance_clock(minutes=10)

    assert len(await harness.list_pushes()) == 1


async def test_deletion_leaves_another_account_unchanged(harness, owner, vehicle):
    await (await harness.create_account()).request_json("DELETE", "/account")

    await harness.send_alert(vehicle)

    assert len(await harness.list_pushes(owner)) == 1


@pytest.mark.parametrize(("days", "expected_count"), [(29, 1), (30, 0)])
async def test_alerts_and_blocks_are_deleted_after_30_days(
    harness, owner, vehicle, days, expected_count
):
    await owner.post_json(f"/alerts/{await harness.send_alert(vehicle)}/block")
    await owner.request_json("DELETE", "/account")

    harness.skip_time(days=days)
    await harness.advance_clock(seconds=0)

    assert await count_rows(harness, Alert) == expected_count
    assert await count_rows(harness, Block) == expected_count


@pytest.mark.parametrize("role", ["driver", "manager"])
async def test_fleet_member_loses_access_and_is_told(harness, role):
    owner = await harness.create_account(tier="business")
    vehicle = await owner.create_vehicle()
    member = await harness.add_member(owner, role, [vehicle] if role == "driver" else [])

    await owner.request_json("DELETE", "/account")

    assert (await member.get(f"/vehicles/{vehicle['id']}")).status_code == 404
    assert (await member.get_json("/account"))["fleetId"] is None
    assert [push.title for push in await harness.list_pushes(member)] == [
        "Shared alerts have stopped"
    ]


async def test_deleted_recipient_leaves_the_owner_and_the_alert(harness):
    owner = await harness.create_account(tier="ultimate")
    vehicle = await owner.create_vehicle()
    recipient = await harness.add_member(owner, "recipient", [vehicle])
    alert_id = await harness.send_alert(vehicle)
    await recipient.post_json(f"/alerts/{alert_id}/acknowledge")

    await recipient.request_json("DELETE", "/account")

    assert await count_rows(harness, Membership) == 0
    assert (await owner.get_json(f"/alerts/{alert_id}"))["status"] == "acknowledged"


async def test_impact_counts_what_a_fleet_owner_would_lose(harness):
    owner = await harness.create_account(tier="business")
    vehicles = [await owner.create_vehicle(), await owner.create_vehicle()]
    await harness.add_member(owner, "driver", vehicles)
    await harness.add_member(owner, "manager")
    await harness.add_member(owner, "recipient", vehicles)
    await place_order(owner, vehicles[0])

    impact = await owner.get_json("/account/deletion-impact")

    assert impact == {
        "vehicleCount": 2,
        "recipientCount": 1,
        "ownsFleet": True,
        "fleetMemberCount": 2,
        "hasSharedAccess": False,
        "unshippedOrderCount": 1,
    }


@pytest.mark.parametrize(("is_confirmed", "expected_count"), [(False, 1), (True, 0)])
async def test_pending_invite_is_erased_only_for_a_confirmed_address(
    harness, owner, vehicle, is_confirmed, expected_count
):
    account = await harness.create_account(email=RECIPIENT_EMAIL)
    if is_confirmed:
        await confirm_email(harness, account)
    await harness.set_tier(owner, "ultimate")
    await invite_recipient(owner, [vehicle])

    await account.request_json("DELETE", "/account")

    assert await count_rows(harness, Membership) == expected_count


async def test_membership_that_another_account_accepted_is_kept(harness, owner, vehicle):
    await harness.set_tier(owner, "ultimate")
    await invite_recipient(owner, [vehicle])
    recipient = await harness.create_account()
    await recipient.post_json("/invites/accept", code=await read_invite_code(harness))
    account = await harness.create_account(email=RECIPIENT_EMAIL)
    await confirm_email(harness, account)

    await account.request_json("DELETE", "/account")

    assert (await recipient.get(f"/vehicles/{vehicle['id']}")).status_code == 200


async def test_queued_mail_of_another_account_to_the_same_address_is_kept(harness, owner, vehicle):
    await harness.set_tier(owner, "premium")
    account = await harness.create_account(email=FULFILMENT_EMAIL)
    await place_order(owner, vehicle)

    await account.request_json("DELETE", "/account")

    assert len(await harness.list_mail(FULFILMENT_EMAIL)) == 1
