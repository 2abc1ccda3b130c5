from datetime import date, timedelta
from uuid import UUID

from hovtakt.context import Context
from hovtakt.database import lock_id
from hovtakt.dates import get_local_date, get_week_start
from hovtakt.errors import ConflictError, InvalidFieldError
from hovtakt.horses.permissions import HorsePermission
from hovtakt.horses.service import require_permission
from hovtakt.plans import queries
from hovtakt.plans.models import PlanItem, WeekPlan
from hovtakt.plans.schemas import PlanCalendar, PlanItemUpdate, WeekPlanUpdate
from hovtakt.plans.serializers import serialize_tick, serialize_week_plan
from hovtakt.users.models import User

DEFAULT_HISTORY = timedelta(weeks=4)


class PlanChangedError(ConflictError):
    code = "plan_changed"


class PlanWeekEndedError(ConflictError):
    code = "plan_week_ended"


async def get_plan_calendar(
    context: Context, *, user: User, week_start: date | None = None
) -> PlanCalendar:
    first_week_start = week_start or _get_current_week_start(context, user) - DEFAULT_HISTORY
    week_range = {"first_week_start": first_week_start, "last_week_start": week_start or date.max}
    week_plans = await queries.list_member_week_plans(
        context.db_session, user_id=user.id, **week_range
    )
    ticks = await queries.list_member_ticks(context.db_session, user_id=user.id, **week_range)
    return PlanCalendar(
        first_week_start=first_week_start,
        week_plans=[serialize_week_plan(week_plan) for week_plan in week_plans],
        ticks=[serialize_tick(tick) for tick in ticks],
    )


async def set_week_plan(
    context: Context, *, user: User, horse_id: UUID, week_start: date, body: WeekPlanUpdate
) -> None:
    await lock_id(context.db_session, horse_id)
    await require_permission(
        context, user=user, horse_id=horse_id, permission=HorsePermission.MANAGE_PLAN
    )
    current_week_start = _get_current_week_start(context, user)
    if week_start < current_week_start:
        raise PlanWeekEndedError(
            f"weekStart must be {current_week_start} or later, got {week_start}"
        )
    revision = await queries.find_revision(
        context.db_session, horse_id=horse_id, week_start=week_start
    )
    if body.base_revision != revision:
        raise PlanChangedError(f"baseRevision must be {revision}, got {body.base_revision}")
    await _validate_items(context, horse_id, body.items)

    await queries.delete_week_plan(context.db_session, horse_id=horse_id, week_start=week_start)
    items = [PlanItem(**dict(item), position=index) for index, item in enumerate(body.items)]
    week_plan = WeekPlan(
        horse_id=horse_id, week_start=week_start, template=body.template, items=items
    )
    context.db_session.add(week_plan)
    await context.db_session.flush()
    # The next read must load the items in day order, with their assignees.
    context.db_session.expunge(week_plan)


async def _validate_items(context: Context, horse_id: UUID, items: list[PlanItemUpdate]) -> None:
    item_horse_ids = await queries.list_item_horse_ids(
        context.db_session, item_ids=[item.id for item in items]
    )
    if item_horse_ids - {horse_id}:
        raise ConflictError(f"items contains an id of a horse other than {horse_id}")
    member_ids = await queries.list_member_ids(context.db_session, horse_id=horse_id)
    for index, item in enumerate(items):
        if item.assignee_id and item.assignee_id not in member_ids:
            raise InvalidFieldError(
                f"items.{index}.assigneeId",
                f"must be a member of horse {horse_id}, got {item.assignee_id}",
            )


def _get_current_week_start(context: Context, user: User) -> date:
    return get_week_start(get_local_date(context.now, user.time_zone))
