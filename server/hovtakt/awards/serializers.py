from dataclasses import asdict

from hovtakt.awards.milestones import MILESTONES
from hovtakt.awards.models import Award
from hovtakt.awards.schemas import AwardSummary


def serialize_award_summary(award: Award) -> AwardSummary:
    return AwardSummary(
        **asdict(MILESTONES[award.kind]),
        kind=award.kind,
        id=award.id,
        reached_at=award.reached_at,
        is_shared=award.is_shared,
    )
