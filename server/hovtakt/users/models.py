import secrets
from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hovtakt.database import Base
from hovtakt.media.models import Photo
from hovtakt.stables.models import Stable
from hovtakt.text_search import create_search_column, create_search_index
from hovtakt.visibility import Visibility


class Language(StrEnum):
    SWEDISH = "sv"
    ENGLISH = "en"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        # Setting deleted_at frees the address.
        Index(None, "email", unique=True, postgresql_where=text("deleted_at IS NULL")),
        Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
        create_search_index("search_name"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str]
    email_verified_at: Mapped[datetime | None]
    password_hash: Mapped[str | None]
    display_name: Mapped[str | None]
    search_name: Mapped[str] = create_search_column("display_name")
    photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("photos.id", ondelete="SET NULL", use_alter=True), index=True
    )
    stable_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("stables.id", ondelete="SET NULL"), index=True
    )
    language: Mapped[Language]
    time_zone: Mapped[str]
    default_visibility: Mapped[Visibility] = mapped_column(default=Visibility.FOLLOWERS)
    # Determines the offset of the circles cut from this rider's tracks. Never sent to a client.
    privacy_seed: Mapped[bytes] = mapped_column(default=lambda: secrets.token_bytes(16))
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]

    photo: Mapped[Photo | None] = relationship(foreign_keys=photo_id, lazy="raise", viewonly=True)
    stable: Mapped[Stable | None] = relationship(foreign_keys=stable_id, lazy="raise")
