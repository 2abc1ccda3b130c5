from uuid import UUID

from hovtakt.class_programs import queries
from hovtakt.class_programs.schemas import PreviousProgramRun
from hovtakt.context import Context
from hovtakt.errors import NotFoundError
from hovtakt.sessions.models import TrainingSession
from hovtakt.users.models import User


async def list_previous_runs(
    context: Context, *, user: User, session_id: UUID
) -> list[PreviousProgramRun]:
    current = await queries.find_session_with_runs(
        context.db_session, viewer_id=user.id, session_id=session_id
    )
    if current is None:
        raise NotFoundError("session", session_id)
    # Sessions of different deleted horses all have a null horse_id.
    if current.horse_id is None:
        return []
    previous_runs = []
    for class_program_id in sorted({run.class_program_id for run in current.program_runs}):
        previous = await queries.find_previous_session(
            context.db_session,
            viewer_id=user.id,
            current=current,
            class_program_id=class_program_id,
        )
        if previous is not None:
            previous_runs.append(_serialize_last_run(previous, class_program_id))
    return previous_runs


def _serialize_last_run(
    training_session: TrainingSession, class_program_id: str
) -> PreviousProgramRun:
    last_run = next(
        run
        for run in reversed(training_session.program_runs)
        if run.is_completed and run.class_program_id == class_program_id
    )
    return PreviousProgramRun(
        session_id=training_session.id, local_date=training_session.local_date, run=last_run
    )
