"""Selects the codes for the fleet's PDF."""

import asyncio
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from kerbnote.codes.models import IS_CURRENT_OWN_CODE, Code
from kerbnote.codes.tokens import build_qr_url, format_short_code
from kerbnote.core.database import match_any_id
from kerbnote.core.errors import ApiError, ErrorCode, NotFoundError
from kerbnote.core.runtime import UnitOfWork
from kerbnote.core.throttle import consume_attempt
from kerbnote.fleet.code_sheet import CodeCard, render_code_sheet
from kerbnote.fleet.exports import EXPORT_THROTTLE
from kerbnote.fleet.schemas import MAX_SELECTION_SIZE
from kerbnote.fleet.scope import FleetScope
from kerbnote.fleet.vehicles import OLDEST_FIRST
from kerbnote.vehicles.models import Vehicle, match_owned_vehicles


async def export_codes(
    uow: UnitOfWork, scope: FleetScope, *, vehicle_ids: Collection[UUID] | None
) -> bytes:
    """Return a PDF with the codes of `vehicle_ids`, or with None of the whole fleet."""
    await consume_attempt(uow, EXPORT_THROTTLE, scope.user.id)
    statement = (
        select(Vehicle.id, Vehicle.nickname, Vehicle.plate, Code.qr_token, Code.short_code)
        .join(Code, (Code.vehicle_id == Vehicle.id) & IS_CURRENT_OWN_CODE)
        .where(match_owned_vehicles(scope.owner.id))
        .order_by(*OLDEST_FIRST)
        .limit(MAX_SELECTION_SIZE + 1)
    )
    if vehicle_ids:
        statement = statement.where(match_any_id(Vehicle.id, vehicle_ids))
    rows = (await uow.session.execute(statement)).all()
    if unknown_ids := set(vehicle_ids or ()) - {row.id for row in rows}:
        raise NotFoundError("vehicle", unknown_ids.pop())
    if not 0 < len(rows) <= MAX_SELECTION_SIZE:
        raise ApiError(
            ErrorCode.CODE_COUNT_OUT_OF_RANGE,
            f"a PDF holds from 1 to max_code_count={MAX_SELECTION_SIZE} codes",
            {"limit": MAX_SELECTION_SIZE},
        )
    cards = [
        CodeCard(
            row.nickname,
            row.plate,
            build_qr_url(uow.settings, row.qr_token),
            format_short_code(row.short_code),
        )
        for row in rows
    ]
    await uow.commit()
    return await asyncio.to_thread(
        render_code_sheet, cards, fleet_name=scope.name, language=scope.user.language
    )
