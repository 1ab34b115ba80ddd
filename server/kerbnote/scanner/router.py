"""The public pages. They need no account, and are not part of the app's API."""

from fastapi import APIRouter, Request, Response
from fastapi.responses import JSONResponse, RedirectResponse
from pydantic import ValidationError

from kerbnote.alerts.submission import AlertSubmission
from kerbnote.core.dependencies import get_runtime
from kerbnote.core.errors import ApiError, ErrorCode, RateLimitError
from kerbnote.scanner import pages
from kerbnote.scanner.identity import create_cookie, read_visitor, set_cookie
from kerbnote.scanner.language import add_selected_language, resolve_language
from kerbnote.scanner.rendering import PRIVACY_HEADERS
from kerbnote.scanner.scans import is_person_viewing, record_scan
from kerbnote.scanner.schemas import Submission
from kerbnote.scanner.status import find_status, wait_for_status
from kerbnote.scanner.status_tokens import create_status_token, read_status_token
from kerbnote.scanner.targets import Target, resolve_target

router = APIRouter(include_in_schema=False, route_class=pages.PageRoute)


@router.post("/s/{qr_token}")
async def send_alert(qr_token: str, request: Request) -> Response:
    async with request.form() as form:
        try:
            submission = request.state.submission = Submission.model_validate(dict(form))
        except ValidationError:
            reason: pages.FormError = "invalid" if form.get("category") else "category_missing"
            return pages.render_form(request, await _load_target(request, qr_token), reason)

    runtime = get_runtime(request)
    visitor = await read_visitor(runtime, request)
    try:
        alert_id = await request.app.state.worker.submission_batcher.submit(
            AlertSubmission(qr_token, submission.category, submission.submission_id, visitor)
        )
    except RateLimitError as error:
        target = await _load_target(request, qr_token)
        return pages.render_wait(request, target, submission, error.retry_after_seconds)
    except ApiError as error:
        if error.code is not ErrorCode.CATEGORY_MUTED:
            raise
        return pages.render_form(request, await _load_target(request, qr_token), "category_muted")
    status_path = f"/status/{create_status_token(runtime.settings, alert_id)}"
    return RedirectResponse(add_selected_language(request, status_path), 303, PRIVACY_HEADERS)


@router.api_route("/s/{qr_token}", methods=["GET", "HEAD"])
async def show_form(qr_token: str, request: Request) -> Response:
    runtime = get_runtime(request)
    visitor = await read_visitor(runtime, request)
    async with runtime.open_unit_of_work() as uow:
        target = await resolve_target(uow, qr_token)
        response = pages.render_form(request, target)
        cookie_id = visitor.cookie_id
        if cookie_id is None:
            cookie_id, cookie_value = create_cookie(uow.settings)
            set_cookie(response, uow.settings, cookie_value)
        if is_person_viewing(request):
            await record_scan(uow, target=target, visitor=visitor, cookie_id=cookie_id)
    return response


@router.api_route("/status/{status_token}", methods=["GET", "HEAD"])
async def show_status(status_token: str, request: Request) -> Response:
    runtime = get_runtime(request)
    alert_id = read_status_token(runtime.settings, status_token)
    status = await find_status(runtime, alert_id, resolve_language(request)) if alert_id else None
    if status is None:
        return pages.render_notice(request, "expired", 404)
    return pages.render_status(request, status, runtime.services.clock.now())


@router.get("/status/{status_token}/progress")
async def poll_progress(status_token: str, request: Request, version: str = "") -> Response:
    """Answer as soon as the progress differs from `version`."""
    runtime = get_runtime(request)
    status = None
    if alert_id := read_status_token(runtime.settings, status_token):
        language = resolve_language(request)
        status = await wait_for_status(runtime, alert_id, language, known_version=version)
    if status is None:
        raise ApiError(ErrorCode.NOT_FOUND, "status_token is unknown or has expired")
    body = status.progress.model_dump(mode="json", by_alias=True)
    return JSONResponse(body, headers=PRIVACY_HEADERS)


async def _load_target(request: Request, qr_token: str) -> Target:
    async with get_runtime(request).open_unit_of_work() as uow:
        return await resolve_target(uow, qr_token)
