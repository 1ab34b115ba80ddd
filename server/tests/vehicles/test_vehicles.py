import asyncio
import re

import pytest


async def test_acceptance_check_2_vehicle_needs_only_a_nickname(owner):
    vehicle = await owner.create_vehicle("Blue hatch")

    assert (vehicle["nickname"], vehicle["plate"], vehicle["showPlate"]) == (
        "Blue hatch",
        None,
        False,
    )
    assert re.fullmatch(r"https://kerbnote\.test/s/[\w-]{22}", vehicle["qrUrl"])
    assert re.fullmatch(r"[0-9A-HJKMNP-TV-Z]{8}", vehicle["shortCode"])


async def test_acceptance_check_3_free_account_cannot_add_a_second_vehicle(owner, vehicle):
    response = await owner.post("/vehicles", json={"nickname": "Camper"})

    assert response.status_code == 403
    assert response.json()["code"] == "vehicle_limit_reached"
    assert response.json()["details"] == {"vehicleLimit": 1}


@pytest.mark.parametrize(
    ("tier", "expected_count"), [("free", 1), ("premium", 3), ("ultimate", 10), ("business", 12)]
)
async def test_concurrent_requests_cannot_pass_the_vehicle_limit(harness, tier, expected_count):
    owner = await harness.create_account(tier=tier)

    await asyncio.gather(*(owner.post("/vehicles", json={"nickname": "Van"}) for _ in range(12)))

    assert len((await owner.get_json("/vehicles"))["items"]) == expected_count


@pytest.mark.parametrize(
    ("typed", "expected"),
    [
        ("  Blue \n hatch ", "Blue hatch"),
        ("Citroe\u0308n", "Citroën"),
        ("\u200eVan\u00a012", "Van 12"),
        ("🚗" * 30, "🚗" * 30),
        ("青い車", "青い車"),
        ("<b>Van</b>", "<b>Van</b>"),
    ],
)
async def test_nickname_is_stored_clean(owner, typed, expected):
    assert (await owner.create_vehicle(typed))["nickname"] == expected


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("nickname", ""),
        ("nickname", "a" * 31),
        ("nickname", "Van\0"),
        ("plate", "A" * 13),
        ("colour", "tartan"),
        ("emergencyNote", "a" * 81),
    ],
)
async def test_invalid_field_is_refused_by_name(owner, field, value):
    response = await owner.post("/vehicles", json={"nickname": "Van", field: value})

    assert response.status_code == 422
    assert [problem["field"] for problem in response.json()["details"]["fields"]] == [field]


async def test_nickname_with_the_account_name_is_refused(owner):
    response = await owner.post("/vehicles", json={"nickname": "Alex Morgan's van"})

    assert (response.status_code, response.json()["code"]) == (422, "public_text_has_name")


@pytest.mark.parametrize("change", [{"emergencyNote": "Dog inside"}, {"themeId": 2}])
async def test_ultimate_field_is_refused_on_premium(harness, change):
    owner = await harness.create_account(tier="premium")
    vehicle = await owner.create_vehicle()

    response = await owner.patch(f"/vehicles/{vehicle['id']}", json=change)

    assert (response.status_code, response.json()["code"]) == (403, "feature_locked")


async def test_update_keeps_omitted_fields(owner):
    vehicle = await owner.create_vehicle(plate="AB12 CDE")

    updated = await owner.patch_json(f"/vehicles/{vehicle['id']}", nickname="Camper")

    assert (updated["nickname"], updated["plate"]) == ("Camper", "AB12 CDE")


async def test_blank_plate_clears_the_plate(owner):
    vehicle = await owner.create_vehicle(plate="AB12 CDE")

    assert (await owner.patch_json(f"/vehicles/{vehicle['id']}", plate=" "))["plate"] is None


async def test_regenerating_revokes_the_old_code(harness, owner, vehicle):
    regenerated = await owner.post_json(f"/vehicles/{vehicle['id']}/regenerate")

    assert (await harness.create_scanner().submit_alert(vehicle)).status_code == 410
    assert (await harness.create_scanner().submit_alert(regenerated)).status_code == 303


async def test_concurrent_regenerations_all_succeed(owner, vehicle):
    path = f"/vehicles/{vehicle['id']}/regenerate"

    responses = await asyncio.gather(*(owner.post(path) for _ in range(4)))

    assert [response.status_code for response in responses] == [200] * 4


async def test_deleting_revokes_the_code(harness, owner, vehicle):
    await owner.request_json("DELETE", f"/vehicles/{vehicle['id']}")

    assert (await harness.create_scanner().submit_alert(vehicle)).status_code == 410


async def test_deleted_vehicle_does_not_count_toward_the_limit(owner, vehicle):
    await owner.request_json("DELETE", f"/vehicles/{vehicle['id']}")

    assert (await owner.post("/vehicles", json={"nickname": "Camper"})).status_code == 201


async def test_deleting_stops_reminders(harness, owner, vehicle):
    await harness.send_alert(vehicle, "emergency")

    await owner.request_json("DELETE", f"/vehicles/{vehicle['id']}")
    await harness.advance_clock(minutes=10)

    assert len(await harness.list_pushes()) == 1


async def test_unread_count_counts_only_new_alerts(harness, owner, vehicle):
    await harness.send_alert(vehicle)
    await owner.post_json(f"/alerts/{await harness.send_alert(vehicle)}/acknowledge")

    assert (await owner.get_json(f"/vehicles/{vehicle['id']}"))["unreadCount"] == 1


async def test_list_is_paginated_oldest_first(harness):
    owner = await harness.create_account(tier="premium")
    for nickname in ("First", "Second", "Third"):
        harness.skip_time(seconds=1)
        await owner.create_vehicle(nickname)

    first_page = await owner.get_json("/vehicles", limit=2)
    last_page = await owner.get_json("/vehicles", limit=2, cursor=first_page["nextCursor"])

    nicknames = [item["nickname"] for item in first_page["items"] + last_page["items"]]
    assert (nicknames, last_page["nextCursor"]) == (["First", "Second", "Third"], None)


@pytest.mark.parametrize(
    ("search", "expected"), [("CAMP", ["Camper"]), ("ab12cde", ["Hatch"]), ("%", [])]
)
async def test_search_matches_nickname_or_plate(harness, search, expected):
    owner = await harness.create_account(tier="premium")
    await owner.create_vehicle("Camper")
    await owner.create_vehicle("Hatch", plate="AB12 CDE")

    page = await owner.get_json("/vehicles", search=search)

    assert [item["nickname"] for item in page["items"]] == expected


@pytest.mark.parametrize(
    ("note", "code"),
    [("Ring 07700 900123", "public_text_has_phone"), ("a" * 81, "validation_failed")],
)
async def test_unacceptable_emergency_note_is_refused(harness, note, code):
    owner = await harness.create_account(tier="ultimate")

    response = await owner.post("/vehicles", json={"nickname": "Van", "emergencyNote": note})

    assert (response.status_code, response.json()["code"]) == (422, code)
