from uuid import UUID

from sqlalchemy import select

from kerbnote.access.queries import effective_memberships
from kerbnote.access.roles import AccessRole
from kerbnote.accounts.locking import lock_user
from kerbnote.accounts.models import User
from kerbnote.accounts.renaming import rename_account
from kerbnote.accounts.schemas import Account, AccountUpdate
from kerbnote.core.runtime import UnitOfWork
from kerbnote.fleet.models import Fleet
from kerbnote.memberships.models import MembershipRole
from kerbnote.tiers.entitlements import Feature, has_feature
from kerbnote.tiers.schemas import Entitlements


async def describe_account(uow: UnitOfWork, *, user: User) -> Account:
    fleet_id, fleet_role = await _find_fleet_role(uow, user)
    return Account(
        id=user.id,
        name=user.name,
        email=user.email,
        email_confirmed=user.email_confirmed_at is not None,
        language=user.language,
        tip_index=user.tip_index,
        tier=user.tier,
        tier_renews_at=user.tier_renews_at,
        entitlements=Entitlements.from_tier(user.tier),
        vehicle_choice_pending=user.vehicle_choice_pending,
        fleet_id=fleet_id,
        fleet_role=fleet_role,
        created_at=user.created_at,
    )


async def update_account(uow: UnitOfWork, *, user: User, update: AccountUpdate) -> None:
    user = await lock_user(uow, user.id)
    if update.name and update.name != user.name:
        await rename_account(uow, user=user, name=update.name)
    for name, value in update.model_dump(exclude_none=True, exclude={"name"}).items():
        setattr(user, name, value)


async def _find_fleet_role(uow: UnitOfWork, user: User) -> tuple[UUID | None, AccessRole | None]:
    if has_feature(user.tier, Feature.FLEET):
        fleet_id = await uow.session.scalar(select(Fleet.id).where(Fleet.owner_id == user.id))
        return fleet_id, AccessRole.OWNER
    member = effective_memberships.c
    result = await uow.session.execute(
        select(Fleet.id, member.role)
        .join(effective_memberships, member.owner_id == Fleet.owner_id)
        .where(member.user_id == user.id, member.role != MembershipRole.RECIPIENT)
        .order_by(member.role != MembershipRole.MANAGER, member.accepted_at)
    )
    row = result.first()
    return (row.id, AccessRole(row.role)) if row else (None, None)
