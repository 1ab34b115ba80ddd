from typing import Annotated

from pydantic import StringConstraints

from kerbnote.core.schemas import Schema
from kerbnote.push.gateway import Platform

DEVICE_ID_PATTERN = r"^[A-Za-z0-9_.:-]{1,128}$"


class DeviceRegistration(Schema):
    device_id: Annotated[str, StringConstraints(pattern=DEVICE_ID_PATTERN)]
    platform: Platform
    push_token: Annotated[str, StringConstraints(pattern=r"^[!-~]+$", max_length=1024)]
    allows_critical_alerts: bool = False
