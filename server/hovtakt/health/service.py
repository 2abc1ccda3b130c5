import asyncio
import logging
import os

from anyio import to_thread
from sqlalchemy import select

from hovtakt.context import Resources
from hovtakt.errors import ApiError
from hovtakt.realtime.registry import ConnectionRegistry
from hovtakt.users.models import User

DATABASE_TIMEOUT_S = 5

logger = logging.getLogger(__name__)


class NotReadyError(ApiError):
    status_code = 503
    code = "not_ready"


async def require_readiness(resources: Resources, registry: ConnectionRegistry) -> None:
    """Raise a 503 unless this worker can serve requests, sockets and uploads."""
    try:
        async with asyncio.timeout(DATABASE_TIMEOUT_S), resources.engine.connect() as connection:
            await connection.execute(select(User).limit(0))
    except Exception as error:
        logger.exception("Readiness query failed")
        raise NotReadyError("the database is unreachable or not migrated") from error
    if not registry.listening.is_set():
        raise NotReadyError("the LISTEN connection is down")
    if not await to_thread.run_sync(os.access, resources.settings.media_directory, os.W_OK):
        raise NotReadyError("MEDIA_DIRECTORY is missing or not writable")
