from datetime import date
from uuid import UUID

from pydantic import Field

from hovtakt.schemas import Schema


class WeekTotals(Schema):
    week_start: date
    iso_year: int
    iso_week: int
    session_count: int
    distance_m: int
    duration_s: int
    class_program_count: int
    session_ids: list[UUID] = Field(description="Lets the app add unsent sessions exactly once.")


class WeeklyStatistics(Schema):
    """Consecutive weeks, oldest first. The last is the caller's current week."""

    weeks: list[WeekTotals]
