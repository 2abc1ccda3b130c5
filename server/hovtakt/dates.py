from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo


def get_local_date(instant: datetime, time_zone: str) -> date:
    """Return the calendar date of `instant` in the IANA zone `time_zone`."""
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_week_start(day: date) -> date:
    """Return the Monday of the ISO week that contains `day`."""
    return day - timedelta(days=day.weekday())
