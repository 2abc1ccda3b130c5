from dataclasses import replace
from datetime import timedelta

from dev.demo.community import Community
from hovtakt.context import Context
from hovtakt.follows.notifications import send_follower_notification
from hovtakt.horses.models import HorseRole
from hovtakt.horses.notifications import send_role_notification
from hovtakt.notifications.sending import send_notification
from hovtakt.reminders.notifications import SHOEING_REMINDER


async def seed_notifications(context: Context, community: Community) -> None:
    riders = community.riders
    await send_follower_notification(
        replace(context, now=context.now - timedelta(days=4, hours=2)),
        follower=riders["karin"],
        user_id=riders["elin"].id,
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
