from typing import cast
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, case, select

from hovtakt.feed.models import FeedItem
from hovtakt.horses.access import is_horse_visible
from hovtakt.horses.models import Horse
from hovtakt.sessions.access import AccessColumns, is_session_visible

_ITEM_COLUMNS = AccessColumns(
    cast(SQLColumnExpression[UUID], FeedItem.author_id), FeedItem.horse_id, FeedItem.visibility
)


def is_rider_item_visible(viewer_id: UUID) -> ColumnElement[bool]:
    """A `FeedItem` that has an author follows the rule for sessions."""
    return is_session_visible(viewer_id, _ITEM_COLUMNS)


def is_item_visible(viewer_id: UUID) -> ColumnElement[bool]:
    """The rule for any `FeedItem`. A merit has no author, and is as visible as its horse."""
    has_visible_horse = (
        select(is_horse_visible(viewer_id))
        .where(Horse.id == FeedItem.horse_id)
        .correlate(FeedItem)
        .scalar_subquery()
    )
    return case(
        (FeedItem.author_id.is_(None), has_visible_horse),
        else_=is_rider_item_visible(viewer_id),
    )
