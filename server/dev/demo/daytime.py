from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from dev.demo.riders import DEMO_TIME_ZONE
from hovtakt.dates import get_local_date

NIGHT_START = time(21)
NIGHT_END_OFFSET = timedelta(hours=7)
NIGHT_HOUR_COUNT = 10


def move_to_daytime(instant: datetime) -> datetime:
    """Map 21:00 to 07:00 onto the first hour of that night, which keeps the order of instants."""
    local_date = get_local_date(instant - NIGHT_END_OFFSET, DEMO_TIME_ZONE)
    night_start = datetime.combine(local_date, NIGHT_START, ZoneInfo(DEMO_TIME_ZONE))
    if instant <= night_start:
        return instant
    return night_start + (instant - night_start) / NIGHT_HOUR_COUNT
