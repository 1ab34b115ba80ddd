"""The billing provider `dev`, whose receipt is a tier name. "free" ends the subscription."""

from datetime import datetime, timedelta
from uuid import UUID

from kerbnote.billing.products import get_product_id
from kerbnote.billing.service import record_subscription
from kerbnote.billing.stores.base import InvalidReceiptError, StoreSubscription, SubscriptionStatus
from kerbnote.core.clock import Clock
from kerbnote.core.runtime import UnitOfWork
from kerbnote.tiers.entitlements import Tier

DEV_PROVIDER = "dev"
BILLING_PERIOD = timedelta(days=30)


class DevStore:
    """Gives each account one subscription, which renews for ever."""

    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self._start_times: dict[UUID | None, datetime] = {}

    async def fetch_subscription(self, receipt: str, *, user_id: UUID | None) -> StoreSubscription:
        try:
            tier = Tier(receipt)
        except ValueError:
            raise InvalidReceiptError("receipt is not a tier name") from None
        now = self._clock.now()
        start_time = self._start_times.setdefault(user_id, now)
        period_start = now - (now - start_time) % BILLING_PERIOD
        is_active = tier is not Tier.FREE
        product_id = get_product_id(tier if is_active else Tier.PREMIUM)
        return StoreSubscription(
            subscription_id=str(user_id),
            product_id=product_id,
            status=SubscriptionStatus.ACTIVE if is_active else SubscriptionStatus.EXPIRED,
            transaction_id=f"dev-{user_id}-{period_start:%Y%m%d}",
            expires_at=period_start + BILLING_PERIOD if is_active else now,
            renewal_product_id=product_id if is_active else None,
            purchaser_id=user_id,
        )

    async def acknowledge_subscription(self, subscription: StoreSubscription) -> None:
        """No dev subscription needs an acknowledgement."""

    async def cancel_subscription(self, receipt: str) -> None:
        """A dev subscription exists only as its database row."""

    async def aclose(self) -> None:
        """There is no connection."""


async def grant_tier(uow: UnitOfWork, *, user_id: UUID, tier: Tier) -> None:
    """Record a dev subscription, without the throttle and the commit of a verification."""
    state = await uow.services.stores[DEV_PROVIDER].fetch_subscription(tier, user_id=user_id)
    await record_subscription(
        uow, provider=DEV_PROVIDER, receipt=tier, state=state, claimant_id=user_id
    )
