"""What other domains call to put a record in the feed or to take it out."""

from datetime import UTC, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert

from hovtakt.context import Context
from hovtakt.database import lock_id
from hovtakt.errors import ConflictError
from hovtakt.feed.models import FeedItem, FeedItemKind
from hovtakt.feed.notifications import build_item_key
from hovtakt.live_shares.session_ids import require_unreserved_id
from hovtakt.merits.models import CompetitionResult, Merit
from hovtakt.notifications.sending import withdraw_notifications
from hovtakt.sessions.models import TrainingSession
from hovtakt.visibility import Visibility

# An older merit is listed at its own date, so entering a horse's history fills no feed.
MAX_RECENT_MERIT_AGE = timedelta(days=7)

_INSERT_ITEM = insert(FeedItem).on_conflict_do_nothing().returning(FeedItem.id)


async def publish_item(
    context: Context,
    *,
    kind: FeedItemKind,
    subject_id: UUID,
    author_id: UUID | None,
    visibility: Visibility,
    published_at: datetime,
    horse_id: UUID | None = None,
) -> None:
    """Raise a 409 if an item has `subject_id`, since clients choose the ids of all kinds."""
    await require_unreserved_id(context.db_session, record_id=subject_id, user_id=author_id)
    item_id = await context.db_session.scalar(
        _INSERT_ITEM,
        {
            "id": subject_id,
            "kind": kind,
            f"{kind}_id": subject_id,
            "author_id": author_id,
            "horse_id": horse_id,
            "visibility": visibility,
            "published_at": min(published_at, context.now),
        },
    )
    if item_id is None:
        raise ConflictError(f"id {subject_id} belongs to another feed item")


async def withdraw_item(context: Context, *, item_id: UUID) -> None:
    """Remove an item with its likes, comments and notifications. Its subject stays."""
    await lock_id(context.db_session, item_id)
    await context.db_session.execute(delete(FeedItem).where(FeedItem.id == item_id))
    await withdraw_notifications(context, key=build_item_key(item_id))


async def publish_session(context: Context, training_session: TrainingSession) -> None:
    """List a session at its end time, so imported and back-dated ones stay below recent items."""
    await publish_item(
        context,
        kind=FeedItemKind.SESSION,
        subject_id=training_session.id,
        author_id=training_session.rider_id,
        horse_id=training_session.horse_id,
        visibility=training_session.visibility,
        published_at=training_session.started_at + timedelta(seconds=training_session.duration_s),
    )


async def copy_session_visibility(context: Context, training_session: TrainingSession) -> None:
    visibility = training_session.visibility
    await context.db_session.execute(
        update(FeedItem)
        .where(FeedItem.id == training_session.id, FeedItem.visibility != visibility)
        .values(visibility=visibility)
    )


async def withdraw_session(context: Context, training_session: TrainingSession) -> None:
    await withdraw_item(context, item_id=training_session.id)


async def publish_merit(context: Context, merit: Merit) -> None:
    is_result = isinstance(merit, CompetitionResult)
    achieved_at = datetime.combine(merit.date, time(12), UTC)
    is_recent = merit.created_at - achieved_at <= MAX_RECENT_MERIT_AGE
    await publish_item(
        context,
        kind=FeedItemKind.RESULT if is_result else FeedItemKind.ASSESSMENT,
        subject_id=merit.id,
        author_id=None,
        horse_id=merit.horse_id,
        visibility=Visibility.PUBLIC,
        published_at=merit.created_at if is_recent else achieved_at,
    )


async def publish_award(context: Context, *, award_id: UUID, user_id: UUID) -> None:
    """Share an award with the rider's followers. It must not be shared already."""
    await publish_item(
        context,
        kind=FeedItemKind.AWARD,
        subject_id=award_id,
        author_id=user_id,
        visibility=Visibility.FOLLOWERS,
        published_at=context.now,
    )
