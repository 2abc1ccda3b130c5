from hovtakt.auth.dependencies import CurrentUser, create_authenticated_router
from hovtakt.dependencies import PathId, RequestContext
from hovtakt.feed import service
from hovtakt.feed.schemas import FeedItemDetail
from hovtakt.pagination import Page, PageQuery

router = create_authenticated_router("feed")


@router.get("/feed")
async def list_feed_items(
    context: RequestContext, user: CurrentUser, page: PageQuery
) -> Page[FeedItemDetail]:
    """List the caller's feed, newest first."""
    return await service.list_feed_items(context, user=user, page=page)


@router.get("/feed/items/{id}")
async def get_feed_item(
    context: RequestContext, user: CurrentUser, item_id: PathId
) -> FeedItemDetail:
    return await service.get_feed_item(context, user=user, item_id=item_id)
