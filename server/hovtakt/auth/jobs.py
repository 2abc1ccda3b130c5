from sqlalchemy import delete

from hovtakt.auth.models import AuthSession
from hovtakt.context import Resources
from hovtakt.email_links.models import EmailLink
from hovtakt.rate_limits.models import RateLimitCounter


async def delete_expired_auth_records(resources: Resources) -> None:
    """Delete expired refresh tokens, e-mail codes and rate-limit counters."""
    for model in (AuthSession, EmailLink, RateLimitCounter):
        async with resources.open_context() as context:
            await context.db_session.execute(delete(model).where(model.expires_at <= context.now))
