"""The file that "Export my data" produces. It holds no credential and no scanner identifier."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from kerbnote.accounts.schemas import Account
from kerbnote.alerts.schemas import Alert
from kerbnote.billing.schemas import SubscriptionRecord
from kerbnote.blocks.schemas import Block
from kerbnote.core.schemas import Schema
from kerbnote.fulfilment.account_data import FulfilmentExport
from kerbnote.memberships.models import MembershipRole, MembershipStatus
from kerbnote.preferences.schemas import Preferences
from kerbnote.vehicles.models import VehicleColour


class ExportedVehicle(Schema):
    id: UUID
    nickname: str
    plate: str | None
    show_plate: bool
    colour: VehicleColour | None
    emergency_note: str | None
    theme_id: int
    active: bool
    short_codes: list[str] | None
    scan_count: int
    created_at: datetime
    deleted_at: datetime | None


class ExportedMembership(Schema):
    role: MembershipRole
    email: str
    status: MembershipStatus
    vehicle_ids: list[UUID] | None
    created_at: datetime
    accepted_at: datetime | None


class ExportedSession(Schema):
    device_name: str | None
    created_at: datetime
    last_used_at: datetime


class AccountExport(Schema):
    format_version: Literal[1] = 1
    exported_at: datetime
    account: Account
    subscriptions: list[SubscriptionRecord]
    preferences: Preferences
    quick_replies: list[str]
    fleet_name: str | None
    vehicles: list[ExportedVehicle]
    alerts: list[Alert]
    omitted_alert_count: int = Field(description="Older alerts past the export's limit.")
    blocks: list[Block]
    sent_invites: list[ExportedMembership]
    accepted_invites: list[ExportedMembership]
    sessions: list[ExportedSession]
    fulfilment: FulfilmentExport
