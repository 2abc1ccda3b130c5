from collections.abc import Sequence

from hovtakt.context import Context
from hovtakt.horses.schemas import HorseSummary
from hovtakt.horses.serializers import serialize_horse_summary
from hovtakt.media.schemas import SignedPhoto
from hovtakt.media.serializers import serialize_attachments
from hovtakt.sessions.models import TrainingSession
from hovtakt.sessions.schemas import SessionDetail, SessionSummary
from hovtakt.tracks.schemas import PreviewLine
from hovtakt.users.models import User
from hovtakt.users.schemas import UserSummary
from hovtakt.users.serializers import serialize_user_summary


def serialize_session_summary(
    context: Context, training_session: TrainingSession, route_preview: list[PreviewLine] | None
) -> SessionSummary:
    """Serialize a row of `select_session_summaries`."""
    horse = training_session.horse
    return build_session_summary(
        training_session,
        rider=serialize_user_summary(context, training_session.rider),
        horse=serialize_horse_summary(context, horse) if horse and not horse.deleted_at else None,
        photos=serialize_attachments(context, training_session.photo_attachments),
        route_preview=route_preview,
    )


def build_session_summary(
    training_session: TrainingSession,
    *,
    rider: UserSummary,
    horse: HorseSummary | None,
    photos: list[SignedPhoto],
    route_preview: list[PreviewLine] | None,
) -> SessionSummary:
    return SessionSummary(
        id=training_session.id,
        rider=rider,
        horse=horse,
        type=training_session.type,
        source=training_session.source,
        visibility=training_session.visibility,
        started_at=training_session.started_at,
        local_date=training_session.local_date,
        duration_s=training_session.duration_s,
        distance_m=training_session.distance_m,
        notes=training_session.notes,
        is_imported=training_session.is_imported,
        class_program_id=training_session.class_program_id,
        photos=photos,
        gait_runs=training_session.gait_runs,
        route_preview=route_preview or None,
    )


def serialize_session_detail(
    context: Context,
    training_session: TrainingSession,
    route_preview: list[PreviewLine] | None,
    companions: Sequence[User],
) -> SessionDetail:
    return SessionDetail(
        **dict(serialize_session_summary(context, training_session, route_preview)),
        photo_ids=[attachment.photo_id for attachment in training_session.photo_attachments],
        companions=[serialize_user_summary(context, companion) for companion in companions],
        sections=training_session.sections,
        program_runs=training_session.program_runs,
    )
