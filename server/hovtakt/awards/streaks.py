from collections.abc import Iterable
from datetime import date, timedelta

from hovtakt.dates import get_week_start

_WEEK = timedelta(weeks=1)


def _map_streak_lengths(week_starts: Iterable[date]) -> dict[date, int]:
    """Map each Monday in `week_starts` to the number of consecutive weeks that end with it."""
    lengths: dict[date, int] = {}
    for week_start in sorted(week_starts):
        lengths[week_start] = lengths.get(week_start - _WEEK, 0) + 1
    return lengths


def count_longest_streak(week_starts: Iterable[date]) -> int:
    return max(_map_streak_lengths(week_starts).values(), default=0)


def count_current_streak(week_starts: Iterable[date], *, today: date) -> int:
    """A streak lasts through the current week, even if that has no session yet."""
    lengths = _map_streak_lengths(week_starts)
    week_start = get_week_start(today)
    return lengths.get(week_start) or lengths.get(week_start - _WEEK, 0)
