from hovtakt.plans.models import PlanItem, PlanTick, WeekPlan
from hovtakt.plans.schemas import PlanItemDetail, PlanTickDetail, PlanTickSession, WeekPlanDetail
from hovtakt.sessions.models import TrainingSession


def serialize_week_plan(week_plan: WeekPlan) -> WeekPlanDetail:
    return WeekPlanDetail(
        horse_id=week_plan.horse_id,
        week_start=week_plan.week_start,
        revision=week_plan.revision,
        template=week_plan.template,
        items=[_serialize_item(item) for item in week_plan.items],
    )


def serialize_tick(tick: PlanTick) -> PlanTickDetail:
    return PlanTickDetail(
        item_id=tick.item_id,
        week_start=tick.week_start,
        session=_serialize_session(tick.training_session) if tick.training_session else None,
    )


def _serialize_item(item: PlanItem) -> PlanItemDetail:
    return PlanItemDetail(
        id=item.id,
        day=item.day,
        title=item.title,
        type=item.type,
        duration_min=item.duration_min,
        assignee_id=item.assignee_id,
        assignee_name=item.assignee.display_name if item.assignee else None,
    )


def _serialize_session(training_session: TrainingSession) -> PlanTickSession:
    return PlanTickSession(
        id=training_session.id,
        duration_s=training_session.duration_s,
        distance_m=training_session.distance_m,
    )
