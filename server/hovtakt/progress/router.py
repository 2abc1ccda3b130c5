from typing import Annotated

from fastapi import Query

from hovtakt.auth.dependencies import CurrentUser, create_authenticated_router
from hovtakt.dependencies import PathId, RequestContext
from hovtakt.progress import service
from hovtakt.progress.schemas import HorseProgress
from hovtakt.schemas import CalendarDate

router = create_authenticated_router("progress")


@router.get("/horses/{id}/progress")
async def get_horse_progress(
    context: RequestContext,
    user: CurrentUser,
    horse_id: PathId,
    first_date: Annotated[CalendarDate, Query(alias="firstDate")],
    last_date: Annotated[CalendarDate, Query(alias="lastDate")],
) -> HorseProgress:
    """Total each day from `firstDate` to `lastDate` inclusive, at most a year."""
    return await service.get_progress(
        context, user=user, horse_id=horse_id, first_date=first_date, last_date=last_date
    )
