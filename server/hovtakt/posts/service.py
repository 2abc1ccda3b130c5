from uuid import UUID

from hovtakt.context import Context
from hovtakt.database import lock_id
from hovtakt.errors import ApiError, ForbiddenError
from hovtakt.events.queries import find_event
from hovtakt.feed.models import FeedItemKind
from hovtakt.feed.publishing import publish_item, withdraw_item
from hovtakt.feed.service import require_visible_item
from hovtakt.media.service import build_attachments
from hovtakt.posts import queries
from hovtakt.posts.models import Post, PostPhoto, PostTag
from hovtakt.posts.notifications import update_tag_notifications
from hovtakt.posts.schemas import PostInput
from hovtakt.users.models import User
from hovtakt.users.queries import filter_visible_user_ids
from hovtakt.visibility import Visibility


class LinkedEventNotFoundError(ApiError):
    status_code = 422
    code = "linked_event_not_found"


async def save_post(context: Context, *, user: User, post_id: UUID, body: PostInput) -> None:
    """Create the post with `post_id`, or replace its content."""
    db_session = context.db_session
    stored_post = await _lock_own_post(context, user, post_id)
    if body.event_id and not await find_event(
        db_session, viewer_id=user.id, event_id=body.event_id
    ):
        raise LinkedEventNotFoundError(f"event {body.event_id} was not found")

    post = stored_post or Post(
        id=post_id, author_id=user.id, text=body.text, created_at=context.now
    )
    previous_tags = list(post.tags)
    if post.text != body.text:
        post.text, post.edited_at = body.text, context.now
    post.event_id = body.event_id
    post.tags = await _build_tags(context, user, body)
    post.photo_attachments = await build_attachments(
        context, PostPhoto, uploader_id=user.id, photo_ids=body.photo_ids
    )
    db_session.add(post)
    await db_session.flush()
    if stored_post is None:
        await publish_item(
            context,
            kind=FeedItemKind.POST,
            subject_id=post_id,
            author_id=user.id,
            visibility=Visibility.PUBLIC,
            published_at=context.now,
        )
    await update_tag_notifications(context, author=user, post=post, previous_tags=previous_tags)


async def delete_post(context: Context, *, user: User, post_id: UUID) -> None:
    if post := await _lock_own_post(context, user, post_id):
        await withdraw_item(context, item_id=post_id)
        await context.db_session.delete(post)


async def _lock_own_post(context: Context, user: User, post_id: UUID) -> Post | None:
    await lock_id(context.db_session, post_id)
    post = await queries.find_post_for_edit(context.db_session, post_id=post_id)
    if post and post.author_id != user.id:
        await require_visible_item(context, user=user, item_id=post_id)
        raise ForbiddenError(f"only the author can change post {post_id}")
    return post


async def _build_tags(context: Context, author: User, body: PostInput) -> list[PostTag]:
    """Skip the author, and riders and horses that are deleted or hidden by a block."""
    user_ids = await filter_visible_user_ids(
        context.db_session, viewer_id=author.id, user_ids=set(body.tagged_user_ids) - {author.id}
    )
    horse_ids = await queries.filter_visible_horse_ids(
        context.db_session, viewer_id=author.id, horse_ids=body.tagged_horse_ids
    )
    return [
        *(PostTag(user_id=user_id) for user_id in user_ids),
        *(PostTag(horse_id=horse_id) for horse_id in horse_ids),
    ]
