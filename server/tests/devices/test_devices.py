import pytest


@pytest.fixture
async def owner(harness):
    account = await harness.create_account(device=False)
    await account.register_device("phone", "token-a")
    return account


@pytest.mark.parametrize(
    ("device_id", "push_token"), [("phone", "token-a"), ("phone", "token-b"), ("other", "token-a")]
)
async def test_phone_belongs_to_the_last_account_that_registered_it(
    harness, vehicle, device_id, push_token
):
    next_user = await harness.create_account(device=False)
    await next_user.register_device(device_id, push_token)

    await harness.send_alert(vehicle)

    assert await harness.list_pushes() == []


async def test_queued_push_is_not_sent_to_the_phone_s_next_account(harness, vehicle):
    await harness.create_scanner().submit_alert(vehicle)

    await (await harness.create_account(device=False)).register_device("phone", "token-a")

    assert await harness.list_pushes() == []


async def test_sign_out_removes_the_device(harness, owner, vehicle):
    await owner.post_json("/auth/signout")

    await harness.send_alert(vehicle)

    assert await harness.list_pushes() == []


async def test_late_sign_out_keeps_the_next_account_s_registration(harness, owner):
    next_user = await harness.create_account(device=False)
    await next_user.register_device("phone", "token-b")

    await owner.post_json("/auth/signout")
    await harness.send_alert(await next_user.create_vehicle())

    assert len(await harness.list_pushes(next_user)) == 1


async def test_refreshed_token_replaces_the_old_one(harness, owner, vehicle):
    await owner.register_device("phone", "token-b")

    await harness.send_alert(vehicle)

    attempts = harness.services.push_gateway.attempts
    assert [attempt.device.push_token for attempt in attempts] == ["token-b"]


async def test_account_keeps_its_20_newest_devices(harness, owner, vehicle):
    harness.skip_time(seconds=1)
    newer_ids = {await owner.register_device() for _ in range(20)}

    await harness.send_alert(vehicle)

    attempts = harness.services.push_gateway.attempts
    assert {attempt.device.device_id for attempt in attempts} == newer_ids
