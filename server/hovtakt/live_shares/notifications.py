from collections.abc import Collection
from typing import Literal
from uuid import UUID, uuid4

from hovtakt.context import Context
from hovtakt.live_shares import queries
from hovtakt.live_shares.models import LiveShare
from hovtakt.notifications.kinds import NotificationCategory, NotificationKind, NotificationText
from hovtakt.notifications.sending import send_notification, withdraw_notifications
from hovtakt.users.models import User

LiveEvent = Literal[
    "started", "standstill", "moving", "silence", "reconnected", "rideEnded", "stopped"
]


def _build_kind(*, sv: tuple[str, str], en: tuple[str, str]) -> NotificationKind:
    return NotificationKind(
        category=NotificationCategory.LIVE_RIDES,
        url="hovtakt://live/{session_id}",
        sv=NotificationText(title=sv[0], body=sv[1]),
        en=NotificationText(title=en[0], body=en[1]),
    )


_KINDS_BY_EVENT: dict[LiveEvent, NotificationKind] = {
    "started": _build_kind(
        sv=("{actor} delar sin ritt med dig", "Följ ritten live på kartan."),
        en=("{actor} is sharing a ride with you", "Follow it live on the map."),
    ),
    "standstill": _build_kind(
        sv=("{actor} har inte rört sig på {minutes} minuter", "Ring och hör att allt är bra."),
        en=("{actor} has not moved for {minutes} minutes", "Call to check that all is well."),
    ),
    "moving": _build_kind(sv=("{actor} rör sig igen", ""), en=("{actor} is moving again", "")),
    "silence": _build_kind(
        sv=(
            "Ingen position från {actor} på {minutes} minuter",
            "Telefonen kan sakna täckning, GPS eller batteri.",
        ),
        en=(
            "No position from {actor} for {minutes} minutes",
            "The phone may be without signal, GPS or battery.",
        ),
    ),
    "reconnected": _build_kind(
        sv=("Positionen från {actor} kommer fram igen", ""),
        en=("Positions from {actor} are arriving again", ""),
    ),
    "rideEnded": _build_kind(
        sv=("{actor} har avslutat ritten", ""), en=("{actor} has ended the ride", "")
    ),
    "stopped": _build_kind(
        sv=("{actor} har slutat dela ritten", ""), en=("{actor} has stopped sharing the ride", "")
    ),
}


async def notify_viewers(
    context: Context,
    *,
    share: LiveShare,
    event: LiveEvent,
    viewer_ids: Collection[UUID] | None = None,
    duration_s: float = 0,
) -> None:
    """Notify `viewer_ids`, or all viewers. The caller's lock on `share` prevents duplicates."""
    if viewer_ids is None:
        viewer_ids = await queries.list_viewer_ids(context.db_session, session_id=share.session_id)
    await send_notification(
        context,
        kind=_KINDS_BY_EVENT[event],
        user_ids=viewer_ids,
        key=f"live:{share.session_id}:{event}:{uuid4()}",
        params={"session_id": share.session_id, "minutes": int(duration_s // 60)},
        actor=await context.db_session.get_one(User, share.rider_id),
    )


async def withdraw_live_notifications(
    context: Context,
    *,
    session_id: UUID,
    event: LiveEvent | None = None,
    viewer_ids: Collection[UUID] | None = None,
) -> None:
    """Withdraw the notifications of `event`, or all those of the share."""
    key = f"live:{session_id}:{event}" if event else f"live:{session_id}"
    await withdraw_notifications(context, key=key, user_ids=viewer_ids)
