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
FOLLOWED_HORSES = {"elin": "freyja", "oskar": "hrafna", "maja": "vindur"}


async def seed_follows(context: Context, community: Community) -> None:
    riders, horses = community.riders, community.horses
    created_at = context.now - timedelta(days=150)
    context.db_session.add_all(
        UserFollow(follower_id=riders[key].id, user_id=riders[rider_key].id, created_at=created_at)
        for key, rider_keys in FOLLOWED_RIDERS.items()
        for rider_key in rider_keys
    )
    context.db_session.add_all(
        HorseFollow(
            follower_id=riders[key].id, horse_id=horses[horse_key].id, created_at=created_at
        )
        for key, horse_key in FOLLOWED_HORSES.items()
    )
