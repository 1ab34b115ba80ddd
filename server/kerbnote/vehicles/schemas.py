from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from kerbnote.access.roles import AccessRole
from kerbnote.core.fields import CLEAN_OPTIONAL_TEXT, CLEAN_TEXT
from kerbnote.core.pagination import Page
from kerbnote.core.schemas import Schema
from kerbnote.vehicles.models import THEME_COUNT, VehicleColour

Nickname = Annotated[str, StringConstraints(min_length=1, max_length=30), CLEAN_TEXT]
Plate = Annotated[Annotated[str, StringConstraints(max_length=12)] | None, CLEAN_OPTIONAL_TEXT]
EmergencyNote = Annotated[
    Annotated[str, StringConstraints(max_length=80)] | None, CLEAN_OPTIONAL_TEXT
]


class VehicleCreate(Schema):
    nickname: Nickname
    plate: Plate = None
    show_plate: bool = False
    colour: VehicleColour | None = None
    emergency_note: EmergencyNote = None


class VehicleUpdate(Schema):
    """An omitted field is unchanged. Null clears `plate`, `colour` and `emergencyNote`."""

    nickname: Nickname | None = None
    plate: Plate = None
    show_plate: bool | None = None
    colour: VehicleColour | None = None
    emergency_note: EmergencyNote = None
    theme_id: Annotated[int, Field(ge=0, lt=THEME_COUNT)] | None = None


class Vehicle(Schema):
    id: UUID
    nickname: str
    plate: str | None
    show_plate: bool
    colour: VehicleColour | None
    emergency_note: str | None
    theme_id: int
    active: bool = Field(description="False while a downgrade has paused the vehicle.")
    qr_token: str
    qr_url: str
    short_code: str
    unread_count: int = Field(description="Alerts with status=new, counted up to 100.")
    role: AccessRole
    can_manage: bool
    owner_id: UUID
    owner_name: str
    created_at: datetime


class VehiclePage(Page[Vehicle]):
    pass


class ActiveVehicleChoice(Schema):
    vehicle_ids: list[UUID] = Field(min_length=1, max_length=100)


class RegenerationImpact(Schema):
    sticker_count: int
    order_count: int
