"""The fleet's uploads and downloads."""

from typing import Annotated, Any

from fastapi import APIRouter, Query, UploadFile
from fastapi.responses import Response, StreamingResponse

from kerbnote.core.dependencies import RequestUnitOfWork
from kerbnote.fleet import exports
from kerbnote.fleet.code_export import export_codes
from kerbnote.fleet.imports.parser import MAX_FILE_BYTES
from kerbnote.fleet.imports.schemas import ImportReport
from kerbnote.fleet.imports.service import import_vehicles
from kerbnote.fleet.schemas import CodeSheetRequest
from kerbnote.fleet.scope import CurrentFleet

IMPORT_PATH = "/fleet/vehicles/import"
# The file and its multipart envelope.
MAX_IMPORT_BODY_BYTES = MAX_FILE_BYTES + 16 * 1024
CSV_TYPE = "text/csv"
PDF_TYPE = "application/pdf"

router = APIRouter(tags=["fleet"])


def _describe_download(media_type: str) -> dict[str, Any]:
    """A `response_class` with a media type would also apply to the JSON error responses."""
    return {"response_class": Response, "responses": {200: {"content": {media_type: {}}}}}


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


@router.get("/fleet/vehicles/export", **_describe_download(CSV_TYPE))
async def export_fleet_vehicles(scope: CurrentFleet, uow: RequestUnitOfWork) -> Response:
    chunks = await exports.export_vehicles(uow, scope)
    return StreamingResponse(
        chunks, media_type=CSV_TYPE, headers=_build_download_headers("vehicles.csv")
    )


@router.get("/fleet/alerts/export", **_describe_download(CSV_TYPE))
async def export_fleet_alerts(
    scope: CurrentFleet,
    uow: RequestUnitOfWork,
    day_count: Annotated[int | None, Query(alias="dayCount", ge=1, le=3660)] = None,
) -> Response:
    """Export the alerts of the last `dayCount` days, or by default all of them."""
    chunks = await exports.export_alerts(uow, scope, day_count=day_count)
    return StreamingResponse(
        chunks, media_type=CSV_TYPE, headers=_build_download_headers("alerts.csv")
    )


@router.post("/fleet/codes", **_describe_download(PDF_TYPE))
async def export_fleet_codes(
    body: CodeSheetRequest, scope: CurrentFleet, uow: RequestUnitOfWork
) -> Response:
    content = await export_codes(uow, scope, vehicle_ids=body.vehicle_ids)
    return Response(content, media_type=PDF_TYPE, headers=_build_download_headers("codes.pdf"))
