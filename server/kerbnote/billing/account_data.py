"""Billing's part in deleting and exporting an account."""

from sqlalchemy import select, update

from kerbnote.accounts.models import User
from kerbnote.billing.models import Subscription
from kerbnote.billing.schemas import SubscriptionRecord
from kerbnote.core.runtime import UnitOfWork
from kerbnote.tiers.entitlements import Tier


async def erase_billing_data(uow: UnitOfWork, user: User) -> None:
    """End the locked user's entitlement. The recheck job cancels and deletes each subscription."""
    user.tier = Tier.FREE
    user.tier_renews_at = None
    await uow.session.execute(
        update(Subscription)
        .where(Subscription.user_id == user.id)
        .values(user_id=None, next_check_at=uow.now)
    )


async def export_billing_data(uow: UnitOfWork, user: User) -> list[SubscriptionRecord]:
    subscriptions = await uow.session.scalars(
        select(Subscription)
        .where(Subscription.user_id == user.id)
        .order_by(Subscription.created_at)
    )
    return [SubscriptionRecord.model_validate(subscription) for subscription in subscriptions]
