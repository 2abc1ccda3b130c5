"""`python -m hovtakt.migrations` upgrades the database at DATABASE_URL."""

from hovtakt.migrations.runner import upgrade_database
from hovtakt.settings import DatabaseSettings

upgrade_database(DatabaseSettings().database_url)
