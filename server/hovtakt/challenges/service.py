from functools import partial
from uuid import UUID

from hovtakt.challenges import queries
from hovtakt.challenges.models import Challenge
from hovtakt.challenges.rules import has_challenge_ended, is_admitted
from hovtakt.challenges.schemas import ChallengeDetail, ChallengeInput, ChallengeScope
from hovtakt.challenges.serializers import serialize_challenge_detail
from hovtakt.context import Context
from hovtakt.database import lock_id
from hovtakt.dates import get_local_date
from hovtakt.errors import ConflictError, ForbiddenError, InvalidFieldError, NotFoundError
from hovtakt.pagination import Page, PageRequest, fetch_page
from hovtakt.users.models import User

# Bounds the number of sessions that a leaderboard sums.
MAX_DAY_COUNT = 366


class InvalidPeriodError(InvalidFieldError):
    code = "challenge_period_invalid"


class PeriodLockedError(ConflictError):
    code = "challenge_period_locked"


class ChallengeEndedError(ConflictError):
    code = "challenge_ended"


class ClubNotAdmittedError(ForbiddenError):
    code = "club_not_admitted"


async def require_visible_challenge(
    context: Context, *, user: User, challenge_id: UUID
) -> Challenge:
    challenge = await queries.find_challenge(
        context.db_session, viewer_id=user.id, challenge_id=challenge_id
    )
    if challenge is None:
        raise NotFoundError("challenge", challenge_id)
    return challenge


async def list_challenges(
    context: Context, *, user: User, scope: ChallengeScope, page: PageRequest
) -> Page[ChallengeDetail]:
    today = get_local_date(context.now, user.time_zone)
    return await fetch_page(
        context.db_session,
        queries.select_challenges(viewer=user, scope=scope, today=today),
        keyset=queries.ENDED_KEYSET if scope is ChallengeScope.ENDED else queries.CURRENT_KEYSET,
        page=page,
        serialize=partial(serialize_challenge_detail, context, user),
    )


async def get_challenge(context: Context, *, user: User, challenge_id: UUID) -> ChallengeDetail:
    statement = queries.select_challenge_details(user.id).where(Challenge.id == challenge_id)
    row = (await context.db_session.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError("challenge", challenge_id)
    return serialize_challenge_detail(context, user, *row)


async def save_challenge(
    context: Context, *, user: User, challenge_id: UUID, body: ChallengeInput
) -> None:
    """Create the challenge with `challenge_id`, or replace its fields."""
    day_count = (body.end_date - body.start_date).days + 1
    if not 1 <= day_count <= MAX_DAY_COUNT:
        raise InvalidPeriodError(
            "endDate", f"the period must be 1 to {MAX_DAY_COUNT} days, got {day_count}"
        )
    clubs = await queries.list_stables(context.db_session, stable_ids=body.club_ids)
    if len(clubs) != len(body.club_ids):
        raise InvalidFieldError("clubIds", "must be ids of existing stables")
    fields = body.model_dump(by_alias=False, exclude={"club_ids"}) | {"clubs": clubs}

    await lock_id(context.db_session, challenge_id)
    if await context.db_session.get(Challenge, challenge_id) is None:
        _validate_future_end(context, user, body)
        context.db_session.add(
            Challenge(**fields, id=challenge_id, organizer_id=user.id, created_at=context.now)
        )
        return

    challenge = await _require_own_challenge(context, user, challenge_id)
    await _validate_period_change(context, user, challenge, body)
    for field_name, value in fields.items():
        setattr(challenge, field_name, value)


async def delete_challenge(context: Context, *, user: User, challenge_id: UUID) -> None:
    await lock_id(context.db_session, challenge_id)
    if await context.db_session.get(Challenge, challenge_id) is not None:
        await context.db_session.delete(await _require_own_challenge(context, user, challenge_id))


async def join_challenge(context: Context, *, user: User, challenge_id: UUID) -> None:
    await lock_id(context.db_session, challenge_id)
    challenge = await require_visible_challenge(context, user=user, challenge_id=challenge_id)
    if has_challenge_ended(challenge, user=user, now=context.now):
        raise ChallengeEndedError(f"challenge {challenge_id} ended on {challenge.end_date}")
    if not is_admitted(challenge, user=user):
        raise ClubNotAdmittedError(f"stable {user.stable_id} is not in challenge {challenge_id}")
    await queries.insert_participant(
        context.db_session, challenge_id=challenge_id, user=user, created_at=context.now
    )


async def leave_challenge(context: Context, *, user: User, challenge_id: UUID) -> None:
    await queries.delete_participant(context.db_session, challenge_id=challenge_id, user_id=user.id)


async def _require_own_challenge(context: Context, user: User, challenge_id: UUID) -> Challenge:
    challenge = await require_visible_challenge(context, user=user, challenge_id=challenge_id)
    if challenge.organizer_id != user.id:
        raise ForbiddenError(f"only the organizer can change challenge {challenge_id}")
    return challenge


def _validate_future_end(context: Context, user: User, body: ChallengeInput) -> None:
    if body.end_date < get_local_date(context.now, user.time_zone):
        raise InvalidPeriodError("endDate", f"must be today or later, got {body.end_date}")


async def _validate_period_change(
    context: Context, user: User, challenge: Challenge, body: ChallengeInput
) -> None:
    """Moving a boundary across past days would reveal the riders' private sessions day by day."""
    if body.end_date != challenge.end_date:
        _validate_future_end(context, user, body)
    today = get_local_date(context.now, user.time_zone)
    if (
        body.start_date != challenge.start_date
        and min(body.start_date, challenge.start_date) < today
        and await queries.has_other_participants(context.db_session, challenge_id=challenge.id)
    ):
        raise PeriodLockedError(
            f"startDate cannot move from {challenge.start_date} to {body.start_date} "
            "after other riders have joined"
        )
