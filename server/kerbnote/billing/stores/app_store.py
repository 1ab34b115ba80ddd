"""The App Store Server API. A receipt is the subscription's originalTransactionId."""

import re
from datetime import datetime, timedelta
from typing import Annotated, Any
from uuid import UUID

import httpx
import jwt
from pydantic import BeforeValidator, ValidationError

from kerbnote.billing.stores.base import (
    InvalidReceiptError,
    StoreModel,
    StoreSubscription,
    StoreUnavailableError,
    SubscriptionStatus,
)
from kerbnote.billing.stores.settings import AppStoreSettings
from kerbnote.core.clock import Clock

TOKEN_LIFETIME = timedelta(minutes=5)
TRANSACTION_ID_PATTERN = re.compile(r"[0-9]{1,32}")
# Invalid transaction ID (two codes), account not found, transaction ID not found (two codes).
UNKNOWN_TRANSACTION_ERROR_CODES = {4000006, 4000008, 4040001, 4040005, 4040010}
REVOKED_STATUS = 5
STATUSES = {
    1: SubscriptionStatus.ACTIVE,
    2: SubscriptionStatus.EXPIRED,
    3: SubscriptionStatus.ON_HOLD,
    4: SubscriptionStatus.GRACE_PERIOD,
    REVOKED_STATUS: SubscriptionStatus.EXPIRED,
}


def _decode_jws(value: str) -> dict[str, Any]:
    # Only values fetched from Apple over TLS are decoded, so the signature adds no trust.
    return jwt.decode(value, options={"verify_signature": False})


class _Transaction(StoreModel):
    transaction_id: str
    product_id: str
    expires_date: datetime
    app_account_token: UUID | None = None


class _RenewalInfo(StoreModel):
    auto_renew_status: bool
    auto_renew_product_id: str
    grace_period_expires_date: datetime | None = None


class _LastTransaction(StoreModel):
    original_transaction_id: str
    status: int
    signed_transaction_info: Annotated[_Transaction, BeforeValidator(_decode_jws)]
    signed_renewal_info: Annotated[_RenewalInfo, BeforeValidator(_decode_jws)]


class _SubscriptionGroup(StoreModel):
    last_transactions: list[_LastTransaction]


class _StatusResponse(StoreModel):
    bundle_id: str
    environment: str
    data: list[_SubscriptionGroup]


class _ErrorResponse(StoreModel):
    error_code: int


class _UnauthorizedError(StoreUnavailableError):
    pass


class AppStore:
    def __init__(
        self, *, settings: AppStoreSettings, http_client: httpx.AsyncClient, clock: Clock
    ) -> None:
        self._signing_key = jwt.Key.load(settings.key_path.read_bytes(), "ES256")
        self._settings = settings
        self._http_client = http_client
        self._clock = clock

    async def fetch_subscription(self, receipt: str, *, user_id: UUID | None) -> StoreSubscription:
        if not TRANSACTION_ID_PATTERN.fullmatch(receipt):
            raise InvalidReceiptError("receipt is not an App Store transaction ID")
        try:
            return await self._fetch_from(self._settings.base_url, "Production", receipt)
        except (InvalidReceiptError, _UnauthorizedError) as production_error:
            # Production answers 401 until the app's first release, which includes its first review.
            if not self._settings.accept_test_purchases:
                raise
            try:
                return await self._fetch_from(self._settings.sandbox_base_url, "Sandbox", receipt)
            except InvalidReceiptError:
                raise production_error from None

    async def acknowledge_subscription(self, subscription: StoreSubscription) -> None:
        """The App Store has no acknowledgement: the app finishes the transaction."""

    async def cancel_subscription(self, receipt: str) -> None:
        """Only the subscriber can cancel an App Store subscription."""

    async def aclose(self) -> None:
        await self._http_client.aclose()

    async def _fetch_from(self, base_url: str, environment: str, receipt: str) -> StoreSubscription:
        statuses = await self._request_statuses(base_url, receipt)
        if (statuses.bundle_id, statuses.environment) != (self._settings.bundle_id, environment):
            raise InvalidReceiptError(
                f"receipt belongs to bundle_id={statuses.bundle_id} "
                f"in environment={statuses.environment}"
            )
        for group in statuses.data:
            for item in group.last_transactions:
                if item.original_transaction_id == receipt:
                    return _convert_subscription(item)
        raise InvalidReceiptError("receipt is not a subscription's originalTransactionId")

    async def _request_statuses(self, base_url: str, receipt: str) -> _StatusResponse:
        try:
            response = await self._http_client.get(
                f"{base_url}/inApps/v1/subscriptions/{receipt}",
                headers={"Authorization": f"Bearer {self._create_token()}"},
            )
        except httpx.HTTPError as error:
            raise StoreUnavailableError(f"App Store request: {type(error).__name__}") from error
        message = f"App Store returned status_code={response.status_code}"
        if response.status_code == httpx.codes.UNAUTHORIZED:
            raise _UnauthorizedError(message)
        try:
            if response.is_success:
                return _StatusResponse.model_validate_json(response.content)
            error_code = _ErrorResponse.model_validate_json(response.content).error_code
        except (ValidationError, jwt.DecodeError) as error:
            raise StoreUnavailableError(f"{message} with an unexpected body") from error
        if error_code in UNKNOWN_TRANSACTION_ERROR_CODES:
            raise InvalidReceiptError(f"{message} error_code={error_code}")
        raise StoreUnavailableError(f"{message} error_code={error_code}")

    def _create_token(self) -> str:
        now = self._clock.now()
        claims = {
            "iss": self._settings.issuer_id,
            "bid": self._settings.bundle_id,
            "aud": "appstoreconnect-v1",
            "iat": now,
            "exp": now + TOKEN_LIFETIME,
        }
        return jwt.encode(claims, self._signing_key, headers={"kid": self._settings.key_id})


def _convert_subscription(item: _LastTransaction) -> StoreSubscription:
    status = STATUSES.get(item.status)
    if status is None:
        raise StoreUnavailableError(f"App Store returned an unknown status={item.status}")
    transaction, renewal = item.signed_transaction_info, item.signed_renewal_info
    return StoreSubscription(
        subscription_id=item.original_transaction_id,
        product_id=transaction.product_id,
        status=status,
        transaction_id=transaction.transaction_id,
        expires_at=(
            renewal.grace_period_expires_date
            if status is SubscriptionStatus.GRACE_PERIOD
            else transaction.expires_date
        ),
        renewal_product_id=renewal.auto_renew_product_id if renewal.auto_renew_status else None,
        purchaser_id=transaction.app_account_token,
        is_refunded=item.status == REVOKED_STATUS,
    )
