from datetime import timedelta
from typing import Literal

from hovtakt.context import Context
from hovtakt.live_shares.models import LiveShare
from hovtakt.live_shares.schemas import LiveShareDetail, LiveShareSummary
from hovtakt.users.serializers import serialize_user_summary


def serialize_share_summary(context: Context, share: LiveShare) -> LiveShareSummary:
    return LiveShareSummary(
        session_id=share.session_id,
        rider=serialize_user_summary(context, share.rider),
        started_at=share.started_at,
        alert=_get_alert(share),
    )


def serialize_share_detail(context: Context, share: LiveShare) -> LiveShareDetail:
    silence_ms = max(0, (context.now - share.updated_at) // timedelta(milliseconds=1))
    position = share.last_position
    if position:
        position = position.model_copy(update={"age_ms": position.age_ms + silence_ms})
    return LiveShareDetail(
        **dict(serialize_share_summary(context, share)),
        position=position,
        silence_ms=silence_ms,
        end_reason=share.end_reason,
    )


def _get_alert(share: LiveShare) -> Literal["standstill", "silence"] | None:
    if share.last_position and share.last_position.is_stationary:
        return "standstill"
    if share.end_reason is None and share.silence_alert_due_at is None:
        return "silence"
    return None
