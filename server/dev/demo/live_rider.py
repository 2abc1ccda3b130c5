"""A demo rider who shares a ride with the demo login for as long as the server runs."""

import asyncio
import math
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from fastapi import APIRouter, FastAPI

from dev.demo.riders import DEMO_EMAIL
from dev.demo.stables import STABLES
from hovtakt.context import Context, Resources
from hovtakt.geometry import move_coordinate
from hovtakt.live_shares.positions import handle_positions
from hovtakt.live_shares.schemas import LiveShareUpdate, RiderPositionMessage
from hovtakt.live_shares.service import set_live_share
from hovtakt.realtime.batching import ReceivedMessage
from hovtakt.users.queries import find_user_by_email

RIDER_EMAIL = "maja@example.com"
SESSION_ID = UUID("11fe0000-0000-4000-8000-000000000001")
LAP_DURATION_S = 1800
LOOP_RADIUS_M = 750
SPEED_MS = 3


def _simulate_position(context: Context) -> RiderPositionMessage:
    epoch_s = context.now.timestamp()
    duration_s = epoch_s % LAP_DURATION_S
    bearing_rad = math.tau * duration_s / LAP_DURATION_S
    radius_m = LOOP_RADIUS_M + 90 * math.sin(5 * bearing_rad) + 20 * math.sin(23 * bearing_rad)
    lat, lng = move_coordinate(
        STABLES["asgarden"].coordinate, distance_m=radius_m, bearing_rad=bearing_rad
    )
    return RiderPositionMessage(
        session_id=SESSION_ID,
        lat=lat,
        lng=lng,
        t=int(epoch_s * 1000),
        distance_m=int(duration_s * SPEED_MS),
        duration_s=int(duration_s),
    )


async def _publish_positions(resources: Resources) -> None:
    async with resources.open_context() as context:
        rider = await find_user_by_email(context.db_session, email=RIDER_EMAIL)
        viewer = await find_user_by_email(context.db_session, email=DEMO_EMAIL)
        # Either account may have been deleted through the app.
        if rider is None or viewer is None:
            return
        body = LiveShareUpdate(revision=1, viewer_ids=[viewer.id])
        await set_live_share(context, user=rider, session_id=SESSION_ID, body=body)
    while True:
        async with resources.open_context() as context:
            message = _simulate_position(context)
            await handle_positions(context, [ReceivedMessage(sender_id=rider.id, message=message)])
        await asyncio.sleep(1)


@asynccontextmanager
async def _run_live_rider(app: FastAPI) -> AsyncIterator[None]:
    task = asyncio.create_task(_publish_positions(app.state.resources))
    yield
    task.cancel()
    await asyncio.wait([task])


# Including a router adds its lifespan to the app's.
live_rider_router = APIRouter(lifespan=_run_live_rider)
