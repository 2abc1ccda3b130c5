from datetime import timedelta
from typing import Annotated

from pydantic import Field

MAX_DURATION_S = 86_400
MAX_DISTANCE_M = 300_000
MAX_POINT_COUNT = 100_000
MAX_MEAN_SPEED_MS = 20
MAX_START_AHEAD = timedelta(days=1)
MAX_SECTION_COUNT = 10_000
MAX_COMPANION_COUNT = 30
MAX_PROGRAM_RUN_COUNT = 100

# Whole seconds from the start of a ride, pauses excluded.
RidingTime = Annotated[int, Field(ge=0, le=MAX_DURATION_S)]
# Metres per second. The bound is loose, so that one noisy reading cannot reject a ride.
Speed = Annotated[float, Field(ge=0, le=1000)]
