"""What the operator needs to see of a reported item, comment or user."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from hovtakt.engagement.models import Comment
from hovtakt.feed.models import FeedItem
from hovtakt.feed.queries import list_photos
from hovtakt.merits.models import Assessment, CompetitionResult
from hovtakt.posts.models import Post
from hovtakt.reports.models import ReportTargetType
from hovtakt.sessions.models import TrainingSession
from hovtakt.users.models import User


class TargetContent(NamedTuple):
    # None for a horse's result or assessment.
    author_id: UUID | None
    text: str
    photo_ids: Sequence[UUID] = ()


async def load_content(
    db_session: AsyncSession, *, target_type: ReportTargetType, target_id: UUID
) -> TargetContent:
    match target_type:
        case ReportTargetType.ITEM:
            return await _load_item_content(db_session, target_id)
        case ReportTargetType.COMMENT:
            comment = await db_session.get_one(Comment, target_id)
            return TargetContent(comment.author_id, comment.text)
        case ReportTargetType.USER:
            user = await db_session.get_one(User, target_id)
            photo_ids = [user.photo_id] if user.photo_id else []
            return TargetContent(user.id, user.display_name or "", photo_ids)


async def _load_item_content(db_session: AsyncSession, item_id: UUID) -> TargetContent:
    item = await db_session.get_one(FeedItem, item_id)
    result_text = CompetitionResult.event + ", " + CompetitionResult.discipline
    text = await db_session.scalar(
        union_all(
            select(Post.text).where(Post.id == item.post_id),
            select(TrainingSession.notes).where(TrainingSession.id == item.session_id),
            select(result_text).where(CompetitionResult.id == item.result_id),
            select(Assessment.event).where(Assessment.id == item.assessment_id),
        )
    )
    photo_rows = await list_photos(db_session, item_ids=[item_id])
    return TargetContent(item.author_id, text or "", [photo.id for _, photo in photo_rows])
