from datetime import datetime
from uuid import UUID

from hovtakt.context import Context
from hovtakt.treat_caches.models import TreatCache
from hovtakt.treat_caches.schemas import MapPoint, TreatCacheDetail, TreatCacheFinder
from hovtakt.users.models import User
from hovtakt.users.serializers import serialize_user_summary


def serialize_cache(
    context: Context,
    viewer_id: UUID,
    cache: TreatCache,
    owner: User,
    finder_count: int,
    found_at: datetime | None,
) -> TreatCacheDetail:
    return TreatCacheDetail(
        id=cache.id,
        owner=serialize_user_summary(context, owner),
        center=MapPoint(lat=cache.center_lat, lng=cache.center_lng),
        radius_m=cache.radius_m,
        point=MapPoint(lat=cache.lat, lng=cache.lng) if cache.owner_id == viewer_id else None,
        hint=cache.hint,
        created_at=cache.created_at,
        finder_count=finder_count,
        found_at=found_at,
    )


def serialize_finder(context: Context, user: User, found_at: datetime) -> TreatCacheFinder:
    return TreatCacheFinder(user=serialize_user_summary(context, user), found_at=found_at)
