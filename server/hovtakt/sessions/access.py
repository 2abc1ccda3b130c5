from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_

from hovtakt.follows.access import select_followed_horse_ids, select_followed_user_ids
from hovtakt.horses.access import select_member_horse_ids
from hovtakt.sessions.models import TrainingSession
from hovtakt.users.access import is_user_visible
from hovtakt.visibility import Visibility


def is_author_or_member(viewer_id: UUID) -> ColumnElement[bool]:
    """True if the viewer may see a `TrainingSession` when it is private, and its whole track."""
    return or_(
        TrainingSession.rider_id == viewer_id,
        TrainingSession.horse_id.in_(select_member_horse_ids(viewer_id)),
    )


def is_session_visible(viewer_id: UUID) -> ColumnElement[bool]:
    """True if the viewer may see a `TrainingSession`. Every read of sessions applies it."""
    is_follower = or_(
        TrainingSession.rider_id.in_(select_followed_user_ids(viewer_id)),
        TrainingSession.horse_id.in_(select_followed_horse_ids(viewer_id)),
    )
    return and_(
        is_user_visible(TrainingSession.rider_id, viewer_id),
        or_(
            TrainingSession.visibility == Visibility.PUBLIC,
            is_author_or_member(viewer_id),
            and_(TrainingSession.visibility == Visibility.FOLLOWERS, is_follower),
        ),
    )
