import logging

from hovtakt.context import Context, Resources
from hovtakt.dates import get_local_date
from hovtakt.reminders import queries
from hovtakt.reminders.rules import get_fire_time
from hovtakt.reminders.service import send_daily_reminders
from hovtakt.users.models import User

logger = logging.getLogger(__name__)


async def send_due_reminders(resources: Resources) -> None:
    """Remind each user once per local date, in the first run at or after the reminder time."""
    async with resources.open_context() as context:
        users = await _list_due_users(context)
    for user in users:
        try:
            async with resources.open_context() as context:
                await send_daily_reminders(context, user=user)
        except Exception:
            # The next run retries this user, who must not block the remaining ones.
            logger.exception("Sending reminders failed", extra={"userId": user.id})


async def _list_due_users(context: Context) -> list[User]:
    users: list[User] = []
    for time_zone in await queries.list_time_zones(context.db_session):
        local_date = get_local_date(context.now, time_zone)
        fire_time = get_fire_time(local_date, time_zone)
        if fire_time <= context.now:
            users += await queries.list_users_without_run(
                context.db_session,
                time_zone=time_zone,
                local_date=local_date,
                created_before=fire_time,
            )
    return users
