from collections.abc import Sequence
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Date, DateTime, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hovtakt.challenges.distances import select_companion_rides
from hovtakt.sessions.access import is_session_visible
from hovtakt.sessions.models import TrainingSession

_WEEK_START = cast(func.date_trunc("week", cast(TrainingSession.local_date, DateTime)), Date)


class SessionTotals(NamedTuple):
    session_count: int = 0
    distance_m: int = 0
    duration_s: int = 0
    class_program_count: int = 0
    session_ids: Sequence[UUID] = ()


async def sum_sessions_by_week(
    db_session: AsyncSession, *, viewer_id: UUID, horse_id: UUID, first_date: date
) -> dict[date, SessionTotals]:
    """Total the horse's sessions that the viewer may see, keyed by each week's Monday."""
    result = await db_session.execute(
        select(
            _WEEK_START,
            func.count(),
            func.sum(TrainingSession.distance_m),
            func.sum(TrainingSession.duration_s),
            func.sum(TrainingSession.completed_program_count),
            func.array_agg(TrainingSession.id),
        )
        .where(
            TrainingSession.horse_id == horse_id,
            TrainingSession.local_date >= first_date,
            is_session_visible(viewer_id),
        )
        .group_by(_WEEK_START)
    )
    return {week_start: SessionTotals._make(totals) for week_start, *totals in result}


async def sum_companion_distance_by_day(
    db_session: AsyncSession, *, viewer_id: UUID, horse_id: UUID, first_date: date, last_date: date
) -> dict[date, int]:
    """Total the metres of other riders' sessions that a tagged companion rode on the horse."""
    rides = (
        select_companion_rides(viewer_id=viewer_id, horse_id=horse_id)
        .where(TrainingSession.local_date.between(first_date, last_date))
        .subquery()
    )
    result = await db_session.execute(
        select(rides.c.local_date, func.sum(rides.c.distance_m)).group_by(rides.c.local_date)
    )
    return dict(result.all())
