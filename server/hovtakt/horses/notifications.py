from uuid import UUID

from hovtakt.context import Context
from hovtakt.horses.models import Horse, HorseRole
from hovtakt.notifications.kinds import NotificationCategory, NotificationKind, NotificationText
from hovtakt.notifications.sending import send_notification, withdraw_notifications
from hovtakt.users.models import User


def _build_kind(*, sv_title: str, en_title: str) -> NotificationKind:
    return NotificationKind(
        category=NotificationCategory.HORSES,
        url="hovtakt://horses/{horse_id}",
        sv=NotificationText(title=sv_title, body="{horse}"),
        en=NotificationText(title=en_title, body="{horse}"),
    )


_KINDS_BY_ROLE = {
    HorseRole.OWNER: _build_kind(
        sv_title="{actor} överlät en häst till dig", en_title="{actor} transferred a horse to you"
    ),
    HorseRole.COOWNER: _build_kind(
        sv_title="{actor} lade till dig som delägare", en_title="{actor} added you as a co-owner"
    ),
    HorseRole.RIDER: _build_kind(
        sv_title="{actor} lade till dig som medryttare",
        en_title="{actor} added you as a fellow rider",
    ),
}


def build_horse_key(horse_id: UUID, *parts: object) -> str:
    """Every notification for the members of a horse has a key from here."""
    return ":".join(map(str, ("horse", horse_id, *parts)))


async def send_role_notification(
    context: Context, *, actor: User, horse: Horse, member_id: UUID, role: HorseRole
) -> None:
    """Tell a member about their new `role`, in place of any earlier role."""
    await withdraw_role_notifications(context, horse_id=horse.id, user_id=member_id)
    await send_notification(
        context,
        kind=_KINDS_BY_ROLE[role],
        user_ids=[member_id],
        key=build_horse_key(horse.id, "role", role),
        actor=actor,
        params={"horse_id": horse.id, "horse": horse.name},
    )


async def withdraw_role_notifications(context: Context, *, horse_id: UUID, user_id: UUID) -> None:
    await withdraw_notifications(context, key=build_horse_key(horse_id, "role"), user_ids=[user_id])


async def withdraw_horse_notifications(
    context: Context, *, horse_id: UUID, user_ids: list[UUID] | None = None
) -> None:
    """Withdraw the roles and reminders of `user_ids`, or of all members."""
    await withdraw_notifications(context, key=build_horse_key(horse_id), user_ids=user_ids)
