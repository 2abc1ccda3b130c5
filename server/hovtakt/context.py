from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from hovtakt.gateways import Gateways
from hovtakt.settings import Settings


@dataclass(frozen=True, kw_only=True)
class Context:
    """One unit of work, such as a request or a job run. Services take it as first argument."""

    db_session: AsyncSession
    settings: Settings
    gateways: Gateways
    now: datetime


@dataclass(frozen=True, kw_only=True)
class Resources:
    """The objects that live as long as the worker process."""

    engine: AsyncEngine
    settings: Settings
    gateways: Gateways

    @asynccontextmanager
    async def open_context(self) -> AsyncIterator[Context]:
        """Open a transaction that commits on exit and rolls back on an exception."""
        async with AsyncSession(self.engine, expire_on_commit=False) as db_session:
            yield Context(
                db_session=db_session,
                settings=self.settings,
                gateways=self.gateways,
                now=self.gateways.clock.get_current_time(),
            )
            await db_session.commit()
