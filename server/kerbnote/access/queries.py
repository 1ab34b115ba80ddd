"""Who may see which vehicle. Every read, action, push and live event derives from this."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    SQLColumnExpression,
    String,
    Subquery,
    and_,
    case,
    cast,
    false,
    func,
    literal_column,
    or_,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import aliased

from kerbnote.access.roles import REQUIRED_FEATURES, AccessRole
from kerbnote.accounts.models import User
from kerbnote.core.database import inline_enum
from kerbnote.memberships.models import (
    Membership,
    MembershipRole,
    MembershipStatus,
    VehicleAssignment,
)
from kerbnote.tiers.entitlements import list_tiers_with
from kerbnote.vehicles.models import Vehicle

_owner = aliased(User, name="membership_owner")
NO_START: ColumnElement[datetime] = cast(literal_column("'epoch'"), DateTime(timezone=True))
OWNER_ROLE = cast(inline_enum(AccessRole.OWNER), String(32))

effective_memberships = (
    select(Membership)
    .join(_owner, _owner.id == Membership.owner_id)
    .where(
        Membership.status == inline_enum(MembershipStatus.ACTIVE),
        or_(
            *(
                and_(
                    Membership.role == inline_enum(role),
                    _owner.tier.in_([inline_enum(tier) for tier in list_tiers_with(feature)]),
                )
                for role, feature in REQUIRED_FEATURES.items()
            )
        ),
    )
    .subquery("effective_memberships")
)
"""Active memberships whose owner's tier includes them. It has the columns of `Membership`."""

_member = effective_memberships.c

vehicle_access = union_all(
    select(
        Vehicle.owner_id.label("user_id"),
        Vehicle.id.label("vehicle_id"),
        Vehicle.owner_id,
        OWNER_ROLE.label("role"),
        NO_START.label("since"),
        true().label("notify_all_alerts"),
        false().label("notify_unanswered_emergencies"),
    ).correlate(None),
    select(
        _member.user_id,
        Vehicle.id,
        _member.owner_id,
        _member.role,
        NO_START,
        _member.notify_all_alerts,
        _member.notify_unanswered_emergencies,
    )
    .join(Vehicle, Vehicle.owner_id == _member.owner_id)
    .where(_member.role == inline_enum(MembershipRole.MANAGER)),
    select(
        _member.user_id,
        VehicleAssignment.vehicle_id,
        _member.owner_id,
        _member.role,
        case(
            (
                _member.role == inline_enum(MembershipRole.DRIVER),
                func.greatest(VehicleAssignment.assigned_at, _member.accepted_at),
            ),
            else_=NO_START,
        ),
        true(),
        false(),
    ).join(VehicleAssignment, VehicleAssignment.membership_id == _member.id),
).subquery("vehicle_access")
"""One row for each relationship of a user to a vehicle. The user sees alerts from `since` on."""

ROLE_RANK = case(
    *(
        (vehicle_access.c.role == inline_enum(role), literal_column(str(rank)))
        for rank, role in enumerate(AccessRole)
    )
)


def select_shared_vehicles(user_id: UUID | SQLColumnExpression[Any]) -> Subquery:
    """Select the vehicles that the user covers or drives, once each, with the strongest role."""
    access = vehicle_access.c
    roles = [inline_enum(AccessRole.RECIPIENT), inline_enum(AccessRole.DRIVER)]
    return (
        select(access.vehicle_id, access.owner_id, access.role, access.since)
        .ext(distinct_on(access.vehicle_id))
        .where(access.user_id == user_id, access.owner_id != user_id, access.role.in_(roles))
        .order_by(access.vehicle_id, ROLE_RANK)
        .correlate_except(vehicle_access)
        .subquery("shared_vehicles")
    )
