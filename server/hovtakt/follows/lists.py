"""Reads of follows. `service` holds the writes."""

from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement

from hovtakt.context import Context
from hovtakt.follows import queries
from hovtakt.follows.access import select_followed_horse_ids, select_followed_user_ids
from hovtakt.follows.models import HorseFollow, UserFollow
from hovtakt.follows.schemas import FollowedIds, FollowerCount
from hovtakt.horses.models import Horse
from hovtakt.horses.service import require_visible_horse
from hovtakt.pagination import Page, PageRequest, fetch_page
from hovtakt.profiles.pages import fetch_horse_page, fetch_rider_page
from hovtakt.profiles.queries import select_horse_listings
from hovtakt.profiles.schemas import HorseListing
from hovtakt.users.access import is_user_visible
from hovtakt.users.models import User
from hovtakt.users.queries import select_user_summaries
from hovtakt.users.schemas import UserSummary
from hovtakt.users.serializers import serialize_user_summary
from hovtakt.users.service import require_visible_user


async def get_followed_ids(context: Context, *, user: User) -> FollowedIds:
    user_ids = select_followed_user_ids(user.id).where(is_user_visible(UserFollow.user_id, user.id))
    return FollowedIds(
        user_ids=list(await context.db_session.scalars(user_ids)),
        horse_ids=list(await context.db_session.scalars(select_followed_horse_ids(user.id))),
    )


async def list_followers(
    context: Context, *, user: User, rider_id: UUID, page: PageRequest
) -> Page[UserSummary]:
    await require_visible_user(context, user=user, user_id=rider_id)
    return await _fetch_follower_page(
        context, user, UserFollow, UserFollow.user_id == rider_id, page
    )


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
    return await _fetch_follower_page(
        context, user, HorseFollow, HorseFollow.horse_id == horse_id, page
    )


async def count_horse_followers(context: Context, *, user: User, horse_id: UUID) -> FollowerCount:
    await require_visible_horse(context, user=user, horse_id=horse_id)
    count = await queries.count_horse_followers(
        context.db_session, viewer_id=user.id, horse_id=horse_id
    )
    return FollowerCount(count=count)


async def _fetch_follower_page(
    context: Context,
    user: User,
    model: type[UserFollow | HorseFollow],
    condition: ColumnElement[bool],
    page: PageRequest,
) -> Page[UserSummary]:
    """Newest first. Includes users without a name, so that every follower can be removed."""
    return await fetch_page(
        context.db_session,
        select_user_summaries(user.id).join(model, model.follower_id == User.id).where(condition),
        keyset=queries.build_follower_keyset(model),
        page=page,
        serialize=partial(serialize_user_summary, context),
    )
