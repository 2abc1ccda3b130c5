import asyncio

import pytest

from hovtakt.sessions.models import TrainingSession
from tests.api_client import get_error


async def correct_sections(client, ride_path, *corrections):
    return await client.patch(f"{ride_path}/sections", json={"sections": corrections})


async def test_correction_changes_only_the_gait_and_the_flag(client, ride, ride_path):
    first, second, third = ride["sections"]

    response = await correct_sections(client, ride_path, {"idx": 1, "gait": "tolt"})

    expected_second = second | {"gait": "tolt", "userCorrected": True}
    assert response.json()["sections"] == [first, expected_second, third]


async def test_one_request_corrects_several_sections(client, ride_path):
    response = await correct_sections(
        client, ride_path, {"idx": 0, "tempo": "slow"}, {"idx": 2, "tempo": "fast"}
    )

    tempos = [section["tempo"] for section in response.json()["sections"]]
    assert tempos == ["slow", "working", "fast"]


async def test_correction_merges_adjacent_gait_runs(client, ride_path):
    response = await correct_sections(client, ride_path, {"idx": 1, "gait": "tolt"})

    assert response.json()["gaitRuns"] == [
        {"gait": "walk", "endS": 200},
        {"gait": "tolt", "endS": 700},
    ]


async def test_correction_updates_the_totals_per_gait(client, db_session, ride, ride_path):
    await correct_sections(client, ride_path, {"idx": 1, "gait": "tolt"})

    stored_ride = await db_session.get(TrainingSession, ride["id"])

    assert (stored_ride.tolt_duration_s, stored_ride.tolt_distance_m) == (500, 1700)
    assert (stored_ride.trot_duration_s, stored_ride.trot_distance_m) == (0, 0)


async def test_concurrent_corrections_are_all_kept(client, ride_path):
    await asyncio.gather(
        *(correct_sections(client, ride_path, {"idx": index, "gait": "pace"}) for index in range(3))
    )

    assert (await client.get(ride_path)).json()["gaitRuns"] == [{"gait": "pace", "endS": 700}]


@pytest.mark.parametrize(
    "correction", [{"idx": 3, "gait": "tolt"}, {"idx": 1}, {"idx": 1, "gait": "tolt", "endS": 400}]
)
async def test_invalid_correction_is_refused(client, ride_path, correction):
    response = await correct_sections(client, ride_path, correction)

    assert get_error(response) == (422, "validation_failed")
