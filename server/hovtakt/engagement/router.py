from hovtakt.auth.dependencies import CurrentUser, create_authenticated_router
from hovtakt.dependencies import PathId, RequestContext
from hovtakt.engagement import comments, likes
from hovtakt.engagement.schemas import CommentCreate, CommentDetail
from hovtakt.error_responses import describe_errors
from hovtakt.pagination import Page, PageQuery
from hovtakt.users.schemas import UserSummary

router = create_authenticated_router("engagement")


@router.get("/feed/items/{id}/likes")
async def list_likers(
    context: RequestContext, user: CurrentUser, item_id: PathId, page: PageQuery
) -> Page[UserSummary]:
    """List the riders who like an item, newest first."""
    return await likes.list_likers(context, user=user, item_id=item_id, page=page)


@router.put("/feed/items/{id}/like", status_code=204)
async def like_item(context: RequestContext, user: CurrentUser, item_id: PathId) -> None:
    await likes.set_like(context, user=user, item_id=item_id, is_liked=True)


@router.delete("/feed/items/{id}/like", status_code=204)
async def unlike_item(context: RequestContext, user: CurrentUser, item_id: PathId) -> None:
    await likes.set_like(context, user=user, item_id=item_id, is_liked=False)


@router.get("/feed/items/{id}/comments")
async def list_comments(
    context: RequestContext, user: CurrentUser, item_id: PathId, page: PageQuery
) -> Page[CommentDetail]:
    """List an item's comments, newest first."""
    return await comments.list_comments(context, user=user, item_id=item_id, page=page)


@router.post("/feed/items/{id}/comments", status_code=204, responses=describe_errors(409))
async def create_comment(
    context: RequestContext, user: CurrentUser, item_id: PathId, body: CommentCreate
) -> None:
    """Add a comment. A repeat with the same `id` changes nothing."""
    await comments.create_comment(context, user=user, item_id=item_id, body=body)


@router.delete("/comments/{id}", status_code=204)
async def delete_comment(context: RequestContext, user: CurrentUser, comment_id: PathId) -> None:
    await comments.delete_comment(context, user=user, comment_id=comment_id)
