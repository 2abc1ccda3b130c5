from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from hovtakt.horses.access import is_horse_visible
from hovtakt.horses.models import Horse, HorseMember, HorseRole
from hovtakt.users.access import VIEWER_ID
from hovtakt.users.models import User
from hovtakt.users.queries import USER_SUMMARY_OPTIONS

HORSE_SUMMARY_OPTIONS = (joinedload(Horse.photo),)

_SELECT_HORSES_WITH_ROLE = (
    select(Horse, HorseMember.role)
    .outerjoin(Horse.members.and_(HorseMember.user_id == VIEWER_ID))
    .where(is_horse_visible(VIEWER_ID))
    .options(*HORSE_SUMMARY_OPTIONS)
)
_SELECT_HORSE_WITH_ROLE = _SELECT_HORSES_WITH_ROLE.where(
    Horse.id == bindparam("horse_id")
).execution_options(populate_existing=True)
_SELECT_MEMBER_HORSES = _SELECT_HORSES_WITH_ROLE.where(HorseMember.user_id == VIEWER_ID).order_by(
    HorseMember.created_at, Horse.search_name, Horse.id
)


async def find_horse_with_role(
    db_session: AsyncSession, *, viewer_id: UUID, horse_id: UUID
) -> tuple[Horse, HorseRole | None] | None:
    result = await db_session.execute(
        _SELECT_HORSE_WITH_ROLE, {"viewer_id": viewer_id, "horse_id": horse_id}
    )
    return result.one_or_none()


async def list_member_horses(
    db_session: AsyncSession, *, user_id: UUID
) -> Sequence[tuple[Horse, HorseRole]]:
    result = await db_session.execute(_SELECT_MEMBER_HORSES, {"viewer_id": user_id})
    return result.all()


async def list_members(
    db_session: AsyncSession, *, horse_id: UUID, user_condition: ColumnElement[bool]
) -> Sequence[tuple[User, HorseRole]]:
    """List the owner, then co-owners, then riders."""
    result = await db_session.execute(
        select(User, HorseMember.role)
        .join(HorseMember, HorseMember.user_id == User.id)
        .where(HorseMember.horse_id == horse_id, user_condition)
        .options(*USER_SUMMARY_OPTIONS)
        .order_by(
            HorseMember.role != HorseRole.OWNER,
            HorseMember.role != HorseRole.COOWNER,
            User.search_name,
            User.id,
        )
    )
    return result.all()


async def count_members(db_session: AsyncSession, *, horse_id: UUID) -> int:
    result = await db_session.execute(select(func.count()).where(HorseMember.horse_id == horse_id))
    return result.scalar_one()
