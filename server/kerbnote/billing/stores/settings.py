"""Store credentials. Nothing is discovered from the host."""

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
