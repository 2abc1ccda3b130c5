from hovtakt.challenges.models import Challenge
from hovtakt.challenges.rules import has_challenge_ended, is_admitted
from hovtakt.challenges.schemas import ChallengeDetail
from hovtakt.context import Context
from hovtakt.stables.serializers import serialize_stable_summary
from hovtakt.users.models import User
from hovtakt.users.serializers import serialize_user_summary


def serialize_challenge_detail(
    context: Context,
    viewer: User,
    challenge: Challenge,
    organizer: User | None,
    participant_count: int,
    is_joined: bool,
    own_distance_m: int,
) -> ChallengeDetail:
    has_ended = has_challenge_ended(challenge, user=viewer, now=context.now)
    return ChallengeDetail(
        id=challenge.id,
        title=challenge.title,
        description=challenge.description,
        start_date=challenge.start_date,
        end_date=challenge.end_date,
        goal_km=challenge.goal_km,
        clubs=[serialize_stable_summary(club) for club in challenge.clubs],
        organizer=serialize_user_summary(context, organizer) if organizer else None,
        participant_count=participant_count,
        is_organizer=challenge.organizer_id == viewer.id,
        is_joined=is_joined,
        can_join=not is_joined and not has_ended and is_admitted(challenge, user=viewer),
        own_distance_m=own_distance_m,
    )
