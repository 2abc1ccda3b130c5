from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, exists

from hovtakt.blocks.models import Block

UserIdColumn = SQLColumnExpression[UUID | None]


def is_pair_unblocked(user_id: UserIdColumn, other_user_id: UserIdColumn) -> ColumnElement[bool]:
    """True unless either user has blocked the other. For one viewer, use `is_user_visible`."""
    return and_(
        ~exists().where(Block.blocker_id == user_id, Block.blocked_id == other_user_id),
        ~exists().where(Block.blocker_id == other_user_id, Block.blocked_id == user_id),
    )
