from typing import Literal

from fastapi import APIRouter, Request

from hovtakt.health.service import require_readiness
from hovtakt.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health() -> Health:
    return Health(status="ok")


# For the load balancer, so it is no part of the app's API.
@router.get("/ready", include_in_schema=False)
async def get_readiness(request: Request) -> Health:
    await require_readiness(request.app.state.resources, request.app.state.socket_server.registry)
    return Health(status="ok")
