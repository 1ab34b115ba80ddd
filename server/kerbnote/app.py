from fastapi import FastAPI

from kerbnote.core.body_limit import BodyLimitMiddleware
from kerbnote.core.error_handlers import register_error_handlers
from kerbnote.core.errors import ErrorResponse
from kerbnote.core.runtime import Runtime
from kerbnote.core.settings import Settings
from kerbnote.observability.request_log import RequestLogMiddleware
from kerbnote.routers import MAX_BODY_BYTES_BY_PATH, ROUTERS
from kerbnote.services import Services
from kerbnote.worker import Worker


def create_api() -> FastAPI:
    """Return the routes alone, which is enough to describe the API."""
    app = FastAPI(
        title="Kerbnote",
        version="1",
        # The interactive pages would load scripts from a third party.
        docs=None,
        lifespan=lambda app: app.state.worker.run_in_background(),
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused."},
            "5XX": {"model": ErrorResponse, "description": "The server failed; try again."},
        },
    )
    for router in ROUTERS:
        app.include_router(router)
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_path=MAX_BODY_BYTES_BY_PATH)
    app.add_middleware(RequestLogMiddleware)
    return app


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = create_api()
    app.state.runtime = Runtime(settings, services)
    app.state.worker = Worker(app.state.runtime)
    return app
