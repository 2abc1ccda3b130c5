from hovtakt.auth.schemas import VerifiedSignIn
from hovtakt.auth.tokens import hash_token
from hovtakt.auth.verification import claim_address, start_verified_session
from hovtakt.context import Context
from hovtakt.email_links import queries
from hovtakt.email_links.issuing import consume_link_attempt, issue_link
from hovtakt.email_links.models import EmailLink, LinkPurpose
from hovtakt.email_links.schemas import EmailLinkPreview, EmailLinkRedemption, EmailLinkRequest
from hovtakt.errors import ApiError
from hovtakt.users.models import User


class LinkExpiredError(ApiError):
    status_code = 410
    code = "link_expired"

    def __init__(self) -> None:
        super().__init__("code is unknown, used or expired")


async def send_link(context: Context, *, body: EmailLinkRequest, client_ip: str) -> None:
    """Reads no account, so neither the response nor its timing reveals whether one exists."""
    await consume_link_attempt(context, email=body.email, client_ip=client_ip)
    mail = issue_link(context, email=body.email, purpose=body.purpose, language=body.language)
    await context.gateways.mailer.send_mail(mail)


async def preview_link(context: Context, *, code: str) -> EmailLinkPreview:
    link = await _get_valid_link(context, code)
    return EmailLinkPreview(email=link.email, purpose=link.purpose)


async def redeem_link(
    context: Context, *, body: EmailLinkRedemption, caller: User | None
) -> VerifiedSignIn:
    link = await _get_valid_link(context, body.code)
    claim = await claim_address(context, email=link.email, defaults=body, caller=caller)
    # The claim locks the user, so only one of several concurrent requests deletes the code.
    if link.code_hash not in await queries.delete_user_links(context.db_session, user=claim.user):
        raise LinkExpiredError
    return await start_verified_session(
        context, claim=claim, is_password_reset=link.purpose is LinkPurpose.PASSWORD_RESET
    )


async def _get_valid_link(context: Context, code: str) -> EmailLink:
    link = await queries.find_valid_link(
        context.db_session, code_hash=hash_token(code), now=context.now
    )
    if link is None:
        raise LinkExpiredError
    return link
