from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import Select, delete, exists, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hovtakt.challenges.distances import are_rides_overlapping, has_own_overlapping_ride
from hovtakt.challenges.models import ChallengeEntry
from hovtakt.challenges.queries import DATE_CURSOR
from hovtakt.notifications.models import Notification
from hovtakt.pagination import Keyset
from hovtakt.sessions.access import is_session_visible
from hovtakt.sessions.models import SessionCompanion, TrainingSession
from hovtakt.users.access import is_user_visible
from hovtakt.users.models import User
from hovtakt.users.queries import USER_SUMMARY_OPTIONS

# By date, because a cursor with the start time would reveal it.
TAG_KEYSET = Keyset(
    columns=(TrainingSession.local_date, TrainingSession.id),
    cursor_type=DATE_CURSOR,
    is_descending=True,
)


def select_pending_tags(user_id: UUID) -> Select[UUID, User, date, int]:
    """Select the unanswered tags whose kilometres the user has not already counted."""
    is_confirmed = exists().where(
        ChallengeEntry.user_id == user_id,
        or_(
            ChallengeEntry.session_id == TrainingSession.id,
            # Several riders in a group may each record the ride and tag the same companion.
            are_rides_overlapping(TrainingSession, ChallengeEntry),
        ),
    )
    return (
        select(TrainingSession.id, User, TrainingSession.local_date, TrainingSession.distance_m)
        .join(TrainingSession.companions)
        .join(TrainingSession.rider)
        .where(
            SessionCompanion.user_id == user_id,
            TrainingSession.distance_m > 0,
            is_user_visible(TrainingSession.rider_id, user_id),
            ~is_confirmed,
            ~has_own_overlapping_ride(user_id, TrainingSession),
        )
        .options(*USER_SUMMARY_OPTIONS)
    )


async def find_tagged_session(
    db_session: AsyncSession, *, session_id: UUID, user_id: UUID
) -> TrainingSession | None:
    return await db_session.scalar(
        select(TrainingSession)
        .join(TrainingSession.companions)
        .where(
            TrainingSession.id == session_id,
            SessionCompanion.user_id == user_id,
            is_user_visible(TrainingSession.rider_id, user_id),
        )
    )


async def upsert_entry(
    db_session: AsyncSession, *, training_session: TrainingSession, user_id: UUID, horse_id: UUID
) -> None:
    await db_session.execute(
        insert(ChallengeEntry)
        .values(
            session_id=training_session.id,
            user_id=user_id,
            horse_id=horse_id,
            local_date=training_session.local_date,
            distance_m=training_session.distance_m,
            source=training_session.source,
            started_at=training_session.started_at,
            duration_s=training_session.duration_s,
        )
        .on_conflict_do_update(
            index_elements=[ChallengeEntry.session_id, ChallengeEntry.user_id],
            set_={"horse_id": horse_id},
        )
    )


async def delete_overlapping_entries(
    db_session: AsyncSession, *, session_id: UUID, user_id: UUID
) -> None:
    await db_session.execute(
        delete(ChallengeEntry).where(
            ChallengeEntry.user_id == user_id,
            TrainingSession.id == session_id,
            are_rides_overlapping(TrainingSession, ChallengeEntry),
        )
    )


async def can_view_session(db_session: AsyncSession, *, session_id: UUID, user_id: UUID) -> bool:
    statement = select(TrainingSession.id).filter_by(id=session_id)
    return await db_session.scalar(statement.where(is_session_visible(user_id))) is not None


async def delete_tag(db_session: AsyncSession, *, session_id: UUID, user_id: UUID) -> None:
    await db_session.execute(
        delete(SessionCompanion).filter_by(session_id=session_id, user_id=user_id)
    )


async def list_recipient_ids(db_session: AsyncSession, *, key: str) -> Sequence[UUID]:
    return (await db_session.scalars(select(Notification.user_id).filter_by(key=key))).all()
