from dataclasses import replace
from datetime import datetime, time, timedelta
from random import Random
from typing import Any, NamedTuple
from uuid import uuid4
from zoneinfo import ZoneInfo

from dev.demo.community import Community
from dev.demo.horses import HORSES, DemoHorse
from dev.demo.landscapes import upload_landscape
from dev.demo.notes import ARENA_NOTES, GROUNDWORK_NOTES, TRAIL_NOTES
from dev.demo.riders import DEMO_TIME_ZONE
from dev.demo.simulated_rides import simulate_ride
from dev.demo.stables import STABLES
from hovtakt.context import Context
from hovtakt.dates import get_local_date
from hovtakt.sessions.models import SessionSource, SessionType
from hovtakt.sessions.schemas import SessionCreate
from hovtakt.sessions.service import create_session
from hovtakt.visibility import Visibility

# Sparser than a phone's 1 Hz, to keep seeding short.
FIX_INTERVAL_S = 8
MAX_SESSION_DURATION = timedelta(hours=2)
VISIBILITY_WEIGHTS = {Visibility.FOLLOWERS: 6, Visibility.PUBLIC: 3, Visibility.PRIVATE: 1}


class Schedule(NamedTuple):
    rider_key: str
    horse_key: str
    start_hour: int
    interval_days: int
    session_count: int
    latest_photo_count: int = 0


class ScheduledSession(NamedTuple):
    started_at: datetime
    schedule: Schedule
    is_latest: bool


SCHEDULES = [
    Schedule(
        "elin", "hrafna", start_hour=8, interval_days=2, session_count=44, latest_photo_count=2
    ),
    Schedule("elin", "gloi", start_hour=17, interval_days=9, session_count=7),
    Schedule("maja", "hrafna", start_hour=16, interval_days=10, session_count=6),
    Schedule("maja", "stjarna", start_hour=10, interval_days=4, session_count=12),
    Schedule(
        "sara", "gloi", start_hour=11, interval_days=3, session_count=18, latest_photo_count=3
    ),
    Schedule(
        "johan", "vindur", start_hour=9, interval_days=3, session_count=14, latest_photo_count=1
    ),
    Schedule("karin", "freyja", start_hour=13, interval_days=4, session_count=9),
    Schedule("oskar", "mani", start_hour=15, interval_days=6, session_count=5),
    Schedule("thordis", "vindur", start_hour=14, interval_days=12, session_count=3),
]


async def seed_sessions(context: Context, community: Community) -> None:
    """Save the sessions through the service, oldest first, so that its listeners run."""
    random = Random(1)
    scheduled_sessions = [
        scheduled
        for schedule in SCHEDULES
        for scheduled in _expand_schedule(random, schedule, context.now)
    ]
    # Built before sorting, so that the time of day does not change what is drawn from `random`.
    bodies = [
        (scheduled.schedule.rider_key, await _build_body(context, community, random, scheduled))
        for scheduled in scheduled_sessions
    ]
    for rider_key, body in sorted(bodies, key=lambda entry: entry[1].started_at):
        saved_at = body.started_at + timedelta(seconds=body.duration_s)
        rider = community.riders[rider_key]
        await create_session(replace(context, now=saved_at), user=rider, body=body)
        community.sessions.setdefault(rider_key, []).append(body)


def _expand_schedule(random: Random, schedule: Schedule, now: datetime) -> list[ScheduledSession]:
    last_date = get_local_date(now, DEMO_TIME_ZONE) - timedelta(days=schedule.interval_days // 4)
    start = datetime.combine(last_date, time(schedule.start_hour), ZoneInfo(DEMO_TIME_ZONE))
    if start + MAX_SESSION_DURATION > now:
        start -= timedelta(days=1)
    sessions = []
    for index in range(schedule.session_count):
        started_at = start + timedelta(minutes=random.randrange(30))
        sessions.append(ScheduledSession(started_at, schedule, is_latest=index == 0))
        start -= timedelta(days=schedule.interval_days + random.choice([-1, 0, 0, 1, 2]))
    return sessions


async def _build_body(
    context: Context, community: Community, random: Random, scheduled: ScheduledSession
) -> SessionCreate:
    started_at, schedule, is_latest = scheduled
    rider = community.riders[schedule.rider_key]
    photo_count = schedule.latest_photo_count if is_latest else 0
    [visibility] = random.choices(list(VISIBILITY_WEIGHTS), list(VISIBILITY_WEIGHTS.values()))
    if is_latest or random.random() < 0.72:
        fields = _build_recorded_fields(random, HORSES[schedule.horse_key], started_at)
    else:
        fields = _build_manual_fields(random)
    return SessionCreate(
        id=uuid4(),
        horse_id=community.horses[schedule.horse_key].id,
        started_at=started_at,
        local_date=started_at.date(),
        visibility=Visibility.FOLLOWERS if is_latest else visibility,
        photo_ids=[await upload_landscape(context, rider, random) for _ in range(photo_count)],
        **fields,
    )


def _build_recorded_fields(
    random: Random, horse: DemoHorse, started_at: datetime
) -> dict[str, Any]:
    ride = simulate_ride(
        random,
        origin=STABLES[horse.stable_key].coordinate,
        started_at=started_at,
        min_duration_s=random.randint(28, 60) * 60,
        fix_interval_s=FIX_INTERVAL_S,
        has_pace=horse.has_pace,
    )
    return {
        "type": SessionType.RIDE,
        "source": SessionSource.GPS,
        "notes": random.choice(TRAIL_NOTES),
        **vars(ride),
    }


def _build_manual_fields(random: Random) -> dict[str, Any]:
    is_groundwork = random.random() < 0.6
    return {
        "type": SessionType.GROUNDWORK if is_groundwork else SessionType.RIDE,
        "source": SessionSource.MANUAL,
        "notes": random.choice(GROUNDWORK_NOTES if is_groundwork else ARENA_NOTES),
        "duration_s": random.choice([20, 30] if is_groundwork else [40, 45]) * 60,
        "distance_m": 0 if is_groundwork else random.choice([4000, 4500, 5000]),
    }
