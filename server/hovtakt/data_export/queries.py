from collections.abc import AsyncIterable, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hovtakt.horses.models import Horse
from hovtakt.media.models import Photo
from hovtakt.sessions.models import TrainingSession
from hovtakt.tracks.models import StoredTrack

# Small, because one session can have 10,000 sections.
FETCH_ROW_COUNT = 20

_HORSE_NAME = func.coalesce(
    select(Horse.name)
    .where(Horse.id == TrainingSession.horse_id, Horse.deleted_at.is_(None))
    .scalar_subquery(),
    "",
)


async def stream_sessions(
    db_session: AsyncSession, *, rider_id: UUID
) -> AsyncIterable[tuple[TrainingSession, str]]:
    """Return the rider's sessions, oldest first, each with the name of its horse."""
    return await db_session.stream(
        select(TrainingSession, _HORSE_NAME)
        .where(TrainingSession.rider_id == rider_id)
        .order_by(TrainingSession.started_at, TrainingSession.id)
        .execution_options(yield_per=FETCH_ROW_COUNT)
    )


async def list_ride_ids(db_session: AsyncSession, *, rider_id: UUID) -> Sequence[UUID]:
    session_ids = await db_session.scalars(
        select(TrainingSession.id)
        .join(TrainingSession.track)
        .where(TrainingSession.rider_id == rider_id)
        .order_by(TrainingSession.started_at)
    )
    return session_ids.all()


async def find_ride(
    db_session: AsyncSession, *, session_id: UUID
) -> tuple[date, str, bytes] | None:
    """Return the local date, the name of the horse and the compressed track."""
    result = await db_session.execute(
        select(TrainingSession.local_date, _HORSE_NAME, StoredTrack.compressed_track)
        .join(TrainingSession.track)
        .where(TrainingSession.id == session_id)
    )
    return result.one_or_none()


async def list_photo_ids(db_session: AsyncSession, *, uploader_id: UUID) -> Sequence[UUID]:
    photo_ids = await db_session.scalars(
        select(Photo.id).where(Photo.uploader_id == uploader_id, Photo.uploaded_at.is_not(None))
    )
    return photo_ids.all()
