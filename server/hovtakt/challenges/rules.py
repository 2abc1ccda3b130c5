from datetime import datetime

from hovtakt.challenges.models import Challenge
from hovtakt.dates import get_local_date
from hovtakt.users.models import User


def has_challenge_ended(challenge: Challenge, *, user: User, now: datetime) -> bool:
    return challenge.end_date < get_local_date(now, user.time_zone)


def is_admitted(challenge: Challenge, *, user: User) -> bool:
    return not challenge.clubs or any(club.id == user.stable_id for club in challenge.clubs)
