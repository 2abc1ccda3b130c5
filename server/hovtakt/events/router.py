from hovtakt.auth.dependencies import CurrentUser, create_authenticated_router
from hovtakt.dependencies import PathId, RequestContext
from hovtakt.error_responses import describe_errors
from hovtakt.events import service
from hovtakt.events.schemas import EventDetail, EventInput, EventScope
from hovtakt.pagination import Page, PageQuery
from hovtakt.users.schemas import UserSummary

router = create_authenticated_router("events")


@router.get("/events")
async def list_events(
    context: RequestContext,
    user: CurrentUser,
    page: PageQuery,
    scope: EventScope = EventScope.UPCOMING,
) -> Page[EventDetail]:
    """List events, nearest in time first."""
    return await service.list_events(context, user=user, scope=scope, page=page)


@router.get("/events/{id}")
async def get_event(context: RequestContext, user: CurrentUser, event_id: PathId) -> EventDetail:
    return await service.get_event(context, user=user, event_id=event_id)


@router.put("/events/{id}", status_code=204, responses=describe_errors(409))
async def save_event(
    context: RequestContext, user: CurrentUser, event_id: PathId, body: EventInput
) -> None:
    await service.save_event(context, user=user, event_id=event_id, body=body)


@router.post("/events/{id}/cancel", status_code=204, responses=describe_errors(409))
async def cancel_event(context: RequestContext, user: CurrentUser, event_id: PathId) -> None:
    await service.cancel_event(context, user=user, event_id=event_id)


@router.get("/events/{id}/participants")
async def list_event_participants(
    context: RequestContext, user: CurrentUser, event_id: PathId, page: PageQuery
) -> Page[UserSummary]:
    return await service.list_participants(context, user=user, event_id=event_id, page=page)


@router.put("/events/{id}/signup", status_code=204, responses=describe_errors(409))
async def create_signup(context: RequestContext, user: CurrentUser, event_id: PathId) -> None:
    await service.create_signup(context, user=user, event_id=event_id)


@router.delete("/events/{id}/signup", status_code=204)
async def delete_signup(context: RequestContext, user: CurrentUser, event_id: PathId) -> None:
    await service.delete_signup(context, user=user, event_id=event_id)
