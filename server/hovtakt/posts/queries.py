from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from hovtakt.events.access import is_event_visible
from hovtakt.events.models import Event
from hovtakt.horses.access import is_horse_visible
from hovtakt.horses.models import Horse
from hovtakt.posts.models import Post


async def find_post_for_edit(db_session: AsyncSession, *, post_id: UUID) -> Post | None:
    return await db_session.get(
        Post, post_id, options=[selectinload(Post.photo_attachments), selectinload(Post.tags)]
    )


async def filter_visible_horse_ids(
    db_session: AsyncSession, *, viewer_id: UUID, horse_ids: Collection[UUID]
) -> set[UUID]:
    statement = select(Horse.id).where(Horse.id.in_(horse_ids), is_horse_visible(viewer_id))
    return set(await db_session.scalars(statement))


async def has_visible_event(db_session: AsyncSession, *, viewer_id: UUID, event_id: UUID) -> bool:
    statement = select(Event.id).where(Event.id == event_id, is_event_visible(viewer_id))
    return await db_session.scalar(statement) is not None
