from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import Select, and_, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from hovtakt.follows.access import select_followed_horse_ids, select_followed_user_ids
from hovtakt.follows.models import UserFollow
from hovtakt.horses.access import is_horse_visible, select_member_horse_ids
from hovtakt.horses.models import Horse, HorseMember, HorseRole
from hovtakt.horses.queries import HORSE_SUMMARY_OPTIONS
from hovtakt.pagination import TEXT_CURSOR, Keyset
from hovtakt.profiles.totals import MonthTotals
from hovtakt.sessions.access import is_session_visible
from hovtakt.sessions.models import TrainingSession
from hovtakt.sessions.periods import SESSION_MONTH_START
from hovtakt.sessions.sections import Gait
from hovtakt.text_search import matches_search
from hovtakt.users.access import is_user_visible
from hovtakt.users.models import User
from hovtakt.users.queries import select_listed_user_count, select_stablemate_ids

HORSE_NAME_KEYSET = Keyset(columns=(Horse.search_name, Horse.id), cursor_type=TEXT_CURSOR)

HorseListingSelect = Select[Horse, str | None]


def select_horse_listings(viewer_id: UUID) -> HorseListingSelect:
    """Select the horses that the viewer may see, each with the name of its owner if visible."""
    owner_name = (
        select(User.display_name)
        .join(
            HorseMember, and_(HorseMember.user_id == User.id, HorseMember.role == HorseRole.OWNER)
        )
        .where(HorseMember.horse_id == Horse.id, is_user_visible(User.id, viewer_id))
        .scalar_subquery()
    )
    return (
        select(Horse, owner_name).where(is_horse_visible(viewer_id)).options(*HORSE_SUMMARY_OPTIONS)
    )


def select_matching_horses(*, viewer_id: UUID, query: str) -> HorseListingSelect:
    """Select horses by name, or those of stablemates and followed riders if `query` is blank."""
    statement = select_horse_listings(viewer_id)
    if not query.strip():
        owner_ids = union_all(select_stablemate_ids(viewer_id), select_followed_user_ids(viewer_id))
        return statement.where(
            Horse.members.any(HorseMember.user_id.in_(owner_ids), role=HorseRole.OWNER)
        )
    return statement.where(matches_search(Horse.search_name, query))


async def list_rider_horses(
    db_session: AsyncSession, *, viewer_id: UUID, rider_id: UUID
) -> Sequence[Horse]:
    horses = await db_session.scalars(
        select(Horse)
        .where(Horse.id.in_(select_member_horse_ids(rider_id)), is_horse_visible(viewer_id))
        .options(*HORSE_SUMMARY_OPTIONS)
        .order_by(*HORSE_NAME_KEYSET.columns)
    )
    return horses.all()


async def count_follows(
    db_session: AsyncSession, *, viewer_id: UUID, rider_id: UUID
) -> tuple[int, int]:
    """Count the rider's followers, and followed riders and horses, that the viewer may see."""
    follower_count = select(func.count()).where(
        UserFollow.user_id == rider_id, is_user_visible(UserFollow.follower_id, viewer_id)
    )
    followed_user_count = select_listed_user_count(viewer_id).where(
        User.id.in_(select_followed_user_ids(rider_id))
    )
    followed_horse_count = select(func.count()).where(
        Horse.id.in_(select_followed_horse_ids(rider_id)), is_horse_visible(viewer_id)
    )
    result = await db_session.execute(
        select(
            follower_count.scalar_subquery(),
            followed_user_count.scalar_subquery() + followed_horse_count.scalar_subquery(),
        )
    )
    return result.one()


async def sum_sessions_by_month(
    db_session: AsyncSession, *, viewer_id: UUID, rider_id: UUID
) -> dict[date, MonthTotals]:
    """Total the rider's sessions that the viewer may see, keyed by each month's first day."""
    result = await db_session.execute(
        select(
            SESSION_MONTH_START,
            func.count(),
            func.sum(TrainingSession.distance_m),
            func.sum(TrainingSession.duration_s),
            *(func.sum(getattr(TrainingSession, f"{gait}_duration_s")) for gait in Gait),
        )
        .where(TrainingSession.rider_id == rider_id, is_session_visible(viewer_id))
        .group_by(SESSION_MONTH_START)
    )
    return {
        first_date: MonthTotals(
            session_count, distance_m, duration_s, dict(zip(Gait, gait_durations_s, strict=True))
        )
        for first_date, session_count, distance_m, duration_s, *gait_durations_s in result
    }
