from tests.support.harness import PASSWORD


async def list_sessions(account, **params):
    return (await account.get_json("/account/sessions", **params))["items"]


async def test_list_describes_each_session_newest_first(harness, owner):
    harness.skip_time(minutes=1)
    await harness.anonymous.post_json(
        "/auth/signin", email=owner.email, password=PASSWORD, deviceName="Pixel 9"
    )

    sessions = await list_sessions(owner)

    assert [(item["name"], item["pushPlatform"], item["isCurrent"]) for item in sessions] == [
        ("Pixel 9", None, False),
        (None, "ios", True),
    ]


async def test_list_is_paginated(harness, owner):
    await harness.sign_in(owner)

    first_page = await owner.get_json("/account/sessions", limit=1)
    second_page = await list_sessions(owner, cursor=first_page["nextCursor"])

    assert first_page["items"] + second_page == await list_sessions(owner)


async def test_revoked_session_loses_access_and_pushes(harness, owner, vehicle):
    (session,) = await list_sessions(owner)
    other_session = await harness.sign_in(owner)

    await other_session.request_json("DELETE", f"/account/sessions/{session['id']}")
    await harness.send_alert(vehicle)

    assert (await owner.get("/account")).status_code == 401
    assert await harness.list_pushes() == []


async def test_session_of_another_account_is_not_found(harness, owner):
    (session,) = await list_sessions(owner)
    other = await harness.create_account()

    assert (await other.delete(f"/account/sessions/{session['id']}")).status_code == 404


async def test_revoking_the_other_sessions_keeps_the_current_one(harness, owner):
    await harness.sign_in(owner)

    await owner.request_json("DELETE", "/account/sessions")

    assert [item["isCurrent"] for item in await list_sessions(owner)] == [True]
