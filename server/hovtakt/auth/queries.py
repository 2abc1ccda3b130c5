from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from hovtakt.auth.models import AuthSession
from hovtakt.users.models import User

_SELECT_SIGNED_IN_USER = (
    select(User)
    .join(AuthSession)
    .where(AuthSession.id == bindparam("auth_session_id"), User.deleted_at.is_(None))
)


async def find_signed_in_user(db_session: AsyncSession, *, auth_session_id: UUID) -> User | None:
    return await db_session.scalar(_SELECT_SIGNED_IN_USER, {"auth_session_id": auth_session_id})


async def lock_auth_session(
    db_session: AsyncSession, *, token_hash: str, now: datetime
) -> AuthSession | None:
    return await db_session.scalar(
        select(AuthSession)
        .join(User)
        .where(_has_token(token_hash), AuthSession.expires_at > now, User.deleted_at.is_(None))
        .with_for_update(of=AuthSession)
    )


async def lock_user(db_session: AsyncSession, condition: ColumnElement[bool]) -> User | None:
    """Reload the matching user. Every check or change of credentials holds this lock."""
    return await db_session.scalar(
        select(User)
        .where(condition, User.deleted_at.is_(None))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


async def delete_auth_session(db_session: AsyncSession, *, token_hash: str) -> UUID | None:
    """Return the id of the user whose session was deleted."""
    return await db_session.scalar(
        delete(AuthSession).where(_has_token(token_hash)).returning(AuthSession.user_id)
    )


async def delete_user_auth_sessions(
    db_session: AsyncSession, *, user_id: UUID, kept_id: UUID | None
) -> None:
    await db_session.execute(
        delete(AuthSession).where(
            AuthSession.user_id == user_id, AuthSession.id.is_distinct_from(kept_id)
        )
    )


def _has_token(token_hash: str) -> ColumnElement[bool]:
    return or_(AuthSession.token_hash == token_hash, AuthSession.previous_token_hash == token_hash)
