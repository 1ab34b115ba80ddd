from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kerbnote.core.fields import Email
from kerbnote.core.pagination import Page
from kerbnote.core.schemas import Schema
from kerbnote.memberships.models import MembershipStatus
from kerbnote.memberships.schemas import SharedVehicle

VehicleIds = Annotated[list[UUID], Field(min_length=1, max_length=1000)]


class RecipientCreate(Schema):
    email: Email
    vehicle_ids: VehicleIds


class RecipientUpdate(Schema):
    vehicle_ids: VehicleIds


class Recipient(Schema):
    id: UUID
    email: str
    name: str | None = Field(description="The name of the account that accepted the invite.")
    status: MembershipStatus
    invite_expires_at: datetime | None
    invite_expired: bool
    vehicles: list[SharedVehicle]


class RecipientPage(Page[Recipient]):
    recipient_limit: int
