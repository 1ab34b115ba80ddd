from datetime import time
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, BeforeValidator, Field, StringConstraints

from kerbnote.alerts.enums import AlertCategory, AutoReplyPreset
from kerbnote.core.fields import CLEAN_OPTIONAL_TEXT
from kerbnote.core.schemas import Schema

_list_timezones = cache(available_timezones)


def _check_timezone(name: str) -> str:
    if name not in _list_timezones():
        raise ValueError("timezone is not an IANA time zone name")
    return name


def _format_clock_time(value: object) -> object:
    return value.isoformat("minutes") if isinstance(value, time) else value


ClockTime = Annotated[
    str,
    StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$"),
    BeforeValidator(_format_clock_time),
]
IsoWeekday = Annotated[int, Field(ge=1, le=7)]
Timezone = Annotated[str, StringConstraints(max_length=64), AfterValidator(_check_timezone)]
AutoReplyText = Annotated[
    Annotated[str, StringConstraints(max_length=100)] | None, CLEAN_OPTIONAL_TEXT
]


class Preferences(Schema):
    """Stored values, including those that the current tier ignores."""

    siren: bool
    reminders: bool
    muted_categories: list[AlertCategory]
    quiet_start: ClockTime | None
    quiet_end: ClockTime | None
    quiet_days: list[IsoWeekday]
    auto_reply_preset: AutoReplyPreset | None
    auto_reply_text: str | None = Field(description="Replaces the preset if the tier includes it.")
    timezone: str


class PreferencesUpdate(Schema):
    """An omitted field is unchanged. Null clears the quiet times and the auto-reply fields."""

    siren: bool | None = None
    reminders: bool | None = None
    muted_categories: Annotated[list[AlertCategory], Field(max_length=8)] | None = None
    quiet_start: ClockTime | None = None
    quiet_end: ClockTime | None = None
    quiet_days: Annotated[list[IsoWeekday], Field(max_length=7)] | None = None
    auto_reply_preset: AutoReplyPreset | None = None
    auto_reply_text: AutoReplyText = None
    timezone: Timezone | None = None
