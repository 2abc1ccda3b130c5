from alembic import command
from alembic.config import Config
from pydantic import PostgresDsn


def create_alembic_config(database_url: PostgresDsn) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "hovtakt:migrations")
    return config


def upgrade_database(database_url: PostgresDsn) -> None:
    """Apply all pending migrations. Runs its own event loop."""
    command.upgrade(create_alembic_config(database_url), "head")
