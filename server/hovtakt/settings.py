import re
from pathlib import Path
from typing import Self

from pydantic import (
    EmailStr,
    Field,
    HttpUrl,
    PositiveInt,
    PostgresDsn,
    SecretStr,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_DISTINCT_SECRET_CHARACTERS = 10
PLACEHOLDER_PATTERN = re.compile("secret|password|change.?me|example", re.IGNORECASE)
ALL_OR_NONE_GROUPS = [
    ("smtp_username", "smtp_password"),
    ("apple_client_id", "apple_team_id", "apple_key_id", "apple_private_key"),
]


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: PostgresDsn


class Settings(DatabaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    secret_key: SecretStr = Field(min_length=32)
    media_directory: Path
    public_url: HttpUrl
    studbook_url: HttpUrl | None = None
    max_mails_per_ip: PositiveInt = 50

    def build_public_url(self, path: str) -> str:
        """Return the address at which a browser reaches `path`, which starts with a slash."""
        return str(self.public_url).rstrip("/") + path


class ProductionSettings(Settings):
    """Adds the settings of the real gateways, and refuses values that are unsafe in production."""

    mail_sender: EmailStr
    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    google_client_id: str | None = None
    apple_client_id: str = ""
    apple_team_id: str = ""
    apple_key_id: str = ""
    apple_private_key: SecretStr | None = None

    @field_validator("secret_key")
    @classmethod
    def _require_random_secret(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if len(set(value)) < MIN_DISTINCT_SECRET_CHARACTERS or PLACEHOLDER_PATTERN.search(value):
            raise ValueError("SECRET_KEY must be random; generate one with `openssl rand -hex 32`")
        return secret_key

    @field_validator("public_url")
    @classmethod
    def _require_https(cls, url: HttpUrl) -> HttpUrl:
        if url.scheme != "https" or url.query or url.fragment:
            raise ValueError(f"PUBLIC_URL must be https, without query or fragment, got {url}")
        return url

    @model_validator(mode="after")
    def _require_complete_groups(self) -> Self:
        for group in ALL_OR_NONE_GROUPS:
            missing_names = [name.upper() for name in group if not getattr(self, name)]
            if 0 < len(missing_names) < len(group):
                raise ValueError(
                    f"{', '.join(group).upper()} must be set together, "
                    f"missing {', '.join(missing_names)}"
                )
        return self
