from hovtakt.auth.dependencies import CurrentUser, create_authenticated_router
from hovtakt.dependencies import PathId, RequestContext
from hovtakt.error_responses import describe_errors
from hovtakt.horses import service
from hovtakt.horses.schemas import HorseCreate, HorseDetail, HorseList, HorseUpdate

router = create_authenticated_router("horses")


@router.get("/horses")
async def list_horses(context: RequestContext, user: CurrentUser) -> HorseList:
    """List the horses on which the caller has a role. Unpaginated: the app needs all offline."""
    return await service.list_horses(context, user=user)


@router.post("/horses", status_code=201, responses=describe_errors(409))
async def create_horse(
    context: RequestContext, user: CurrentUser, body: HorseCreate
) -> HorseDetail:
    return await service.create_horse(context, user=user, body=body)


@router.get("/horses/{id}")
async def get_horse(context: RequestContext, user: CurrentUser, horse_id: PathId) -> HorseDetail:
    return await service.get_horse(context, user=user, horse_id=horse_id)


@router.patch("/horses/{id}")
async def update_horse(
    context: RequestContext, user: CurrentUser, horse_id: PathId, body: HorseUpdate
) -> HorseDetail:
    return await service.update_horse(context, user=user, horse_id=horse_id, body=body)
