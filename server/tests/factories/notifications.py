from hovtakt.notifications.kinds import NotificationCategory, NotificationKind, NotificationText
from hovtakt.notifications.sending import send_notification, withdraw_notifications

COMMENT_KIND = NotificationKind(
    category=NotificationCategory.ENGAGEMENT,
    url="hovtakt://posts/{post_id}",
    sv=NotificationText(title="Ny kommentar", body="{text}"),
    en=NotificationText(title="New comment", body="{text}"),
)


def build_send_arguments(*users, text="Fin tölt!", **overrides):
    defaults = {
        "kind": COMMENT_KIND,
        "user_ids": [user.id for user in users],
        "key": "post:1:comment:1",
        "params": {"post_id": 1, "text": text},
    }
    return defaults | overrides


async def notify_users(resources, *users, **overrides):
    async with resources.open_context() as context:
        await send_notification(context, **build_send_arguments(*users, **overrides))


async def withdraw_key(resources, key="post:1:comment:1", user_ids=None):
    async with resources.open_context() as context:
        await withdraw_notifications(context, key=key, user_ids=user_ids)


def list_sent_bodies(gateways, user):
    return [message.body for message in gateways.push.get_messages(user.id)]
