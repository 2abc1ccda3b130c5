"""Where a domain accepts a client message on /live: add its `type` and handler to the table."""

from typing import Any

from hovtakt.live_shares.positions import handle_positions, handle_watching
from hovtakt.live_shares.schemas import RiderPositionMessage, WatchingMessage
from hovtakt.realtime.batching import MessageHandler

MESSAGE_HANDLERS: dict[str, MessageHandler[Any]] = {
    "position": MessageHandler(schema=RiderPositionMessage, handle_batch=handle_positions),
    "watching": MessageHandler(schema=WatchingMessage, handle_batch=handle_watching),
}
