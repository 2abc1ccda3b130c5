from dataclasses import asdict
from uuid import UUID

from hovtakt.awards import queries
from hovtakt.awards.milestones import MILESTONES, AwardMetric
from hovtakt.awards.models import Award
from hovtakt.awards.schemas import AwardCollection, LockedMilestone
from hovtakt.awards.serializers import serialize_award_summary
from hovtakt.awards.streaks import count_current_streak
from hovtakt.context import Context
from hovtakt.database import lock_id
from hovtakt.dates import get_local_date
from hovtakt.errors import NotFoundError
from hovtakt.feed.publishing import publish_award, withdraw_item
from hovtakt.users.models import User
from hovtakt.users.service import require_visible_user


async def list_awards(context: Context, *, user: User, rider_id: UUID) -> AwardCollection:
    """Awards follow from private sessions too, so other riders get only the shared ones."""
    await require_visible_user(context, user=user, user_id=rider_id)
    is_own = rider_id == user.id
    awards = await queries.list_awards(context.db_session, user_id=rider_id)
    return AwardCollection(
        reached=[serialize_award_summary(award) for award in awards if is_own or award.is_shared],
        locked=await _list_locked_milestones(context, user) if is_own else [],
        uncelebrated_ids=[award.id for award in awards if is_own and not award.is_celebrated],
    )


async def set_award_shared(
    context: Context, *, user: User, award_id: UUID, is_shared: bool
) -> None:
    await lock_id(context.db_session, user.id)
    award = await context.db_session.get(Award, award_id)
    if award is None or award.user_id != user.id:
        raise NotFoundError("award", award_id)
    if award.is_shared == is_shared:
        return
    award.is_shared = is_shared
    if is_shared:
        await publish_award(context, award_id=award.id, user_id=user.id)
    else:
        await withdraw_item(context, item_id=award.id)


async def _list_locked_milestones(context: Context, user: User) -> list[LockedMilestone]:
    progress = await queries.load_progress(context.db_session, user_id=user.id)
    today = get_local_date(context.now, user.time_zone)
    # A broken streak is no progress toward a longer one.
    values = progress.values | {
        AwardMetric.CONSECUTIVE_WEEK_COUNT: count_current_streak(progress.week_starts, today=today)
    }
    return [
        LockedMilestone(**asdict(milestone), kind=kind, progress=values[milestone.metric])
        for kind, milestone in MILESTONES.items()
        if kind not in progress.granted_kinds
    ]
