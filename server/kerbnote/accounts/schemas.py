from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from kerbnote.access.roles import AccessRole
from kerbnote.core.fields import CLEAN_TEXT
from kerbnote.core.i18n import Language
from kerbnote.core.schemas import Schema
from kerbnote.tiers.entitlements import Tier
from kerbnote.tiers.schemas import Entitlements

AccountName = Annotated[str, StringConstraints(min_length=1, max_length=60), CLEAN_TEXT]


class Account(Schema):
    id: UUID
    name: str
    email: str
    email_confirmed: bool
    language: Language
    tip_index: int
    tier: Tier
    tier_renews_at: datetime | None
    entitlements: Entitlements
    vehicle_choice_pending: bool
    fleet_id: UUID | None = Field(description="The fleet in which the user has the strongest role.")
    fleet_role: AccessRole | None
    created_at: datetime


class AccountUpdate(Schema):
    name: AccountName | None = None
    language: Language | None = None
    tip_index: Annotated[int, Field(ge=0, le=1_000_000)] | None = None


class DeletionImpact(Schema):
    vehicle_count: int
    recipient_count: int
    owns_fleet: bool
    fleet_member_count: int = Field(description="Drivers and managers who lose access.")
    has_shared_access: bool = Field(description="The user is a recipient, driver or manager.")
    unshipped_order_count: int
