from datetime import date

from hovtakt.schemas import Schema


class WeekTotals(Schema):
    week_start: date
    iso_year: int
    iso_week: int
    session_count: int
    distance_m: int
    duration_s: int
    class_program_count: int


class WeeklyStatistics(Schema):
    """Consecutive weeks, oldest first. The last is the caller's current week."""

    weeks: list[WeekTotals]
