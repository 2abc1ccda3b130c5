from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Select,
    Uuid,
    and_,
    any_,
    bindparam,
    delete,
    exists,
    func,
    select,
    tuple_,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from hovtakt.blocks.access import is_pair_unblocked
from hovtakt.live_shares.limits import RETENTION_PERIOD
from hovtakt.live_shares.models import LiveShare, LiveViewer
from hovtakt.users.models import User
from hovtakt.users.queries import USER_SUMMARY_OPTIONS

# A session id and the id of the user who sent a message about it.
SenderKey = tuple[UUID, UUID]

IS_ACTIVE = LiveShare.end_reason.is_(None)

# The access rule of both reads and deliveries. `is_user_visible` takes one viewer, not a batch.
_IS_PERMITTED_VIEWER = and_(
    LiveViewer.session_id == LiveShare.session_id,
    is_pair_unblocked(LiveShare.rider_id, LiveViewer.user_id),
    ~exists().where(User.id == LiveShare.rider_id, User.deleted_at.is_not(None)),
    ~exists().where(User.id == LiveViewer.user_id, User.deleted_at.is_not(None)),
)

# These run for every batch. Array parameters give batches of all sizes one prepared statement.
_SESSION_IDS = bindparam("session_ids", type_=ARRAY(Uuid))
_SENDER_KEYS = select(
    func.unnest(_SESSION_IDS), func.unnest(bindparam("sender_ids", type_=ARRAY(Uuid)))
)
_SELECT_VIEWERS = (
    select(LiveViewer)
    .join(LiveShare, _IS_PERMITTED_VIEWER)
    .where(LiveViewer.session_id == any_(_SESSION_IDS))
)
_LOCK_RIDER_SHARES = (
    select(LiveShare)
    .where(tuple_(LiveShare.session_id, LiveShare.rider_id).in_(_SENDER_KEYS), IS_ACTIVE)
    .order_by(LiveShare.session_id)
    .with_for_update()
)
_VIEWER_KEY = (LiveViewer.session_id, LiveViewer.user_id)
# A locked row is being marked or deleted elsewhere, and waiting for it could deadlock.
_UNLOCKED_VIEWER_KEYS = (
    select(*_VIEWER_KEY)
    .where(tuple_(*_VIEWER_KEY).in_(_SENDER_KEYS))
    .with_for_update(skip_locked=True)
)
_MARK_WATCHING = (
    update(LiveViewer)
    .where(tuple_(*_VIEWER_KEY).in_(_UNLOCKED_VIEWER_KEYS))
    .values(watched_at=bindparam("now"))
    .execution_options(synchronize_session=False)
)


def _bind_sender_keys(keys: Collection[SenderKey]) -> dict[str, list[UUID]]:
    return {
        "session_ids": [session_id for session_id, _ in keys],
        "sender_ids": [sender_id for _, sender_id in keys],
    }


def _is_expired(now: datetime) -> ColumnElement[bool]:
    return LiveShare.updated_at <= now - RETENTION_PERIOD


def select_visible_shares(*, viewer_id: UUID, now: datetime) -> Select[LiveShare]:
    return (
        select(LiveShare)
        .join(LiveViewer, _IS_PERMITTED_VIEWER)
        .where(LiveViewer.user_id == viewer_id, ~_is_expired(now))
        .options(joinedload(LiveShare.rider).options(*USER_SUMMARY_OPTIONS))
        .order_by(LiveShare.started_at.desc())
    )


async def group_viewers(
    db_session: AsyncSession, *, session_ids: Collection[UUID]
) -> defaultdict[UUID, list[LiveViewer]]:
    """Return the permitted viewers by session id."""
    viewers_by_session_id = defaultdict[UUID, list[LiveViewer]](list)
    for viewer in await db_session.scalars(_SELECT_VIEWERS, {"session_ids": session_ids}):
        viewers_by_session_id[viewer.session_id].append(viewer)
    return viewers_by_session_id


async def list_viewer_ids(db_session: AsyncSession, *, session_id: UUID) -> list[UUID]:
    viewers_by_session_id = await group_viewers(db_session, session_ids=[session_id])
    return [viewer.user_id for viewer in viewers_by_session_id[session_id]]


async def lock_rider_shares(
    db_session: AsyncSession, *, keys: Collection[SenderKey]
) -> Sequence[LiveShare]:
    """Lock the active shares whose rider is the sender, in an order that cannot deadlock."""
    return (await db_session.scalars(_LOCK_RIDER_SHARES, _bind_sender_keys(keys))).all()


async def lock_silent_shares(db_session: AsyncSession, *, now: datetime) -> Sequence[LiveShare]:
    statement = select(LiveShare).where(LiveShare.silence_alert_due_at <= now)
    return (await db_session.scalars(statement.with_for_update(skip_locked=True))).all()


async def mark_watching(
    db_session: AsyncSession, *, keys: Collection[SenderKey], now: datetime
) -> None:
    await db_session.execute(_MARK_WATCHING, {**_bind_sender_keys(keys), "now": now})


async def delete_viewers(
    db_session: AsyncSession, *conditions: ColumnElement[bool]
) -> Sequence[LiveViewer]:
    """`conditions` may refer to the viewer's `LiveShare`."""
    statement = delete(LiveViewer).where(LiveViewer.session_id == LiveShare.session_id, *conditions)
    return (await db_session.scalars(statement.returning(LiveViewer))).all()


async def delete_expired_shares(db_session: AsyncSession, *, now: datetime) -> None:
    await db_session.execute(delete(LiveShare).where(_is_expired(now)))
