from hovtakt.auth.dependencies import CurrentUser, create_authenticated_router
from hovtakt.dependencies import PathId, RequestContext
from hovtakt.error_responses import describe_errors
from hovtakt.pagination import Page, PageQuery
from hovtakt.stables import service
from hovtakt.stables.schemas import StableCreate, StableDetail, StableMembership
from hovtakt.text_search import SearchQuery
from hovtakt.users.schemas import UserSummary

router = create_authenticated_router("stables")


@router.get("/stables")
async def search_stables(
    context: RequestContext, user: CurrentUser, page: PageQuery, query: SearchQuery = ""
) -> Page[StableDetail]:
    """Find stables by name and region, ignoring case and accents."""
    return await service.search_stables(context, user=user, query=query, page=page)


@router.post("/stables", status_code=201, responses=describe_errors(429))
async def create_stable(
    context: RequestContext, user: CurrentUser, body: StableCreate
) -> StableDetail:
    """Create a stable without joining it, or return the one with the same name and region."""
    return await service.create_stable(context, user=user, body=body)


@router.get("/stables/{id}")
async def get_stable(context: RequestContext, user: CurrentUser, stable_id: PathId) -> StableDetail:
    return await service.get_stable(context, user=user, stable_id=stable_id)


@router.get("/stables/{id}/members")
async def list_stable_members(
    context: RequestContext, user: CurrentUser, stable_id: PathId, page: PageQuery
) -> Page[UserSummary]:
    return await service.list_members(context, user=user, stable_id=stable_id, page=page)


@router.put("/me/stable", status_code=204)
async def set_stable_membership(
    context: RequestContext, user: CurrentUser, body: StableMembership
) -> None:
    await service.set_membership(context, user=user, stable_id=body.stable_id)
