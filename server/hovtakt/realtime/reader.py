import asyncio
import time
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import timedelta
from typing import Any

from fastapi import WebSocket, WebSocketDisconnect, WebSocketException
from pydantic import ValidationError

from hovtakt.context import Resources
from hovtakt.errors import InvalidFieldError, RateLimitedError, UnauthorizedError
from hovtakt.realtime import limits
from hovtakt.realtime.authentication import SocketIdentity, authenticate_socket
from hovtakt.realtime.batching import MessageBatcher
from hovtakt.realtime.connection import CloseCode, Connection
from hovtakt.realtime.rate_limiter import MessageRateLimiter
from hovtakt.realtime.registry import ConnectionRegistry
from hovtakt.realtime.schemas import ClientMessage, ControlMessage, ErrorMessage
from hovtakt.schemas import Schema


@dataclass(kw_only=True)
class MessageReader:
    """The receiving side of one socket."""

    websocket: WebSocket
    connection: Connection
    resources: Resources
    registry: ConnectionRegistry
    batchers: Mapping[str, MessageBatcher[Any]]
    _identity: SocketIdentity = field(init=False)

    async def read_messages(self) -> None:
        try:
            async with asyncio.timeout(limits.AUTHENTICATION_TIMEOUT_S):
                text = await self._receive_text()
                await self.registry.listening.wait()
            self._identity = await authenticate_socket(self.resources, text)
            with self.registry.register_connection(self._identity.user_id, self.connection):
                self._send_acknowledgement(ControlMessage(type="authenticated"))
                await self._handle_messages()
        except UnauthorizedError as error:
            self.connection.request_close(CloseCode.UNAUTHORIZED, error.detail)
        except WebSocketException as error:
            self.connection.request_close(CloseCode(error.code), error.reason)
        except TimeoutError:
            self.connection.request_close(CloseCode.TIMEOUT, "no message before the timeout")

    async def _handle_messages(self) -> None:
        rate_limiter = MessageRateLimiter()
        while True:
            token_lifetime_s = self._get_remaining_token_lifetime().total_seconds()
            async with asyncio.timeout(min(limits.IDLE_TIMEOUT_S, token_lifetime_s)):
                text = await self._receive_text()
            if self._get_remaining_token_lifetime() <= timedelta(0):
                raise UnauthorizedError("access token has expired")
            try:
                rate_limiter.count_message(time.monotonic())
                await self._handle_message(text)
            except ValidationError as error:
                self._send_error(_convert_validation_error(error))
            except (InvalidFieldError, RateLimitedError) as error:
                self._send_error(error)

    async def _handle_message(self, text: str) -> None:
        message_type = ClientMessage.model_validate_json(text).type
        if message_type == "ping":
            self._send_acknowledgement(ControlMessage(type="pong"))
        elif message_type == "authenticate":
            await self._renew_identity(text)
        elif message_type in self.batchers:
            await self.batchers[message_type].enqueue_message(self._identity.user_id, text)
        else:
            raise InvalidFieldError("type", f"unknown message type {message_type!r}")

    async def _renew_identity(self, text: str) -> None:
        identity = await authenticate_socket(self.resources, text)
        if identity.user_id != self._identity.user_id:
            raise UnauthorizedError("access token belongs to another user")
        self._identity = identity
        self._send_message(ControlMessage(type="authenticated"))

    async def _receive_text(self) -> str:
        event = await self.websocket.receive()
        if event["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(event["code"])
        text: str | None = event.get("text")
        if text is None:
            raise WebSocketException(CloseCode.UNSUPPORTED_DATA, "message must be a text frame")
        if len(text.encode()) > limits.MAX_MESSAGE_BYTES:
            reason = f"message must be at most {limits.MAX_MESSAGE_BYTES} bytes"
            raise WebSocketException(CloseCode.MESSAGE_TOO_BIG, reason)
        return text

    def _get_remaining_token_lifetime(self) -> timedelta:
        return self._identity.expires_at - self.resources.gateways.clock.get_current_time()

    def _send_acknowledgement(self, message: ControlMessage) -> None:
        self._send_message(message)
        # The server asks for the renewal, because the phone's clock may be wrong.
        if self._get_remaining_token_lifetime() <= limits.TOKEN_RENEWAL_MARGIN:
            self._send_message(ControlMessage(type="tokenExpiring"))

    def _send_error(self, error: InvalidFieldError | RateLimitedError) -> None:
        self._send_message(
            ErrorMessage(code=error.code, message=error.detail, details=error.details)
        )

    def _send_message(self, message: Schema) -> None:
        self.connection.enqueue_text(message.model_dump_json())


def _convert_validation_error(error: ValidationError) -> InvalidFieldError:
    violation = error.errors()[0]
    return InvalidFieldError(".".join(map(str, violation["loc"])) or "message", violation["msg"])
