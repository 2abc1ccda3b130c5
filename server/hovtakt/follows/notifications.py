"""The keys name the follower and the target, so following again never alerts twice."""

from uuid import UUID

from hovtakt.context import Context
from hovtakt.horses.models import Horse
from hovtakt.notifications.kinds import NotificationCategory, NotificationKind, NotificationText
from hovtakt.notifications.sending import send_notification, withdraw_notifications
from hovtakt.users.models import User

_NEW_FOLLOWER = NotificationKind(
    category=NotificationCategory.FOLLOWERS,
    url="hovtakt://riders/{follower_id}",
    sv=NotificationText(title="{actor} följer dig nu"),
    en=NotificationText(title="{actor} now follows you"),
)
_NEW_HORSE_FOLLOWER = NotificationKind(
    category=NotificationCategory.FOLLOWERS,
    url="hovtakt://riders/{follower_id}",
    sv=NotificationText(title="{actor} följer nu din häst", body="{horse}"),
    en=NotificationText(title="{actor} now follows your horse", body="{horse}"),
)


def _build_target_key(target_id: UUID) -> str:
    return f"follow:{target_id}"


def _build_key(follower_id: UUID, target_id: UUID) -> str:
    return f"{_build_target_key(target_id)}:{follower_id}"


async def send_follower_notification(context: Context, *, follower: User, user_id: UUID) -> None:
    await send_notification(
        context,
        kind=_NEW_FOLLOWER,
        user_ids=[user_id],
        key=_build_key(follower.id, user_id),
        params={"follower_id": follower.id},
        actor=follower,
    )


async def send_horse_follower_notification(
    context: Context, *, follower: User, horse: Horse, owner_id: UUID
) -> None:
    await send_notification(
        context,
        kind=_NEW_HORSE_FOLLOWER,
        user_ids=[owner_id],
        key=_build_key(follower.id, horse.id),
        params={"follower_id": follower.id, "horse": horse.name},
        actor=follower,
    )


async def withdraw_follower_notification(
    context: Context, *, follower_id: UUID, target_id: UUID
) -> None:
    """`target_id` is the followed rider or horse."""
    await withdraw_notifications(context, key=_build_key(follower_id, target_id))


async def withdraw_all_follower_notifications(context: Context, *, target_id: UUID) -> None:
    await withdraw_notifications(context, key=_build_target_key(target_id))
