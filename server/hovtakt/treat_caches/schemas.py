from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from hovtakt.coordinates import Latitude, Longitude
from hovtakt.schemas import NO_NUL_PATTERN, RequestSchema, Schema, Timestamp
from hovtakt.treat_caches.limits import (
    DEFAULT_RADIUS_M,
    MAX_HINT_LENGTH,
    MAX_RADIUS_M,
    MIN_RADIUS_M,
)
from hovtakt.users.schemas import UserSummary

Hint = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_HINT_LENGTH, pattern=NO_NUL_PATTERN),
]


class MapPoint(RequestSchema):
    lat: Latitude
    lng: Longitude


class TreatCacheCreate(MapPoint):
    id: UUID
    radius_m: Annotated[int, Field(ge=MIN_RADIUS_M, le=MAX_RADIUS_M)] = DEFAULT_RADIUS_M
    hint: Hint = ""


class TreatCacheUpdate(RequestSchema):
    hint: Hint


class TreatCacheFindCreate(MapPoint):
    """The finder's position, which is checked and not stored."""

    found_at: Timestamp


class TreatCacheDetail(Schema):
    id: UUID
    owner: UserSummary
    center: MapPoint
    radius_m: int
    point: Annotated[MapPoint | None, Field(description="The true point. Null for a non-owner.")]
    hint: str
    created_at: datetime
    finder_count: int
    found_at: Annotated[datetime | None, Field(description="When the caller found the cache.")]


class TreatCacheList(Schema):
    items: list[TreatCacheDetail]


class TreatCacheFinder(Schema):
    user: UserSummary
    found_at: datetime
