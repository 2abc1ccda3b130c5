"""Which rows and columns belong in a user's export."""

from typing import Any

from sqlalchemy import ColumnElement, Executable, Label, SQLColumnExpression, select

from hovtakt.awards.models import Award
from hovtakt.blocks.models import Block
from hovtakt.challenges.models import Challenge, ChallengeEntry, ChallengeParticipant
from hovtakt.database import Base
from hovtakt.engagement.models import Comment, Like
from hovtakt.events.models import Event, EventSignup
from hovtakt.feed.models import FeedItem
from hovtakt.follows.models import HorseFollow, UserFollow
from hovtakt.gait_calibration.models import GaitCalibrationReset
from hovtakt.horses.access import select_member_horse_ids
from hovtakt.horses.models import Horse, HorseMember
from hovtakt.identities.models import Identity
from hovtakt.live_shares.models import LiveShare, LiveViewer
from hovtakt.media.models import Photo
from hovtakt.merits.models import Assessment, CompetitionResult
from hovtakt.notifications.models import DisabledCategory, Notification
from hovtakt.plans.models import PlanItem, PlanTick, WeekPlan
from hovtakt.posts.models import Post, PostPhoto, PostTag
from hovtakt.reports.models import Report
from hovtakt.sessions.models import SessionCompanion, SessionPhoto, TrainingSession
from hovtakt.stables.models import Stable
from hovtakt.treat_caches.models import TreatCache, TreatCacheFind
from hovtakt.users.models import User

EXCLUDED_COLUMN_NAMES = {
    # Secrets.
    "password_hash",
    "privacy_seed",
    "refresh_token",
    # Another user's text.
    "reported_text",
    # Copied from another rider's session, which may be hidden from the companion.
    "session_source",
    "session_started_at",
    "session_duration_s",
    # Derived for search.
    "search_name",
    "search_region",
}


def build_table_statements(user: User) -> dict[str, Executable]:
    """Return the statement that selects the user's rows, by table name."""
    name_columns = _build_name_columns()
    return {
        model.__tablename__: select(
            *(column for column in model.__table__.c if column.name not in EXCLUDED_COLUMN_NAMES),
            *name_columns.get(model, []),
        ).where(condition)
        for model, condition in _build_conditions(user).items()
    }


def _build_conditions(user: User) -> dict[type[Base], ColumnElement[bool]]:
    horse_ids = select_member_horse_ids(user.id)
    session_ids = select(TrainingSession.id).filter_by(rider_id=user.id)
    post_ids = select(Post.id).filter_by(author_id=user.id)
    live_share_ids = select(LiveShare.session_id).filter_by(rider_id=user.id)
    event_ids = select(EventSignup.event_id).filter_by(user_id=user.id)
    challenge_ids = select(ChallengeParticipant.challenge_id).filter_by(user_id=user.id)
    return {
        User: User.id == user.id,
        Identity: Identity.user_id == user.id,
        Stable: Stable.id == user.stable_id,
        Photo: Photo.uploader_id == user.id,
        Horse: Horse.id.in_(horse_ids),
        HorseMember: HorseMember.user_id == user.id,
        CompetitionResult: CompetitionResult.horse_id.in_(horse_ids),
        Assessment: Assessment.horse_id.in_(horse_ids),
        WeekPlan: WeekPlan.horse_id.in_(horse_ids),
        PlanItem: PlanItem.horse_id.in_(horse_ids),
        PlanTick: PlanTick.horse_id.in_(horse_ids),
        GaitCalibrationReset: GaitCalibrationReset.horse_id.in_(horse_ids),
        TrainingSession: TrainingSession.rider_id == user.id,
        SessionPhoto: SessionPhoto.session_id.in_(session_ids),
        SessionCompanion: (
            SessionCompanion.session_id.in_(session_ids) | (SessionCompanion.user_id == user.id)
        ),
        FeedItem: FeedItem.author_id == user.id,
        Post: Post.author_id == user.id,
        PostPhoto: PostPhoto.post_id.in_(post_ids),
        PostTag: PostTag.post_id.in_(post_ids) | (PostTag.user_id == user.id),
        Like: Like.user_id == user.id,
        Comment: Comment.author_id == user.id,
        UserFollow: UserFollow.follower_id == user.id,
        HorseFollow: HorseFollow.follower_id == user.id,
        Block: Block.blocker_id == user.id,
        Report: Report.reporter_id == user.id,
        Event: Event.id.in_(event_ids) | (Event.organizer_id == user.id),
        EventSignup: EventSignup.user_id == user.id,
        Challenge: Challenge.id.in_(challenge_ids) | (Challenge.organizer_id == user.id),
        ChallengeParticipant: ChallengeParticipant.user_id == user.id,
        ChallengeEntry: ChallengeEntry.user_id == user.id,
        Award: Award.user_id == user.id,
        TreatCache: TreatCache.owner_id == user.id,
        TreatCacheFind: TreatCacheFind.user_id == user.id,
        LiveShare: LiveShare.rider_id == user.id,
        LiveViewer: LiveViewer.session_id.in_(live_share_ids) | (LiveViewer.user_id == user.id),
        Notification: (Notification.user_id == user.id) & ~Notification.is_withdrawn,
        DisabledCategory: DisabledCategory.user_id == user.id,
    }


def _build_name_columns() -> dict[type[Base], list[Label[Any]]]:
    """Name the riders and horses whose own rows are not in the export."""
    horse_name = select(Horse.name).filter_by(id=HorseFollow.horse_id, deleted_at=None)
    return {
        SessionCompanion: [_select_display_name(SessionCompanion.user_id)],
        UserFollow: [_select_display_name(UserFollow.user_id)],
        Block: [_select_display_name(Block.blocked_id)],
        HorseFollow: [horse_name.label("name")],
    }


def _select_display_name(user_id: SQLColumnExpression[Any]) -> Label[str | None]:
    return select(User.display_name).filter_by(id=user_id, deleted_at=None).label("display_name")
