from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, select, tuple_

from hovtakt.context import Context
from hovtakt.live_shares import queries
from hovtakt.live_shares.models import LiveShare, LiveViewer
from hovtakt.live_shares.notifications import notify_viewers, withdraw_live_notifications
from hovtakt.live_shares.schemas import EndedMessage, LiveEndReason
from hovtakt.realtime.publishing import Delivery, publish_messages
from hovtakt.users.models import User
from hovtakt.users.queries import select_contact_ids


async def replace_viewers(
    context: Context, *, share: LiveShare, user_ids: Collection[UUID]
) -> None:
    """Skips a new viewer who is not a contact, so that one outdated choice blocks no other."""
    db_session, session_id = context.db_session, share.session_id
    await _remove_viewers(
        context, LiveShare.session_id == session_id, LiveViewer.user_id.not_in(user_ids)
    )
    current_ids = await queries.list_viewer_ids(db_session, session_id=session_id)
    statement = select(User.id).where(
        User.id.in_(set(user_ids) - set(current_ids)),
        User.id.in_(select_contact_ids(share.rider_id)),
    )
    added_ids = (await db_session.scalars(statement)).all()
    db_session.add_all(LiveViewer(session_id=session_id, user_id=user_id) for user_id in added_ids)
    await notify_viewers(context, share=share, event="started", viewer_ids=added_ids)


async def remove_mutual_viewers(context: Context, *, user_id: UUID, other_user_id: UUID) -> None:
    """End at once what each of the two users sees of the other's rides."""
    pairs = [(user_id, other_user_id), (other_user_id, user_id)]
    await _remove_viewers(context, tuple_(LiveShare.rider_id, LiveViewer.user_id).in_(pairs))


async def remove_all_viewers(context: Context, *, rider_id: UUID) -> None:
    """End at once what anyone sees of the rider's rides."""
    await _remove_viewers(context, LiveShare.rider_id == rider_id)


async def _remove_viewers(context: Context, *conditions: ColumnElement[bool]) -> None:
    for viewer in await queries.delete_viewers(context.db_session, *conditions):
        user_ids = [viewer.user_id]
        message = EndedMessage(session_id=viewer.session_id, reason=LiveEndReason.STOPPED)
        await publish_messages(context.db_session, [Delivery(user_ids=user_ids, message=message)])
        await withdraw_live_notifications(
            context, session_id=viewer.session_id, viewer_ids=user_ids
        )
