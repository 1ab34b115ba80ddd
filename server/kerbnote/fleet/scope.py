"""Finds the fleet that a request addresses, and the caller's right to manage it."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy import bindparam, select, union

from kerbnote.access.roles import AccessRole
from kerbnote.accounts.models import User
from kerbnote.auth.dependencies import CurrentUser
from kerbnote.core.dependencies import RequestUnitOfWork
from kerbnote.core.errors import NotFoundError
from kerbnote.core.runtime import UnitOfWork
from kerbnote.fleet.models import Fleet
from kerbnote.memberships.models import Membership, MembershipRole, MembershipStatus
from kerbnote.tiers.entitlements import Feature, has_feature, require_feature

_is_manager = (
    (Membership.user_id == bindparam("user_id"))
    & (Membership.role == MembershipRole.MANAGER)
    & (Membership.status == MembershipStatus.ACTIVE)
)
_owner_ids = union(
    select(Fleet.owner_id).where(Fleet.owner_id == bindparam("user_id")).correlate(None),
    select(Membership.owner_id).where(_is_manager).correlate(None),
)
_SELECT_SCOPES = (
    select(Fleet, User, Membership)
    .join(User, User.id == Fleet.owner_id)
    .outerjoin(Membership, (Membership.owner_id == Fleet.owner_id) & _is_manager)
    .where(Fleet.owner_id.in_(_owner_ids))
    .order_by(Membership.accepted_at.nulls_first(), Fleet.id)
)


@dataclass(frozen=True)
class FleetScope:
    fleet: Fleet
    owner: User
    user: User
    # The user's membership as a manager; None for the owner.
    membership: Membership | None

    @property
    def name(self) -> str:
        return self.fleet.name or self.owner.name

    @property
    def role(self) -> AccessRole:
        return AccessRole.MANAGER if self.membership else AccessRole.OWNER

    @property
    def is_active(self) -> bool:
        return has_feature(self.owner.tier, Feature.FLEET)


async def list_fleet_scopes(uow: UnitOfWork, *, user: User) -> list[FleetScope]:
    """List the user's own fleet, then those that the user manages, whatever their tier."""
    rows = await uow.session.execute(_SELECT_SCOPES, {"user_id": user.id})
    return [FleetScope(fleet, owner, user, membership) for fleet, owner, membership in rows]


async def get_fleet_scope(
    user: CurrentUser,
    uow: RequestUnitOfWork,
    fleet_id: Annotated[
        UUID | None, Query(alias="fleetId", description="By default, the first of `GET /fleets`.")
    ] = None,
) -> FleetScope:
    scopes = await list_fleet_scopes(uow, user=user)
    for scope in scopes:
        if scope.fleet.id == fleet_id or (fleet_id is None and scope.is_active):
            require_feature(scope.owner.tier, Feature.FLEET)
            return scope
    if fleet_id is None:
        require_feature(user.tier, Feature.FLEET)
    raise NotFoundError("fleet", fleet_id)


CurrentFleet = Annotated[FleetScope, Depends(get_fleet_scope)]
