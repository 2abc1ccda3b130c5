from random import Random

import polyline
import pytest
from sqlalchemy import text

from dev.demo.simulated_rides import simulate_ride
from hovtakt.sessions.models import TrainingSession
from hovtakt.tracks.models import StoredTrack
from tests.factories.records import NOW
from tests.factories.sessions import build_section, save_ride
from tests.factories.tracks import (
    START_COORDINATE,
    build_coordinates,
    build_segment,
    build_track,
    decode_distances_m,
)


def build_noisy_hour():
    """Build an hour at 1 Hz with noise on every value, and a new section every 20 s."""
    random = Random(1)
    ride = simulate_ride(
        random, origin=START_COORDINATE, started_at=NOW, min_duration_s=3600, fix_interval_s=1
    )
    [simulated] = ride.track.segments
    coordinates = [
        (random.gauss(lat, 1e-5), random.gauss(lng, 2e-5))
        for lat, lng in polyline.decode(simulated.polyline, 6)[:3600]
    ]
    segment = build_segment(
        coordinates,
        durationS=3600,
        timeDeltasMs=[random.randint(970, 1030) for _ in coordinates],
        speedsMs=[abs(random.gauss(speed_ms, 0.3)) for speed_ms in simulated.speeds_ms[:3600]],
        accuraciesM=[random.uniform(3, 15) for _ in coordinates],
    )
    sections = [
        build_section(index, index * 20, index * 20 + 20, gait, avgSpeedMs=random.uniform(1, 4))
        for index, gait in enumerate(["walk", "tolt"] * 90)
    ]
    return {"durationS": 3600, "sections": sections, "track": {"segments": [segment]}}


async def measure_stored_bytes(db_session, model):
    sizes = (f"coalesce(pg_column_size({column.name}), 0)" for column in model.__table__.columns)
    return await db_session.scalar(text(f"SELECT {' + '.join(sizes)} FROM {model.__tablename__}"))


async def test_author_receives_the_track_as_saved(client, horse):
    segments = [
        build_segment(build_coordinates([0, 100, 200])),
        build_segment([], startS=90),
        build_segment(build_coordinates([900, 1000]), startS=90.5),
    ]
    ride = await save_ride(client, horse, track={"segments": segments})

    response = await client.get(f"/sessions/{ride['id']}/track")

    assert response.json() == {"segments": segments, "isTrimmed": False}


@pytest.mark.parametrize(("accepted", "expected"), [("gzip", "gzip"), ("identity", None)])
async def test_track_is_sent_in_an_accepted_encoding(client, horse, accepted, expected):
    ride = await save_ride(client, horse)

    response = await client.get(
        f"/sessions/{ride['id']}/track", headers={"Accept-Encoding": accepted}
    )

    assert response.headers.get("Content-Encoding") == expected
    assert response.json()["isTrimmed"] is False


@pytest.mark.parametrize("track", [None, {"segments": []}, build_track([])])
async def test_ride_without_points_has_no_route(client, horse, track):
    ride = await save_ride(client, horse, track=track)

    response = await client.get(f"/sessions/{ride['id']}/track")

    assert (ride["routePreview"], response.json()["segments"]) == (None, [])


async def test_preview_keeps_only_the_ends_of_a_line_at_constant_speed(client, horse):
    [line] = (await save_ride(client, horse))["routePreview"]

    assert (decode_distances_m(line), line["offsetsS"]) == ([0, 2000], [30, 630])


async def test_preview_keeps_a_change_of_speed(client, horse):
    ride = await save_ride(client, horse, track=build_track([0, 50, 100, 250, 400]))

    assert decode_distances_m(ride["routePreview"][0]) == [0, 100, 400]


async def test_hour_at_1_hz_is_stored_in_at_most_30_kb(client, db_session, horse):
    await save_ride(client, horse, **build_noisy_hour())

    session_bytes = await measure_stored_bytes(db_session, TrainingSession)
    track_bytes = await measure_stored_bytes(db_session, StoredTrack)

    assert session_bytes + track_bytes <= 30_000
