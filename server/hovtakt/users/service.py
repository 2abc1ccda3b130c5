from functools import partial
from uuid import UUID

from hovtakt.context import Context
from hovtakt.errors import NotFoundError
from hovtakt.media.service import reserve_photos
from hovtakt.pagination import Page, PageRequest, fetch_page
from hovtakt.users import queries
from hovtakt.users.models import User
from hovtakt.users.schemas import Account, AccountUpdate, UserSummary
from hovtakt.users.serializers import serialize_account, serialize_user_summary


async def require_visible_user(context: Context, *, user: User, user_id: UUID) -> None:
    """Raise a 404 unless `user` may see the user with `user_id`."""
    visible_ids = await queries.filter_visible_user_ids(
        context.db_session, viewer_id=user.id, user_ids=[user_id]
    )
    if not visible_ids:
        raise NotFoundError("user", user_id)


async def get_account(context: Context, *, user: User) -> Account:
    loaded_user = await queries.load_account(context.db_session, user_id=user.id)
    return serialize_account(context, loaded_user)


async def update_account(context: Context, *, user: User, body: AccountUpdate) -> Account:
    if body.photo_id:
        await reserve_photos(context, uploader_id=user.id, photo_ids=[body.photo_id])
    body.apply_to(user)
    return await get_account(context, user=user)


async def search_users(
    context: Context, *, user: User, query: str, page: PageRequest
) -> Page[UserSummary]:
    return await fetch_page(
        context.db_session,
        queries.select_matching_users(viewer_id=user.id, query=query),
        keyset=queries.USER_NAME_KEYSET,
        page=page,
        serialize=partial(serialize_user_summary, context),
    )
