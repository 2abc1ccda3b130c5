from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from hovtakt.horses.access import is_horse_visible
from hovtakt.horses.models import Horse
from hovtakt.horses.ownership import select_owned_horse_ids
from hovtakt.posts.models import Post, PostTag


async def find_post_for_edit(db_session: AsyncSession, *, post_id: UUID) -> Post | None:
    return await db_session.get(
        Post, post_id, options=[selectinload(Post.photo_attachments), selectinload(Post.tags)]
    )


async def filter_visible_horse_ids(
    db_session: AsyncSession, *, viewer_id: UUID, horse_ids: Collection[UUID]
) -> set[UUID]:
    statement = select(Horse.id).where(Horse.id.in_(horse_ids), is_horse_visible(viewer_id))
    return set(await db_session.scalars(statement))


async def delete_tags(db_session: AsyncSession, *, author_id: UUID, rider_id: UUID) -> None:
    """Remove `rider_id`, and the horses that they own, from the posts of `author_id`."""
    await db_session.execute(
        delete(PostTag).where(
            PostTag.post_id.in_(select(Post.id).filter_by(author_id=author_id)),
            or_(
                PostTag.user_id == rider_id, PostTag.horse_id.in_(select_owned_horse_ids(rider_id))
            ),
        )
    )
