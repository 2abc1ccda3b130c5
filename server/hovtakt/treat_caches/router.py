from hovtakt.auth.dependencies import CurrentUser, create_authenticated_router
from hovtakt.dependencies import PathId, RequestContext
from hovtakt.error_responses import describe_errors
from hovtakt.pagination import Page, PageQuery
from hovtakt.treat_caches import service
from hovtakt.treat_caches.schemas import (
    TreatCacheCreate,
    TreatCacheDetail,
    TreatCacheFindCreate,
    TreatCacheFinder,
    TreatCacheList,
    TreatCacheUpdate,
)

router = create_authenticated_router("treat_caches")


@router.get("/caches")
async def list_treat_caches(context: RequestContext, user: CurrentUser) -> TreatCacheList:
    """List the caller's caches and those of the riders that the caller follows."""
    return await service.list_caches(context, user=user)


@router.post("/caches", status_code=201, responses=describe_errors(409, 410))
async def create_treat_cache(
    context: RequestContext, user: CurrentUser, body: TreatCacheCreate
) -> TreatCacheDetail:
    """Hide a cache. A repeat returns the stored one."""
    return await service.create_cache(context, user=user, body=body)


@router.patch("/caches/{id}")
async def update_treat_cache(
    context: RequestContext, user: CurrentUser, cache_id: PathId, body: TreatCacheUpdate
) -> TreatCacheDetail:
    return await service.update_cache(context, user=user, cache_id=cache_id, body=body)


@router.delete("/caches/{id}", status_code=204)
async def delete_treat_cache(context: RequestContext, user: CurrentUser, cache_id: PathId) -> None:
    """Delete a cache. A repeat also succeeds, and a later POST of the id is a 410."""
    await service.delete_cache(context, user=user, cache_id=cache_id)


@router.post("/caches/{id}/finds", status_code=201)
async def create_treat_cache_find(
    context: RequestContext, user: CurrentUser, cache_id: PathId, body: TreatCacheFindCreate
) -> TreatCacheDetail:
    """Mark a cache as found from a position inside its circle. A repeat changes nothing."""
    return await service.create_find(context, user=user, cache_id=cache_id, body=body)


@router.get("/caches/{id}/finds")
async def list_treat_cache_finders(
    context: RequestContext, user: CurrentUser, cache_id: PathId, page: PageQuery
) -> Page[TreatCacheFinder]:
    return await service.list_finders(context, user=user, cache_id=cache_id, page=page)
