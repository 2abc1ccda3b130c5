"""Reads of follows. `service` holds the writes."""

from uuid import UUID

from hovtakt.context import Context
from hovtakt.follows.access import (
    select_followed_horse_ids,
    select_followed_user_ids,
    select_follower_ids,
)
from hovtakt.follows.queries import is_horse_follower
from hovtakt.follows.schemas import FollowedIds, FollowerCount
from hovtakt.horses.models import Horse
from hovtakt.horses.service import require_visible_horse
from hovtakt.pagination import Page, PageRequest
from hovtakt.profiles.pages import fetch_horse_page, fetch_rider_page
from hovtakt.profiles.queries import select_horse_listings
from hovtakt.profiles.schemas import HorseListing
from hovtakt.users.models import User
from hovtakt.users.queries import select_listed_user_count
from hovtakt.users.schemas import UserSummary
from hovtakt.users.service import require_visible_user


async def get_followed_ids(context: Context, *, user: User) -> FollowedIds:
    return FollowedIds(
        user_ids=list(await context.db_session.scalars(select_followed_user_ids(user.id))),
        horse_ids=list(await context.db_session.scalars(select_followed_horse_ids(user.id))),
    )


async def list_followers(
    context: Context, *, user: User, rider_id: UUID, page: PageRequest
) -> Page[UserSummary]:
    await require_visible_user(context, user=user, user_id=rider_id)
    condition = User.id.in_(select_follower_ids(rider_id))
    return await fetch_rider_page(context, user=user, condition=condition, page=page)


async def list_followed_users(
    context: Context, *, user: User, rider_id: UUID, page: PageRequest
) -> Page[UserSummary]:
    await require_visible_user(context, user=user, user_id=rider_id)
    condition = User.id.in_(select_followed_user_ids(rider_id))
    return await fetch_rider_page(context, user=user, condition=condition, page=page)


async def list_followed_horses(
    context: Context, *, user: User, rider_id: UUID, page: PageRequest
) -> Page[HorseListing]:
    await require_visible_user(context, user=user, user_id=rider_id)
    statement = select_horse_listings(user.id).where(
        Horse.id.in_(select_followed_horse_ids(rider_id))
    )
    return await fetch_horse_page(context, statement=statement, page=page)


async def list_horse_followers(
    context: Context, *, user: User, horse_id: UUID, page: PageRequest
) -> Page[UserSummary]:
    await require_visible_horse(context, user=user, horse_id=horse_id)
    condition = is_horse_follower(horse_id)
    return await fetch_rider_page(context, user=user, condition=condition, page=page)


async def count_horse_followers(context: Context, *, user: User, horse_id: UUID) -> FollowerCount:
    await require_visible_horse(context, user=user, horse_id=horse_id)
    result = await context.db_session.execute(
        select_listed_user_count(user.id).where(is_horse_follower(horse_id))
    )
    return FollowerCount(count=result.scalar_one())
