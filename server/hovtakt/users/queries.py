from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func, select, union_all
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from hovtakt.follows.access import select_followed_user_ids, select_follower_ids
from hovtakt.horses.access import select_member_horse_ids
from hovtakt.horses.models import HorseMember
from hovtakt.pagination import TEXT_CURSOR, Keyset
from hovtakt.text_search import matches_search
from hovtakt.users.access import is_user_visible
from hovtakt.users.models import Language, User

USER_SUMMARY_OPTIONS = (joinedload(User.photo), joinedload(User.stable))
USER_NAME_KEYSET = Keyset(columns=(User.search_name, User.id), cursor_type=TEXT_CURSOR)


def select_user_summaries(viewer_id: UUID) -> Select[User]:
    """Select the users that the viewer may see, ready for `serialize_user_summary`."""
    return select(User).where(is_user_visible(User.id, viewer_id)).options(*USER_SUMMARY_OPTIONS)


def is_user_listed(viewer_id: UUID) -> ColumnElement[bool]:
    """True for a `User` that the viewer may see and that has finished the profile setup."""
    return and_(User.display_name.is_not(None), is_user_visible(User.id, viewer_id))


def select_listed_users(viewer_id: UUID) -> Select[User]:
    return select(User).where(is_user_listed(viewer_id)).options(*USER_SUMMARY_OPTIONS)


def select_listed_user_count(viewer_id: UUID) -> Select[int]:
    return select(func.count()).select_from(User).where(is_user_listed(viewer_id))


def select_stablemate_ids(user_id: UUID) -> Select[UUID]:
    """Select the members of the user's stable, including the user."""
    stable_id = select(User.stable_id).where(User.id == user_id).correlate(None).scalar_subquery()
    return select(User.id).where(User.stable_id == stable_id).correlate(None)


def _is_related_user(user_id: UUID) -> ColumnElement[bool]:
    return User.id.in_(
        union_all(
            select_follower_ids(user_id),
            select_followed_user_ids(user_id),
            select_stablemate_ids(user_id),
            select(HorseMember.user_id)
            .where(HorseMember.horse_id.in_(select_member_horse_ids(user_id)))
            .correlate(None),
        )
    )


def select_contact_ids(user_id: UUID) -> Select[UUID]:
    """Select the user's visible followers, followed riders, stablemates and horse co-members."""
    return (
        select(User.id)
        .where(User.id != user_id, is_user_listed(user_id), _is_related_user(user_id))
        .correlate(None)
    )


def select_matching_users(*, viewer_id: UUID, query: str) -> Select[User]:
    """Select other riders by name, or the viewer's contacts if `query` is blank."""
    statement = select_listed_users(viewer_id).where(User.id != viewer_id)
    if not query.strip():
        return statement.where(_is_related_user(viewer_id))
    return statement.where(matches_search(User.search_name, query))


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
