"""Ticks come from the phone's outbox, so a repeat and an item removed meanwhile are no errors."""

from datetime import date
from uuid import UUID

from hovtakt.context import Context
from hovtakt.dates import get_week_start
from hovtakt.horses.permissions import HorsePermission
from hovtakt.horses.service import require_permission
from hovtakt.plans import queries
from hovtakt.sessions.models import TrainingSession
from hovtakt.users.models import User


async def tick_item(context: Context, *, user: User, item_id: UUID, week_start: date) -> None:
    if horse_id := await _find_managed_horse_id(context, user, item_id):
        await _add_tick(context, horse_id=horse_id, week_start=week_start, item_id=item_id)


async def untick_item(context: Context, *, user: User, item_id: UUID, week_start: date) -> None:
    """Remove the ticks of sessions too. The sessions stay."""
    if horse_id := await _find_managed_horse_id(context, user, item_id):
        await queries.delete_ticks(
            context.db_session, horse_id=horse_id, week_start=week_start, item_id=item_id
        )


async def tick_session_item(context: Context, training_session: TrainingSession) -> None:
    """Tick the item that a saved session names. Deleting the session cascades to the tick."""
    if training_session.plan_item_id and training_session.horse_id:
        await _add_tick(
            context,
            horse_id=training_session.horse_id,
            week_start=get_week_start(
                training_session.plan_week_start or training_session.local_date
            ),
            item_id=training_session.plan_item_id,
            session_id=training_session.id,
        )


async def _find_managed_horse_id(context: Context, user: User, item_id: UUID) -> UUID | None:
    """Return the item's horse, or None for an unknown item. Raise unless `user` may tick."""
    horse_ids = await queries.list_item_horse_ids(context.db_session, item_ids=[item_id])
    if not horse_ids:
        return None
    horse = await require_permission(
        context, user=user, horse_id=horse_ids.pop(), permission=HorsePermission.MANAGE_PLAN
    )
    return horse.id


async def _add_tick(
    context: Context,
    *,
    horse_id: UUID,
    week_start: date,
    item_id: UUID,
    session_id: UUID | None = None,
) -> None:
    if await queries.has_item(
        context.db_session, horse_id=horse_id, week_start=week_start, item_id=item_id
    ):
        await queries.insert_tick(
            context.db_session,
            horse_id=horse_id,
            week_start=week_start,
            item_id=item_id,
            session_id=session_id,
            created_at=context.now,
        )
