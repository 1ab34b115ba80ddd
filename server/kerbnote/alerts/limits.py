"""Rolling sending limits for one vehicle."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from kerbnote.core.errors import RateLimitError

REPEATED_FLAG_WINDOW = timedelta(hours=24)
REPEATED_FLAG_ALERT_COUNT = 3


@dataclass(frozen=True)
class RollingLimit:
    max_count: int
    window: timedelta

    def compute_wait(self, sent_times: Sequence[datetime], now: datetime) -> timedelta:
        if len(sent_times) < self.max_count:
            return timedelta(0)
        return sorted(sent_times)[-self.max_count] + self.window - now


SCANNER_LIMITS = (RollingLimit(1, timedelta(minutes=2)), RollingLimit(5, timedelta(hours=1)))
# Applied separately to emergencies, so that a flood of other alerts cannot prevent one.
ADDRESS_LIMIT = RollingLimit(10, timedelta(hours=1))


def check_sending_limits(
    *, scanner_times: Sequence[datetime], address_times: Sequence[datetime], now: datetime
) -> None:
    wait = max(
        ADDRESS_LIMIT.compute_wait(address_times, now),
        *(limit.compute_wait(scanner_times, now) for limit in SCANNER_LIMITS),
    )
    if wait > timedelta(0):
        raise RateLimitError("alert_sending", math.ceil(wait.total_seconds()))
