from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hovtakt.engagement.access import is_comment_visible, is_like_visible
from hovtakt.engagement.models import Comment, Like
from hovtakt.pagination import TIMESTAMP_CURSOR, Keyset
from hovtakt.users.models import User
from hovtakt.users.queries import USER_SUMMARY_OPTIONS

LIKE_KEYSET = Keyset(
    columns=(Like.created_at, Like.user_id), cursor_type=TIMESTAMP_CURSOR, is_descending=True
)
COMMENT_KEYSET = Keyset(
    columns=(Comment.created_at, Comment.id), cursor_type=TIMESTAMP_CURSOR, is_descending=True
)


def select_likers(*, viewer_id: UUID, item_id: UUID) -> Select[User]:
    return (
        select(User)
        .join(Like, Like.user_id == User.id)
        .where(Like.item_id == item_id, is_like_visible(viewer_id))
        .options(*USER_SUMMARY_OPTIONS)
    )


async def insert_like(
    db_session: AsyncSession, *, item_id: UUID, user_id: UUID, now: datetime
) -> None:
    await db_session.execute(
        insert(Like)
        .values(item_id=item_id, user_id=user_id, created_at=now)
        .on_conflict_do_nothing()
    )


async def delete_like(db_session: AsyncSession, *, item_id: UUID, user_id: UUID) -> None:
    await db_session.execute(delete(Like).where(Like.item_id == item_id, Like.user_id == user_id))


def select_item_comments(*, viewer_id: UUID, item_id: UUID) -> Select[Comment, User]:
    return (
        select(Comment, User)
        .join(User, User.id == Comment.author_id)
        .where(Comment.item_id == item_id, is_comment_visible(viewer_id))
        .options(*USER_SUMMARY_OPTIONS)
    )


async def find_comment(
    db_session: AsyncSession, *, viewer_id: UUID, comment_id: UUID
) -> Comment | None:
    return await db_session.scalar(
        select(Comment).where(Comment.id == comment_id, is_comment_visible(viewer_id))
    )


async def delete_comment(db_session: AsyncSession, *, comment_id: UUID) -> Comment | None:
    return await db_session.scalar(
        delete(Comment).where(Comment.id == comment_id).returning(Comment)
    )
