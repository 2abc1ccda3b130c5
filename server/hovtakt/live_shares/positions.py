"""The handlers of the /live messages. A batch without alerts takes four SQL statements."""

from datetime import datetime, timedelta

from hovtakt.context import Context
from hovtakt.live_shares import queries
from hovtakt.live_shares.limits import RIDING_ALERT_DELAY, WATCHING_TIMEOUT, get_alert_delay
from hovtakt.live_shares.models import LiveShare, LiveViewer
from hovtakt.live_shares.notifications import notify_viewers, withdraw_live_notifications
from hovtakt.live_shares.schemas import (
    LivePosition,
    PositionAckMessage,
    RiderPositionMessage,
    ViewerPositionMessage,
    WatchingMessage,
)
from hovtakt.realtime.batching import ReceivedMessage
from hovtakt.realtime.publishing import Delivery, publish_messages

# After this long, an earlier `t` means that the phone's clock was set back.
REORDERING_WINDOW = timedelta(seconds=10)


async def handle_positions(
    context: Context, batch: list[ReceivedMessage[RiderPositionMessage]]
) -> None:
    latest_messages = {(item.message.session_id, item.sender_id): item.message for item in batch}
    shares = await queries.lock_rider_shares(context.db_session, keys=list(latest_messages))
    viewers_by_session_id = await queries.group_viewers(
        context.db_session, session_ids=[share.session_id for share in shares]
    )
    deliveries: list[Delivery] = []
    for share in shares:
        position = _build_position(latest_messages[share.session_id, share.rider_id])
        if not _is_out_of_order(share, position, context.now):
            await _update_silence_alert(context, share, position)
            await _update_standstill_alert(context, share, position)
            share.last_position = position
            share.updated_at = context.now
            viewers = viewers_by_session_id[share.session_id]
            deliveries += _build_deliveries(share, position, viewers)
    await publish_messages(context.db_session, deliveries)


async def handle_watching(context: Context, batch: list[ReceivedMessage[WatchingMessage]]) -> None:
    keys = [(item.message.session_id, item.sender_id) for item in batch]
    await queries.mark_watching(context.db_session, keys=keys, now=context.now)


def _build_position(message: RiderPositionMessage) -> LivePosition:
    alert_delay_s = get_alert_delay(is_paused=message.is_paused).total_seconds()
    return LivePosition(**dict(message), is_stationary=message.standstill_s >= alert_delay_s)


def _is_out_of_order(share: LiveShare, position: LivePosition, now: datetime) -> bool:
    """A socket that the phone has given up may still deliver its buffered messages."""
    return (
        share.last_position is not None
        and position.t < share.last_position.t
        and now - share.updated_at < REORDERING_WINDOW
    )


async def _update_silence_alert(context: Context, share: LiveShare, position: LivePosition) -> None:
    age = timedelta(milliseconds=position.age_ms)
    if share.silence_alert_due_at is None:
        # A phone without GPS repeats its last fix, which does not end the silence.
        if age >= RIDING_ALERT_DELAY:
            return
        await withdraw_live_notifications(context, session_id=share.session_id, event="silence")
        # This must not read as an all-clear while the rider is not moving.
        if not position.is_stationary:
            await notify_viewers(context, share=share, event="reconnected")
    share.silence_alert_due_at = context.now - age + get_alert_delay(is_paused=position.is_paused)


async def _update_standstill_alert(
    context: Context, share: LiveShare, position: LivePosition
) -> None:
    previous = share.last_position
    if position.is_stationary and not (previous and previous.is_stationary):
        await notify_viewers(
            context, share=share, event="standstill", duration_s=position.standstill_s
        )
    elif previous and previous.is_stationary and not position.is_stationary:
        await withdraw_live_notifications(context, session_id=share.session_id, event="standstill")
        # Pause and Resume also end a standstill, but are not movement.
        if position.is_paused == previous.is_paused:
            await notify_viewers(context, share=share, event="moving")


def _build_deliveries(
    share: LiveShare, position: LivePosition, viewers: list[LiveViewer]
) -> list[Delivery]:
    viewer_ids = [viewer.user_id for viewer in viewers]
    watcher_ids = [
        viewer.user_id
        for viewer in viewers
        if viewer.watched_at and share.updated_at - viewer.watched_at < WATCHING_TIMEOUT
    ]
    viewer_message = ViewerPositionMessage(session_id=share.session_id, **dict(position))
    rider_message = PositionAckMessage(
        session_id=share.session_id, viewer_ids=viewer_ids, watcher_ids=watcher_ids
    )
    return [
        Delivery(user_ids=viewer_ids, message=viewer_message),
        Delivery(user_ids=[share.rider_id], message=rider_message),
    ]
