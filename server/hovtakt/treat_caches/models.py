from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hovtakt.database import Base


class TreatCache(Base):
    __tablename__ = "treat_caches"
    __table_args__ = (CheckConstraint("radius_m > 0", name="positive_radius"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # The true point, which only the owner may receive.
    lat: Mapped[float]
    lng: Mapped[float]
    center_lat: Mapped[float]
    center_lng: Mapped[float]
    radius_m: Mapped[int]
    hint: Mapped[str]
    created_at: Mapped[datetime]


class TreatCacheFind(Base):
    __tablename__ = "treat_cache_finds"
    __table_args__ = (UniqueConstraint("cache_id", "user_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Null once the cache is deleted. The find still counts toward the finder's awards.
    cache_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("treat_caches.id", ondelete="SET NULL")
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    found_at: Mapped[datetime]


class TreatCacheTombstone(Base):
    """Keeps a delayed retry of a POST from restoring a deleted cache."""

    __tablename__ = "treat_cache_tombstones"

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    cache_id: Mapped[UUID] = mapped_column(primary_key=True)
