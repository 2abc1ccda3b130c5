from datetime import date
from uuid import UUID

from hovtakt.schemas import Schema
from hovtakt.sessions.program_runs import ProgramRun


class PreviousProgramRun(Schema):
    session_id: UUID
    local_date: date
    run: ProgramRun
