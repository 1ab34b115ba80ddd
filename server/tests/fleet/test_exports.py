import pypdfium2
import pytest
import zxingcpp

from kerbnote.codes.tokens import format_short_code
from kerbnote.fleet import exports
from kerbnote.vehicles.models import VehicleColour
from tests.support.fleet import assign_driver, import_file


async def download_lines(manager, path, **params):
    response = await manager.get(f"/fleet/{path}/export", params=params)
    assert response.headers["content-type"] == "text/csv; charset=utf-8"
    return response.content.decode("utf-8-sig").splitlines()


async def download_pdf(manager, **body):
    response = await manager.post("/fleet/codes", json=body)
    assert response.headers["content-type"] == "application/pdf"
    return pypdfium2.PdfDocument(response.content)


def decode_qr_urls(document):
    images = [page.render(scale=3).to_pil() for page in document]
    return sorted(code.text for image in images for code in zxingcpp.read_barcodes(image))


async def test_vehicle_export_lists_each_vehicle_with_its_driver(owner, driver):
    vehicle = await owner.create_vehicle("Van, north", plate="AB12 CDE", colour="blue")
    await assign_driver(owner, [vehicle], driver.membership_id)

    assert await download_lines(owner, "vehicles") == [
        "Nickname,Plate,Colour,Driver e-mail",
        f'"Van, north",AB12 CDE,Blue,{driver.email}',
    ]


async def test_exports_escape_formulas(harness, owner):
    await harness.send_alert(await owner.create_vehicle("=HYPERLINK(A1)", plate="+SUM(A1)"))

    assert (await download_lines(owner, "vehicles"))[1] == "'=HYPERLINK(A1),'+SUM(A1),,"
    assert ",'=HYPERLINK(A1),'+SUM(A1)," in (await download_lines(owner, "alerts"))[1]


@pytest.mark.parametrize("language", ["en", "es", "de", "fr"])
async def test_vehicle_export_imports_again_unchanged(owner, driver, language):
    await owner.patch_json("/account", language=language)
    nicknames = [
        "=1+1",
        "'=2",
        "-",
        'a;=b, "c"',
        "東京 👩‍🔧\u00ad",
        "Twin",
        "Twin",
        "Nickname",
        "```",
    ]
    for nickname in nicknames:
        await owner.create_vehicle(nickname)
    for colour in VehicleColour:
        vehicle = await owner.create_vehicle("Transit", plate="@AB 12", colour=colour)
    await assign_driver(owner, [vehicle], driver.membership_id)
    content = (await owner.get("/fleet/vehicles/export")).content

    report = (await import_file(owner, content)).json()

    assert (report["createdCount"], report["updatedCount"], report["inviteCount"]) == (0, 0, 0)
    assert (report["unchangedCount"], report["ignoredHeadings"]) == (21, [])


async def test_exports_continue_across_batches(harness, owner, monkeypatch):
    monkeypatch.setattr(exports, "BATCH_SIZE", 2)
    for nickname in "ABCDE":
        harness.skip_time(seconds=1)
        await harness.send_alert(await owner.create_vehicle(nickname))

    vehicle_lines = await download_lines(owner, "vehicles")
    alert_lines = await download_lines(owner, "alerts")

    assert [line.split(",")[0] for line in vehicle_lines[1:]] == list("ABCDE")
    assert [line.split(",")[1] for line in alert_lines[1:]] == list("EDCBA")


async def test_alert_export_gives_times_in_the_managers_time_zone(harness, owner, vehicle, driver):
    await owner.patch_json("/preferences", timezone="Europe/Berlin")
    await assign_driver(owner, [vehicle], driver.membership_id)
    alert_id = await harness.send_alert(vehicle, "flat_tyre")
    harness.skip_time(minutes=2)
    await driver.post_json(f"/alerts/{alert_id}/reply", preset="on_my_way")

    assert await download_lines(owner, "alerts") == [
        "Time (Europe/Berlin),Nickname,Plate,Category,Status,Driver,Acknowledged,Resolved,Reply",
        "2027-01-11 13:00:00,Van 1,AB12 CDE,Flat tyre,Acknowledged,Sam Taylor,"
        "2027-01-11 13:02:00,,On my way",
    ]


async def test_alert_export_can_be_limited_to_recent_days(harness, owner, vehicle):
    await harness.send_alert(vehicle)
    harness.skip_time(days=31)
    await harness.send_alert(vehicle)

    assert len(await download_lines(owner, "alerts", dayCount=30)) == 2


async def test_code_sheet_holds_every_vehicles_code(owner):
    vehicles = [await owner.create_vehicle(f"Van {number}") for number in range(7)]

    document = await download_pdf(owner)

    assert len(document) == 2
    assert decode_qr_urls(document) == sorted(vehicle["qrUrl"] for vehicle in vehicles)


async def test_code_sheet_holds_only_the_selected_codes(owner, vehicle):
    await owner.create_vehicle("Van 2")

    document = await download_pdf(owner, vehicleIds=[vehicle["id"]])

    assert decode_qr_urls(document) == [vehicle["qrUrl"]]


@pytest.mark.parametrize(
    ("nickname", "expected_label"),
    [
        ("Фургон 3", "Фургон 3"),
        ("👩‍🔧 Luton", "… Luton"),
        ("東京 12", "… 12"),
        ("(a) \\", "(a) \\"),
    ],
)
async def test_code_sheet_labels_a_card_in_any_script(owner, nickname, expected_label):
    await owner.patch_json("/fleet", name="配送 🚐")
    await owner.create_vehicle(nickname, plate="AB12 CDE")

    lines = (await download_pdf(owner))[0].get_textpage().get_text_range().splitlines()

    assert lines[2] == expected_label


@pytest.mark.parametrize(
    ("nickname", "plate", "expected_line"),
    [
        ("Van 1", "AB12 CDE", "AB12 CDE"),
        ("🚐", "AB12 CDE", "AB12 CDE · {short_code}"),
        ("東京", None, "{short_code}"),
        ("Van 1", "品川 500", "… 500 · {short_code}"),
    ],
)
async def test_code_sheet_adds_the_short_code_to_a_label_with_unprintable_characters(
    owner, nickname, plate, expected_line
):
    vehicle = await owner.create_vehicle(nickname, plate=plate)

    lines = (await download_pdf(owner))[0].get_textpage().get_text_range().splitlines()

    assert lines[3] == expected_line.format(short_code=format_short_code(vehicle["shortCode"]))


async def test_code_sheet_refuses_an_empty_fleet(owner):
    assert (await owner.post("/fleet/codes", json={})).json()["code"] == "code_count_out_of_range"


async def test_code_sheet_is_in_the_managers_language(manager, vehicle):
    await manager.patch_json("/account", language="de")

    text = (await download_pdf(manager))[0].get_textpage().get_text_range()

    assert "Seite 1 von 1" in text


async def test_alert_export_is_in_the_managers_language(harness, manager, vehicle):
    await manager.patch_json("/account", language="de")
    await harness.send_alert(vehicle, "flat_tyre")

    assert ",Reifen platt,Neu," in (await download_lines(manager, "alerts"))[1]
