from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hovtakt.merits.models import Merit

MeritT = TypeVar("MeritT", bound=Merit)


async def list_merits(
    db_session: AsyncSession, model: type[MeritT], *, horse_id: UUID
) -> Sequence[MeritT]:
    result = await db_session.scalars(
        select(model)
        .where(model.horse_id == horse_id)
        .order_by(model.date.desc(), model.created_at.desc(), model.id)
    )
    return result.all()


async def count_merits(db_session: AsyncSession, model: type[Merit], *, horse_id: UUID) -> int:
    result = await db_session.execute(select(func.count()).where(model.horse_id == horse_id))
    return result.scalar_one()
