"""Settings, read from environment variables of the same name in upper case."""

import sys
from pathlib import Path
from typing import Literal

from pydantic import EmailStr, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(frozen=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str
    redis_key_prefix: str = "ataba"
    secret_key: SecretStr = Field(min_length=32)
    photo_directory: Path

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str

    support_email: EmailStr | None = None
    support_phone: str | None = Field(default=None, pattern=r"^\+[0-9]{7,15}$")

    metrics_token: SecretStr | None = None
    cors_origins: list[str] = []
    trusted_proxy_count: int = Field(default=0, ge=0)
    # Mobile carriers put thousands of subscribers behind one address, so this limit is wide.
    sign_in_rate_limit_per_ip: str = "300/minute"


def load_settings() -> Settings:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        sys.exit("\n".join(f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()))
