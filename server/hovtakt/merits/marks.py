"""The traits of a breeding assessment. The app lists them in the order of these fields."""

from typing import Annotated

from pydantic import Field

from hovtakt.schemas import RequestSchema

# 5 means that the trait was not shown.
MIN_MARK = 5
MAX_MARK = 10

Mark = Annotated[float, Field(ge=MIN_MARK, le=MAX_MARK, multiple_of=0.5)]


class ConformationMarks(RequestSchema):
    head: Mark | None = None
    neck: Mark | None = None
    back: Mark | None = None
    proportions: Mark | None = None
    leg_quality: Mark | None = None
    leg_stance: Mark | None = None
    hooves: Mark | None = None
    mane: Mark | None = None


class RidingMarks(RequestSchema):
    tolt: Mark | None = None
    slow_tolt: Mark | None = None
    trot: Mark | None = None
    pace: Mark | None = None
    gallop: Mark | None = None
    canter: Mark | None = None
    rideability: Mark | None = None
    form: Mark | None = None
    walk: Mark | None = None
