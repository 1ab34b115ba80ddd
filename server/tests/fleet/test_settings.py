from tests.support.fleet import assign_driver, list_alert_push_ids


async def test_business_tier_creates_a_fleet_under_the_owners_name(owner):
    fleet = await owner.get_json("/fleet")

    assert (fleet["name"], fleet["isNamed"], fleet["role"]) == ("Alex Morgan", False, "owner")


async def test_manager_renames_the_fleet(owner, manager):
    await manager.patch_json("/fleet", name="  Northgate 🚐 ")

    assert (await owner.get_json("/fleet"))["name"] == "Northgate 🚐"


async def test_name_is_limited_to_60_characters(owner):
    assert (await owner.patch("/fleet", json={"name": "a" * 61})).status_code == 422


async def test_fleet_returns_with_its_name_after_a_downgrade_and_upgrade(harness, owner):
    await owner.patch_json("/fleet", name="Northgate")
    await harness.set_tier(owner, "free")
    await harness.set_tier(owner, "business")

    assert (await owner.get_json("/fleet"))["name"] == "Northgate"


async def test_summary_counts_open_alerts_and_unassigned_vehicles(harness, owner, vehicle, driver):
    await owner.create_vehicle("Van 2")
    await assign_driver(owner, [vehicle], driver.membership_id)
    await harness.send_alert(vehicle, "emergency")
    await owner.post(f"/alerts/{await harness.send_alert(vehicle)}/acknowledge")
    await owner.post(f"/alerts/{await harness.send_alert(vehicle)}/resolve")

    assert await owner.get_json("/fleet/summary") == {
        "openAlertCount": 2,
        "openEmergencyCount": 1,
        "vehicleCount": 2,
        "unassignedVehicleCount": 1,
        "memberCount": 1,
    }


async def test_owner_can_limit_pushes_to_vehicles_without_a_driver(harness, owner, vehicle, driver):
    spare_vehicle = await owner.create_vehicle("Van 2")
    await assign_driver(owner, [vehicle], driver.membership_id)
    await owner.patch_json("/fleet", notifyAllAlerts=False)

    await harness.send_alert(vehicle)
    spare_alert_id = await harness.send_alert(spare_vehicle)

    assert await list_alert_push_ids(harness, owner) == [spare_alert_id]


async def test_manager_gets_no_push_by_default(harness, vehicle, manager):
    await harness.send_alert(vehicle, "emergency")
    await harness.advance_clock(minutes=10)

    assert await harness.list_pushes(manager) == []


async def test_manager_can_opt_in_to_every_alert(harness, vehicle, manager):
    await manager.patch_json("/fleet", notifyAllAlerts=True)

    alert_id = await harness.send_alert(vehicle)

    assert await list_alert_push_ids(harness, manager) == [alert_id]


async def test_manager_who_opts_in_gets_an_unanswered_emergency_at_4_minutes(
    harness, vehicle, manager
):
    await manager.patch_json("/fleet", notifyUnansweredEmergencies=True)
    alert_id = await harness.send_alert(vehicle, "emergency")

    await harness.advance_clock(seconds=239)
    assert await list_alert_push_ids(harness, manager) == []
    await harness.advance_clock(seconds=1)
    assert await list_alert_push_ids(harness, manager) == [alert_id]


async def test_answered_emergency_is_not_escalated(harness, owner, vehicle, manager):
    await manager.patch_json("/fleet", notifyUnansweredEmergencies=True)
    await owner.post(f"/alerts/{await harness.send_alert(vehicle, 'emergency')}/acknowledge")

    await harness.advance_clock(minutes=5)

    assert await list_alert_push_ids(harness, manager) == []


async def test_owner_can_opt_in_to_unanswered_emergencies_alone(harness, owner, vehicle, driver):
    await assign_driver(owner, [vehicle], driver.membership_id)
    await owner.patch_json("/fleet", notifyAllAlerts=False, notifyUnansweredEmergencies=True)
    alert_id = await harness.send_alert(vehicle, "emergency")

    await harness.advance_clock(minutes=10)

    assert await list_alert_push_ids(harness, owner) == [alert_id]


async def test_managers_preferences_leave_the_owners_unchanged(owner, manager):
    await manager.patch_json("/fleet", notifyAllAlerts=False, notifyUnansweredEmergencies=True)

    fleet = await owner.get_json("/fleet")

    assert (fleet["notifyAllAlerts"], fleet["notifyUnansweredEmergencies"]) == (True, False)
