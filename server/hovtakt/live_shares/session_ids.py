from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from hovtakt.errors import ConflictError
from hovtakt.live_shares.models import LiveShare

_SELECT_RIDER_ID = select(LiveShare.rider_id).where(LiveShare.session_id == bindparam("id"))


async def require_unreserved_id(
    db_session: AsyncSession, *, record_id: UUID, user_id: UUID | None
) -> None:
    """Viewers learn a ride's id before it is saved. A record with that id would block the save."""
    rider_id = await db_session.scalar(_SELECT_RIDER_ID, {"id": record_id})
    if rider_id not in (None, user_id):
        raise ConflictError(f"id {record_id} belongs to another rider's live share")
