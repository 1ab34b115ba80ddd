"""Store credentials. Nothing is discovered from the host."""

import os

from pydantic import FilePath
from pydantic_settings import BaseSettings, SettingsConfigDict


class AppStoreSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="APP_STORE_", env_ignore_empty=True)

    key_path: FilePath
    key_id: str
    issuer_id: str
    bundle_id: str = "app.kerbnote"
    accept_test_purchases: bool = False
    base_url: str = "https://api.storekit.apple.com"
    sandbox_base_url: str = "https://api.storekit-sandbox.apple.com"


class GooglePlaySettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="GOOGLE_PLAY_", env_ignore_empty=True)

    service_account_path: FilePath
    package_name: str = "app.kerbnote"
    accept_test_purchases: bool = False
    base_url: str = "https://androidpublisher.googleapis.com"


def list_enabled_store_settings() -> list[type[BaseSettings]]:
    """A store is enabled by the path of its key file. Its other settings are then required."""
    classes_by_variable: dict[str, type[BaseSettings]] = {
        "APP_STORE_KEY_PATH": AppStoreSettings,
        "GOOGLE_PLAY_SERVICE_ACCOUNT_PATH": GooglePlaySettings,
    }
    return [item for name, item in classes_by_variable.items() if os.environ.get(name)]
