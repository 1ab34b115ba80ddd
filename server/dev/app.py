from typing import Any

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev import outage_page
from dev.fulfilment import router as fulfilment_router
from dev.router import router
from dev.services import DevServices
from kerbnote.app import create_app
from kerbnote.core.settings import Settings


def create_dev_settings(*, database_url: str, public_url: str, **overrides: Any) -> Settings:
    defaults: dict[str, Any] = {
        "secret_key": "a-secret-key-for-development-only",
        "smtp_sender": "mail@example.com",
        "fulfilment_email": "fulfilment@example.com",
        "database_pool_size": 5,
        # Test suites create hundreds of accounts from one address.
        "bcrypt_rounds": 4,
        "signups_per_address_per_hour": 100_000,
        "signins_per_address_per_hour": 100_000,
    }
    return Settings(database_url=database_url, public_url=public_url, **defaults | overrides)


def create_dev_app(settings: Settings, services: DevServices) -> FastAPI:
    app = create_app(settings, services)
    app.include_router(router)
    app.include_router(outage_page.router)
    app.include_router(fulfilment_router)
    # The browser preview has another origin.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
