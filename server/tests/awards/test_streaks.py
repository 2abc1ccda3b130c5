from datetime import date

import pytest

from hovtakt.awards.streaks import count_current_streak, count_longest_streak

# Three weeks across the new year, a gap, then one week.
WEEK_STARTS = [date(2026, 12, 21), date(2027, 1, 4), date(2026, 12, 28), date(2027, 1, 18)]


def test_longest_streak_crosses_the_new_year():
    assert count_longest_streak(WEEK_STARTS) == 3


@pytest.mark.parametrize(
    ("today", "expected"), [(date(2027, 1, 17), 3), (date(2027, 1, 18), 1), (date(2027, 2, 1), 0)]
)
def test_current_streak_ends_after_a_whole_week_without_sessions(today, expected):
    assert count_current_streak(WEEK_STARTS, today=today) == expected
