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

_OwnSession = aliased(TrainingSession, name="own_session")

Ride = type[TrainingSession] | type[ChallengeEntry]


def are_rides_overlapping(ride: Ride, other: Ride) -> ColumnElement[bool]:
    """True if both were recorded with GPS and overlap in time."""
    return and_(
        ride.source == SessionSource.GPS,
        other.source == SessionSource.GPS,
        other.started_at < ride.started_at + ride.duration_s * _SECOND,
        ride.started_at < other.started_at + other.duration_s * _SECOND,
        # Implied by the line above. It bounds an index scan of `other`.
        other.started_at > ride.started_at - MAX_DURATION_S * _SECOND,
    )


def has_own_overlapping_ride(
    user_id: SQLColumnExpression[UUID] | UUID, ride: Ride
) -> ColumnElement[bool]:
    """True if `user_id` recorded `ride` on their own phone too."""
    return (
        exists()
        .where(_OwnSession.rider_id == user_id, are_rides_overlapping(ride, _OwnSession))
        .correlate_except(_OwnSession)
    )


_IS_COUNTED_ENTRY = ~has_own_overlapping_ride(ChallengeEntry.user_id, ChallengeEntry)


def sum_rider_distance(
    user_id: SQLColumnExpression[UUID] | UUID,
    start_date: SQLColumnExpression[date],
    end_date: SQLColumnExpression[date],
) -> ColumnElement[int]:
    """Sum the metres of a rider's own sessions and confirmed tags between two dates, inclusive."""

    def sum_distance(ride: Ride, *conditions: ColumnElement[bool]) -> ColumnElement[int]:
        return (
            select(func.coalesce(func.sum(ride.distance_m), 0))
            .where(ride.local_date.between(start_date, end_date), *conditions)
            .scalar_subquery()
        )

    own_distance = sum_distance(TrainingSession, TrainingSession.rider_id == user_id)
    is_own_entry = ChallengeEntry.user_id == user_id
    return own_distance + sum_distance(ChallengeEntry, is_own_entry, _IS_COUNTED_ENTRY)


def select_companion_rides(
    *, viewer_id: UUID, horse_id: SQLColumnExpression[UUID] | UUID
) -> Select[UUID, date, int]:
    """Select `id`, `local_date` and `distance_m` of the sessions confirmed for `horse_id`.

    The horse's members get sessions that are hidden from them too, so add no other column.
    """
    return (
        select(TrainingSession.id, TrainingSession.local_date, TrainingSession.distance_m)
        .distinct()
        .where(
            ChallengeEntry.session_id == TrainingSession.id,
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
