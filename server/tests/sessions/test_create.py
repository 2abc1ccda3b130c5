import asyncio
import json
from uuid import uuid4

import pytest

from tests.api_client import get_error, list_item_values
from tests.factories.blocks import block_user
from tests.factories.horses import add_member, create_horse
from tests.factories.records import mark_deleted
from tests.factories.sessions import (
    build_program_run,
    build_ride_body,
    build_section,
    build_session_body,
    save_ride,
    save_session,
)
from tests.factories.tracks import build_segment, build_track

INVALID_OVERRIDES = {
    "zero duration": {"durationS": 0, "distanceM": 0, "sections": []},
    "duration above 24 h": {"durationS": 86_401, "sections": []},
    "distance above 300 km": {"durationS": 86_400, "distanceM": 300_001, "sections": []},
    "mean speed above 20 m/s": {"distanceM": 14_001},
    "start over a day ahead": {"startedAt": "2027-01-15T12:00:01Z"},
    "start in year 1": {"startedAt": "0001-01-01T00:00:00+14:00"},
    "start without offset": {"startedAt": "2027-01-14T09:00:00"},
    "local date far from start": {"localDate": "2027-01-12"},
    "notes too long": {"notes": "x" * 2001},
    "seven photos": {"photoIds": [str(uuid4()) for _ in range(7)]},
    "31 companions": {"companionIds": [str(uuid4()) for _ in range(31)]},
    "manual source with track": {"source": "manual"},
    "gap between sections": {"sections": [build_section(0, 0, 300), build_section(1, 301, 700)]},
    "sections end early": {"sections": [build_section(0, 0, 699)]},
    "wrong section index": {"sections": [build_section(1, 0, 700)]},
    "NaN speed": {"sections": [build_section(0, 0, 700, avgSpeedMs=float("nan"))]},
    "phase after the end": {"durationS": 600, "sections": [], "programRuns": [build_program_run()]},
    "truncated polyline": {"track": build_track(polyline="_p~iF~ps|")},
    "polyline shorter than lists": {"track": build_track(polyline="_p~iF~ps|U")},
    "unequal list lengths": {"track": build_track(speedsMs=[1])},
    "latitude above 90": {"track": {"segments": [build_segment([(91, 17)])]}},
    "over 100,000 points": {
        "track": build_track(
            polyline="??" * 100_001,
            timeDeltasMs=[1] * 100_001,
            speedsMs=[1] * 100_001,
            accuraciesM=[1] * 100_001,
        )
    },
}


@pytest.mark.parametrize(
    "field",
    ["startedAt", "localDate", "durationS", "distanceM", "notes", "sections", "programRuns"],
)
async def test_saved_field_is_returned_unchanged(client, horse, field):
    body = build_ride_body(horse, notes="Fin tölt\ni dag", programRuns=[build_program_run()])
    await client.post("/sessions", json=body)

    response = await client.get(f"/sessions/{body['id']}")

    assert response.json()[field] == body[field]


@pytest.mark.parametrize("case", INVALID_OVERRIDES)
async def test_create_refuses_an_invalid_body(client, horse, case):
    body = build_ride_body(horse, **INVALID_OVERRIDES[case])

    response = await client.post(
        "/sessions", content=json.dumps(body), headers={"Content-Type": "application/json"}
    )

    assert get_error(response) == (422, "validation_failed")


async def test_repeated_post_returns_the_stored_session(client, horse):
    ride = await save_ride(client, horse)

    assert await save_ride(client, horse, id=ride["id"], distanceM=9000) == ride


async def test_repeated_post_succeeds_after_the_horse_is_deleted(client, db_session, horse):
    body = build_session_body(horse)
    await client.post("/sessions", json=body)
    await mark_deleted(db_session, horse)

    assert (await client.post("/sessions", json=body)).status_code == 201


async def test_concurrent_posts_store_one_session(client, horse):
    body = build_ride_body(horse, photoIds=[str(uuid4())])

    responses = await asyncio.gather(*(client.post("/sessions", json=body) for _ in range(4)))

    assert [response.status_code for response in responses] == [201] * 4
    assert list_item_values(await client.get(f"/horses/{horse.id}/sessions"), "id") == [body["id"]]


async def test_create_refuses_the_session_id_of_another_rider(
    client, other_client, db_session, other_user, horse
):
    session = await save_session(client, horse)
    body = build_session_body(await create_horse(db_session, owner=other_user), id=session["id"])

    assert get_error(await other_client.post("/sessions", json=body)) == (409, "conflict")


async def test_fellow_rider_can_log_a_session(other_client, db_session, other_user, horse):
    await add_member(db_session, horse=horse, user=other_user, role="rider")

    response = await other_client.post("/sessions", json=build_session_body(horse))

    assert response.status_code == 201


async def test_create_returns_403_for_a_non_member(other_client, horse):
    response = await other_client.post("/sessions", json=build_session_body(horse))

    assert get_error(response) == (403, "forbidden")


async def test_create_returns_404_for_a_deleted_horse(client, db_session, horse):
    await mark_deleted(db_session, horse)

    response = await client.post("/sessions", json=build_session_body(horse))

    assert get_error(response) == (404, "not_found")


async def test_repeated_companion_is_tagged_once(client, other_user, horse):
    session = await save_session(client, horse, companionIds=[str(other_user.id)] * 2)

    assert [companion["displayName"] for companion in session["companions"]] == ["Sara Nyberg"]


async def test_create_skips_companions_that_cannot_be_tagged(
    client, db_session, user, other_user, horse
):
    await block_user(db_session, blocker=other_user, blocked=user)
    companion_ids = [str(other_user.id), str(user.id), str(uuid4())]

    session = await save_session(client, horse, companionIds=companion_ids)

    assert session["companions"] == []
