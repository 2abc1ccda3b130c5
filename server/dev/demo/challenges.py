from calendar import monthrange
from dataclasses import replace
from datetime import date, timedelta
from uuid import uuid4

from dev.demo.community import Community
from dev.demo.riders import DEMO_TIME_ZONE
from hovtakt.challenges.schemas import ChallengeInput
from hovtakt.challenges.service import join_challenge, save_challenge
from hovtakt.context import Context
from hovtakt.dates import get_local_date
from hovtakt.sessions.schemas import SessionUpdate
from hovtakt.sessions.service import update_session

MONTH_NAMES = [
    *("Januari", "Februari", "Mars", "April", "Maj", "Juni"),
    *("Juli", "Augusti", "September", "Oktober", "November", "December"),
]


async def seed_challenges(context: Context, community: Community) -> None:
    today = get_local_date(context.now, DEMO_TIME_ZONE)
    last_month = today.replace(day=1) - timedelta(days=1)
    club_challenge = ChallengeInput(
        title="Stallkampen",
        description="Åsgården mot Ekbacken. Stallet med flest kilometer bjuds på tårta.",
        start_date=today + timedelta(days=12),
        end_date=today + timedelta(days=40),
        club_ids=[community.stables[key].id for key in ["asgarden", "ekbacken"]],
    )
    open_challenge = ChallengeInput(
        title="Ringvägen runt",
        description="Tillsammans rider vi lika långt som ett varv runt Island.",
        start_date=today - timedelta(days=45),
        end_date=today + timedelta(days=75),
        goal_km=1300,
    )
    # Early enough for last month's challenge to be open.
    earlier_context = replace(context, now=context.now - timedelta(days=70))
    for body, rider_keys in [
        (_build_month_challenge(today), list(community.riders)),
        (_build_month_challenge(last_month), list(community.riders)),
        (club_challenge, ["sara", "karin", "elin", "maja", "oskar"]),
        (open_challenge, ["thordis", "johan", "sara", "karin"]),
    ]:
        challenge_id = uuid4()
        riders = [community.riders[key] for key in rider_keys]
        await save_challenge(earlier_context, user=riders[0], challenge_id=challenge_id, body=body)
        for rider in riders:
            await join_challenge(earlier_context, user=rider, challenge_id=challenge_id)

    await update_session(
        context,
        user=community.riders["sara"],
        session_id=community.sessions["sara"][-1].id,
        body=SessionUpdate(companion_ids=[community.riders["elin"].id]),
    )


def _build_month_challenge(day: date) -> ChallengeInput:
    _, day_count = monthrange(day.year, day.month)
    return ChallengeInput(
        title=f"{MONTH_NAMES[day.month - 1]}milen",
        description="Hur många mil får vi ihop på en månad? Varje skrittrunda räknas.",
        start_date=day.replace(day=1),
        end_date=day.replace(day=day_count),
        goal_km=300,
    )
