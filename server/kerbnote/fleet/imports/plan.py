"""Decides what an import would change, without touching the database."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid4

from kerbnote.core.errors import ApiError
from kerbnote.core.public_text import check_public_text
from kerbnote.fleet.imports.matching import Match, StoredVehicle, match_rows, normalize_plate
from kerbnote.fleet.imports.schemas import RowAction, RowProblem, RowProblemCause
from kerbnote.fleet.imports.validation import VehicleRow, create_problem


@dataclass(frozen=True)
class PlannedRow:
    row: VehicleRow
    action: RowAction
    # The vehicle's `id`, `nickname`, `plate` and `colour` after the import.
    values: dict[str, Any]


def plan_rows(
    rows: Sequence[VehicleRow],
    vehicles: Sequence[StoredVehicle],
    driver_ids: Mapping[str, UUID],
    *,
    owner_name: str,
) -> tuple[list[PlannedRow], list[RowProblem]]:
    matches, problems = match_rows(rows, vehicles, driver_ids)
    planned_rows = []
    for match in matches:
        row, vehicle = match.row, match.vehicle
        try:
            if vehicle is None or row.nickname != vehicle.nickname:
                check_public_text(row.nickname, field="nickname", account_name=owner_name)
        except ApiError as error:
            problems.append(create_problem(row, RowProblemCause(error.code), row.nickname))
        else:
            planned_rows.append(_plan_row(match, driver_ids))
    return planned_rows, problems


def _plan_row(match: Match, driver_ids: Mapping[str, UUID]) -> PlannedRow:
    row, vehicle = match.row, match.vehicle
    if vehicle is None:
        values = {"id": uuid4(), "nickname": row.nickname, "plate": row.plate, "colour": row.colour}
        return PlannedRow(row, RowAction.CREATE, values)

    # A plate that differs only in its spelling keeps the stored one.
    has_new_plate = normalize_plate(row.plate) not in ("", normalize_plate(vehicle.plate))
    values = {
        "id": vehicle.id,
        "nickname": row.nickname,
        "plate": row.plate if has_new_plate else vehicle.plate,
        "colour": row.colour or vehicle.colour,
    }
    has_new_driver = row.driver_email is not None and (
        vehicle.driver_id is None or driver_ids.get(row.driver_email) != vehicle.driver_id
    )
    has_new_value = any(value != getattr(vehicle, name) for name, value in values.items())
    action = RowAction.UPDATE if has_new_driver or has_new_value else RowAction.KEEP
    return PlannedRow(row, action, values)
