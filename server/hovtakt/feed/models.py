from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from hovtakt.database import Base
from hovtakt.visibility import Visibility


class FeedItemKind(StrEnum):
    SESSION = "session"
    POST = "post"
    RESULT = "result"
    ASSESSMENT = "assessment"
    AWARD = "award"


_SUBJECT_COLUMNS = [f"{kind}_id" for kind in FeedItemKind]

# A prepared statement uses the partial index only if it has this condition as a literal.
IS_PUBLIC_SQL = "visibility = 'public'"


class FeedItem(Base):
    """The target of likes and comments. It has its subject's id and is deleted with it."""

    __tablename__ = "feed_items"
    __table_args__ = (
        CheckConstraint(f"num_nonnulls({', '.join(_SUBJECT_COLUMNS)}) = 1", name="one_subject"),
        # The included columns let an index-only scan apply the access rule.
        Index(
            None, "author_id", "published_at", "id", postgresql_include=["horse_id", "visibility"]
        ),
        Index(
            None, "horse_id", "published_at", "id", postgresql_include=["author_id", "visibility"]
        ),
        Index(
            "ix_feed_items_public",
            "author_id",
            "published_at",
            "id",
            postgresql_include=["horse_id", "visibility"],
            postgresql_where=text(IS_PUBLIC_SQL),
        ),
        *(
            Index(None, column, postgresql_where=text(f"{column} IS NOT NULL"))
            for column in _SUBJECT_COLUMNS
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[FeedItemKind]
    # Null for results and assessments, which belong to their horse.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    horse_id: Mapped[UUID | None] = mapped_column(ForeignKey("horses.id", ondelete="SET NULL"))
    visibility: Mapped[Visibility]
    published_at: Mapped[datetime]

    session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("training_sessions.id", ondelete="CASCADE")
    )
    post_id: Mapped[UUID | None] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))
    result_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("competition_results.id", ondelete="CASCADE")
    )
    assessment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("assessments.id", ondelete="CASCADE")
    )
    award_id: Mapped[UUID | None] = mapped_column(ForeignKey("awards.id", ondelete="CASCADE"))
