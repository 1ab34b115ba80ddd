from dataclasses import dataclass

from dev.clock import AdjustableClock
from dev.mail import RecordingMailer
from dev.push import RecordingPushGateway
from kerbnote.core.clock import Clock
from kerbnote.services import Services


@dataclass(frozen=True, kw_only=True)
class DevServices(Services):
    clock: AdjustableClock
    push_gateway: RecordingPushGateway
    mailer: RecordingMailer


def create_dev_services(time_source: Clock) -> DevServices:
    clock = AdjustableClock(time_source)
    return DevServices(
        clock=clock, push_gateway=RecordingPushGateway(clock), mailer=RecordingMailer()
    )
