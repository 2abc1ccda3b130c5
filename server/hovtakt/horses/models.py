from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Computed, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hovtakt.database import Base
from hovtakt.media.models import Photo
from hovtakt.text_search import create_search_column, create_search_index


class HorseSex(StrEnum):
    MARE = "mare"
    STALLION = "stallion"
    GELDING = "gelding"


class HorseRole(StrEnum):
    OWNER = "owner"
    COOWNER = "coowner"
    RIDER = "rider"


class HorseMember(Base):
    __tablename__ = "horse_members"
    __table_args__ = (
        # A horse has one owner.
        Index(None, "horse_id", unique=True, postgresql_where=text("role = 'owner'")),
    )

    horse_id: Mapped[UUID] = mapped_column(
        ForeignKey("horses.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[HorseRole]
    created_at: Mapped[datetime]


class Horse(Base):
    __tablename__ = "horses"
    __table_args__ = (create_search_index("search_name"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    search_name: Mapped[str] = create_search_column("name")
    sex: Mapped[HorseSex]
    birth_year: Mapped[int | None]
    registry_id: Mapped[str | None]
    sire: Mapped[str | None]
    dam: Mapped[str | None]
    sire_sire: Mapped[str | None]
    sire_dam: Mapped[str | None]
    dam_sire: Mapped[str | None]
    dam_dam: Mapped[str | None]
    shoeing_interval_days: Mapped[int | None]
    last_shoeing_date: Mapped[date | None]
    shoeing_due_date: Mapped[date | None] = mapped_column(
        Computed("last_shoeing_date + shoeing_interval_days", persisted=True)
    )
    photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("photos.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]

    photo: Mapped[Photo | None] = relationship(lazy="raise", viewonly=True)
    members: Mapped[list[HorseMember]] = relationship(
        lazy="raise", cascade="all, delete-orphan", passive_deletes=True
    )
