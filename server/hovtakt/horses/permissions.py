from enum import StrEnum

from hovtakt.horses.models import HorseRole


class HorsePermission(StrEnum):
    LOG_SESSION = "log_session"
    EDIT = "edit"
    MANAGE_MEMBERS = "manage_members"
    MANAGE_PLAN = "manage_plan"
    LEAVE = "leave"
    TRANSFER = "transfer"
    DELETE = "delete"


_ROLES_BY_PERMISSION = {
    HorsePermission.LOG_SESSION: {HorseRole.OWNER, HorseRole.COOWNER, HorseRole.RIDER},
    HorsePermission.EDIT: {HorseRole.OWNER, HorseRole.COOWNER},
    HorsePermission.MANAGE_MEMBERS: {HorseRole.OWNER, HorseRole.COOWNER},
    HorsePermission.MANAGE_PLAN: {HorseRole.OWNER, HorseRole.COOWNER},
    HorsePermission.LEAVE: {HorseRole.COOWNER, HorseRole.RIDER},
    HorsePermission.TRANSFER: {HorseRole.OWNER},
    HorsePermission.DELETE: {HorseRole.OWNER},
}


def list_permissions(role: HorseRole | None) -> list[HorsePermission]:
    """Return what `role` may do. None, a non-member, may do nothing."""
    return [permission for permission, roles in _ROLES_BY_PERMISSION.items() if role in roles]
