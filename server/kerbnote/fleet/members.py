"""A fleet's drivers and managers."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select, tuple_

from kerbnote.core.database import inline_enum
from kerbnote.core.pagination import split_page
from kerbnote.core.runtime import UnitOfWork
from kerbnote.core.search import match_search
from kerbnote.fleet import schemas
from kerbnote.fleet.scope import FleetScope
from kerbnote.memberships.invite_codes import is_invite_expired
from kerbnote.memberships.models import Membership, MembershipRole, VehicleAssignment
from kerbnote.memberships.service import IS_CURRENT, get_membership

FLEET_ROLES = (MembershipRole.DRIVER, MembershipRole.MANAGER)

# Managers first, then by name, as in `ix_memberships_sort_key`.
_SORT_KEY = (
    Membership.role != inline_enum(MembershipRole.MANAGER),
    func.lower(func.coalesce(Membership.member_name, Membership.email)),
    Membership.id,
)
_VEHICLE_COUNT = (
    select(func.count()).where(VehicleAssignment.membership_id == Membership.id).scalar_subquery()
)


def match_fleet_members(owner_id: UUID) -> ColumnElement[bool]:
    return (Membership.owner_id == owner_id) & Membership.role.in_(FLEET_ROLES) & IS_CURRENT


def describe_person(membership: Membership, now: datetime) -> schemas.FleetPerson:
    is_expired = is_invite_expired(membership, now)
    status = schemas.FleetMemberStatus("expired" if is_expired else membership.status)
    return schemas.FleetPerson(
        id=membership.id, email=membership.email, name=membership.member_name, status=status
    )


async def get_fleet_membership(uow: UnitOfWork, scope: FleetScope, member_id: UUID) -> Membership:
    return await get_membership(
        uow, owner_id=scope.owner.id, membership_id=member_id, roles=FLEET_ROLES
    )


async def describe_member(
    uow: UnitOfWork, scope: FleetScope, member_id: UUID
) -> schemas.FleetMember:
    statement = _select_members(scope).where(Membership.id == member_id)
    return (await _load_members(uow, statement))[0]


async def list_members(
    uow: UnitOfWork,
    scope: FleetScope,
    *,
    role: MembershipRole | None,
    search: str,
    cursor: UUID | None,
    limit: int,
) -> schemas.FleetMemberPage:
    """`cursor` is the ID of the previous page's last member."""
    statement = _select_members(scope).order_by(*_SORT_KEY).limit(limit + 1)
    if role:
        statement = statement.where(Membership.role == role)
    if search:
        statement = statement.where(match_search(Membership.search_text, search))
    if cursor:
        previous_key = (
            select(*_SORT_KEY)
            .where(Membership.id == cursor, Membership.owner_id == scope.owner.id)
            .correlate(None)
        )
        statement = statement.where(tuple_(*_SORT_KEY) > previous_key.scalar_subquery())
    members = await _load_members(uow, statement)
    items, next_cursor = split_page(members, limit, lambda member: str(member.id))
    return schemas.FleetMemberPage(items=items, next_cursor=next_cursor)


def _select_members(scope: FleetScope) -> Select[Membership, int]:
    return select(Membership, _VEHICLE_COUNT).where(match_fleet_members(scope.owner.id))


async def _load_members(
    uow: UnitOfWork, statement: Select[Membership, int]
) -> list[schemas.FleetMember]:
    return [
        schemas.FleetMember(
            **dict(describe_person(membership, uow.now)),
            role=membership.role,
            vehicle_count=vehicle_count,
            created_at=membership.created_at,
        )
        for membership, vehicle_count in await uow.session.execute(statement)
    ]
