from typing import Any

from sqlalchemy import ColumnElement, delete, func, select, update

from kerbnote.access.changes import announce_vehicle_deletion
from kerbnote.access.service import VehicleGrant, list_viewer_ids
from kerbnote.accounts.locking import lock_user
from kerbnote.accounts.models import User
from kerbnote.alerts.enums import OPEN_STATUSES, AlertStatus
from kerbnote.alerts.models import Alert
from kerbnote.codes.models import Code
from kerbnote.codes.service import create_codes, list_linked_stickers, revoke_codes
from kerbnote.core.errors import NotFoundError
from kerbnote.core.public_text import check_public_text
from kerbnote.core.runtime import UnitOfWork
from kerbnote.memberships.models import VehicleAssignment
from kerbnote.orders import vehicle_changes
from kerbnote.tiers.entitlements import Feature, require_feature
from kerbnote.vehicles.activation import apply_vehicle_limit, check_vehicle_limit
from kerbnote.vehicles.models import DEFAULT_THEME_ID, Vehicle, match_owned_vehicles
from kerbnote.vehicles.schemas import RegenerationImpact, VehicleCreate, VehicleUpdate

_CLEARABLE_FIELDS = {"plate", "colour", "emergency_note"}


async def create_vehicle(uow: UnitOfWork, *, owner: User, fields: VehicleCreate) -> Vehicle:
    """Create a vehicle with its own code, within the tier's limit."""
    owner = await lock_user(uow, owner.id)
    result = await uow.session.execute(select(func.count()).where(match_owned_vehicles(owner.id)))
    check_vehicle_limit(owner, vehicle_count=result.scalar_one() + 1)
    values = fields.model_dump()
    _check_values(owner, values)

    vehicle = Vehicle(owner_id=owner.id, created_at=uow.now, **values)
    uow.session.add(vehicle)
    await uow.session.flush()
    await create_codes(uow, vehicle_ids=[vehicle.id])
    await _publish_vehicle_change(uow, vehicle)
    return vehicle


async def update_vehicle(uow: UnitOfWork, *, grant: VehicleGrant, fields: VehicleUpdate) -> None:
    owner = await lock_vehicle_owner(uow, grant.vehicle)
    changes = {
        name: value
        for name, value in fields.model_dump(exclude_unset=True).items()
        if value != getattr(grant.vehicle, name)
        and (value is not None or name in _CLEARABLE_FIELDS)
    }
    _check_values(owner, changes)
    for name, value in changes.items():
        setattr(grant.vehicle, name, value)
    await _publish_vehicle_change(uow, grant.vehicle)


async def measure_regeneration_impact(uow: UnitOfWork, *, vehicle: Vehicle) -> RegenerationImpact:
    linked_stickers = await list_linked_stickers(uow, vehicle_id=vehicle.id)
    shipped_count = await vehicle_changes.count_shipped_stickers(uow, vehicle_id=vehicle.id)
    return RegenerationImpact(
        sticker_count=len(linked_stickers) + shipped_count,
        order_count=await vehicle_changes.count_unshipped_orders(uow, vehicle_id=vehicle.id),
    )


async def regenerate_code(uow: UnitOfWork, *, vehicle: Vehicle) -> None:
    """Revoke the vehicle's own code and its stickers, and give it a new code."""
    await lock_vehicle_owner(uow, vehicle)
    await revoke_codes(uow, Code.vehicle_id == vehicle.id)
    [code] = await create_codes(uow, vehicle_ids=[vehicle.id])
    await vehicle_changes.move_orders_to_code(uow, code=code)
    await _publish_vehicle_change(uow, vehicle)


async def delete_vehicle(uow: UnitOfWork, *, vehicle: Vehicle) -> None:
    """Revoke the vehicle's codes and close its open alerts, which stay in the owner's inbox."""
    owner = await lock_vehicle_owner(uow, vehicle)
    await _publish_vehicle_change(uow, vehicle)
    await announce_vehicle_deletion(uow, vehicle)
    await mark_vehicles_deleted(uow, Vehicle.id == vehicle.id)
    await vehicle_changes.cancel_vehicle_orders(uow, vehicle_id=vehicle.id)
    await apply_vehicle_limit(uow, owner)


async def mark_vehicles_deleted(uow: UnitOfWork, condition: ColumnElement[bool]) -> None:
    """Apply to the vehicles that match `condition`. The caller holds their owner's lock."""
    ids = select(Vehicle.id).where(condition)
    await revoke_codes(uow, Code.vehicle_id.in_(ids))
    for statement in (
        update(Vehicle)
        .where(condition, Vehicle.deleted_at.is_(None))
        .values(deleted_at=uow.now, active=False, plate=None, emergency_note=None),
        delete(VehicleAssignment).where(VehicleAssignment.vehicle_id.in_(ids)),
        update(Alert)
        .where(Alert.vehicle_id.in_(ids), Alert.status.in_(OPEN_STATUSES))
        .values(status=AlertStatus.RESOLVED, resolved_at=uow.now, next_reminder_at=None),
    ):
        await uow.session.execute(statement)


async def lock_vehicle_owner(uow: UnitOfWork, vehicle: Vehicle) -> User:
    """Serialize changes to the vehicle's codes. Raises if it was deleted in the meantime."""
    owner = await lock_user(uow, vehicle.owner_id)
    await uow.session.refresh(vehicle)
    if vehicle.deleted_at:
        raise NotFoundError("vehicle", vehicle.id)
    return owner


def _check_values(owner: User, values: dict[str, Any]) -> None:
    if values.get("emergency_note"):
        require_feature(owner.tier, Feature.EMERGENCY_NOTE)
    if values.get("theme_id", DEFAULT_THEME_ID) != DEFAULT_THEME_ID:
        require_feature(owner.tier, Feature.PAGE_THEMES)
    check_public_text(values.get("nickname"), field="nickname", account_name=owner.name)
    check_public_text(values.get("emergency_note"), field="emergencyNote", account_name=owner.name)


async def _publish_vehicle_change(uow: UnitOfWork, vehicle: Vehicle) -> None:
    uow.publish_account_change(await list_viewer_ids(uow, vehicle_id=vehicle.id, at=uow.now))
