"""Changes who drives which vehicle, and tells the drivers."""

from collections.abc import Collection, Mapping
from uuid import UUID

from sqlalchemy import delete, insert, select

from kerbnote.accounts.locking import lock_user
from kerbnote.core.database import match_any_id
from kerbnote.core.errors import NotFoundError
from kerbnote.core.runtime import UnitOfWork
from kerbnote.fleet.scope import FleetScope
from kerbnote.fleet.vehicles import IS_DRIVER_ASSIGNMENT, IS_VEHICLE_DRIVER
from kerbnote.memberships.models import Membership, MembershipRole, VehicleAssignment
from kerbnote.memberships.service import get_membership, publish_membership_change
from kerbnote.push.notices import send_notice
from kerbnote.vehicles.models import Vehicle, match_owned_vehicles


async def assign_driver(
    uow: UnitOfWork, scope: FleetScope, *, vehicle_ids: Collection[UUID], driver_id: UUID | None
) -> None:
    """Make `driver_id` the driver of every vehicle, or with None leave them without one."""
    await lock_user(uow, scope.owner.id)
    if driver_id:
        await get_membership(
            uow, owner_id=scope.owner.id, membership_id=driver_id, roles=[MembershipRole.DRIVER]
        )
    await apply_assignments(uow, scope, dict.fromkeys(vehicle_ids, driver_id))


async def apply_assignments(
    uow: UnitOfWork, scope: FleetScope, driver_ids: Mapping[UUID, UUID | None]
) -> None:
    """Apply `driver_ids`, which maps vehicle IDs to membership IDs, under the owner's lock."""
    result = await uow.session.execute(
        select(Vehicle.id, Vehicle.nickname, VehicleAssignment.membership_id)
        .outerjoin(VehicleAssignment, IS_VEHICLE_DRIVER)
        .where(match_owned_vehicles(scope.owner.id), match_any_id(Vehicle.id, driver_ids))
    )
    rows = result.all()
    if unknown_ids := driver_ids.keys() - {row.id for row in rows}:
        raise NotFoundError("vehicle", unknown_ids.pop())
    # An unchanged assignment keeps its start time, and with it the alerts that the driver sees.
    changed = [row for row in rows if row.membership_id != driver_ids[row.id]]
    if not changed:
        return

    await uow.session.execute(
        delete(VehicleAssignment)
        .where(match_any_id(VehicleAssignment.vehicle_id, [row.id for row in changed]))
        .where(IS_DRIVER_ASSIGNMENT)
        .execution_options(synchronize_session=False)
    )
    added = [(driver_id, row) for row in changed if (driver_id := driver_ids[row.id])]
    removed = [(row.membership_id, row) for row in changed if row.membership_id]
    if added:
        await uow.session.execute(
            insert(VehicleAssignment).values(role=MembershipRole.DRIVER, assigned_at=uow.now),
            [{"membership_id": driver_id, "vehicle_id": row.id} for driver_id, row in added],
        )
    for key, changes in (("fleet.unassigned", removed), ("fleet.assigned", added)):
        await _notify_drivers(uow, scope, key, [(id_, row.nickname) for id_, row in changes])
    await publish_membership_change(uow, owner_id=scope.owner.id)


async def _notify_drivers(
    uow: UnitOfWork, scope: FleetScope, key: str, changes: list[tuple[UUID, str]]
) -> None:
    """`changes` holds a membership ID and a nickname for each vehicle."""
    if not changes:
        return
    membership_ids = {membership_id for membership_id, _ in changes}
    accepted_ids = await uow.session.scalars(
        select(Membership.user_id).where(match_any_id(Membership.id, membership_ids))
    )
    user_ids = list(filter(None, accepted_ids))
    uow.publish_account_change(user_ids)
    if len(membership_ids) == 1:
        await send_notice(
            uow, user_ids, key, "/", fleet=scope.name, nickname=changes[0][1], count=len(changes)
        )
    else:
        # One wording for all keeps an import of thousands of drivers to one statement.
        await send_notice(uow, user_ids, f"{key}_several", "/", fleet=scope.name)
