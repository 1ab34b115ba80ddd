from contextlib import aclosing
from datetime import UTC, datetime
from uuid import UUID

import pytest

from kerbnote.billing.stores.base import (
    InvalidReceiptError,
    StoreSubscription,
    StoreUnavailableError,
)
from kerbnote.billing.stores.factory import create_stores
from kerbnote.core.clock import SystemClock
from tests.support.google_play import create_line_item

FUTURE = datetime(2099, 2, 10, 12, tzinfo=UTC)
PAST = datetime(2020, 1, 10, 12, tzinfo=UTC)
ACCOUNT_ID = "0b0e7a52-6f0c-4c53-9f0a-3f6f6f1f2a11"


@pytest.fixture
async def store(store_environment):
    async with aclosing(create_stores(SystemClock())["google_play"]) as store:
        yield store


async def fetch_subscription(store, receipt="token.A-1_"):
    return await store.fetch_subscription(receipt, user_id=None)


async def test_active_subscription_is_read_from_its_line_item(store, google_play):
    google_play.set_subscription("token.A-1_", expires_at=FUTURE, account_id=ACCOUNT_ID)

    assert await fetch_subscription(store) == StoreSubscription(
        subscription_id="token.A-1_",
        product_id="kerbnote_premium_monthly",
        status="active",
        transaction_id="GPA.1000-0001",
        expires_at=FUTURE,
        renewal_product_id="kerbnote_premium_monthly",
        purchaser_id=UUID(ACCOUNT_ID),
        needs_acknowledgement=True,
    )


@pytest.mark.parametrize(
    ("state", "expires_at", "expected"),
    [
        ("PENDING", FUTURE, "pending"),
        ("IN_GRACE_PERIOD", FUTURE, "grace_period"),
        ("ON_HOLD", PAST, "on_hold"),
        ("PAUSED", PAST, "on_hold"),
        ("CANCELED", FUTURE, "active"),
        ("CANCELED", PAST, "expired"),
        ("EXPIRED", PAST, "expired"),
        ("PENDING_PURCHASE_CANCELED", FUTURE, "expired"),
    ],
)
async def test_states_are_mapped(store, google_play, state, expires_at, expected):
    google_play.set_subscription("token.A-1_", expires_at=expires_at, state=state)

    assert (await fetch_subscription(store)).status == expected


async def test_deferred_downgrade_keeps_the_current_product_until_renewal(store, google_play):
    current_item = create_line_item(
        "kerbnote_ultimate_monthly",
        FUTURE,
        autoRenewingPlan={},
        deferredItemReplacement={"productId": "kerbnote_premium_monthly"},
    )
    google_play.set_subscription(
        "token.A-1_",
        expires_at=FUTURE,
        lineItems=[{"productId": "kerbnote_premium_monthly"}, current_item],
    )

    subscription = await fetch_subscription(store)

    assert subscription.product_id == "kerbnote_ultimate_monthly"
    assert subscription.renewal_product_id == "kerbnote_premium_monthly"


async def test_deferred_downgrade_applies_the_new_product_after_renewal(store, google_play):
    line_items = [
        create_line_item("kerbnote_ultimate_monthly", PAST, autoRenewingPlan={}),
        create_line_item("kerbnote_premium_monthly", FUTURE),
    ]
    google_play.set_subscription("token.A-1_", expires_at=FUTURE, lineItems=line_items)

    assert (await fetch_subscription(store)).product_id == "kerbnote_premium_monthly"


@pytest.mark.parametrize("receipt", ["unknown", "..", "a/../token.A-1_", "token.A-1_?x=1"])
async def test_unknown_or_malformed_receipt_is_invalid(store, google_play, receipt):
    google_play.set_subscription("token.A-1_", expires_at=FUTURE)

    with pytest.raises(InvalidReceiptError):
        await fetch_subscription(store, receipt)


async def test_licence_tester_purchase_is_invalid_by_default(store, google_play):
    google_play.set_subscription("token.A-1_", expires_at=FUTURE, testPurchase={})

    with pytest.raises(InvalidReceiptError, match="test purchase"):
        await fetch_subscription(store)


@pytest.mark.parametrize("status_code", [401, 403, 429, 500, 503])
async def test_authorization_quota_and_server_errors_are_outages(store, google_play, status_code):
    google_play.error_status_code = status_code

    with pytest.raises(StoreUnavailableError):
        await fetch_subscription(store)


async def test_refused_token_exchange_is_an_outage(store, google_play):
    google_play.oauth.error_status_code = 400

    with pytest.raises(StoreUnavailableError):
        await fetch_subscription(store)


async def test_revoked_access_token_is_replaced_on_the_next_request(store, google_play):
    google_play.set_subscription("token.A-1_", expires_at=FUTURE)
    await fetch_subscription(store)
    google_play.oauth.valid_tokens.clear()
    with pytest.raises(StoreUnavailableError):
        await fetch_subscription(store)

    assert (await fetch_subscription(store)).status == "active"
