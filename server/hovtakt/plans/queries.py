from collections.abc import Collection, Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, selectinload

from hovtakt.horses.access import select_member_horse_ids
from hovtakt.horses.models import HorseMember
from hovtakt.plans.models import PlanItem, PlanTick, WeekPlan
from hovtakt.sessions.access import is_session_visible
from hovtakt.users.access import is_user_visible
from hovtakt.users.models import User


def is_plan_in_effect(first_week_start: date, last_week_start: date) -> ColumnElement[bool]:
    """True for a `WeekPlan` that applies to at least one week in the inclusive range."""
    earlier_plan = aliased(WeekPlan)
    first_plan_start = (
        select(func.coalesce(func.max(earlier_plan.week_start), first_week_start))
        .where(earlier_plan.horse_id == WeekPlan.horse_id)
        .where(earlier_plan.week_start <= first_week_start)
        .scalar_subquery()
    )
    return WeekPlan.week_start.between(first_plan_start, last_week_start)


async def list_member_week_plans(
    db_session: AsyncSession, *, user_id: UUID, first_week_start: date, last_week_start: date
) -> Sequence[WeekPlan]:
    visible_assignee = PlanItem.assignee.and_(is_user_visible(User.id, user_id))
    result = await db_session.scalars(
        select(WeekPlan)
        .where(WeekPlan.horse_id.in_(select_member_horse_ids(user_id)))
        .where(is_plan_in_effect(first_week_start, last_week_start))
        .order_by(WeekPlan.week_start, WeekPlan.horse_id)
        .options(selectinload(WeekPlan.items).selectinload(visible_assignee))
    )
    return result.all()


async def list_member_ticks(
    db_session: AsyncSession, *, user_id: UUID, first_week_start: date, last_week_start: date
) -> Sequence[PlanTick]:
    result = await db_session.scalars(
        select(PlanTick)
        .where(PlanTick.horse_id.in_(select_member_horse_ids(user_id)))
        .where(PlanTick.week_start.between(first_week_start, last_week_start))
        .order_by(PlanTick.created_at, PlanTick.id)
        .options(selectinload(PlanTick.training_session.and_(is_session_visible(user_id))))
    )
    return result.all()


async def find_revision(
    db_session: AsyncSession, *, horse_id: UUID, week_start: date
) -> UUID | None:
    """Return the revision of the plan that applies to the week."""
    return await db_session.scalar(
        select(WeekPlan.revision).where(
            WeekPlan.horse_id == horse_id, is_plan_in_effect(week_start, week_start)
        )
    )


async def has_item(
    db_session: AsyncSession, *, horse_id: UUID, week_start: date, item_id: UUID
) -> bool:
    stored_id = await db_session.scalar(
        select(PlanItem.id)
        .join_from(WeekPlan, WeekPlan.items)
        .where(WeekPlan.horse_id == horse_id, is_plan_in_effect(week_start, week_start))
        .where(PlanItem.id == item_id)
    )
    return stored_id is not None


async def list_item_horse_ids(db_session: AsyncSession, *, item_ids: Collection[UUID]) -> set[UUID]:
    return set(
        await db_session.scalars(
            select(PlanItem.horse_id).where(PlanItem.id.in_(item_ids)).distinct()
        )
    )


async def list_member_ids(db_session: AsyncSession, *, horse_id: UUID) -> set[UUID]:
    return set(
        await db_session.scalars(
            select(HorseMember.user_id).where(HorseMember.horse_id == horse_id)
        )
    )


async def delete_week_plan(db_session: AsyncSession, *, horse_id: UUID, week_start: date) -> None:
    await db_session.execute(
        delete(WeekPlan).where(WeekPlan.horse_id == horse_id, WeekPlan.week_start == week_start)
    )


async def insert_tick(
    db_session: AsyncSession,
    *,
    horse_id: UUID,
    week_start: date,
    item_id: UUID,
    session_id: UUID | None,
    created_at: datetime,
) -> None:
    await db_session.execute(
        insert(PlanTick)
        .values(
            horse_id=horse_id,
            week_start=week_start,
            item_id=item_id,
            session_id=session_id,
            created_at=created_at,
        )
        .on_conflict_do_nothing()
    )


async def delete_ticks(
    db_session: AsyncSession, *, horse_id: UUID, week_start: date, item_id: UUID
) -> None:
    await db_session.execute(
        delete(PlanTick).filter_by(horse_id=horse_id, week_start=week_start, item_id=item_id)
    )
