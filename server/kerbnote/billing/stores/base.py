"""The boundary between subscriptions and the stores' server APIs."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

APP_STORE_PROVIDER = "app_store"
GOOGLE_PLAY_PROVIDER = "google_play"


class SubscriptionStatus(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    GRACE_PERIOD = "grace_period"
    # Payment failed after the grace period, or the subscriber paused. It can become active again.
    ON_HOLD = "on_hold"
    # Ended, refunded or replaced.
    EXPIRED = "expired"


ENTITLED_STATUSES = (SubscriptionStatus.ACTIVE, SubscriptionStatus.GRACE_PERIOD)


@dataclass(frozen=True, slots=True, kw_only=True)
class StoreSubscription:
    """The state of one subscription, as its store reports it."""

    # Stable across renewals: Apple's originalTransactionId or Google's purchase token.
    subscription_id: str
    product_id: str
    status: SubscriptionStatus
    # The latest payment. None while the first payment is pending.
    transaction_id: str | None
    # The end of the paid period, or of the grace period.
    expires_at: datetime | None
    # The product that the next renewal buys. None when automatic renewal is off.
    renewal_product_id: str | None
    # The account that the app named when it opened the purchase sheet.
    purchaser_id: UUID | None = None
    replaced_subscription_id: str | None = None
    needs_acknowledgement: bool = False
    # The subscription has ended, and the payment `transaction_id` was returned.
    is_refunded: bool = False


class InvalidReceiptError(Exception):
    """The store answered that the receipt is not a subscription to this app."""


class StoreUnavailableError(Exception):
    """The store gave no usable answer, so the subscription's state is unknown."""


class Store(Protocol):
    async def fetch_subscription(self, receipt: str, *, user_id: UUID | None) -> StoreSubscription:
        """Return the current state of `receipt`, which `user_id` presented or holds."""

    async def acknowledge_subscription(self, subscription: StoreSubscription) -> None:
        """Confirm delivery. Called when `needs_acknowledgement` is set and the grant is stored."""

    async def cancel_subscription(self, receipt: str) -> None:
        """Stop renewals, if the store lets a server do that."""

    async def aclose(self) -> None:
        """Close the connections to the store."""


class StoreModel(BaseModel):
    """A JSON object in a store's response."""

    model_config = ConfigDict(alias_generator=to_camel, hide_input_in_errors=True)
