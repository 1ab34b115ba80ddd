from datetime import datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from kerbnote.billing.stores.base import SubscriptionStatus
from kerbnote.core.fields import CLEAN_TEXT
from kerbnote.core.schemas import Schema
from kerbnote.tiers.entitlements import Tier


class ReceiptVerification(Schema):
    billing_provider: Annotated[str, StringConstraints(min_length=1, max_length=32), CLEAN_TEXT]
    receipt: Annotated[str, StringConstraints(min_length=1, max_length=2000), CLEAN_TEXT]


class Subscription(Schema):
    billing_provider: str
    tier: Tier
    status: SubscriptionStatus
    expires_at: datetime | None = Field(description="The end of the paid or grace period.")
    renewal_tier: Tier | None = Field(description="Null when automatic renewal is off.")


class BillingStatus(Schema):
    tier: Tier
    tier_renews_at: datetime | None
    subscription: Subscription | None = Field(
        description="The subscription that grants the tier, else a pending or on-hold one."
    )


class SubscriptionRecord(Subscription):
    transaction_id: str | None
    created_at: datetime
