from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hovtakt.database import Base, PydanticJson
from hovtakt.notifications.kinds import NotificationCategory, NotificationText
from hovtakt.users.models import Language, User


class Notification(Base):
    """One recipient's copy. A withdrawn one loses its texts and stays, so its key stays used."""

    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("key", "user_id"),
        Index(None, "user_id", "created_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    # The C collation lets the unique index serve prefix searches.
    key: Mapped[str] = mapped_column(Text(collation="C"))
    category: Mapped[NotificationCategory]
    texts: Mapped[dict[Language, NotificationText]] = mapped_column(
        PydanticJson(dict[Language, NotificationText])
    )
    url: Mapped[str]
    is_read: Mapped[bool] = mapped_column(default=False)
    is_withdrawn: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(index=True)

    actor: Mapped[User | None] = relationship(foreign_keys=actor_id, lazy="raise")


class DisabledCategory(Base):
    """A toggle that is off. Storing only these leaves a new category on for everyone."""

    __tablename__ = "disabled_notification_categories"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    category: Mapped[NotificationCategory] = mapped_column(primary_key=True)


class PushToken(Base):
    """The push address of one signed-in device. Signing out removes it."""

    __tablename__ = "push_tokens"

    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    token: Mapped[str] = mapped_column(unique=True)
