from pathlib import Path

from pydantic import Field, HttpUrl, PostgresDsn, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: PostgresDsn


class Settings(DatabaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    secret_key: SecretStr = Field(min_length=32)
    media_directory: Path
    public_url: HttpUrl
    studbook_url: HttpUrl | None = None

    def build_public_url(self, path: str) -> str:
        """Return the address at which a browser reaches `path`, which starts with a slash."""
        return str(self.public_url).rstrip("/") + path
