from datetime import datetime
from enum import StrEnum
from uuid import UUID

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


class EventSummary(Schema):
    id: UUID
    kind: EventKind
    title: str
    start_at: datetime
    location: str
    is_cancelled: bool


class EventDetail(EventSummary):
    description: str
    organizer: UserSummary | None
    participant_count: int
    is_organizer: bool
    is_signed_up: bool
    is_past: bool
