from typing import Annotated

from fastapi import APIRouter, Form, Request
from fastapi.responses import RedirectResponse

from kerbnote.alerts.enums import AlertCategory
from kerbnote.alerts.submission import submit_alert
from kerbnote.core.dependencies import RequestUnitOfWork
from kerbnote.scanner.identity import read_visitor
from kerbnote.scanner.status_tokens import create_status_token

router = APIRouter(include_in_schema=False)


@router.post("/s/{qr_token}")
async def send_alert(
    qr_token: str,
    category: Annotated[AlertCategory, Form()],
    submission_id: Annotated[str, Form(alias="submissionId")],
    request: Request,
    uow: RequestUnitOfWork,
) -> RedirectResponse:
    visitor = await read_visitor(uow, request)
    alert_id = await submit_alert(
        uow, qr_token=qr_token, category=category, submission_id=submission_id, visitor=visitor
    )
    return RedirectResponse(f"/status/{create_status_token(uow.settings, alert_id)}", 303)
