import asyncio

import pytest

from tests.support.codes import confirm_email
from tests.support.fleet import import_file, list_all_pages, list_items
from tests.support.harness import PASSWORD

HEADER = "nickname,plate,colour,driver e-mail\n"
FILE = HEADER + "Van 1,AB12 CDE,Blue,Dana@Example.com\nФургон 🚐,,,\n"


async def list_vehicle_values(manager):
    return [
        (item["nickname"], item["plate"], item["colour"], (item["driver"] or {}).get("email"))
        for item in await list_all_pages(manager, "vehicles")
    ]


async def import_rows(manager, rows):
    """Import `rows` and return the created, updated and unchanged counts."""
    report = (await import_file(manager, HEADER + rows)).json()
    return report["createdCount"], report["updatedCount"], report["unchangedCount"]


async def preview_problems(manager, rows):
    report = (await import_file(manager, HEADER + rows, dryRun=True)).json()
    return [(item["rowNumber"], item["cause"], item["value"]) for item in report["problems"]]


async def test_import_creates_vehicles_with_their_drivers(owner, manager):
    await import_file(manager, FILE)

    assert await list_vehicle_values(owner) == [
        ("Van 1", "AB12 CDE", "blue", "dana@example.com"),
        ("Фургон 🚐", None, None, None),
    ]


async def test_imported_vehicle_receives_alerts_and_hides_its_plate(harness, owner):
    await import_file(owner, FILE)
    vehicle = (await owner.get_json("/vehicles"))["items"][0]

    alert_id = await harness.send_alert(vehicle)

    assert (await list_items(owner, "alerts"))[0]["id"] == alert_id
    assert vehicle["showPlate"] is False


async def test_dry_run_reports_without_changing_anything(harness, owner):
    report = (await import_file(owner, FILE, dryRun=True)).json()

    assert (report["createdCount"], report["inviteCount"], report["problems"]) == (2, 1, [])
    assert [change["nickname"] for change in report["changes"]] == ["Van 1", "Фургон 🚐"]
    assert await list_vehicle_values(owner) == []
    assert await harness.list_mail("dana@example.com") == []


async def test_importing_again_adds_no_vehicle_or_invite(harness, owner):
    await import_file(owner, FILE)

    report = (await import_file(owner, FILE)).json()

    assert (report["createdCount"], report["unchangedCount"], report["inviteCount"]) == (0, 2, 0)
    assert len(await harness.list_mail("dana@example.com")) == 1


async def test_concurrent_imports_add_no_duplicates(owner):
    await asyncio.gather(*(import_file(owner, FILE) for _ in range(3)))

    assert len(await list_vehicle_values(owner)) == 2


async def test_one_bad_row_prevents_the_whole_import(harness, owner):
    response = await import_file(owner, FILE + "Van 3,,mauve,\n")

    assert (response.status_code, response.json()["code"]) == (422, "import_has_problems")
    assert await list_vehicle_values(owner) == []
    assert await harness.list_mail("dana@example.com") == []


async def test_unknown_driver_email_creates_an_invite_without_access(harness, owner):
    account = await harness.create_account(email="dana@example.com")

    await import_file(owner, FILE)

    assert [member["status"] for member in await list_items(owner, "members")] == ["invited"]
    assert (await account.get_json("/vehicles"))["items"] == []


async def test_active_driver_is_assigned_and_notified(harness, owner, driver):
    await import_rows(owner, f"Van 1,,,{driver.email}\n")

    assert [push.body for push in await harness.list_pushes(driver)] == [
        "You now drive Van 1 and will get its alerts."
    ]


async def test_row_updates_the_vehicle_with_its_normalized_plate(owner, vehicle):
    assert await import_rows(owner, "Luton,ab-12cde,red,\n") == (0, 1, 0)
    assert await list_vehicle_values(owner) == [("Luton", "AB12 CDE", "red", None)]


async def test_row_without_a_plate_matches_by_nickname(owner, vehicle):
    assert await import_rows(owner, "VAN 1,,red,\n") == (0, 1, 0)


async def test_nickname_match_ignores_autocorrected_punctuation(owner):
    await owner.create_vehicle("Jo's van")

    assert await import_rows(owner, "Jo’s van,,,\n") == (0, 1, 0)


async def test_row_adds_a_plate_to_the_vehicle_with_its_nickname(owner):
    await owner.create_vehicle("Van 1")

    assert await import_rows(owner, "Van 1,AB12 CDE,,\n") == (0, 1, 0)


async def test_same_nickname_with_another_plate_is_another_vehicle(owner, vehicle):
    assert await import_rows(owner, "Van 1,KX70 VAN,,\n") == (1, 0, 0)


async def test_rows_that_share_a_nickname_import_twice_without_duplicates(owner):
    rows = "Transit,,,\nTransit,AB12 CDE,,\nTransit,KX70 VAN,,\n"

    assert await import_rows(owner, rows) == (3, 0, 0)
    assert await import_rows(owner, rows) == (0, 0, 3)


async def test_empty_cells_keep_the_stored_values(owner):
    await import_file(owner, FILE)

    assert await import_rows(owner, "Van 1,,,\n") == (0, 0, 1)
    assert (await list_vehicle_values(owner))[0] == (
        "Van 1",
        "AB12 CDE",
        "blue",
        "dana@example.com",
    )


@pytest.mark.parametrize(
    ("row", "cause", "value"),
    [
        (",AB12 CDE,,", "nickname_missing", ""),
        ("a" * 31, "nickname_too_long", "a" * 31),
        ("a" * 500, "nickname_too_long", "a" * 50 + "…"),
        ("Van,ABCDEFGHIJKLM,,", "plate_too_long", "ABCDEFGHIJKLM"),
        ("Van\x00,,,", "control_character", "Van\x00"),
        ("Van,,mauve,", "colour_unknown", "mauve"),
        ("Van,,,Dana Okafor", "email_invalid", "Dana Okafor"),
        ("Van, north,AB12 CDE,blue,d@example.com", "excess_cells", "Van"),
        ("Call 07700 900123,,,", "public_text_has_phone", "Call 07700 900123"),
        ("d@example.com,,,", "public_text_has_email", "d@example.com"),
        ("Alex Morgan’s van,,,", "public_text_has_name", "Alex Morgan’s van"),
    ],
)
async def test_preview_names_a_bad_row_and_its_cause(owner, row, cause, value):
    assert await preview_problems(owner, f"Good van,,,\n{row}\n") == [(3, cause, value)]


async def test_preview_names_every_bad_cell(owner):
    assert await preview_problems(owner, "Van,,mauve,dana\n,AB12 CDE,,\n") == [
        (2, "email_invalid", "dana"),
        (2, "colour_unknown", "mauve"),
        (3, "nickname_missing", ""),
    ]


async def test_preview_refuses_the_owner_as_a_driver(owner):
    problems = await preview_problems(owner, f"Van,,,{owner.email}\n")

    assert problems == [(2, "driver_is_owner", owner.email)]


async def test_preview_names_both_rows_of_a_repeated_plate(owner):
    response = await import_file(owner, HEADER + "A,AB12 CDE,,\nB,ab12cde,,\n", dryRun=True)

    assert response.json()["problems"] == [
        {"rowNumber": 3, "cause": "duplicate_plate", "value": "ab12cde", "otherRowNumber": 2}
    ]


async def test_preview_names_a_repeated_nickname_without_plates(owner):
    assert await preview_problems(owner, "Van,,,\nvan,,,\n") == [(3, "duplicate_nickname", "van")]


async def test_preview_refuses_a_nickname_that_two_vehicles_have(owner, vehicle):
    await owner.create_vehicle("Van 1", plate="KX70 VAN")

    assert await preview_problems(owner, "Van 1,,red,\n") == [(2, "ambiguous_nickname", "Van 1")]


async def test_preview_refuses_a_plate_that_two_vehicles_have(owner, vehicle):
    await owner.create_vehicle("Van 2", plate="AB12CDE")

    assert await preview_problems(owner, "C,AB12 CDE,,\n") == [(2, "ambiguous_plate", "AB12 CDE")]


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        ("nickname\nCafé\n".encode("cp1252"), (422, "import_not_utf8")),
        (b"nickname\n" + b"Van\n" * 10_001, (422, "import_too_many_rows")),
        (b"a" * (2 * 1024 * 1024 + 1), (413, "import_too_large")),
        (b"a" * (3 * 1024 * 1024), (413, "body_too_large")),
    ],
    ids=["encoding", "rows", "size", "body"],
)
async def test_import_refuses_an_unreadable_or_oversized_file(owner, content, expected):
    response = await import_file(owner, content)

    assert (response.status_code, response.json()["code"]) == expected


async def test_import_is_limited_to_20_an_hour(owner):
    responses = [await import_file(owner, "nickname\nVan\n") for _ in range(21)]

    assert [response.status_code for response in responses[-2:]] == [200, 429]


@pytest.mark.parametrize(("is_confirmed", "expected_count"), [(False, 0), (True, 1)])
async def test_drivers_new_address_gives_access_only_once_confirmed(
    harness, owner, is_confirmed, expected_count
):
    driver = await harness.add_member(owner, "driver")
    driver.email = "dana@example.com"
    change = {"email": driver.email, "currentPassword": PASSWORD}
    await driver.request_json("PUT", "/account/email", json=change)
    if is_confirmed:
        await confirm_email(harness, driver)

    await import_file(owner, FILE)

    assert len((await driver.get_json("/vehicles"))["items"]) == expected_count
