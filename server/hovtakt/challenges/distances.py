"""Which kilometres count for a rider, as SQL. No total is stored, so none can go stale."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, exists, func, or_, select
from sqlalchemy.orm import aliased

from hovtakt.challenges.models import ChallengeEntry
from hovtakt.horses.access import select_member_horse_ids
from hovtakt.sessions.access import is_session_visible
from hovtakt.sessions.limits import MAX_DURATION_S
from hovtakt.sessions.models import SessionSource, TrainingSession
from hovtakt.users.access import is_user_visible

_SECOND = timedelta(seconds=1)

OtherSession = aliased(TrainingSession, name="other_session")

# True if `TrainingSession` and `OtherSession` are GPS rides that overlap in time.
ARE_RIDES_OVERLAPPING = and_(
    TrainingSession.source == SessionSource.GPS,
    OtherSession.source == SessionSource.GPS,
    OtherSession.started_at < TrainingSession.started_at + TrainingSession.duration_s * _SECOND,
    TrainingSession.started_at < OtherSession.started_at + OtherSession.duration_s * _SECOND,
    # Implied by the line above. It bounds the index scan.
    OtherSession.started_at > TrainingSession.started_at - MAX_DURATION_S * _SECOND,
)


def has_own_overlapping_ride(user_id: SQLColumnExpression[UUID] | UUID) -> ColumnElement[bool]:
    """True if `user_id` recorded the same ride as `TrainingSession` on their own phone."""
    return (
        exists()
        .where(OtherSession.rider_id == user_id, ARE_RIDES_OVERLAPPING)
        .correlate_except(OtherSession)
    )


_IS_COUNTED_ENTRY = and_(
    ChallengeEntry.session_id == TrainingSession.id,
    ~has_own_overlapping_ride(ChallengeEntry.user_id),
)


def sum_rider_distance(
    user_id: SQLColumnExpression[UUID] | UUID,
    start_date: SQLColumnExpression[date],
    end_date: SQLColumnExpression[date],
) -> ColumnElement[int]:
    """Sum the metres of a rider's own sessions and confirmed tags between two dates, inclusive."""
    total = select(func.coalesce(func.sum(TrainingSession.distance_m), 0)).where(
        TrainingSession.local_date.between(start_date, end_date)
    )
    own_total = total.where(TrainingSession.rider_id == user_id)
    tagged_total = total.where(ChallengeEntry.user_id == user_id, _IS_COUNTED_ENTRY)
    return own_total.scalar_subquery() + tagged_total.scalar_subquery()


def select_companion_rides(*, viewer_id: UUID, horse_id: UUID) -> Select[UUID, date, int]:
    """Select `id`, `local_date` and `distance_m` of the sessions confirmed for `horse_id`.

    The horse's members get sessions that are hidden from them too, so add no other column.
    """
    return (
        select(TrainingSession.id, TrainingSession.local_date, TrainingSession.distance_m)
        .distinct()
        .where(
            ChallengeEntry.horse_id == horse_id,
            _IS_COUNTED_ENTRY,
            TrainingSession.horse_id.is_distinct_from(horse_id),
            is_user_visible(ChallengeEntry.user_id, viewer_id),
            or_(
                ChallengeEntry.horse_id.in_(select_member_horse_ids(viewer_id)),
                is_session_visible(viewer_id),
            ),
        )
    )
