from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_

from hovtakt.follows.access import select_followed_user_ids
from hovtakt.treat_caches.models import TreatCache
from hovtakt.users.access import is_user_visible


def is_cache_visible(viewer_id: UUID) -> ColumnElement[bool]:
    """True for a `TreatCache` of the viewer or of a rider that the viewer follows."""
    return or_(
        TreatCache.owner_id == viewer_id,
        and_(
            TreatCache.owner_id.in_(select_followed_user_ids(viewer_id)),
            is_user_visible(TreatCache.owner_id, viewer_id),
        ),
    )
