from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from hovtakt.app_link_page import PageText, render_app_link_page
from hovtakt.auth.dependencies import CurrentUser, create_authenticated_router
from hovtakt.dependencies import PathId, RequestContext
from hovtakt.live_shares import service
from hovtakt.live_shares.schemas import (
    LiveShareDetail,
    LiveShareEnd,
    LiveShareList,
    LiveShareUpdate,
    LiveViewerList,
)
from hovtakt.users.models import Language

LINK_PAGE_TEXTS = {
    Language.SWEDISH: PageText(
        title="Följ ritten live",
        message="Öppna länken i telefonen där du har Hovtakt. "
        "Ritten visas bara för dem som ryttaren har valt.",
    ),
    Language.ENGLISH: PageText(
        title="Follow the ride live",
        message="Open this link on the phone that has Hovtakt. "
        "Only the people whom the rider chose can see the ride.",
    ),
}

router = create_authenticated_router("live_shares")
public_router = APIRouter(include_in_schema=False)


@router.get("/live-shares")
async def list_live_shares(context: RequestContext, user: CurrentUser) -> LiveShareList:
    """The rides that are being shared with the caller, newest first, without positions."""
    return await service.list_live_shares(context, user=user)


@router.get("/live-shares/{id}")
async def get_live_share(
    context: RequestContext, user: CurrentUser, session_id: PathId
) -> LiveShareDetail:
    return await service.get_live_share(context, user=user, session_id=session_id)


@router.put("/live-shares/{id}")
async def set_live_share(
    context: RequestContext, user: CurrentUser, session_id: PathId, body: LiveShareUpdate
) -> LiveViewerList:
    """Start sharing or replace the viewers, if `revision` is the highest so far."""
    return await service.set_live_share(context, user=user, session_id=session_id, body=body)


@router.post("/live-shares/{id}/end", status_code=204)
async def end_live_share(
    context: RequestContext, user: CurrentUser, session_id: PathId, body: LiveShareEnd
) -> None:
    """End the share and erase its position, if `revision` is the highest so far."""
    await service.end_live_share(context, user=user, session_id=session_id, body=body)


@public_router.get("/open/live/{id}")
async def render_live_link_page(request: Request, session_id: PathId) -> HTMLResponse:
    """Reads nothing from the database, so the link reveals nothing to whoever gets it."""
    return render_app_link_page(
        request, app_url=f"hovtakt://live/{session_id}", texts=LINK_PAGE_TEXTS
    )
