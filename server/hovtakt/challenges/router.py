from hovtakt.auth.dependencies import CurrentUser, create_authenticated_router
from hovtakt.challenges import leaderboard, service, tags
from hovtakt.challenges.schemas import (
    ChallengeDetail,
    ChallengeInput,
    ChallengeScope,
    EntryInput,
    Leaderboard,
    PendingTag,
)
from hovtakt.dependencies import PathId, RequestContext
from hovtakt.error_responses import describe_errors
from hovtakt.pagination import Page, PageQuery

router = create_authenticated_router("challenges")


@router.get("/challenges")
async def list_challenges(
    context: RequestContext,
    user: CurrentUser,
    page: PageQuery,
    scope: ChallengeScope = ChallengeScope.OWN,
) -> Page[ChallengeDetail]:
    """List challenges, the one that ends nearest today first."""
    return await service.list_challenges(context, user=user, scope=scope, page=page)


@router.get("/challenges/{id}")
async def get_challenge(
    context: RequestContext, user: CurrentUser, challenge_id: PathId
) -> ChallengeDetail:
    return await service.get_challenge(context, user=user, challenge_id=challenge_id)


@router.put("/challenges/{id}", status_code=204, responses=describe_errors(409))
async def save_challenge(
    context: RequestContext, user: CurrentUser, challenge_id: PathId, body: ChallengeInput
) -> None:
    await service.save_challenge(context, user=user, challenge_id=challenge_id, body=body)


@router.delete("/challenges/{id}", status_code=204)
async def delete_challenge(
    context: RequestContext, user: CurrentUser, challenge_id: PathId
) -> None:
    await service.delete_challenge(context, user=user, challenge_id=challenge_id)


@router.put("/challenges/{id}/participation", status_code=204, responses=describe_errors(409))
async def join_challenge(context: RequestContext, user: CurrentUser, challenge_id: PathId) -> None:
    await service.join_challenge(context, user=user, challenge_id=challenge_id)


@router.delete("/challenges/{id}/participation", status_code=204)
async def leave_challenge(context: RequestContext, user: CurrentUser, challenge_id: PathId) -> None:
    await service.leave_challenge(context, user=user, challenge_id=challenge_id)


@router.get("/challenges/{id}/leaderboard")
async def get_leaderboard(
    context: RequestContext, user: CurrentUser, challenge_id: PathId
) -> Leaderboard:
    return await leaderboard.get_leaderboard(context, user=user, challenge_id=challenge_id)


@router.post("/challenges/{id}/entries", status_code=204)
async def create_challenge_entry(
    context: RequestContext, user: CurrentUser, challenge_id: PathId, body: EntryInput
) -> None:
    """Confirm a tag from a challenge. It counts in all of the caller's challenges."""
    await service.require_visible_challenge(context, user=user, challenge_id=challenge_id)
    await tags.confirm_tag(context, user=user, body=body)


@router.get("/companion-tags")
async def list_pending_tags(
    context: RequestContext, user: CurrentUser, page: PageQuery
) -> Page[PendingTag]:
    """List the sessions whose kilometres wait for the caller to choose a horse, newest first."""
    return await tags.list_pending_tags(context, user=user, page=page)


@router.post("/companion-tags/confirm", status_code=204)
async def confirm_tag(context: RequestContext, user: CurrentUser, body: EntryInput) -> None:
    """Confirm a tag without naming a challenge."""
    await tags.confirm_tag(context, user=user, body=body)


@router.delete("/companion-tags/{id}", status_code=204)
async def decline_tag(context: RequestContext, user: CurrentUser, session_id: PathId) -> None:
    """Remove the caller from the companions of the session with this id."""
    await tags.decline_tag(context, user=user, session_id=session_id)
