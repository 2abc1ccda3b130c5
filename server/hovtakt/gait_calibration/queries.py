from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hovtakt.gait_calibration.models import HAS_GAIT_CORRECTION, GaitCalibrationReset
from hovtakt.sessions.access import is_session_visible
from hovtakt.sessions.models import TrainingSession
from hovtakt.sessions.sections import Section

MAX_RIDE_COUNT = 10


async def list_corrected_rides(
    db_session: AsyncSession, *, viewer_id: UUID, horse_id: UUID
) -> Sequence[tuple[UUID, list[Section]]]:
    is_before_reset = exists().where(
        GaitCalibrationReset.horse_id == horse_id,
        GaitCalibrationReset.reset_at > TrainingSession.started_at,
    )
    result = await db_session.execute(
        select(TrainingSession.id, TrainingSession.sections)
        .where(
            TrainingSession.horse_id == horse_id,
            HAS_GAIT_CORRECTION,
            ~is_before_reset,
            # The speeds of an import come from another device, often from sparse positions.
            ~TrainingSession.is_imported,
            # A class program labels sections by its phases, whatever the horse did.
            TrainingSession.class_program_id.is_(None),
            func.jsonb_array_length(TrainingSession.program_runs) == 0,
            is_session_visible(viewer_id),
        )
        .order_by(TrainingSession.started_at.desc())
        .limit(MAX_RIDE_COUNT)
    )
    return result.all()


async def upsert_reset(db_session: AsyncSession, *, horse_id: UUID, reset_at: datetime) -> None:
    await db_session.execute(
        insert(GaitCalibrationReset)
        .values(horse_id=horse_id, reset_at=reset_at)
        .on_conflict_do_update(index_elements=["horse_id"], set_={"reset_at": reset_at})
    )
