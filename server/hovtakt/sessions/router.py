from hovtakt.auth.dependencies import CurrentUser, create_authenticated_router
from hovtakt.dependencies import PathId, RequestContext
from hovtakt.error_responses import describe_errors
from hovtakt.pagination import Page, PageQuery
from hovtakt.sessions import diary, service
from hovtakt.sessions.diary_filters import DiaryFilterQuery
from hovtakt.sessions.id_status import SessionIdStatus, get_id_status
from hovtakt.sessions.schemas import (
    SectionsUpdate,
    SessionCreate,
    SessionDetail,
    SessionSummary,
    SessionUpdate,
    VisibilityUpdate,
)

router = create_authenticated_router("sessions")


@router.post("/sessions", status_code=201, responses=describe_errors(409, 410))
async def create_session(
    context: RequestContext, user: CurrentUser, body: SessionCreate
) -> SessionDetail:
    """Save a session. A repeat with the same `id` changes nothing and returns the stored one."""
    await service.create_session(context, user=user, body=body)
    return await diary.get_session(context, user=user, session_id=body.id)


@router.get("/sessions/{id}")
async def get_session(
    context: RequestContext, user: CurrentUser, session_id: PathId
) -> SessionDetail:
    return await diary.get_session(context, user=user, session_id=session_id)


@router.get("/sessions/{id}/status")
async def get_session_id_status(
    context: RequestContext, user: CurrentUser, session_id: PathId
) -> SessionIdStatus:
    """Tell whether the caller has saved or deleted a session with this id."""
    return await get_id_status(context, user=user, session_id=session_id)


@router.patch("/sessions/{id}")
async def update_session(
    context: RequestContext, user: CurrentUser, session_id: PathId, body: SessionUpdate
) -> SessionDetail:
    await service.update_session(context, user=user, session_id=session_id, body=body)
    return await diary.get_session(context, user=user, session_id=session_id)


@router.put("/sessions/{id}/visibility")
async def set_session_visibility(
    context: RequestContext, user: CurrentUser, session_id: PathId, body: VisibilityUpdate
) -> SessionDetail:
    await service.set_visibility(
        context, user=user, session_id=session_id, visibility=body.visibility
    )
    return await diary.get_session(context, user=user, session_id=session_id)


@router.patch("/sessions/{id}/sections")
async def correct_sections(
    context: RequestContext, user: CurrentUser, session_id: PathId, body: SectionsUpdate
) -> SessionDetail:
    await service.correct_sections(
        context, user=user, session_id=session_id, corrections=body.sections
    )
    return await diary.get_session(context, user=user, session_id=session_id)


@router.delete("/sessions/{id}", status_code=204)
async def delete_session(context: RequestContext, user: CurrentUser, session_id: PathId) -> None:
    """Delete a session. A repeat also succeeds, and a later POST of the id is a 410."""
    await service.delete_session(context, user=user, session_id=session_id)


@router.get("/horses/{id}/sessions")
async def list_horse_sessions(
    context: RequestContext,
    user: CurrentUser,
    horse_id: PathId,
    filters: DiaryFilterQuery,
    page: PageQuery,
) -> Page[SessionSummary]:
    return await diary.list_horse_sessions(
        context, user=user, horse_id=horse_id, filters=filters, page=page
    )


@router.get("/users/{id}/sessions")
async def list_rider_sessions(
    context: RequestContext, user: CurrentUser, rider_id: PathId, page: PageQuery
) -> Page[SessionSummary]:
    return await diary.list_rider_sessions(context, user=user, rider_id=rider_id, page=page)
