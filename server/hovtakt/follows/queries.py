from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hovtakt.follows.models import HorseFollow, UserFollow
from hovtakt.horses.ownership import select_owned_horse_ids
from hovtakt.pagination import TIMESTAMP_CURSOR, Keyset
from hovtakt.users.access import is_user_visible


def build_follower_keyset(model: type[UserFollow | HorseFollow]) -> Keyset:
    return Keyset(
        columns=(model.created_at, model.follower_id),
        cursor_type=TIMESTAMP_CURSOR,
        is_descending=True,
    )


async def count_horse_followers(
    db_session: AsyncSession, *, viewer_id: UUID, horse_id: UUID
) -> int:
    result = await db_session.execute(
        select(func.count()).where(
            HorseFollow.horse_id == horse_id, is_user_visible(HorseFollow.follower_id, viewer_id)
        )
    )
    return result.scalar_one()


async def insert_user_follow(
    db_session: AsyncSession, *, follower_id: UUID, user_id: UUID, created_at: datetime
) -> None:
    await db_session.execute(
        insert(UserFollow)
        .values(follower_id=follower_id, user_id=user_id, created_at=created_at)
        .on_conflict_do_nothing()
    )


async def insert_horse_follow(
    db_session: AsyncSession, *, follower_id: UUID, horse_id: UUID, created_at: datetime
) -> None:
    await db_session.execute(
        insert(HorseFollow)
        .values(follower_id=follower_id, horse_id=horse_id, created_at=created_at)
        .on_conflict_do_nothing()
    )


async def delete_user_follow(db_session: AsyncSession, *, follower_id: UUID, user_id: UUID) -> None:
    await db_session.execute(delete(UserFollow).filter_by(follower_id=follower_id, user_id=user_id))


async def delete_horse_follow(
    db_session: AsyncSession, *, follower_id: UUID, horse_id: UUID
) -> None:
    await db_session.execute(
        delete(HorseFollow).filter_by(follower_id=follower_id, horse_id=horse_id)
    )


async def delete_blocked_horse_follows(
    db_session: AsyncSession, *, horse_id: UUID, owner_id: UUID
) -> None:
    """Apply the blocks of the horse's new owner to its followers."""
    await db_session.execute(
        delete(HorseFollow).where(
            HorseFollow.horse_id == horse_id, ~is_user_visible(HorseFollow.follower_id, owner_id)
        )
    )


async def list_followed_horse_ids(
    db_session: AsyncSession, *, follower_id: UUID, owner_id: UUID
) -> Sequence[UUID]:
    """List the horses of `owner_id` that `follower_id` follows."""
    horse_ids = await db_session.scalars(
        select(HorseFollow.horse_id).where(
            HorseFollow.follower_id == follower_id,
            HorseFollow.horse_id.in_(select_owned_horse_ids(owner_id)),
        )
    )
    return horse_ids.all()
