"""Shows the scanner's try-again pages while the database keeps running."""

from fastapi import APIRouter, Request

from kerbnote.alerts.enums import AlertCategory
from kerbnote.scanner.pages import PageRoute
from kerbnote.scanner.schemas import Submission

router = APIRouter(include_in_schema=False, route_class=PageRoute)


@router.get("/dev/outage")
async def show_outage_page(request: Request, category: AlertCategory | None = None) -> None:
    """With `category`, the outage interrupts a submission."""
    if category:
        request.state.submission = Submission(category=category, submission_id="outage")
    raise ConnectionRefusedError("simulated database outage")
