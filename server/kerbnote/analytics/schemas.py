import datetime

from pydantic import Field

from kerbnote.alerts.enums import AlertCategory
from kerbnote.core.schemas import Schema


class DayCount(Schema):
    date: datetime.date
    scan_count: int
    alert_count: int


class CategoryCount(Schema):
    category: AlertCategory
    alert_count: int


class Analytics(Schema):
    timezone: str = Field(description="The owner's time zone, which defines the days.")
    scan_count: int
    alert_count: int
    days: list[DayCount] = Field(description="Every day of the period, ending today.")
    categories: list[CategoryCount] = Field(description="Those with alerts, most frequent first.")
