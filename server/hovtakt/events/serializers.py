from uuid import UUID

from hovtakt.context import Context
from hovtakt.events.models import Event
from hovtakt.events.rules import is_event_past
from hovtakt.events.schemas import EventDetail, EventSummary
from hovtakt.users.models import User
from hovtakt.users.serializers import serialize_user_summary


def serialize_event_summary(event: Event) -> EventSummary:
    return EventSummary.model_validate(event, from_attributes=True)


def serialize_event_detail(
    context: Context,
    viewer_id: UUID,
    event: Event,
    organizer: User | None,
    participant_count: int,
    is_signed_up: bool,
) -> EventDetail:
    return EventDetail(
        **dict(serialize_event_summary(event)),
        description=event.description,
        lat=event.lat,
        lng=event.lng,
        organizer=serialize_user_summary(context, organizer) if organizer else None,
        participant_count=participant_count,
        is_organizer=event.organizer_id == viewer_id,
        is_signed_up=is_signed_up,
        is_past=is_event_past(event.start_at, context.now),
    )
