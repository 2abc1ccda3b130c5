from hovtakt.follows.models import HorseFollow, UserFollow
from tests.factories.records import NOW, save_record


async def follow_user(db_session, *, follower, user):
    follow = UserFollow(follower_id=follower.id, user_id=user.id, created_at=NOW)
    return await save_record(db_session, follow)


async def follow_horse(db_session, *, follower, horse):
    follow = HorseFollow(follower_id=follower.id, horse_id=horse.id, created_at=NOW)
    return await save_record(db_session, follow)
