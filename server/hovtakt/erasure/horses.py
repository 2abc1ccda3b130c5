from uuid import UUID

from hovtakt.context import Context
from hovtakt.database import lock_id
from hovtakt.erasure import queries
from hovtakt.erasure.notifications import send_inheritance_notification
from hovtakt.erasure.schemas import OwnedHorseOutcome
from hovtakt.feed.removal import remove_item
from hovtakt.follows.notifications import withdraw_all_follower_notifications
from hovtakt.horses.members import promote_to_owner
from hovtakt.horses.models import Horse, HorseMember, HorseRole
from hovtakt.horses.notifications import withdraw_horse_notifications
from hovtakt.horses.queries import list_member_horses
from hovtakt.horses.serializers import serialize_horse_summary
from hovtakt.media.deletion import delete_unattached_photos
from hovtakt.media.models import Photo
from hovtakt.users.serializers import serialize_user_summary


async def list_horse_outcomes(context: Context, *, owner_id: UUID) -> list[OwnedHorseOutcome]:
    outcomes = []
    for horse, role in await list_member_horses(context.db_session, user_id=owner_id):
        if role is HorseRole.OWNER:
            successor = await queries.find_successor(context.db_session, horse_id=horse.id)
            outcomes.append(
                OwnedHorseOutcome(
                    horse=serialize_horse_summary(context, horse),
                    successor=serialize_user_summary(context, successor) if successor else None,
                )
            )
    return outcomes


async def release_horses(context: Context, *, user_id: UUID) -> None:
    """End the user's memberships. An owned horse passes to a co-owner or is marked deleted."""
    db_session = context.db_session
    for horse_id in await queries.list_membership_horse_ids(db_session, user_id=user_id):
        # The role is read under the lock, since the owner's account may be deleted concurrently.
        await lock_id(db_session, horse_id)
        role = await queries.delete_membership(db_session, horse_id=horse_id, user_id=user_id)
        horse = await db_session.get(Horse, horse_id)
        if role is HorseRole.OWNER and horse and horse.deleted_at is None:
            await _transfer_or_delete_horse(context, horse)


async def _transfer_or_delete_horse(context: Context, horse: Horse) -> None:
    successor = await queries.find_successor(context.db_session, horse_id=horse.id)
    if successor is None:
        horse.deleted_at = context.now
        await withdraw_horse_notifications(context, horse_id=horse.id)
        return
    member = await context.db_session.get_one(HorseMember, (horse.id, successor.id))
    await promote_to_owner(context, member=member)
    await send_inheritance_notification(context, horse=horse, owner_id=successor.id)


async def erase_horse(context: Context, *, horse_id: UUID) -> None:
    """Erase a deleted horse with its members, merits, plans and photo. Sessions on it stay."""
    await lock_id(context.db_session, horse_id)
    for item_id in await queries.list_merit_item_ids(context.db_session, horse_id=horse_id):
        await remove_item(context, item_id=item_id)
    await withdraw_horse_notifications(context, horse_id=horse_id)
    await withdraw_all_follower_notifications(context, target_id=horse_id)
    photo_id = await queries.delete_horse(context.db_session, horse_id=horse_id)
    if photo_id:
        await delete_unattached_photos(context, condition=Photo.id == photo_id)
