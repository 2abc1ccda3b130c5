from datetime import date
from uuid import UUID

from hovtakt.context import Context
from hovtakt.errors import InvalidFieldError
from hovtakt.horses.service import require_visible_horse
from hovtakt.progress import queries
from hovtakt.progress.schemas import DayTotals, HorseProgress
from hovtakt.statistics.queries import sum_companion_distance_by_day
from hovtakt.users.models import User

MAX_DAY_COUNT = 366


async def get_progress(
    context: Context, *, user: User, horse_id: UUID, first_date: date, last_date: date
) -> HorseProgress:
    if not 0 <= (last_date - first_date).days < MAX_DAY_COUNT:
        raise InvalidFieldError(
            "lastDate",
            f"must be 0 to {MAX_DAY_COUNT - 1} days after firstDate {first_date}, got {last_date}",
        )
    await require_visible_horse(context, user=user, horse_id=horse_id)

    db_session = context.db_session
    totals_by_date = await queries.sum_sessions_by_day(
        db_session, viewer_id=user.id, horse_id=horse_id, first_date=first_date, last_date=last_date
    )
    companion_distances_m = await sum_companion_distance_by_day(
        db_session, viewer_id=user.id, horse_id=horse_id, first_date=first_date, last_date=last_date
    )
    for local_date, distance_m in companion_distances_m.items():
        totals_by_date.setdefault(local_date, _build_empty_day(local_date)).distance_m += distance_m

    return HorseProgress(
        days=[totals_by_date[local_date] for local_date in sorted(totals_by_date)],
        first_session_date=await queries.find_first_session_date(
            db_session, viewer_id=user.id, horse_id=horse_id
        ),
    )


def _build_empty_day(local_date: date) -> DayTotals:
    return DayTotals(
        local_date=local_date,
        session_ids=[],
        distance_m=0,
        duration_s=0,
        gait_durations_s={},
        tolt_distance_m=0,
    )
