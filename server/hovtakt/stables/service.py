from datetime import timedelta
from uuid import UUID

from hovtakt.context import Context
from hovtakt.errors import NotFoundError
from hovtakt.pagination import Page, PageRequest, fetch_page
from hovtakt.profiles.pages import fetch_rider_page
from hovtakt.rate_limits.service import RateLimit, consume_attempt
from hovtakt.stables import queries
from hovtakt.stables.models import Stable
from hovtakt.stables.schemas import StableCreate, StableDetail
from hovtakt.stables.serializers import serialize_stable_detail
from hovtakt.users.models import User
from hovtakt.users.schemas import UserSummary

_CREATION_LIMIT = RateLimit(name="create-stable", max_attempt_count=20, window=timedelta(days=1))


async def search_stables(
    context: Context, *, user: User, query: str, page: PageRequest
) -> Page[StableDetail]:
    return await fetch_page(
        context.db_session,
        queries.select_matching_stables(viewer_id=user.id, query=query),
        keyset=queries.STABLE_NAME_KEYSET,
        page=page,
        serialize=serialize_stable_detail,
    )


async def get_stable(context: Context, *, user: User, stable_id: UUID) -> StableDetail:
    result = await context.db_session.execute(
        queries.select_stables(user.id).where(Stable.id == stable_id)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("stable", stable_id)
    return serialize_stable_detail(*row)


async def create_stable(context: Context, *, user: User, body: StableCreate) -> StableDetail:
    await consume_attempt(context, limit=_CREATION_LIMIT, subject=str(user.id))
    stable_id = await queries.upsert_stable(
        context.db_session, name=body.name, region=body.region, created_at=context.now
    )
    return await get_stable(context, user=user, stable_id=stable_id)


async def list_members(
    context: Context, *, user: User, stable_id: UUID, page: PageRequest
) -> Page[UserSummary]:
    await _require_stable(context, stable_id)
    condition = User.stable_id == stable_id
    return await fetch_rider_page(context, user=user, condition=condition, page=page)


async def set_membership(context: Context, *, user: User, stable_id: UUID | None) -> None:
    if stable_id is not None:
        await _require_stable(context, stable_id)
    user.stable_id = stable_id


async def _require_stable(context: Context, stable_id: UUID) -> None:
    if await context.db_session.get(Stable, stable_id) is None:
        raise NotFoundError("stable", stable_id)
