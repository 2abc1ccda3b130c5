from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hovtakt.database import Base


class Award(Base):
    __tablename__ = "awards"
    __table_args__ = (UniqueConstraint("user_id", "kind"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # A key of MILESTONES.
    kind: Mapped[str]
    reached_at: Mapped[datetime]
    is_shared: Mapped[bool] = mapped_column(default=False)
    is_celebrated: Mapped[bool] = mapped_column(default=False)
