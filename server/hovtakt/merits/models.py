import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from hovtakt.database import Base, PydanticJson
from hovtakt.merits.marks import ConformationMarks, RidingMarks

_SCORE_TYPE = Numeric(4, 2, asdecimal=False)


class CompetitionRound(StrEnum):
    PRELIMINARY = "preliminary"
    B_FINAL = "b_final"
    A_FINAL = "a_final"


class Merit(Base):
    """A dated achievement, visible to everyone who may see its horse."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True)
    horse_id: Mapped[UUID] = mapped_column(ForeignKey("horses.id", ondelete="CASCADE"), index=True)
    date: Mapped[datetime.date]
    created_at: Mapped[datetime.datetime]


class CompetitionResult(Merit):
    __tablename__ = "competition_results"
    __table_args__ = (CheckConstraint("score BETWEEN 0 AND 10", name="score"),)

    event: Mapped[str]
    discipline: Mapped[str]
    round: Mapped[CompetitionRound]
    score: Mapped[float] = mapped_column(_SCORE_TYPE)


class Assessment(Merit):
    __tablename__ = "assessments"
    __table_args__ = (CheckConstraint("published_total BETWEEN 5 AND 10", name="published_total"),)

    event: Mapped[str | None]
    conformation_parts: Mapped[ConformationMarks] = mapped_column(PydanticJson(ConformationMarks))
    riding_parts: Mapped[RidingMarks] = mapped_column(PydanticJson(RidingMarks))
    published_total: Mapped[float | None] = mapped_column(_SCORE_TYPE)
