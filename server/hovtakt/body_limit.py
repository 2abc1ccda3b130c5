from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from hovtakt.errors import PayloadTooLargeError

DEFAULT_MAX_BODY_BYTES = 5 * 1024 * 1024
MAX_BODY_BYTES_BY_PATH = {"/media": 20 * 1024 * 1024}


class BodyLimitMiddleware:
    """Stops reading a request body at its limit.

    FastAPI's `max_body_size` answers in plain text, without an error code or the limit.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        path = scope["path"].removeprefix(scope.get("root_path", ""))
        max_bytes = MAX_BODY_BYTES_BY_PATH.get(path, DEFAULT_MAX_BODY_BYTES)
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            _check_size(declared_bytes, max_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            _check_size(received_bytes, max_bytes)
            return message

        await self.app(scope, receive_within_limit, send)


def _check_size(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        raise PayloadTooLargeError(
            f"request body must be at most {max_bytes} bytes", details={"maxBytes": max_bytes}
        )
