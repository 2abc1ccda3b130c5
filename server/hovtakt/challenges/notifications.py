"""The notification of a companion tag. The functions that take a session are session listeners."""

from uuid import UUID

from hovtakt.challenges.tag_queries import can_view_session, list_recipient_ids
from hovtakt.context import Context
from hovtakt.notifications.kinds import NotificationCategory, NotificationKind, NotificationText
from hovtakt.notifications.sending import send_notification, withdraw_notifications
from hovtakt.sessions.models import SessionCompanion, TrainingSession
from hovtakt.users.models import User

_TAGGED_WITH_DISTANCE = NotificationKind(
    category=NotificationCategory.ENGAGEMENT,
    url="hovtakt://companion-tags",
    sv=NotificationText(title="{actor} taggade dig på en ritt", body="Välj häst för kilometrarna."),
    en=NotificationText(
        title="{actor} tagged you on a ride", body="Choose a horse for the kilometres."
    ),
)
_TAGGED_WITHOUT_DISTANCE = NotificationKind(
    category=NotificationCategory.ENGAGEMENT,
    url="hovtakt://sessions/{session_id}",
    sv=NotificationText(title="{actor} taggade dig på ett pass"),
    en=NotificationText(title="{actor} tagged you on a session"),
)


def _build_key(session_id: UUID) -> str:
    return f"companion:{session_id}"


async def _list_notifiable_companions(
    context: Context, training_session: TrainingSession
) -> list[SessionCompanion]:
    """Without a distance the notification opens the session, which must therefore be visible."""
    return [
        companion
        for companion in training_session.companions
        if training_session.distance_m
        or await can_view_session(
            context.db_session, session_id=training_session.id, user_id=companion.user_id
        )
    ]


async def notify_new_companions(context: Context, training_session: TrainingSession) -> None:
    # Keys expire, so sending to every companion would alert again when an old session is edited.
    user_ids = [
        companion.user_id
        for companion in await _list_notifiable_companions(context, training_session)
        if companion.created_at == context.now
    ]
    if not user_ids or training_session.is_imported:
        return
    await send_notification(
        context,
        kind=_TAGGED_WITH_DISTANCE if training_session.distance_m else _TAGGED_WITHOUT_DISTANCE,
        user_ids=user_ids,
        key=_build_key(training_session.id),
        params={"session_id": training_session.id},
        actor=await context.db_session.get_one(User, training_session.rider_id),
    )


async def update_tag_notifications(context: Context, training_session: TrainingSession) -> None:
    key = _build_key(training_session.id)
    companions = await _list_notifiable_companions(context, training_session)
    companion_ids = {companion.user_id for companion in companions}
    removed_ids = set(await list_recipient_ids(context.db_session, key=key)) - companion_ids
    if removed_ids:
        await withdraw_notifications(context, key=key, user_ids=removed_ids)
    await notify_new_companions(context, training_session)


async def withdraw_all_tag_notifications(
    context: Context, training_session: TrainingSession
) -> None:
    await withdraw_notifications(context, key=_build_key(training_session.id))


async def withdraw_tag_notification(context: Context, *, session_id: UUID, user_id: UUID) -> None:
    await withdraw_notifications(context, key=_build_key(session_id), user_ids=[user_id])
