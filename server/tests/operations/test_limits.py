"""Validation errors cost about 1 kB each, so their number must not grow with the body."""

import pytest

from tests.factories.sessions import build_program_run, build_ride_body
from tests.factories.tracks import build_track

UNKNOWN_FIELDS = {f"field{index}": 0 for index in range(101)}


async def list_invalid_fields(client, body):
    return list((await client.post("/sessions", json=body)).json()["details"]["fields"])


async def test_object_with_over_100_fields_is_one_error(client):
    assert await list_invalid_fields(client, UNKNOWN_FIELDS) == ["body"]


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"sections": [UNKNOWN_FIELDS] * 2}, "sections.0"),
        ({"track": {"segments": [UNKNOWN_FIELDS] * 2}}, "track.segments.0"),
        ({"programRuns": [build_program_run(phases=[None])] * 2}, "programRuns.0.phases.0"),
    ],
)
async def test_list_validation_stops_at_the_first_error(client, horse, overrides, expected_field):
    body = build_ride_body(horse, **overrides)

    assert await list_invalid_fields(client, body) == [expected_field]


async def test_overlong_polyline_is_refused_before_it_is_decoded(client, horse):
    body = build_ride_body(horse, track=build_track(polyline="??" * 1000))

    assert await list_invalid_fields(client, body) == ["track.segments.0"]
