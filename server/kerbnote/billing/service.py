"""Records what a store says about a subscription, and derives the holder's tier from it."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from kerbnote.accounts.locking import lock_user_even_if_deleted
from kerbnote.accounts.models import User
from kerbnote.billing.models import Subscription
from kerbnote.billing.products import TIERS_BY_PRODUCT_ID
from kerbnote.billing.queries import find_current_subscription
from kerbnote.billing.stores.base import (
    ENTITLED_STATUSES,
    InvalidReceiptError,
    StoreSubscription,
    StoreUnavailableError,
    SubscriptionStatus,
)
from kerbnote.core.advisory_lock import acquire_advisory_lock
from kerbnote.core.errors import ApiError, ErrorCode
from kerbnote.core.runtime import UnitOfWork
from kerbnote.core.throttle import Throttle, consume_attempt
from kerbnote.fulfilment.refunds import cancel_refunded_shipments
from kerbnote.tiers.entitlements import Tier
from kerbnote.tiers.service import change_tier

CHECK_INTERVAL = timedelta(days=1)
RETRY_DELAY = timedelta(minutes=15)
VERIFY_THROTTLE = Throttle("receipt_verifications", max_attempts=60)


async def verify_receipt(uow: UnitOfWork, *, user: User, provider: str, receipt: str) -> None:
    store = uow.services.stores.get(provider)
    if store is None:
        raise ApiError(ErrorCode.RECEIPT_INVALID, f"billingProvider={provider} is not accepted")
    # The throttle's commit also frees the database connection while the store answers.
    await consume_attempt(uow, VERIFY_THROTTLE, user.id)
    try:
        state = await store.fetch_subscription(receipt, user_id=user.id)
        subscription = await record_subscription(
            uow, provider=provider, receipt=receipt, state=state, claimant_id=user.id
        )
    except InvalidReceiptError as error:
        raise ApiError(ErrorCode.RECEIPT_INVALID, str(error)) from error
    except StoreUnavailableError as error:
        raise ApiError(ErrorCode.STORE_UNAVAILABLE, str(error)) from error
    if subscription.user_id != user.id and subscription.status is not SubscriptionStatus.EXPIRED:
        # What the store said still holds for the other account.
        await uow.commit()
        raise ApiError(ErrorCode.SUBSCRIPTION_IN_USE, "receipt is bound to another account")


async def record_subscription(
    uow: UnitOfWork, *, provider: str, receipt: str, state: StoreSubscription, claimant_id: UUID
) -> Subscription:
    """Store `state` and update the tier of every account that it affects.

    The holder is the account named at purchase, else the present holder, else `claimant_id`.
    """
    if state.product_id not in TIERS_BY_PRODUCT_ID:
        raise InvalidReceiptError(f"product_id={state.product_id} is not a plan")
    subscription = await lock_subscription(uow, provider, state.subscription_id)
    if subscription and subscription.is_replaced:
        return subscription
    replaced = None
    if state.replaced_subscription_id:
        replaced = await lock_subscription(uow, provider, state.replaced_subscription_id)

    previous_holder_ids = [item.user_id for item in (subscription, replaced) if item]
    candidates = await _lock_accounts(uow, [state.purchaser_id, *previous_holder_ids, claimant_id])
    if subscription is None:
        subscription = Subscription(
            billing_provider=provider,
            store_subscription_id=state.subscription_id,
            created_at=uow.now,
        )
        uow.session.add(subscription)
    subscription.user_id = candidates[0].id if candidates else None
    subscription.receipt = receipt
    _copy_state(subscription, state, uow.now)
    if replaced:
        replaced.is_replaced = True
        mark_expired(replaced)

    for account in candidates:
        if account.id in (subscription.user_id, *previous_holder_ids):
            await update_tier(uow, account)
    if state.is_refunded and state.transaction_id:
        await cancel_refunded_shipments(uow, payment_id=state.transaction_id)
    return subscription


async def lock_subscription(
    uow: UnitOfWork, provider: str, store_subscription_id: str
) -> Subscription | None:
    """Lock and load the subscription. Lock accounts after it."""
    await acquire_advisory_lock(uow, provider, store_subscription_id)
    return await uow.session.scalar(
        select(Subscription)
        .where(Subscription.billing_provider == provider)
        .where(Subscription.store_subscription_id == store_subscription_id)
        .execution_options(populate_existing=True)
    )


def mark_expired(subscription: Subscription) -> None:
    subscription.status = SubscriptionStatus.EXPIRED
    subscription.renewal_tier = subscription.next_check_at = None


async def update_tier(uow: UnitOfWork, user: User) -> None:
    """Set the tier that the user's subscriptions grant. The caller holds the user's lock."""
    subscription = await find_current_subscription(uow, user_id=user.id)
    tier = subscription.tier if subscription else Tier.FREE
    renews_at = subscription.expires_at if subscription and subscription.renewal_tier else None
    if (tier, renews_at) != (user.tier, user.tier_renews_at):
        await change_tier(uow, user_id=user.id, tier=tier, renews_at=renews_at)


async def _lock_accounts(uow: UnitOfWork, user_ids: list[UUID | None]) -> list[User]:
    """Lock the accounts in ID order, and return those not deleted in the order of `user_ids`."""
    existing_ids = await uow.session.scalars(
        select(User.id).where(User.id.in_(list(filter(None, user_ids)))).order_by(User.id)
    )
    accounts = [await lock_user_even_if_deleted(uow, user_id) for user_id in existing_ids.all()]
    return sorted(
        (account for account in accounts if account.deleted_at is None),
        key=lambda account: user_ids.index(account.id),
    )


def _copy_state(subscription: Subscription, state: StoreSubscription, now: datetime) -> None:
    subscription.transaction_id = state.transaction_id
    subscription.tier = TIERS_BY_PRODUCT_ID[state.product_id]
    subscription.renewal_tier = TIERS_BY_PRODUCT_ID.get(state.renewal_product_id or "")
    subscription.status = state.status
    subscription.expires_at = state.expires_at
    subscription.checked_at = now
    is_urgent = state.needs_acknowledgement or subscription.user_id is None
    subscription.next_check_at = now if is_urgent else _compute_next_check_time(state, now)


def _compute_next_check_time(state: StoreSubscription, now: datetime) -> datetime | None:
    if state.status is SubscriptionStatus.EXPIRED:
        return None
    if state.status is SubscriptionStatus.PENDING:
        return now + RETRY_DELAY
    if state.status in ENTITLED_STATUSES and state.expires_at is not None:
        # The store may take a while after the period's end to report the renewal or the expiry.
        if state.expires_at <= now:
            return now + RETRY_DELAY
        return min(state.expires_at, now + CHECK_INTERVAL)
    return now + CHECK_INTERVAL
