from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from hovtakt.pagination import TEXT_CURSOR, Keyset
from hovtakt.text_search import matches_search
from hovtakt.users.access import is_user_visible
from hovtakt.users.models import Language, User

USER_SUMMARY_OPTIONS = (joinedload(User.photo), joinedload(User.stable))
USER_NAME_KEYSET = Keyset(columns=(User.search_name, User.id), cursor_type=TEXT_CURSOR)


def select_user_summaries(viewer_id: UUID) -> Select[User]:
    """Select the users that the viewer may see, ready for `serialize_user_summary`."""
    return select(User).where(is_user_visible(User.id, viewer_id)).options(*USER_SUMMARY_OPTIONS)


def select_matching_users(*, viewer_id: UUID, query: str) -> Select[User]:
    return select_user_summaries(viewer_id).where(
        User.id != viewer_id,
        User.display_name.is_not(None),
        matches_search(User.search_name, query),
    )


async def filter_visible_user_ids(
    db_session: AsyncSession, *, viewer_id: UUID, user_ids: Collection[UUID]
) -> set[UUID]:
    """Return those of `user_ids` that exist and that the viewer may see."""
    if not user_ids:
        return set()
    statement = select(User.id).where(User.id.in_(user_ids), is_user_visible(User.id, viewer_id))
    return set(await db_session.scalars(statement))


async def find_user_by_email(db_session: AsyncSession, *, email: str) -> User | None:
    return await db_session.scalar(
        select(User).where(User.email == email, User.deleted_at.is_(None))
    )


async def load_account(db_session: AsyncSession, *, user_id: UUID) -> User:
    return await db_session.get_one(
        User, user_id, options=USER_SUMMARY_OPTIONS, populate_existing=True
    )


async def insert_user(
    db_session: AsyncSession,
    *,
    email: str,
    password_hash: str | None,
    language: Language,
    time_zone: str,
    created_at: datetime,
) -> User | None:
    """Return None if `email` already belongs to an account."""
    return await db_session.scalar(
        insert(User)
        .values(
            email=email,
            password_hash=password_hash,
            language=language,
            time_zone=time_zone,
            created_at=created_at,
        )
        .on_conflict_do_nothing()
        .returning(User)
    )
