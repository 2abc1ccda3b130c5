from pydantic import Field

from hovtakt.horses.schemas import HorseSummary
from hovtakt.schemas import Schema
from hovtakt.sessions.sections import Gait
from hovtakt.users.schemas import UserSummary


class GaitTotal(Schema):
    gait: Gait
    duration_s: int


class RiderTotals(Schema):
    session_count: int
    distance_m: int
    duration_s: int
    gaits: list[GaitTotal] = Field(description="The gaits that have measured time.")


class RiderTotalsByPeriod(Schema):
    """Of the sessions that the caller may see. Periods follow the caller's current date."""

    month: RiderTotals
    year: RiderTotals
    all_time: RiderTotals


class RiderProfile(UserSummary):
    follower_count: int
    following_count: int = Field(description="Followed riders and horses.")
    is_follower: bool = Field(description="Whether this rider follows the caller.")
    totals: RiderTotalsByPeriod
    horses: list[HorseSummary]


class HorseListing(HorseSummary):
    owner_name: str | None
