from datetime import datetime, timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hovtakt.rate_limits.models import RateLimitCounter


async def increment_counter(
    db_session: AsyncSession, *, key: str, now: datetime, window: timedelta
) -> tuple[int, datetime]:
    """Return the new count and the end of its window. An expired counter restarts at 1."""
    is_expired = RateLimitCounter.expires_at <= now
    result = await db_session.execute(
        insert(RateLimitCounter)
        .values(key=key, attempt_count=1, expires_at=now + window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((is_expired, now + window), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
    )
    attempt_count, expires_at = result.one()
    return attempt_count, expires_at


async def delete_counter(db_session: AsyncSession, *, key: str) -> None:
    await db_session.execute(delete(RateLimitCounter).where(RateLimitCounter.key == key))
