from pathlib import Path
from typing import Annotated, Literal

from fastapi import Depends, Request
from pydantic import (
    BeforeValidator,
    DirectoryPath,
    Field,
    FilePath,
    PositiveInt,
    PostgresDsn,
    SecretStr,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from fairplanner.core.fields import WebUrl

Secret = Annotated[SecretStr, Field(min_length=32)]


def split_origins(value: str | list[str]) -> list[str]:
    return value.replace(",", " ").split() if isinstance(value, str) else value


class DatabaseSettings(BaseSettings):
    """The environment variables that the maintenance commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: PostgresDsn


class Settings(DatabaseSettings):
    """The environment variables that the HTTP server needs."""

    jwt_secret: Secret
    admin_token: Secret

    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_ca_file: FilePath | None = None
    smtp_max_connections: int = Field(default=3, ge=1, le=100)
    mail_from: str
    organizer_email: str | None = None
    app_download_url: WebUrl | None = None

    upload_directory: Path
    back_office_directory: DirectoryPath | None = None
    cors_origins: Annotated[list[str], NoDecode, BeforeValidator(split_origins)] = []

    code_requests_per_ip_per_hour: PositiveInt = 6000
    invite_requests_per_ip_per_hour: PositiveInt = 200
    feedback_per_ip_per_hour: PositiveInt = 200


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


SettingsDep = Annotated[Settings, Depends(get_settings)]
