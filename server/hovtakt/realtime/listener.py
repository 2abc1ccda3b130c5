"""Passes what any worker publishes to the sockets of this one."""

import asyncio
import logging
from contextlib import suppress
from typing import cast
from uuid import UUID

import asyncpg
from sqlalchemy.ext.asyncio import AsyncEngine

from hovtakt.realtime.connection import CloseCode
from hovtakt.realtime.publishing import CLOSE_CHANNEL, MESSAGE_CHANNEL, decode_payload
from hovtakt.realtime.registry import ConnectionRegistry

RECONNECT_DELAY_S = 1
KEEPALIVE_INTERVAL_S = 15
KEEPALIVE_TIMEOUT_S = 10

logger = logging.getLogger(__name__)


async def run_listener(engine: AsyncEngine, registry: ConnectionRegistry) -> None:
    """Hold a LISTEN connection until cancelled, replacing it whenever it is lost."""
    while True:
        try:
            async with engine.connect() as connection:
                driver_connection = (await connection.get_raw_connection()).driver_connection
                try:
                    await _listen_until_lost(cast(asyncpg.Connection, driver_connection), registry)
                finally:
                    registry.listening.clear()
                    registry.close_all_connections(CloseCode.TRY_AGAIN_LATER, "listener stopped")
                    await connection.invalidate()
        except Exception:
            logger.exception("LISTEN connection failed")
        await asyncio.sleep(RECONNECT_DELAY_S)


async def _listen_until_lost(connection: asyncpg.Connection, registry: ConnectionRegistry) -> None:
    def handle_message(_connection: object, _pid: int, _channel: str, payload: object) -> None:
        user_ids, text = decode_payload(str(payload))
        for user_id in user_ids:
            registry.send_to_user(user_id, text)

    def handle_close(_connection: object, _pid: int, _channel: str, payload: object) -> None:
        registry.close_user_connections(
            UUID(str(payload)), CloseCode.UNAUTHORIZED, "credentials have changed"
        )

    terminated = asyncio.Event()
    connection.add_termination_listener(lambda _: terminated.set())
    await connection.add_listener(MESSAGE_CHANNEL, handle_message)
    await connection.add_listener(CLOSE_CHANNEL, handle_close)
    registry.listening.set()
    while not terminated.is_set():
        # Only a query reveals a connection that the network dropped silently.
        await connection.execute("SELECT 1", timeout=KEEPALIVE_TIMEOUT_S)
        with suppress(TimeoutError):
            await asyncio.wait_for(terminated.wait(), KEEPALIVE_INTERVAL_S)
    logger.warning("PostgreSQL closed the LISTEN connection")
