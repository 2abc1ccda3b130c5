from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from hovtakt.schemas import CalendarDate, LongText, Name, RequestSchema, Schema, remove_duplicates
from hovtakt.stables.schemas import StableSummary
from hovtakt.users.schemas import UserSummary

MAX_CLUB_COUNT = 30
MAX_GOAL_KM = 1_000_000


class ChallengeScope(StrEnum):
    # OWN (not ended) and ENDED hold the challenges that the caller organizes or has joined.
    OWN = "own"
    ENDED = "ended"
    # The other challenges that the caller can join.
    OPEN = "open"


class ChallengeInput(RequestSchema):
    title: Name
    description: LongText = ""
    start_date: CalendarDate
    end_date: CalendarDate
    goal_km: Annotated[int, Field(ge=1, le=MAX_GOAL_KM)] | None = None
    club_ids: Annotated[
        list[UUID], Field(max_length=MAX_CLUB_COUNT), AfterValidator(remove_duplicates)
    ] = Field(default_factory=list)


class ChallengeDetail(Schema):
    id: UUID
    title: str
    description: str
    start_date: date
    end_date: date
    goal_km: int | None
    clubs: list[StableSummary]
    organizer: UserSummary | None
    participant_count: int
    is_organizer: bool
    is_joined: bool
    can_join: bool
    own_distance_m: int = Field(description="What the caller adds, or would add by joining")


class RiderStanding(Schema):
    rank: int
    distance_m: int
    rider: UserSummary = Field(description="`stable` is the one that the rider had on joining")


class ClubStanding(Schema):
    rank: int
    distance_m: int
    club: StableSummary
    rider_count: int


class Leaderboard(Schema):
    """Each list holds the first 100, followed by the caller's own row if it is further down."""

    total_distance_m: int
    riders: list[RiderStanding]
    clubs: list[ClubStanding]


class EntryInput(RequestSchema):
    session_id: UUID
    horse_id: UUID


class PendingTag(Schema):
    """All that a companion learns of a session that is hidden from them."""

    session_id: UUID
    rider: UserSummary
    local_date: date
    distance_m: int
