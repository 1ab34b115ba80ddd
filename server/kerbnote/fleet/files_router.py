"""The fleet's uploads and downloads."""

from typing import Annotated

from fastapi import APIRouter, Query, UploadFile
from fastapi.responses import Response, StreamingResponse

from kerbnote.core.dependencies import RequestUnitOfWork
from kerbnote.fleet import exports
from kerbnote.fleet.imports.parser import MAX_FILE_BYTES
from kerbnote.fleet.imports.schemas import ImportReport
from kerbnote.fleet.imports.service import import_vehicles
from kerbnote.fleet.schemas import CodeSheetRequest
from kerbnote.fleet.scope import CurrentFleet

IMPORT_PATH = "/fleet/vehicles/import"
# The file and its multipart envelope.
MAX_IMPORT_BODY_BYTES = MAX_FILE_BYTES + 16 * 1024

router = APIRouter(tags=["fleet"])


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


class PdfResponse(Response):
    media_type = "application/pdf"


def _build_download_headers(filename: str) -> dict[str, str]:
    return {"Content-Disposition": f'attachment; filename="{filename}"'}


@router.post(IMPORT_PATH)
async def import_fleet_vehicles(
    file: UploadFile,
    scope: CurrentFleet,
    uow: RequestUnitOfWork,
    dry_run: Annotated[bool, Query(alias="dryRun")] = False,
) -> ImportReport:
    """Create and update vehicles from a UTF-8 CSV file: every row or none."""
    return await import_vehicles(uow, scope, await file.read(), dry_run=dry_run)


@router.get("/fleet/vehicles/export", response_class=CsvResponse)
async def export_fleet_vehicles(scope: CurrentFleet, uow: RequestUnitOfWork) -> CsvResponse:
    chunks = await exports.export_vehicles(uow, scope)
    return CsvResponse(chunks, headers=_build_download_headers("vehicles.csv"))


@router.get("/fleet/alerts/export", response_class=CsvResponse)
async def export_fleet_alerts(
    scope: CurrentFleet,
    uow: RequestUnitOfWork,
    day_count: Annotated[int | None, Query(alias="dayCount", ge=1, le=3660)] = None,
) -> CsvResponse:
    """Export the alerts of the last `dayCount` days, or by default all of them."""
    chunks = await exports.export_alerts(uow, scope, day_count=day_count)
    return CsvResponse(chunks, headers=_build_download_headers("alerts.csv"))


@router.post("/fleet/codes", response_class=PdfResponse)
async def export_fleet_codes(
    body: CodeSheetRequest, scope: CurrentFleet, uow: RequestUnitOfWork
) -> PdfResponse:
    content = await exports.export_codes(uow, scope, vehicle_ids=body.vehicle_ids)
    return PdfResponse(content, headers=_build_download_headers("codes.pdf"))
