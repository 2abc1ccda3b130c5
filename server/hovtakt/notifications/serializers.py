from hovtakt.context import Context
from hovtakt.notifications.models import Notification
from hovtakt.notifications.schemas import NotificationContent, NotificationItem, PushMessage
from hovtakt.users.models import Language
from hovtakt.users.serializers import serialize_user_summary


def serialize_notification(
    context: Context, language: Language, notification: Notification
) -> NotificationItem:
    return NotificationItem(
        **dict(_serialize_content(notification, language)),
        actor=serialize_user_summary(context, notification.actor) if notification.actor else None,
        is_read=notification.is_read,
        created_at=notification.created_at,
    )


def serialize_push_message(notification: Notification, language: Language) -> PushMessage:
    return PushMessage(**dict(_serialize_content(notification, language)), key=notification.key)


def _serialize_content(notification: Notification, language: Language) -> NotificationContent:
    text = notification.texts[language]
    return NotificationContent(
        id=notification.id,
        category=notification.category,
        title=text.title,
        body=text.body,
        url=notification.url,
    )
