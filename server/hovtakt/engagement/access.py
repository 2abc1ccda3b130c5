"""Both rules assume that the viewer may see the item. Lists and counts apply them alike."""

from uuid import UUID

from sqlalchemy import ColumnElement

from hovtakt.engagement.models import Comment, Like
from hovtakt.users.access import is_user_visible


def is_like_visible(viewer_id: UUID) -> ColumnElement[bool]:
    return is_user_visible(Like.user_id, viewer_id)


def is_comment_visible(viewer_id: UUID) -> ColumnElement[bool]:
    return is_user_visible(Comment.author_id, viewer_id)
