"""One JSON object a line on stdout.

Exception messages and the text arguments of library records are never written: database, SMTP
and HTTP client errors quote e-mail addresses, tokens and row values.
"""

import logging
import sys
import traceback
from collections.abc import Iterator
from pathlib import Path

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger

# Attributes that identify a PostgreSQL, socket or SMTP error without quoting its input.
SAFE_EXCEPTION_ATTRIBUTES = ("sqlstate", "constraint_name", "errno", "code")
MAX_FRAME_COUNT = 12


def configure_logging(level: str = "INFO") -> None:
    """Route structlog and the standard library's loggers to stdout."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso", key="time"),
        _replace_exception,
        structlog.processors.JSONRenderer(default=str),
    ]
    # Application events bypass the logging module, which would double the cost of the access log.
    structlog.configure(
        processors=processors,
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(),
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processors=[_format_library_record, *processors],
            use_get_message=False,
            pass_foreign_args=True,
        )
    )
    # At INFO, httpx logs URLs that contain push tokens.
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    server_logger = logging.getLogger("uvicorn.error")
    server_logger.setLevel(level)
    server_logger.addFilter(_is_not_websocket_access_record)


def _is_not_websocket_access_record(record: logging.LogRecord) -> bool:
    return '"WebSocket %s"' not in str(record.msg)


def _format_library_record(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    logger_name = event.pop("_record").name
    del event["_from_structlog"]
    if arguments := event.pop("positional_args", None):
        event["arguments"] = [value for value in arguments if isinstance(value, int | float)]
    if logger_name == "asyncio":
        # The lines after the first hold the repr of the task, exception message included.
        event["event"] = event["event"].partition("\n")[0]
    return {**event, "logger": logger_name}


def _replace_exception(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    exception_info = event.pop("exc_info", None)
    if exception_info is True:
        exception_info = sys.exception()
    elif isinstance(exception_info, tuple):
        exception_info = exception_info[1]
    if exception_info:
        event["exceptions"] = [_describe_exception(item) for item in _walk_chain(exception_info)]
    return event


def _walk_chain(exception: BaseException) -> Iterator[BaseException]:
    pending, visited = [exception], set()
    while pending:
        current = pending.pop()
        if id(current) in visited:
            continue
        visited.add(id(current))
        yield current
        if isinstance(current, BaseExceptionGroup):
            pending.extend(current.exceptions)
        if cause := current.__cause__ or current.__context__:
            pending.append(cause)


def _describe_exception(exception: BaseException) -> dict[str, object]:
    exception_type = type(exception)
    frames = [
        f"{'/'.join(Path(frame.f_code.co_filename).parts[-3:])}:{line} {frame.f_code.co_name}"
        for frame, line in traceback.walk_tb(exception.__traceback__)
    ]
    description: dict[str, object] = {
        "type": f"{exception_type.__module__}.{exception_type.__qualname__}",
        # Library frames alone would not show which query or call failed.
        "frames": [frame for frame in frames[:-MAX_FRAME_COUNT] if frame.startswith("kerbnote/")]
        + frames[-MAX_FRAME_COUNT:],
    }
    for name in SAFE_EXCEPTION_ATTRIBUTES:
        if isinstance(value := getattr(exception, name, None), int | str):
            description[name] = value
    return description
