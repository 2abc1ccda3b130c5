import enum
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import PostgresDsn, TypeAdapter
from pydantic_core import from_json
from sqlalchemy import (
    DateTime,
    Dialect,
    Enum,
    MetaData,
    Text,
    TypeDecorator,
    bindparam,
    event,
    func,
    make_url,
    select,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.engine import AdaptedConnection
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, registry

# The default of 100 is less than the number of statements in the application.
PREPARED_STATEMENT_CACHE_SIZE = 500

_LOCK_ID = select(func.pg_advisory_xact_lock(func.hashtextextended(bindparam("id", type_=Text), 0)))


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            # A check constraint, unlike a native enum type, can lose a value in a migration.
            enum.Enum: Enum(
                enum.Enum,
                native_enum=False,
                create_constraint=True,
                length=40,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )


class PydanticJson(TypeDecorator[Any]):
    """A JSONB column that holds `value_type`. Assign a new value; mutation is not tracked."""

    impl = JSONB
    cache_ok = True

    def __init__(self, value_type: type[Any]) -> None:
        super().__init__(none_as_null=True)
        # SQLAlchemy builds the cache key from attributes named after the parameters.
        self.value_type = value_type
        self._adapter = TypeAdapter(value_type)

    def process_bind_param(self, value: Any, dialect: Dialect) -> Any:
        return None if value is None else self._adapter.dump_python(value, mode="json")

    def process_result_value(self, value: Any, dialect: Dialect) -> Any:
        return None if value is None else self._adapter.validate_python(value)


def create_database_engine(database_url: PostgresDsn) -> AsyncEngine:
    engine = create_async_engine(
        make_url(str(database_url)).set(drivername="postgresql+asyncpg"),
        # Parameters hold addresses and coordinates, which must stay out of logged exceptions.
        hide_parameters=True,
        json_deserializer=from_json,
        # The most recently used connection is the likeliest to have a statement prepared.
        pool_use_lifo=True,
        connect_args={
            "prepared_statement_cache_size": PREPARED_STATEMENT_CACHE_SIZE,
            # Compiling a statement with a high cost estimate takes far longer than running it.
            "server_settings": {"jit": "off"},
        },
    )
    event.listen(engine.sync_engine, "checkout", _reject_closed_connection)
    return engine


def _reject_closed_connection(connection: AdaptedConnection, *_: object) -> None:
    """Have the pool replace a connection that PostgreSQL has closed, as it does in a restart.

    `pool_pre_ping` would do the same at the cost of three round trips per request.
    """
    if connection.driver_connection.is_closed():
        raise DisconnectionError("PostgreSQL has closed the connection")


async def lock_id(db_session: AsyncSession, record_id: UUID) -> None:
    """Serialize transactions on `record_id`, whether or not a row with that id exists yet."""
    await db_session.execute(_LOCK_ID, {"id": str(record_id)})
