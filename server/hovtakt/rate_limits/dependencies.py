from typing import Annotated

from fastapi import Depends, Request


async def _get_client_ip(request: Request) -> str:
    """Uvicorn takes it from X-Forwarded-For when the peer is in FORWARDED_ALLOW_IPS."""
    return request.client.host if request.client else "unknown"


ClientIp = Annotated[str, Depends(_get_client_ip)]
