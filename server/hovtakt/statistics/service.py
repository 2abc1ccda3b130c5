from datetime import timedelta
from uuid import UUID

from hovtakt.context import Context
from hovtakt.dates import get_local_date, get_week_start
from hovtakt.horses.service import require_visible_horse
from hovtakt.statistics import queries
from hovtakt.statistics.schemas import WeeklyStatistics, WeekTotals
from hovtakt.users.models import User


async def get_weekly_statistics(
    context: Context, *, user: User, horse_id: UUID, week_count: int
) -> WeeklyStatistics:
    await require_visible_horse(context, user=user, horse_id=horse_id)
    current_week_start = get_week_start(get_local_date(context.now, user.time_zone))
    week_starts = [
        current_week_start - timedelta(weeks=offset) for offset in reversed(range(week_count))
    ]
    last_date = current_week_start + timedelta(days=6)
    totals_by_week = await queries.sum_sessions_by_week(
        context.db_session,
        viewer_id=user.id,
        horse_id=horse_id,
        first_date=week_starts[0],
        last_date=last_date,
    )
    companion_distances_m = await queries.sum_companion_distance_by_day(
        context.db_session,
        viewer_id=user.id,
        horse_id=horse_id,
        first_date=week_starts[0],
        last_date=last_date,
    )
    weeks = [
        WeekTotals(
            week_start=week_start,
            iso_year=week_start.isocalendar().year,
            iso_week=week_start.isocalendar().week,
            **totals_by_week.get(week_start, queries.SessionTotals())._asdict(),
        )
        for week_start in week_starts
    ]
    for local_date, distance_m in companion_distances_m.items():
        weeks[week_starts.index(get_week_start(local_date))].distance_m += distance_m
    return WeeklyStatistics(weeks=weeks)
