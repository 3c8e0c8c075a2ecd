"""Settings, read from the environment and validated at start-up."""

from pathlib import Path
from typing import Any, Literal

from flask import current_app
from pydantic import Field, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MAX_JSON_BODY_BYTES = 64 * 1024


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    secret_key: str = Field(min_length=32)
    public_url: str = "http://localhost:8000"
    media_directory: Path = Path("media")
    celery_broker_url: str | None = None
    trusted_proxy_count: int = Field(default=0, ge=0)
    database_pool_size: int = Field(default=10, ge=1)
    database_pool_timeout_seconds: int = Field(default=5, ge=1)
    statement_timeout_seconds: int = Field(default=8, ge=1)
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    mail_server: str = "localhost"
    mail_port: int = 25
    mail_use_tls: bool = False
    mail_use_ssl: bool = False
    mail_username: str | None = None
    mail_password: str | None = None
    mail_default_sender: str = "Waywell <no-reply@localhost>"
    mail_timeout_seconds: float = Field(default=5, gt=0)

    @field_validator("database_url")
    @classmethod
    def normalize_database_url(cls, database_url: str) -> str:
        scheme, _, remainder = database_url.partition("://")
        if scheme not in ("postgresql", "postgres"):
            raise ValueError("must start with postgresql://")
        return f"postgresql://{remainder}"

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")

    @field_validator("media_directory")
    @classmethod
    def resolve_media_directory(cls, media_directory: Path) -> Path:
        return media_directory.resolve()


def load_settings() -> Settings:
    """Read the environment, or exit with one line per missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        lines = [f"{str(issue['loc'][0]).upper()}: {issue['msg']}" for issue in error.errors()]
        raise SystemExit("Invalid settings:\n" + "\n".join(lines)) from None


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings


def build_flask_config(settings: Settings) -> dict[str, Any]:
    """Expose each setting under its upper-case name, where Flask extensions read it."""
    return {
        **{name.upper(): value for name, value in settings},
        "SETTINGS": settings,
        "MAX_CONTENT_LENGTH": MAX_JSON_BODY_BYTES,
        # Flask-Mail's debug output would print the sign-in code.
        "MAIL_DEBUG": False,
    }
