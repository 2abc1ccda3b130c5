from uuid import UUID

from hovtakt.context import Context
from hovtakt.database import lock_id
from hovtakt.engagement import queries
from hovtakt.engagement.models import Comment
from hovtakt.engagement.notifications import NEW_COMMENT, notify_item_owners
from hovtakt.engagement.schemas import CommentCreate, CommentDetail
from hovtakt.errors import ConflictError, ForbiddenError, NotFoundError
from hovtakt.feed.notifications import build_item_key
from hovtakt.feed.owners import find_item_owner_ids
from hovtakt.feed.service import require_visible_item
from hovtakt.notifications.sending import withdraw_notifications
from hovtakt.pagination import Page, PageRequest, fetch_page
from hovtakt.users.models import User
from hovtakt.users.serializers import serialize_user_summary


async def list_comments(
    context: Context, *, user: User, item_id: UUID, page: PageRequest
) -> Page[CommentDetail]:
    item = await require_visible_item(context, user=user, item_id=item_id)
    owner_ids = await find_item_owner_ids(context.db_session, item)

    def serialize_comment(comment: Comment, author: User) -> CommentDetail:
        return CommentDetail(
            id=comment.id,
            author=serialize_user_summary(context, author),
            text=comment.text,
            created_at=comment.created_at,
            can_delete=_can_delete(user, comment, owner_ids),
        )

    return await fetch_page(
        context.db_session,
        queries.select_item_comments(viewer_id=user.id, item_id=item_id),
        keyset=queries.COMMENT_KEYSET,
        page=page,
        serialize=serialize_comment,
    )


async def create_comment(
    context: Context, *, user: User, item_id: UUID, body: CommentCreate
) -> None:
    """Store the comment, unless an earlier request with the same id already has."""
    await lock_id(context.db_session, item_id)
    await lock_id(context.db_session, body.id)
    item = await require_visible_item(context, user=user, item_id=item_id)
    if stored_comment := await context.db_session.get(Comment, body.id):
        if (stored_comment.author_id, stored_comment.item_id) != (user.id, item_id):
            raise ConflictError(f"id {body.id} belongs to another comment")
        return

    comment = Comment(
        id=body.id, item_id=item_id, author_id=user.id, text=body.text, created_at=context.now
    )
    context.db_session.add(comment)
    await notify_item_owners(
        context, kind=NEW_COMMENT, item=item, actor=user, key=_build_key(comment), text=body.text
    )


async def require_visible_comment(context: Context, *, user: User, comment_id: UUID) -> Comment:
    comment = await queries.find_comment(
        context.db_session, viewer_id=user.id, comment_id=comment_id
    )
    if comment is None:
        raise NotFoundError("comment", comment_id)
    await require_visible_item(context, user=user, item_id=comment.item_id)
    return comment


async def delete_comment(context: Context, *, user: User, comment_id: UUID) -> None:
    """A repeat also succeeds."""
    comment = await queries.find_comment(
        context.db_session, viewer_id=user.id, comment_id=comment_id
    )
    if comment is None:
        return
    item = await require_visible_item(context, user=user, item_id=comment.item_id)
    if not _can_delete(user, comment, await find_item_owner_ids(context.db_session, item)):
        raise ForbiddenError(f"only its author or the item's owner can delete comment {comment_id}")
    await remove_comment(context, comment_id=comment_id)


async def remove_comment(context: Context, *, comment_id: UUID) -> None:
    """Delete a comment and its notifications without a permission check."""
    await lock_id(context.db_session, comment_id)
    if comment := await queries.delete_comment(context.db_session, comment_id=comment_id):
        await withdraw_notifications(context, key=_build_key(comment))


def _can_delete(user: User, comment: Comment, item_owner_ids: set[UUID]) -> bool:
    return user.id == comment.author_id or user.id in item_owner_ids


def _build_key(comment: Comment) -> str:
    return build_item_key(comment.item_id, "comment", comment.id)
