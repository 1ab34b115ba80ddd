"""Pairs a file's rows with the fleet's vehicles: by normalized plate, else by nickname."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from kerbnote.fleet.imports.schemas import RowProblem, RowProblemCause
from kerbnote.fleet.imports.validation import VehicleRow, create_problem
from kerbnote.vehicles.models import VehicleColour

_PLAIN_PUNCTUATION = str.maketrans("‘’“”–—", "''\"\"--")


@dataclass(frozen=True)
class StoredVehicle:
    id: UUID
    nickname: str
    plate: str | None
    colour: VehicleColour | None
    driver_id: UUID | None


@dataclass(frozen=True)
class Match:
    row: VehicleRow
    # None when the row describes a new vehicle.
    vehicle: StoredVehicle | None


def normalize_plate(plate: str | None) -> str:
    """Ignore case, spacing and punctuation."""
    return "".join(filter(str.isalnum, (plate or "").upper()))


def normalize_nickname(nickname: str) -> str:
    """Ignore case, and the punctuation that a spreadsheet's autocorrection replaces."""
    return nickname.casefold().translate(_PLAIN_PUNCTUATION)


def match_rows(
    rows: Sequence[VehicleRow], vehicles: Sequence[StoredVehicle], driver_ids: Mapping[str, UUID]
) -> tuple[list[Match], list[RowProblem]]:
    """`driver_ids` maps the known e-mail addresses to membership IDs."""
    matches, remaining_rows = _match_identical_rows(rows, vehicles, driver_ids)
    matched_ids = {match.vehicle.id for match in matches if match.vehicle}
    row_numbers = {_get_row_key(match.row): match.row.row_number for match in matches}
    file_plates = {normalize_plate(row.plate) for row in rows}

    by_plate = defaultdict[str, list[StoredVehicle]](list)
    by_nickname = defaultdict[str, list[StoredVehicle]](list)
    for vehicle in vehicles:
        plate = normalize_plate(vehicle.plate)
        if vehicle.id in matched_ids:
            continue
        if plate:
            by_plate[plate].append(vehicle)
        # A vehicle whose plate is in the file belongs to that row, whatever the nicknames.
        if not plate or plate not in file_plates:
            by_nickname[normalize_nickname(vehicle.nickname)].append(vehicle)

    problems = []
    # Rows without a plate go first: they have no other way to find their vehicle.
    for row in sorted(remaining_rows, key=lambda row: bool(normalize_plate(row.plate))):
        key = plate, _ = _get_row_key(row)
        value = row.plate if plate and row.plate else row.nickname
        if key in row_numbers:
            cause = RowProblemCause.DUPLICATE_PLATE if plate else RowProblemCause.DUPLICATE_NICKNAME
            problems.append(create_problem(row, cause, value, row_numbers[key]))
            continue
        row_numbers[key] = row.row_number

        if plate in by_plate:
            candidates, cause = by_plate[plate], RowProblemCause.AMBIGUOUS_PLATE
        else:
            same_nickname = by_nickname[normalize_nickname(row.nickname)]
            without_plate = [item for item in same_nickname if not normalize_plate(item.plate)]
            # Two different plates are two vehicles, even under one nickname.
            candidates = without_plate if plate else without_plate or same_nickname
            candidates = [item for item in candidates if item.id not in matched_ids]
            cause, value = RowProblemCause.AMBIGUOUS_NICKNAME, row.nickname
        if len(candidates) > 1:
            problems.append(create_problem(row, cause, value))
        else:
            matches.append(Match(row, candidates[0] if candidates else None))
            matched_ids.update(item.id for item in candidates)
    return sorted(matches, key=lambda match: match.row.row_number), problems


def _get_row_key(row: VehicleRow) -> tuple[str, str]:
    plate = normalize_plate(row.plate)
    return plate, "" if plate else normalize_nickname(row.nickname)


def _match_identical_rows(
    rows: Sequence[VehicleRow], vehicles: Sequence[StoredVehicle], driver_ids: Mapping[str, UUID]
) -> tuple[list[Match], list[VehicleRow]]:
    """An export must import again even if the fleet repeats a plate or a nickname."""
    by_values = defaultdict[tuple[object, ...], list[StoredVehicle]](list)
    for item in vehicles:
        by_values[item.nickname, item.plate, item.colour, item.driver_id].append(item)
    matches, remaining_rows = [], []
    for row in rows:
        driver = row.driver_email and driver_ids.get(row.driver_email, row.driver_email)
        if candidates := by_values.get((row.nickname, row.plate, row.colour, driver)):
            matches.append(Match(row, candidates.pop()))
        else:
            remaining_rows.append(row)
    return matches, remaining_rows
