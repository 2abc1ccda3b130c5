from typing import Annotated

from fastapi import Query

from hovtakt.auth.dependencies import CurrentUser, create_authenticated_router
from hovtakt.dependencies import PathId, RequestContext
from hovtakt.statistics import service
from hovtakt.statistics.schemas import WeeklyStatistics

router = create_authenticated_router("statistics")


@router.get("/horses/{id}/weekly-statistics")
async def get_weekly_statistics(
    context: RequestContext,
    user: CurrentUser,
    horse_id: PathId,
    week_count: Annotated[int, Query(alias="weekCount", ge=1, le=106)] = 9,
) -> WeeklyStatistics:
    return await service.get_weekly_statistics(
        context, user=user, horse_id=horse_id, week_count=week_count
    )
