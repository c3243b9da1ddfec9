"""Settings that every process needs. A feature's optional settings live in its own package."""

from functools import cache
from pathlib import Path
from typing import Literal

from pydantic import PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class Settings(EnvironmentSettings):
    database_url: str
    secret_key: SecretStr
    media_directory: Path
    redis_url: str = "redis://127.0.0.1:6379/0"
    # The address at which outside services reach this server, without a trailing slash.
    public_url: str | None = None
    max_requests_per_minute: PositiveInt = 12_000
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        # The event listener passes the URL to libpq, which rejects SQLAlchemy's driver suffix.
        if not database_url.startswith(("postgresql://", "postgres://")):
            raise ValueError("DATABASE_URL must start with postgresql://")
        return database_url

    @field_validator("public_url")
    @classmethod
    def remove_trailing_slash(cls, public_url: str | None) -> str | None:
        return public_url and public_url.rstrip("/")

    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_KEY_LENGTH
            or len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
        ):
            raise ValueError(
                f"SECRET_KEY must be at least {MIN_SECRET_KEY_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key


@cache
def get_settings() -> Settings:
    return Settings.model_validate({})
