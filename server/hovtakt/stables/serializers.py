from hovtakt.stables.models import Stable
from hovtakt.stables.schemas import StableSummary


def serialize_stable_summary(stable: Stable) -> StableSummary:
    return StableSummary(id=stable.id, name=stable.name, region=stable.region)
