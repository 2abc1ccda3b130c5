from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hovtakt.database import Base, PydanticJson
from hovtakt.horses.models import Horse
from hovtakt.media.models import PhotoAttachment
from hovtakt.sessions.limits import MAX_DISTANCE_M, MAX_DURATION_S
from hovtakt.sessions.program_runs import ProgramRun
from hovtakt.sessions.sections import Gait, GaitRun, Section, merge_gait_runs
from hovtakt.tracks.models import StoredTrack
from hovtakt.users.models import User
from hovtakt.visibility import Visibility


class SessionType(StrEnum):
    RIDE = "ride"
    GROUNDWORK = "groundwork"
    OTHER = "other"


class SessionSource(StrEnum):
    GPS = "gps"
    MANUAL = "manual"


class SessionPhoto(PhotoAttachment):
    __tablename__ = "session_photos"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("training_sessions.id", ondelete="CASCADE"), primary_key=True
    )


class SessionCompanion(Base):
    __tablename__ = "session_companions"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("training_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime]


class TrainingSession(Base):
    __tablename__ = "training_sessions"
    __table_args__ = (
        CheckConstraint(f"duration_s BETWEEN 1 AND {MAX_DURATION_S}", name="duration"),
        CheckConstraint(f"distance_m BETWEEN 0 AND {MAX_DISTANCE_M}", name="distance"),
        Index(None, "rider_id", "started_at", "id"),
        Index(None, "horse_id", "started_at", "id"),
        Index(None, "horse_id", "local_date"),
        # Covers the sums of leaderboards and awards, which then read no table rows.
        Index(
            None,
            "rider_id",
            "local_date",
            postgresql_include=["distance_m", "tolt_duration_s", "completed_program_count"],
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    rider_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    horse_id: Mapped[UUID | None] = mapped_column(ForeignKey("horses.id", ondelete="SET NULL"))
    type: Mapped[SessionType]
    source: Mapped[SessionSource]
    visibility: Mapped[Visibility]
    started_at: Mapped[datetime]
    # The date on the rider's phone at the start. It decides the week in statistics.
    local_date: Mapped[date]
    duration_s: Mapped[int]
    distance_m: Mapped[int]
    notes: Mapped[str]
    is_imported: Mapped[bool]
    class_program_id: Mapped[str | None]
    completed_program_count: Mapped[int]
    # No foreign key: the item may be removed before a ride saved offline arrives.
    plan_item_id: Mapped[UUID | None]
    plan_week_start: Mapped[date | None]
    created_at: Mapped[datetime]

    # Deferred, because lists do not need them. As rows, sections would outweigh the track.
    sections: Mapped[list[Section]] = mapped_column(
        PydanticJson(list[Section]), deferred=True, deferred_raiseload=True
    )
    program_runs: Mapped[list[ProgramRun]] = mapped_column(
        PydanticJson(list[ProgramRun]), deferred=True, deferred_raiseload=True
    )

    # Derived by set_sections.
    gait_runs: Mapped[list[GaitRun]] = mapped_column(PydanticJson(list[GaitRun]))
    walk_duration_s: Mapped[int]
    walk_distance_m: Mapped[int]
    trot_duration_s: Mapped[int]
    trot_distance_m: Mapped[int]
    tolt_duration_s: Mapped[int]
    tolt_distance_m: Mapped[int]
    canter_duration_s: Mapped[int]
    canter_distance_m: Mapped[int]
    pace_duration_s: Mapped[int]
    pace_distance_m: Mapped[int]

    rider: Mapped[User] = relationship(lazy="raise", viewonly=True)
    horse: Mapped[Horse | None] = relationship(lazy="raise", viewonly=True)
    track: Mapped[StoredTrack | None] = relationship(
        lazy="raise", cascade="all, delete-orphan", passive_deletes=True
    )
    photo_attachments: Mapped[list[SessionPhoto]] = relationship(
        lazy="raise",
        cascade="all, delete-orphan",
        passive_deletes=True,
        order_by=SessionPhoto.position,
    )
    companions: Mapped[list[SessionCompanion]] = relationship(
        lazy="raise", cascade="all, delete-orphan", passive_deletes=True
    )

    def set_sections(self, sections: list[Section]) -> None:
        """Assign `sections` together with every column derived from them."""
        self.sections = sections
        self.gait_runs = merge_gait_runs(sections)
        for gait in Gait:
            gait_sections = [section for section in sections if section.gait is gait]
            duration_s = sum(section.duration_s for section in gait_sections)
            distance_m = sum(section.distance_m for section in gait_sections)
            setattr(self, f"{gait}_duration_s", duration_s)
            setattr(self, f"{gait}_distance_m", round(distance_m))


class SessionTombstone(Base):
    """Keeps a late retry of `POST /sessions` from restoring a deleted session."""

    __tablename__ = "session_tombstones"

    rider_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    session_id: Mapped[UUID] = mapped_column(primary_key=True)
