from hovtakt.context import Context
from hovtakt.feed.models import FeedItem, FeedItemKind
from hovtakt.feed.notifications import build_item_kind
from hovtakt.feed.owners import find_item_owner_ids
from hovtakt.notifications.kinds import NotificationKind
from hovtakt.notifications.sending import send_notification
from hovtakt.users.models import Language, User

NEW_LIKE = build_item_kind(sv_title="{actor} gillar {subject}", en_title="{actor} likes {subject}")
NEW_COMMENT = build_item_kind(
    sv_title="{actor} kommenterade {subject}",
    en_title="{actor} commented on {subject}",
    body="{text}",
)

_SUBJECT_NAMES = {
    FeedItemKind.SESSION: ("ditt pass", "your session"),
    FeedItemKind.POST: ("ditt inlägg", "your post"),
    FeedItemKind.RESULT: ("din hästs resultat", "your horse's result"),
    FeedItemKind.ASSESSMENT: ("din hästs bedömning", "your horse's assessment"),
    FeedItemKind.AWARD: ("din utmärkelse", "your award"),
}


async def notify_item_owners(
    context: Context,
    *,
    kind: NotificationKind,
    item: FeedItem,
    actor: User,
    key: str,
    text: str = "",
) -> None:
    swedish_name, english_name = _SUBJECT_NAMES[item.kind]
    await send_notification(
        context,
        kind=kind,
        user_ids=await find_item_owner_ids(context.db_session, item),
        key=key,
        actor=actor,
        params={
            "item_id": item.id,
            "subject": {Language.SWEDISH: swedish_name, Language.ENGLISH: english_name},
            "text": text,
        },
    )
