from hovtakt.auth.dependencies import CurrentUser, create_authenticated_router
from hovtakt.dependencies import PathId, RequestContext
from hovtakt.error_responses import describe_errors
from hovtakt.feed.schemas import FeedItemDetail
from hovtakt.feed.service import get_feed_item
from hovtakt.posts import service
from hovtakt.posts.schemas import PostInput

router = create_authenticated_router("posts")


@router.put("/posts/{id}", responses=describe_errors(409))
async def save_post(
    context: RequestContext, user: CurrentUser, post_id: PathId, body: PostInput
) -> FeedItemDetail:
    """Create a post, or replace the content of the caller's own."""
    await service.save_post(context, user=user, post_id=post_id, body=body)
    return await get_feed_item(context, user=user, item_id=post_id)


@router.delete("/posts/{id}", status_code=204)
async def delete_post(context: RequestContext, user: CurrentUser, post_id: PathId) -> None:
    await service.delete_post(context, user=user, post_id=post_id)
