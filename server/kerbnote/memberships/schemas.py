from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from kerbnote.core.fields import CLEAN_TEXT
from kerbnote.core.pagination import Page
from kerbnote.core.schemas import Schema
from kerbnote.memberships.models import MembershipRole
from kerbnote.vehicles.models import VehicleColour


class InviteAcceptance(Schema):
    code: Annotated[str, StringConstraints(min_length=1, max_length=40), CLEAN_TEXT]


class SharedVehicle(Schema):
    id: UUID
    nickname: str
    colour: VehicleColour | None


class Membership(Schema):
    """A membership as its member sees it."""

    id: UUID
    role: MembershipRole
    owner_name: str
    fleet_name: str | None
    paused: bool = Field(description="True while the owner's tier does not include the role.")
    vehicles: list[SharedVehicle] = Field(description="Empty for a manager, and while paused.")


class MembershipPage(Page[Membership]):
    pass
