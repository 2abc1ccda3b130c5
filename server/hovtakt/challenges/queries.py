from collections.abc import Collection, Sequence
from dataclasses import replace
from datetime import date, datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import (
    ColumnElement,
    Date,
    Row,
    Select,
    and_,
    bindparam,
    delete,
    exists,
    func,
    or_,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from hovtakt.challenges.distances import sum_rider_distance
from hovtakt.challenges.models import Challenge, ChallengeParticipant
from hovtakt.challenges.schemas import ChallengeScope
from hovtakt.database import lock_id
from hovtakt.pagination import Keyset
from hovtakt.schemas import CalendarDate
from hovtakt.stables.models import Stable
from hovtakt.users.access import is_user_visible
from hovtakt.users.models import User
from hovtakt.users.queries import USER_SUMMARY_OPTIONS

DATE_CURSOR = TypeAdapter(tuple[CalendarDate, UUID])
CURRENT_KEYSET = Keyset(columns=(Challenge.end_date, Challenge.id), cursor_type=DATE_CURSOR)
ENDED_KEYSET = replace(CURRENT_KEYSET, is_descending=True)

DetailSelect = Select[Challenge, User, int, bool, int]
ParticipantRow = Row[UUID, UUID | None, int, bool]

_IS_ACTIVE_PARTICIPANT = ChallengeParticipant.user_id.not_in(
    select(User.id).where(User.deleted_at.is_not(None)).correlate(None)
)
_HAS_OTHER_PARTICIPANTS = exists().where(
    ChallengeParticipant.challenge_id == Challenge.id,
    ChallengeParticipant.user_id != Challenge.organizer_id,
)
_PARTICIPANT_COUNT = (
    select(func.count())
    .where(ChallengeParticipant.challenge_id == Challenge.id, _IS_ACTIVE_PARTICIPANT)
    .scalar_subquery()
)
_PARTICIPANT_DISTANCE = sum_rider_distance(
    ChallengeParticipant.user_id,
    bindparam("start_date", type_=Date),
    bindparam("end_date", type_=Date),
)


def _is_joined(user_id: UUID) -> ColumnElement[bool]:
    return Challenge.id.in_(
        select(ChallengeParticipant.challenge_id).filter_by(user_id=user_id).correlate(None)
    )


def _is_challenge_visible(viewer_id: UUID) -> ColumnElement[bool]:
    return or_(
        Challenge.organizer_id.is_(None),
        is_user_visible(Challenge.organizer_id, viewer_id),
        _is_joined(viewer_id),
    )


def select_challenge_details(viewer_id: UUID) -> DetailSelect:
    """Select the visible challenges, as arguments of `serialize_challenge_detail`."""
    own_distance = sum_rider_distance(viewer_id, Challenge.start_date, Challenge.end_date)
    is_visible_organizer = and_(
        User.id == Challenge.organizer_id, is_user_visible(User.id, viewer_id)
    )
    return (
        select(Challenge, User, _PARTICIPANT_COUNT, _is_joined(viewer_id), own_distance)
        .outerjoin(User, is_visible_organizer)
        .where(_is_challenge_visible(viewer_id))
        .options(selectinload(Challenge.clubs), *USER_SUMMARY_OPTIONS)
    )


def select_challenges(*, viewer: User, scope: ChallengeScope, today: date) -> DetailSelect:
    has_ended = Challenge.end_date < today
    is_own = or_(Challenge.organizer_id.is_not_distinct_from(viewer.id), _is_joined(viewer.id))
    is_admitted = or_(~Challenge.clubs.any(), Challenge.clubs.any(Stable.id == viewer.stable_id))
    conditions = {
        ChallengeScope.OWN: ~has_ended & is_own,
        ChallengeScope.ENDED: has_ended & is_own,
        ChallengeScope.OPEN: ~has_ended & ~is_own & is_admitted,
    }
    return select_challenge_details(viewer.id).where(conditions[scope])


async def find_challenge(
    db_session: AsyncSession, *, viewer_id: UUID, challenge_id: UUID
) -> Challenge | None:
    return await db_session.scalar(
        select(Challenge)
        .where(Challenge.id == challenge_id, _is_challenge_visible(viewer_id))
        .options(selectinload(Challenge.clubs))
    )


async def has_other_participants(db_session: AsyncSession, *, challenge_id: UUID) -> bool:
    """Tell whether anyone but the organizer has joined."""
    statement = select(Challenge.id).where(Challenge.id == challenge_id, _HAS_OTHER_PARTICIPANTS)
    return await db_session.scalar(statement) is not None


async def list_participant_distances(
    db_session: AsyncSession, *, viewer_id: UUID, challenge: Challenge
) -> Sequence[ParticipantRow]:
    """List user id, stable id, metres and visibility of every participant, longest first."""
    distance = _PARTICIPANT_DISTANCE.label("distance_m")
    result = await db_session.execute(
        select(
            ChallengeParticipant.user_id,
            ChallengeParticipant.stable_id,
            distance,
            is_user_visible(ChallengeParticipant.user_id, viewer_id),
        )
        .where(ChallengeParticipant.challenge_id == challenge.id, _IS_ACTIVE_PARTICIPANT)
        .order_by(distance.desc(), ChallengeParticipant.created_at, ChallengeParticipant.user_id),
        {"start_date": challenge.start_date, "end_date": challenge.end_date},
    )
    return result.all()


async def list_riders(db_session: AsyncSession, *, user_ids: Collection[UUID]) -> list[User]:
    statement = select(User).where(User.id.in_(user_ids)).options(*USER_SUMMARY_OPTIONS)
    return list(await db_session.scalars(statement))


async def list_stables(db_session: AsyncSession, *, stable_ids: Collection[UUID]) -> list[Stable]:
    return list(await db_session.scalars(select(Stable).where(Stable.id.in_(stable_ids))))


async def insert_participant(
    db_session: AsyncSession, *, challenge_id: UUID, user: User, created_at: datetime
) -> None:
    await db_session.execute(
        insert(ChallengeParticipant)
        .values(
            challenge_id=challenge_id,
            user_id=user.id,
            stable_id=user.stable_id,
            created_at=created_at,
        )
        .on_conflict_do_nothing()
    )


async def delete_participant(
    db_session: AsyncSession, *, challenge_id: UUID, user_id: UUID
) -> None:
    await db_session.execute(
        delete(ChallengeParticipant).filter_by(challenge_id=challenge_id, user_id=user_id)
    )


async def release_challenges(db_session: AsyncSession, *, organizer_id: UUID) -> None:
    """Clear the organizer of the challenges that others have joined, and delete the rest."""
    is_organized = Challenge.organizer_id == organizer_id
    # Without the locks, a rider who joins concurrently would be deleted with the challenge.
    for challenge_id in await db_session.scalars(select(Challenge.id).where(is_organized)):
        await lock_id(db_session, challenge_id)
    await db_session.execute(delete(Challenge).where(is_organized, ~_HAS_OTHER_PARTICIPANTS))
    await db_session.execute(update(Challenge).where(is_organized).values(organizer_id=None))
