import cmath
import math
from bisect import bisect_left
from dataclasses import dataclass
from datetime import datetime
from itertools import accumulate, pairwise
from random import Random

from hovtakt.geometry import Coordinate, move_coordinate
from hovtakt.sessions.sections import Gait, Section, Tempo
from hovtakt.tracks.codec import encode_coordinates
from hovtakt.tracks.schemas import Track, TrackSegment

LOOP_VERTEX_COUNT = 240

# Slow, working and fast speed, each inside the recorder's default band for that tempo.
SPEEDS_MS = {
    Gait.WALK: (1.25, 1.5, 1.75),
    Gait.TOLT: (2.6, 3.3, 4.1),
    Gait.TROT: (2.6, 3.2, 3.9),
    Gait.CANTER: (5.1, 6.0, 7.0),
    Gait.PACE: (8.7, 9.6, 10.8),
}
DURATION_RANGES_S = {
    Gait.WALK: (150, 380),
    Gait.TOLT: (240, 560),
    Gait.TROT: (140, 300),
    Gait.CANTER: (50, 130),
    Gait.PACE: (12, 20),
}
GAIT_SEQUENCES = [
    [Gait.TOLT],
    [Gait.TOLT, Gait.CANTER],
    [Gait.TROT, Gait.TOLT],
    [Gait.TROT, Gait.CANTER, Gait.TOLT],
]
PACE_SEQUENCE = [Gait.TOLT, Gait.CANTER, Gait.PACE]


@dataclass(frozen=True, kw_only=True)
class SimulatedRide:
    duration_s: int
    distance_m: int
    sections: list[Section]
    track: Track


def simulate_ride(
    random: Random,
    *,
    origin: Coordinate,
    started_at: datetime,
    min_duration_s: int,
    fix_interval_s: int,
    has_pace: bool = False,
) -> SimulatedRide:
    """Simulate a winding loop from `origin` that starts and ends in walk."""
    sections = _simulate_sections(random, min_duration_s, has_pace)
    speed_per_second = [
        section.avg_speed_ms for section in sections for _ in range(section.duration_s)
    ]
    speeds_ms = [speed * random.gauss(1, 0.04) for speed in speed_per_second[::fix_interval_s]]
    distances_m = list(accumulate(speed_ms * fix_interval_s for speed_ms in speeds_ms))
    segment = TrackSegment(
        started_at=started_at,
        start_s=0,
        duration_s=sections[-1].end_s,
        polyline=encode_coordinates(_trace_loop(random, origin, distances_m)),
        time_deltas_ms=[0] + [fix_interval_s * 1000] * (len(speeds_ms) - 1),
        speeds_ms=speeds_ms,
        accuracies_m=random.choices([4, 5, 6, 8], k=len(speeds_ms)),
    )
    return SimulatedRide(
        duration_s=sections[-1].end_s,
        distance_m=round(distances_m[-1]),
        sections=sections,
        track=Track(segments=[segment]),
    )


def _simulate_sections(random: Random, min_duration_s: int, has_pace: bool) -> list[Section]:
    sequences = [*GAIT_SEQUENCES, PACE_SEQUENCE] if has_pace else GAIT_SEQUENCES
    sections = [_simulate_section(random, Gait.WALK, index=0, start_s=0)]
    while sections[-1].end_s < min_duration_s:
        for gait in [*random.choice(sequences), Gait.WALK]:
            start_s = sections[-1].end_s
            sections.append(_simulate_section(random, gait, index=len(sections), start_s=start_s))
    return sections


def _simulate_section(random: Random, gait: Gait, *, index: int, start_s: int) -> Section:
    tempo, speed_ms = random.choice(list(zip(Tempo, SPEEDS_MS[gait], strict=True)))
    return Section(
        idx=index,
        start_s=start_s,
        end_s=start_s + random.randint(*DURATION_RANGES_S[gait]),
        gait=gait,
        tempo=tempo,
        avg_speed_ms=round(speed_ms + random.uniform(-0.07, 0.07), 2),
        guessed_gait=Gait.TOLT if gait is Gait.TROT else gait,
        user_corrected=gait is Gait.TROT,
    )


def _trace_loop(random: Random, origin: Coordinate, distances_m: list[float]) -> list[Coordinate]:
    """Return the position at each distance along a loop as long as the last distance."""
    vertices = _generate_loop_vertices(random)
    lengths = list(accumulate((abs(end - start) for start, end in pairwise(vertices)), initial=0.0))
    metres_per_unit = distances_m[-1] / lengths[-1]
    coordinates = []
    for distance_m in distances_m:
        length = min(distance_m / metres_per_unit, lengths[-1])
        index = bisect_left(lengths, length)
        fraction = (length - lengths[index - 1]) / (lengths[index] - lengths[index - 1])
        position = vertices[index - 1] + (vertices[index] - vertices[index - 1]) * fraction
        radius_m, bearing_rad = cmath.polar((position - vertices[0]) * metres_per_unit)
        coordinates.append(move_coordinate(origin, distance_m=radius_m, bearing_rad=bearing_rad))
    return coordinates


def _generate_loop_vertices(random: Random) -> list[complex]:
    """Return a closed curve in the complex plane: a unit circle distorted by random harmonics."""
    harmonics = [
        (frequency, random.uniform(0.2, 0.55) / frequency, random.uniform(0, math.tau))
        for frequency in (2, 3, 5, 8, 13)
    ]
    start_angle = random.uniform(0, math.tau)
    vertices = []
    for index in range(LOOP_VERTEX_COUNT + 1):
        angle = start_angle + math.tau * index / LOOP_VERTEX_COUNT
        distortion = sum(
            amplitude * math.sin(frequency * angle + phase)
            for frequency, amplitude, phase in harmonics
        )
        vertices.append(cmath.rect(1 + distortion, angle))
    return vertices
