from uuid import UUID

from sqlalchemy import Select, select, type_coerce
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import undefer

from hovtakt.sessions.access import is_session_visible
from hovtakt.sessions.models import TrainingSession


def _select_sessions_with_runs(viewer_id: UUID) -> Select[TrainingSession]:
    return (
        select(TrainingSession)
        .where(is_session_visible(viewer_id))
        .options(undefer(TrainingSession.program_runs))
    )


async def find_session_with_runs(
    db_session: AsyncSession, *, viewer_id: UUID, session_id: UUID
) -> TrainingSession | None:
    return await db_session.scalar(
        _select_sessions_with_runs(viewer_id).where(TrainingSession.id == session_id)
    )


async def find_previous_session(
    db_session: AsyncSession, *, viewer_id: UUID, current: TrainingSession, class_program_id: str
) -> TrainingSession | None:
    """Return the horse's latest visible session before `current` that completed the class."""
    completed_run = {"classProgramId": class_program_id, "isCompleted": True}
    return await db_session.scalar(
        _select_sessions_with_runs(viewer_id)
        .where(
            TrainingSession.horse_id == current.horse_id,
            TrainingSession.started_at < current.started_at,
            TrainingSession.completed_program_count > 0,
            type_coerce(TrainingSession.program_runs, JSONB).contains([completed_run]),
        )
        .order_by(TrainingSession.started_at.desc(), TrainingSession.id.desc())
        .limit(1)
    )
