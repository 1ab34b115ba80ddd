"""The Google Play Developer API. A receipt is the purchase token."""

import re
from dataclasses import replace
from datetime import datetime
from uuid import UUID

import httpx
import structlog
from pydantic import ValidationError

from kerbnote.billing.stores.base import (
    ENTITLED_STATUSES,
    InvalidReceiptError,
    StoreModel,
    StoreSubscription,
    StoreUnavailableError,
    SubscriptionStatus,
)
from kerbnote.billing.stores.settings import GooglePlaySettings
from kerbnote.core.clock import Clock
from kerbnote.core.google_oauth import (
    GoogleOAuthError,
    GoogleTokenProvider,
    load_service_account_key,
)

OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
# The token becomes a path segment, so it must not be able to address another resource.
PURCHASE_TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-][A-Za-z0-9._-]*")
# 410 is a subscription that expired more than 60 days ago.
UNKNOWN_TOKEN_STATUS_CODES = {400, 404, 410}
REFUNDED_ORDER_STATES = {"PENDING_REFUND", "REFUNDED"}
STATUSES = {
    "SUBSCRIPTION_STATE_PENDING": SubscriptionStatus.PENDING,
    "SUBSCRIPTION_STATE_ACTIVE": SubscriptionStatus.ACTIVE,
    # Renewal is off, and the paid period has not ended.
    "SUBSCRIPTION_STATE_CANCELED": SubscriptionStatus.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": SubscriptionStatus.GRACE_PERIOD,
    "SUBSCRIPTION_STATE_ON_HOLD": SubscriptionStatus.ON_HOLD,
    "SUBSCRIPTION_STATE_PAUSED": SubscriptionStatus.ON_HOLD,
    "SUBSCRIPTION_STATE_EXPIRED": SubscriptionStatus.EXPIRED,
    "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED": SubscriptionStatus.EXPIRED,
}


logger = structlog.get_logger()


class _AutoRenewingPlan(StoreModel):
    auto_renew_enabled: bool = False


class _DeferredItemReplacement(StoreModel):
    product_id: str


class _LineItem(StoreModel):
    product_id: str
    expiry_time: datetime | None = None
    latest_successful_order_id: str | None = None
    auto_renewing_plan: _AutoRenewingPlan = _AutoRenewingPlan()
    deferred_item_replacement: _DeferredItemReplacement | None = None


class _AccountIdentifiers(StoreModel):
    obfuscated_external_account_id: UUID | None = None


class _Purchase(StoreModel):
    subscription_state: str
    acknowledgement_state: str
    line_items: list[_LineItem]
    linked_purchase_token: str | None = None
    external_account_identifiers: _AccountIdentifiers = _AccountIdentifiers()
    test_purchase: dict[str, object] | None = None


class _Order(StoreModel):
    state: str


class GooglePlay:
    def __init__(
        self, *, settings: GooglePlaySettings, http_client: httpx.AsyncClient, clock: Clock
    ) -> None:
        self._settings = settings
        self._http_client = http_client
        self._clock = clock
        self._token_provider = GoogleTokenProvider(
            key=load_service_account_key(settings.service_account_path),
            scope=OAUTH_SCOPE,
            http_client=http_client,
            clock=clock,
        )

    async def fetch_subscription(self, receipt: str, *, user_id: UUID | None) -> StoreSubscription:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(receipt):
            raise InvalidReceiptError("receipt is not a Google Play purchase token")
        response = await self._send_request("GET", f"purchases/subscriptionsv2/tokens/{receipt}")
        try:
            purchase = _Purchase.model_validate_json(response.content)
        except ValidationError as error:
            raise StoreUnavailableError("Google Play returned an unexpected body") from error
        if purchase.test_purchase is not None and not self._settings.accept_test_purchases:
            raise InvalidReceiptError("receipt is a test purchase and accept_test_purchases=false")
        state = _convert_subscription(purchase, purchase_token=receipt, now=self._clock.now())
        # A revoked subscription is reported as expired; only its order shows the refund.
        if state.status is SubscriptionStatus.EXPIRED and state.transaction_id:
            return replace(state, is_refunded=await self._is_order_refunded(state.transaction_id))
        return state

    async def acknowledge_subscription(self, subscription: StoreSubscription) -> None:
        path = f"subscriptions/{subscription.product_id}/tokens/{subscription.subscription_id}"
        await self._send_request("POST", f"purchases/{path}:acknowledge", body={})

    async def cancel_subscription(self, receipt: str) -> None:
        await self._send_request(
            "POST",
            f"purchases/subscriptionsv2/tokens/{receipt}:cancel",
            body={"cancellationContext": {"cancellationType": "USER_REQUESTED_STOP_RENEWALS"}},
        )

    async def aclose(self) -> None:
        await self._http_client.aclose()

    async def _is_order_refunded(self, order_id: str) -> bool:
        """Return False if the order cannot be read, which must not prolong an expired tier."""
        try:
            response = await self._send_request("GET", f"orders/{order_id}")
            return _Order.model_validate_json(response.content).state in REFUNDED_ORDER_STATES
        except (InvalidReceiptError, StoreUnavailableError, ValidationError) as error:
            logger.warning("refund_check_failed", error_type=type(error).__name__)
            return False

    async def _send_request(self, method: str, path: str, *, body: object = None) -> httpx.Response:
        application_url = (
            f"{self._settings.base_url}/androidpublisher/v3"
            f"/applications/{self._settings.package_name}"
        )
        try:
            access_token = await self._token_provider.get_access_token()
            response = await self._http_client.request(
                method,
                f"{application_url}/{path}",
                headers={"Authorization": f"Bearer {access_token}"},
                json=body,
            )
        except (GoogleOAuthError, httpx.HTTPError) as error:
            raise StoreUnavailableError(f"Google Play request: {type(error).__name__}") from error
        if response.is_success:
            return response
        message = f"Google Play returned status_code={response.status_code}"
        if response.status_code in UNKNOWN_TOKEN_STATUS_CODES:
            raise InvalidReceiptError(message)
        if response.status_code == httpx.codes.UNAUTHORIZED:
            self._token_provider.invalidate_access_token(access_token)
        raise StoreUnavailableError(message)


def _convert_subscription(
    purchase: _Purchase, *, purchase_token: str, now: datetime
) -> StoreSubscription:
    state = purchase.subscription_state
    status = STATUSES.get(state)
    if status is None or not purchase.line_items:
        raise StoreUnavailableError(f"Google Play returned an unusable subscription_state={state}")
    # A deferred downgrade has two items. The incoming one has no expiry time until it starts.
    item = max(
        purchase.line_items,
        key=lambda item: item.expiry_time.timestamp() if item.expiry_time else 0,
    )
    is_cancelled = state == "SUBSCRIPTION_STATE_CANCELED"
    # A subscription cancelled while on hold reports CANCELED with an expiry time in the past.
    if is_cancelled and (item.expiry_time is None or item.expiry_time <= now):
        status = SubscriptionStatus.EXPIRED
    is_entitled = status in ENTITLED_STATUSES
    return StoreSubscription(
        subscription_id=purchase_token,
        product_id=item.product_id,
        status=status,
        transaction_id=item.latest_successful_order_id,
        expires_at=item.expiry_time,
        renewal_product_id=None if is_cancelled else _get_renewal_product_id(item),
        purchaser_id=purchase.external_account_identifiers.obfuscated_external_account_id,
        # An unpaid plan change leaves the previous subscription in force.
        replaced_subscription_id=purchase.linked_purchase_token if is_entitled else None,
        needs_acknowledgement=(
            is_entitled and purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
        ),
    )


def _get_renewal_product_id(item: _LineItem) -> str | None:
    if item.deferred_item_replacement is not None:
        return item.deferred_item_replacement.product_id
    return item.product_id if item.auto_renewing_plan.auto_renew_enabled else None
