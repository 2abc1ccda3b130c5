from typing import cast
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Uuid, bindparam, select, union_all

from hovtakt.blocks.models import Block
from hovtakt.users.models import User

# Takes the place of a viewer's id in statements that are built once and run for every viewer.
VIEWER_ID = cast(UUID, bindparam("viewer_id", type_=Uuid))


def is_user_visible(
    user_id: SQLColumnExpression[UUID | None], viewer_id: UUID
) -> ColumnElement[bool]:
    """True unless the user in column `user_id` is deleted, or a block separates the two."""
    hidden_user_ids = union_all(
        select(Block.blocked_id).where(Block.blocker_id == viewer_id).correlate(None),
        select(Block.blocker_id).where(Block.blocked_id == viewer_id).correlate(None),
        select(User.id).where(User.deleted_at.is_not(None)).correlate(None),
    )
    return user_id.not_in(hidden_user_ids)
