"""Both rules assume that the viewer may see the item. Lists and counts apply them alike."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.orm import aliased

from hovtakt.blocks.access import is_pair_unblocked
from hovtakt.engagement.models import Comment, Like
from hovtakt.feed.models import FeedItem
from hovtakt.horses.models import HorseMember, HorseRole
from hovtakt.users.access import is_user_visible

_CommentedItem = aliased(FeedItem, name="commented_item")
_HORSE_OWNER_ID = (
    select(HorseMember.user_id)
    .where(HorseMember.horse_id == _CommentedItem.horse_id, HorseMember.role == HorseRole.OWNER)
    .correlate(_CommentedItem)
    .scalar_subquery()
)
_ITEM_OWNER_ID = (
    select(func.coalesce(_CommentedItem.author_id, _HORSE_OWNER_ID))
    .where(_CommentedItem.id == Comment.item_id)
    .correlate(Comment)
    .scalar_subquery()
)


def is_like_visible(viewer_id: UUID) -> ColumnElement[bool]:
    return is_user_visible(Like.user_id, viewer_id)


def is_comment_visible(viewer_id: UUID) -> ColumnElement[bool]:
    """The item's owner cannot delete a comment that a block hides, so nobody else sees it."""
    return and_(
        is_user_visible(Comment.author_id, viewer_id),
        is_pair_unblocked(Comment.author_id, _ITEM_OWNER_ID),
    )
