"""Creates one gift for each paying account in each billing month."""

from datetime import timedelta

from sqlalchemy import ColumnElement, exists, select

from kerbnote.accounts.models import User
from kerbnote.billing.models import Subscription
from kerbnote.billing.stores.base import SubscriptionStatus
from kerbnote.core.runtime import Runtime, UnitOfWork
from kerbnote.gifts.models import GiftPreferences, GiftShipment
from kerbnote.shipping.schemas import ShipmentStatus
from kerbnote.tiers.entitlements import Feature, list_tiers_with

JOB_INTERVAL = timedelta(hours=1)
BATCH_SIZE = 500
# A renewal moves the end of the paid period by at least 28 days, less a clock change.
# A change of plan moves it by less, and starts no new billing month.
MIN_BILLING_MONTH = timedelta(days=27)

# A grace period keeps the tier, but its month is not paid yet.
_paid_subscription = (
    select(Subscription)
    .where(Subscription.user_id == User.id, Subscription.status == SubscriptionStatus.ACTIVE)
    .order_by(Subscription.expires_at.desc().nulls_last())
    .limit(1)
    .correlate(User)
)
_PAID_UNTIL = _paid_subscription.with_only_columns(Subscription.expires_at).scalar_subquery()
_PAYMENT_ID = _paid_subscription.with_only_columns(Subscription.transaction_id).scalar_subquery()
# A subscription can be restored to a new account within the month that it has paid for.
_IS_PAYMENT_USED = exists().where(
    GiftShipment.payment_id == _PAYMENT_ID,
    GiftShipment.user_id != User.id,
    GiftShipment.status != ShipmentStatus.CANCELLED,
)


async def schedule_gifts(runtime: Runtime) -> None:
    created_count = BATCH_SIZE
    while created_count == BATCH_SIZE:
        async with runtime.open_unit_of_work() as uow:
            created_count = await create_due_gifts(uow)


async def create_due_gifts(uow: UnitOfWork, *conditions: ColumnElement[bool]) -> int:
    """Create up to `BATCH_SIZE` due gifts for the accounts that match `conditions`."""
    result = await uow.session.execute(
        select(GiftPreferences, _PAID_UNTIL, _PAYMENT_ID)
        .join(User)
        .where(
            GiftPreferences.address.is_not(None),
            ~GiftPreferences.opted_out,
            User.tier.in_(list_tiers_with(Feature.SCENT_GIFT)),
            uow.now < _PAID_UNTIL,
            GiftPreferences.last_period_end.is_(None)
            | (GiftPreferences.last_period_end + MIN_BILLING_MONTH <= _PAID_UNTIL),
            ~_IS_PAYMENT_USED,
            *conditions,
        )
        .with_for_update(of=GiftPreferences, skip_locked=True)
        .limit(BATCH_SIZE)
    )
    rows = result.all()
    for preferences, period_end, payment_id in rows:
        preferences.last_period_end = period_end
        uow.session.add(
            GiftShipment(
                user_id=preferences.user_id,
                address=preferences.address,
                payment_id=payment_id,
                period_end=period_end,
                created_at=uow.now,
            )
        )
    return len(rows)
