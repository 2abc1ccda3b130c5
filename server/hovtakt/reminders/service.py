from datetime import timedelta

from hovtakt.context import Context
from hovtakt.dates import get_local_date, get_week_start
from hovtakt.horses.queries import list_member_horses
from hovtakt.notifications.queries import list_disabled_categories
from hovtakt.notifications.sending import send_notification
from hovtakt.plans.queries import list_member_ticks, list_member_week_plans
from hovtakt.reminders import queries
from hovtakt.reminders.rules import HorseReminder, build_reminders, get_fire_time
from hovtakt.reminders.schemas import Reminder, ReminderList
from hovtakt.users.models import User

UPCOMING_DAY_COUNT = 56


async def list_upcoming_reminders(context: Context, *, user: User) -> ReminderList:
    reminders = await _list_reminders(context, user, day_count=UPCOMING_DAY_COUNT)
    items = [_serialize_reminder(reminder, user) for reminder in reminders]
    return ReminderList(items=[item for item in items if item.fire_at > context.now])


async def send_daily_reminders(context: Context, *, user: User) -> None:
    """Send today's reminders, unless an earlier or a concurrent transaction has."""
    local_date = get_local_date(context.now, user.time_zone)
    # A run that starts just before midnight can reach the user on the next date.
    if context.now < get_fire_time(local_date, user.time_zone):
        return
    if not await queries.claim_run(context.db_session, user_id=user.id, local_date=local_date):
        return
    for reminder in await _list_reminders(context, user, day_count=1):
        await send_notification(
            context,
            kind=reminder.kind,
            user_ids=[user.id],
            key=reminder.key,
            params=reminder.params,
        )


async def _list_reminders(context: Context, user: User, *, day_count: int) -> list[HorseReminder]:
    """List the reminders of `day_count` days from the user's current date."""
    db_session = context.db_session
    today = get_local_date(context.now, user.time_zone)
    local_dates = [today + timedelta(days=offset) for offset in range(day_count)]
    week_range = {
        "first_week_start": get_week_start(today),
        "last_week_start": get_week_start(local_dates[-1]),
    }
    reminders = build_reminders(
        user_id=user.id,
        local_dates=local_dates,
        horses=[horse for horse, _ in await list_member_horses(db_session, user_id=user.id)],
        week_plans=await list_member_week_plans(db_session, user_id=user.id, **week_range),
        ticks=await list_member_ticks(db_session, user_id=user.id, **week_range),
    )
    disabled_categories = await list_disabled_categories(db_session, user_id=user.id)
    return [reminder for reminder in reminders if reminder.kind.category not in disabled_categories]


def _serialize_reminder(reminder: HorseReminder, user: User) -> Reminder:
    text = reminder.kind.render_text(user.language, reminder.params)
    return Reminder(
        id=reminder.key,
        date=reminder.local_date,
        fire_at=get_fire_time(reminder.local_date, user.time_zone),
        title=text.title,
        body=text.body,
        url=reminder.kind.render_url(reminder.params),
        plan_item_ids=[item.id for item in reminder.items],
    )
