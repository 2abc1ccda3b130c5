from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hovtakt.sessions.access import is_author_or_member, is_session_visible
from hovtakt.sessions.models import TrainingSession
from hovtakt.tracks.models import StoredTrack
from hovtakt.tracks.trimming import PointRange


async def find_track(
    db_session: AsyncSession, *, viewer_id: UUID, session_id: UUID
) -> tuple[bytes | None, list[PointRange], bool] | None:
    """Return a visible session's track, its public ranges, and whether the viewer may see all."""
    result = await db_session.execute(
        select(
            StoredTrack.compressed_track, StoredTrack.public_ranges, is_author_or_member(viewer_id)
        )
        .outerjoin_from(TrainingSession, StoredTrack)
        .where(TrainingSession.id == session_id, is_session_visible(viewer_id))
    )
    return result.one_or_none()
