"""Every change takes the horse's lock first, so it cannot interleave with a transfer."""

from uuid import UUID

from sqlalchemy import and_, or_

from hovtakt.context import Context
from hovtakt.database import lock_id
from hovtakt.errors import ApiError, ForbiddenError, NotFoundError
from hovtakt.follows.queries import delete_blocked_horse_follows
from hovtakt.horses import queries
from hovtakt.horses.models import HorseMember, HorseRole
from hovtakt.horses.notifications import (
    send_role_notification,
    withdraw_horse_notifications,
)
from hovtakt.horses.permissions import HorsePermission, list_permissions
from hovtakt.horses.schemas import HorseMemberDetail, HorseMemberList
from hovtakt.horses.service import require_permission, require_visible_horse
from hovtakt.users.access import is_user_visible
from hovtakt.users.models import User
from hovtakt.users.serializers import serialize_user_summary
from hovtakt.users.service import require_visible_user

MAX_MEMBER_COUNT = 50


class TooManyMembersError(ApiError):
    status_code = 422
    code = "too_many_members"


async def list_members(context: Context, *, user: User, horse_id: UUID) -> HorseMemberList:
    _, viewer_role = await require_visible_horse(context, user=user, horse_id=horse_id)
    user_condition = is_user_visible(User.id, user.id)
    # A block must not hide a member from those who can remove that member.
    if HorsePermission.MANAGE_MEMBERS in list_permissions(viewer_role):
        is_removable = and_(HorseMember.role != HorseRole.OWNER, User.deleted_at.is_(None))
        user_condition = or_(user_condition, is_removable)
    rows = await queries.list_members(
        context.db_session, horse_id=horse_id, user_condition=user_condition
    )
    return HorseMemberList(
        items=[
            HorseMemberDetail(user=serialize_user_summary(context, member), role=role)
            for member, role in rows
        ]
    )


async def set_member(
    context: Context, *, user: User, horse_id: UUID, member_id: UUID, role: HorseRole
) -> None:
    await lock_id(context.db_session, horse_id)
    horse = await require_permission(
        context, user=user, horse_id=horse_id, permission=HorsePermission.MANAGE_MEMBERS
    )
    member = await _find_non_owner(context, horse_id=horse_id, member_id=member_id)
    if member is None:
        await require_visible_user(context, user=user, user_id=member_id)
        await _add_member(context, horse_id=horse_id, member_id=member_id, role=role)
    elif member.role is role:
        return
    else:
        member.role = role
    await send_role_notification(context, actor=user, horse=horse, member_id=member_id, role=role)


async def _add_member(
    context: Context, *, horse_id: UUID, member_id: UUID, role: HorseRole
) -> None:
    if await queries.count_members(context.db_session, horse_id=horse_id) >= MAX_MEMBER_COUNT:
        raise TooManyMembersError(
            f"horse {horse_id} already has {MAX_MEMBER_COUNT} members",
            details={"maxCount": MAX_MEMBER_COUNT},
        )
    context.db_session.add(
        HorseMember(horse_id=horse_id, user_id=member_id, role=role, created_at=context.now)
    )


async def remove_member(context: Context, *, user: User, horse_id: UUID, member_id: UUID) -> None:
    await lock_id(context.db_session, horse_id)
    permission = HorsePermission.LEAVE if member_id == user.id else HorsePermission.MANAGE_MEMBERS
    await require_permission(context, user=user, horse_id=horse_id, permission=permission)
    member = await _find_non_owner(context, horse_id=horse_id, member_id=member_id)
    if member is not None:
        await context.db_session.delete(member)
        await withdraw_horse_notifications(context, horse_id=horse_id, user_ids=[member_id])


async def transfer_horse(context: Context, *, user: User, horse_id: UUID, member_id: UUID) -> None:
    await lock_id(context.db_session, horse_id)
    horse = await require_permission(
        context, user=user, horse_id=horse_id, permission=HorsePermission.TRANSFER
    )
    await require_visible_user(context, user=user, user_id=member_id)
    new_owner = await _find_non_owner(context, horse_id=horse_id, member_id=member_id)
    if new_owner is None:
        raise NotFoundError("member", member_id)

    former_owner = await context.db_session.get_one(HorseMember, (horse_id, user.id))
    former_owner.role = HorseRole.COOWNER
    # The unique index allows one owner at a time.
    await context.db_session.flush()
    await promote_to_owner(context, member=new_owner)
    await send_role_notification(
        context, actor=user, horse=horse, member_id=member_id, role=HorseRole.OWNER
    )


async def promote_to_owner(context: Context, *, member: HorseMember) -> None:
    """The caller holds the horse's lock, and has removed or demoted the former owner."""
    member.role = HorseRole.OWNER
    await delete_blocked_horse_follows(
        context.db_session, horse_id=member.horse_id, owner_id=member.user_id
    )


async def _find_non_owner(
    context: Context, *, horse_id: UUID, member_id: UUID
) -> HorseMember | None:
    """Return the membership of `member_id`, if any. Raise a 403 if it is the owner's."""
    member = await context.db_session.get(HorseMember, (horse_id, member_id))
    if member is not None and member.role is HorseRole.OWNER:
        raise ForbiddenError(f"user {member_id} is the owner of horse {horse_id}")
    return member
