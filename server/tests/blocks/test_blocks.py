import pytest

from kerbnote.privacy.retention import delete_expired_data


@pytest.fixture
def scanner(harness):
    return harness.create_scanner()


@pytest.fixture
async def blocked_alert_id(harness, owner, vehicle, scanner):
    alert_id = await harness.send_alert(vehicle, scanner=scanner)
    await owner.post_json(f"/alerts/{alert_id}/block")
    harness.skip_time(minutes=3)
    return alert_id


async def test_blocked_emergency_gives_no_push_or_inbox_row(
    harness, owner, vehicle, scanner, blocked_alert_id
):
    await harness.send_alert(vehicle, "emergency", scanner=scanner)
    await harness.advance_clock(minutes=10)

    assert [alert["id"] for alert in await owner.list_alerts()] == [blocked_alert_id]
    assert len(await harness.list_pushes()) == 1


async def test_hidden_alert_cannot_be_opened(harness, owner, vehicle, scanner, blocked_alert_id):
    hidden_id = await harness.send_alert(vehicle, scanner=scanner)

    assert (await owner.get(f"/alerts/{hidden_id}")).status_code == 404


async def test_blocked_scanner_still_meets_the_limits(harness, vehicle, scanner, blocked_alert_id):
    await harness.send_alert(vehicle, scanner=scanner)

    assert (await scanner.submit_alert(vehicle)).status_code == 429


async def test_block_holds_days_later_on_another_network(
    harness, owner, vehicle, scanner, blocked_alert_id
):
    harness.skip_time(days=5)
    moved_scanner = harness.create_scanner()
    moved_scanner.cookies = scanner.cookies

    await harness.send_alert(vehicle, scanner=moved_scanner)

    assert len(await owner.list_alerts()) == 1


async def test_block_does_not_affect_another_owner(harness, scanner, blocked_alert_id):
    other_owner = await harness.create_account()

    await harness.send_alert(await other_owner.create_vehicle(), scanner=scanner)

    assert len(await other_owner.list_alerts()) == 1


async def test_unblocking_restores_alerts(harness, owner, vehicle, scanner, blocked_alert_id):
    await owner.post_json(f"/alerts/{blocked_alert_id}/unblock")

    await harness.send_alert(vehicle, scanner=scanner)

    assert len(await owner.list_alerts()) == 2


async def test_blocking_twice_lists_one_block(owner, blocked_alert_id):
    await owner.post_json(f"/alerts/{blocked_alert_id}/block")

    [block] = (await owner.get_json("/blocks"))["items"]
    assert (block["vehicleNickname"], block["category"]) == ("Blue hatch", "headlights_on")


async def test_deleting_a_listed_block_unblocks(owner, blocked_alert_id):
    [block] = (await owner.get_json("/blocks"))["items"]

    await owner.request_json("DELETE", f"/blocks/{block['id']}")

    assert (await owner.get_json(f"/alerts/{blocked_alert_id}"))["isBlocked"] is False


async def test_test_alert_cannot_be_blocked(owner, vehicle):
    alert = await owner.post_json("/alerts/test", vehicleId=vehicle["id"])

    assert (await owner.post(f"/alerts/{alert['id']}/block")).status_code == 409


async def test_block_shows_the_current_nickname(owner, vehicle, blocked_alert_id):
    await owner.patch_json(f"/vehicles/{vehicle['id']}", nickname="Camper")

    [block] = (await owner.get_json("/blocks"))["items"]
    assert block["vehicleNickname"] == "Camper"


@pytest.mark.parametrize("day_count", [0, 365])
async def test_block_outlives_its_vehicle_without_the_nickname(
    harness, owner, vehicle, blocked_alert_id, day_count
):
    await owner.request_json("DELETE", f"/vehicles/{vehicle['id']}")
    harness.skip_time(days=day_count)
    await delete_expired_data(harness.runtime)

    [block] = (await (await harness.sign_in(owner)).get_json("/blocks"))["items"]
    assert block["vehicleNickname"] == "Deleted vehicle"
