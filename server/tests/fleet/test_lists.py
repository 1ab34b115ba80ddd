"""The vehicle and people lists."""

import pytest

from tests.support.database import record_statements
from tests.support.fleet import assign_driver, import_file, list_all_pages, list_items
from tests.support.invites import read_invite_code


async def list_nicknames(manager, **params):
    return [item["nickname"] for item in await list_all_pages(manager, "vehicles", **params)]


async def test_vehicle_list_gives_each_driver_and_unread_count(harness, owner, vehicle, driver):
    await assign_driver(owner, [vehicle], driver.membership_id)
    await harness.send_alert(vehicle)

    (item,) = await list_items(owner, "vehicles")

    assert (item["driver"]["name"], item["driver"]["status"]) == ("Sam Taylor", "active")
    assert item["unreadCount"] == 1


async def test_vehicle_list_pages_in_import_order(owner):
    await import_file(owner, "nickname\nC\nA\nD\nB\nE\n")

    assert await list_nicknames(owner, limit=2) == ["C", "A", "D", "B", "E"]


async def test_vehicle_list_omits_deleted_vehicles(owner, vehicle):
    await owner.delete(f"/vehicles/{vehicle['id']}")

    assert await list_nicknames(owner) == []


@pytest.mark.parametrize("search", ["van 1", "ab12cde", "taylor", "{email}", "{shortCode}"])
async def test_vehicle_search_matches_nickname_plate_driver_and_code(
    owner, vehicle, driver, search
):
    await owner.create_vehicle("Tipper")
    await assign_driver(owner, [vehicle], driver.membership_id)
    search = search.format(email=driver.email, shortCode=vehicle["shortCode"].lower())

    assert await list_nicknames(owner, search=search) == ["Van 1"]


async def test_vehicle_search_reads_wildcards_as_text(owner, vehicle):
    assert await list_nicknames(owner, search="%") == []


async def test_vehicle_list_filters_by_driver_and_by_having_none(owner, vehicle, driver):
    await owner.create_vehicle("Tipper")
    await assign_driver(owner, [vehicle], driver.membership_id)

    assert await list_nicknames(owner, driverId=str(driver.membership_id)) == ["Van 1"]
    assert await list_nicknames(owner, unassigned=True) == ["Tipper"]


async def test_vehicle_that_a_manager_adds_belongs_to_the_owner(owner, manager):
    vehicle = await manager.post_json("/fleet/vehicles", nickname="Van 2")

    assert (vehicle["ownerId"], vehicle["role"]) == (str(owner.id), "manager")


async def test_member_list_pages_managers_first_then_by_name(owner):
    for email, role in [("c", "driver"), ("z", "manager"), ("a", "driver"), ("b", "driver")]:
        await owner.post_json("/fleet/members", email=f"{email}@example.com", role=role)

    members = await list_all_pages(owner, "members", limit=1)

    assert [member["email"][0] for member in members] == ["z", "a", "b", "c"]


async def test_member_list_filters_by_role_and_search(owner, driver, manager):
    await owner.post_json("/fleet/members", email="dana@example.com")

    members = await list_items(owner, "members", role="driver", search="TAYLOR")

    assert [member["email"] for member in members] == [driver.email]


async def test_member_list_counts_vehicles_and_omits_recipients(harness, owner, vehicle):
    await harness.add_member(owner, "recipient", [vehicle])
    await harness.add_member(owner, "driver", [vehicle])

    members = await list_items(owner, "members")

    assert [(member["role"], member["vehicleCount"]) for member in members] == [("driver", 1)]


async def test_invite_does_not_reveal_an_existing_accounts_name(harness, owner):
    account = await harness.create_account(name="Dana Okafor")

    member = await owner.post_json("/fleet/members", email=account.email)

    assert (member["name"], member["status"]) == (None, "invited")


async def test_invite_refuses_the_recipient_role(owner):
    body = {"email": "dana@example.com", "role": "recipient"}

    assert (await owner.post("/fleet/members", json=body)).status_code == 422


async def test_resending_renews_an_expired_invite(harness, owner):
    member = await owner.post_json("/fleet/members", email="dana@example.com")
    first_code = await read_invite_code(harness, "dana@example.com")
    harness.skip_time(days=7)
    assert (await list_items(owner, "members"))[0]["status"] == "expired"

    await owner.post(f"/fleet/members/{member['id']}/resend")

    assert (await list_items(owner, "members"))[0]["status"] == "invited"
    assert await read_invite_code(harness, "dana@example.com") != first_code


async def test_removing_a_driver_unassigns_their_vehicles(harness, owner, vehicle):
    driver = await harness.add_member(owner, "driver", [vehicle])

    await owner.delete(f"/fleet/members/{driver.membership_id}")

    assert await list_items(owner, "members") == []
    assert await list_nicknames(owner, unassigned=True) == ["Van 1"]


@pytest.mark.parametrize(
    "path", ["alerts", "vehicles", "vehicles?search=van", "members", "summary"]
)
async def test_query_count_is_independent_of_the_fleets_size(harness, owner, path):
    query_counts = []
    for vehicle_count in (1, 5):
        for _ in range(vehicle_count):
            vehicle = await owner.create_vehicle("Van")
            await harness.add_member(owner, "driver", [vehicle])
            await harness.send_alert(vehicle)
        with record_statements(harness) as statements:
            await owner.request_json("GET", f"/fleet/{path}")
        query_counts.append(len(statements))

    assert query_counts == [3, 3]


async def test_import_query_count_is_independent_of_the_row_count(harness, owner):
    query_counts = []
    for row_count in (2, 200):
        rows = [f"Van {row_count}/{n},{row_count}.{n}@example.com\n" for n in range(row_count)]
        with record_statements(harness) as statements:
            response = await import_file(owner, "nickname,email\n" + "".join(rows))
        assert response.json()["createdCount"] == row_count
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]


async def test_lists_follow_a_members_new_name(owner, vehicle, driver):
    await assign_driver(owner, [vehicle], driver.membership_id)

    await driver.patch_json("/account", name="Émile Roux")

    [member] = await list_items(owner, "members", search="ROUX")
    [item] = await list_items(owner, "vehicles", search="roux")
    assert (member["name"], item["driver"]["name"]) == ("Émile Roux", "Émile Roux")


async def test_search_finds_a_backslash(owner, vehicle):
    await owner.create_vehicle("North\\South")

    assert await list_nicknames(owner, search="\\") == ["North\\South"]
