import httpx
import structlog

from kerbnote.billing.stores.app_store import AppStore
from kerbnote.billing.stores.base import APP_STORE_PROVIDER, GOOGLE_PLAY_PROVIDER, Store
from kerbnote.billing.stores.google_play import GooglePlay
from kerbnote.billing.stores.settings import (
    AppStoreSettings,
    GooglePlaySettings,
    list_enabled_store_settings,
)
from kerbnote.core.clock import Clock

REQUEST_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


def create_stores(clock: Clock) -> dict[str, Store]:
    """Return the stores whose key file is configured, keyed by `billingProvider`."""
    stores: dict[str, Store] = {}
    enabled_settings = list_enabled_store_settings()
    if AppStoreSettings in enabled_settings:
        stores[APP_STORE_PROVIDER] = AppStore(
            settings=AppStoreSettings(), http_client=_create_http_client(), clock=clock
        )
    if GooglePlaySettings in enabled_settings:
        stores[GOOGLE_PLAY_PROVIDER] = GooglePlay(
            settings=GooglePlaySettings(), http_client=_create_http_client(), clock=clock
        )
    for provider in {APP_STORE_PROVIDER, GOOGLE_PLAY_PROVIDER} - stores.keys():
        logger.warning("store_not_configured", billing_provider=provider)
    return stores


def _create_http_client() -> httpx.AsyncClient:
    return httpx.AsyncClient(timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False)
