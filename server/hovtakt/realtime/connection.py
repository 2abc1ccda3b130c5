import asyncio
from enum import IntEnum

from fastapi import WebSocket

from hovtakt.realtime.limits import MAX_SEND_QUEUE_LENGTH


class CloseCode(IntEnum):
    UNSUPPORTED_DATA = 1003
    MESSAGE_TOO_BIG = 1009
    # The client may have missed messages, and refetches once it has reconnected.
    TRY_AGAIN_LATER = 1013
    UNAUTHORIZED = 4401
    TIMEOUT = 4408


class Connection:
    """The sending side of one socket. Senders never wait, so a stalled client delays no other."""

    def __init__(self, websocket: WebSocket) -> None:
        self._websocket = websocket
        self._send_queue = asyncio.Queue[str](MAX_SEND_QUEUE_LENGTH)
        self._close_request = asyncio.Future[tuple[CloseCode, str]]()

    def enqueue_text(self, text: str) -> None:
        try:
            self._send_queue.put_nowait(text)
        except asyncio.QueueFull:
            reason = f"more than {MAX_SEND_QUEUE_LENGTH} messages are unsent"
            self.request_close(CloseCode.TRY_AGAIN_LATER, reason)

    def request_close(self, code: CloseCode, reason: str) -> None:
        if not self._close_request.done():
            self._close_request.set_result((code, reason))

    async def wait_for_close_request(self) -> tuple[CloseCode, str]:
        return await self._close_request

    async def write_messages(self) -> None:
        while True:
            await self._websocket.send_text(await self._send_queue.get())
