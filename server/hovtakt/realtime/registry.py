import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from hovtakt.realtime.connection import CloseCode, Connection


class ConnectionRegistry:
    """The authenticated sockets of this worker."""

    def __init__(self) -> None:
        # Set while the worker receives what other workers publish.
        self.listening = asyncio.Event()
        self._connections_by_user_id: dict[UUID, set[Connection]] = {}

    @contextmanager
    def register_connection(self, user_id: UUID, connection: Connection) -> Iterator[None]:
        connections = self._connections_by_user_id.setdefault(user_id, set())
        connections.add(connection)
        try:
            yield
        finally:
            connections.remove(connection)
            if not connections:
                del self._connections_by_user_id[user_id]

    def send_to_user(self, user_id: UUID, text: str) -> None:
        for connection in self._connections_by_user_id.get(user_id, ()):
            connection.enqueue_text(text)

    def close_user_connections(self, user_id: UUID, code: CloseCode, reason: str) -> None:
        for connection in self._connections_by_user_id.get(user_id, ()):
            connection.request_close(code, reason)

    def close_all_connections(self, code: CloseCode, reason: str) -> None:
        for user_id in self._connections_by_user_id:
            self.close_user_connections(user_id, code, reason)
