"""Maps exceptions to the API's one error shape."""

import socket

import asyncpg
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from kerbnote.core.errors import ApiError, ErrorCode, RateLimitError

logger = structlog.get_logger()

# asyncpg raises its own and the socket's exceptions while connecting, before SQLAlchemy wraps them.
DATABASE_ERRORS = (
    exc.DBAPIError,
    exc.TimeoutError,
    asyncpg.PostgresError,
    ConnectionError,
    TimeoutError,
    socket.gaierror,
)

_CODE_BY_HTTP_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
}


def is_database_unavailable(error: Exception) -> bool:
    """Distinguish a lost or refused connection from a faulty statement."""
    if isinstance(error, exc.DBAPIError):
        return error.connection_invalidated or isinstance(error, exc.OperationalError)
    return isinstance(error, DATABASE_ERRORS)


def report_database_outage(error: Exception) -> None:
    """Log `error` if the database is unavailable, and raise it otherwise."""
    if not is_database_unavailable(error):
        raise error
    logger.warning("database_unavailable", error_type=type(error).__name__)


def build_error_response(error: ApiError) -> JSONResponse:
    response = JSONResponse(
        {"code": error.code, "message": error.message, "details": error.details},
        status_code=error.code.status_code,
    )
    if isinstance(error, RateLimitError):
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    if error.code.status_code == 401:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_error)
    app.exception_handler(Exception)(_handle_unexpected_error)
    for error_type in DATABASE_ERRORS:
        app.exception_handler(error_type)(_handle_database_error)


async def _handle_api_error(request: Request, error: ApiError) -> JSONResponse:
    return build_error_response(error)


async def _handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    fields = [
        {
            "field": ".".join(str(part) for part in problem["loc"][1:]),
            "reason": problem["type"],
            "message": problem["msg"],
        }
        for problem in error.errors()
    ]
    message = "; ".join(f"field={item['field']}: {item['message']}" for item in fields)
    return build_error_response(ApiError(ErrorCode.VALIDATION_FAILED, message, {"fields": fields}))


async def _handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
    code = _CODE_BY_HTTP_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
    response = build_error_response(ApiError(code, error.detail))
    response.headers.update(error.headers or {})
    return response


async def _handle_database_error(request: Request, error: Exception) -> JSONResponse:
    report_database_outage(error)
    return build_error_response(ApiError(ErrorCode.SERVICE_UNAVAILABLE, "database is unavailable"))


async def _handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    return build_error_response(ApiError(ErrorCode.INTERNAL_ERROR, "unexpected server error"))
