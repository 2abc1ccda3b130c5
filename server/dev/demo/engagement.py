from dataclasses import replace
from datetime import timedelta
from random import Random
from uuid import UUID, uuid4

from sqlalchemy import select

from dev.demo.community import Community
from dev.demo.daytime import move_to_daytime
from hovtakt.context import Context
from hovtakt.engagement.comments import create_comment
from hovtakt.engagement.likes import set_like
from hovtakt.engagement.schemas import CommentCreate
from hovtakt.feed.access import is_item_visible
from hovtakt.feed.models import FeedItem, FeedItemKind
from hovtakt.notifications.queries import mark_read_until

VIEWED_ITEM_COUNT = 14
LIKE_PROBABILITY = 0.7
COMMENT_PROBABILITY = 0.3
MAX_UNREAD_AGE = timedelta(hours=12)

COMMENTS = {
    FeedItemKind.SESSION: [
        "Vilken fin takt i tölten!",
        "Den rundan måste du visa mig någon dag.",
        "Så fint ni jobbar ihop.",
        "Hur var underlaget i skogen?",
        "Jag hänger gärna med nästa gång.",
    ],
    FeedItemKind.POST: ["Vad roligt!", "Åh, så bra.", "Vi hörs i stallet!"],
    FeedItemKind.RESULT: ["Grattis, så välförtjänt!", "Snyggt ridet!"],
    FeedItemKind.ASSESSMENT: ["Vilka fina poäng!"],
    FeedItemKind.AWARD: ["Starkt jobbat!", "Grattis!"],
}


async def seed_engagement(context: Context, community: Community) -> None:
    """Each rider reacts to some of the newest items by others that they may see."""
    random = Random(3)
    unused_texts: dict[UUID, list[str]] = {}
    for rider in community.riders.values():
        items = await context.db_session.scalars(
            select(FeedItem)
            .where(is_item_visible(rider.id), FeedItem.author_id.is_distinct_from(rider.id))
            .order_by(FeedItem.published_at.desc())
            .limit(VIEWED_ITEM_COUNT)
        )
        for item in items.all():
            delay = min(context.now - item.published_at, timedelta(hours=10)) * random.random()
            reacted_at = max(item.published_at, move_to_daytime(item.published_at + delay))
            reaction_context = replace(context, now=reacted_at)
            if random.random() < LIKE_PROBABILITY:
                await set_like(reaction_context, user=rider, item_id=item.id, is_liked=True)
            texts = unused_texts.setdefault(item.id, list(COMMENTS[item.kind]))
            if texts and random.random() < COMMENT_PROBABILITY:
                body = CommentCreate(id=uuid4(), text=texts.pop(random.randrange(len(texts))))
                await create_comment(reaction_context, user=rider, item_id=item.id, body=body)

    for rider in community.riders.values():
        await mark_read_until(
            context.db_session, user_id=rider.id, until=context.now - MAX_UNREAD_AGE
        )
