"""What other domains call after a change that can reach or undo a milestone."""

from uuid import UUID

from hovtakt.awards import queries
from hovtakt.awards.milestones import MILESTONES, TREAT_CACHE_METRICS
from hovtakt.awards.models import Award
from hovtakt.context import Context
from hovtakt.database import lock_id
from hovtakt.feed.publishing import withdraw_item
from hovtakt.sessions.models import TrainingSession


async def grant_awards(context: Context, *, user_id: UUID) -> None:
    """Grant every milestone that the user has reached and does not hold."""
    granted_kinds, reached_kinds = await _compare_milestones(context, user_id)
    context.db_session.add_all(
        Award(user_id=user_id, kind=kind, reached_at=context.now)
        for kind in reached_kinds - granted_kinds
    )


async def grant_session_awards(context: Context, training_session: TrainingSession) -> None:
    await grant_awards(context, user_id=training_session.rider_id)


async def revoke_session_awards(context: Context, training_session: TrainingSession) -> None:
    """Remove the awards that depended on a deleted session, such as a mistyped one."""
    user_id = training_session.rider_id
    _, reached_kinds = await _compare_milestones(context, user_id)
    for award in await queries.list_awards(context.db_session, user_id=user_id):
        is_session_award = MILESTONES[award.kind].metric not in TREAT_CACHE_METRICS
        if is_session_award and award.kind not in reached_kinds:
            await withdraw_item(context, item_id=award.id)
            await context.db_session.delete(award)


async def _compare_milestones(context: Context, user_id: UUID) -> tuple[set[str], set[str]]:
    """Return the granted kinds and the reached kinds."""
    # Without the lock, two concurrent saves could each miss a threshold that they pass together.
    await lock_id(context.db_session, user_id)
    progress = await queries.load_progress(context.db_session, user_id=user_id)
    reached_kinds = {
        kind
        for kind, milestone in MILESTONES.items()
        if progress.values[milestone.metric] >= milestone.threshold
    }
    return progress.granted_kinds, reached_kinds
