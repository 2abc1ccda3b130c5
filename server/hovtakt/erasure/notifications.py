from uuid import UUID

from hovtakt.context import Context
from hovtakt.horses.models import Horse
from hovtakt.horses.notifications import build_horse_key, withdraw_role_notifications
from hovtakt.notifications.kinds import NotificationCategory, NotificationKind, NotificationText
from hovtakt.notifications.sending import send_notification

_HORSE_INHERITED = NotificationKind(
    category=NotificationCategory.HORSES,
    url="hovtakt://horses/{horse_id}",
    sv=NotificationText(
        title="Du står nu som ägare till {horse}", body="Den förra ägaren har lämnat Hovtakt."
    ),
    en=NotificationText(
        title="You are now listed as the owner of {horse}",
        body="The previous owner has left Hovtakt.",
    ),
)


async def send_inheritance_notification(context: Context, *, horse: Horse, owner_id: UUID) -> None:
    """Sent without an actor, so that it outlasts the former owner and does not name them."""
    await withdraw_role_notifications(context, horse_id=horse.id, user_id=owner_id)
    await send_notification(
        context,
        kind=_HORSE_INHERITED,
        user_ids=[owner_id],
        key=build_horse_key(horse.id, "role", "inherited"),
        params={"horse_id": horse.id, "horse": horse.name},
    )
