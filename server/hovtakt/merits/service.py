from collections.abc import Sequence
from uuid import UUID

from hovtakt.context import Context
from hovtakt.database import lock_id
from hovtakt.errors import ApiError, NotFoundError
from hovtakt.feed.publishing import publish_merit, withdraw_item
from hovtakt.horses.permissions import HorsePermission
from hovtakt.horses.service import require_permission, require_visible_horse, validate_past_date
from hovtakt.merits import queries
from hovtakt.merits.models import Merit
from hovtakt.merits.queries import MeritT
from hovtakt.merits.schemas import AssessmentInput, ResultInput
from hovtakt.users.models import User

# Bounds the lists, which are unpaginated because a best score needs every result.
MAX_MERIT_COUNT = 1000


class TooManyMeritsError(ApiError):
    status_code = 422
    code = "too_many_merits"


async def list_merits(
    context: Context, model: type[MeritT], *, user: User, horse_id: UUID
) -> Sequence[MeritT]:
    await require_visible_horse(context, user=user, horse_id=horse_id)
    return await queries.list_merits(context.db_session, model, horse_id=horse_id)


async def save_merit(
    context: Context,
    model: type[Merit],
    *,
    user: User,
    horse_id: UUID,
    merit_id: UUID,
    body: ResultInput | AssessmentInput,
) -> None:
    """Create the merit with `merit_id`, or replace its fields."""
    merit = await _find_editable_merit(
        context, model, user=user, horse_id=horse_id, merit_id=merit_id
    )
    validate_past_date(context, user=user, field="date", value=body.date)
    if merit is not None:
        for field_name, value in body:
            setattr(merit, field_name, value)
        return

    if await queries.count_merits(context.db_session, model, horse_id=horse_id) >= MAX_MERIT_COUNT:
        raise TooManyMeritsError(
            f"horse {horse_id} already has {MAX_MERIT_COUNT} {model.__tablename__}",
            details={"maxCount": MAX_MERIT_COUNT},
        )
    merit = model(**dict(body), id=merit_id, horse_id=horse_id, created_at=context.now)
    context.db_session.add(merit)
    await publish_merit(context, merit)


async def delete_merit(
    context: Context, model: type[Merit], *, user: User, horse_id: UUID, merit_id: UUID
) -> None:
    merit = await _find_editable_merit(
        context, model, user=user, horse_id=horse_id, merit_id=merit_id
    )
    if merit is not None:
        await withdraw_item(context, item_id=merit_id)
        await context.db_session.delete(merit)


async def _find_editable_merit(
    context: Context, model: type[Merit], *, user: User, horse_id: UUID, merit_id: UUID
) -> Merit | None:
    await require_permission(context, user=user, horse_id=horse_id, permission=HorsePermission.EDIT)
    await lock_id(context.db_session, merit_id)
    merit = await context.db_session.get(model, merit_id)
    if merit is not None and merit.horse_id != horse_id:
        raise NotFoundError("merit", merit_id)
    return merit
