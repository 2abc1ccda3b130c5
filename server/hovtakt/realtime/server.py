import asyncio
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Any

from fastapi import WebSocket, WebSocketDisconnect

from hovtakt.context import Resources
from hovtakt.realtime.batching import MessageBatcher, MessageHandler
from hovtakt.realtime.connection import Connection
from hovtakt.realtime.limits import CLOSE_TIMEOUT_S
from hovtakt.realtime.listener import run_listener
from hovtakt.realtime.reader import MessageReader
from hovtakt.realtime.registry import ConnectionRegistry


@dataclass(frozen=True, kw_only=True)
class SocketServer:
    resources: Resources
    registry: ConnectionRegistry
    batchers: Mapping[str, MessageBatcher[Any]]

    async def serve_socket(self, websocket: WebSocket) -> None:
        connection = Connection(websocket)
        reader = MessageReader(
            websocket=websocket,
            connection=connection,
            resources=self.resources,
            registry=self.registry,
            batchers=self.batchers,
        )
        try:
            await websocket.accept()
            async with asyncio.TaskGroup() as task_group:
                read_task = task_group.create_task(reader.read_messages())
                write_task = task_group.create_task(connection.write_messages())
                code, reason = await connection.wait_for_close_request()
                read_task.cancel()
                write_task.cancel()
            await asyncio.wait_for(websocket.close(code, reason), CLOSE_TIMEOUT_S)
        except* (WebSocketDisconnect, TimeoutError):
            # The client has left, or is too stalled to take the close frame.
            pass


@asynccontextmanager
async def run_socket_server(
    resources: Resources, handlers: Mapping[str, MessageHandler[Any]]
) -> AsyncIterator[SocketServer]:
    """Run the background tasks that the sockets of one worker share."""
    registry = ConnectionRegistry()
    batchers = {message_type: MessageBatcher(handler) for message_type, handler in handlers.items()}
    tasks = [
        asyncio.create_task(run_listener(resources.engine, registry)),
        *(asyncio.create_task(batcher.process_batches(resources)) for batcher in batchers.values()),
    ]
    try:
        yield SocketServer(resources=resources, registry=registry, batchers=batchers)
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)
