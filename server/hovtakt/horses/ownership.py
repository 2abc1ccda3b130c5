from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from hovtakt.horses.models import HorseMember, HorseRole


def select_owned_horse_ids(owner_id: UUID) -> Select[UUID]:
    return select(HorseMember.horse_id).filter_by(user_id=owner_id, role=HorseRole.OWNER)


async def find_owner_id(db_session: AsyncSession, *, horse_id: UUID) -> UUID | None:
    """Return None for an unknown horse, and for one that was deleted with its owner's account."""
    return await db_session.scalar(
        select(HorseMember.user_id).filter_by(horse_id=horse_id, role=HorseRole.OWNER)
    )
