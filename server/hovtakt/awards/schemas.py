from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from hovtakt.awards.milestones import MILESTONES, AwardMetric, AwardTier
from hovtakt.schemas import RequestSchema, Schema


class MilestoneSummary(Schema):
    kind: str
    metric: AwardMetric
    threshold: int
    tier: AwardTier


class AwardSummary(MilestoneSummary):
    id: UUID
    reached_at: datetime
    is_shared: bool


class LockedMilestone(MilestoneSummary):
    progress: int


class AwardCollection(Schema):
    """`reached` is newest first. Other riders get only the shared awards, and no progress."""

    reached: list[AwardSummary]
    locked: list[LockedMilestone]
    uncelebrated_ids: list[UUID]


class CelebrationInput(RequestSchema):
    award_ids: Annotated[list[UUID], Field(max_length=len(MILESTONES))]
