from datetime import timedelta

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from kerbnote.core.dependencies import get_runtime
from kerbnote.privacy import retention
from kerbnote.scanner.rendering import render_page

router = APIRouter(include_in_schema=False)

_PERIODS = {
    "alert_days": retention.ALERT_RETENTION.days,
    "scan_days": retention.SCAN_RETENTION.days,
    "deleted_days": retention.DELETED_DATA_RETENTION.days,
    "mail_days": retention.UNSENT_MAIL_RETENTION.days,
    "salt_hours": retention.SALT_RETENTION // timedelta(hours=1),
}


@router.get("/privacy")
async def show_privacy_page(request: Request) -> HTMLResponse:
    contact = get_runtime(request).settings.privacy_contact
    return render_page(request, "privacy.html", periods=_PERIODS, contact=contact)
