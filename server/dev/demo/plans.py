from datetime import date, timedelta
from typing import NamedTuple
from uuid import uuid4

from dev.demo.community import Community
from dev.demo.riders import DEMO_TIME_ZONE
from hovtakt.context import Context
from hovtakt.dates import get_local_date, get_week_start
from hovtakt.plans.models import PlanItem, PlanTick, WeekPlan
from hovtakt.sessions.models import SessionType

PLAN_AGE = timedelta(weeks=6)


class DemoItem(NamedTuple):
    # Counted from the weekday of seeding, so that the demo has a ride to start on that day.
    day_offset: int
    title: str
    duration_min: int
    type: SessionType = SessionType.RIDE
    assignee_key: str | None = None


ITEMS_BY_HORSE_KEY = {
    "hrafna": [
        DemoItem(0, "Töltpass", 40),
        DemoItem(1, "Lång uteritt", 75, assignee_key="maja"),
        DemoItem(3, "Lösgörande", 40),
        DemoItem(5, "Lugn uteritt", 45),
        DemoItem(6, "Tömkörning", 30, SessionType.GROUNDWORK),
    ],
    "stjarna": [
        DemoItem(0, "Tömkörning", 20, SessionType.GROUNDWORK, assignee_key="elin"),
        DemoItem(1, "Uteritt med sällskap", 30),
        DemoItem(3, "Markarbete", 20, SessionType.GROUNDWORK),
        DemoItem(5, "Kort ridpass", 20),
    ],
    "vindur": [
        DemoItem(0, "Programträning", 35),
        DemoItem(2, "Uteritt", 60, assignee_key="thordis"),
        DemoItem(4, "Dressyr", 40),
        DemoItem(5, "Intervaller", 45),
    ],
}


async def seed_plans(context: Context, community: Community) -> None:
    today = get_local_date(context.now, DEMO_TIME_ZONE)
    for horse_key, demo_items in ITEMS_BY_HORSE_KEY.items():
        week_plan = WeekPlan(
            horse_id=community.horses[horse_key].id,
            week_start=get_week_start(today) - PLAN_AGE,
            items=[_build_item(community, demo_item, today) for demo_item in demo_items],
        )
        context.db_session.add(week_plan)
        _tick_past_items(context, community, week_plan, today)


def _build_item(community: Community, demo_item: DemoItem, today: date) -> PlanItem:
    assignee_key = demo_item.assignee_key
    return PlanItem(
        id=uuid4(),
        day=(today.weekday() + demo_item.day_offset) % 7,
        position=0,
        title=demo_item.title,
        type=demo_item.type,
        duration_min=demo_item.duration_min,
        assignee_id=community.riders[assignee_key].id if assignee_key else None,
    )


def _tick_past_items(
    context: Context, community: Community, week_plan: WeekPlan, today: date
) -> None:
    """Tick every item before `today`, with a session of its date and type where there is one."""
    session_ids = {
        (body.local_date, body.type): body.id
        for bodies in community.sessions.values()
        for body in bodies
        if body.horse_id == week_plan.horse_id
    }
    for item in week_plan.items:
        for day_offset in range(item.day, (today - week_plan.week_start).days, 7):
            item_date = week_plan.week_start + timedelta(days=day_offset)
            tick = PlanTick(
                horse_id=week_plan.horse_id,
                week_start=get_week_start(item_date),
                item_id=item.id,
                session_id=session_ids.get((item_date, item.type)),
                created_at=context.now,
            )
            context.db_session.add(tick)
