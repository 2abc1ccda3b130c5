from hovtakt.auth.dependencies import CurrentUser, create_authenticated_router
from hovtakt.dependencies import PathId, RequestContext
from hovtakt.pagination import Page, PageQuery
from hovtakt.profiles import service
from hovtakt.profiles.schemas import HorseListing, RiderProfile
from hovtakt.text_search import SearchQuery

router = create_authenticated_router("profiles")


@router.get("/users/{id}")
async def get_profile(context: RequestContext, user: CurrentUser, rider_id: PathId) -> RiderProfile:
    return await service.get_profile(context, user=user, rider_id=rider_id)


@router.get("/search/horses")
async def search_horses(
    context: RequestContext, user: CurrentUser, page: PageQuery, query: SearchQuery = ""
) -> Page[HorseListing]:
    """Find horses by name, ignoring case and accents. A blank `q` lists suggestions."""
    return await service.search_horses(context, user=user, query=query, page=page)
