from functools import partial
from uuid import UUID

from hovtakt.context import Context
from hovtakt.database import lock_id
from hovtakt.errors import ConflictError, ForbiddenError, InvalidFieldError, NotFoundError
from hovtakt.events import notifications, queries
from hovtakt.events.models import Event
from hovtakt.events.rules import is_event_past
from hovtakt.events.schemas import EventDetail, EventInput, EventScope
from hovtakt.events.serializers import serialize_event_detail
from hovtakt.pagination import Page, PageRequest, fetch_page
from hovtakt.users.models import User
from hovtakt.users.queries import USER_NAME_KEYSET
from hovtakt.users.schemas import UserSummary
from hovtakt.users.serializers import serialize_user_summary


class EventClosedError(ConflictError):
    code = "event_closed"


async def list_events(
    context: Context, *, user: User, scope: EventScope, page: PageRequest
) -> Page[EventDetail]:
    return await fetch_page(
        context.db_session,
        queries.select_events(viewer=user, scope=scope, now=context.now),
        keyset=queries.PAST_KEYSET if scope is EventScope.PAST else queries.UPCOMING_KEYSET,
        page=page,
        serialize=partial(serialize_event_detail, context, user.id),
    )


async def get_event(context: Context, *, user: User, event_id: UUID) -> EventDetail:
    statement = queries.select_event_details(user.id).where(Event.id == event_id)
    row = (await context.db_session.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError("event", event_id)
    return serialize_event_detail(context, user.id, *row)


async def list_participants(
    context: Context, *, user: User, event_id: UUID, page: PageRequest
) -> Page[UserSummary]:
    await _require_visible_event(context, user, event_id)
    return await fetch_page(
        context.db_session,
        queries.select_participants(viewer_id=user.id, event_id=event_id),
        keyset=USER_NAME_KEYSET,
        page=page,
        serialize=partial(serialize_user_summary, context),
    )


async def save_event(context: Context, *, user: User, event_id: UUID, body: EventInput) -> None:
    """Create the event with `event_id`, or replace its fields."""
    await lock_id(context.db_session, event_id)
    event = await context.db_session.get(Event, event_id)
    if event is None:
        _validate_future_start(context, body)
        context.db_session.add(
            Event(**dict(body), id=event_id, organizer_id=user.id, created_at=context.now)
        )
        return

    await _require_own_event(context, user, event_id)
    _require_open(context, event)
    if body.start_at != event.start_at:
        _validate_future_start(context, body)
    await notifications.send_change_notification(context, event=event, body=body)
    for field_name, value in body:
        setattr(event, field_name, value)


async def cancel_event(context: Context, *, user: User, event_id: UUID) -> None:
    await lock_id(context.db_session, event_id)
    event = await _require_own_event(context, user, event_id)
    if not event.is_cancelled:
        _require_open(context, event)
        event.is_cancelled = True
        await notifications.send_cancellation_notification(context, event=event)


async def create_signup(context: Context, *, user: User, event_id: UUID) -> None:
    await lock_id(context.db_session, event_id)
    event = await _require_visible_event(context, user, event_id)
    _require_open(context, event)
    await queries.insert_signup(
        context.db_session, event_id=event_id, user_id=user.id, created_at=context.now
    )
    await notifications.send_signup_notification(context, actor=user, event=event)


async def delete_signup(context: Context, *, user: User, event_id: UUID) -> None:
    await lock_id(context.db_session, event_id)
    await queries.delete_signup(context.db_session, event_id=event_id, user_id=user.id)
    await notifications.withdraw_signup_notification(context, event_id=event_id, user_id=user.id)


async def release_events(context: Context, *, organizer_id: UUID) -> None:
    """Clear the organizer of the events that others have signed up for, and delete the rest."""
    db_session = context.db_session
    for event in await queries.list_organized_events(db_session, organizer_id=organizer_id):
        await lock_id(db_session, event.id)
        if set(await queries.list_participant_ids(db_session, event_id=event.id)) - {organizer_id}:
            event.organizer_id = None
        else:
            await db_session.delete(event)
            # A rider who has left the event can still have a notification with its title.
            await notifications.withdraw_event_notifications(context, event_id=event.id)


async def _require_visible_event(context: Context, user: User, event_id: UUID) -> Event:
    event = await queries.find_event(context.db_session, viewer_id=user.id, event_id=event_id)
    if event is None:
        raise NotFoundError("event", event_id)
    return event


async def _require_own_event(context: Context, user: User, event_id: UUID) -> Event:
    event = await _require_visible_event(context, user, event_id)
    if event.organizer_id != user.id:
        raise ForbiddenError(f"only the organizer can change event {event_id}")
    return event


def _require_open(context: Context, event: Event) -> None:
    if event.is_cancelled or is_event_past(event.start_at, context.now):
        raise EventClosedError(f"event {event.id} is cancelled or past")


def _validate_future_start(context: Context, body: EventInput) -> None:
    if body.start_at < context.now:
        raise InvalidFieldError("startAt", f"must be in the future, got {body.start_at}")
