from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hovtakt.feed.models import FeedItem
from hovtakt.horses.models import HorseMember, HorseRole
from hovtakt.horses.permissions import HorsePermission, list_permissions

_EDITOR_ROLES = [role for role in HorseRole if HorsePermission.EDIT in list_permissions(role)]


async def find_horse_owner_ids(
    db_session: AsyncSession, *, horse_ids: Collection[UUID | None]
) -> set[UUID]:
    """Return the owners and co-owners of the horses."""
    statement = select(HorseMember.user_id).where(
        HorseMember.horse_id.in_(horse_ids), HorseMember.role.in_(_EDITOR_ROLES)
    )
    return set(await db_session.scalars(statement))


async def find_item_owner_ids(db_session: AsyncSession, item: FeedItem) -> set[UUID]:
    """Return who is notified about `item` and may delete its comments."""
    if item.author_id:
        return {item.author_id}
    return await find_horse_owner_ids(db_session, horse_ids=[item.horse_id])
