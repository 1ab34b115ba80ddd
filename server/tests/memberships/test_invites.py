import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import update

from kerbnote.accounts.models import User
from kerbnote.fleet.models import Fleet
from kerbnote.memberships.invites import invite_members
from kerbnote.memberships.models import MembershipRole
from tests.support.invites import invite_recipient, read_invite_code


@pytest.fixture
async def owner(harness):
    return await harness.create_account(tier="business")


@pytest.fixture
async def invite(owner, vehicle):
    return (await invite_recipient(owner, [vehicle])).json()


@pytest.fixture
async def code(harness, invite):
    return await read_invite_code(harness)


@pytest.fixture
async def invitee(harness):
    return await harness.create_account(name="Sam Taylor", email="sam@example.com")


async def accept_invite(account, code):
    return await account.post("/invites/accept", json={"code": code})


async def invite_drivers(harness, owner, emails):
    async with harness.runtime.open_unit_of_work() as uow:
        user = await uow.session.get_one(User, owner.id)
        return await invite_members(
            uow, owner=user, inviter=user, role=MembershipRole.DRIVER, emails=emails
        )


async def test_accepting_returns_what_is_shared(invite, code, invitee, vehicle):
    assert (await accept_invite(invitee, code)).json() == {
        "id": invite["id"],
        "role": "recipient",
        "ownerName": "Alex Morgan",
        "fleetName": None,
        "paused": False,
        "vehicles": [{"id": vehicle["id"], "nickname": "Blue hatch", "colour": None}],
    }


async def test_accepting_notifies_the_owner(harness, owner, code, invitee):
    await accept_invite(invitee, code)

    assert [push.body for push in await harness.list_pushes(owner)] == [
        "Sam Taylor now gets alerts for the vehicles you shared."
    ]


async def test_signing_up_with_the_invited_address_gives_no_access(
    harness, invite, invitee, vehicle
):
    await harness.send_alert(vehicle)

    assert await harness.list_pushes(invitee) == []
    assert await invitee.list_alerts() == []
    assert (await invitee.get(f"/vehicles/{vehicle['id']}")).status_code == 404


async def test_code_works_for_an_account_with_another_address(harness, code):
    assert (await accept_invite(await harness.create_account(), code)).status_code == 200


async def test_typed_code_ignores_case_spacing_and_lookalikes(code, invitee):
    typed_code = " " + code.lower().replace("-", " ").replace("0", "o").replace("1", "l")

    assert (await accept_invite(invitee, typed_code)).status_code == 200


async def test_one_of_several_concurrent_accounts_gets_the_code(harness, code):
    accounts = [await harness.create_account() for _ in range(4)]

    responses = await asyncio.gather(*(accept_invite(account, code) for account in accounts))

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


async def test_code_is_valid_until_7_days_have_passed(harness, code, invitee):
    harness.skip_time(days=7, seconds=-1)

    assert (await accept_invite(invitee, code)).status_code == 200


async def test_code_expires_after_7_days(harness, owner, code, invitee):
    harness.skip_time(days=7)

    assert (await accept_invite(invitee, code)).json()["code"] == "invite_expired"
    assert (await owner.get_json("/recipients"))["items"][0]["inviteExpired"] is True


async def test_resending_replaces_the_code(harness, owner, invite, code, invitee):
    harness.skip_time(days=8)

    await owner.post_json(f"/recipients/{invite['id']}/resend")

    assert (await accept_invite(invitee, code)).json()["code"] == "invite_code_invalid"
    assert (await accept_invite(invitee, await read_invite_code(harness))).status_code == 200


async def test_resending_an_accepted_invite_is_refused(owner, invite, code, invitee):
    await accept_invite(invitee, code)

    response = await owner.post(f"/recipients/{invite['id']}/resend")

    assert response.json()["code"] == "invite_already_accepted"


async def test_one_address_gets_5_invites_an_hour(owner, invite):
    responses = [await owner.post(f"/recipients/{invite['id']}/resend") for _ in range(5)]

    assert [response.status_code for response in responses] == [200, 200, 200, 200, 429]


async def test_code_of_a_withdrawn_invite_is_invalid(owner, invite, code, invitee):
    await owner.delete(f"/recipients/{invite['id']}")

    assert (await accept_invite(invitee, code)).json()["code"] == "invite_code_invalid"


async def test_owner_cannot_accept_their_own_invite(owner, code):
    assert (await accept_invite(owner, code)).json()["code"] == "invite_to_self"


async def test_member_cannot_accept_a_second_invite_to_the_same_role(harness, owner, code):
    member = await harness.add_member(owner, "recipient")

    assert (await accept_invite(member, code)).json()["code"] == "already_member"


async def test_the_11th_code_attempt_is_throttled(code, invitee):
    for _ in range(10):
        await accept_invite(invitee, "0000-0000-0000")

    assert (await accept_invite(invitee, code)).status_code == 429


async def test_mail_uses_the_language_of_the_invited_account(harness, owner, vehicle, invitee):
    await invitee.patch_json("/account", language="de")

    await invite_recipient(owner, [vehicle])

    message = (await harness.list_mail("sam@example.com"))[-1]
    assert message.subject == "Alex Morgan möchte Fahrzeugmeldungen mit dir teilen"


async def test_driver_invite_names_the_fleet(harness, owner):
    await harness.execute(update(Fleet).values(name="Acme Vans"))

    await invite_drivers(harness, owner, ["kim@example.com"])

    (message,) = await harness.list_mail("kim@example.com")
    assert message.subject == "Alex Morgan (Acme Vans) has invited you as a driver on Kerbnote"


async def test_bulk_invite_reuses_memberships_and_skips_the_owner(harness, owner):
    driver = await harness.add_member(owner, "driver")

    ids = await invite_drivers(harness, owner, [driver.email, "kim@example.com", owner.email])

    assert ids.keys() == {driver.email, "kim@example.com"}
    assert ids[driver.email] == driver.membership_id
    invites = [message for message in await harness.list_mail() if "/invite/" in message.text]
    assert [message.recipient for message in invites] == ["kim@example.com"]


async def test_mailed_link_opens_a_page_that_links_to_the_app(harness, code):
    (message,) = await harness.list_mail("sam@example.com")
    url = next(line for line in message.text.splitlines() if line.startswith("https://"))

    response = await harness.anonymous.get(url)

    assert f'href="kerbnote://invite/{code}"' in response.text
    assert "Alex" not in response.text


async def test_truncated_link_says_that_it_is_incomplete(harness):
    response = await harness.anonymous.get("/invite/7K4M")

    assert response.status_code == 404
    assert "This link is incomplete" in response.text


async def test_downgrade_pauses_the_membership(harness, owner, code, invitee):
    await accept_invite(invitee, code)

    await harness.set_tier(owner, "premium")

    (membership,) = (await invitee.get_json("/memberships"))["items"]
    assert (membership["paused"], membership["vehicles"]) == (True, [])


@pytest.mark.parametrize("role", ["recipient", "driver", "manager"])
async def test_leaving_ends_access_and_notifies_the_owner(harness, owner, vehicle, role):
    member = await harness.add_member(owner, role, [] if role == "manager" else [vehicle])

    await member.request_json("DELETE", f"/memberships/{member.membership_id}")

    assert (await member.get(f"/vehicles/{vehicle['id']}")).status_code == 404
    assert (await member.get_json("/memberships"))["items"] == []
    assert [push.title for push in await harness.list_pushes(owner)] == [f"A {role} has left"]


async def test_another_account_cannot_see_or_leave_a_membership(harness, owner, invitee):
    member = await harness.add_member(owner, "recipient")

    assert (await invitee.delete(f"/memberships/{member.membership_id}")).status_code == 404
    assert (await invitee.get_json("/memberships"))["items"] == []


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/memberships"), ("DELETE", "/memberships/{}"), ("POST", "/invites/accept")],
)
async def test_anonymous_request_returns_401(harness, method, path):
    assert (await harness.anonymous.request(method, path.format(uuid4()))).status_code == 401
