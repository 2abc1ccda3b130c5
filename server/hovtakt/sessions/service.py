"""Writes to sessions. Each locks the session's id first and is safe to repeat."""

from uuid import UUID

from anyio import to_thread

from hovtakt.context import Context
from hovtakt.database import lock_id
from hovtakt.errors import ApiError, ConflictError, ForbiddenError, InvalidFieldError, NotFoundError
from hovtakt.horses.permissions import HorsePermission
from hovtakt.horses.service import require_permission
from hovtakt.media.service import build_attachments
from hovtakt.schemas import OMITTED
from hovtakt.sessions import queries
from hovtakt.sessions.limits import MAX_START_AHEAD
from hovtakt.sessions.listeners import (
    DELETED_LISTENERS,
    EDITED_LISTENERS,
    SAVED_LISTENERS,
    call_listeners,
)
from hovtakt.sessions.models import SessionCompanion, SessionPhoto, TrainingSession
from hovtakt.sessions.schemas import SessionCreate, SessionUpdate
from hovtakt.sessions.sections import SectionCorrection, apply_corrections
from hovtakt.tracks.service import build_stored_track
from hovtakt.users.models import User
from hovtakt.users.queries import filter_visible_user_ids
from hovtakt.visibility import Visibility


class SessionDeletedError(ApiError):
    status_code = 410
    code = "session_deleted"


async def create_session(context: Context, *, user: User, body: SessionCreate) -> None:
    """Store the session, unless an earlier request with the same id already has."""
    await lock_id(context.db_session, body.id)
    stored_rider_id = await queries.find_rider_id(context.db_session, session_id=body.id)
    if stored_rider_id == user.id:
        return
    if stored_rider_id is not None:
        raise ConflictError(f"id {body.id} belongs to another rider's session")
    if await queries.has_tombstone(context.db_session, rider_id=user.id, session_id=body.id):
        raise SessionDeletedError(f"session {body.id} has been deleted")
    if body.started_at > context.now + MAX_START_AHEAD:
        raise InvalidFieldError(
            "startedAt", f"must be at most one day ahead, got {body.started_at}"
        )
    await require_permission(
        context, user=user, horse_id=body.horse_id, permission=HorsePermission.LOG_SESSION
    )

    training_session = _build_session(context, user, body)
    if body.track:
        training_session.track = await to_thread.run_sync(
            build_stored_track, body.track, user.privacy_seed
        )
    await _set_photos(context, training_session, body.photo_ids)
    await _set_companions(context, training_session, body.companion_ids)
    context.db_session.add(training_session)
    await call_listeners(context, SAVED_LISTENERS, training_session)


async def update_session(
    context: Context, *, user: User, session_id: UUID, body: SessionUpdate
) -> None:
    training_session = await _lock_own_session(context, user, session_id)
    if body.notes is not OMITTED:
        training_session.notes = body.notes
    if body.photo_ids is not OMITTED:
        await _set_photos(context, training_session, body.photo_ids)
    if body.companion_ids is not OMITTED:
        await _set_companions(context, training_session, body.companion_ids)
    await call_listeners(context, EDITED_LISTENERS, training_session)


async def set_visibility(
    context: Context, *, user: User, session_id: UUID, visibility: Visibility
) -> None:
    training_session = await _lock_own_session(context, user, session_id)
    training_session.visibility = visibility
    await call_listeners(context, EDITED_LISTENERS, training_session)


async def correct_sections(
    context: Context, *, user: User, session_id: UUID, corrections: list[SectionCorrection]
) -> None:
    training_session = await _lock_own_session(context, user, session_id)
    training_session.set_sections(apply_corrections(training_session.sections, corrections))
    await call_listeners(context, EDITED_LISTENERS, training_session)


async def delete_session(context: Context, *, user: User, session_id: UUID) -> None:
    """An unknown id gets a tombstone too, because its POST may still be in flight."""
    await lock_id(context.db_session, session_id)
    await queries.insert_tombstone(context.db_session, rider_id=user.id, session_id=session_id)
    if await queries.find_rider_id(context.db_session, session_id=session_id) is None:
        return
    training_session = await _lock_own_session(context, user, session_id)
    await context.db_session.delete(training_session)
    await call_listeners(context, DELETED_LISTENERS, training_session)


def _build_session(context: Context, user: User, body: SessionCreate) -> TrainingSession:
    training_session = TrainingSession(
        id=body.id,
        rider_id=user.id,
        horse_id=body.horse_id,
        type=body.type,
        source=body.source,
        visibility=body.visibility,
        started_at=body.started_at,
        local_date=body.local_date,
        duration_s=body.duration_s,
        distance_m=body.distance_m,
        notes=body.notes,
        is_imported=body.is_imported,
        class_program_id=body.class_program_id,
        program_runs=body.program_runs,
        plan_item_id=body.plan_item_id,
        plan_week_start=body.plan_week_start,
        completed_program_count=sum(run.is_completed for run in body.program_runs),
        created_at=context.now,
    )
    training_session.set_sections(body.sections)
    return training_session


async def _lock_own_session(context: Context, user: User, session_id: UUID) -> TrainingSession:
    await lock_id(context.db_session, session_id)
    training_session = await queries.find_session_for_edit(
        context.db_session, viewer_id=user.id, session_id=session_id
    )
    if training_session is None:
        raise NotFoundError("session", session_id)
    if training_session.rider_id != user.id:
        raise ForbiddenError(f"only the author can change session {session_id}")
    return training_session


async def _set_photos(
    context: Context, training_session: TrainingSession, photo_ids: list[UUID]
) -> None:
    training_session.photo_attachments = await build_attachments(
        context, SessionPhoto, uploader_id=training_session.rider_id, photo_ids=photo_ids
    )


async def _set_companions(
    context: Context, training_session: TrainingSession, companion_ids: list[UUID]
) -> None:
    """Skip deleted and blocked users, who must not make a ride saved offline fail."""
    user_ids = await filter_visible_user_ids(
        context.db_session,
        viewer_id=training_session.rider_id,
        user_ids=set(companion_ids) - {training_session.rider_id},
    )
    stored_companions = {companion.user_id: companion for companion in training_session.companions}
    training_session.companions = [
        stored_companions.get(user_id) or SessionCompanion(user_id=user_id, created_at=context.now)
        for user_id in sorted(user_ids)
    ]
