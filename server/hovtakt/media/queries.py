from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import literal, or_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hovtakt.media.models import Photo


async def upsert_photos(
    db_session: AsyncSession,
    *,
    uploader_id: UUID,
    photo_ids: Sequence[UUID],
    is_attachment: bool,
    now: datetime,
) -> Sequence[Photo]:
    """Insert the missing rows, and return all rows of `photo_ids` locked."""
    # A fixed lock order prevents deadlocks.
    rows = [
        {
            "id": photo_id,
            "uploader_id": uploader_id,
            "was_attached": is_attachment,
            "created_at": now,
        }
        for photo_id in sorted(photo_ids)
    ]
    photos = await db_session.scalars(
        insert(Photo)
        .values(rows)
        # DO NOTHING would neither lock nor return an existing row.
        .on_conflict_do_update(
            index_elements=[Photo.id],
            set_={"was_attached": or_(Photo.was_attached, literal(is_attachment))},
        )
        .returning(Photo)
    )
    return photos.all()
