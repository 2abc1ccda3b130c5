from collections import defaultdict
from datetime import UTC, datetime
from uuid import UUID

from hovtakt.context import Context
from hovtakt.errors import NotFoundError
from hovtakt.feed import queries
from hovtakt.feed.models import FeedItem
from hovtakt.feed.schemas import FeedItemDetail
from hovtakt.feed.serializers import ItemCollections, serialize_item
from hovtakt.pagination import TIMESTAMP_CURSOR, Keyset, Page, PageRequest
from hovtakt.schemas import MAX_YEAR
from hovtakt.users.models import User

_FEED_KEYSET = Keyset(
    columns=(FeedItem.published_at, FeedItem.id), cursor_type=TIMESTAMP_CURSOR, is_descending=True
)
_FIRST_PAGE_BOUNDARY = (datetime(MAX_YEAR + 1, 1, 1, tzinfo=UTC), UUID(int=0))


async def list_feed_items(
    context: Context, *, user: User, page: PageRequest
) -> Page[FeedItemDetail]:
    cursor_time, cursor_id = (
        _FEED_KEYSET.decode_cursor(page.cursor) if page.cursor else _FIRST_PAGE_BOUNDARY
    )
    rows = await queries.list_timeline_rows(
        context.db_session,
        viewer=user,
        cursor_time=cursor_time,
        cursor_id=cursor_id,
        row_count=page.limit + 1,
    )
    items = await _load_items(context, user, rows[: page.limit])
    next_cursor = None
    if len(rows) > page.limit:
        next_cursor = _FEED_KEYSET.encode_cursor((items[-1].published_at, items[-1].id))
    return Page[FeedItemDetail](items=items, next_cursor=next_cursor)


async def get_feed_item(context: Context, *, user: User, item_id: UUID) -> FeedItemDetail:
    row = await queries.find_item_row(context.db_session, viewer_id=user.id, item_id=item_id)
    if row is None:
        raise NotFoundError("feed item", item_id)
    [item] = await _load_items(context, user, [row])
    return item


async def require_visible_item(context: Context, *, user: User, item_id: UUID) -> FeedItem:
    item = await queries.find_visible_item(context.db_session, viewer_id=user.id, item_id=item_id)
    if item is None:
        raise NotFoundError("feed item", item_id)
    return item


async def _load_items(
    context: Context, viewer: User, rows: list[queries.ItemRow]
) -> list[FeedItemDetail]:
    item_ids = [row.id for row in rows]
    collections: dict[UUID, ItemCollections] = defaultdict(ItemCollections)
    for item_id, photo in await queries.list_photos(context.db_session, item_ids=item_ids):
        collections[item_id].photos.append(photo)
    tags = await queries.list_tags(context.db_session, viewer_id=viewer.id, item_ids=item_ids)
    for item_id, user, horse in tags:
        if user:
            collections[item_id].tagged_users.append(user)
        if horse:
            collections[item_id].tagged_horses.append(horse)
    return [serialize_item(context, row, collections[row.id]) for row in rows]
