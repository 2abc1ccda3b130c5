from uuid import UUID

from hovtakt.context import Context
from hovtakt.database import lock_id
from hovtakt.errors import NotFoundError
from hovtakt.live_shares import queries
from hovtakt.live_shares.limits import RIDING_ALERT_DELAY
from hovtakt.live_shares.models import LiveShare
from hovtakt.live_shares.notifications import notify_viewers, withdraw_live_notifications
from hovtakt.live_shares.schemas import (
    EndedMessage,
    LiveEndReason,
    LiveShareDetail,
    LiveShareEnd,
    LiveShareList,
    LiveShareUpdate,
    LiveViewerList,
)
from hovtakt.live_shares.serializers import serialize_share_detail, serialize_share_summary
from hovtakt.live_shares.viewers import replace_viewers
from hovtakt.pagination import MAX_PAGE_SIZE
from hovtakt.realtime.publishing import Delivery, publish_messages
from hovtakt.users.models import User


async def list_live_shares(context: Context, *, user: User) -> LiveShareList:
    statement = queries.select_visible_shares(viewer_id=user.id, now=context.now)
    shares = await context.db_session.scalars(
        statement.where(queries.IS_ACTIVE).limit(MAX_PAGE_SIZE)
    )
    return LiveShareList(items=[serialize_share_summary(context, share) for share in shares])


async def get_live_share(context: Context, *, user: User, session_id: UUID) -> LiveShareDetail:
    statement = queries.select_visible_shares(viewer_id=user.id, now=context.now)
    share = await context.db_session.scalar(statement.where(LiveShare.session_id == session_id))
    if share is None:
        raise NotFoundError("live share", session_id)
    return serialize_share_detail(context, share)


async def set_live_share(
    context: Context, *, user: User, session_id: UUID, body: LiveShareUpdate
) -> LiveViewerList:
    share = await _lock_own_share(context, user=user, session_id=session_id)
    if body.revision > share.revision:
        share.revision = body.revision
        if share.end_reason:
            await _start_share(context, share)
        await replace_viewers(context, share=share, user_ids=body.viewer_ids)
    viewer_ids = await queries.list_viewer_ids(context.db_session, session_id=session_id)
    return LiveViewerList(viewer_ids=[] if share.end_reason else viewer_ids)


async def end_live_share(
    context: Context, *, user: User, session_id: UUID, body: LiveShareEnd
) -> None:
    share = await _lock_own_share(context, user=user, session_id=session_id)
    if body.revision > share.revision:
        share.revision = body.revision
        if not share.end_reason:
            await _end_share(context, share, body.reason)


async def _lock_own_share(context: Context, *, user: User, session_id: UUID) -> LiveShare:
    """Create a missing share as ended, so an End that overtakes its start keeps its revision."""
    await lock_id(context.db_session, session_id)
    share = await context.db_session.get(LiveShare, session_id, with_for_update=True)
    if share is None:
        share = LiveShare(
            session_id=session_id,
            rider_id=user.id,
            revision=-1,
            started_at=context.now,
            updated_at=context.now,
            end_reason=LiveEndReason.STOPPED,
        )
        context.db_session.add(share)
    if share.rider_id != user.id:
        raise NotFoundError("live share", session_id)
    return share


async def _start_share(context: Context, share: LiveShare) -> None:
    share.end_reason = None
    share.started_at = share.updated_at = context.now
    share.silence_alert_due_at = context.now + RIDING_ALERT_DELAY
    # Viewers from before an End count as new, so they are notified again.
    await queries.delete_viewers(context.db_session, LiveShare.session_id == share.session_id)


async def _end_share(context: Context, share: LiveShare, reason: LiveEndReason) -> None:
    share.end_reason = reason
    share.updated_at = context.now
    share.last_position = None
    share.silence_alert_due_at = None
    viewer_ids = await queries.list_viewer_ids(context.db_session, session_id=share.session_id)
    message = EndedMessage(session_id=share.session_id, reason=reason)
    await publish_messages(context.db_session, [Delivery(user_ids=viewer_ids, message=message)])
    await withdraw_live_notifications(context, session_id=share.session_id)
    await notify_viewers(context, share=share, event=reason.value, viewer_ids=viewer_ids)
