from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hovtakt.pagination import TIMESTAMP_CURSOR, Keyset
from hovtakt.treat_caches.access import is_cache_visible
from hovtakt.treat_caches.limits import MAX_LISTED_CACHE_COUNT
from hovtakt.treat_caches.models import TreatCache, TreatCacheFind, TreatCacheTombstone
from hovtakt.users.access import is_user_visible
from hovtakt.users.models import User
from hovtakt.users.queries import USER_SUMMARY_OPTIONS

FINDER_KEYSET = Keyset(
    columns=(TreatCacheFind.found_at, TreatCacheFind.id),
    cursor_type=TIMESTAMP_CURSOR,
    is_descending=True,
)


def select_cache_details(viewer_id: UUID) -> Select[TreatCache, User, int, datetime]:
    """Select arguments of `serialize_cache`: own caches, then unfound ones, then found ones."""
    is_find_of_cache = TreatCacheFind.cache_id == TreatCache.id
    finder_count = (
        select(func.count())
        .where(is_find_of_cache, is_user_visible(TreatCacheFind.user_id, viewer_id))
        .scalar_subquery()
    )
    found_at = (
        select(TreatCacheFind.found_at)
        .where(is_find_of_cache, TreatCacheFind.user_id == viewer_id)
        .scalar_subquery()
    )
    return (
        select(TreatCache, User, finder_count, found_at)
        .join(User, User.id == TreatCache.owner_id)
        .where(is_cache_visible(viewer_id))
        .options(*USER_SUMMARY_OPTIONS)
        .order_by(
            TreatCache.owner_id != viewer_id,
            found_at.is_not(None),
            TreatCache.created_at.desc(),
            TreatCache.id,
        )
        .limit(MAX_LISTED_CACHE_COUNT)
    )


def select_finders(*, viewer_id: UUID, cache_id: UUID) -> Select[User, datetime]:
    return (
        select(User, TreatCacheFind.found_at)
        .join(TreatCacheFind, TreatCacheFind.user_id == User.id)
        .where(TreatCacheFind.cache_id == cache_id, is_user_visible(User.id, viewer_id))
        .options(*USER_SUMMARY_OPTIONS)
    )


async def find_visible_cache(
    db_session: AsyncSession, *, viewer_id: UUID, cache_id: UUID
) -> TreatCache | None:
    return await db_session.scalar(
        select(TreatCache).where(TreatCache.id == cache_id, is_cache_visible(viewer_id))
    )


async def count_own_caches(db_session: AsyncSession, *, owner_id: UUID) -> int:
    statement = select(func.count()).where(TreatCache.owner_id == owner_id)
    return (await db_session.execute(statement)).scalar_one()


async def insert_find(
    db_session: AsyncSession, *, cache_id: UUID, user_id: UUID, found_at: datetime
) -> None:
    await db_session.execute(
        insert(TreatCacheFind)
        .values(cache_id=cache_id, user_id=user_id, found_at=found_at)
        .on_conflict_do_nothing()
    )


async def insert_tombstone(db_session: AsyncSession, *, owner_id: UUID, cache_id: UUID) -> None:
    await db_session.execute(
        insert(TreatCacheTombstone)
        .values(owner_id=owner_id, cache_id=cache_id)
        .on_conflict_do_nothing()
    )
