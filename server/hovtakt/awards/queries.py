from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from hovtakt.awards.milestones import AwardMetric
from hovtakt.awards.models import Award
from hovtakt.awards.streaks import count_longest_streak
from hovtakt.sessions.models import TrainingSession
from hovtakt.sessions.periods import SESSION_WEEK_START
from hovtakt.treat_caches.models import TreatCache, TreatCacheFind

_USER_ID = bindparam("user_id", type_=Award.user_id.type)

_TOTALS = {
    AwardMetric.SESSION_COUNT: func.count(),
    AwardMetric.DISTANCE_M: func.sum(TrainingSession.distance_m),
    AwardMetric.TOLT_DURATION_S: func.sum(TrainingSession.tolt_duration_s),
    AwardMetric.PROGRAM_COUNT: func.sum(TrainingSession.completed_program_count),
    AwardMetric.HIDDEN_CACHE_COUNT: (
        select(func.count()).where(TreatCache.owner_id == _USER_ID).scalar_subquery()
    ),
    AwardMetric.FOUND_CACHE_COUNT: (
        select(func.count()).where(TreatCacheFind.user_id == _USER_ID).scalar_subquery()
    ),
}

# Built once, because it runs for every saved session.
_PROGRESS_STATEMENT = select(
    select(func.array_agg(Award.kind)).where(Award.user_id == _USER_ID).scalar_subquery(),
    func.array_agg(SESSION_WEEK_START.distinct()),
    *_TOTALS.values(),
).where(TrainingSession.rider_id == _USER_ID)


@dataclass(frozen=True, kw_only=True)
class AwardProgress:
    granted_kinds: set[str]
    week_starts: list[date]
    values: dict[AwardMetric, int]


async def load_progress(db_session: AsyncSession, *, user_id: UUID) -> AwardProgress:
    result = await db_session.execute(_PROGRESS_STATEMENT, {"user_id": user_id})
    # An aggregate of no rows is null.
    granted_kinds, week_starts, *totals = result.one()
    week_starts = week_starts or []
    values = {metric: total or 0 for metric, total in zip(_TOTALS, totals, strict=True)}
    values[AwardMetric.CONSECUTIVE_WEEK_COUNT] = count_longest_streak(week_starts)
    return AwardProgress(
        granted_kinds=set(granted_kinds or []), week_starts=week_starts, values=values
    )


async def list_awards(db_session: AsyncSession, *, user_id: UUID) -> Sequence[Award]:
    awards = await db_session.scalars(
        select(Award).filter_by(user_id=user_id).order_by(Award.reached_at.desc(), Award.kind)
    )
    return awards.all()


async def mark_celebrated(
    db_session: AsyncSession, *, user_id: UUID, award_ids: Collection[UUID]
) -> None:
    await db_session.execute(
        update(Award)
        .where(Award.user_id == user_id, Award.id.in_(award_ids))
        .values(is_celebrated=True)
    )
