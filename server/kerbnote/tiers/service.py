from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from kerbnote.access.changes import announce_access_change, list_shared_grants
from kerbnote.accounts.locking import lock_user
from kerbnote.core.runtime import UnitOfWork
from kerbnote.fleet.models import Fleet
from kerbnote.push.notices import send_notice
from kerbnote.tiers.entitlements import Feature, Tier, has_feature
from kerbnote.vehicles.activation import apply_vehicle_limit


async def change_tier(
    uow: UnitOfWork, *, user_id: UUID, tier: Tier, renews_at: datetime | None
) -> None:
    """Set the tier, pause or restore vehicles, and notify everyone who loses alerts."""
    user = await lock_user(uow, user_id)
    user.tier_renews_at = renews_at
    if user.tier is tier:
        uow.publish_account_change([user.id])
        return

    previous_grants = await list_shared_grants(uow, user)
    user.tier = tier
    paused_count = await apply_vehicle_limit(uow, user)
    if has_feature(tier, Feature.FLEET):
        await uow.session.execute(
            insert(Fleet).values(owner_id=user.id, created_at=uow.now).on_conflict_do_nothing()
        )
    members_lost_alerts = await announce_access_change(uow, user, previous_grants=previous_grants)

    if paused_count:
        user.vehicle_choice_pending = True
        await send_notice(
            uow, [user.id], "tiers.vehicles_paused", "/plans/active-vehicles", count=paused_count
        )
    elif members_lost_alerts:
        await send_notice(uow, [user.id], "tiers.sharing_paused", "/plans")
