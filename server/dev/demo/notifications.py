from dataclasses import replace
from datetime import timedelta

from dev.demo.community import Community
from hovtakt.context import Context
from hovtakt.horses.models import HorseRole
from hovtakt.horses.notifications import send_role_notification
from hovtakt.notifications.kinds import NotificationCategory, NotificationKind, NotificationText
from hovtakt.notifications.queries import mark_read_until
from hovtakt.notifications.sending import send_notification
from hovtakt.reminders.notifications import SHOEING_REMINDER

COMMENT = NotificationKind(
    category=NotificationCategory.ENGAGEMENT,
    url="hovtakt://sessions/{session_id}",
    sv=NotificationText(title="{actor} kommenterade ditt pass", body="Vilken fin takt i tölten!"),
    en=NotificationText(title="{actor} commented on your ride", body="Vilken fin takt i tölten!"),
)
LIKE = NotificationKind(
    category=NotificationCategory.ENGAGEMENT,
    url="hovtakt://sessions/{session_id}",
    sv=NotificationText(title="{actor} gillar ditt pass"),
    en=NotificationText(title="{actor} likes your ride"),
)


async def seed_notifications(context: Context, community: Community) -> None:
    riders = community.riders
    params = {"session_id": community.sessions["elin"][-3].id}
    for kind, actor, age in [
        (COMMENT, riders["sara"], timedelta(minutes=25)),
        (LIKE, riders["thordis"], timedelta(hours=2)),
        (LIKE, riders["johan"], timedelta(days=1, hours=1)),
    ]:
        await send_notification(
            replace(context, now=context.now - age),
            kind=kind,
            user_ids=[riders["elin"].id],
            key=f"demo:{age}",
            params=params,
            actor=actor,
        )
    for actor, horse_key, role, age in [
        (riders["maja"], "stjarna", HorseRole.RIDER, timedelta(days=62, minutes=200)),
        (riders["sara"], "gloi", HorseRole.COOWNER, timedelta(days=75, minutes=45)),
    ]:
        await send_role_notification(
            replace(context, now=context.now - age),
            actor=actor,
            horse=community.horses[horse_key],
            member_id=riders["elin"].id,
            role=role,
        )
    await send_notification(
        replace(context, now=context.now.replace(hour=7, minute=0) - timedelta(days=47)),
        kind=SHOEING_REMINDER,
        user_ids=[riders["elin"].id],
        key="demo:shoeing",
        params={"horse_id": community.horses["hrafna"].id, "horse": "Hrafna", "day_count": 3},
    )
    await mark_read_until(
        context.db_session, user_id=riders["elin"].id, until=context.now - timedelta(hours=3)
    )
