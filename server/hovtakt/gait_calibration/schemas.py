from uuid import UUID

from hovtakt.schemas import Schema
from hovtakt.sessions.sections import Gait


class GaitSample(Schema):
    gait: Gait
    guessed_gait: Gait
    user_corrected: bool
    avg_speed_ms: float
    duration_s: int


class CorrectedRide(Schema):
    session_id: UUID
    sections: list[GaitSample]


class CorrectedRideList(Schema):
    """Newest first."""

    items: list[CorrectedRide]
