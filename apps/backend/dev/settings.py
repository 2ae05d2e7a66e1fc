from pathlib import Path

from pydantic import Field, PositiveInt, SecretStr
from pydantic_settings import SettingsConfigDict

from meantime.settings import DATABASE_URL_PATTERN, LogLevel, Settings

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[3]

# Loopback and private network addresses, on any port.
LOCAL_ORIGIN_PATTERN = (
    r"http://(localhost|\[::1\]|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})"
    r"(:\d+)?"
)


class DevSettings(Settings):
    """Production's settings, with defaults that need no set-up, also read from the root `.env`."""

    model_config = SettingsConfigDict(env_file=REPOSITORY_DIRECTORY / ".env", extra="ignore")

    database_url: str = Field(default="postgresql:///meantime", pattern=DATABASE_URL_PATTERN)
    jwt_secret: SecretStr = SecretStr("development-only-secret-never-deploy-this")
    cors_origin_regex: str | None = LOCAL_ORIGIN_PATTERN
    rate_limit_multiplier: PositiveInt = 100_000
    log_level: LogLevel = "WARNING"
