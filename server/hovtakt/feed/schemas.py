from datetime import datetime
from uuid import UUID

from pydantic import Field

from hovtakt.awards.schemas import AwardSummary
from hovtakt.feed.models import FeedItemKind
from hovtakt.horses.schemas import HorseSummary
from hovtakt.merits.schemas import AssessmentDetail, ResultDetail
from hovtakt.posts.schemas import PostDetail
from hovtakt.schemas import Schema
from hovtakt.sessions.schemas import SessionSummary
from hovtakt.users.schemas import UserSummary


class FeedItemDetail(Schema):
    """The field that `kind` names holds the subject, and the other four are null."""

    id: UUID = Field(description="Also the id of the subject.")
    kind: FeedItemKind
    published_at: datetime
    author: UserSummary | None = Field(description="Null for a result or an assessment.")
    horse: HorseSummary | None
    like_count: int
    is_liked: bool
    comment_count: int
    session: SessionSummary | None
    post: PostDetail | None
    result: ResultDetail | None
    assessment: AssessmentDetail | None
    award: AwardSummary | None
