"""Where other domains react to a session: add a function to one of the lists.

Listeners run in order, in the request's transaction, after the change is flushed. The session has
`sections` and `companions` loaded. A listener's module must not import `sessions.service`.
"""

from collections.abc import Awaitable, Callable

from hovtakt.awards.granting import grant_session_awards, revoke_session_awards
from hovtakt.challenges.notifications import (
    notify_new_companions,
    update_tag_notifications,
    withdraw_all_tag_notifications,
)
from hovtakt.context import Context
from hovtakt.feed.publishing import copy_session_visibility, publish_session, withdraw_session
from hovtakt.plans.ticks import tick_session_item
from hovtakt.sessions.models import TrainingSession

SessionListener = Callable[[Context, TrainingSession], Awaitable[None]]

# Called once per session; a repeated POST does not call them again.
SAVED_LISTENERS: list[SessionListener] = [
    tick_session_item,
    publish_session,
    notify_new_companions,
    grant_session_awards,
]

# Called after an edit, a change of visibility or a correction. Retries repeat the call.
EDITED_LISTENERS: list[SessionListener] = [
    copy_session_visibility,
    update_tag_notifications,
    grant_session_awards,
]

# Called once, when the row and those that cascade from it are gone.
DELETED_LISTENERS: list[SessionListener] = [
    withdraw_session,
    withdraw_all_tag_notifications,
    revoke_session_awards,
]


async def call_listeners(
    context: Context, listeners: list[SessionListener], training_session: TrainingSession
) -> None:
    await context.db_session.flush()
    for listener in listeners:
        await listener(context, training_session)
