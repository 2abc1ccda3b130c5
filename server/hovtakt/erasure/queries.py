from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from hovtakt.feed.models import FeedItem
from hovtakt.horses.models import Horse, HorseMember, HorseRole
from hovtakt.media.models import Photo
from hovtakt.users.models import User
from hovtakt.users.queries import USER_SUMMARY_OPTIONS


async def list_deleted_users(
    db_session: AsyncSession, *, overdue_before: datetime
) -> Sequence[tuple[UUID, bool]]:
    """Return each deleted user's id, and whether the deletion precedes `overdue_before`."""
    result = await db_session.execute(
        select(User.id, User.deleted_at < overdue_before)
        .where(User.deleted_at.is_not(None))
        .order_by(User.deleted_at)
    )
    return result.all()


async def try_lock_deleted_user(db_session: AsyncSession, *, user_id: UUID) -> bool:
    """The lock also blocks every insert that refers to the user."""
    locked_id = await db_session.scalar(
        select(User.id)
        .where(User.id == user_id, User.deleted_at.is_not(None))
        .with_for_update(skip_locked=True)
    )
    return locked_id is not None


async def delete_user(db_session: AsyncSession, *, user_id: UUID) -> None:
    """Foreign keys cascade to the user's records, and to the notifications that name the user."""
    await db_session.execute(delete(User).where(User.id == user_id))


async def list_membership_horse_ids(db_session: AsyncSession, *, user_id: UUID) -> Sequence[UUID]:
    """Ordered by id, because a fixed lock order prevents deadlocks."""
    horse_ids = await db_session.scalars(
        select(HorseMember.horse_id).filter_by(user_id=user_id).order_by(HorseMember.horse_id)
    )
    return horse_ids.all()


async def delete_membership(
    db_session: AsyncSession, *, horse_id: UUID, user_id: UUID
) -> HorseRole | None:
    """Return the role that the user had."""
    statement = delete(HorseMember).filter_by(horse_id=horse_id, user_id=user_id)
    return await db_session.scalar(statement.returning(HorseMember.role))


async def find_successor(db_session: AsyncSession, *, horse_id: UUID) -> User | None:
    """Return the co-owner who has been a member of the horse the longest."""
    return await db_session.scalar(
        select(User)
        .join(HorseMember, HorseMember.user_id == User.id)
        .where(HorseMember.horse_id == horse_id, HorseMember.role == HorseRole.COOWNER)
        .where(User.deleted_at.is_(None))
        .options(*USER_SUMMARY_OPTIONS)
        .order_by(HorseMember.created_at, User.id)
        .limit(1)
    )


async def reassign_horse_photos(db_session: AsyncSession, *, uploader_id: UUID) -> None:
    """Give the uploader's photos of remaining horses to the owners of those horses."""
    await db_session.execute(
        update(Photo)
        .where(Photo.uploader_id == uploader_id, Photo.uploaded_at.is_not(None))
        .where(Horse.photo_id == Photo.id, Horse.deleted_at.is_(None))
        .where(HorseMember.horse_id == Horse.id, HorseMember.role == HorseRole.OWNER)
        .values(uploader_id=HorseMember.user_id)
    )


async def list_deleted_horse_ids(db_session: AsyncSession) -> Sequence[UUID]:
    return (await db_session.scalars(select(Horse.id).where(Horse.deleted_at.is_not(None)))).all()


async def delete_horse(db_session: AsyncSession, *, horse_id: UUID) -> UUID | None:
    """Return the id of the photo that the horse had."""
    return await db_session.scalar(delete(Horse).filter_by(id=horse_id).returning(Horse.photo_id))


async def list_merit_item_ids(db_session: AsyncSession, *, horse_id: UUID) -> Sequence[UUID]:
    statement = select(FeedItem.id).filter_by(horse_id=horse_id, author_id=None)
    return (await db_session.scalars(statement)).all()
