"""The test alert with which an owner checks that pushes arrive."""

from uuid import UUID, uuid4

from kerbnote.access.service import get_management_grant
from kerbnote.accounts.models import User
from kerbnote.alerts.creation import NewAlert, create_alerts
from kerbnote.alerts.enums import AlertCategory
from kerbnote.alerts.schemas import TestAlertRequest
from kerbnote.core.errors import ApiError, ErrorCode
from kerbnote.core.runtime import UnitOfWork
from kerbnote.core.throttle import Throttle, consume_attempt

TEST_ALERT_THROTTLE = Throttle("test_alert", max_attempts=20)


async def send_test_alert(uow: UnitOfWork, *, user: User, request: TestAlertRequest) -> UUID:
    vehicle = (await get_management_grant(uow, user=user, vehicle_id=request.vehicle_id)).vehicle
    if not vehicle.active:
        raise ApiError(ErrorCode.VEHICLE_PAUSED, f"vehicle id={vehicle.id} is paused")
    await consume_attempt(uow, TEST_ALERT_THROTTLE, user.id)
    alert = NewAlert(
        id=uuid4(),
        vehicle_id=vehicle.id,
        owner_id=vehicle.owner_id,
        category=AlertCategory.EMERGENCY if request.emergency else AlertCategory.HEADLIGHTS_ON,
        created_at=uow.now,
        is_test=True,
    )
    await create_alerts(uow, [alert])
    return alert.id
