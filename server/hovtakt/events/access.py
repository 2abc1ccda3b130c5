from uuid import UUID

from sqlalchemy import ColumnElement, or_, select

from hovtakt.events.models import Event, EventSignup
from hovtakt.users.access import is_user_visible


def is_signed_up(user_id: UUID) -> ColumnElement[bool]:
    return Event.id.in_(
        select(EventSignup.event_id).where(EventSignup.user_id == user_id).correlate(None)
    )


def is_event_visible(viewer_id: UUID) -> ColumnElement[bool]:
    """True unless the organizer is hidden from a viewer who has not signed up for the `Event`."""
    return or_(
        Event.organizer_id.is_(None),
        is_user_visible(Event.organizer_id, viewer_id),
        is_signed_up(viewer_id),
    )
