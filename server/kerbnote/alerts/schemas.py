from datetime import datetime
from enum import StrEnum, auto
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from kerbnote.alerts.enums import AlertCategory, AlertStatus, ReplyPreset
from kerbnote.core.pagination import Page
from kerbnote.core.schemas import Schema


class Alert(Schema):
    id: UUID
    vehicle_id: UUID
    vehicle_nickname: str
    category: AlertCategory
    status: AlertStatus
    created_at: datetime
    scanned_at: datetime | None
    repeated_flag: bool
    is_test: bool
    reminder_count: int
    next_reminder_at: datetime | None
    auto_replied: bool
    auto_reply_text: str | None
    reply_preset: ReplyPreset | None
    reply_text: str | None = Field(description="A preset is given in the account's language.")
    acknowledged_at: datetime | None
    replied_at: datetime | None
    resolved_at: datetime | None


class AlertPage(Page[Alert]):
    pass


class DeliveryState(StrEnum):
    SENT = auto()
    SENDING = auto()
    FAILED = auto()
    QUIET_HOURS = auto()
    NO_DEVICES = auto()


class Delivery(Schema):
    """The first push. `sent` means that a push service accepted it."""

    state: DeliveryState
    device_count: int
    sent_at: datetime | None


class Actor(Schema):
    id: UUID
    name: str


class AlertDetail(Alert):
    delivery: Delivery
    max_reminder_count: int
    acknowledged_by: Actor | None
    replied_by: Actor | None
    resolved_by: Actor | None
    can_block: bool
    is_blocked: bool
    server_time: datetime


class UnreadCount(Schema):
    count: int = Field(description="Alerts with status=new, counted up to 100.")


class ReplyRequest(Schema):
    preset: ReplyPreset | None = None
    quick_reply_id: UUID | None = None

    @model_validator(mode="after")
    def check_exactly_one_reply(self) -> Self:
        if (self.preset is None) == (self.quick_reply_id is None):
            raise ValueError("exactly one of preset and quickReplyId is required")
        return self


class TestAlertRequest(Schema):
    vehicle_id: UUID
    emergency: bool = False
