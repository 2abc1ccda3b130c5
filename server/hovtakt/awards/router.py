from hovtakt.auth.dependencies import CurrentUser, create_authenticated_router
from hovtakt.awards import queries, service
from hovtakt.awards.schemas import AwardCollection, CelebrationInput
from hovtakt.dependencies import PathId, RequestContext

router = create_authenticated_router("awards")


@router.get("/users/{id}/awards")
async def list_awards(
    context: RequestContext, user: CurrentUser, rider_id: PathId
) -> AwardCollection:
    return await service.list_awards(context, user=user, rider_id=rider_id)


@router.post("/awards/celebrated", status_code=204)
async def mark_awards_celebrated(
    context: RequestContext, user: CurrentUser, body: CelebrationInput
) -> None:
    """Record that the app has presented these awards, so that no device presents them again."""
    await queries.mark_celebrated(context.db_session, user_id=user.id, award_ids=body.award_ids)


@router.put("/awards/{id}/share", status_code=204)
async def share_award(context: RequestContext, user: CurrentUser, award_id: PathId) -> None:
    await service.set_award_shared(context, user=user, award_id=award_id, is_shared=True)


@router.delete("/awards/{id}/share", status_code=204)
async def unshare_award(context: RequestContext, user: CurrentUser, award_id: PathId) -> None:
    await service.set_award_shared(context, user=user, award_id=award_id, is_shared=False)
