import hmac
import math
from random import Random
from uuid import UUID

from hovtakt.geometry import Coordinate, move_coordinate

# Fractions of the radius. The minimum keeps the center from coinciding with the true point.
MIN_OFFSET_RATIO = 0.1
MAX_OFFSET_RATIO = 0.6


def calculate_circle_center(
    point: Coordinate, *, radius_m: int, cache_id: UUID, privacy_seed: bytes
) -> Coordinate:
    """Shift `point` by an offset that cannot be derived without the owner's `privacy_seed`."""
    random = Random(hmac.digest(privacy_seed, cache_id.bytes, "sha256"))
    # The square root makes the offset uniform by area.
    offset_ratio = math.sqrt(random.uniform(MIN_OFFSET_RATIO**2, MAX_OFFSET_RATIO**2))
    return move_coordinate(
        point, distance_m=offset_ratio * radius_m, bearing_rad=random.uniform(0, math.tau)
    )
