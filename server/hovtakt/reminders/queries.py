from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hovtakt.reminders.models import ReminderRun
from hovtakt.users.models import User


async def list_time_zones(db_session: AsyncSession) -> Sequence[str]:
    return (await db_session.scalars(select(User.time_zone).distinct())).all()


async def list_users_without_run(
    db_session: AsyncSession, *, time_zone: str, local_date: date, created_before: datetime
) -> Sequence[User]:
    has_run = exists().where(ReminderRun.user_id == User.id, ReminderRun.local_date >= local_date)
    result = await db_session.scalars(
        select(User).where(
            User.time_zone == time_zone,
            User.created_at < created_before,
            User.deleted_at.is_(None),
            ~has_run,
        )
    )
    return result.all()


async def claim_run(db_session: AsyncSession, *, user_id: UUID, local_date: date) -> bool:
    """Return true in one transaction per user and date. A rollback releases the claim."""
    claimed_id = await db_session.scalar(
        insert(ReminderRun)
        .values(user_id=user_id, local_date=local_date)
        .on_conflict_do_update(
            index_elements=[ReminderRun.user_id],
            set_={"local_date": local_date},
            where=ReminderRun.local_date < local_date,
        )
        .returning(ReminderRun.user_id)
    )
    return claimed_id is not None
