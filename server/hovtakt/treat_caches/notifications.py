from uuid import UUID

from hovtakt.context import Context
from hovtakt.notifications.kinds import NotificationCategory, NotificationKind, NotificationText
from hovtakt.notifications.sending import send_notification, withdraw_notifications
from hovtakt.treat_caches.models import TreatCache
from hovtakt.users.models import User

_CACHE_FOUND = NotificationKind(
    category=NotificationCategory.TREAT_CACHES,
    url="hovtakt://treat-caches?cacheId={cache_id}",
    sv=NotificationText(title="{actor} hittade din godisgömma", body="Dags att fylla på?"),
    en=NotificationText(title="{actor} found your treat cache", body="Time for a refill?"),
)


async def send_find_notification(context: Context, *, finder: User, cache: TreatCache) -> None:
    await send_notification(
        context,
        kind=_CACHE_FOUND,
        user_ids=[cache.owner_id],
        key=f"{_build_cache_key(cache.id)}:find:{finder.id}",
        params={"cache_id": cache.id},
        actor=finder,
    )


async def withdraw_find_notifications(context: Context, *, cache_id: UUID) -> None:
    await withdraw_notifications(context, key=_build_cache_key(cache_id))


def _build_cache_key(cache_id: UUID) -> str:
    return f"treat_cache:{cache_id}"
