import re
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from hovtakt.merits.marks import MAX_MARK, MIN_MARK, ConformationMarks, RidingMarks
from hovtakt.merits.models import CompetitionRound
from hovtakt.schemas import CalendarDate, Name, RequestSchema, Schema


def _normalize_discipline(value: str) -> str:
    """Write a class code such as `t 3` as `T3`, and collapse the spaces in free text."""
    words = value.split()
    class_code = "".join(words).upper()
    return class_code if re.fullmatch(r"[A-Z]{1,2}[0-9]", class_code) else " ".join(words)


class ResultInput(RequestSchema):
    event: Name
    date: CalendarDate
    discipline: Annotated[Name, AfterValidator(_normalize_discipline)]
    round: CompetitionRound
    score: float = Field(ge=0, le=10, multiple_of=0.01)


class ResultDetail(ResultInput):
    id: UUID


class ResultList(Schema):
    items: list[ResultDetail]


class AssessmentMarks(RequestSchema):
    date: CalendarDate
    conformation_parts: ConformationMarks
    riding_parts: RidingMarks


class AssessmentInput(AssessmentMarks):
    event: Name | None = None
    published_total: Annotated[float, Field(ge=MIN_MARK, le=MAX_MARK, multiple_of=0.01)] | None = (
        None
    )

    @model_validator(mode="after")
    def validate_content(self) -> Self:
        marks = dict(self.conformation_parts) | dict(self.riding_parts)
        if self.published_total is None and not any(marks.values()):
            raise ValueError("at least one mark or publishedTotal is required")
        return self


class AssessmentTotals(Schema):
    """A total is null while one of its weighted marks is missing, and for dates before 2010."""

    conformation_total: float | None
    riding_total: float | None
    total: float | None


class AssessmentDetail(AssessmentTotals, AssessmentInput):
    """`total` is `publishedTotal` when that is set."""

    id: UUID
    weights: dict[str, float] = Field(description="Per cent by trait, on the assessment's date.")


class AssessmentList(Schema):
    items: list[AssessmentDetail]
