from datetime import datetime
from functools import partial
from uuid import UUID

from hovtakt.context import Context
from hovtakt.notifications import queries
from hovtakt.notifications.kinds import NotificationCategory
from hovtakt.notifications.schemas import (
    NotificationItem,
    NotificationSettings,
    UnreadNotificationCount,
)
from hovtakt.notifications.serializers import serialize_notification
from hovtakt.pagination import Page, PageRequest, fetch_page
from hovtakt.users.models import User


async def list_notifications(
    context: Context, *, user: User, page: PageRequest
) -> Page[NotificationItem]:
    return await fetch_page(
        context.db_session,
        queries.select_notifications(user.id),
        keyset=queries.NOTIFICATION_KEYSET,
        page=page,
        serialize=partial(serialize_notification, context, user.language),
    )


async def count_unread(context: Context, *, user: User) -> UnreadNotificationCount:
    unread_count = await queries.count_unread(context.db_session, user_id=user.id)
    return UnreadNotificationCount(unread_count=unread_count)


async def mark_read_until(context: Context, *, user: User, until: datetime) -> None:
    await queries.mark_read_until(context.db_session, user_id=user.id, until=until)


async def mark_read(context: Context, *, user: User, notification_id: UUID) -> None:
    await queries.mark_read(context.db_session, user_id=user.id, notification_id=notification_id)


async def get_settings(context: Context, *, user: User) -> NotificationSettings:
    categories = await queries.list_disabled_categories(context.db_session, user_id=user.id)
    return NotificationSettings(disabled_categories=categories)


async def update_setting(
    context: Context, *, user: User, category: NotificationCategory, is_enabled: bool
) -> NotificationSettings:
    await queries.set_category_enabled(
        context.db_session, user_id=user.id, category=category, is_enabled=is_enabled
    )
    return await get_settings(context, user=user)


async def register_push_token(context: Context, *, auth_session_id: UUID, token: str) -> None:
    await context.gateways.push.register(
        context.db_session, auth_session_id=auth_session_id, token=token
    )
