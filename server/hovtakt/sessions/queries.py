from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, case, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload, undefer

from hovtakt.horses.queries import HORSE_SUMMARY_OPTIONS
from hovtakt.pagination import TIMESTAMP_CURSOR, Keyset
from hovtakt.sessions.access import is_author_or_member, is_session_visible
from hovtakt.sessions.models import (
    SessionCompanion,
    SessionPhoto,
    SessionTombstone,
    TrainingSession,
)
from hovtakt.tracks.models import StoredTrack
from hovtakt.tracks.schemas import PreviewLine
from hovtakt.users.access import VIEWER_ID
from hovtakt.users.models import User
from hovtakt.users.queries import USER_NAME_KEYSET, USER_SUMMARY_OPTIONS, select_user_summaries

DIARY_KEYSET = Keyset(
    columns=(TrainingSession.started_at, TrainingSession.id),
    cursor_type=TIMESTAMP_CURSOR,
    is_descending=True,
)

_SUMMARY_OPTIONS = (
    joinedload(TrainingSession.rider, innerjoin=True).options(*USER_SUMMARY_OPTIONS),
    joinedload(TrainingSession.horse).options(*HORSE_SUMMARY_OPTIONS),
)

_SESSION_ID = bindparam("session_id", type_=TrainingSession.id.type)
_SELECT_RIDER_ID = select(TrainingSession.rider_id).where(TrainingSession.id == _SESSION_ID)
_SELECT_TOMBSTONE = select(SessionTombstone.session_id).filter_by(
    rider_id=bindparam("rider_id"), session_id=_SESSION_ID
)
_SELECT_COMPANIONS = (
    select_user_summaries(VIEWER_ID)
    .join(SessionCompanion, SessionCompanion.user_id == User.id)
    .where(SessionCompanion.session_id == _SESSION_ID)
    .order_by(*USER_NAME_KEYSET.columns)
)

SummarySelect = Select[TrainingSession, list[PreviewLine] | None]


def build_visible_preview(viewer_id: UUID) -> ColumnElement[list[PreviewLine] | None]:
    """Return the preview of a `StoredTrack` that the viewer may see."""
    return case(
        (is_author_or_member(viewer_id), StoredTrack.full_preview),
        else_=StoredTrack.trimmed_preview,
    )


def _select_visible_sessions(viewer_id: UUID) -> SummarySelect:
    return (
        select(TrainingSession, build_visible_preview(viewer_id))
        .outerjoin(TrainingSession.track)
        .where(is_session_visible(viewer_id))
        .options(*_SUMMARY_OPTIONS)
    )


def select_session_summaries(viewer_id: UUID) -> SummarySelect:
    """Select the sessions that the viewer may see, each with the preview that they may see."""
    return _select_visible_sessions(viewer_id).options(
        selectinload(TrainingSession.photo_attachments).joinedload(SessionPhoto.photo)
    )


def select_horse_sessions(*, viewer_id: UUID, horse_id: UUID) -> SummarySelect:
    return select_session_summaries(viewer_id).where(TrainingSession.horse_id == horse_id)


def select_rider_sessions(*, viewer_id: UUID, rider_id: UUID) -> SummarySelect:
    return select_session_summaries(viewer_id).where(TrainingSession.rider_id == rider_id)


_SELECT_DETAIL = (
    _select_visible_sessions(VIEWER_ID)
    .where(TrainingSession.id == _SESSION_ID)
    .options(undefer(TrainingSession.sections), undefer(TrainingSession.program_runs))
    .options(joinedload(TrainingSession.photo_attachments).joinedload(SessionPhoto.photo))
    .execution_options(populate_existing=True)
)


async def find_session_detail(
    db_session: AsyncSession, *, viewer_id: UUID, session_id: UUID
) -> tuple[TrainingSession, list[PreviewLine] | None] | None:
    result = await db_session.execute(
        _SELECT_DETAIL, {"viewer_id": viewer_id, "session_id": session_id}
    )
    return result.unique().one_or_none()


async def find_session_for_edit(
    db_session: AsyncSession, *, viewer_id: UUID, session_id: UUID
) -> TrainingSession | None:
    return await db_session.scalar(
        select(TrainingSession)
        .where(TrainingSession.id == session_id, is_session_visible(viewer_id))
        .options(
            undefer(TrainingSession.sections),
            selectinload(TrainingSession.photo_attachments),
            selectinload(TrainingSession.companions),
        )
    )


async def find_rider_id(db_session: AsyncSession, *, session_id: UUID) -> UUID | None:
    """Return the author of a session, whatever its visibility."""
    return await db_session.scalar(_SELECT_RIDER_ID, {"session_id": session_id})


async def list_companions(
    db_session: AsyncSession, *, viewer_id: UUID, session_id: UUID
) -> Sequence[User]:
    companions = await db_session.scalars(
        _SELECT_COMPANIONS, {"viewer_id": viewer_id, "session_id": session_id}
    )
    return companions.all()


async def has_tombstone(db_session: AsyncSession, *, rider_id: UUID, session_id: UUID) -> bool:
    parameters = {"rider_id": rider_id, "session_id": session_id}
    return await db_session.scalar(_SELECT_TOMBSTONE, parameters) is not None


async def insert_tombstone(db_session: AsyncSession, *, rider_id: UUID, session_id: UUID) -> None:
    await db_session.execute(
        insert(SessionTombstone)
        .values(rider_id=rider_id, session_id=session_id)
        .on_conflict_do_nothing()
    )
