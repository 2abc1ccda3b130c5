from datetime import timedelta
from typing import NamedTuple

from dev.demo.community import Community
from dev.demo.ids import build_demo_id
from hovtakt.context import Context
from hovtakt.geometry import Coordinate
from hovtakt.stables.models import Stable


class DemoStable(NamedTuple):
    name: str
    region: str
    coordinate: Coordinate


STABLES = {
    "asgarden": DemoStable("Åsgården", "Uppland", (59.9312, 17.4105)),
    "ekbacken": DemoStable("Ekbackens stall", "Uppland", (59.7904, 17.9310)),
    "norrsken": DemoStable("Stall Norrsken", "Jämtland", (63.2718, 14.8122)),
}


async def seed_stables(context: Context, community: Community) -> None:
    created_at = context.now - timedelta(days=200)
    for index, (key, stable) in enumerate(STABLES.items()):
        community.stables[key] = Stable(
            id=build_demo_id("57ab1e00", index),
            name=stable.name,
            region=stable.region,
            created_at=created_at,
        )
    context.db_session.add_all(community.stables.values())
