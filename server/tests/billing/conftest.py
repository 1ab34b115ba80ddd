import pytest

from kerbnote.billing.stores.factory import create_stores
from tests.support.app_store import FakeAppStore
from tests.support.google_play import FakeGooglePlay
from tests.support.loopback import serve_asgi


@pytest.fixture
def app_store():
    return FakeAppStore()


@pytest.fixture
def google_play():
    return FakeGooglePlay()


@pytest.fixture
async def store_environment(app_store, google_play, monkeypatch, tmp_path):
    """Serve both fake stores on loopback and point the store settings at them."""
    async with serve_asgi(app_store.app) as apple_url, serve_asgi(google_play.app) as google_url:
        environment = app_store.create_environment(tmp_path, apple_url)
        environment |= google_play.create_environment(tmp_path, google_url)
        for name, value in environment.items():
            monkeypatch.setenv(name, value)
        yield


@pytest.fixture
async def production_stores(harness, store_environment):
    """Replace the dev store with the production clients, which talk to the fake stores."""
    harness.services.stores.clear()
    harness.services.stores.update(create_stores(harness.clock))
    yield
    for store in harness.services.stores.values():
        await store.aclose()
