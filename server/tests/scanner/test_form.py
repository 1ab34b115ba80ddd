import pytest
from sqlalchemy import update

from kerbnote.codes.service import create_codes
from kerbnote.vehicles.models import Vehicle
from tests.support.pages import get_page_path, read_field_values, read_heading, read_text


async def test_form_names_the_vehicle(scanner, vehicle):
    response = await scanner.get(get_page_path(vehicle))

    assert read_heading(response) == "Something wrong with Blue hatch?"


async def test_form_offers_all_eight_categories(scanner, vehicle):
    response = await scanner.get(get_page_path(vehicle))

    assert read_field_values(response, "category") == [
        "headlights_on",
        "window_open",
        "door_open",
        "bad_parking",
        "flat_tyre",
        "vehicle_damage",
        "alarm_sounding",
        "emergency",
    ]


async def test_form_says_to_call_the_emergency_services(scanner, vehicle):
    response = await scanner.get(get_page_path(vehicle))

    assert "call the emergency services" in read_text(response)


@pytest.mark.parametrize("show_plate", [True, False])
async def test_form_shows_the_plate_only_if_allowed(scanner, owner, show_plate):
    vehicle = await owner.create_vehicle(plate="AB12 CDE", showPlate=show_plate)

    response = await scanner.get(get_page_path(vehicle))

    assert ("AB12 CDE" in response.text) is show_plate


@pytest.mark.parametrize(("tier", "is_shown"), [("ultimate", True), ("premium", False)])
async def test_emergency_note_follows_the_tier(harness, scanner, ultimate_owner, tier, is_shown):
    vehicle = await ultimate_owner.create_vehicle(emergencyNote="Dog on board")
    await harness.set_tier(ultimate_owner, tier)

    response = await scanner.get(get_page_path(vehicle))

    assert ("Dog on board" in response.text) is is_shown


@pytest.mark.parametrize(("tier", "is_shown"), [("ultimate", False), ("premium", True)])
async def test_muted_category_is_hidden_while_the_tier_includes_the_filter(
    harness, scanner, ultimate_owner, tier, is_shown
):
    vehicle = await ultimate_owner.create_vehicle()
    await ultimate_owner.patch_json("/preferences", mutedCategories=["bad_parking"])
    await harness.set_tier(ultimate_owner, tier)

    response = await scanner.get(get_page_path(vehicle))

    assert ("bad_parking" in read_field_values(response, "category")) is is_shown


@pytest.mark.parametrize("nickname", ["<b>Van</b> & {{ 7*7 }}", "🚐 Фургон", "سيارتي"])
async def test_nickname_stays_text(scanner, owner, nickname):
    vehicle = await owner.create_vehicle(nickname)

    response = await scanner.get(get_page_path(vehicle))

    assert read_heading(response) == f"Something wrong with {nickname}?"


async def test_each_form_has_a_new_submission_id(scanner, vehicle):
    first, second = [await scanner.get(get_page_path(vehicle)) for _ in range(2)]

    assert read_field_values(first, "submissionId") != read_field_values(second, "submissionId")


async def test_get_never_sends_an_alert(scanner, owner, vehicle):
    await scanner.get(get_page_path(vehicle), params={"category": "emergency", "submissionId": "a"})

    assert await owner.list_alerts() == []


@pytest.fixture
async def inactive_tokens(harness, ultimate_owner):
    regenerated, deleted, paused = [await ultimate_owner.create_vehicle() for _ in range(3)]
    await ultimate_owner.post_json(f"/vehicles/{regenerated['id']}/regenerate")
    await ultimate_owner.request_json("DELETE", f"/vehicles/{deleted['id']}")
    await harness.execute(update(Vehicle).where(Vehicle.id == paused["id"]).values(active=False))
    async with harness.runtime.open_unit_of_work() as uow:
        [sticker] = await create_codes(uow, vehicle_ids=[None], batch="test")
    return {
        "regenerated": regenerated["qrToken"],
        "deleted": deleted["qrToken"],
        "paused": paused["qrToken"],
        "unlinked": sticker.qr_token,
        "unknown": "A" * 22,
        "short_code": paused["shortCode"],
        "nul_byte": "%00",
    }


@pytest.mark.parametrize("method", ["GET", "POST"])
@pytest.mark.parametrize(
    ("token_name", "status_code", "heading"),
    [
        ("regenerated", 410, "This code is no longer active"),
        ("deleted", 410, "This code is no longer active"),
        ("paused", 409, "Alerts are paused"),
        ("unlinked", 409, "This sticker isn’t linked yet"),
        ("unknown", 404, "We don’t know this code"),
        ("short_code", 404, "We don’t know this code"),
        ("nul_byte", 404, "We don’t know this code"),
    ],
)
async def test_inactive_code_gets_its_own_page(
    scanner, inactive_tokens, method, token_name, status_code, heading
):
    form = {"category": "emergency", "submissionId": "a"}

    response = await scanner.request(method, f"/s/{inactive_tokens[token_name]}", data=form)

    assert (response.status_code, read_heading(response)) == (status_code, heading)
