from hovtakt.auth.dependencies import AuthSessionId, CurrentUser, create_authenticated_router
from hovtakt.dependencies import PathId, RequestContext
from hovtakt.notifications import service
from hovtakt.notifications.kinds import NotificationCategory
from hovtakt.notifications.schemas import (
    NotificationItem,
    NotificationSettings,
    NotificationSettingUpdate,
    NotificationsRead,
    PushTokenRegistration,
    UnreadNotificationCount,
)
from hovtakt.pagination import Page, PageQuery

router = create_authenticated_router("notifications")


@router.get("/notifications")
async def list_notifications(
    context: RequestContext, user: CurrentUser, page: PageQuery
) -> Page[NotificationItem]:
    """List the caller's notifications, newest first."""
    return await service.list_notifications(context, user=user, page=page)


@router.get("/notifications/unread-count")
async def count_unread_notifications(
    context: RequestContext, user: CurrentUser
) -> UnreadNotificationCount:
    return await service.count_unread(context, user=user)


@router.post("/notifications/read", status_code=204)
async def mark_notifications_read(
    context: RequestContext, user: CurrentUser, body: NotificationsRead
) -> None:
    await service.mark_read_until(context, user=user, until=body.until)


@router.post("/notifications/{id}/read", status_code=204)
async def mark_notification_read(
    context: RequestContext, user: CurrentUser, notification_id: PathId
) -> None:
    await service.mark_read(context, user=user, notification_id=notification_id)


@router.get("/me/notification-settings")
async def get_notification_settings(
    context: RequestContext, user: CurrentUser
) -> NotificationSettings:
    return await service.get_settings(context, user=user)


@router.put("/me/notification-settings/{category}")
async def update_notification_setting(
    context: RequestContext,
    user: CurrentUser,
    category: NotificationCategory,
    body: NotificationSettingUpdate,
) -> NotificationSettings:
    return await service.update_setting(
        context, user=user, category=category, is_enabled=body.is_enabled
    )


@router.put("/me/push-token", status_code=204)
async def register_push_token(
    context: RequestContext, auth_session_id: AuthSessionId, body: PushTokenRegistration
) -> None:
    """Set the push token of the calling device."""
    await service.register_push_token(context, auth_session_id=auth_session_id, token=body.token)
