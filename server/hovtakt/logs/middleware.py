import logging
from http import HTTPStatus
from time import perf_counter

from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger("hovtakt.requests")


class RequestLogMiddleware:
    """Logs the route template of each request, never its URL, headers, body or client address."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        # The response to an unhandled exception is sent outside this middleware.
        status: int = HTTPStatus.INTERNAL_SERVER_ERROR
        start_s = perf_counter()

        async def record_status(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, record_status)
        finally:
            fields = {
                "method": scope["method"],
                "route": scope["route"].path if "route" in scope else None,
                "status": status,
                "durationMs": round((perf_counter() - start_s) * 1000, 1),
            }
            logger.info("Request finished", extra=fields)
