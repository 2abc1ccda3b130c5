from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, and_, delete, false, func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hovtakt.events.access import is_event_visible, is_signed_up
from hovtakt.events.models import Event, EventSignup
from hovtakt.events.rules import ASSUMED_DURATION
from hovtakt.events.schemas import EventScope
from hovtakt.pagination import TIMESTAMP_CURSOR, Keyset
from hovtakt.users.access import is_user_visible
from hovtakt.users.models import User
from hovtakt.users.queries import USER_SUMMARY_OPTIONS, select_user_summaries

UPCOMING_KEYSET = Keyset(columns=(Event.start_at, Event.id), cursor_type=TIMESTAMP_CURSOR)
PAST_KEYSET = replace(UPCOMING_KEYSET, is_descending=True)

DetailSelect = Select[Event, User, int, bool]


def select_event_details(viewer_id: UUID) -> DetailSelect:
    """Select the events that the viewer may see, as arguments of `serialize_event_detail`."""
    participant_count = (
        select(func.count())
        .where(EventSignup.event_id == Event.id, is_user_visible(EventSignup.user_id, viewer_id))
        .scalar_subquery()
    )
    return (
        select(Event, User, participant_count, is_signed_up(viewer_id))
        .outerjoin(User, and_(User.id == Event.organizer_id, is_user_visible(User.id, viewer_id)))
        .where(is_event_visible(viewer_id))
        .options(*USER_SUMMARY_OPTIONS)
    )


def select_events(*, viewer: User, scope: EventScope, now: datetime) -> DetailSelect:
    is_upcoming = Event.start_at >= now - ASSUMED_DURATION
    is_own = or_(Event.organizer_id == viewer.id, is_signed_up(viewer.id))
    is_from_stable = User.stable_id == viewer.stable_id if viewer.stable_id else false()
    conditions = {
        EventScope.UPCOMING: is_upcoming,
        EventScope.STABLE: is_upcoming & is_from_stable,
        EventScope.OWN: is_upcoming & is_own,
        EventScope.PAST: ~is_upcoming & is_own,
    }
    return select_event_details(viewer.id).where(conditions[scope])


def select_participants(*, viewer_id: UUID, event_id: UUID) -> Select[User]:
    return (
        select_user_summaries(viewer_id)
        .join(EventSignup, EventSignup.user_id == User.id)
        .where(EventSignup.event_id == event_id)
    )


async def find_event(db_session: AsyncSession, *, viewer_id: UUID, event_id: UUID) -> Event | None:
    return await db_session.scalar(
        select(Event).where(Event.id == event_id, is_event_visible(viewer_id))
    )


async def list_participant_ids(db_session: AsyncSession, *, event_id: UUID) -> Sequence[UUID]:
    statement = select(EventSignup.user_id).where(EventSignup.event_id == event_id)
    return (await db_session.scalars(statement)).all()


async def insert_signup(
    db_session: AsyncSession, *, event_id: UUID, user_id: UUID, created_at: datetime
) -> None:
    await db_session.execute(
        insert(EventSignup)
        .values(event_id=event_id, user_id=user_id, created_at=created_at)
        .on_conflict_do_nothing()
    )


async def delete_signup(db_session: AsyncSession, *, event_id: UUID, user_id: UUID) -> None:
    await db_session.execute(delete(EventSignup).filter_by(event_id=event_id, user_id=user_id))


async def list_organized_events(db_session: AsyncSession, *, organizer_id: UUID) -> Sequence[Event]:
    return (await db_session.scalars(select(Event).filter_by(organizer_id=organizer_id))).all()
