from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from hovtakt.sessions.access import is_author_or_member, is_session_visible
from hovtakt.sessions.models import TrainingSession
from hovtakt.tracks.models import StoredTrack
from hovtakt.tracks.trimming import PointRange
from hovtakt.users.access import VIEWER_ID

_SELECT_TRACK = (
    select(StoredTrack.compressed_track, StoredTrack.public_ranges, is_author_or_member(VIEWER_ID))
    .outerjoin_from(TrainingSession, StoredTrack)
    .where(TrainingSession.id == bindparam("session_id"), is_session_visible(VIEWER_ID))
)


async def find_track(
    db_session: AsyncSession, *, viewer_id: UUID, session_id: UUID
) -> tuple[bytes | None, list[PointRange], bool] | None:
    """Return a visible session's track, its public ranges, and whether the viewer may see all."""
    result = await db_session.execute(
        _SELECT_TRACK, {"viewer_id": viewer_id, "session_id": session_id}
    )
    return result.one_or_none()
