from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, field_validator

from hovtakt.plans.limits import MAX_DURATION_MIN, MAX_ITEM_COUNT
from hovtakt.plans.models import PlanTemplate
from hovtakt.schemas import CalendarDate, Name, RequestSchema, Schema
from hovtakt.sessions.models import SessionType


def _validate_monday(value: date) -> date:
    if value.weekday() != 0:
        raise ValueError(f"must be a Monday, got {value}")
    return value


WeekStart = Annotated[CalendarDate, AfterValidator(_validate_monday)]


class PlanItemUpdate(RequestSchema):
    id: UUID
    day: int = Field(ge=0, le=6, description="0 is Monday.")
    title: Name
    type: SessionType
    duration_min: int = Field(ge=1, le=MAX_DURATION_MIN)
    assignee_id: UUID | None = None


class WeekPlanUpdate(RequestSchema):
    base_revision: UUID | None = Field(
        description="The `revision` of the plan that applied to the week, or null if none did."
    )
    template: PlanTemplate | None = None
    items: list[PlanItemUpdate] = Field(
        max_length=MAX_ITEM_COUNT, description="Items of the same day keep this order."
    )

    @field_validator("items")
    @classmethod
    def validate_unique_ids(cls, items: list[PlanItemUpdate]) -> list[PlanItemUpdate]:
        id_count = len({item.id for item in items})
        if id_count < len(items):
            raise ValueError(f"ids must be unique, got {id_count} ids in {len(items)} items")
        return items


class PlanTickCreate(RequestSchema):
    week_start: WeekStart


class PlanItemDetail(Schema):
    id: UUID
    day: int
    title: str
    type: SessionType
    duration_min: int
    assignee_id: UUID | None
    assignee_name: str | None


class WeekPlanDetail(Schema):
    horse_id: UUID
    week_start: date = Field(description="The plan repeats from here until the horse's next one.")
    revision: UUID
    template: PlanTemplate | None = Field(description="The template that the plan started from.")
    items: list[PlanItemDetail]


class PlanTickSession(Schema):
    id: UUID
    duration_s: int
    distance_m: int


class PlanTickDetail(Schema):
    item_id: UUID
    week_start: date
    session: PlanTickSession | None = Field(
        description="Null for a manual tick, and for a session that is hidden from the caller."
    )


class PlanCalendar(Schema):
    first_week_start: date
    week_plans: list[WeekPlanDetail] = Field(description="Ordered by `weekStart`.")
    ticks: list[PlanTickDetail]
