from uuid import UUID

from hovtakt.context import Context
from hovtakt.feed.notifications import build_item_key, build_item_kind
from hovtakt.feed.owners import find_horse_owner_ids
from hovtakt.notifications.sending import (
    send_notification,
    update_notification_texts,
    withdraw_notifications,
)
from hovtakt.posts.models import Post, PostTag
from hovtakt.users.models import User

_RIDER_TAG = build_item_kind(
    sv_title="{actor} taggade dig i ett inlägg",
    en_title="{actor} tagged you in a post",
    body="{text}",
)
_HORSE_TAG = build_item_kind(
    sv_title="{actor} taggade din häst i ett inlägg",
    en_title="{actor} tagged your horse in a post",
    body="{text}",
)


async def update_tag_notifications(
    context: Context, *, author: User, post: Post, previous_tags: list[PostTag]
) -> None:
    """Notify each tagged rider, and each owner of a tagged horse, once per post."""
    key = build_item_key(post.id, "tag")
    recipient_ids = await _find_recipient_ids(context, post.tags)
    previous_ids = await _find_recipient_ids(context, previous_tags)
    if untagged_ids := previous_ids - recipient_ids:
        await withdraw_notifications(context, key=key, user_ids=untagged_ids)

    rider_ids = _get_rider_ids(post.tags)
    params = {"item_id": post.id, "text": post.text}
    for kind, user_ids in [(_RIDER_TAG, rider_ids), (_HORSE_TAG, recipient_ids - rider_ids)]:
        if added_ids := user_ids - previous_ids:
            await send_notification(
                context, kind=kind, user_ids=added_ids, key=key, params=params, actor=author
            )
        # Keys expire, so sending to these would alert them again when an old post is edited.
        if kept_ids := user_ids & previous_ids:
            await update_notification_texts(
                context, kind=kind, user_ids=kept_ids, key=key, params=params, actor=author
            )


def _get_rider_ids(tags: list[PostTag]) -> set[UUID]:
    return {tag.user_id for tag in tags if tag.user_id}


async def _find_recipient_ids(context: Context, tags: list[PostTag]) -> set[UUID]:
    horse_ids = [tag.horse_id for tag in tags if tag.horse_id]
    owner_ids = await find_horse_owner_ids(context.db_session, horse_ids=horse_ids)
    return _get_rider_ids(tags) | owner_ids
