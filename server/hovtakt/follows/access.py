from uuid import UUID

from sqlalchemy import Select, select

from hovtakt.follows.models import HorseFollow, UserFollow
from hovtakt.horses.models import Horse


def select_followed_user_ids(follower_id: UUID) -> Select[UUID]:
    """Select the riders that `follower_id` follows."""
    return select(UserFollow.user_id).where(UserFollow.follower_id == follower_id).correlate(None)


def select_follower_ids(user_id: UUID) -> Select[UUID]:
    """Select the riders that follow `user_id`."""
    return select(UserFollow.follower_id).where(UserFollow.user_id == user_id).correlate(None)


def select_followed_horse_ids(follower_id: UUID) -> Select[UUID]:
    """Select the undeleted horses that `follower_id` follows."""
    return (
        select(HorseFollow.horse_id)
        .join(Horse)
        .where(HorseFollow.follower_id == follower_id, Horse.deleted_at.is_(None))
        .correlate(None)
    )
