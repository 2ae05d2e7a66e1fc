"""Settings, read from environment variables of the same names in upper case."""

from typing import Annotated, Literal, TypeVar

from pydantic import Field, PositiveInt, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

DATABASE_URL_PATTERN = "^postgres(ql)?://"

LogLevel = Literal["INFO", "WARNING", "ERROR"]


class DatabaseSettings(BaseSettings):
    """The settings that migrations and operator commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=DATABASE_URL_PATTERN, repr=False)
    database_pool_size: PositiveInt = 10


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    token_lifetime_days: PositiveInt = 90
    bcrypt_rounds: int = Field(default=12, ge=4, le=20)

    log_level: LogLevel = "INFO"
    api_host: str = "127.0.0.1"
    api_port: int = Field(default=8000, ge=1, le=65_535)
    cors_origins: Annotated[list[str], NoDecode] = []
    cors_origin_regex: str | None = None

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_from: str = "Meantime <meantime@localhost>"

    rate_limit_multiplier: PositiveInt = 1
    capture_lease_seconds: PositiveInt = 60

    llm_base_url: str | None = Field(default=None, pattern="^https?://")
    llm_model: str = "default"
    llm_api_key: SecretStr = SecretStr("")
    llm_timeout_seconds: PositiveInt = 55

    transcription_base_url: str | None = Field(default=None, pattern="^https?://")
    transcription_model: str = "whisper-1"
    transcription_api_key: SecretStr = SecretStr("")
    transcription_timeout_seconds: PositiveInt = 120
    transcription_process_count: PositiveInt = 2
    transcription_max_concurrency: PositiveInt = 8

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: object) -> object:
        if isinstance(value, str):
            return [origin.strip().rstrip("/") for origin in value.split(",") if origin.strip()]
        return value


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line that names each missing or invalid variable."""
    try:
        return settings_type()
    except ValidationError as error:
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        raise SystemExit(f"Invalid configuration. {'; '.join(problems)}.") from None
