"""The route for pictures that leave the app. It is trimmed for the author too."""

from uuid import UUID

from pydantic import Field
from sqlalchemy import select

from hovtakt.context import Context
from hovtakt.errors import NotFoundError
from hovtakt.schemas import Schema
from hovtakt.sessions.access import is_session_visible
from hovtakt.sessions.models import TrainingSession
from hovtakt.tracks.models import StoredTrack
from hovtakt.tracks.schemas import PreviewLine
from hovtakt.users.models import User


class PublicRoute(Schema):
    lines: list[PreviewLine] = Field(description="Empty if no part of the route may be shown.")


async def get_public_route(context: Context, *, user: User, session_id: UUID) -> PublicRoute:
    result = await context.db_session.execute(
        select(StoredTrack.trimmed_preview)
        .outerjoin_from(TrainingSession, StoredTrack)
        .where(TrainingSession.id == session_id, is_session_visible(user.id))
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("session", session_id)
    return PublicRoute(lines=row.trimmed_preview or [])
