import cmath
import math
from dataclasses import replace
from datetime import datetime, time, timedelta
from itertools import accumulate
from random import Random
from typing import NamedTuple
from uuid import uuid4
from zoneinfo import ZoneInfo

from dev.demo.community import Community
from dev.demo.horses import HORSES
from dev.demo.riders import DEMO_TIME_ZONE
from dev.demo.stables import STABLES
from hovtakt.context import Context
from hovtakt.dates import get_local_date
from hovtakt.geometry import Coordinate, move_coordinate
from hovtakt.sessions.models import SessionSource, SessionType
from hovtakt.sessions.program_runs import ProgramPhase, ProgramRun
from hovtakt.sessions.schemas import SessionCreate
from hovtakt.sessions.sections import Gait, Section, Tempo
from hovtakt.sessions.service import create_session
from hovtakt.tracks.codec import encode_coordinates
from hovtakt.tracks.schemas import Track, TrackSegment
from hovtakt.visibility import Visibility

HALF_LAP_M = 125
LONG_SIDE_M = 70.4
TURN_RADIUS_M = (HALF_LAP_M - LONG_SIDE_M) / math.pi
FIX_INTERVAL_S = 2


class Leg(NamedTuple):
    """`phase_id` is a key of src/classPrograms/phases.js, or None outside the program."""

    phase_id: str | None
    gait: Gait
    tempo: Tempo
    distance_m: int
    speed_ms: float


WALK = Leg(None, Gait.WALK, Tempo.WORKING, 750, 1.5)
WARM_UP_TOLT = Leg(None, Gait.TOLT, Tempo.WORKING, 1750, 3.3)
SLOW_TOLT = Leg("slowTolt", Gait.TOLT, Tempo.SLOW, 250, 3.3)
FAST_TOLT = Leg("fastTolt", Gait.TOLT, Tempo.FAST, 250, 6.9)
PROGRAM_LEGS = {
    "T1": [
        SLOW_TOLT,
        WALK._replace(distance_m=125),
        Leg("speedChanges", Gait.TOLT, Tempo.FAST, 250, 4.6),
        FAST_TOLT,
    ],
    "V1": [
        SLOW_TOLT,
        Leg("trot", Gait.TROT, Tempo.SLOW, 250, 4.4),
        Leg("walk", Gait.WALK, Tempo.WORKING, 125, 1.6),
        Leg("canter", Gait.CANTER, Tempo.SLOW, 250, 5.6),
        FAST_TOLT,
    ],
}
# Days ago, class and notes, oldest first.
PROGRAM_RIDES = [
    (33, "V1", "Första hela fyrgången i år. Galoppfattningen kom sent."),
    (26, "T1", "Svårt att få ner tempot före kortsidorna."),
    (12, "T1", "Tydligare tempoväxlingar i dag, och hon höll takten i ökningen."),
    (3, "V1", "Jämn trav och bra längd i skritten. Nu känns programmet hemma."),
]


async def seed_program_rides(context: Context, community: Community) -> None:
    random = Random(4)
    today = get_local_date(context.now, DEMO_TIME_ZONE)
    for age_days, class_program_id, notes in PROGRAM_RIDES:
        local_date = today - timedelta(days=age_days)
        started_at = datetime.combine(local_date, time(13, 10), ZoneInfo(DEMO_TIME_ZONE))
        legs = [WALK, WARM_UP_TOLT, *PROGRAM_LEGS[class_program_id], WALK]
        sections = _simulate_sections(random, legs)
        body = SessionCreate(
            id=uuid4(),
            horse_id=community.horses["hrafna"].id,
            type=SessionType.RIDE,
            source=SessionSource.GPS,
            started_at=started_at,
            local_date=local_date,
            duration_s=sections[-1].end_s,
            distance_m=sum(leg.distance_m for leg in legs),
            visibility=Visibility.FOLLOWERS,
            notes=notes,
            sections=sections,
            track=_simulate_track(random, sections, started_at),
            class_program_id=class_program_id,
            program_runs=[_build_run(random, class_program_id, legs, sections)],
        )
        saved_context = replace(context, now=started_at + timedelta(seconds=body.duration_s))
        await create_session(saved_context, user=community.riders["elin"], body=body)


def _simulate_sections(random: Random, legs: list[Leg]) -> list[Section]:
    sections: list[Section] = []
    for index, leg in enumerate(legs):
        start_s = sections[-1].end_s if sections else 0
        speed_ms = round(leg.speed_ms * random.uniform(0.95, 1.05), 2)
        sections.append(
            Section(
                idx=index,
                start_s=start_s,
                end_s=start_s + round(leg.distance_m / speed_ms),
                gait=leg.gait,
                tempo=leg.tempo,
                avg_speed_ms=speed_ms,
                guessed_gait=leg.gait,
                user_corrected=False,
            )
        )
    return sections


def _build_run(
    random: Random, class_program_id: str, legs: list[Leg], sections: list[Section]
) -> ProgramRun:
    phases = [
        ProgramPhase(
            phase_id=leg.phase_id,
            start_s=section.start_s,
            end_s=section.end_s,
            avg_speed_ms=section.avg_speed_ms,
            speed_std_dev=_simulate_speed_std_dev(random, leg),
        )
        for leg, section in zip(legs, sections, strict=True)
        if leg.phase_id
    ]
    return ProgramRun(
        class_program_id=class_program_id, cue_mode="track", is_completed=True, phases=phases
    )


def _simulate_speed_std_dev(random: Random, leg: Leg) -> float:
    relative_std_dev = 0.28 if leg.phase_id == "speedChanges" else 0.1
    return round(leg.speed_ms * relative_std_dev * random.uniform(0.8, 1.2), 2)


def _simulate_track(random: Random, sections: list[Section], started_at: datetime) -> Track:
    speeds_ms = [
        section.avg_speed_ms * random.gauss(1, 0.04)
        for section in sections
        for _ in range(section.duration_s)
    ][::FIX_INTERVAL_S]
    distances_m = accumulate(speed_ms * FIX_INTERVAL_S for speed_ms in speeds_ms)
    coordinates = [_locate_on_oval(random, distance_m) for distance_m in distances_m]
    segment = TrackSegment(
        started_at=started_at,
        start_s=0,
        duration_s=sections[-1].end_s,
        polyline=encode_coordinates(coordinates),
        time_deltas_ms=[0] + [FIX_INTERVAL_S * 1000] * (len(speeds_ms) - 1),
        speeds_ms=speeds_ms,
        accuracies_m=[5] * len(speeds_ms),
    )
    return Track(segments=[segment])


def _locate_on_oval(random: Random, distance_m: float) -> Coordinate:
    half_lap_count, offset_m = divmod(distance_m, HALF_LAP_M)
    straight_m = min(offset_m, LONG_SIDE_M)
    turn_rad = math.pi / 2 + (offset_m - straight_m) / TURN_RADIUS_M
    position = LONG_SIDE_M / 2 - straight_m + cmath.rect(random.gauss(TURN_RADIUS_M, 0.4), turn_rad)
    radius_m, angle_rad = cmath.polar(position)
    return move_coordinate(
        STABLES[HORSES["hrafna"].stable_key].coordinate,
        distance_m=radius_m,
        bearing_rad=angle_rad + (half_lap_count + 0.4) * math.pi,
    )
