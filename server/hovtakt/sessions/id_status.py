"""Lets a GPX import, whose session id follows from the file, check that id before using it."""

from typing import Literal
from uuid import UUID

from hovtakt.context import Context
from hovtakt.schemas import Schema
from hovtakt.sessions import queries
from hovtakt.users.models import User


class SessionIdStatus(Schema):
    status: Literal["unused", "stored", "deleted"]


async def get_id_status(context: Context, *, user: User, session_id: UUID) -> SessionIdStatus:
    """Another rider's id is reported as unused, so the answer reveals no hidden session."""
    if await queries.find_rider_id(context.db_session, session_id=session_id) == user.id:
        return SessionIdStatus(status="stored")
    if await queries.has_tombstone(context.db_session, rider_id=user.id, session_id=session_id):
        return SessionIdStatus(status="deleted")
    return SessionIdStatus(status="unused")
