from hovtakt.auth.dependencies import CurrentUser, create_authenticated_router
from hovtakt.blocks import service
from hovtakt.dependencies import PathId, RequestContext
from hovtakt.pagination import Page, PageQuery
from hovtakt.users.schemas import UserSummary

router = create_authenticated_router("blocks")


@router.get("/me/blocks")
async def list_blocked_users(
    context: RequestContext, user: CurrentUser, page: PageQuery
) -> Page[UserSummary]:
    return await service.list_blocked_users(context, user=user, page=page)


@router.put("/me/blocks/{id}", status_code=204)
async def block_user(context: RequestContext, user: CurrentUser, blocked_id: PathId) -> None:
    """Hide the two users from each other and end their follows in both directions."""
    await service.block_user(context, user=user, blocked_id=blocked_id)


@router.delete("/me/blocks/{id}", status_code=204)
async def unblock_user(context: RequestContext, user: CurrentUser, blocked_id: PathId) -> None:
    await service.unblock_user(context, user=user, blocked_id=blocked_id)
