import gzip

from fastapi import Request, Response

from hovtakt.auth.dependencies import CurrentUser, create_authenticated_router
from hovtakt.dependencies import PathId, RequestContext
from hovtakt.tracks import service
from hovtakt.tracks.public_route import PublicRoute, get_public_route
from hovtakt.tracks.schemas import VisibleTrack

router = create_authenticated_router("sessions")


@router.get("/sessions/{id}/track", response_model=VisibleTrack)
async def get_track(
    request: Request, context: RequestContext, user: CurrentUser, session_id: PathId
) -> VisibleTrack | Response:
    track = await service.get_track(context, user=user, session_id=session_id)
    if isinstance(track, VisibleTrack):
        return track
    if "gzip" not in request.headers.get("Accept-Encoding", ""):
        return Response(gzip.decompress(track), media_type="application/json")
    headers = {"Content-Encoding": "gzip", "Vary": "Accept-Encoding"}
    return Response(track, headers=headers, media_type="application/json")


@router.get("/sessions/{id}/public-route")
async def get_session_public_route(
    context: RequestContext, user: CurrentUser, session_id: PathId
) -> PublicRoute:
    """Return the route preview as a non-member sees it, whoever the caller is."""
    return await get_public_route(context, user=user, session_id=session_id)
