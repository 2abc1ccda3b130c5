from collections.abc import Mapping
from datetime import date
from typing import NamedTuple

from hovtakt.profiles.schemas import GaitTotal, RiderTotals, RiderTotalsByPeriod
from hovtakt.sessions.sections import Gait


class MonthTotals(NamedTuple):
    session_count: int
    distance_m: int
    duration_s: int
    gait_durations_s: Mapping[Gait, int]


def sum_periods(totals_by_month: Mapping[date, MonthTotals], today: date) -> RiderTotalsByPeriod:
    return RiderTotalsByPeriod(
        month=_sum_months(totals_by_month, first_date=today.replace(day=1)),
        year=_sum_months(totals_by_month, first_date=today.replace(month=1, day=1)),
        all_time=_sum_months(totals_by_month, first_date=date.min),
    )


def _sum_months(totals_by_month: Mapping[date, MonthTotals], *, first_date: date) -> RiderTotals:
    months = [totals for start, totals in totals_by_month.items() if start >= first_date]
    gaits = [
        GaitTotal(gait=gait, duration_s=sum(month.gait_durations_s[gait] for month in months))
        for gait in Gait
    ]
    return RiderTotals(
        session_count=sum(month.session_count for month in months),
        distance_m=sum(month.distance_m for month in months),
        duration_s=sum(month.duration_s for month in months),
        gaits=[total for total in gaits if total.duration_s > 0],
    )
