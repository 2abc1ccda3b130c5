from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from hovtakt.notifications.kinds import NotificationCategory
from hovtakt.schemas import RequestSchema, Schema, Timestamp
from hovtakt.users.schemas import UserSummary


class NotificationContent(Schema):
    """The texts are in the recipient's language. `url` is the deep link of the subject."""

    id: UUID
    category: NotificationCategory
    title: str
    body: str
    url: str


class NotificationItem(NotificationContent):
    actor: UserSummary | None
    is_read: bool
    created_at: datetime


class PushMessage(NotificationContent):
    type: Literal["notification"] = "notification"
    key: str


class WithdrawalMessage(Schema):
    type: Literal["notificationWithdrawn"] = "notificationWithdrawn"
    key: str


class UnreadNotificationCount(Schema):
    unread_count: int


class NotificationsRead(RequestSchema):
    """`until` is the `createdAt` of the newest notification that the rider has seen."""

    until: Timestamp


class NotificationSettings(Schema):
    disabled_categories: list[NotificationCategory]


class NotificationSettingUpdate(RequestSchema):
    is_enabled: bool


class PushTokenRegistration(RequestSchema):
    token: Annotated[str, StringConstraints(max_length=1024, pattern=r"^[!-~]+$")]
