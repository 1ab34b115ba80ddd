from contextlib import suppress

from pydantic import AnyHttpUrl, Field, NameEmail, SecretStr, field_validator
from pydantic_core import PydanticCustomError
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = Field(default=10, ge=2)

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, value: str) -> str:
        with suppress(ArgumentError, ValueError):
            if make_url(value).drivername in ("postgres", "postgresql"):
                return value
        raise PydanticCustomError(
            "database_url", "Value should have the form postgresql://user@host/name"
        )


class Settings(DatabaseSettings):
    """Read from the environment variables of the same names, in upper case."""

    secret_key: SecretStr = Field(min_length=32)
    public_url: str
    privacy_contact: str | None = None
    metrics_token: SecretStr | None = Field(default=None, min_length=16)
    bcrypt_rounds: int = Field(default=12, ge=4)
    # Shorter than the graceful shutdown period and than a reverse proxy's read timeout.
    long_poll_timeout_seconds: float = Field(default=15, gt=0)
    max_long_polls_per_worker: int = Field(default=5000, ge=0)
    signups_per_address_per_hour: int = 60
    signins_per_address_per_hour: int = 300
    smtp_sender: NameEmail
    fulfilment_email: NameEmail | None = None
    sticker_order_cap: int = Field(default=200, ge=1)

    @field_validator("public_url")
    @classmethod
    def normalize_public_url(cls, value: str) -> str:
        return str(AnyHttpUrl(value)).rstrip("/")

    @property
    def fulfilment_recipient(self) -> str:
        return (self.fulfilment_email or self.smtp_sender).email
