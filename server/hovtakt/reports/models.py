from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hovtakt.database import Base


class ReportTargetType(StrEnum):
    ITEM = "item"
    COMMENT = "comment"
    USER = "user"


class ReportReason(StrEnum):
    HARASSMENT = "harassment"
    INAPPROPRIATE = "inappropriate"
    ANIMAL_WELFARE = "animal_welfare"
    SPAM = "spam"
    OTHER = "other"


class Report(Base):
    """An open report. Resolving it deletes the row."""

    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("reporter_id", "target_type", "target_id"),
        CheckConstraint("num_nonnulls(item_id, comment_id, user_id) = 1", name="one_target"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID]
    reason: Mapped[ReportReason]
    note: Mapped[str]
    # The target's text at the time of the report, since its author can edit it afterwards.
    reported_text: Mapped[str]
    created_at: Mapped[datetime]

    # The column of target_type repeats target_id, so the report is deleted with its target.
    item_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("feed_items.id", ondelete="CASCADE"), index=True
    )
    comment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("comments.id", ondelete="CASCADE"), index=True
    )
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
