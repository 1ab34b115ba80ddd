import random
from datetime import timedelta

from sqlalchemy import select

from dev.seed.factories import add_alert, get_user
from kerbnote.alerts.enums import AlertCategory, AlertStatus
from kerbnote.core.runtime import UnitOfWork
from kerbnote.quick_replies.service import create_quick_reply
from kerbnote.scanner.models import ScanEvent
from kerbnote.vehicles.models import Vehicle

QUICK_REPLIES = ("Moving it now, sorry!", "I’m in the café opposite", "The garage already knows")
CATEGORY_WEIGHTS = {
    AlertCategory.HEADLIGHTS_ON: 5,
    AlertCategory.BAD_PARKING: 3,
    AlertCategory.WINDOW_OPEN: 2,
    AlertCategory.FLAT_TYRE: 1,
}


async def seed_scanner_activity(uow: UnitOfWork) -> None:
    """Give the Ultimate owner quick replies, and a month of scans on the first vehicle."""
    owner = await get_user(uow, "ultimate")
    for text in QUICK_REPLIES:
        await create_quick_reply(uow, user=owner, text=text)

    statement = select(Vehicle).where(Vehicle.owner_id == owner.id).order_by(Vehicle.created_at)
    vehicle = (await uow.session.scalars(statement.limit(1))).one()
    generator = random.Random(7)
    for scan_index in range(56):
        age = timedelta(days=generator.uniform(2, 29))
        if scan_index % 4 == 0:
            [category] = generator.choices(list(CATEGORY_WEIGHTS), list(CATEGORY_WEIGHTS.values()))
            add_alert(uow, vehicle, category, age, AlertStatus.RESOLVED)
        else:
            scanner_hash = generator.randbytes(16)
            uow.session.add(
                ScanEvent(vehicle_id=vehicle.id, at=uow.now - age, scanner_hash=scanner_hash)
            )
