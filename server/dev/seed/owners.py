from datetime import timedelta

from dev.seed.factories import add_alert, add_user, add_vehicle
from kerbnote.alerts.enums import AlertCategory, AlertStatus
from kerbnote.core.runtime import UnitOfWork
from kerbnote.tiers.entitlements import Tier


async def seed_owners(uow: UnitOfWork) -> None:
    """One owner for each personal tier."""
    free_owner = await add_user(uow, "free", "Jamie Reid")
    await add_vehicle(uow, free_owner, "Blue hatch", colour="blue")

    premium_owner = await add_user(uow, "premium", "Priya Shah", Tier.PREMIUM)
    estate = await add_vehicle(uow, premium_owner, "Red estate", colour="red", plate="LM19 RTE")
    await add_vehicle(uow, premium_owner, "City car", colour="silver")
    add_alert(uow, estate, AlertCategory.DOOR_OPEN, timedelta(hours=3), AlertStatus.RESOLVED)

    owner = await add_user(uow, "ultimate", "Alex Morgan", Tier.ULTIMATE)
    hatch = await add_vehicle(uow, owner, "Blue hatch", colour="blue", plate="AB12 CDE")
    camper = await add_vehicle(uow, owner, "Camper", colour="green")
    van = await add_vehicle(uow, owner, "Work van", colour="orange", plate="KX70 VAN")
    add_alert(uow, hatch, AlertCategory.EMERGENCY, timedelta(minutes=2))
    add_alert(uow, hatch, AlertCategory.HEADLIGHTS_ON, timedelta(minutes=18))
    add_alert(
        uow,
        van,
        AlertCategory.BAD_PARKING,
        timedelta(hours=2),
        AlertStatus.ACKNOWLEDGED,
        repeated_flag=True,
    )
    add_alert(uow, camper, AlertCategory.WINDOW_OPEN, timedelta(hours=25), AlertStatus.RESOLVED)
    add_alert(uow, van, AlertCategory.FLAT_TYRE, timedelta(hours=27), AlertStatus.EXPIRED)
