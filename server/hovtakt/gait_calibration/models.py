from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from hovtakt.database import Base
from hovtakt.sessions.models import TrainingSession

# Literal SQL, because the planner cannot match a bound parameter to a partial index.
HAS_GAIT_CORRECTION = text(
    "sections @? '$[*] ? (@.userCorrected == true && @.gait != @.guessedGait)'"
)

Index(
    "ix_training_sessions_gait_corrections",
    TrainingSession.horse_id,
    TrainingSession.started_at,
    postgresql_where=HAS_GAIT_CORRECTION,
)


class GaitCalibrationReset(Base):
    """Rides that started before `reset_at` do not calibrate the horse."""

    __tablename__ = "gait_calibration_resets"

    horse_id: Mapped[UUID] = mapped_column(
        ForeignKey("horses.id", ondelete="CASCADE"), primary_key=True
    )
    reset_at: Mapped[datetime]
