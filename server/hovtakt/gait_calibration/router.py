from hovtakt.auth.dependencies import CurrentUser, create_authenticated_router
from hovtakt.dependencies import PathId, RequestContext
from hovtakt.gait_calibration import service
from hovtakt.gait_calibration.schemas import CorrectedRideList

router = create_authenticated_router("gait_calibration")


@router.get("/horses/{id}/gait-calibration")
async def list_corrected_rides(
    context: RequestContext, user: CurrentUser, horse_id: PathId
) -> CorrectedRideList:
    """List the rides from which the app derives the horse's speed ranges. Members only."""
    return await service.list_corrected_rides(context, user=user, horse_id=horse_id)


@router.delete("/horses/{id}/gait-calibration", status_code=204)
async def reset_gait_calibration(
    context: RequestContext, user: CurrentUser, horse_id: PathId
) -> None:
    """Exclude all earlier rides from the calibration. The rides themselves do not change."""
    await service.reset_calibration(context, user=user, horse_id=horse_id)
