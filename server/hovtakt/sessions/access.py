from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, or_

from hovtakt.follows.access import select_followed_horse_ids, select_followed_user_ids
from hovtakt.horses.access import select_member_horse_ids
from hovtakt.sessions.models import TrainingSession
from hovtakt.users.access import is_user_visible
from hovtakt.visibility import Visibility


class AccessColumns(NamedTuple):
    """The columns that the rules read. Feed items hold a copy of them."""

    rider_id: SQLColumnExpression[UUID]
    horse_id: SQLColumnExpression[UUID | None]
    visibility: SQLColumnExpression[Visibility]


_SESSION_COLUMNS = AccessColumns(
    TrainingSession.rider_id, TrainingSession.horse_id, TrainingSession.visibility
)


def is_author_or_member(
    viewer_id: UUID, columns: AccessColumns = _SESSION_COLUMNS
) -> ColumnElement[bool]:
    """True if the viewer may see a `TrainingSession` when it is private, and its whole track."""
    return or_(
        columns.rider_id == viewer_id, columns.horse_id.in_(select_member_horse_ids(viewer_id))
    )


def is_session_visible(
    viewer_id: UUID, columns: AccessColumns = _SESSION_COLUMNS
) -> ColumnElement[bool]:
    """True if the viewer may see a `TrainingSession`. Every read of sessions applies it."""
    is_follower = or_(
        columns.rider_id.in_(select_followed_user_ids(viewer_id)),
        columns.horse_id.in_(select_followed_horse_ids(viewer_id)),
    )
    return and_(
        is_user_visible(columns.rider_id, viewer_id),
        or_(
            columns.visibility == Visibility.PUBLIC,
            is_author_or_member(viewer_id, columns),
            and_(columns.visibility == Visibility.FOLLOWERS, is_follower),
        ),
    )
