from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, false
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship

from hovtakt.database import Base


class Photo(Base):
    """Created by the upload or by the first attachment, whichever arrives first."""

    __tablename__ = "photos"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    uploader_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    # Both are 0 until uploaded_at is set.
    width: Mapped[int] = mapped_column(default=0)
    height: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    uploaded_at: Mapped[datetime | None]
    # Distinguishes a photo that was removed from its item from one whose item has not arrived.
    was_attached: Mapped[bool] = mapped_column(server_default=false())


class PhotoAttachment(Base):
    """Base of the tables that list an item's photos. A subclass adds the item's id to the key."""

    __abstract__ = True

    photo_id: Mapped[UUID] = mapped_column(
        ForeignKey("photos.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    position: Mapped[int]

    @declared_attr
    def photo(self) -> Mapped[Photo]:
        return relationship(Photo, lazy="raise", viewonly=True)
