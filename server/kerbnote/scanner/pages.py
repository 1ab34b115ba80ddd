"""One function for each state of the scanner page."""

import secrets
from collections.abc import Callable, Coroutine
from datetime import datetime, timedelta
from functools import partial
from typing import Any, Literal

from babel.dates import format_timedelta
from fastapi import Request, Response
from fastapi.routing import APIRoute

from kerbnote.core.error_handlers import (
    DATABASE_ERRORS,
    build_error_response,
    report_database_outage,
)
from kerbnote.core.errors import ApiError
from kerbnote.core.i18n import Language, get_locale, translate
from kerbnote.scanner.language import LANGUAGE_PARAMETER, resolve_language
from kerbnote.scanner.rendering import PRIVACY_HEADERS, render_html, render_page
from kerbnote.scanner.schemas import Submission
from kerbnote.scanner.status import Status
from kerbnote.scanner.targets import InactiveCodeError, InactiveCodeState, Target
from kerbnote.scanner.themes import ColorScheme

POLL_DURATION = timedelta(minutes=2)
NO_SCRIPT_REFRESH_SECONDS = 15
OUTAGE_RETRY_SECONDS = 5

FormError = Literal["category_missing", "category_muted", "invalid"]

_STATUS_CODE_BY_STATE = {
    InactiveCodeState.UNKNOWN: 404,
    InactiveCodeState.REVOKED: 410,
    InactiveCodeState.UNLINKED: 409,
    InactiveCodeState.PAUSED: 409,
}


class PageRoute(APIRoute):
    """Answers an inactive code or a database outage with a page instead of the API's JSON."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except InactiveCodeError as error:
                return render_notice(request, error.state, _STATUS_CODE_BY_STATE[error.state])
            except DATABASE_ERRORS as error:
                report_database_outage(error)
                return _render_outage(request)
            except ApiError as error:  # Only the long poll, which a script reads, raises these.
                response = build_error_response(error)
                response.headers.update(PRIVACY_HEADERS)
                return response

        return handle_page_request


def render_form(request: Request, target: Target, error: FormError | None = None) -> Response:
    return render_page(
        request,
        "form.html",
        status_code=422 if error else 200,
        theme_id=target.theme_id,
        script_name="form",
        vehicle=target,
        submission_id=secrets.token_urlsafe(16),
        error_key=error and f"scanner.form.{error}",
    )


def render_form_preview(
    target: Target, language: Language, theme_id: int, color_scheme: ColorScheme
) -> str:
    return render_html(
        "form.html",
        language=language,
        theme_id=theme_id,
        color_scheme=color_scheme,
        is_preview=True,
        script=None,
        build_url=lambda path: path,
        vehicle=target,
        submission_id="",
        error_key=None,
    )


def render_notice(request: Request, notice: str, status_code: int) -> Response:
    return render_page(request, "notice.html", status_code=status_code, notice=notice)


def render_wait(
    request: Request, target: Target, submission: Submission, wait_seconds: int
) -> Response:
    response = render_page(
        request,
        "resend.html",
        status_code=429,
        theme_id=target.theme_id,
        script_name="countdown",
        notice="wait",
        submission=submission,
        wait_seconds=wait_seconds,
    )
    response.headers["Retry-After"] = str(wait_seconds)
    return response


def render_status(request: Request, status: Status, now: datetime) -> Response:
    language = resolve_language(request)
    return render_page(
        request,
        "status.html",
        theme_id=status.theme_id,
        script_name="status",
        status=status,
        format_age=partial(_format_age, language, now),
        poll_url=f"{request.url.path}/progress?{LANGUAGE_PARAMETER}={language}",
        poll_seconds=POLL_DURATION.seconds,
        is_refreshing=status.progress.reply is None and now - status.sent_at < POLL_DURATION,
        refresh_seconds=NO_SCRIPT_REFRESH_SECONDS,
    )


def _render_outage(request: Request) -> Response:
    submission = getattr(request.state, "submission", None)
    if submission is None:
        response = render_notice(request, "unavailable", 503)
    else:
        # The connection may have failed during the commit, so the alert's fate is unknown.
        response = render_page(
            request,
            "resend.html",
            status_code=503,
            notice="unconfirmed",
            submission=submission,
            wait_seconds=None,
        )
    response.headers["Retry-After"] = str(OUTAGE_RETRY_SECONDS)
    return response


def _format_age(language: Language, now: datetime, time: datetime) -> str:
    if now - time < timedelta(minutes=1):
        return translate(language, "scanner.status.just_now")
    return format_timedelta(time - now, add_direction=True, locale=get_locale(language))
