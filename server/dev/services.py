from dataclasses import dataclass

from dev.billing import DEV_PROVIDER, DevStore
from dev.clock import AdjustableClock
from dev.mail import RecordingMailer
from dev.push import RecordingPushGateway
from kerbnote.billing.stores.base import Store
from kerbnote.core.clock import Clock
from kerbnote.services import Services


@dataclass(frozen=True, kw_only=True)
class DevServices(Services):
    clock: AdjustableClock
    push_gateway: RecordingPushGateway
    mailer: RecordingMailer
    stores: dict[str, Store]


def create_dev_services(time_source: Clock) -> DevServices:
    clock = AdjustableClock(time_source)
    return DevServices(
        clock=clock,
        push_gateway=RecordingPushGateway(clock),
        mailer=RecordingMailer(),
        stores={DEV_PROVIDER: DevStore(clock)},
    )
