"""The boundary between the push outbox and the push services."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from kerbnote.alerts.enums import AlertCategory


class Platform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class PushSound(StrEnum):
    DEFAULT = "default"
    SIREN = "siren"


@dataclass(frozen=True, slots=True)
class PushDevice:
    device_id: str
    platform: Platform
    push_token: str
    allows_critical_alerts: bool


@dataclass(frozen=True, slots=True)
class PushPayload:
    """An alert (`alert_id` and `category` are set) or a notice (`route` is set)."""

    user_id: UUID
    title: str
    body: str
    sound: PushSound
    badge_count: int
    collapse_id: str
    alert_id: UUID | None = None
    category: AlertCategory | None = None
    route: str | None = None


class PushOutcome(StrEnum):
    ACCEPTED = "accepted"
    TRANSIENT_FAILURE = "transient_failure"
    PERMANENT_FAILURE = "permanent_failure"
    INVALID_TOKEN = "invalid_token"


@dataclass(frozen=True, slots=True)
class PushResult:
    outcome: PushOutcome
    error_code: str | None = None
    retry_after_seconds: float | None = None


class PushGateway(Protocol):
    async def send(self, device: PushDevice, payload: PushPayload) -> PushResult:
        """Make one delivery attempt. The dispatcher owns the timeout and the retries."""

    async def aclose(self) -> None:
        """Close the connections to the push services."""
