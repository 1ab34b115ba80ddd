"""The fleet's vehicles and alerts as streamed CSV."""

from collections.abc import AsyncIterator, Callable
from datetime import datetime, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Row, Select, select, tuple_

from kerbnote.alerts.enums import AlertCategory, AlertStatus
from kerbnote.alerts.inbox import NEWEST_FIRST
from kerbnote.alerts.models import Alert
from kerbnote.alerts.presentation import get_reply_text
from kerbnote.core.csv_export import CsvRow, format_csv, format_csv_rows
from kerbnote.core.i18n import translate
from kerbnote.core.pagination import Cursor
from kerbnote.core.runtime import Runtime, UnitOfWork
from kerbnote.core.throttle import Throttle, consume_attempt
from kerbnote.fleet.feed import DRIVER_NAME
from kerbnote.fleet.scope import FleetScope
from kerbnote.fleet.vehicles import IS_VEHICLE_DRIVER, OLDEST_FIRST
from kerbnote.memberships.models import Membership, VehicleAssignment
from kerbnote.preferences.models import Preferences
from kerbnote.vehicles.models import Vehicle, match_owned_vehicles

ExportRow = Row[*tuple[Any, ...]]

BATCH_SIZE = 1000
EXPORT_THROTTLE = Throttle("fleet_exports", max_attempts=60)

_VEHICLE_COLUMNS = ("nickname", "plate", "colour", "driver_email")
_ALERT_COLUMNS = (
    *("time", "nickname", "plate", "category", "status", "driver"),
    *("acknowledged", "resolved", "reply"),
)
_ALERT_FIELDS = (
    *(Alert.created_at, Alert.id, Vehicle.nickname, Vehicle.plate, Alert.category, Alert.status),
    *(DRIVER_NAME, Alert.acknowledged_at, Alert.resolved_at, Alert.reply_preset, Alert.reply_text),
)


async def export_vehicles(uow: UnitOfWork, scope: FleetScope) -> AsyncIterator[str]:
    """Return the chunks of a file that the import reads."""
    await consume_attempt(uow, EXPORT_THROTTLE, scope.user.id)
    language = scope.user.language
    statement = (
        select(*OLDEST_FIRST, Vehicle.nickname, Vehicle.plate, Vehicle.colour, Membership.email)
        .outerjoin_from(Vehicle, VehicleAssignment, IS_VEHICLE_DRIVER)
        .outerjoin(Membership, Membership.id == VehicleAssignment.membership_id)
        .where(match_owned_vehicles(scope.owner.id))
        .order_by(*OLDEST_FIRST)
    )

    def format_row(row: ExportRow) -> CsvRow:
        colour = row.colour and translate(language, f"fleet.colour.{row.colour}")
        return row.nickname, row.plate, colour, row.email

    header = [translate(language, f"fleet.column.{column}") for column in _VEHICLE_COLUMNS]
    return _stream_csv(
        uow.runtime,
        header,
        statement,
        lambda position: tuple_(*OLDEST_FIRST) > position,
        format_row,
    )


async def export_alerts(
    uow: UnitOfWork, scope: FleetScope, *, day_count: int | None
) -> AsyncIterator[str]:
    """Return the chunks of a file with the alerts of the last `day_count` days, newest first."""
    await consume_attempt(uow, EXPORT_THROTTLE, scope.user.id)
    language = scope.user.language
    timezone = ZoneInfo((await uow.session.get_one(Preferences, scope.user.id)).timezone)
    statement = (
        select(*_ALERT_FIELDS)
        .join(Vehicle, Vehicle.id == Alert.vehicle_id)
        .where(Alert.owner_id == scope.owner.id, ~Alert.is_hidden, ~Alert.is_test)
        .order_by(*NEWEST_FIRST)
    )
    if day_count:
        statement = statement.where(Alert.created_at >= uow.now - timedelta(days=day_count))

    categories = {item: translate(language, f"alerts.category.{item}") for item in AlertCategory}
    statuses = {item: translate(language, f"fleet.status.{item}") for item in AlertStatus}

    def format_time(time: datetime | None) -> str | None:
        if time is None:
            return None
        return time.astimezone(timezone).replace(tzinfo=None).isoformat(" ", "seconds")

    def format_row(row: ExportRow) -> CsvRow:
        return (
            format_time(row.created_at),
            row.nickname,
            row.plate,
            categories[row.category],
            statuses[row.status],
            row.driver_name,
            format_time(row.acknowledged_at),
            format_time(row.resolved_at),
            get_reply_text(row.reply_preset, row.reply_text, language),
        )

    header = [
        translate(language, f"fleet.column.{column}", timezone=timezone)
        for column in _ALERT_COLUMNS
    ]
    sort_key = tuple_(Alert.created_at, Alert.id)
    return _stream_csv(
        uow.runtime, header, statement, lambda position: sort_key < position, format_row
    )


async def _stream_csv(
    runtime: Runtime,
    header: list[str],
    statement: Select[*tuple[Any, ...]],
    match_after: Callable[[Cursor], ColumnElement[bool]],
    format_row: Callable[[ExportRow], CsvRow],
) -> AsyncIterator[str]:
    """Each batch has its own transaction, so that a slow download holds no connection."""
    yield format_csv(header)
    remaining = statement
    while True:
        async with runtime.open_unit_of_work() as uow:
            rows = (await uow.session.execute(remaining.limit(BATCH_SIZE))).all()
        if not rows:
            return
        yield format_csv_rows(map(format_row, rows))
        remaining = statement.where(match_after(Cursor(rows[-1].created_at, rows[-1].id)))
