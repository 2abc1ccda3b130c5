from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hovtakt.database import Base
from hovtakt.text_search import create_search_column


class Stable(Base):
    __tablename__ = "stables"
    __table_args__ = (UniqueConstraint("search_name", "search_region"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    search_name: Mapped[str] = create_search_column("name")
    region: Mapped[str]
    search_region: Mapped[str] = create_search_column("region")
    created_at: Mapped[datetime]
