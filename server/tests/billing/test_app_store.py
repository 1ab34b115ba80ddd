from contextlib import aclosing
from datetime import UTC, datetime
from uuid import UUID

import pytest
from starlette.responses import HTMLResponse, JSONResponse, PlainTextResponse

from kerbnote.billing.stores.base import (
    InvalidReceiptError,
    StoreSubscription,
    StoreUnavailableError,
)
from kerbnote.billing.stores.factory import create_stores
from kerbnote.core.clock import SystemClock
from tests.support.app_store import to_milliseconds

pytestmark = pytest.mark.usefixtures("store_environment")

EXPIRES_AT = datetime(2027, 2, 10, 12, tzinfo=UTC)
ACCOUNT_ID = "0b0e7a52-6f0c-4c53-9f0a-3f6f6f1f2a11"


async def fetch_subscription(receipt="1000"):
    async with aclosing(create_stores(SystemClock())["app_store"]) as store:
        return await store.fetch_subscription(receipt, user_id=None)


async def test_active_subscription_is_read_from_the_signed_transaction(app_store):
    app_store.set_subscription("1000", expires_at=EXPIRES_AT, account_id=ACCOUNT_ID)

    assert await fetch_subscription() == StoreSubscription(
        subscription_id="1000",
        product_id="kerbnote_premium_monthly",
        status="active",
        transaction_id="2000000000000001",
        expires_at=EXPIRES_AT,
        renewal_product_id="kerbnote_premium_monthly",
        purchaser_id=UUID(ACCOUNT_ID),
    )


@pytest.mark.parametrize(("status", "expected"), [(2, "expired"), (3, "on_hold"), (5, "expired")])
async def test_expired_retrying_and_refunded_statuses_are_mapped(app_store, status, expected):
    app_store.set_subscription("1000", expires_at=EXPIRES_AT, status=status)

    assert (await fetch_subscription()).status == expected


async def test_grace_period_extends_the_expiry(app_store):
    grace_end = datetime(2027, 2, 26, 12, tzinfo=UTC)
    app_store.set_subscription(
        "1000", expires_at=EXPIRES_AT, status=4, gracePeriodExpiresDate=to_milliseconds(grace_end)
    )

    subscription = await fetch_subscription()

    assert (subscription.status, subscription.expires_at) == ("grace_period", grace_end)


async def test_subscription_with_renewal_off_has_no_renewal_product(app_store):
    app_store.set_subscription("1000", expires_at=EXPIRES_AT, autoRenewStatus=0)

    assert (await fetch_subscription()).renewal_product_id is None


@pytest.mark.parametrize("receipt", ["1001", "premium", "1000/../1000", "1000?status=1"])
async def test_unknown_or_malformed_receipt_is_invalid(app_store, receipt):
    app_store.set_subscription("1000", expires_at=EXPIRES_AT)

    with pytest.raises(InvalidReceiptError):
        await fetch_subscription(receipt)


async def test_receipt_of_another_bundle_is_invalid(app_store):
    app_store.bundle_id = "com.example.other"
    app_store.set_subscription("1000", expires_at=EXPIRES_AT)

    with pytest.raises(InvalidReceiptError, match=r"bundle_id=com\.example\.other"):
        await fetch_subscription()


async def test_sandbox_receipt_is_invalid_by_default(app_store):
    app_store.set_subscription("1000", expires_at=EXPIRES_AT, environment="Sandbox")

    with pytest.raises(InvalidReceiptError):
        await fetch_subscription()


async def test_sandbox_receipt_is_accepted_before_the_first_release(app_store, monkeypatch):
    monkeypatch.setenv("APP_STORE_ACCEPT_TEST_PURCHASES", "true")
    app_store.error_responses["Production"] = PlainTextResponse("Unauthenticated", 401)
    app_store.set_subscription("1000", expires_at=EXPIRES_AT, environment="Sandbox")

    assert (await fetch_subscription()).status == "active"


async def test_production_401_stays_an_outage_when_the_sandbox_has_no_match(app_store, monkeypatch):
    monkeypatch.setenv("APP_STORE_ACCEPT_TEST_PURCHASES", "true")
    app_store.error_responses["Production"] = PlainTextResponse("Unauthenticated", 401)

    with pytest.raises(StoreUnavailableError):
        await fetch_subscription()


@pytest.mark.parametrize(
    "response",
    [
        JSONResponse({"errorCode": 4040002}, 404),
        JSONResponse({"errorCode": 4040003}, 404),
        JSONResponse({"errorCode": 4040006}, 404),
        JSONResponse({"errorCode": 4290000}, 429),
        JSONResponse({"errorCode": 5000001}, 500),
        HTMLResponse("<h1>Bad gateway</h1>", 502),
        HTMLResponse("<h1>Maintenance</h1>", 200),
    ],
)
async def test_retryable_and_configuration_errors_are_outages(app_store, response):
    app_store.error_responses["Production"] = response

    with pytest.raises(StoreUnavailableError):
        await fetch_subscription()
