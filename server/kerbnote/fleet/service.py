from sqlalchemy import func, select

from kerbnote.accounts.locking import lock_user
from kerbnote.alerts.enums import AlertCategory
from kerbnote.core.runtime import UnitOfWork
from kerbnote.fleet import schemas
from kerbnote.fleet.feed import select_open_alert_count
from kerbnote.fleet.members import match_fleet_members
from kerbnote.fleet.scope import FleetScope
from kerbnote.fleet.vehicles import HAS_DRIVER
from kerbnote.memberships.service import publish_membership_change
from kerbnote.vehicles.models import match_owned_vehicles


def describe_fleet(scope: FleetScope) -> schemas.Fleet:
    fleet, membership = scope.fleet, scope.membership
    return schemas.Fleet(
        id=fleet.id,
        name=scope.name,
        is_named=fleet.name is not None,
        owner_name=scope.owner.name,
        role=scope.role,
        membership_id=membership.id if membership else None,
        notify_all_alerts=(
            membership.notify_all_alerts if membership else not fleet.notify_only_unassigned
        ),
        notify_unanswered_emergencies=(membership or fleet).notify_unanswered_emergencies,
    )


async def update_fleet(uow: UnitOfWork, scope: FleetScope, update: schemas.FleetUpdate) -> None:
    await lock_user(uow, scope.owner.id)
    if update.name is not None:
        scope.fleet.name = update.name
        await publish_membership_change(uow, owner_id=scope.owner.id)
    if update.notify_all_alerts is not None:
        if scope.membership:
            scope.membership.notify_all_alerts = update.notify_all_alerts
        else:
            scope.fleet.notify_only_unassigned = not update.notify_all_alerts
    if update.notify_unanswered_emergencies is not None:
        preferences = scope.membership or scope.fleet
        preferences.notify_unanswered_emergencies = update.notify_unanswered_emergencies


async def summarize_fleet(uow: UnitOfWork, scope: FleetScope) -> schemas.FleetSummary:
    owner_id = scope.owner.id
    vehicle_count = select(func.count()).where(match_owned_vehicles(owner_id))
    counts = {
        "open_alert_count": select_open_alert_count(owner_id, list(AlertCategory)),
        "open_emergency_count": select_open_alert_count(owner_id, [AlertCategory.EMERGENCY]),
        "vehicle_count": vehicle_count,
        "unassigned_vehicle_count": vehicle_count.where(~HAS_DRIVER),
        "member_count": select(func.count()).where(match_fleet_members(owner_id)),
    }
    result = await uow.session.execute(
        select(*(count.scalar_subquery().label(name) for name, count in counts.items()))
    )
    return schemas.FleetSummary.model_validate(result.one())
