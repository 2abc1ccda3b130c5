"""Writes of follows. `lists` holds the reads."""

from uuid import UUID

from hovtakt.context import Context
from hovtakt.database import lock_id
from hovtakt.errors import InvalidFieldError, NotFoundError
from hovtakt.follows import queries
from hovtakt.follows.notifications import (
    send_follower_notification,
    send_horse_follower_notification,
    withdraw_follower_notification,
)
from hovtakt.horses.ownership import find_owner_id
from hovtakt.horses.service import require_visible_horse
from hovtakt.users.models import User
from hovtakt.users.service import require_visible_user


async def lock_user_pair(context: Context, *, user: User, other_user_id: UUID) -> None:
    """Serialize the follows and blocks of two distinct users, so no follow outlives a block."""
    if other_user_id == user.id:
        raise InvalidFieldError("id", f"must be another user than the caller, got {user.id}")
    await lock_id(context.db_session, min(user.id, other_user_id))


async def follow_user(context: Context, *, user: User, rider_id: UUID) -> None:
    await lock_user_pair(context, user=user, other_user_id=rider_id)
    await require_visible_user(context, user=user, user_id=rider_id)
    await queries.insert_user_follow(
        context.db_session, follower_id=user.id, user_id=rider_id, created_at=context.now
    )
    await send_follower_notification(context, follower=user, user_id=rider_id)


async def unfollow_user(context: Context, *, follower_id: UUID, rider_id: UUID) -> None:
    await queries.delete_user_follow(context.db_session, follower_id=follower_id, user_id=rider_id)
    await withdraw_follower_notification(context, follower_id=follower_id, target_id=rider_id)


async def follow_horse(context: Context, *, user: User, horse_id: UUID) -> None:
    # The horse's lock keeps its owner from changing.
    await lock_id(context.db_session, horse_id)
    owner_id = await find_owner_id(context.db_session, horse_id=horse_id)
    if owner_id is None:
        raise NotFoundError("horse", horse_id)
    if owner_id != user.id:
        await lock_user_pair(context, user=user, other_user_id=owner_id)

    horse, _ = await require_visible_horse(context, user=user, horse_id=horse_id)
    await queries.insert_horse_follow(
        context.db_session, follower_id=user.id, horse_id=horse_id, created_at=context.now
    )
    await send_horse_follower_notification(context, follower=user, horse=horse, owner_id=owner_id)


async def unfollow_horse(context: Context, *, follower_id: UUID, horse_id: UUID) -> None:
    await queries.delete_horse_follow(
        context.db_session, follower_id=follower_id, horse_id=horse_id
    )
    await withdraw_follower_notification(context, follower_id=follower_id, target_id=horse_id)


async def remove_follower(context: Context, *, rider_id: UUID, follower_id: UUID) -> None:
    """Also ends the follows of the horses that the rider owns, which show the same sessions."""
    await unfollow_user(context, follower_id=follower_id, rider_id=rider_id)
    horse_ids = await queries.list_followed_horse_ids(
        context.db_session, follower_id=follower_id, owner_id=rider_id
    )
    for horse_id in horse_ids:
        await unfollow_horse(context, follower_id=follower_id, horse_id=horse_id)
