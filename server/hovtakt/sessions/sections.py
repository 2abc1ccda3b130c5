from enum import StrEnum
from itertools import groupby
from typing import Annotated, Self

from pydantic import Field, model_validator

from hovtakt.errors import InvalidFieldError
from hovtakt.schemas import OMITTED, RequestSchema, Schema
from hovtakt.sessions.limits import MAX_SECTION_COUNT, RidingTime, Speed

SectionIndex = Annotated[int, Field(ge=0, lt=MAX_SECTION_COUNT)]


class Gait(StrEnum):
    WALK = "walk"
    TROT = "trot"
    TOLT = "tolt"
    CANTER = "canter"
    PACE = "pace"


class Tempo(StrEnum):
    SLOW = "slow"
    WORKING = "working"
    FAST = "fast"


class Section(RequestSchema):
    idx: SectionIndex
    start_s: RidingTime
    end_s: RidingTime
    gait: Gait
    tempo: Tempo
    avg_speed_ms: Speed
    guessed_gait: Gait
    user_corrected: bool

    @property
    def duration_s(self) -> int:
        return self.end_s - self.start_s

    @property
    def distance_m(self) -> float:
        return self.avg_speed_ms * self.duration_s


class SectionCorrection(RequestSchema):
    idx: SectionIndex
    gait: Gait = OMITTED
    tempo: Tempo = OMITTED

    @model_validator(mode="after")
    def validate_labels(self) -> Self:
        if self.gait is OMITTED and self.tempo is OMITTED:
            raise ValueError("gait or tempo is required")
        return self


class GaitRun(Schema):
    """Consecutive sections of one gait. A run starts where the previous one ends."""

    gait: Gait
    end_s: int


def validate_coverage(sections: list[Section], duration_s: int) -> None:
    """Raise ValueError unless `sections` is empty or covers 0 to `duration_s` in order."""
    end_s = 0
    for index, section in enumerate(sections):
        if section.idx != index or section.start_s != end_s or section.duration_s < 0:
            raise ValueError(
                f"sections[{index}] must have idx {index}, startS {end_s} and endS >= startS, "
                f"got {section.idx}, {section.start_s} and {section.end_s}"
            )
        end_s = section.end_s
    if sections and end_s != duration_s:
        raise ValueError(f"sections must end at durationS {duration_s}, got {end_s}")


def merge_gait_runs(sections: list[Section]) -> list[GaitRun]:
    return [
        GaitRun(gait=gait, end_s=list(run)[-1].end_s)
        for gait, run in groupby(sections, lambda section: section.gait)
    ]


def apply_corrections(
    sections: list[Section], corrections: list[SectionCorrection]
) -> list[Section]:
    corrected_sections = list(sections)
    for correction in corrections:
        if correction.idx >= len(sections):
            raise InvalidFieldError(
                "sections", f"idx must be below {len(sections)}, got {correction.idx}"
            )
        corrected_sections[correction.idx] = corrected_sections[correction.idx].model_copy(
            update={**correction.model_dump(exclude_unset=True), "user_corrected": True}
        )
    return corrected_sections
