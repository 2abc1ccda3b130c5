"""Which items a rider's feed holds. A source is a rider or a horse whose items it includes."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Integer,
    Select,
    SQLColumnExpression,
    Uuid,
    bindparam,
    literal_column,
    select,
    true,
    tuple_,
    union,
    union_all,
)
from sqlalchemy.sql.expression import Subquery

from hovtakt.feed.access import is_item_visible, is_rider_item_visible
from hovtakt.feed.models import IS_PUBLIC_SQL, FeedItem
from hovtakt.follows.access import select_followed_horse_ids, select_followed_user_ids
from hovtakt.horses.access import select_member_horse_ids
from hovtakt.users.access import VIEWER_ID
from hovtakt.users.models import User

_IS_BEFORE_CURSOR = tuple_(FeedItem.published_at, FeedItem.id) < tuple_(
    bindparam("cursor_time", type_=FeedItem.published_at.type), bindparam("cursor_id", type_=Uuid)
)


def select_timeline_ids(row_count: int) -> Select[UUID]:
    """Select the newest items by `viewer_id`, `stable_id`, `cursor_time` and `cursor_id`."""
    rider_ids = union_all(
        select(User.id).where(User.id == VIEWER_ID), select_followed_user_ids(VIEWER_ID)
    )
    horse_ids = union(select_member_horse_ids(VIEWER_ID), select_followed_horse_ids(VIEWER_ID))
    stablemate_ids = select(User.id).where(User.stable_id == bindparam("stable_id"))
    # PostgreSQL sets up every subquery of a rule, so riders' items leave out the one for merits.
    is_visible = is_rider_item_visible(VIEWER_ID)
    items = union(
        _select_newest_items(rider_ids.subquery(), FeedItem.author_id, row_count, is_visible),
        _select_newest_items(
            horse_ids.subquery(), FeedItem.horse_id, row_count, is_item_visible(VIEWER_ID)
        ),
        _select_newest_items(
            stablemate_ids.subquery(),
            FeedItem.author_id,
            row_count,
            is_visible,
            literal_column(IS_PUBLIC_SQL),
        ),
    ).subquery()
    return (
        select(items.c.id)
        .order_by(items.c.published_at.desc(), items.c.id.desc())
        .limit(_build_limit(row_count))
    )


def _select_newest_items(
    source_ids: Subquery,
    source_column: SQLColumnExpression[UUID | None],
    row_count: int,
    *conditions: ColumnElement[bool],
) -> Select[datetime, UUID]:
    """The newest n items come from the n sources whose own newest item is newest.

    That takes one index lookup per source and at most n * n entries, however old the items are.
    """

    def select_from_sources(
        sources: Subquery, rows_per_source: int
    ) -> Select[UUID, datetime, UUID]:
        source_id = sources.c[0]
        items = (
            select(FeedItem.published_at, FeedItem.id)
            .where(source_column == source_id, _IS_BEFORE_CURSOR, *conditions)
            .order_by(FeedItem.published_at.desc(), FeedItem.id.desc())
            .limit(_build_limit(rows_per_source))
            .correlate(sources)
            .lateral()
        )
        return (
            select(source_id.label("source_id"), items.c.published_at, items.c.id)
            .join_from(sources, items, true())
            .order_by(items.c.published_at.desc(), items.c.id.desc())
            .limit(_build_limit(row_count))
        )

    newest_sources = select_from_sources(source_ids, 1).subquery()
    items = select_from_sources(newest_sources, row_count).subquery()
    return select(items.c.published_at, items.c.id)


def _build_limit(row_count: int) -> ColumnElement[int]:
    # A generic plan assumes that a bound LIMIT keeps a tenth of the rows.
    return literal_column(str(row_count), Integer)
