from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hovtakt.database import Base
from hovtakt.media.models import PhotoAttachment


class PostPhoto(PhotoAttachment):
    __tablename__ = "post_photos"

    post_id: Mapped[UUID] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True
    )


class PostTag(Base):
    """A tagged rider or a tagged horse."""

    __tablename__ = "post_tags"
    __table_args__ = (CheckConstraint("num_nonnulls(user_id, horse_id) = 1", name="one_target"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"), index=True)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    horse_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("horses.id", ondelete="CASCADE"), index=True
    )


class Post(Base):
    __tablename__ = "posts"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    text: Mapped[str]
    event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("events.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime]
    edited_at: Mapped[datetime | None]

    photo_attachments: Mapped[list[PostPhoto]] = relationship(
        lazy="raise", cascade="all, delete-orphan", passive_deletes=True
    )
    tags: Mapped[list[PostTag]] = relationship(
        lazy="raise", cascade="all, delete-orphan", passive_deletes=True
    )
