import logging

import httpx
import pytest
import structlog
from fastapi import APIRouter, FastAPI

from kerbnote.observability.logs import configure_logging
from kerbnote.observability.request_log import RequestLogMiddleware


@pytest.fixture
async def logged_client():
    router = APIRouter(prefix="/s")

    @router.get("/{token}")
    async def get_page(token: str):
        structlog.get_logger().info("page_rendered")
        if token == "broken":
            raise RuntimeError(token)

    app = FastAPI()
    app.include_router(router)
    app.add_middleware(RequestLogMiddleware)
    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        yield client


async def test_access_log_has_route_template_and_no_other_request_data(logged_client, read_log):
    configure_logging()

    await logged_client.get("/s/secret-token?code=123456")

    entry = read_log()[-1]
    for name in ("time", "duration_ms", "request_id"):
        del entry[name]
    assert entry == {
        "event": "request",
        "level": "info",
        "method": "GET",
        "route": "/s/{token}",
        "status": 200,
    }


async def test_unmatched_path_is_not_logged(logged_client, read_log):
    configure_logging()

    await logged_client.get("/x/secret-token")

    (entry,) = read_log()
    assert (entry["route"], entry["status"]) == (None, 404)


async def test_every_line_of_a_request_has_the_id_of_the_response(logged_client, read_log):
    configure_logging()

    response = await logged_client.get("/s/token")

    assert [entry["request_id"] for entry in read_log()] == [response.headers["x-request-id"]] * 2


async def test_unhandled_exception_is_logged_as_status_500(logged_client, read_log):
    configure_logging()

    await logged_client.get("/s/broken")

    assert read_log()[-1]["status"] == 500


@pytest.mark.parametrize("logger", [structlog.get_logger(), logging.getLogger("library")])
def test_exception_is_logged_by_type_and_code_without_message(logger, read_log):
    configure_logging()

    try:
        try:
            raise OSError(111, "Connect call failed ('203.0.113.9', 25)")
        except OSError as error:
            raise ValueError("Key (email)=(alex@example.com) already exists") from error
    except ValueError:
        logger.exception("delivery_failed")

    (entry,) = read_log()
    assert [(item["type"], item.get("errno")) for item in entry["exceptions"]] == [
        ("builtins.ValueError", None),
        ("builtins.ConnectionRefusedError", 111),
    ]
    assert "alex@" not in str(entry)
    assert "203.0.113.9" not in str(entry)


def test_library_record_keeps_only_numeric_arguments(read_log):
    configure_logging()

    logging.getLogger("library").warning("%s failed %d times", "alex@example.com", 3)

    (entry,) = read_log()
    assert (entry["event"], entry["arguments"]) == ("%s failed %d times", [3])


def test_asyncio_record_omits_the_task_repr(read_log):
    configure_logging()

    logging.getLogger("asyncio").error("Task failed\nfuture: <exception=Error('alex@example.com')>")

    assert read_log()[0]["event"] == "Task failed"
