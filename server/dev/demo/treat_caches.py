from dataclasses import replace
from datetime import timedelta
from typing import NamedTuple
from uuid import uuid4

from dev.demo.community import Community
from hovtakt.context import Context
from hovtakt.geometry import Coordinate
from hovtakt.treat_caches.schemas import TreatCacheCreate, TreatCacheFindCreate
from hovtakt.treat_caches.service import create_cache, create_find

FIND_INTERVAL = timedelta(days=3)


class DemoCache(NamedTuple):
    owner_key: str
    point: Coordinate
    radius_m: int
    age_days: int
    hint: str
    finder_keys: tuple[str, ...] = ()


# Around Åsgården, except the last two: one at Ekbacken and one on the preview's simulated trail.
CACHES = [
    DemoCache(
        "elin",
        (59.9368, 17.3985),
        150,
        40,
        "I den ihåliga eken där galoppsträckan tar slut.",
        ("maja", "karin", "sara"),
    ),
    DemoCache("maja", (59.9262, 17.4021), 150, 31, "Under spången över bäcken.", ("oskar", "elin")),
    DemoCache(
        "maja",
        (59.9352, 17.4262),
        300,
        9,
        "Röd burk i sadelhöjd. Du behöver inte sitta av, men hästen måste tåla jakttorn.",
        ("oskar",),
    ),
    DemoCache("sara", (59.9271, 17.4214), 150, 2, "Bakom runstenen, vid den tredje björken."),
    DemoCache("karin", (59.7951, 17.9402), 75, 12, "Vid badplatsens grind.", ("sara",)),
    DemoCache("sara", (59.9210, 17.5458), 150, 5, "Morötter i den gamla mjölkpallen."),
]


async def seed_treat_caches(context: Context, community: Community) -> None:
    for demo_cache in CACHES:
        lat, lng = demo_cache.point
        created_at = context.now - timedelta(days=demo_cache.age_days)
        cache = await create_cache(
            replace(context, now=created_at),
            user=community.riders[demo_cache.owner_key],
            body=TreatCacheCreate(
                id=uuid4(), lat=lat, lng=lng, radius_m=demo_cache.radius_m, hint=demo_cache.hint
            ),
        )
        for index, finder_key in enumerate(demo_cache.finder_keys, start=1):
            found_at = created_at + index * FIND_INTERVAL
            await create_find(
                replace(context, now=found_at),
                user=community.riders[finder_key],
                cache_id=cache.id,
                body=TreatCacheFindCreate(lat=lat, lng=lng, found_at=found_at),
            )
