from hovtakt.context import Resources
from hovtakt.live_shares import queries
from hovtakt.live_shares.notifications import notify_viewers


async def check_silent_shares(resources: Resources) -> None:
    """Erase expired shares, and alert the viewers of those whose positions have stopped."""
    async with resources.open_context() as context:
        await queries.delete_expired_shares(context.db_session, now=context.now)
        for share in await queries.lock_silent_shares(context.db_session, now=context.now):
            share.silence_alert_due_at = None
            fix_age_s = share.last_position.age_ms / 1000 if share.last_position else 0
            duration_s = (context.now - share.updated_at).total_seconds() + fix_age_s
            await notify_viewers(context, share=share, event="silence", duration_s=duration_s)
