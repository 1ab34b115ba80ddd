import asyncio
from uuid import uuid4

import pytest

from tests.support.invites import invite_recipient, read_invite_code
from tests.support.live import connect_live, receive_event
from tests.support.loopback import serve_asgi


@pytest.fixture
async def owner(harness):
    return await harness.create_account(tier="ultimate")


async def list_alert_pushes(harness, account):
    return [str(push.alert_id) for push in await harness.list_pushes(account) if push.alert_id]


async def test_acceptance_check_11_owner_and_recipient_receive_the_alert(harness, owner, vehicle):
    await invite_recipient(owner, [vehicle])
    recipient = await harness.create_account(name="Sam Taylor", email="sam@example.com")
    await recipient.post_json("/invites/accept", code=await read_invite_code(harness))

    alert_id = await harness.send_alert(vehicle)

    for account in (owner, recipient):
        assert await list_alert_pushes(harness, account) == [alert_id]
        assert [alert["id"] for alert in await account.list_alerts()] == [alert_id]


async def test_invite_is_listed_as_pending_for_7_days(owner, vehicle):
    created = (await invite_recipient(owner, [vehicle], " Sam@Example.com ")).json()

    assert await owner.get_json("/recipients") == {
        "items": [
            {
                "id": created["id"],
                "email": "sam@example.com",
                "name": None,
                "status": "invited",
                "inviteExpiresAt": "2027-01-18T12:00:00Z",
                "inviteExpired": False,
                "vehicles": [{"id": vehicle["id"], "nickname": "Blue hatch", "colour": None}],
            }
        ],
        "nextCursor": None,
        "recipientLimit": 4,
    }


async def test_recipient_gets_no_alert_for_a_vehicle_that_is_not_shared(harness, owner, vehicle):
    recipient = await harness.add_member(owner, "recipient", [vehicle])

    await harness.send_alert(await owner.create_vehicle("Camper"))

    assert await list_alert_pushes(harness, recipient) == []
    assert await recipient.list_alerts() == []


async def test_update_replaces_the_shared_vehicles(harness, owner, vehicle):
    recipient = await harness.add_member(owner, "recipient", [vehicle])
    camper = await owner.create_vehicle("Camper")

    await owner.patch_json(f"/recipients/{recipient.membership_id}", vehicleIds=[camper["id"]])

    vehicles = (await recipient.get_json("/vehicles"))["items"]
    assert [item["nickname"] for item in vehicles] == ["Camper"]


async def test_concurrent_invites_cannot_pass_the_limit_of_4(owner, vehicle):
    responses = await asyncio.gather(
        *(invite_recipient(owner, [vehicle], f"sam{index}@example.com") for index in range(8))
    )

    assert sorted(response.status_code for response in responses) == [201] * 4 + [403] * 4
    refusals = [response.json() for response in responses if response.is_error]
    assert {refusal["code"] for refusal in refusals} == {"recipient_limit_reached"}


async def test_removing_a_recipient_frees_the_slot_and_the_address(owner, vehicle):
    for index in range(4):
        response = await invite_recipient(owner, [vehicle], f"sam{index}@example.com")
    await owner.delete(f"/recipients/{response.json()['id']}")

    assert (await invite_recipient(owner, [vehicle], "sam3@example.com")).status_code == 201


async def test_second_invite_to_one_address_is_refused(owner, vehicle):
    await invite_recipient(owner, [vehicle])

    response = await invite_recipient(owner, [vehicle], "SAM@example.com")

    assert (response.status_code, response.json()["code"]) == (409, "already_invited")


async def test_invite_to_the_owners_address_is_refused(owner, vehicle):
    response = await invite_recipient(owner, [vehicle], owner.email)

    assert (response.status_code, response.json()["code"]) == (422, "invite_to_self")


async def test_invite_with_another_accounts_vehicle_is_refused_and_not_mailed(harness, owner):
    other_vehicle = await (await harness.create_account()).create_vehicle()

    response = await invite_recipient(owner, [other_vehicle])

    assert response.status_code == 404
    assert await harness.list_mail("sam@example.com") == []


async def test_invite_without_vehicles_is_refused(owner):
    assert (await invite_recipient(owner, [])).status_code == 422


async def test_premium_cannot_invite_update_or_resend(harness, owner, vehicle):
    path = f"/recipients/{(await invite_recipient(owner, [vehicle])).json()['id']}"
    await harness.set_tier(owner, "premium")

    responses = [
        await invite_recipient(owner, [vehicle], "kim@example.com"),
        await owner.patch(path, json={"vehicleIds": [vehicle["id"]]}),
        await owner.post(f"{path}/resend"),
    ]

    assert [response.json()["code"] for response in responses] == ["feature_locked"] * 3


async def test_recipient_can_be_removed_after_a_downgrade(harness, owner, vehicle):
    recipient = await harness.add_member(owner, "recipient", [vehicle])
    await harness.set_tier(owner, "free")

    await owner.request_json("DELETE", f"/recipients/{recipient.membership_id}")

    assert (await owner.get_json("/recipients"))["items"] == []


async def test_removal_ends_api_access(harness, owner, vehicle):
    recipient = await harness.add_member(owner, "recipient", [vehicle])
    alert_id = await harness.send_alert(vehicle)

    await owner.delete(f"/recipients/{recipient.membership_id}")

    assert (await recipient.post(f"/alerts/{alert_id}/acknowledge")).status_code == 404
    assert (await recipient.get_json("/vehicles"))["items"] == []


async def test_removal_drops_a_queued_push_and_notifies_the_recipient(harness, owner, vehicle):
    recipient = await harness.add_member(owner, "recipient", [vehicle])
    await harness.create_scanner().submit_alert(vehicle)

    await owner.delete(f"/recipients/{recipient.membership_id}")

    assert [push.title for push in await harness.list_pushes(recipient)] == ["Sharing has ended"]


async def test_removal_ends_events_on_an_open_websocket(harness, owner, vehicle):
    recipient = await harness.add_member(owner, "recipient", [vehicle])
    own_vehicle = await recipient.create_vehicle("Scooter")
    async with serve_asgi(harness.app) as url, connect_live(url, recipient) as websocket:
        await owner.delete(f"/recipients/{recipient.membership_id}")
        await harness.send_alert(vehicle)
        await harness.send_alert(own_vehicle)

        assert await receive_event(websocket) == {"type": "account.changed"}
        assert (await receive_event(websocket))["vehicleId"] == own_vehicle["id"]


@pytest.mark.parametrize(("method", "suffix"), [("PATCH", ""), ("POST", "/resend"), ("DELETE", "")])
async def test_another_account_cannot_change_a_recipient(harness, owner, vehicle, method, suffix):
    path = f"/recipients/{(await invite_recipient(owner, [vehicle])).json()['id']}{suffix}"
    other = await harness.create_account(tier="ultimate")

    response = await other.request(method, path, json={"vehicleIds": [vehicle["id"]]})

    assert response.status_code == 404


async def test_another_account_lists_no_recipients(harness, owner, vehicle):
    recipient = await harness.add_member(owner, "recipient", [vehicle])

    assert (await recipient.get_json("/recipients"))["items"] == []


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", ""), ("POST", ""), ("PATCH", "/{}"), ("POST", "/{}/resend"), ("DELETE", "/{}")],
)
async def test_anonymous_request_returns_401(harness, method, path):
    response = await harness.anonymous.request(method, "/recipients" + path.format(uuid4()))

    assert response.status_code == 401
