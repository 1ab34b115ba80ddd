from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kerbnote.billing.stores.base import ENTITLED_STATUSES, SubscriptionStatus
from kerbnote.core.database import Base
from kerbnote.tiers.entitlements import Tier


class Subscription(Base):
    """The last known state of a store subscription, and the one account that holds it."""

    __tablename__ = "subscriptions"
    __table_args__ = (UniqueConstraint("billing_provider", "store_subscription_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Null from the account's deletion until the store has confirmed the cancellation.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    billing_provider: Mapped[str]
    store_subscription_id: Mapped[str]
    receipt: Mapped[str]
    tier: Mapped[Tier]
    # The tier after the next renewal. Null when automatic renewal is off.
    renewal_tier: Mapped[Tier | None]
    status: Mapped[SubscriptionStatus]
    # A plan change on Google Play issued a new subscription, so this one never applies again.
    is_replaced: Mapped[bool] = mapped_column(default=False)
    # The latest payment. A plan change is a payment too.
    transaction_id: Mapped[str | None]
    expires_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    checked_at: Mapped[datetime]
    # Null once expired. A claim by the recheck job moves it ahead by the retry delay.
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)


IS_ENTITLED = Subscription.status.in_(ENTITLED_STATUSES)
