from typing import Annotated, Literal

from pydantic import Field

from hovtakt.schemas import RequestSchema
from hovtakt.sessions.limits import RidingTime, Speed

# The app defines the programs and their phases, so a new class needs no server release.
ProgramIdentifier = Annotated[str, Field(pattern=r"^[!-~]{1,60}$")]


class ProgramPhase(RequestSchema):
    phase_id: ProgramIdentifier
    start_s: RidingTime
    end_s: RidingTime
    avg_speed_ms: Speed | None
    speed_std_dev: Speed | None


class ProgramRun(RequestSchema):
    class_program_id: ProgramIdentifier
    cue_mode: Literal["track", "timetable"]
    is_completed: bool
    phases: list[ProgramPhase] = Field(max_length=30)


def validate_phase_times(program_runs: list[ProgramRun], duration_s: int) -> None:
    """Raise ValueError unless every phase lies within the ride."""
    for program_run in program_runs:
        for phase in program_run.phases:
            if not phase.start_s <= phase.end_s <= duration_s:
                raise ValueError(
                    f"phase {phase.phase_id} must satisfy startS <= endS <= durationS, "
                    f"got {phase.start_s}, {phase.end_s} and {duration_s}"
                )
