from datetime import timedelta

from sqlalchemy import select

from dev.seed.factories import add_alert, add_member, add_user, add_vehicle
from kerbnote.alerts.enums import AlertCategory, AlertStatus
from kerbnote.core.runtime import UnitOfWork
from kerbnote.fleet.models import Fleet
from kerbnote.memberships.invites import invite_members
from kerbnote.memberships.models import (
    MembershipRole,
    VehicleAssignment,
)
from kerbnote.tiers.entitlements import Tier

VAN_COUNT = 60
VAN_COLOURS = ("white", "blue", "white", "silver", "red", "white", "yellow")


async def seed_fleet(uow: UnitOfWork) -> None:
    """A Business account with a second manager, two drivers and one invited driver."""
    owner = await add_user(uow, "business", "Morgan Hale", Tier.BUSINESS)
    fleet = (await uow.session.scalars(select(Fleet).where(Fleet.owner_id == owner.id))).one()
    fleet.name = "Northgate Couriers"
    vans = [
        await add_vehicle(
            uow,
            owner,
            f"Van {number}",
            plate=f"NG{number + 10} VAN",
            colour=VAN_COLOURS[number % len(VAN_COLOURS)],
        )
        for number in range(1, VAN_COUNT + 1)
    ]

    manager = await add_user(uow, "manager", "Robin Clarke")
    driver = await add_user(uow, "driver", "Dana Okafor")
    second_driver = await add_user(uow, "driver2", "Luis Ortega")
    await add_vehicle(uow, driver, "My Corsa", colour="purple")
    await add_member(uow, owner, manager, MembershipRole.MANAGER)
    driver_id = (await add_member(uow, owner, driver, MembershipRole.DRIVER)).id
    second_driver_id = (await add_member(uow, owner, second_driver, MembershipRole.DRIVER)).id
    invited_ids = await invite_members(
        uow, owner=owner, inviter=owner, role=MembershipRole.DRIVER, emails=["mei@example.com"]
    )
    await uow.session.flush()
    driver_ids = [driver_id, second_driver_id, driver_id, *invited_ids.values()]
    uow.session.add_all(
        VehicleAssignment(
            membership_id=membership_id,
            vehicle_id=van.id,
            role=MembershipRole.DRIVER,
            assigned_at=uow.now - timedelta(days=14),
        )
        for van, membership_id in zip(vans, driver_ids, strict=False)
    )

    add_alert(uow, vans[1], AlertCategory.EMERGENCY, timedelta(minutes=25))
    add_alert(uow, vans[0], AlertCategory.BAD_PARKING, timedelta(minutes=6))
    add_alert(uow, vans[6], AlertCategory.DOOR_OPEN, timedelta(hours=2), AlertStatus.ACKNOWLEDGED)
    add_alert(uow, vans[2], AlertCategory.FLAT_TYRE, timedelta(hours=26), AlertStatus.RESOLVED)
