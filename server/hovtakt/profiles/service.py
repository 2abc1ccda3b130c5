from uuid import UUID

from hovtakt.context import Context
from hovtakt.dates import get_local_date
from hovtakt.errors import NotFoundError
from hovtakt.follows.models import UserFollow
from hovtakt.horses.serializers import serialize_horse_summary
from hovtakt.pagination import Page, PageRequest
from hovtakt.profiles import queries
from hovtakt.profiles.pages import fetch_horse_page
from hovtakt.profiles.schemas import HorseListing, RiderProfile
from hovtakt.profiles.totals import sum_periods
from hovtakt.users.models import User
from hovtakt.users.queries import select_listed_users
from hovtakt.users.serializers import serialize_user_summary


async def get_profile(context: Context, *, user: User, rider_id: UUID) -> RiderProfile:
    db_session = context.db_session
    rider = await db_session.scalar(select_listed_users(user.id).where(User.id == rider_id))
    if rider is None:
        raise NotFoundError("user", rider_id)

    follower_count, following_count = await queries.count_follows(
        db_session, viewer_id=user.id, rider_id=rider_id
    )
    totals_by_month = await queries.sum_sessions_by_month(
        db_session, viewer_id=user.id, rider_id=rider_id
    )
    horses = await queries.list_rider_horses(db_session, viewer_id=user.id, rider_id=rider_id)
    follow = await db_session.get(UserFollow, {"follower_id": rider_id, "user_id": user.id})
    return RiderProfile(
        **dict(serialize_user_summary(context, rider)),
        follower_count=follower_count,
        following_count=following_count,
        is_follower=follow is not None,
        totals=sum_periods(totals_by_month, get_local_date(context.now, user.time_zone)),
        horses=[serialize_horse_summary(context, horse) for horse in horses],
    )


async def search_horses(
    context: Context, *, user: User, query: str, page: PageRequest
) -> Page[HorseListing]:
    statement = queries.select_matching_horses(viewer_id=user.id, query=query)
    return await fetch_horse_page(context, statement=statement, page=page)
