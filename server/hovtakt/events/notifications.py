from uuid import UUID, uuid4

from hovtakt.context import Context
from hovtakt.events.models import Event
from hovtakt.events.queries import list_participant_ids
from hovtakt.events.schemas import EventInput
from hovtakt.notifications.kinds import NotificationCategory, NotificationKind, NotificationText
from hovtakt.notifications.sending import send_notification, withdraw_notifications
from hovtakt.users.models import User


def _build_kind(*, sv_body: str, en_body: str) -> NotificationKind:
    return NotificationKind(
        category=NotificationCategory.EVENTS,
        url="hovtakt://events/{event_id}",
        sv=NotificationText(title="{title}", body=sv_body),
        en=NotificationText(title="{title}", body=en_body),
    )


_SIGNED_UP = _build_kind(sv_body="{actor} har anmält sig.", en_body="{actor} has signed up.")
_CANCELLED = _build_kind(sv_body="Eventet är inställt.", en_body="The event is cancelled.")

# Keyed by whether the start and whether the location changed.
_CHANGE_KINDS = {
    (True, True): _build_kind(
        sv_body="Tiden och platsen har ändrats.", en_body="The time and location have changed."
    ),
    (True, False): _build_kind(sv_body="Tiden har ändrats.", en_body="The time has changed."),
    (False, True): _build_kind(sv_body="Platsen har ändrats.", en_body="The location has changed."),
    (False, False): _build_kind(
        sv_body="Informationen har uppdaterats.", en_body="The details have been updated."
    ),
}


async def send_change_notification(context: Context, *, event: Event, body: EventInput) -> None:
    """Tell the participants how `body` differs from the stored `event`, if it does."""
    if all(getattr(event, field_name) == value for field_name, value in body):
        return
    has_new_location = (body.location, body.lat, body.lng) != (event.location, event.lat, event.lng)
    kind = _CHANGE_KINDS[body.start_at != event.start_at, has_new_location]
    await _notify_participants(context, event=event, kind=kind)


async def send_cancellation_notification(context: Context, *, event: Event) -> None:
    await _notify_participants(context, event=event, kind=_CANCELLED)


async def send_signup_notification(context: Context, *, actor: User, event: Event) -> None:
    if event.organizer_id:
        await send_notification(
            context,
            kind=_SIGNED_UP,
            user_ids=[event.organizer_id],
            key=_build_signup_key(event.id, actor.id),
            params={"event_id": event.id, "title": event.title},
            actor=actor,
        )


async def withdraw_signup_notification(context: Context, *, event_id: UUID, user_id: UUID) -> None:
    await withdraw_notifications(context, key=_build_signup_key(event_id, user_id))


async def withdraw_event_notifications(context: Context, *, event_id: UUID) -> None:
    await withdraw_notifications(context, key=_build_event_key(event_id))


def _build_event_key(event_id: UUID) -> str:
    return f"event:{event_id}"


def _build_signup_key(event_id: UUID, user_id: UUID) -> str:
    return f"{_build_event_key(event_id)}:signup:{user_id}"


async def _notify_participants(context: Context, *, event: Event, kind: NotificationKind) -> None:
    """Sent without an actor, so that a block or a deleted account cannot hide a cancellation."""
    participant_ids = await list_participant_ids(context.db_session, event_id=event.id)
    await send_notification(
        context,
        kind=kind,
        user_ids=[user_id for user_id in participant_ids if user_id != event.organizer_id],
        key=f"{_build_event_key(event.id)}:change:{uuid4()}",
        params={"event_id": event.id, "title": event.title},
    )
