"""A companion's answer to being tagged on another rider's session."""

from datetime import date
from uuid import UUID

from hovtakt.challenges import tag_queries
from hovtakt.challenges.notifications import withdraw_tag_notification
from hovtakt.challenges.schemas import EntryInput, PendingTag
from hovtakt.context import Context
from hovtakt.database import lock_id
from hovtakt.errors import NotFoundError
from hovtakt.horses.permissions import HorsePermission
from hovtakt.horses.service import require_permission
from hovtakt.pagination import Page, PageRequest, fetch_page
from hovtakt.users.models import User
from hovtakt.users.serializers import serialize_user_summary


async def list_pending_tags(context: Context, *, user: User, page: PageRequest) -> Page[PendingTag]:
    def serialize_tag(
        session_id: UUID, rider: User, local_date: date, distance_m: int
    ) -> PendingTag:
        return PendingTag(
            session_id=session_id,
            rider=serialize_user_summary(context, rider),
            local_date=local_date,
            distance_m=distance_m,
        )

    return await fetch_page(
        context.db_session,
        tag_queries.select_pending_tags(user.id),
        keyset=tag_queries.TAG_KEYSET,
        page=page,
        serialize=serialize_tag,
    )


async def confirm_tag(context: Context, *, user: User, body: EntryInput) -> None:
    """A repeat only replaces the horse."""
    await lock_id(context.db_session, body.session_id)
    training_session = await tag_queries.find_tagged_session(
        context.db_session, session_id=body.session_id, user_id=user.id
    )
    if training_session is None:
        raise NotFoundError("tag on session", body.session_id)
    await require_permission(
        context, user=user, horse_id=body.horse_id, permission=HorsePermission.LOG_SESSION
    )
    # Several riders may have recorded the ride. The recording confirmed last counts.
    await lock_id(context.db_session, user.id)
    await tag_queries.delete_overlapping_entries(
        context.db_session, session_id=body.session_id, user_id=user.id
    )
    await tag_queries.upsert_entry(
        context.db_session,
        training_session=training_session,
        user_id=user.id,
        horse_id=body.horse_id,
    )


async def decline_tag(context: Context, *, user: User, session_id: UUID) -> None:
    """Remove the user from the session's companions, with any kilometres they confirmed."""
    await lock_id(context.db_session, session_id)
    await tag_queries.delete_tag(context.db_session, session_id=session_id, user_id=user.id)
    await withdraw_tag_notification(context, session_id=session_id, user_id=user.id)
