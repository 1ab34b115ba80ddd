from datetime import datetime, timedelta

from kerbnote.core.clock import Clock


class AdjustableClock:
    """Follows `source`, at an offset that can be changed."""

    def __init__(self, source: Clock) -> None:
        self._source = source
        self._offset = timedelta(0)

    def now(self) -> datetime:
        return self._source.now() + self._offset

    def set_time(self, instant: datetime) -> None:
        self._offset = instant - self._source.now()
