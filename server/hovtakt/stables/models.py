from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from hovtakt.database import Base
from hovtakt.text_search import create_search_column, create_search_index


class Stable(Base):
    __tablename__ = "stables"
    __table_args__ = (create_search_index("search_name"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    search_name: Mapped[str] = create_search_column("name")
    region: Mapped[str]
    created_at: Mapped[datetime]
