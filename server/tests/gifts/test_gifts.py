import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import update

from kerbnote.billing.models import Subscription
from kerbnote.billing.recheck import recheck_subscriptions
from kerbnote.billing.stores.base import SubscriptionStatus
from kerbnote.gifts.models import GiftShipment
from kerbnote.gifts.scheduling import schedule_gifts
from tests.support.database import dump_database
from tests.support.stickers import ADDRESS, get_refusal, mark_shipment


@pytest.fixture
async def owner(harness):
    return await harness.create_account(tier="premium")


@pytest.fixture
async def shipment(owner):
    return (await owner.patch_json("/gift", address=ADDRESS))["shipments"][0]


async def list_statuses(account):
    return [item["status"] for item in (await account.get_json("/gift"))["shipments"]]


async def test_nothing_is_scheduled_without_an_address(harness, owner):
    await harness.advance_clock(days=1)

    gift = await owner.get_json("/gift")
    assert (gift["status"], gift["shipments"]) == ("address_needed", [])


async def test_giving_an_address_schedules_this_months_gift(owner):
    gift = await owner.patch_json("/gift", address=ADDRESS)

    assert (gift["status"], len(gift["shipments"])) == ("scheduled", 1)


@pytest.mark.parametrize(("days", "expected_count"), [(29, 1), (31, 2), (61, 3)])
async def test_one_gift_is_created_each_billing_month(
    harness, owner, shipment, days, expected_count
):
    await harness.advance_clock(days=days)

    assert len(await list_statuses(owner)) == expected_count


async def test_concurrent_jobs_create_one_gift(harness, owner, shipment):
    harness.skip_time(days=31)
    await recheck_subscriptions(harness.runtime)

    await asyncio.gather(*(schedule_gifts(harness.runtime) for _ in range(4)))

    assert len(await list_statuses(owner)) == 2


async def test_plan_change_that_moves_the_renewal_date_adds_no_gift(harness, owner, shipment):
    await harness.execute(
        update(Subscription).values(expires_at=Subscription.expires_at + timedelta(10))
    )

    await schedule_gifts(harness.runtime)

    assert len(await list_statuses(owner)) == 1


async def test_grace_period_adds_no_gift(harness, owner, shipment):
    harness.skip_time(days=31)
    await recheck_subscriptions(harness.runtime)
    await harness.execute(update(Subscription).values(status=SubscriptionStatus.GRACE_PERIOD))

    await schedule_gifts(harness.runtime)

    assert len(await list_statuses(owner)) == 1


async def test_gifts_stop_when_the_subscription_ends(harness, owner, shipment):
    await harness.set_tier(owner, "free")

    await harness.advance_clock(days=31)

    assert (await harness.execute(GiftShipment.__table__.select())).one().number == shipment[
        "number"
    ]


async def test_shipped_gift_shows_until_the_next_billing_month(harness, owner, shipment):
    await mark_shipment(harness, shipment, "shipped", GiftShipment)
    shipped_status = (await owner.get_json("/gift"))["status"]

    await harness.advance_clock(days=31)

    assert (shipped_status, (await owner.get_json("/gift"))["status"]) == ("shipped", "scheduled")


async def test_customer_is_mailed_the_tracking_number(harness, owner, shipment):
    await mark_shipment(harness, shipment, "shipped", GiftShipment, tracking_number="AB123")

    [message] = await harness.list_mail(owner.email)
    assert message.subject == "Your scent gift is on its way"
    assert "Tracking number: AB123" in message.text


async def test_opting_out_cancels_the_waiting_gift_and_stops_later_ones(harness, owner, shipment):
    gift = await owner.patch_json("/gift", optedOut=True)

    await harness.advance_clock(days=31)

    assert gift["status"] == "opted_out"
    assert await list_statuses(owner) == ["cancelled"]


@pytest.mark.parametrize("is_shipped", [False, True])
async def test_opting_out_erases_the_address(harness, owner, shipment, is_shipped):
    if is_shipped:
        await mark_shipment(harness, shipment, "shipped", GiftShipment)
    await harness.list_mail()

    await owner.patch_json("/gift", optedOut=True)

    assert [row for row in await dump_database(harness) if "Mill Lane" in row] == []


async def test_opting_out_keeps_the_address_of_a_gift_being_packed(harness, owner, shipment):
    await mark_shipment(harness, shipment, "printing", GiftShipment)

    await owner.patch_json("/gift", optedOut=True)

    [gift] = (await owner.post_json("/account/export"))["fulfilment"]["gifts"]
    assert gift["address"] == ADDRESS


async def test_gift_packed_at_opt_out_loses_its_address_after_shipping(harness, owner, shipment):
    await mark_shipment(harness, shipment, "printing", GiftShipment)
    await owner.patch_json("/gift", optedOut=True)
    await mark_shipment(harness, shipment, "shipped", GiftShipment)

    await harness.advance_clock(hours=1)

    assert (await harness.execute(GiftShipment.__table__.select())).one().address is None


async def test_shipped_gift_keeps_its_address_without_an_opt_out(harness, shipment):
    await mark_shipment(harness, shipment, "shipped", GiftShipment)

    await harness.advance_clock(hours=1)

    gift = (await harness.execute(GiftShipment.__table__.select())).one()
    assert gift.address.line1 == ADDRESS["line1"]


async def test_export_lists_a_gift_whose_address_is_erased(owner, shipment):
    await owner.patch_json("/gift", optedOut=True)

    [gift] = (await owner.post_json("/account/export"))["fulfilment"]["gifts"]
    assert (gift["number"], gift["address"]) == (shipment["number"], None)


async def test_opting_in_again_needs_an_address(owner, shipment):
    await owner.patch_json("/gift", optedOut=True)

    gift = await owner.patch_json("/gift", optedOut=False)

    assert (gift["status"], await list_statuses(owner)) == ("address_needed", ["cancelled"])


async def test_opting_in_again_with_an_address_restores_the_same_gift(owner, shipment):
    await owner.patch_json("/gift", optedOut=True)
    await owner.patch_json("/gift", optedOut=False)

    assert (await owner.patch_json("/gift", address=ADDRESS))["shipments"] == [shipment]


async def test_gift_that_the_operator_cancelled_is_not_restored(harness, owner, shipment):
    await mark_shipment(harness, shipment, "cancelled", GiftShipment)

    await owner.patch_json("/gift", optedOut=False)

    assert await list_statuses(owner) == ["cancelled"]


@pytest.mark.parametrize(
    ("status", "expected"), [(None, "3 Quay St"), ("printing", "12 Mill Lane")]
)
async def test_new_address_applies_until_packing_starts(harness, owner, shipment, status, expected):
    if status:
        await mark_shipment(harness, shipment, status, GiftShipment)

    await owner.patch_json("/gift", address={**ADDRESS, "line1": "3 Quay St"})

    assert (await harness.execute(GiftShipment.__table__.select())).one().address.line1 == expected


async def request_gift_endpoints(client):
    return {
        get_refusal(await client.get("/gift")),
        get_refusal(await client.patch("/gift", json={})),
    }


async def test_free_tier_is_refused(harness):
    assert await request_gift_endpoints(await harness.create_account()) == {(403, "feature_locked")}


async def test_anonymous_requests_are_refused(harness):
    assert await request_gift_endpoints(harness.anonymous) == {(401, "unauthenticated")}


async def test_another_account_sees_only_its_own_gift(harness, shipment):
    gift = await (await harness.create_account(tier="premium")).get_json("/gift")

    assert (gift["address"], gift["shipments"]) == (None, [])
