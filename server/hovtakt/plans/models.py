from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, ForeignKeyConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hovtakt.database import Base
from hovtakt.plans.limits import MAX_DURATION_MIN
from hovtakt.sessions.models import SessionType, TrainingSession
from hovtakt.users.models import User

_STARTS_ON_MONDAY = "EXTRACT(ISODOW FROM week_start) = 1"


class PlanTemplate(StrEnum):
    BASIC = "basic"
    COMPETITION = "competition"
    YOUNG_HORSE = "young_horse"


class PlanItem(Base):
    __tablename__ = "plan_items"
    __table_args__ = (
        ForeignKeyConstraint(
            ["horse_id", "week_start"],
            ["week_plans.horse_id", "week_plans.week_start"],
            ondelete="CASCADE",
        ),
        ForeignKeyConstraint(
            ["horse_id", "assignee_id"],
            ["horse_members.horse_id", "horse_members.user_id"],
            ondelete="SET NULL (assignee_id)",
        ),
        CheckConstraint("day BETWEEN 0 AND 6", name="day"),
        CheckConstraint(f"duration_min BETWEEN 1 AND {MAX_DURATION_MIN}", name="duration"),
        Index(None, "id"),
    )

    horse_id: Mapped[UUID] = mapped_column(primary_key=True)
    week_start: Mapped[date] = mapped_column(primary_key=True)
    # The same in every `WeekPlan` that has the item, so that a tick survives an edit of the week.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    day: Mapped[int]
    position: Mapped[int]
    title: Mapped[str]
    type: Mapped[SessionType]
    duration_min: Mapped[int]
    assignee_id: Mapped[UUID | None]

    assignee: Mapped[User | None] = relationship(
        primaryjoin="foreign(PlanItem.assignee_id) == User.id", lazy="raise", viewonly=True
    )


class WeekPlan(Base):
    """A horse's week. It repeats from `week_start` until the horse's next `WeekPlan`."""

    __tablename__ = "week_plans"
    __table_args__ = (CheckConstraint(_STARTS_ON_MONDAY, name="week_start"),)

    horse_id: Mapped[UUID] = mapped_column(
        ForeignKey("horses.id", ondelete="CASCADE"), primary_key=True
    )
    week_start: Mapped[date] = mapped_column(primary_key=True)
    revision: Mapped[UUID] = mapped_column(default=uuid4)
    template: Mapped[PlanTemplate | None]

    items: Mapped[list[PlanItem]] = relationship(
        lazy="raise",
        cascade="all, delete-orphan",
        passive_deletes=True,
        order_by=(PlanItem.day, PlanItem.position),
    )


class PlanTick(Base):
    """An item is done in a week while it has a tick: a manual one, or one per session."""

    __tablename__ = "plan_ticks"
    __table_args__ = (
        CheckConstraint(_STARTS_ON_MONDAY, name="week_start"),
        UniqueConstraint(
            "horse_id", "week_start", "item_id", "session_id", postgresql_nulls_not_distinct=True
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    horse_id: Mapped[UUID] = mapped_column(ForeignKey("horses.id", ondelete="CASCADE"))
    week_start: Mapped[date]
    item_id: Mapped[UUID]
    session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("training_sessions.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[datetime]

    training_session: Mapped[TrainingSession | None] = relationship(lazy="raise", viewonly=True)
