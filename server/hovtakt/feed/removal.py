from uuid import UUID

from sqlalchemy import delete, update

from hovtakt.awards.models import Award
from hovtakt.context import Context
from hovtakt.database import lock_id
from hovtakt.feed.models import FeedItem, FeedItemKind
from hovtakt.feed.publishing import withdraw_item
from hovtakt.merits.models import Assessment, CompetitionResult
from hovtakt.posts.models import Post
from hovtakt.sessions.service import delete_session
from hovtakt.users.models import User


async def remove_item(context: Context, *, item_id: UUID) -> None:
    """For the operator: delete an item's subject, or unshare an award. An unknown id is ignored."""
    db_session = context.db_session
    await lock_id(db_session, item_id)
    item = await db_session.get(FeedItem, item_id)
    if item is None:
        return
    await withdraw_item(context, item_id=item_id)
    match item.kind:
        case FeedItemKind.SESSION:
            rider = await db_session.get_one(User, item.author_id)
            # The sessions of a deleted account are hidden already, and its erasure removes them.
            if rider.deleted_at is None:
                await delete_session(context, user=rider, session_id=item_id)
        case FeedItemKind.POST:
            await db_session.execute(delete(Post).filter_by(id=item_id))
        case FeedItemKind.RESULT:
            await db_session.execute(delete(CompetitionResult).filter_by(id=item_id))
        case FeedItemKind.ASSESSMENT:
            await db_session.execute(delete(Assessment).filter_by(id=item_id))
        case FeedItemKind.AWARD:
            await db_session.execute(update(Award).filter_by(id=item_id).values(is_shared=False))
