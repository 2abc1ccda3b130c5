from datetime import date
from uuid import UUID

from pydantic import Field

from hovtakt.schemas import Schema
from hovtakt.sessions.sections import Gait


class DayTotals(Schema):
    local_date: date
    session_ids: list[UUID]
    distance_m: int = Field(description="Includes rides confirmed for the horse by a companion.")
    duration_s: int
    gait_durations_s: dict[Gait, int] = Field(description="Only the gaits that were ridden.")
    tolt_distance_m: int


class HorseProgress(Schema):
    days: list[DayTotals] = Field(description="The days with training, oldest first.")
    first_session_date: date | None = Field(
        description="The date of the earliest session that the caller may see, in any period."
    )
