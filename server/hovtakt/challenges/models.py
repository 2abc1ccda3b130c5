from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Column, ForeignKey, ForeignKeyConstraint, Index, Table
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hovtakt.database import Base
from hovtakt.sessions.models import SessionSource
from hovtakt.stables.models import Stable

challenge_clubs = Table(
    "challenge_clubs",
    Base.metadata,
    Column("challenge_id", ForeignKey("challenges.id", ondelete="CASCADE"), primary_key=True),
    Column("stable_id", ForeignKey("stables.id", ondelete="CASCADE"), primary_key=True, index=True),
)


class Challenge(Base):
    __tablename__ = "challenges"
    __table_args__ = (
        CheckConstraint("start_date <= end_date", name="period"),
        Index(None, "end_date", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    organizer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    title: Mapped[str]
    description: Mapped[str]
    # Both are inclusive, and are compared with a session's `local_date`.
    start_date: Mapped[date]
    end_date: Mapped[date]
    goal_km: Mapped[int | None]
    created_at: Mapped[datetime]

    # A challenge without clubs is open to every rider.
    clubs: Mapped[list[Stable]] = relationship(
        secondary=challenge_clubs, lazy="raise", passive_deletes=True, order_by=Stable.search_name
    )


class ChallengeParticipant(Base):
    __tablename__ = "challenge_participants"

    challenge_id: Mapped[UUID] = mapped_column(
        ForeignKey("challenges.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    # The rider's stable on joining.
    stable_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("stables.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime]


class ChallengeEntry(Base):
    """A companion's confirmation of a tag. It counts in all of their challenges."""

    __tablename__ = "challenge_entries"
    __table_args__ = (
        ForeignKeyConstraint(
            ["session_id", "user_id"],
            ["session_companions.session_id", "session_companions.user_id"],
            ondelete="CASCADE",
        ),
        Index(
            None,
            "user_id",
            "local_date",
            postgresql_include=[
                "distance_m",
                "session_source",
                "session_started_at",
                "session_duration_s",
            ],
        ),
    )

    session_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    horse_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("horses.id", ondelete="SET NULL"), index=True
    )

    # Copies of measurements, which never change. They save a leaderboard one lookup per entry.
    local_date: Mapped[date]
    distance_m: Mapped[int]
    # The companion must not receive these. The data export excludes them by column name.
    source: Mapped[SessionSource] = mapped_column("session_source")
    started_at: Mapped[datetime] = mapped_column("session_started_at")
    duration_s: Mapped[int] = mapped_column("session_duration_s")
