from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo


@dataclass(frozen=True, slots=True)
class QuietHours:
    """The wall-clock window `[start, end)`. An overnight window belongs to the day it starts."""

    start: time
    end: time
    iso_weekdays: Collection[int]
    timezone: str

    def __contains__(self, instant: datetime) -> bool:
        local = instant.astimezone(ZoneInfo(self.timezone))
        if self.start < self.end:
            is_within_times = self.start <= local.time() < self.end
        else:
            is_within_times = not self.end <= local.time() < self.start
        start_date = local.date() - timedelta(days=0 if local.time() >= self.start else 1)
        return is_within_times and start_date.isoweekday() in self.iso_weekdays
