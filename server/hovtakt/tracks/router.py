from hovtakt.auth.dependencies import CurrentUser, create_authenticated_router
from hovtakt.dependencies import PathId, RequestContext
from hovtakt.tracks import service
from hovtakt.tracks.schemas import VisibleTrack

router = create_authenticated_router("sessions")


@router.get("/sessions/{id}/track")
async def get_track(context: RequestContext, user: CurrentUser, session_id: PathId) -> VisibleTrack:
    return await service.get_track(context, user=user, session_id=session_id)
