from hovtakt.stables.models import Stable
from hovtakt.stables.schemas import StableDetail, StableSummary


def serialize_stable_summary(stable: Stable) -> StableSummary:
    return StableSummary(id=stable.id, name=stable.name, region=stable.region)


def serialize_stable_detail(stable: Stable, member_count: int) -> StableDetail:
    return StableDetail(**dict(serialize_stable_summary(stable)), member_count=member_count)
