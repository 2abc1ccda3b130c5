import math
from dataclasses import dataclass
from datetime import timedelta

from hovtakt.context import Context
from hovtakt.errors import RateLimitedError
from hovtakt.rate_limits import queries
from hovtakt.signing import sign_message


@dataclass(frozen=True, kw_only=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta


async def consume_attempt(context: Context, *, limit: RateLimit, subject: str) -> None:
    """Count one attempt by `subject` and raise a 429 past the limit.

    Commits, so that the attempt counts even if the request fails. Call it before any other write.
    """
    attempt_count, expires_at = await queries.increment_counter(
        context.db_session,
        key=_build_key(context, limit, subject),
        now=context.now,
        window=limit.window,
    )
    if attempt_count > limit.max_attempt_count:
        retry_after_s = math.ceil((expires_at - context.now).total_seconds())
        raise RateLimitedError(
            f"{limit.name} allows {limit.max_attempt_count} attempts "
            f"in {limit.window.total_seconds():.0f} s",
            details={"retryAfterS": retry_after_s},
            headers={"Retry-After": str(retry_after_s)},
        )
    await context.db_session.commit()


async def reset_attempts(context: Context, *, limit: RateLimit, subject: str) -> None:
    await queries.delete_counter(context.db_session, key=_build_key(context, limit, subject))


def _build_key(context: Context, limit: RateLimit, subject: str) -> str:
    return sign_message(context.settings, purpose="rate-limit", message=f"{limit.name}:{subject}")
