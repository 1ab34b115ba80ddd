import pytest

from kerbnote.alerts.models import Alert
from kerbnote.auth.models import UserSession, VerificationCode
from kerbnote.core.throttle import ThrottleCounter
from kerbnote.memberships.models import Membership
from kerbnote.privacy import retention
from kerbnote.push.models import PushDelivery
from kerbnote.scanner.models import DailySalt, ScanEvent
from kerbnote.vehicles.models import Vehicle
from tests.support.database import count_rows


async def count_rows_after(harness, model, **duration):
    harness.skip_time(**duration)
    await retention.delete_expired_data(harness.runtime)
    return await count_rows(harness, model)


@pytest.mark.parametrize(
    ("model", "kept_hours", "deleted_hours"),
    [
        # The clock starts at noon, 12 hours into the salt's day.
        (DailySalt, 35, 36),
        (ThrottleCounter, 0, 1),
        (VerificationCode, 23, 24),
        (ScanEvent, 35 * 24 - 1, 35 * 24),
        (Alert, 365 * 24 - 1, 365 * 24),
        (PushDelivery, 365 * 24 - 1, 365 * 24),
    ],
)
async def test_row_is_deleted_at_the_end_of_its_period(
    harness, vehicle, model, kept_hours, deleted_hours
):
    scanner = harness.create_scanner()
    await scanner.get(f"/s/{vehicle['qrToken']}", headers={"User-Agent": "Mozilla/5.0"})
    await harness.send_alert(vehicle, scanner=scanner)

    assert await count_rows_after(harness, model, hours=kept_hours) == 1
    assert await count_rows_after(harness, model, hours=deleted_hours - kept_hours) == 0


async def test_idle_session_is_deleted_unless_its_device_gets_alerts(harness, owner, vehicle):
    await harness.sign_in(owner)

    session_count = await count_rows_after(harness, UserSession, days=366)
    await harness.send_alert(vehicle)

    assert (session_count, len(await harness.list_pushes(owner))) == (1, 1)


async def test_deleted_vehicle_is_erased_with_its_last_alert(harness, owner, vehicle):
    await owner.request_json("DELETE", f"/vehicles/{vehicle['id']}")

    assert await count_rows_after(harness, Vehicle, days=364) == 1
    assert await count_rows_after(harness, Vehicle, days=1) == 0


async def test_address_of_a_removed_recipient_is_deleted(harness):
    owner = await harness.create_account(tier="ultimate")
    vehicles = [await owner.create_vehicle()]
    await harness.add_member(owner, "recipient", vehicles)
    removed = await harness.add_member(owner, "recipient", vehicles)
    await owner.request_json("DELETE", f"/recipients/{removed.membership_id}")

    assert await count_rows_after(harness, Membership, minutes=10) == 1


async def test_one_run_deletes_more_rows_than_a_batch(harness, vehicle, monkeypatch):
    monkeypatch.setattr(retention, "BATCH_SIZE", 2)
    for _ in range(5):
        await harness.send_alert(vehicle)

    assert await count_rows_after(harness, Alert, days=365) == 0
