"""The job that follows renewals, acknowledges purchases and cancels deleted accounts' plans."""

import asyncio
from collections.abc import Sequence
from dataclasses import replace
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, select, update

from kerbnote.accounts.locking import lock_user_even_if_deleted
from kerbnote.billing.models import Subscription
from kerbnote.billing.service import (
    RETRY_DELAY,
    lock_subscription,
    mark_expired,
    record_subscription,
    update_tier,
)
from kerbnote.billing.stores.base import (
    InvalidReceiptError,
    Store,
    StoreSubscription,
    StoreUnavailableError,
    SubscriptionStatus,
)
from kerbnote.core.runtime import Runtime

JOB_INTERVAL = timedelta(seconds=30)
# The number of concurrent store requests. Small, so that alerts keep most of the database pool.
BATCH_SIZE = 4
# A store knows a subscription for weeks after its end. Until this long after it, the likelier cause
# of an unknown receipt is a wrong setting or a faulty response, which must downgrade nobody.
UNKNOWN_RECEIPT_GRACE_PERIOD = timedelta(days=7)

logger = structlog.get_logger()


async def recheck_subscriptions(runtime: Runtime) -> None:
    while subscriptions := await _claim_due_subscriptions(runtime):
        await asyncio.gather(*(_recheck_subscription(runtime, item) for item in subscriptions))


async def _claim_due_subscriptions(runtime: Runtime) -> Sequence[Subscription]:
    """Move `next_check_at` ahead first, so that a failure or a crash leads to a later retry."""
    async with runtime.open_unit_of_work() as uow:
        due = (
            select(Subscription.id)
            .where(Subscription.next_check_at <= uow.now)
            .order_by(Subscription.next_check_at)
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
            .cte("due")
        )
        claimed = await uow.session.scalars(
            update(Subscription)
            .where(Subscription.id == due.c.id)
            .values(next_check_at=uow.now + RETRY_DELAY)
            .returning(Subscription)
        )
        return claimed.all()


async def _recheck_subscription(runtime: Runtime, claimed: Subscription) -> None:
    try:
        store = runtime.services.stores.get(claimed.billing_provider)
        if store is None:
            raise StoreUnavailableError(f"{claimed.billing_provider} is not configured")
        state = await _fetch_state(runtime, store, claimed)
        if claimed.user_id is None:
            await _cancel_subscription(runtime, store, claimed, state)
            return
        if state and state.needs_acknowledgement:
            await store.acknowledge_subscription(state)
            state = replace(state, needs_acknowledgement=False)
        await _record_state(runtime, claimed, claimed.user_id, state)
    except (StoreUnavailableError, InvalidReceiptError) as error:
        # The stores' messages hold status codes only, never a receipt.
        logger.warning("subscription_check_failed", subscription_id=claimed.id, cause=str(error))


async def _fetch_state(
    runtime: Runtime, store: Store, claimed: Subscription
) -> StoreSubscription | None:
    """Return None if the receipt is unknown after `UNKNOWN_RECEIPT_GRACE_PERIOD`."""
    try:
        return await store.fetch_subscription(claimed.receipt, user_id=claimed.user_id)
    except InvalidReceiptError:
        now = runtime.services.clock.now()
        if claimed.expires_at and now < claimed.expires_at + UNKNOWN_RECEIPT_GRACE_PERIOD:
            raise
        return None


async def _cancel_subscription(
    runtime: Runtime, store: Store, claimed: Subscription, state: StoreSubscription | None
) -> None:
    if state and state.renewal_product_id and state.status is not SubscriptionStatus.EXPIRED:
        await store.cancel_subscription(claimed.receipt)
    async with runtime.open_unit_of_work() as uow:
        await lock_subscription(uow, claimed.billing_provider, claimed.store_subscription_id)
        await uow.session.execute(
            delete(Subscription).where(
                Subscription.id == claimed.id, Subscription.user_id.is_(None)
            )
        )


async def _record_state(
    runtime: Runtime, claimed: Subscription, holder_id: UUID, state: StoreSubscription | None
) -> None:
    provider = claimed.billing_provider
    async with runtime.open_unit_of_work() as uow:
        current = await lock_subscription(uow, provider, claimed.store_subscription_id)
        # A verification or an account deletion since the claim makes `state` out of date.
        if not current or (current.checked_at, current.user_id) != (claimed.checked_at, holder_id):
            return
        if state:
            await record_subscription(
                uow, provider=provider, receipt=claimed.receipt, state=state, claimant_id=holder_id
            )
            return
        holder = await lock_user_even_if_deleted(uow, holder_id)
        if holder.deleted_at is None:
            mark_expired(current)
            await update_tier(uow, holder)
