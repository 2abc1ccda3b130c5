from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from hovtakt.database import Base


class ReminderRun(Base):
    """The last local date for which a user's reminders were sent, also if there were none."""

    __tablename__ = "reminder_runs"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    local_date: Mapped[date]
