from datetime import timedelta

from dev.demo.community import Community
from hovtakt.context import Context
from hovtakt.follows.models import HorseFollow, UserFollow

FOLLOWED_RIDERS = {
    "elin": ["sara", "johan", "maja"],
    "sara": ["elin", "karin", "johan"],
    "johan": ["elin", "sara", "thordis"],
    "maja": ["elin", "oskar"],
    "karin": ["elin", "sara"],
    "oskar": ["maja"],
    "thordis": ["johan"],
}
FOLLOWED_HORSES = {"elin": "freyja", "sara": "hrafna", "oskar": "hrafna", "maja": "vindur"}


async def seed_follows(context: Context, community: Community) -> None:
    riders, horses = community.riders, community.horses
    for index, (key, rider_keys) in enumerate(FOLLOWED_RIDERS.items()):
        follower_id = riders[key].id
        created_at = context.now - timedelta(days=150 - index)
        context.db_session.add_all(
            UserFollow(follower_id=follower_id, user_id=riders[rider_key].id, created_at=created_at)
            for rider_key in rider_keys
        )
        if key in FOLLOWED_HORSES:
            horse_id = horses[FOLLOWED_HORSES[key]].id
            context.db_session.add(
                HorseFollow(follower_id=follower_id, horse_id=horse_id, created_at=created_at)
            )
