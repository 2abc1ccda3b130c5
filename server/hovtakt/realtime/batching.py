import asyncio
import logging
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Generic, TypeVar
from uuid import UUID

from hovtakt.context import Context, Resources
from hovtakt.schemas import Schema

MAX_BATCH_SIZE = 1000
# Caps a message type at 50 transactions a second per worker, however many clients send it.
MIN_BATCH_INTERVAL_S = 0.02

MessageT = TypeVar("MessageT", bound=Schema)

logger = logging.getLogger(__name__)


@dataclass(frozen=True, kw_only=True)
class ReceivedMessage(Generic[MessageT]):
    sender_id: UUID
    message: MessageT


@dataclass(frozen=True, kw_only=True)
class MessageHandler(Generic[MessageT]):
    """`handle_batch` gets the messages of all senders since its last call, oldest first.

    An exception drops the whole batch, so it skips a message that its sender may not send.
    """

    schema: type[MessageT]
    handle_batch: Callable[[Context, list[ReceivedMessage[MessageT]]], Awaitable[None]]


class MessageBatcher(Generic[MessageT]):
    """Collects the messages of one type and runs their handler in one transaction per batch."""

    def __init__(self, handler: MessageHandler[MessageT]) -> None:
        self._handler = handler
        self._queue = asyncio.Queue[ReceivedMessage[MessageT]](MAX_BATCH_SIZE)

    async def enqueue_message(self, sender_id: UUID, text: str) -> None:
        message = self._handler.schema.model_validate_json(text)
        await self._queue.put(ReceivedMessage(sender_id=sender_id, message=message))

    async def process_batches(self, resources: Resources) -> None:
        while True:
            batch = [await self._queue.get()]
            while not self._queue.empty():
                batch.append(self._queue.get_nowait())
            try:
                async with resources.open_context() as context:
                    await self._handler.handle_batch(context, batch)
            except Exception:
                logger.exception("Dropped %d of %s", len(batch), self._handler.schema.__name__)
            await asyncio.sleep(MIN_BATCH_INTERVAL_S)
