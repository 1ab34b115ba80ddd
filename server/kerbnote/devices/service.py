from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from kerbnote.accounts.locking import lock_user
from kerbnote.auth.sessions import Principal
from kerbnote.core.advisory_lock import acquire_advisory_lock
from kerbnote.core.runtime import UnitOfWork
from kerbnote.devices.models import Device
from kerbnote.devices.schemas import DeviceRegistration

MAX_DEVICE_COUNT = 20


async def register_device(
    uow: UnitOfWork, *, principal: Principal, registration: DeviceRegistration
) -> None:
    """Give the device and its push token to this account, whoever had them before."""
    await lock_user(uow, principal.user.id)
    await acquire_advisory_lock(uow, "push_token", registration.push_token)
    await uow.session.execute(delete(Device).where(Device.push_token == registration.push_token))
    values = registration.model_dump(exclude={"device_id"}) | {
        "user_id": principal.user.id,
        "session_id": principal.session_id,
        "registered_at": uow.now,
    }
    await uow.session.execute(
        insert(Device)
        .values(id=registration.device_id, **values)
        .on_conflict_do_update(index_elements=[Device.id], set_=values)
    )
    surplus_device_ids = (
        select(Device.id)
        .where(Device.user_id == principal.user.id, Device.id != registration.device_id)
        .order_by(Device.registered_at.desc())
        .offset(MAX_DEVICE_COUNT - 1)
    )
    await uow.session.execute(delete(Device).where(Device.id.in_(surplus_device_ids)))


async def remove_device(uow: UnitOfWork, *, principal: Principal, device_id: str) -> None:
    await uow.session.execute(
        delete(Device).where(Device.id == device_id, Device.user_id == principal.user.id)
    )
