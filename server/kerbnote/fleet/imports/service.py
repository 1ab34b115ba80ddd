import asyncio
from collections import Counter
from dataclasses import asdict
from datetime import timedelta

from sqlalchemy import insert, select, update

from kerbnote.accounts.locking import lock_user
from kerbnote.codes.service import create_codes
from kerbnote.core.errors import ApiError, ErrorCode
from kerbnote.core.runtime import UnitOfWork
from kerbnote.core.throttle import Throttle, consume_attempt
from kerbnote.fleet.assignments import apply_assignments
from kerbnote.fleet.imports.matching import StoredVehicle
from kerbnote.fleet.imports.parser import parse_vehicle_file
from kerbnote.fleet.imports.plan import PlannedRow, plan_rows
from kerbnote.fleet.imports.schemas import ImportReport, PreviewRow, RowAction
from kerbnote.fleet.imports.validation import validate_rows
from kerbnote.fleet.scope import FleetScope
from kerbnote.fleet.vehicles import IS_VEHICLE_DRIVER
from kerbnote.memberships.invites import find_membership_ids, invite_members
from kerbnote.memberships.models import MembershipRole, VehicleAssignment
from kerbnote.tiers.entitlements import Feature, require_feature
from kerbnote.vehicles.models import Vehicle, match_owned_vehicles

MAX_PREVIEW_ROW_COUNT = 200
PREVIEW_THROTTLE = Throttle("fleet_import_previews", max_attempts=200)
# An import can send an invite for each row.
IMPORT_THROTTLE = Throttle("fleet_imports", max_attempts=20)


async def import_vehicles(
    uow: UnitOfWork, scope: FleetScope, content: bytes, *, dry_run: bool
) -> ImportReport:
    """Apply every row of the CSV file `content`, or none."""
    await consume_attempt(uow, PREVIEW_THROTTLE if dry_run else IMPORT_THROTTLE, scope.fleet.id)
    parsed = await asyncio.to_thread(parse_vehicle_file, content)
    rows, problems = await asyncio.to_thread(
        validate_rows, parsed.rows, owner_email=scope.owner.email
    )

    if not dry_run:
        # Concurrent imports of one file must not both create its vehicles.
        require_feature((await lock_user(uow, scope.owner.id)).tier, Feature.FLEET)
    emails = {row.driver_email for row in rows if row.driver_email}
    driver_ids = await find_membership_ids(
        uow, owner=scope.owner, role=MembershipRole.DRIVER, emails=emails
    )
    vehicles = await _load_vehicles(uow, scope)
    planned_rows, plan_problems = await asyncio.to_thread(
        plan_rows, rows, vehicles, driver_ids, owner_name=scope.owner.name
    )

    changes = [planned for planned in planned_rows if planned.action is not RowAction.KEEP]
    action_counts = Counter(planned.action for planned in planned_rows)
    report = ImportReport(
        row_count=len(parsed.rows),
        created_count=action_counts[RowAction.CREATE],
        updated_count=action_counts[RowAction.UPDATE],
        unchanged_count=action_counts[RowAction.KEEP],
        invite_count=len(emails - driver_ids.keys()),
        problems=sorted(problems + plan_problems, key=lambda problem: problem.row_number),
        changes=[
            PreviewRow(action=planned.action, **asdict(planned.row) | planned.values)
            for planned in changes[:MAX_PREVIEW_ROW_COUNT]
        ],
        ignored_headings=parsed.ignored_headings,
    )
    if dry_run:
        return report
    if report.problems:
        first = report.problems[0]
        raise ApiError(
            ErrorCode.IMPORT_HAS_PROBLEMS,
            f"nothing was imported: problem_count={len(report.problems)}, "
            f"the first at row_number={first.row_number} with cause={first.cause}",
            report.model_dump(mode="json", by_alias=True, include={"problems"}),
        )
    await _apply_changes(uow, scope, changes)
    return report


async def _load_vehicles(uow: UnitOfWork, scope: FleetScope) -> list[StoredVehicle]:
    columns = (Vehicle.id, Vehicle.nickname, Vehicle.plate, Vehicle.colour)
    rows = await uow.session.execute(
        select(*columns, VehicleAssignment.membership_id)
        .outerjoin(VehicleAssignment, IS_VEHICLE_DRIVER)
        .where(match_owned_vehicles(scope.owner.id))
    )
    return [StoredVehicle(*row) for row in rows]


async def _apply_changes(uow: UnitOfWork, scope: FleetScope, changes: list[PlannedRow]) -> None:
    created = [planned.values for planned in changes if planned.action is RowAction.CREATE]
    updated = [planned.values for planned in changes if planned.action is RowAction.UPDATE]
    if created:
        # Distinct creation times list the vehicles in the order of the file.
        await uow.session.execute(
            insert(Vehicle).execution_options(render_nulls=True),
            [
                values
                | {
                    "owner_id": scope.owner.id,
                    "created_at": uow.now + timedelta(microseconds=index),
                }
                for index, values in enumerate(created)
            ],
        )
        await create_codes(uow, vehicle_ids=[values["id"] for values in created])
    if updated:
        await uow.session.execute(update(Vehicle), updated)

    emails = {
        planned.values["id"]: planned.row.driver_email
        for planned in changes
        if planned.row.driver_email
    }
    # This also refreshes the managers' open apps.
    driver_ids = await invite_members(
        uow,
        owner=scope.owner,
        inviter=scope.user,
        role=MembershipRole.DRIVER,
        emails=set(emails.values()),
    )
    await apply_assignments(
        uow, scope, {vehicle_id: driver_ids[email] for vehicle_id, email in emails.items()}
    )
