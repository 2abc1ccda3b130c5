from functools import partial
from uuid import UUID

from hovtakt.context import Context
from hovtakt.database import lock_id
from hovtakt.engagement import queries
from hovtakt.engagement.notifications import NEW_LIKE, notify_item_owners
from hovtakt.feed.notifications import build_item_key
from hovtakt.feed.service import require_visible_item
from hovtakt.notifications.sending import withdraw_notifications
from hovtakt.pagination import Page, PageRequest, fetch_page
from hovtakt.users.models import User
from hovtakt.users.schemas import UserSummary
from hovtakt.users.serializers import serialize_user_summary


async def list_likers(
    context: Context, *, user: User, item_id: UUID, page: PageRequest
) -> Page[UserSummary]:
    await require_visible_item(context, user=user, item_id=item_id)
    return await fetch_page(
        context.db_session,
        queries.select_likers(viewer_id=user.id, item_id=item_id),
        keyset=queries.LIKE_KEYSET,
        page=page,
        serialize=partial(serialize_user_summary, context),
    )


async def set_like(context: Context, *, user: User, item_id: UUID, is_liked: bool) -> None:
    await lock_id(context.db_session, item_id)
    item = await require_visible_item(context, user=user, item_id=item_id)
    key = build_item_key(item_id, "like", user.id)
    if is_liked:
        await queries.insert_like(
            context.db_session, item_id=item_id, user_id=user.id, now=context.now
        )
        await notify_item_owners(context, kind=NEW_LIKE, item=item, actor=user, key=key)
    else:
        await queries.delete_like(context.db_session, item_id=item_id, user_id=user.id)
        await withdraw_notifications(context, key=key)
