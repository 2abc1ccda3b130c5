from functools import partial
from uuid import UUID

from hovtakt.awards.granting import grant_awards
from hovtakt.context import Context
from hovtakt.database import lock_id
from hovtakt.errors import ApiError, ConflictError, ForbiddenError, NotFoundError
from hovtakt.geometry import is_within_radius
from hovtakt.pagination import Page, PageRequest, fetch_page
from hovtakt.treat_caches import notifications, queries
from hovtakt.treat_caches.circles import calculate_circle_center
from hovtakt.treat_caches.limits import MAX_OWN_CACHE_COUNT
from hovtakt.treat_caches.models import TreatCache, TreatCacheTombstone
from hovtakt.treat_caches.schemas import (
    TreatCacheCreate,
    TreatCacheDetail,
    TreatCacheFindCreate,
    TreatCacheFinder,
    TreatCacheList,
    TreatCacheUpdate,
)
from hovtakt.treat_caches.serializers import serialize_cache, serialize_finder
from hovtakt.users.models import User

# A position that the app accepted on the circle's edge must not fail on rounding.
EDGE_TOLERANCE_M = 1


class CacheDeletedError(ApiError):
    status_code = 410
    code = "treat_cache_deleted"


class CacheLimitError(ApiError):
    status_code = 422
    code = "treat_cache_limit"


class OutsideCircleError(ApiError):
    status_code = 422
    code = "outside_circle"


async def list_caches(context: Context, *, user: User) -> TreatCacheList:
    rows = await context.db_session.execute(queries.select_cache_details(user.id))
    return TreatCacheList(items=[serialize_cache(context, user.id, *row) for row in rows])


async def create_cache(context: Context, *, user: User, body: TreatCacheCreate) -> TreatCacheDetail:
    await lock_id(context.db_session, body.id)
    if await context.db_session.get(TreatCacheTombstone, (user.id, body.id)):
        raise CacheDeletedError(f"treat cache {body.id} was deleted")
    stored_cache = await context.db_session.get(TreatCache, body.id)
    if stored_cache is None:
        await _add_cache(context, user, body)
        await grant_awards(context, user_id=user.id)
    elif stored_cache.owner_id != user.id:
        raise ConflictError(f"id {body.id} belongs to another user's treat cache")
    return await _get_cache_detail(context, user, body.id)


async def update_cache(
    context: Context, *, user: User, cache_id: UUID, body: TreatCacheUpdate
) -> TreatCacheDetail:
    await lock_id(context.db_session, cache_id)
    cache = await _require_visible_cache(context, user, cache_id)
    _require_owner(user, cache)
    body.apply_to(cache)
    return await _get_cache_detail(context, user, cache_id)


async def delete_cache(context: Context, *, user: User, cache_id: UUID) -> None:
    db_session = context.db_session
    await lock_id(db_session, cache_id)
    cache = await queries.find_visible_cache(db_session, viewer_id=user.id, cache_id=cache_id)
    if cache:
        _require_owner(user, cache)
        await db_session.delete(cache)
        await notifications.withdraw_find_notifications(context, cache_id=cache_id)
    await queries.insert_tombstone(db_session, owner_id=user.id, cache_id=cache_id)


async def create_find(
    context: Context, *, user: User, cache_id: UUID, body: TreatCacheFindCreate
) -> TreatCacheDetail:
    await lock_id(context.db_session, cache_id)
    cache = await _require_visible_cache(context, user, cache_id)
    if cache.owner_id == user.id:
        raise ForbiddenError(f"the owner cannot find treat cache {cache_id}")
    # A check against the true point would let repeated requests triangulate it.
    center = (cache.center_lat, cache.center_lng)
    if not is_within_radius((body.lat, body.lng), center, cache.radius_m + EDGE_TOLERANCE_M):
        raise OutsideCircleError(f"lat and lng must be within {cache.radius_m} m of the center")

    # Clamped, so that a wrong clock on the phone does not reject the find.
    found_at = max(cache.created_at, min(body.found_at, context.now))
    await queries.insert_find(
        context.db_session, cache_id=cache_id, user_id=user.id, found_at=found_at
    )
    await notifications.send_find_notification(context, finder=user, cache=cache)
    await grant_awards(context, user_id=user.id)
    return await _get_cache_detail(context, user, cache_id)


async def list_finders(
    context: Context, *, user: User, cache_id: UUID, page: PageRequest
) -> Page[TreatCacheFinder]:
    await _require_visible_cache(context, user, cache_id)
    return await fetch_page(
        context.db_session,
        queries.select_finders(viewer_id=user.id, cache_id=cache_id),
        keyset=queries.FINDER_KEYSET,
        page=page,
        serialize=partial(serialize_finder, context),
    )


async def _add_cache(context: Context, user: User, body: TreatCacheCreate) -> None:
    # Serializes the count and the insert across the owner's concurrent requests.
    await lock_id(context.db_session, user.id)
    if await queries.count_own_caches(context.db_session, owner_id=user.id) >= MAX_OWN_CACHE_COUNT:
        raise CacheLimitError(f"a user can own at most {MAX_OWN_CACHE_COUNT} treat caches")
    center_lat, center_lng = calculate_circle_center(
        (body.lat, body.lng),
        radius_m=body.radius_m,
        cache_id=body.id,
        privacy_seed=user.privacy_seed,
    )
    context.db_session.add(
        TreatCache(
            **dict(body),
            owner_id=user.id,
            center_lat=center_lat,
            center_lng=center_lng,
            created_at=context.now,
        )
    )


async def _get_cache_detail(context: Context, user: User, cache_id: UUID) -> TreatCacheDetail:
    statement = queries.select_cache_details(user.id).where(TreatCache.id == cache_id)
    return serialize_cache(context, user.id, *(await context.db_session.execute(statement)).one())


async def _require_visible_cache(context: Context, user: User, cache_id: UUID) -> TreatCache:
    cache = await queries.find_visible_cache(
        context.db_session, viewer_id=user.id, cache_id=cache_id
    )
    if cache is None:
        raise NotFoundError("treat cache", cache_id)
    return cache


def _require_owner(user: User, cache: TreatCache) -> None:
    if cache.owner_id != user.id:
        raise ForbiddenError(f"only the owner can change treat cache {cache.id}")
