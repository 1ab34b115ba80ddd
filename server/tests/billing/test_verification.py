import asyncio

import pytest

from tests.support.billing import PERIOD_END, get_tier, verify_receipt

pytestmark = pytest.mark.usefixtures("production_stores")

ULTIMATE = "kerbnote_ultimate_monthly"


async def test_active_subscription_grants_its_tier(owner, app_store):
    app_store.set_subscription("1000", expires_at=PERIOD_END, product_id=ULTIMATE)

    response = await verify_receipt(owner, "app_store", "1000")

    assert response.json() == {
        "tier": "ultimate",
        "tierRenewsAt": "2027-01-14T12:00:00Z",
        "subscription": {
            "billingProvider": "app_store",
            "tier": "ultimate",
            "status": "active",
            "expiresAt": "2027-01-14T12:00:00Z",
            "renewalTier": "ultimate",
        },
    }


async def test_repeated_verification_gives_the_same_result(owner, app_store):
    app_store.set_subscription("1000", expires_at=PERIOD_END)

    responses = [await verify_receipt(owner, "app_store", "1000") for _ in range(2)]

    assert responses[1].json() == responses[0].json() == await owner.get_json("/billing")


async def test_subscription_with_renewal_off_has_no_renewal_date(owner, app_store):
    app_store.set_subscription("1000", expires_at=PERIOD_END, autoRenewStatus=0)

    status = (await verify_receipt(owner, "app_store", "1000")).json()

    assert (status["tier"], status["tierRenewsAt"]) == ("premium", None)


async def test_production_stores_refuse_a_dev_receipt(owner):
    response = await verify_receipt(owner, "dev", "business")

    assert (response.status_code, response.json()["code"]) == (422, "receipt_invalid")
    assert await get_tier(owner) == "free"


async def test_unknown_receipt_is_refused(owner):
    assert (await verify_receipt(owner, "google_play", "x")).json()["code"] == "receipt_invalid"


async def test_unknown_product_is_refused(owner, app_store):
    app_store.set_subscription("1000", expires_at=PERIOD_END, product_id="coins_100")

    assert (await verify_receipt(owner, "app_store", "1000")).json()["code"] == "receipt_invalid"


async def test_store_outage_returns_503_and_keeps_the_tier(owner, google_play):
    google_play.set_subscription("token", expires_at=PERIOD_END)
    await verify_receipt(owner, "google_play", "token")
    google_play.error_status_code = 503

    response = await verify_receipt(owner, "google_play", "token")

    assert (response.status_code, response.json()["code"]) == (503, "store_unavailable")
    assert await get_tier(owner) == "premium"


async def test_pending_payment_grants_nothing(owner, google_play):
    google_play.set_subscription("token", expires_at=PERIOD_END, state="PENDING", order_id=None)

    status = (await verify_receipt(owner, "google_play", "token")).json()

    assert (status["tier"], status["subscription"]["status"]) == ("free", "pending")


async def test_one_of_several_concurrent_accounts_gets_the_subscription(harness, app_store):
    app_store.set_subscription("1000", expires_at=PERIOD_END)
    accounts = [await harness.create_account() for _ in range(3)]

    responses = await asyncio.gather(
        *(verify_receipt(account, "app_store", "1000") for account in accounts)
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409]
    assert sorted([await get_tier(account) for account in accounts]) == ["free", "free", "premium"]


async def test_subscription_goes_to_the_account_named_at_purchase(harness, owner, app_store):
    app_store.set_subscription("1000", expires_at=PERIOD_END, account_id=str(owner.id))
    other = await harness.create_account()

    response = await verify_receipt(other, "app_store", "1000")

    assert response.json()["code"] == "subscription_in_use"
    assert (await get_tier(owner), await get_tier(other)) == ("premium", "free")


async def test_new_purchase_by_another_account_moves_the_subscription(harness, owner, app_store):
    app_store.set_subscription("1000", expires_at=PERIOD_END, account_id=str(owner.id))
    await verify_receipt(owner, "app_store", "1000")
    other = await harness.create_account()
    app_store.set_subscription(
        "1000", expires_at=PERIOD_END, product_id=ULTIMATE, account_id=str(other.id)
    )

    await verify_receipt(other, "app_store", "1000")

    assert (await get_tier(owner), await get_tier(other)) == ("free", "ultimate")


async def test_subscription_of_a_deleted_account_can_be_restored(harness, owner, app_store):
    app_store.set_subscription("1000", expires_at=PERIOD_END, account_id=str(owner.id))
    await owner.request_json("DELETE", "/account")

    response = await verify_receipt(await harness.create_account(), "app_store", "1000")

    assert response.json()["tier"] == "premium"


async def test_replaced_google_token_never_applies_again(owner, google_play):
    google_play.set_subscription("old", expires_at=PERIOD_END, product_id=ULTIMATE)
    await verify_receipt(owner, "google_play", "old")
    google_play.set_subscription("new", expires_at=PERIOD_END, linkedPurchaseToken="old")
    await verify_receipt(owner, "google_play", "new")

    assert (await verify_receipt(owner, "google_play", "old")).json()["tier"] == "premium"


async def test_pending_plan_change_keeps_the_previous_subscription(owner, google_play):
    google_play.set_subscription("old", expires_at=PERIOD_END)
    await verify_receipt(owner, "google_play", "old")
    google_play.set_subscription(
        "new",
        expires_at=PERIOD_END,
        product_id=ULTIMATE,
        state="PENDING",
        linkedPurchaseToken="old",
    )

    assert (await verify_receipt(owner, "google_play", "new")).json()["tier"] == "premium"


async def test_highest_of_two_subscriptions_applies(owner, app_store, google_play):
    app_store.set_subscription("1000", expires_at=PERIOD_END, product_id=ULTIMATE)
    google_play.set_subscription("token", expires_at=PERIOD_END)
    await verify_receipt(owner, "app_store", "1000")

    assert (await verify_receipt(owner, "google_play", "token")).json()["tier"] == "ultimate"


async def test_another_account_sees_no_subscription(harness, owner, app_store):
    app_store.set_subscription("1000", expires_at=PERIOD_END)
    await verify_receipt(owner, "app_store", "1000")

    status = await (await harness.create_account()).get_json("/billing")

    assert status == {"tier": "free", "tierRenewsAt": None, "subscription": None}


async def test_the_61st_verification_in_an_hour_is_throttled(owner):
    for _ in range(60):
        await verify_receipt(owner, "app_store", "malformed")

    assert (await verify_receipt(owner, "app_store", "1000")).status_code == 429


@pytest.mark.parametrize(("method", "path"), [("GET", "/billing"), ("POST", "/billing/verify")])
async def test_anonymous_request_returns_401(harness, method, path):
    assert (await harness.anonymous.request(method, path)).status_code == 401
