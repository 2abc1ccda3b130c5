"""Who is reminded of what, and when. Both the job and `GET /reminders` read from here."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from hovtakt.dates import get_week_start
from hovtakt.horses.models import Horse
from hovtakt.horses.notifications import build_horse_key
from hovtakt.notifications.kinds import NotificationKind, TemplateParams
from hovtakt.plans.models import PlanItem, PlanTick, WeekPlan
from hovtakt.reminders.notifications import PLAN_REMINDER, SHOEING_REMINDER

REMINDER_TIME = time(8)
SHOEING_LEAD_TIME = timedelta(days=3)


@dataclass(frozen=True, kw_only=True)
class HorseReminder:
    kind: NotificationKind
    horse: Horse
    local_date: date
    items: list[PlanItem] = field(default_factory=list)

    @property
    def key(self) -> str:
        return build_horse_key(self.horse.id, self.kind.category, self.local_date)

    @property
    def params(self) -> TemplateParams:
        return {
            "horse_id": self.horse.id,
            "horse": self.horse.name,
            "items": " · ".join(f"{item.title}, {item.duration_min} min" for item in self.items),
            "day_count": SHOEING_LEAD_TIME.days,
        }


def get_fire_time(local_date: date, time_zone: str) -> datetime:
    return datetime.combine(local_date, REMINDER_TIME, ZoneInfo(time_zone)).astimezone(UTC)


def build_reminders(
    *,
    user_id: UUID,
    local_dates: Sequence[date],
    horses: Sequence[Horse],
    week_plans: Sequence[WeekPlan],
    ticks: Sequence[PlanTick],
) -> Iterator[HorseReminder]:
    """Yield a member's reminders in the order of `local_dates`. `week_plans` are oldest first."""
    done_keys = {(tick.item_id, tick.week_start) for tick in ticks}
    for local_date in local_dates:
        for horse in horses:
            items = [
                item
                for item in _list_day_items(week_plans, horse.id, local_date)
                if item.assignee_id in (None, user_id)
                and (item.id, get_week_start(local_date)) not in done_keys
            ]
            if items:
                yield HorseReminder(
                    kind=PLAN_REMINDER, horse=horse, local_date=local_date, items=items
                )
            if horse.shoeing_due_date == local_date + SHOEING_LEAD_TIME:
                yield HorseReminder(kind=SHOEING_REMINDER, horse=horse, local_date=local_date)


def _list_day_items(
    week_plans: Sequence[WeekPlan], horse_id: UUID, local_date: date
) -> list[PlanItem]:
    for week_plan in reversed(week_plans):
        if week_plan.horse_id == horse_id and week_plan.week_start <= local_date:
            return [item for item in week_plan.items if item.day == local_date.weekday()]
    return []
