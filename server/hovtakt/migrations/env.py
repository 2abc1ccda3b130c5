import asyncio
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import Connection

from hovtakt.database import PydanticJson, create_database_engine
from hovtakt.models import metadata
from hovtakt.settings import DatabaseSettings


def render_item(kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render `PydanticJson` as plain JSONB, so that migrations import no application code."""
    if isinstance(item, PydanticJson):
        autogen_context.imports.add("from sqlalchemy.dialects import postgresql")
        return "postgresql.JSONB()"
    return False


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    engine = create_database_engine(database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(migrate_database())
