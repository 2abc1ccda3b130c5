"""What other domains call to notify riders."""

from collections.abc import Collection
from uuid import UUID

from hovtakt.context import Context
from hovtakt.notifications import queries
from hovtakt.notifications.kinds import NotificationKind, NotificationText, TemplateParams
from hovtakt.notifications.schemas import WithdrawalMessage
from hovtakt.notifications.serializers import serialize_push_message
from hovtakt.realtime.publishing import Delivery, publish_messages
from hovtakt.users.models import Language, User

UNNAMED_ACTOR = {Language.SWEDISH: "En ryttare", Language.ENGLISH: "A rider"}


async def send_notification(
    context: Context,
    *,
    kind: NotificationKind,
    user_ids: Collection[UUID],
    key: str,
    params: TemplateParams,
    actor: User | None = None,
) -> None:
    """Store a notification for each of `user_ids` and deliver it when the transaction commits.

    A user gets each `key` once; sending a withdrawn key lists it again without an alert. Skips
    deleted users, users who turned the category off, `actor`, and users separated from `actor` by
    a block. The templates get the actor's name as `{actor}`.
    """
    db_session = context.db_session
    actor_id = actor.id if actor else None
    languages = await queries.find_recipient_languages(
        db_session, user_ids=user_ids, category=kind.category, actor_id=actor_id
    )
    recipient_ids = list(languages)
    if not recipient_ids:
        return

    texts = _render_texts(kind, params, actor)
    await queries.restore_withdrawn(
        db_session, key=key, user_ids=recipient_ids, actor_id=actor_id, texts=texts
    )
    new_rows = await queries.insert_notifications(
        db_session,
        user_ids=recipient_ids,
        actor_id=actor_id,
        key=key,
        category=kind.category,
        texts=texts,
        url=kind.render_url(params),
        created_at=context.now,
    )
    await context.gateways.push.send(
        db_session,
        {row.user_id: serialize_push_message(row, languages[row.user_id]) for row in new_rows},
    )


async def update_notification_texts(
    context: Context,
    *,
    kind: NotificationKind,
    user_ids: Collection[UUID],
    key: str,
    params: TemplateParams,
    actor: User,
) -> None:
    """Replace the texts of those of `user_ids` who have `key` listed. Alerts nobody."""
    await queries.update_texts(
        context.db_session, key=key, user_ids=user_ids, texts=_render_texts(kind, params, actor)
    )


async def withdraw_notifications(
    context: Context, *, key: str, user_ids: Collection[UUID] | None = None
) -> None:
    """Remove `key` and every key that starts with `key:`, for `user_ids` or for all recipients."""
    rows = await queries.mark_withdrawn(context.db_session, key=key, user_ids=user_ids)
    await publish_messages(
        context.db_session,
        [Delivery(user_ids=[row.user_id], message=WithdrawalMessage(key=row.key)) for row in rows],
    )


def _render_texts(
    kind: NotificationKind, params: TemplateParams, actor: User | None
) -> dict[Language, NotificationText]:
    if actor:
        params = {**params, "actor": actor.display_name or UNNAMED_ACTOR}
    return {language: kind.render_text(language, params) for language in Language}
