from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from hovtakt.database import Base


class IdentityProvider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class Identity(Base):
    """A provider account that signs in to a user. Only a user with a verified address has one."""

    __tablename__ = "identities"

    provider: Mapped[IdentityProvider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    # Part of the key, because a subject can sign up again while its deleted user awaits erasure.
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    # Apple's, kept for revocation. Apple accepts it only together with APPLE_PRIVATE_KEY.
    refresh_token: Mapped[str | None]
