from uuid import UUID

from sqlalchemy import select

from kerbnote.accounts.models import User
from kerbnote.billing import schemas
from kerbnote.billing.models import IS_ENTITLED, Subscription
from kerbnote.billing.stores.base import SubscriptionStatus
from kerbnote.core.runtime import UnitOfWork
from kerbnote.tiers.entitlements import TIER_RANKS


async def find_current_subscription(uow: UnitOfWork, *, user_id: UUID) -> Subscription | None:
    """Return the subscription that grants the user's tier: the highest, if there are several."""
    subscriptions = await uow.session.scalars(
        select(Subscription)
        .where(Subscription.user_id == user_id, IS_ENTITLED)
        .order_by(Subscription.expires_at.desc())
    )
    return max(subscriptions, key=lambda item: TIER_RANKS[item.tier], default=None)


async def find_payment_id(uow: UnitOfWork, *, user_id: UUID) -> str | None:
    subscription = await find_current_subscription(uow, user_id=user_id)
    return subscription.transaction_id if subscription else None


async def describe_billing_status(uow: UnitOfWork, *, user: User) -> schemas.BillingStatus:
    subscription = await find_current_subscription(uow, user_id=user.id)
    if subscription is None:
        subscription = await uow.session.scalar(
            select(Subscription)
            .where(Subscription.user_id == user.id)
            .where(Subscription.status != SubscriptionStatus.EXPIRED)
            .order_by(Subscription.created_at.desc())
            .limit(1)
        )
    return schemas.BillingStatus(
        tier=user.tier,
        tier_renews_at=user.tier_renews_at,
        subscription=schemas.Subscription.model_validate(subscription) if subscription else None,
    )
