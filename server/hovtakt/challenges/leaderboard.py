from collections import Counter
from collections.abc import Iterable
from typing import NamedTuple
from uuid import UUID

from hovtakt.challenges import queries
from hovtakt.challenges.schemas import ClubStanding, Leaderboard, RiderStanding
from hovtakt.challenges.service import require_visible_challenge
from hovtakt.context import Context
from hovtakt.stables.schemas import StableSummary
from hovtakt.stables.serializers import serialize_stable_summary
from hovtakt.users.models import User
from hovtakt.users.schemas import UserSummary
from hovtakt.users.serializers import serialize_user_summary

MAX_STANDING_COUNT = 100


class Standing(NamedTuple):
    id: UUID
    rank: int
    distance_m: int


def rank_distances(distances: Iterable[tuple[UUID, int]], *, own_id: UUID | None) -> list[Standing]:
    """Rank `distances`, given longest first. Keep the top and `own_id`. Ties share a rank."""
    standings = []
    ranks_by_distance: dict[int, int] = {}
    for position, (record_id, distance_m) in enumerate(distances, start=1):
        rank = ranks_by_distance.setdefault(distance_m, position)
        if position <= MAX_STANDING_COUNT or record_id == own_id:
            standings.append(Standing(record_id, rank, distance_m))
    return standings


async def get_leaderboard(context: Context, *, user: User, challenge_id: UUID) -> Leaderboard:
    """A rider hidden by a block has no row, but counts in the total and for their club."""
    challenge = await require_visible_challenge(context, user=user, challenge_id=challenge_id)
    rows = await queries.list_participant_distances(
        context.db_session, viewer_id=user.id, challenge=challenge
    )

    total_distance_m = 0
    rider_distances = []
    club_ids_by_rider = {}
    club_distances = Counter({club.id: 0 for club in challenge.clubs})
    for rider_id, club_id, distance_m, is_visible in rows:
        total_distance_m += distance_m
        if is_visible:
            rider_distances.append((rider_id, distance_m))
        if club_id:
            club_ids_by_rider[rider_id] = club_id
            club_distances[club_id] += distance_m

    return await _serialize_leaderboard(
        context,
        total_distance_m=total_distance_m,
        rider_standings=rank_distances(rider_distances, own_id=user.id),
        club_standings=rank_distances(
            club_distances.most_common(), own_id=club_ids_by_rider.get(user.id)
        ),
        club_ids_by_rider=club_ids_by_rider,
    )


async def _serialize_leaderboard(
    context: Context,
    *,
    total_distance_m: int,
    rider_standings: list[Standing],
    club_standings: list[Standing],
    club_ids_by_rider: dict[UUID, UUID],
) -> Leaderboard:
    riders = await _load_riders(context, [standing.id for standing in rider_standings])
    club_ids = {club_ids_by_rider[rider_id] for rider_id in riders if rider_id in club_ids_by_rider}
    clubs = await _load_clubs(context, club_ids | {standing.id for standing in club_standings})
    for rider in riders.values():
        club_id = club_ids_by_rider.get(rider.id)
        rider.stable = clubs[club_id] if club_id else None
    rider_counts = Counter(club_ids_by_rider.values())
    return Leaderboard(
        total_distance_m=total_distance_m,
        riders=[
            RiderStanding(rank=rank, distance_m=distance_m, rider=riders[rider_id])
            for rider_id, rank, distance_m in rider_standings
        ],
        clubs=[
            ClubStanding(
                rank=rank,
                distance_m=distance_m,
                club=clubs[club_id],
                rider_count=rider_counts[club_id],
            )
            for club_id, rank, distance_m in club_standings
        ],
    )


async def _load_riders(context: Context, rider_ids: list[UUID]) -> dict[UUID, UserSummary]:
    riders = await queries.list_riders(context.db_session, user_ids=rider_ids)
    return {rider.id: serialize_user_summary(context, rider) for rider in riders}


async def _load_clubs(context: Context, club_ids: set[UUID]) -> dict[UUID, StableSummary]:
    stables = await queries.list_stables(context.db_session, stable_ids=club_ids)
    return {stable.id: serialize_stable_summary(stable) for stable in stables}
