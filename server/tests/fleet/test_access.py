from uuid import uuid4

import pytest

from tests.support.fleet import assign_driver, list_items

ANY_ID = str(uuid4())
REQUESTS = [
    ("GET", "/fleet", {}),
    ("PATCH", "/fleet", {"json": {"name": "Taken over"}}),
    ("GET", "/fleet/summary", {}),
    ("GET", "/fleet/alerts", {}),
    ("GET", "/fleet/alerts/export", {}),
    ("GET", "/fleet/vehicles", {}),
    ("POST", "/fleet/vehicles", {"json": {"nickname": "Van"}}),
    ("GET", "/fleet/vehicles/export", {}),
    ("POST", "/fleet/vehicles/import", {"files": {"file": ("vans.csv", b"nickname\nVan\n")}}),
    ("PUT", "/fleet/assignments", {"json": {"vehicleIds": [ANY_ID], "driverId": None}}),
    ("POST", "/fleet/codes", {"json": {}}),
    ("GET", "/fleet/members", {}),
    ("POST", "/fleet/members", {"json": {"email": "dana@example.com"}}),
    ("POST", f"/fleet/members/{ANY_ID}/resend", {}),
    ("DELETE", f"/fleet/members/{ANY_ID}", {}),
]


async def collect_error_codes(client, **params):
    """Return the distinct error codes of every fleet endpoint."""
    responses = [
        await client.request(method, path, params=params, **options)
        for method, path, options in REQUESTS
    ]
    return {"success" if item.is_success else item.json()["code"] for item in responses}


@pytest.fixture
async def fleet_id(owner):
    return (await owner.get_json("/fleet"))["id"]


@pytest.fixture
async def other_owner(harness):
    return await harness.create_account(tier="business")


async def test_every_endpoint_refuses_anonymous_requests(harness):
    assert await collect_error_codes(harness.anonymous) == {"unauthenticated"}
    assert (await harness.anonymous.get("/fleets")).status_code == 401


async def test_every_endpoint_refuses_the_ultimate_tier(harness):
    account = await harness.create_account(tier="ultimate")

    assert await collect_error_codes(account) == {"feature_locked"}


async def test_every_endpoint_refuses_another_fleets_owner(other_owner, fleet_id):
    assert await collect_error_codes(other_owner, fleetId=fleet_id) == {"not_found"}


async def test_every_endpoint_refuses_the_fleets_driver(driver, fleet_id):
    assert await collect_error_codes(driver, fleetId=fleet_id) == {"not_found"}


async def test_every_endpoint_refuses_a_removed_manager(owner, manager, fleet_id):
    await owner.delete(f"/fleet/members/{manager.membership_id}")

    assert await collect_error_codes(manager, fleetId=fleet_id) == {"not_found"}


async def test_every_endpoint_refuses_a_manager_after_a_downgrade(
    harness, owner, manager, fleet_id
):
    await harness.set_tier(owner, "ultimate")

    assert await collect_error_codes(manager, fleetId=fleet_id) == {"feature_locked"}


async def test_lists_omit_another_fleets_rows(harness, other_owner, owner, vehicle, driver):
    await assign_driver(owner, [vehicle], driver.membership_id)
    await harness.send_alert(vehicle)
    driver_id = str(driver.membership_id)

    assert await list_items(other_owner, "alerts") == []
    assert await list_items(other_owner, "alerts", vehicleId=vehicle["id"]) == []
    assert await list_items(other_owner, "alerts", driverId=driver_id) == []
    assert await list_items(other_owner, "vehicles", driverId=driver_id) == []
    assert await list_items(other_owner, "vehicles", search=vehicle["shortCode"]) == []
    assert await list_items(other_owner, "members") == []
    assert "Van 1" not in (await other_owner.get("/fleet/vehicles/export")).text
    assert "Van 1" not in (await other_owner.get("/fleet/alerts/export")).text


async def test_another_fleets_vehicle_cannot_be_assigned(other_owner, vehicle):
    assert (await assign_driver(other_owner, [vehicle], None)).status_code == 404


async def test_another_fleets_driver_cannot_be_assigned(other_owner, driver):
    vehicle = await other_owner.create_vehicle()

    assert (await assign_driver(other_owner, [vehicle], driver.membership_id)).status_code == 404


async def test_another_fleets_codes_cannot_be_printed(other_owner, vehicle):
    response = await other_owner.post("/fleet/codes", json={"vehicleIds": [vehicle["id"]]})

    assert response.status_code == 404


async def test_another_fleets_member_cannot_be_removed_or_invited_again(other_owner, owner):
    member = await owner.post_json("/fleet/members", email="dana@example.com")

    assert (await other_owner.delete(f"/fleet/members/{member['id']}")).status_code == 404
    assert (await other_owner.post(f"/fleet/members/{member['id']}/resend")).status_code == 404


async def test_manager_addresses_the_managed_fleet_by_default(manager, fleet_id):
    fleet = await manager.get_json("/fleet")

    assert (fleet["id"], fleet["role"]) == (fleet_id, "manager")


async def test_owner_who_manages_another_fleet_selects_it_by_id(harness, owner, vehicle, fleet_id):
    manager = await harness.add_member(owner, "manager", tier="business")

    fleets = (await manager.get_json("/fleets"))["items"]

    assert [fleet["role"] for fleet in fleets] == ["owner", "manager"]
    assert await list_items(manager, "vehicles") == []
    assert len(await list_items(manager, "vehicles", fleetId=fleet_id)) == 1
