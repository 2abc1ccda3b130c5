from datetime import date, timedelta
from uuid import UUID

from hovtakt.context import Context
from hovtakt.database import lock_id
from hovtakt.dates import get_local_date
from hovtakt.errors import ConflictError, ForbiddenError, InvalidFieldError, NotFoundError
from hovtakt.horses import queries
from hovtakt.horses.models import Horse, HorseMember, HorseRole
from hovtakt.horses.notifications import withdraw_horse_notifications
from hovtakt.horses.permissions import HorsePermission, list_permissions
from hovtakt.horses.schemas import (
    HorseCreate,
    HorseDetail,
    HorseList,
    HorseUpdate,
    OptionalHorseFields,
)
from hovtakt.horses.serializers import serialize_horse_detail
from hovtakt.media.service import reserve_photos
from hovtakt.users.models import User


async def require_visible_horse(
    context: Context, *, user: User, horse_id: UUID
) -> tuple[Horse, HorseRole | None]:
    """Return the horse and the role that `user` has on it, or raise a 404."""
    horse_with_role = await queries.find_horse_with_role(
        context.db_session, viewer_id=user.id, horse_id=horse_id
    )
    if horse_with_role is None:
        raise NotFoundError("horse", horse_id)
    return horse_with_role


async def require_permission(
    context: Context, *, user: User, horse_id: UUID, permission: HorsePermission
) -> Horse:
    """Return the horse. Raise a 404 if it is hidden, and a 403 if `user` lacks `permission`."""
    horse, role = await require_visible_horse(context, user=user, horse_id=horse_id)
    if permission not in list_permissions(role):
        raise ForbiddenError(f"permission {permission} is required on horse {horse_id}")
    return horse


async def list_horses(context: Context, *, user: User) -> HorseList:
    rows = await queries.list_member_horses(context.db_session, user_id=user.id)
    return HorseList(items=[serialize_horse_detail(context, horse, role) for horse, role in rows])


async def get_horse(context: Context, *, user: User, horse_id: UUID) -> HorseDetail:
    horse, role = await require_visible_horse(context, user=user, horse_id=horse_id)
    return serialize_horse_detail(context, horse, role)


async def create_horse(context: Context, *, user: User, body: HorseCreate) -> HorseDetail:
    await lock_id(context.db_session, body.id)
    if await context.db_session.get(Horse, body.id) is None:
        _validate_dates(context, user, body)
        if body.photo_id:
            await reserve_photos(context, uploader_id=user.id, photo_ids=[body.photo_id])
        owner = HorseMember(user_id=user.id, role=HorseRole.OWNER, created_at=context.now)
        context.db_session.add(Horse(**dict(body), members=[owner], created_at=context.now))

    horse = await get_horse(context, user=user, horse_id=body.id)
    if horse.role is not HorseRole.OWNER:
        raise ConflictError(f"id {body.id} belongs to another user's horse")
    return horse


async def update_horse(
    context: Context, *, user: User, horse_id: UUID, body: HorseUpdate
) -> HorseDetail:
    horse = await require_permission(
        context, user=user, horse_id=horse_id, permission=HorsePermission.EDIT
    )
    _validate_dates(context, user, body)
    # The current photo may be another member's upload.
    if body.photo_id and body.photo_id != horse.photo_id:
        await reserve_photos(context, uploader_id=user.id, photo_ids=[body.photo_id])
    body.apply_to(horse)
    return await get_horse(context, user=user, horse_id=horse_id)


async def delete_horse(context: Context, *, user: User, horse_id: UUID) -> None:
    """Hide the horse. `erase_deleted_horses` then erases it and keeps the riders' sessions."""
    await lock_id(context.db_session, horse_id)
    horse = await require_permission(
        context, user=user, horse_id=horse_id, permission=HorsePermission.DELETE
    )
    horse.deleted_at = context.now
    await withdraw_horse_notifications(context, horse_id=horse_id)


def validate_past_date(context: Context, *, user: User, field: str, value: date) -> None:
    # One day of tolerance, for a phone that is east of the account's time zone.
    latest_date = get_local_date(context.now, user.time_zone) + timedelta(days=1)
    if value > latest_date:
        raise InvalidFieldError(field, f"must be at most {latest_date}, got {value}")


def _validate_dates(context: Context, user: User, body: OptionalHorseFields) -> None:
    current_year = get_local_date(context.now, user.time_zone).year
    if body.birth_year is not None and body.birth_year > current_year:
        raise InvalidFieldError(
            "birthYear", f"must be at most {current_year}, got {body.birth_year}"
        )
    if body.last_shoeing_date is not None:
        validate_past_date(
            context, user=user, field="lastShoeingDate", value=body.last_shoeing_date
        )
