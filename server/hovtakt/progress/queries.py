from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hovtakt.progress.schemas import DayTotals
from hovtakt.sessions.access import is_session_visible
from hovtakt.sessions.models import TrainingSession
from hovtakt.sessions.sections import Gait


async def sum_sessions_by_day(
    db_session: AsyncSession, *, viewer_id: UUID, horse_id: UUID, first_date: date, last_date: date
) -> dict[date, DayTotals]:
    """Total the horse's sessions that the viewer may see."""
    result = await db_session.execute(
        select(
            TrainingSession.local_date,
            func.array_agg(TrainingSession.id).label("session_ids"),
            func.sum(TrainingSession.distance_m).label("distance_m"),
            func.sum(TrainingSession.duration_s).label("duration_s"),
            func.sum(TrainingSession.tolt_distance_m).label("tolt_distance_m"),
            *(
                func.sum(getattr(TrainingSession, f"{gait}_duration_s")).label(gait.value)
                for gait in Gait
            ),
        )
        .where(
            TrainingSession.horse_id == horse_id,
            TrainingSession.local_date.between(first_date, last_date),
            is_session_visible(viewer_id),
        )
        .group_by(TrainingSession.local_date)
    )
    return {
        row["local_date"]: DayTotals(
            **row, gait_durations_s={gait: row[gait.value] for gait in Gait if row[gait.value]}
        )
        for row in result.mappings()
    }


async def find_first_session_date(
    db_session: AsyncSession, *, viewer_id: UUID, horse_id: UUID
) -> date | None:
    return await db_session.scalar(
        select(TrainingSession.local_date)
        .where(TrainingSession.horse_id == horse_id, is_session_visible(viewer_id))
        .order_by(TrainingSession.local_date)
        .limit(1)
    )
