from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, or_, select

from hovtakt.horses.models import Horse, HorseMember, HorseRole
from hovtakt.users.access import is_user_visible


def select_member_horse_ids(user_id: UUID) -> Select[UUID]:
    """Select the undeleted horses on which `user_id` has any role."""
    return (
        select(HorseMember.horse_id)
        .join(Horse)
        .where(HorseMember.user_id == user_id, Horse.deleted_at.is_(None))
        .correlate(None)
    )


def is_horse_visible(viewer_id: UUID) -> ColumnElement[bool]:
    """True for an undeleted `Horse` if the viewer is a member or may see its owner."""
    is_visible_owner = and_(
        HorseMember.role == HorseRole.OWNER, is_user_visible(HorseMember.user_id, viewer_id)
    )
    return and_(
        Horse.deleted_at.is_(None),
        Horse.members.any(or_(HorseMember.user_id == viewer_id, is_visible_owner)),
    )
