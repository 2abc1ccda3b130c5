"""Where a domain accepts a client message on /live: add its `type` and handler to the table."""

from typing import Any

from hovtakt.realtime.batching import MessageHandler

MESSAGE_HANDLERS: dict[str, MessageHandler[Any]] = {}
