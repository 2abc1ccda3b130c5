import pytest

from hovtakt.horses.models import HorseRole
from tests.factories.horses import add_member, create_horse
from tests.factories.sessions import build_program_run, build_section, save_ride

CORRECTED_SECTIONS = [
    build_section(0, 0, 200, "walk", avgSpeedMs=1.5),
    build_section(1, 200, 700, "tolt", avgSpeedMs=6, guessedGait="canter", userCorrected=True),
]


def get_path(horse):
    return f"/horses/{horse.id}/gait-calibration"


async def save_corrected_ride(client, horse, **overrides):
    return await save_ride(client, horse, sections=CORRECTED_SECTIONS, **overrides)


async def list_ride_ids(client, horse):
    response = await client.get(get_path(horse))
    return [ride["sessionId"] for ride in response.json()["items"]]


async def test_corrected_ride_is_listed_with_all_its_sections(client, horse):
    await save_corrected_ride(client, horse)

    response = await client.get(get_path(horse))

    assert response.json()["items"][0]["sections"] == [
        {
            "gait": "walk",
            "guessedGait": "walk",
            "userCorrected": False,
            "avgSpeedMs": 1.5,
            "durationS": 200,
        },
        {
            "gait": "tolt",
            "guessedGait": "canter",
            "userCorrected": True,
            "avgSpeedMs": 6,
            "durationS": 500,
        },
    ]


@pytest.mark.parametrize(
    ("correction", "expected_count"),
    [({"gait": "trot"}, 1), ({"tempo": "fast"}, 0), ({"gait": "tolt"}, 0)],
)
async def test_ride_is_listed_only_after_a_change_of_gait(
    client, horse, correction, expected_count
):
    ride = await save_ride(client, horse)

    await client.patch(
        f"/sessions/{ride['id']}/sections", json={"sections": [{"idx": 2} | correction]}
    )

    assert len(await list_ride_ids(client, horse)) == expected_count


@pytest.mark.parametrize(
    "overrides",
    [{"isImported": True}, {"classProgramId": "T1"}, {"programRuns": [build_program_run()]}],
)
async def test_imports_and_class_programs_are_not_listed(client, horse, overrides):
    await save_corrected_ride(client, horse, **overrides)

    assert await list_ride_ids(client, horse) == []


async def test_only_the_ten_latest_rides_are_listed(client, horse):
    rides = [
        await save_corrected_ride(client, horse, startedAt=f"2027-01-{day:02}T09:00:00Z")
        for day in range(11, 0, -1)
    ]

    assert await list_ride_ids(client, horse) == [ride["id"] for ride in rides[:10]]


async def test_reset_keeps_only_rides_that_start_after_it(client, horse):
    await save_corrected_ride(client, horse, startedAt="2027-01-14T11:59:00Z")

    await client.delete(get_path(horse))
    later_ride = await save_corrected_ride(client, horse, startedAt="2027-01-14T12:01:00Z")

    assert await list_ride_ids(client, horse) == [later_ride["id"]]


async def test_reset_does_not_change_saved_rides(client, horse):
    ride = await save_corrected_ride(client, horse)

    await client.delete(get_path(horse))

    assert (await client.get(f"/sessions/{ride['id']}")).json()["sections"] == CORRECTED_SECTIONS


async def test_reset_does_not_affect_another_horse(client, db_session, user, horse):
    ride = await save_corrected_ride(client, horse)

    await client.delete(get_path(await create_horse(db_session, owner=user)))

    assert await list_ride_ids(client, horse) == [ride["id"]]


async def test_fellow_rider_gets_the_private_rides_of_the_owner(
    client, other_client, db_session, other_user, horse
):
    await add_member(db_session, horse=horse, user=other_user, role=HorseRole.RIDER)
    ride = await save_corrected_ride(client, horse, visibility="private")

    assert await list_ride_ids(other_client, horse) == [ride["id"]]


async def test_list_returns_403_for_non_member(other_client, horse):
    assert (await other_client.get(get_path(horse))).status_code == 403


@pytest.mark.parametrize(
    ("role", "expected_status"), [(HorseRole.COOWNER, 204), (HorseRole.RIDER, 403)]
)
async def test_reset_requires_the_edit_permission(
    other_client, db_session, other_user, horse, role, expected_status
):
    await add_member(db_session, horse=horse, user=other_user, role=role)

    assert (await other_client.delete(get_path(horse))).status_code == expected_status
