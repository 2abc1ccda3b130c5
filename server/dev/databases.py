"""Creates and drops the databases of development, tests and benchmarks.

DATABASE_URL only names the server: the database in it is connected to but never changed.
"""

import asyncio
import os
from collections.abc import Iterator
from contextlib import contextmanager, suppress

import asyncpg
from pydantic import PostgresDsn
from sqlalchemy import URL, make_url

from hovtakt.migrations.runner import upgrade_database

DEFAULT_SERVER_URL = "postgresql://localhost:5432"
CONNECT_TIMEOUT_S = 10


class DatabaseUnavailableError(Exception):
    pass


def prepare_database(name: str) -> PostgresDsn:
    """Create the database if it is missing, migrate it, and return its URL."""
    with suppress(asyncpg.DuplicateDatabaseError):
        asyncio.run(_execute_on_server(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING UTF8"))
    database_url = PostgresDsn(_render_url(_get_server_url().set(database=name)))
    upgrade_database(database_url)
    return database_url


@contextmanager
def create_temporary_database(name: str) -> Iterator[PostgresDsn]:
    """Yield the URL of an empty, migrated database, replacing one left by a killed process."""
    _drop_database(name)
    try:
        yield prepare_database(name)
    finally:
        _drop_database(name)


def _drop_database(name: str) -> None:
    asyncio.run(_execute_on_server(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))


def _get_server_url() -> URL:
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_SERVER_URL)
    return url.set(drivername="postgresql", database=url.database or "postgres")


def _render_url(url: URL) -> str:
    return url.render_as_string(hide_password=False)


async def _execute_on_server(statement: str) -> None:
    server_url = _get_server_url()
    try:
        connection = await asyncpg.connect(_render_url(server_url), timeout=CONNECT_TIMEOUT_S)
    except (OSError, asyncpg.PostgresError) as error:
        raise DatabaseUnavailableError(
            f"Cannot connect to PostgreSQL at {server_url}. Start it or set DATABASE_URL. ({error})"
        ) from error
    try:
        await connection.execute(statement)
    except asyncpg.InsufficientPrivilegeError as error:
        raise DatabaseUnavailableError(
            f"The PostgreSQL role of {server_url} needs the CREATEDB privilege. ({error})"
        ) from error
    finally:
        await connection.close()
