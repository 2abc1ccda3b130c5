import asyncio
import json

from websockets.exceptions import ConnectionClosed

RECEIVE_TIMEOUT_S = 30


class SocketClient:
    """Speaks JSON over a real connection to /live."""

    def __init__(self, connection):
        self.connection = connection

    async def send_message(self, message_type, **fields):
        await self.connection.send(json.dumps({"type": message_type, **fields}))

    async def receive_message(self):
        return json.loads(await asyncio.wait_for(self.connection.recv(), RECEIVE_TIMEOUT_S))

    async def exchange_message(self, message_type, **fields):
        await self.send_message(message_type, **fields)
        return await self.receive_message()

    async def receive_close_code(self):
        """Discard messages until the server closes the socket."""
        try:
            while True:
                await self.receive_message()
        except ConnectionClosed:
            return self.connection.close_code
