"""Creates one gift for each paying account in each billing month."""

from datetime import timedelta

from sqlalchemy import ColumnElement, func, select

from kerbnote.accounts.models import User
from kerbnote.billing.models import Subscription
from kerbnote.billing.stores.base import SubscriptionStatus
from kerbnote.core.runtime import Runtime, UnitOfWork
from kerbnote.gifts.models import GiftPreferences, GiftShipment
from kerbnote.tiers.entitlements import Feature, list_tiers_with

JOB_INTERVAL = timedelta(hours=1)
BATCH_SIZE = 500
# A renewal moves the end of the paid period by at least 28 days, less a clock change.
# A change of plan moves it by less, and starts no new billing month.
MIN_BILLING_MONTH = timedelta(days=27)

# A grace period keeps the tier, but its month is not paid yet.
_PAID_UNTIL = (
    select(func.max(Subscription.expires_at))
    .where(Subscription.user_id == User.id, Subscription.status == SubscriptionStatus.ACTIVE)
    .scalar_subquery()
)


async def schedule_gifts(runtime: Runtime) -> None:
    created_count = BATCH_SIZE
    while created_count == BATCH_SIZE:
        async with runtime.open_unit_of_work() as uow:
            created_count = await create_due_gifts(uow)


async def create_due_gifts(uow: UnitOfWork, *conditions: ColumnElement[bool]) -> int:
    """Create up to `BATCH_SIZE` due gifts for the accounts that match `conditions`."""
    result = await uow.session.execute(
        select(GiftPreferences, _PAID_UNTIL)
        .join(User)
        .where(
            GiftPreferences.address.is_not(None),
            ~GiftPreferences.opted_out,
            User.tier.in_(list_tiers_with(Feature.SCENT_GIFT)),
            uow.now < _PAID_UNTIL,
            GiftPreferences.last_period_end.is_(None)
            | (GiftPreferences.last_period_end + MIN_BILLING_MONTH <= _PAID_UNTIL),
            *conditions,
        )
        .with_for_update(of=GiftPreferences, skip_locked=True)
        .limit(BATCH_SIZE)
    )
    rows = result.all()
    for preferences, period_end in rows:
        preferences.last_period_end = period_end
        uow.session.add(
            GiftShipment(
                user_id=preferences.user_id,
                address=preferences.address,
                period_end=period_end,
                created_at=uow.now,
            )
        )
    return len(rows)
