import asyncio

import pytest
from sqlalchemy import select
from starlette.responses import JSONResponse

from kerbnote.accounts.models import User
from kerbnote.billing.models import Subscription
from kerbnote.billing.recheck import recheck_subscriptions
from tests.support.app_store import to_milliseconds
from tests.support.billing import NEXT_PERIOD_END, PERIOD_END, get_tier, verify_receipt

pytestmark = pytest.mark.usefixtures("production_stores")


@pytest.fixture
async def apple_subscriber(owner, app_store):
    app_store.set_subscription("1000", expires_at=PERIOD_END)
    await verify_receipt(owner, "app_store", "1000")
    return owner


@pytest.fixture
async def google_subscriber(owner, google_play):
    google_play.set_subscription("token", expires_at=PERIOD_END)
    await verify_receipt(owner, "google_play", "token")
    return owner


async def list_transaction_ids(harness):
    return (await harness.execute(select(Subscription.transaction_id))).scalars().all()


async def test_renewal_is_checked_when_the_period_ends(harness, apple_subscriber, app_store):
    await harness.advance_clock(days=2, hours=23)
    app_store.set_subscription("1000", expires_at=NEXT_PERIOD_END, transaction_id="2")

    await harness.advance_clock(hours=1)

    assert (await apple_subscriber.get_json("/account"))["tierRenewsAt"] == "2027-02-13T12:00:00Z"
    assert await list_transaction_ids(harness) == ["2"]


async def test_refund_ends_the_tier_within_a_day(harness, apple_subscriber, app_store):
    app_store.set_subscription("1000", expires_at=PERIOD_END, status=5)

    await harness.advance_clock(days=1)

    assert await get_tier(apple_subscriber) == "free"


async def test_grace_period_keeps_the_tier(harness, apple_subscriber, app_store):
    grace_end = to_milliseconds(NEXT_PERIOD_END)
    app_store.set_subscription(
        "1000", expires_at=PERIOD_END, status=4, gracePeriodExpiresDate=grace_end
    )

    await harness.advance_clock(days=4)

    status = await apple_subscriber.get_json("/billing")
    assert (status["tier"], status["subscription"]["status"]) == ("premium", "grace_period")


async def test_expiry_pauses_extra_vehicles(harness, google_subscriber, google_play):
    for nickname in ("Blue hatch", "Camper"):
        harness.skip_time(seconds=1)
        await google_subscriber.create_vehicle(nickname)
    google_play.set_subscription("token", expires_at=PERIOD_END, state="EXPIRED")

    await harness.advance_clock(days=3)

    vehicles = (await google_subscriber.get_json("/vehicles"))["items"]
    assert [vehicle["active"] for vehicle in vehicles] == [True, False]


async def test_recovered_payment_restores_the_tier(harness, google_subscriber, google_play):
    google_play.set_subscription("token", expires_at=PERIOD_END, state="ON_HOLD")
    await harness.advance_clock(days=3)
    assert await get_tier(google_subscriber) == "free"
    google_play.set_subscription("token", expires_at=NEXT_PERIOD_END)

    await harness.advance_clock(days=1)

    assert await get_tier(google_subscriber) == "premium"


async def test_store_outage_past_the_renewal_date_downgrades_nobody(
    harness, apple_subscriber, app_store
):
    app_store.error_responses["Production"] = JSONResponse({"errorCode": 5000001}, 500)

    await harness.advance_clock(days=10)

    assert await get_tier(apple_subscriber) == "premium"


async def test_removed_store_credentials_downgrade_nobody(harness, apple_subscriber):
    await harness.services.stores.pop("app_store").aclose()

    await harness.advance_clock(days=10)

    assert await get_tier(apple_subscriber) == "premium"


@pytest.mark.parametrize(("day_count", "expected_tier"), [(9, "premium"), (10, "free")])
async def test_unknown_receipt_lasts_until_7_days_after_the_paid_period(
    harness, google_subscriber, google_play, day_count, expected_tier
):
    google_play.error_status_code = 404

    harness.skip_time(days=day_count)
    await recheck_subscriptions(harness.runtime)

    assert await get_tier(google_subscriber) == expected_tier


async def test_pending_payment_completes_without_the_app(harness, owner, google_play):
    google_play.set_subscription("token", expires_at=PERIOD_END, state="PENDING", order_id=None)
    await verify_receipt(owner, "google_play", "token")
    google_play.set_subscription("token", expires_at=PERIOD_END)

    await harness.advance_clock(minutes=15)

    assert await get_tier(owner) == "premium"


async def test_google_purchase_is_acknowledged_at_the_next_tick(
    harness, google_subscriber, google_play
):
    await harness.advance_clock(seconds=30)

    assert google_play.purchases["token"]["acknowledgementState"].endswith("_ACKNOWLEDGED")


async def test_acknowledgement_is_retried_after_an_outage(harness, google_subscriber, google_play):
    google_play.error_status_code = 503
    await harness.advance_clock(seconds=30)
    google_play.error_status_code = None

    await harness.advance_clock(minutes=15)

    assert google_play.purchases["token"]["acknowledgementState"].endswith("_ACKNOWLEDGED")


async def test_concurrent_workers_check_a_subscription_once(
    harness, google_subscriber, google_play
):
    await asyncio.gather(*(recheck_subscriptions(harness.runtime) for _ in range(3)))

    assert google_play.read_count == 2  # The verification and one check.


async def test_deletion_cancels_on_google_play_after_an_outage(
    harness, google_subscriber, google_play
):
    google_play.error_status_code = 503
    await google_subscriber.request_json("DELETE", "/account")
    await harness.advance_clock(seconds=30)
    google_play.error_status_code = None

    await harness.advance_clock(minutes=15)

    assert google_play.purchases["token"]["subscriptionState"] == "SUBSCRIPTION_STATE_CANCELED"
    assert await list_transaction_ids(harness) == []


async def test_deletion_erases_an_app_store_subscription(harness, apple_subscriber):
    await apple_subscriber.request_json("DELETE", "/account")

    await harness.advance_clock(seconds=30)

    assert await list_transaction_ids(harness) == []


async def test_deletion_ends_the_entitlement_at_once(harness, google_subscriber):
    await google_subscriber.request_json("DELETE", "/account")

    assert (await harness.execute(select(User.tier))).scalars().all() == ["free"]
