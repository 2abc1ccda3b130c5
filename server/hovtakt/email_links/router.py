from urllib.parse import urlencode

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from hovtakt.app_link_page import PageText, render_app_link_page
from hovtakt.auth.dependencies import OptionalUser
from hovtakt.auth.schemas import VerifiedSignIn
from hovtakt.dependencies import RequestContext
from hovtakt.email_links import service
from hovtakt.email_links.issuing import LINK_PAGE_PATH
from hovtakt.email_links.schemas import (
    EmailLinkCode,
    EmailLinkPreview,
    EmailLinkRedemption,
    EmailLinkRequest,
)
from hovtakt.error_responses import describe_errors
from hovtakt.rate_limits.dependencies import ClientIp
from hovtakt.users.models import Language

PAGE_TEXTS = {
    Language.SWEDISH: PageText(
        title="Fortsätt i appen",
        message="Länken fungerar i telefonen där du har Hovtakt. Den gäller i 15 minuter.",
    ),
    Language.ENGLISH: PageText(
        title="Continue in the app",
        message="The link works on the phone that has Hovtakt. It is valid for 15 minutes.",
    ),
}

router = APIRouter(tags=["email_links"])


@router.post("/auth/email-link", status_code=204, responses=describe_errors(429, 503))
async def send_email_link(
    context: RequestContext, client_ip: ClientIp, body: EmailLinkRequest
) -> None:
    await service.send_link(context, body=body, client_ip=client_ip)


@router.post("/auth/email-link/preview", responses=describe_errors(410))
async def preview_email_link(context: RequestContext, body: EmailLinkCode) -> EmailLinkPreview:
    """Tell which address a code belongs to, without using it."""
    return await service.preview_link(context, code=body.code)


@router.post("/auth/email-link/redeem", responses=describe_errors(401, 410))
async def redeem_email_link(
    context: RequestContext, caller: OptionalUser, body: EmailLinkRedemption
) -> VerifiedSignIn:
    """The bearer token is optional. With the account's own, verification revokes nothing."""
    return await service.redeem_link(context, body=body, caller=caller)


@router.get(LINK_PAGE_PATH, include_in_schema=False)
async def render_email_link_page(request: Request, code: str = "") -> HTMLResponse:
    """Reads no link, so a mail scanner's request changes nothing."""
    app_url = f"hovtakt://email-link?{urlencode({'code': code})}"
    return render_app_link_page(request, app_url=app_url, texts=PAGE_TEXTS)
