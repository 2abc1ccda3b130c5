from typing import Annotated

from fastapi import Path, Query

from hovtakt.auth.dependencies import CurrentUser, create_authenticated_router
from hovtakt.dependencies import PathId, RequestContext
from hovtakt.error_responses import describe_errors
from hovtakt.plans import service, ticks
from hovtakt.plans.schemas import PlanCalendar, PlanTickCreate, WeekPlanUpdate, WeekStart

router = create_authenticated_router("plans")


@router.get("/plans")
async def get_plan_calendar(
    context: RequestContext,
    user: CurrentUser,
    week_start: Annotated[WeekStart | None, Query(alias="weekStart")] = None,
) -> PlanCalendar:
    """Return the plans and ticks of all the caller's horses.

    With `weekStart` they cover that week. Without it they cover the last four weeks, the current
    week and all later weeks, which is what the app stores for use offline.
    """
    return await service.get_plan_calendar(context, user=user, week_start=week_start)


@router.put("/horses/{id}/plans/{weekStart}", responses=describe_errors(409))
async def set_week_plan(
    context: RequestContext,
    user: CurrentUser,
    horse_id: PathId,
    week_start: Annotated[WeekStart, Path(alias="weekStart")],
    body: WeekPlanUpdate,
) -> PlanCalendar:
    """Set the plan that repeats from `weekStart`, and return the result of `GET /plans`."""
    await service.set_week_plan(
        context, user=user, horse_id=horse_id, week_start=week_start, body=body
    )
    return await service.get_plan_calendar(context, user=user)


@router.post("/plan-items/{id}/tick", status_code=204)
async def tick_plan_item(
    context: RequestContext, user: CurrentUser, item_id: PathId, body: PlanTickCreate
) -> None:
    """Mark the item as done in one week. An item that the week does not have is ignored."""
    await ticks.tick_item(context, user=user, item_id=item_id, week_start=body.week_start)


@router.delete("/plan-items/{id}/tick", status_code=204)
async def untick_plan_item(
    context: RequestContext,
    user: CurrentUser,
    item_id: PathId,
    week_start: Annotated[WeekStart, Query(alias="weekStart")],
) -> None:
    await ticks.untick_item(context, user=user, item_id=item_id, week_start=week_start)
