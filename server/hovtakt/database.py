import enum
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import PostgresDsn, TypeAdapter
from sqlalchemy import (
    DateTime,
    Dialect,
    Enum,
    MetaData,
    Text,
    TypeDecorator,
    func,
    make_url,
    select,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, registry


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
    return create_async_engine(
        make_url(str(database_url)).set(drivername="postgresql+asyncpg"),
        pool_pre_ping=True,
        # Parameters hold addresses and coordinates, which must stay out of logged exceptions.
        hide_parameters=True,
        # Compiling a statement with a high cost estimate takes far longer than running it.
        connect_args={"server_settings": {"jit": "off"}},
    )


async def lock_id(db_session: AsyncSession, record_id: UUID) -> None:
    """Serialize transactions on `record_id`, whether or not a row with that id exists yet."""
    lock_key = func.hashtextextended(str(record_id), 0)
    await db_session.execute(select(func.pg_advisory_xact_lock(lock_key)))
