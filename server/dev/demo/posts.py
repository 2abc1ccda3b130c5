from dataclasses import dataclass, replace
from datetime import timedelta
from random import Random
from uuid import uuid4

from sqlalchemy import select

from dev.demo.community import Community
from dev.demo.daytime import move_to_daytime
from dev.demo.landscapes import upload_landscape
from hovtakt.context import Context
from hovtakt.events.models import Event
from hovtakt.posts.schemas import PostInput
from hovtakt.posts.service import save_post


@dataclass(frozen=True, kw_only=True)
class DemoPost:
    author_key: str
    age_hours: int
    text: str
    photo_count: int = 0
    rider_keys: tuple[str, ...] = ()
    horse_keys: tuple[str, ...] = ()
    has_event: bool = False


POSTS = [
    DemoPost(
        author_key="maja",
        age_hours=22,
        text="Stjarnas första tur hela vägen runt sjön! Hon tvekade vid bron men gick över "
        "när Hrafna visade vägen. Tack för sällskapet, Elin.",
        photo_count=3,
        rider_keys=("elin",),
        horse_keys=("stjarna", "hrafna"),
    ),
    DemoPost(
        author_key="oskar",
        age_hours=27,
        text="Jag har en ledig plats i transporten. Någon som vill samåka?",
        has_event=True,
    ),
    DemoPost(
        author_key="elin",
        age_hours=52,
        text="Vilodag i hagen. Hrafna har rullat sig i den enda lerpölen som finns.",
        photo_count=1,
        horse_keys=("hrafna",),
    ),
    DemoPost(
        author_key="sara",
        age_hours=120,
        text="Hovslagaren kommer till Ekbacken nästa vecka och har två tider kvar. Säg till!",
    ),
]


async def seed_posts(context: Context, community: Community) -> None:
    random = Random(2)
    next_event_id = await context.db_session.scalar(
        select(Event.id)
        .where(Event.start_at > context.now, ~Event.is_cancelled)
        .order_by(Event.start_at)
        .limit(1)
    )
    for post in POSTS:
        author = community.riders[post.author_key]
        body = PostInput(
            text=post.text,
            photo_ids=[
                await upload_landscape(context, author, random) for _ in range(post.photo_count)
            ],
            tagged_user_ids=[community.riders[key].id for key in post.rider_keys],
            tagged_horse_ids=[community.horses[key].id for key in post.horse_keys],
            event_id=next_event_id if post.has_event else None,
        )
        posted_at = move_to_daytime(context.now - timedelta(hours=post.age_hours))
        await save_post(replace(context, now=posted_at), user=author, post_id=uuid4(), body=body)
