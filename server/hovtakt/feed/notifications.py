"""What the notifications about a feed item have in common."""

from uuid import UUID

from hovtakt.notifications.kinds import NotificationCategory, NotificationKind, NotificationText


def build_item_key(item_id: UUID, *parts: object) -> str:
    """Withdrawing the key without `parts` withdraws every notification about the item."""
    return ":".join(map(str, ("item", item_id, *parts)))


def build_item_kind(*, sv_title: str, en_title: str, body: str = "") -> NotificationKind:
    return NotificationKind(
        category=NotificationCategory.ENGAGEMENT,
        url="hovtakt://feed/items/{item_id}",
        sv=NotificationText(title=sv_title, body=body),
        en=NotificationText(title=en_title, body=body),
    )
