from datetime import datetime
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import model_validator

from hovtakt.coordinates import Latitude, Longitude
from hovtakt.events.models import EventKind
from hovtakt.schemas import LongText, Name, RequestSchema, Schema, Timestamp
from hovtakt.users.schemas import UserSummary


class EventScope(StrEnum):
    UPCOMING = "upcoming"
    # Upcoming, and organized by a member of the caller's stable.
    STABLE = "stable"
    # OWN (upcoming) and PAST hold the events that the caller organizes or has signed up for.
    OWN = "own"
    PAST = "past"


class EventInput(RequestSchema):
    kind: EventKind
    title: Name
    description: LongText = ""
    start_at: Timestamp
    location: Name
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def validate_coordinate(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be set together")
        return self


class EventSummary(Schema):
    id: UUID
    kind: EventKind
    title: str
    start_at: datetime
    location: str
    is_cancelled: bool


class EventDetail(EventSummary):
    description: str
    lat: float | None
    lng: float | None
    organizer: UserSummary | None
    participant_count: int
    is_organizer: bool
    is_signed_up: bool
    is_past: bool
