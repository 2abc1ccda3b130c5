import secrets
from datetime import timedelta

from hovtakt.auth.tokens import hash_token
from hovtakt.context import Context
from hovtakt.email_links.messages import build_link_mail
from hovtakt.email_links.models import EmailLink, LinkPurpose
from hovtakt.mail.mailer import Mail
from hovtakt.rate_limits.service import RateLimit, consume_attempt
from hovtakt.users.models import Language

LINK_PAGE_PATH = "/open/email-link"
LINK_LIFETIME = timedelta(minutes=15)
RECIPIENT_LIMIT = RateLimit(name="email-link", max_attempt_count=5, window=timedelta(minutes=15))


async def consume_link_attempt(context: Context, *, email: str, client_ip: str) -> None:
    """Limit the links to `email`, and the addresses that `client_ip` can try. Commits."""
    client_limit = RateLimit(
        name="email-link-per-ip",
        max_attempt_count=context.settings.max_mails_per_ip,
        window=RECIPIENT_LIMIT.window,
    )
    await consume_attempt(context, limit=client_limit, subject=client_ip)
    await consume_attempt(context, limit=RECIPIENT_LIMIT, subject=email)


def issue_link(context: Context, *, email: str, purpose: LinkPurpose, language: Language) -> Mail:
    """Store a link and return the mail that holds the only copy of its code."""
    code = secrets.token_hex(20)
    context.db_session.add(
        EmailLink(
            code_hash=hash_token(code),
            email=email,
            purpose=purpose,
            expires_at=context.now + LINK_LIFETIME,
        )
    )
    url = context.settings.build_public_url(f"{LINK_PAGE_PATH}?code={code}")
    return build_link_mail(recipient=email, url=url, purpose=purpose, language=language)
