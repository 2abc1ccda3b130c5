import pytest

from tests.factories.horses import create_horse
from tests.factories.sessions import save_ride, save_session


async def get_progress(client, horse, first_date="2027-01-11", last_date="2027-01-17"):
    return await client.get(
        f"/horses/{horse.id}/progress", params={"firstDate": first_date, "lastDate": last_date}
    )


async def list_days(client, horse, **dates):
    return (await get_progress(client, horse, **dates)).json()["days"]


async def test_day_has_the_figures_of_its_ride(client, horse):
    ride = await save_ride(client, horse)

    assert await list_days(client, horse) == [
        {
            "localDate": "2027-01-14",
            "sessionIds": [ride["id"]],
            "distanceM": 2000,
            "durationS": 700,
            "gaitDurationsS": {"walk": 200, "trot": 300, "tolt": 200},
            "toltDistanceM": 800,
        }
    ]


async def test_sessions_of_one_day_are_totalled(client, horse):
    await save_ride(client, horse)
    await save_session(client, horse)

    [day] = await list_days(client, horse)

    assert (day["distanceM"], day["durationS"]) == (8000, 3400)


async def test_range_includes_its_first_and_last_date(client, horse):
    for day in (13, 12, 11, 10):
        await save_session(client, horse, startedAt=f"2027-01-{day}T09:00:00Z")

    days = await list_days(client, horse, last_date="2027-01-12")

    assert [day["localDate"] for day in days] == ["2027-01-11", "2027-01-12"]


async def test_correction_moves_time_to_the_new_gait(client, horse):
    ride = await save_ride(client, horse)

    await client.patch(
        f"/sessions/{ride['id']}/sections", json={"sections": [{"idx": 1, "gait": "tolt"}]}
    )

    [day] = await list_days(client, horse)
    assert day["gaitDurationsS"] == {"walk": 200, "tolt": 500}


async def test_first_session_date_can_lie_before_the_range(client, horse):
    await save_session(client, horse, startedAt="2025-06-01T09:00:00Z")

    response = await get_progress(client, horse)

    assert response.json() == {"days": [], "firstSessionDate": "2025-06-01"}


async def test_hidden_sessions_are_not_counted(client, other_client, horse):
    await save_ride(client, horse, visibility="private")

    response = await get_progress(other_client, horse)

    assert response.json() == {"days": [], "firstSessionDate": None}


async def test_confirmed_tag_adds_only_its_distance(
    client, other_client, db_session, other_user, horse
):
    companion_horse = await create_horse(db_session, owner=other_user)
    ride = await save_ride(client, horse, companionIds=[str(other_user.id)])
    body = {"sessionId": ride["id"], "horseId": str(companion_horse.id)}
    await other_client.post("/companion-tags/confirm", json=body)

    [day] = await list_days(other_client, companion_horse)

    assert (day["distanceM"], day["durationS"], day["gaitDurationsS"]) == (2000, 0, {})


@pytest.mark.parametrize(
    ("last_date", "expected_status"),
    [("2023-12-31", 422), ("2024-12-31", 200), ("2025-01-01", 422)],
)
async def test_range_must_be_1_to_366_days(client, horse, last_date, expected_status):
    response = await get_progress(client, horse, "2024-01-01", last_date)

    assert response.status_code == expected_status
