from typing import Annotated

from fastapi import APIRouter, Path

from kerbnote.auth.dependencies import CurrentPrincipal
from kerbnote.core.dependencies import RequestUnitOfWork
from kerbnote.devices import service
from kerbnote.devices.schemas import DEVICE_ID_PATTERN, DeviceRegistration

router = APIRouter(prefix="/devices", tags=["devices"])


@router.post("", status_code=204)
async def register_device(
    body: DeviceRegistration, principal: CurrentPrincipal, uow: RequestUnitOfWork
) -> None:
    await service.register_device(uow, principal=principal, registration=body)


@router.delete("/{device_id}", status_code=204)
async def remove_device(
    device_id: Annotated[str, Path(pattern=DEVICE_ID_PATTERN)],
    principal: CurrentPrincipal,
    uow: RequestUnitOfWork,
) -> None:
    """Stop pushes to the device. Does nothing if the account does not have it."""
    await service.remove_device(uow, principal=principal, device_id=device_id)
