from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from hovtakt.database import Base, PydanticJson
from hovtakt.tracks.schemas import PreviewLine
from hovtakt.tracks.trimming import PointRange


class StoredTrack(Base):
    __tablename__ = "tracks"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("training_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    compressed_track: Mapped[bytes]
    public_ranges: Mapped[list[PointRange]] = mapped_column(PydanticJson(list[PointRange]))
    full_preview: Mapped[list[PreviewLine]] = mapped_column(PydanticJson(list[PreviewLine]))
    trimmed_preview: Mapped[list[PreviewLine]] = mapped_column(PydanticJson(list[PreviewLine]))
