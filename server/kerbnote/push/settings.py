"""Credentials for the push services. Nothing is discovered from the host."""

from typing import Self

from pydantic import FilePath, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class ApnsSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="APNS_", env_ignore_empty=True)

    key_path: FilePath | None = None
    key_id: str = ""
    team_id: str = ""
    bundle_id: str = ""
    base_url: str = "https://api.push.apple.com"

    @model_validator(mode="after")
    def check_completeness(self) -> Self:
        names = ("key_path", "key_id", "team_id", "bundle_id")
        missing_names = [f"APNS_{name.upper()}" for name in names if not getattr(self, name)]
        if 0 < len(missing_names) < len(names):
            raise ValueError(f"APNs is partly configured: set {', '.join(missing_names)}")
        return self


class FcmSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="FCM_", env_ignore_empty=True)

    service_account_path: FilePath | None = None
    base_url: str = "https://fcm.googleapis.com"
