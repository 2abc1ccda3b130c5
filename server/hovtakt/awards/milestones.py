"""The milestone table. The app needs a title for each kind, and an icon for each metric."""

from dataclasses import dataclass
from enum import StrEnum

KILOMETRE_M = 1000
HOUR_S = 3600


class AwardMetric(StrEnum):
    SESSION_COUNT = "sessionCount"
    DISTANCE_M = "distanceM"
    TOLT_DURATION_S = "toltDurationS"
    CONSECUTIVE_WEEK_COUNT = "consecutiveWeekCount"
    PROGRAM_COUNT = "programCount"
    HIDDEN_CACHE_COUNT = "hiddenCacheCount"
    FOUND_CACHE_COUNT = "foundCacheCount"


TREAT_CACHE_METRICS = {AwardMetric.HIDDEN_CACHE_COUNT, AwardMetric.FOUND_CACHE_COUNT}


class AwardTier(StrEnum):
    BRONZE = "bronze"
    SILVER = "silver"
    GOLD = "gold"
    COBALT = "cobalt"


@dataclass(frozen=True)
class Milestone:
    metric: AwardMetric
    threshold: int
    tier: AwardTier


# Keyed by the `kind` stored in `awards`, so a key must not be renamed without a migration.
MILESTONES = {
    "sessions_1": Milestone(AwardMetric.SESSION_COUNT, 1, AwardTier.BRONZE),
    "sessions_25": Milestone(AwardMetric.SESSION_COUNT, 25, AwardTier.SILVER),
    "sessions_100": Milestone(AwardMetric.SESSION_COUNT, 100, AwardTier.GOLD),
    "sessions_500": Milestone(AwardMetric.SESSION_COUNT, 500, AwardTier.COBALT),
    "kilometres_50": Milestone(AwardMetric.DISTANCE_M, 50 * KILOMETRE_M, AwardTier.BRONZE),
    "kilometres_200": Milestone(AwardMetric.DISTANCE_M, 200 * KILOMETRE_M, AwardTier.SILVER),
    "kilometres_500": Milestone(AwardMetric.DISTANCE_M, 500 * KILOMETRE_M, AwardTier.GOLD),
    "kilometres_1500": Milestone(AwardMetric.DISTANCE_M, 1500 * KILOMETRE_M, AwardTier.COBALT),
    "tolt_hours_1": Milestone(AwardMetric.TOLT_DURATION_S, HOUR_S, AwardTier.BRONZE),
    "tolt_hours_10": Milestone(AwardMetric.TOLT_DURATION_S, 10 * HOUR_S, AwardTier.SILVER),
    "tolt_hours_50": Milestone(AwardMetric.TOLT_DURATION_S, 50 * HOUR_S, AwardTier.GOLD),
    "tolt_hours_100": Milestone(AwardMetric.TOLT_DURATION_S, 100 * HOUR_S, AwardTier.COBALT),
    "weeks_4": Milestone(AwardMetric.CONSECUTIVE_WEEK_COUNT, 4, AwardTier.BRONZE),
    "weeks_12": Milestone(AwardMetric.CONSECUTIVE_WEEK_COUNT, 12, AwardTier.SILVER),
    "weeks_26": Milestone(AwardMetric.CONSECUTIVE_WEEK_COUNT, 26, AwardTier.GOLD),
    "weeks_52": Milestone(AwardMetric.CONSECUTIVE_WEEK_COUNT, 52, AwardTier.COBALT),
    "programs_1": Milestone(AwardMetric.PROGRAM_COUNT, 1, AwardTier.BRONZE),
    "programs_10": Milestone(AwardMetric.PROGRAM_COUNT, 10, AwardTier.SILVER),
    "programs_25": Milestone(AwardMetric.PROGRAM_COUNT, 25, AwardTier.GOLD),
    "programs_100": Milestone(AwardMetric.PROGRAM_COUNT, 100, AwardTier.COBALT),
    "hidden_caches_1": Milestone(AwardMetric.HIDDEN_CACHE_COUNT, 1, AwardTier.BRONZE),
    "found_caches_1": Milestone(AwardMetric.FOUND_CACHE_COUNT, 1, AwardTier.BRONZE),
    "found_caches_10": Milestone(AwardMetric.FOUND_CACHE_COUNT, 10, AwardTier.GOLD),
}
