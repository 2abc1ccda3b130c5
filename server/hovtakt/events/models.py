from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from hovtakt.database import Base


class EventKind(StrEnum):
    TRAINING = "training"
    COMPETITION = "competition"
    OTHER = "other"


class Event(Base):
    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint("num_nulls(lat, lng) <> 1", name="coordinate"),
        Index(None, "start_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    organizer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    kind: Mapped[EventKind]
    title: Mapped[str]
    description: Mapped[str]
    start_at: Mapped[datetime]
    location: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    is_cancelled: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class EventSignup(Base):
    __tablename__ = "event_signups"

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime]
