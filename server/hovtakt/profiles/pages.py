"""Lists of riders and of horses, in name order."""

from functools import partial

from sqlalchemy import ColumnElement

from hovtakt.context import Context
from hovtakt.horses.models import Horse
from hovtakt.horses.serializers import serialize_horse_summary
from hovtakt.pagination import Page, PageRequest, fetch_page
from hovtakt.profiles.queries import HORSE_NAME_KEYSET, HorseListingSelect
from hovtakt.profiles.schemas import HorseListing
from hovtakt.users.models import User
from hovtakt.users.queries import USER_NAME_KEYSET, select_listed_users
from hovtakt.users.schemas import UserSummary
from hovtakt.users.serializers import serialize_user_summary


async def fetch_rider_page(
    context: Context, *, user: User, condition: ColumnElement[bool], page: PageRequest
) -> Page[UserSummary]:
    """Return the riders that match `condition` and that `user` may see."""
    return await fetch_page(
        context.db_session,
        select_listed_users(user.id).where(condition),
        keyset=USER_NAME_KEYSET,
        page=page,
        serialize=partial(serialize_user_summary, context),
    )


async def fetch_horse_page(
    context: Context, *, statement: HorseListingSelect, page: PageRequest
) -> Page[HorseListing]:
    def serialize_listing(horse: Horse, owner_name: str | None) -> HorseListing:
        return HorseListing(**dict(serialize_horse_summary(context, horse)), owner_name=owner_name)

    return await fetch_page(
        context.db_session,
        statement,
        keyset=HORSE_NAME_KEYSET,
        page=page,
        serialize=serialize_listing,
    )
