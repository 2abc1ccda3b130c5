from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hovtakt.database import Base, PydanticJson
from hovtakt.live_shares.schemas import LiveEndReason, LivePosition
from hovtakt.users.models import User


class LiveShare(Base):
    """Positions rewrite a row every second, so the columns that they change have no index."""

    __tablename__ = "live_shares"
    __table_args__ = (
        CheckConstraint("end_reason IS NULL OR last_position IS NULL", name="erased_after_end"),
    )

    # No foreign key: the session is stored only when the ride is saved.
    session_id: Mapped[UUID] = mapped_column(primary_key=True)
    rider_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Rises with each change on the phone, whose requests may arrive in any order.
    revision: Mapped[int] = mapped_column(BigInteger)
    started_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    # Its age_ms is relative to updated_at.
    last_position: Mapped[LivePosition | None] = mapped_column(PydanticJson(LivePosition))
    # Null once the alert has been sent, and after the end.
    silence_alert_due_at: Mapped[datetime | None]
    end_reason: Mapped[LiveEndReason | None]

    rider: Mapped[User] = relationship(lazy="raise")


class LiveViewer(Base):
    __tablename__ = "live_viewers"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("live_shares.session_id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    watched_at: Mapped[datetime | None]
