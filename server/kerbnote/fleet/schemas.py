from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from kerbnote.access.roles import AccessRole
from kerbnote.alerts.schemas import Alert
from kerbnote.core.fields import CLEAN_TEXT, Email
from kerbnote.core.pagination import Page
from kerbnote.core.schemas import Schema
from kerbnote.memberships.models import MembershipRole
from kerbnote.vehicles.models import VehicleColour

MAX_SELECTION_SIZE = 5000

FleetName = Annotated[str, StringConstraints(min_length=1, max_length=60), CLEAN_TEXT]
VehicleSelection = Annotated[list[UUID], Field(min_length=1, max_length=MAX_SELECTION_SIZE)]


class Fleet(Schema):
    """A fleet as one of its managers sees it. The `notify` fields are that manager's own."""

    id: UUID
    name: str = Field(description="The owner's name until the fleet is named.")
    is_named: bool
    owner_name: str
    role: AccessRole
    membership_id: UUID | None = Field(description="Null for the owner.")
    notify_all_alerts: bool = Field(
        description="When false, the owner still gets pushes for vehicles without a driver."
    )
    notify_unanswered_emergencies: bool


class FleetPage(Page[Fleet]):
    pass


class FleetUpdate(Schema):
    name: FleetName | None = None
    notify_all_alerts: bool | None = None
    notify_unanswered_emergencies: bool | None = None


class FleetSummary(Schema):
    open_alert_count: int = Field(description="New or acknowledged, counted up to 1,000.")
    open_emergency_count: int
    vehicle_count: int
    unassigned_vehicle_count: int
    member_count: int


class FleetAlert(Alert):
    driver_name: str | None = Field(description="The present driver, if assigned at the time.")
    is_open_emergency: bool


class FleetAlertPage(Page[FleetAlert]):
    pass


class FleetMemberStatus(StrEnum):
    INVITED = auto()
    EXPIRED = auto()
    ACTIVE = auto()


class FleetPerson(Schema):
    id: UUID = Field(description="The membership's ID.")
    email: str
    name: str | None = Field(description="Null until the invite is accepted.")
    status: FleetMemberStatus


class FleetMember(FleetPerson):
    role: MembershipRole
    vehicle_count: int
    created_at: datetime


class FleetMemberPage(Page[FleetMember]):
    pass


class FleetInvite(Schema):
    email: Email
    role: Literal["driver", "manager"] = "driver"


class FleetVehicle(Schema):
    id: UUID
    nickname: str
    plate: str | None
    colour: VehicleColour | None
    driver: FleetPerson | None
    unread_count: int
    created_at: datetime


class FleetVehiclePage(Page[FleetVehicle]):
    pass


class DriverAssignment(Schema):
    vehicle_ids: VehicleSelection
    driver_id: UUID | None = Field(description="A driver's membership ID. Null unassigns.")


class CodeSheetRequest(Schema):
    vehicle_ids: VehicleSelection | None = Field(None, description="Null selects every vehicle.")
