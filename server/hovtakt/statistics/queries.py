from collections.abc import Sequence
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Date, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hovtakt.challenges.distances import select_companion_rides
from hovtakt.challenges.models import ChallengeEntry
from hovtakt.sessions.access import is_session_visible
from hovtakt.sessions.models import TrainingSession
from hovtakt.sessions.periods import SESSION_WEEK_START
from hovtakt.users.access import VIEWER_ID

_HORSE_ID = bindparam("horse_id", type_=TrainingSession.id.type)
_PERIOD = (bindparam("first_date", type_=Date), bindparam("last_date", type_=Date))

_SUM_SESSIONS = (
    select(
        SESSION_WEEK_START,
        func.count(),
        func.sum(TrainingSession.distance_m),
        func.sum(TrainingSession.duration_s),
        func.sum(TrainingSession.completed_program_count),
        func.array_agg(TrainingSession.id),
    )
    .where(
        TrainingSession.horse_id == _HORSE_ID,
        TrainingSession.local_date.between(*_PERIOD),
        is_session_visible(VIEWER_ID),
    )
    .group_by(SESSION_WEEK_START)
)

_COMPANION_RIDES = (
    select_companion_rides(viewer_id=VIEWER_ID, horse_id=_HORSE_ID)
    .where(ChallengeEntry.local_date.between(*_PERIOD))
    .subquery()
)
_SUM_COMPANION_DISTANCE = select(
    _COMPANION_RIDES.c.local_date, func.sum(_COMPANION_RIDES.c.distance_m)
).group_by(_COMPANION_RIDES.c.local_date)


class SessionTotals(NamedTuple):
    session_count: int = 0
    distance_m: int = 0
    duration_s: int = 0
    class_program_count: int = 0
    session_ids: Sequence[UUID] = ()


async def sum_sessions_by_week(
    db_session: AsyncSession, *, viewer_id: UUID, horse_id: UUID, first_date: date, last_date: date
) -> dict[date, SessionTotals]:
    """Total the horse's sessions that the viewer may see, keyed by each week's Monday."""
    result = await db_session.execute(
        _SUM_SESSIONS,
        {
            "viewer_id": viewer_id,
            "horse_id": horse_id,
            "first_date": first_date,
            "last_date": last_date,
        },
    )
    return {week_start: SessionTotals._make(totals) for week_start, *totals in result}


async def sum_companion_distance_by_day(
    db_session: AsyncSession, *, viewer_id: UUID, horse_id: UUID, first_date: date, last_date: date
) -> dict[date, int]:
    """Total the metres of other riders' sessions that a tagged companion rode on the horse."""
    result = await db_session.execute(
        _SUM_COMPANION_DISTANCE,
        {
            "viewer_id": viewer_id,
            "horse_id": horse_id,
            "first_date": first_date,
            "last_date": last_date,
        },
    )
    return dict(result.all())
