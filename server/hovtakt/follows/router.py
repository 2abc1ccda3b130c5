from hovtakt.auth.dependencies import CurrentUser, create_authenticated_router
from hovtakt.dependencies import PathId, RequestContext
from hovtakt.follows import lists, service
from hovtakt.follows.schemas import FollowedIds, FollowerCount
from hovtakt.pagination import Page, PageQuery
from hovtakt.profiles.schemas import HorseListing
from hovtakt.users.schemas import UserSummary

router = create_authenticated_router("follows")


@router.get("/me/follows")
async def get_followed_ids(context: RequestContext, user: CurrentUser) -> FollowedIds:
    return await lists.get_followed_ids(context, user=user)


@router.put("/users/{id}/follow", status_code=204)
async def follow_user(context: RequestContext, user: CurrentUser, rider_id: PathId) -> None:
    await service.follow_user(context, user=user, rider_id=rider_id)


@router.delete("/users/{id}/follow", status_code=204)
async def unfollow_user(context: RequestContext, user: CurrentUser, rider_id: PathId) -> None:
    await service.unfollow_user(context, follower_id=user.id, rider_id=rider_id)


@router.put("/horses/{id}/follow", status_code=204)
async def follow_horse(context: RequestContext, user: CurrentUser, horse_id: PathId) -> None:
    await service.follow_horse(context, user=user, horse_id=horse_id)


@router.delete("/horses/{id}/follow", status_code=204)
async def unfollow_horse(context: RequestContext, user: CurrentUser, horse_id: PathId) -> None:
    await service.unfollow_horse(context, follower_id=user.id, horse_id=horse_id)


@router.delete("/me/followers/{id}", status_code=204)
async def remove_follower(context: RequestContext, user: CurrentUser, follower_id: PathId) -> None:
    """End a rider's follows of the caller and of the horses that the caller owns."""
    await service.remove_follower(context, rider_id=user.id, follower_id=follower_id)


@router.get("/users/{id}/followers")
async def list_followers(
    context: RequestContext, user: CurrentUser, rider_id: PathId, page: PageQuery
) -> Page[UserSummary]:
    return await lists.list_followers(context, user=user, rider_id=rider_id, page=page)


@router.get("/users/{id}/followed-users")
async def list_followed_users(
    context: RequestContext, user: CurrentUser, rider_id: PathId, page: PageQuery
) -> Page[UserSummary]:
    return await lists.list_followed_users(context, user=user, rider_id=rider_id, page=page)


@router.get("/users/{id}/followed-horses")
async def list_followed_horses(
    context: RequestContext, user: CurrentUser, rider_id: PathId, page: PageQuery
) -> Page[HorseListing]:
    return await lists.list_followed_horses(context, user=user, rider_id=rider_id, page=page)


@router.get("/horses/{id}/followers")
async def list_horse_followers(
    context: RequestContext, user: CurrentUser, horse_id: PathId, page: PageQuery
) -> Page[UserSummary]:
    return await lists.list_horse_followers(context, user=user, horse_id=horse_id, page=page)


@router.get("/horses/{id}/follower-count")
async def count_horse_followers(
    context: RequestContext, user: CurrentUser, horse_id: PathId
) -> FollowerCount:
    return await lists.count_horse_followers(context, user=user, horse_id=horse_id)
