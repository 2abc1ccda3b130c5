from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from hovtakt.coordinates import Latitude, Longitude
from hovtakt.live_shares.limits import MAX_VIEWER_COUNT
from hovtakt.schemas import RequestSchema, Schema
from hovtakt.sessions.limits import RidingTime
from hovtakt.users.schemas import UserSummary

MAX_AGE_MS = 7 * 86_400_000

# The upper bound is JavaScript's Number.MAX_SAFE_INTEGER.
SafeInteger = Annotated[int, Field(ge=0, le=2**53 - 1)]


class LiveEndReason(StrEnum):
    RIDE_ENDED = "rideEnded"
    # The ride may go on.
    STOPPED = "stopped"


class LiveShareUpdate(RequestSchema):
    revision: SafeInteger
    viewer_ids: list[UUID] = Field(min_length=1, max_length=MAX_VIEWER_COUNT)


class LiveShareEnd(RequestSchema):
    revision: SafeInteger
    reason: LiveEndReason


class ReportedPosition(Schema):
    """`t` is epoch ms on the phone's clock, which may be wrong, so `ageMs` dates the fix."""

    lat: Latitude
    lng: Longitude
    t: SafeInteger
    age_ms: int = Field(default=0, ge=0, le=MAX_AGE_MS)
    is_paused: bool = False
    standstill_s: SafeInteger = 0
    distance_m: SafeInteger = 0
    duration_s: RidingTime = 0


class LivePosition(ReportedPosition):
    is_stationary: bool


class LiveShareSummary(Schema):
    session_id: UUID
    rider: UserSummary
    started_at: datetime
    alert: Literal["standstill", "silence"] | None


class LiveShareList(Schema):
    items: list[LiveShareSummary]


class LiveShareDetail(LiveShareSummary):
    """`silenceMs` is the time since the last message of the rider's phone."""

    position: LivePosition | None
    silence_ms: int
    end_reason: LiveEndReason | None


class LiveViewerList(Schema):
    viewer_ids: list[UUID]


class RiderPositionMessage(ReportedPosition):
    session_id: UUID


class WatchingMessage(Schema):
    session_id: UUID


class ViewerPositionMessage(LivePosition):
    type: Literal["position"] = "position"
    session_id: UUID


class PositionAckMessage(LiveViewerList):
    """`watcherIds` are the viewers who have the Live view open."""

    type: Literal["positionAck"] = "positionAck"
    session_id: UUID
    watcher_ids: list[UUID]


class EndedMessage(Schema):
    type: Literal["ended"] = "ended"
    session_id: UUID
    reason: LiveEndReason
