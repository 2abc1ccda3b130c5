from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from hovtakt.database import Base


class AuthSession(Base):
    """One signed-in device. Deleting the row revokes its access and refresh tokens at once."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    previous_token_hash: Mapped[str | None] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    # Until then, this device may set a password once without the current one.
    password_reset_expires_at: Mapped[datetime | None]
