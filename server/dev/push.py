from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime

from kerbnote.core.clock import Clock
from kerbnote.push.gateway import PushDevice, PushOutcome, PushPayload, PushResult


@dataclass(frozen=True)
class RecordedPush:
    device: PushDevice
    payload: PushPayload
    sent_at: datetime
    outcome: PushOutcome


class RecordingPushGateway:
    """Keeps pushes in memory. Replace `decide_result` to simulate a failing push service."""

    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self.attempts: list[RecordedPush] = []
        self.decide_result: Callable[[PushDevice], PushResult] = lambda _device: PushResult(
            PushOutcome.ACCEPTED
        )

    @property
    def accepted_pushes(self) -> list[RecordedPush]:
        return [push for push in self.attempts if push.outcome is PushOutcome.ACCEPTED]

    async def send(self, device: PushDevice, payload: PushPayload) -> PushResult:
        result = self.decide_result(device)
        self.attempts.append(RecordedPush(device, payload, self._clock.now(), result.outcome))
        return result

    async def aclose(self) -> None:
        pass
