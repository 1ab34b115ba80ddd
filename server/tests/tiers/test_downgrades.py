import pytest


@pytest.fixture
async def owner(harness):
    return await harness.create_account(tier="ultimate")


@pytest.fixture
async def vehicles(harness, owner):
    created = []
    for nickname in ("Oldest", "Middle", "Newest"):
        harness.skip_time(seconds=1)
        created.append(await owner.create_vehicle(nickname))
    return created


async def list_active_flags(account):
    return [vehicle["active"] for vehicle in (await account.get_json("/vehicles"))["items"]]


async def choose_vehicles(account, vehicles):
    return await account.put("/active-vehicles", json={"vehicleIds": [v["id"] for v in vehicles]})


async def test_plans_list_cumulative_tiers(harness):
    plans = (await harness.anonymous.get_json("/plans"))["items"]

    summary = [
        (p["tier"], p["entitlements"]["vehicleLimit"], p["entitlements"]["quietHours"])
        for p in plans
    ]
    assert summary == [
        ("free", 1, False),
        ("premium", 3, True),
        ("ultimate", 10, True),
        ("business", None, True),
    ]


async def test_downgrade_keeps_the_oldest_vehicle_active(harness, owner, vehicles):
    await harness.set_tier(owner, "free")

    assert await list_active_flags(owner) == [True, False, False]


async def test_paused_vehicle_gets_no_alert(harness, owner, vehicles):
    await harness.set_tier(owner, "free")

    await harness.create_scanner().submit_alert(vehicles[2])

    assert await owner.list_alerts() == []


async def test_downgrade_asks_the_owner_to_choose(harness, owner, vehicles):
    await harness.set_tier(owner, "free")

    assert [push.route for push in await harness.list_pushes(owner)] == ["/plans/active-vehicles"]
    assert (await owner.get_json("/account"))["vehicleChoicePending"] is True


async def test_owner_chooses_the_active_vehicle(harness, owner, vehicles):
    await harness.set_tier(owner, "free")

    await choose_vehicles(owner, [vehicles[2]])

    assert await list_active_flags(owner) == [False, False, True]
    assert (await owner.get_json("/account"))["vehicleChoicePending"] is False


async def test_choice_above_the_limit_is_refused(harness, owner, vehicles):
    await harness.set_tier(owner, "free")

    assert (await choose_vehicles(owner, vehicles[:2])).status_code == 403


async def test_choice_of_another_account_s_vehicle_is_not_found(harness, vehicles):
    stranger = await harness.create_account()

    assert (await choose_vehicles(stranger, vehicles[:1])).status_code == 404


async def test_upgrade_restores_every_vehicle(harness, owner, vehicles):
    await harness.set_tier(owner, "free")

    await harness.set_tier(owner, "premium")

    assert await list_active_flags(owner) == [True, True, True]


async def test_deleting_the_active_vehicle_activates_the_oldest_paused(harness, owner, vehicles):
    await harness.set_tier(owner, "free")

    await owner.request_json("DELETE", f"/vehicles/{vehicles[0]['id']}")

    assert await list_active_flags(owner) == [True, False]


async def test_recipient_is_told_and_gets_no_more_alerts(harness, owner, vehicle):
    recipient = await harness.add_member(owner, "recipient", [vehicle])

    await harness.set_tier(owner, "premium")
    await harness.send_alert(vehicle)

    titles = [push.title for push in await harness.list_pushes(recipient)]
    assert titles == ["Some alerts have stopped"]


async def test_upgrade_restores_the_recipient(harness, owner, vehicle):
    recipient = await harness.add_member(owner, "recipient", [vehicle])
    await harness.set_tier(owner, "premium")

    await harness.set_tier(owner, "ultimate")

    assert await list_active_flags(recipient) == [True]


async def test_driver_is_told_and_gets_no_more_alerts(harness, owner, vehicle):
    await harness.set_tier(owner, "business")
    driver = await harness.add_member(owner, "driver", [vehicle])

    await harness.set_tier(owner, "ultimate")
    await harness.send_alert(vehicle)

    titles = [push.title for push in await harness.list_pushes(driver)]
    assert titles == ["Some alerts have stopped"]
