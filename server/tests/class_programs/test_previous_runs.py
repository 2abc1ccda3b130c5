import pytest
from sqlalchemy import delete

from hovtakt.horses.models import Horse
from tests.factories.horses import create_horse
from tests.factories.sessions import build_program_run, save_ride


async def save_program_ride(client, horse, *, day, runs=None, **overrides):
    return await save_ride(
        client,
        horse,
        startedAt=f"2027-01-{day:02}T09:00:00Z",
        programRuns=runs or [build_program_run()],
        **overrides,
    )


async def list_previous_runs(client, ride):
    response = await client.get(f"/sessions/{ride['id']}/previous-program-runs")
    return response.raise_for_status().json()


async def list_previous_dates(client, ride):
    return [previous["localDate"] for previous in await list_previous_runs(client, ride)]


@pytest.fixture
async def ride(client, horse):
    return await save_program_ride(client, horse, day=10, visibility="public")


async def test_returns_the_latest_earlier_run(client, horse, ride):
    for day in (7, 3, 12):
        await save_program_ride(client, horse, day=day)

    assert await list_previous_dates(client, ride) == ["2027-01-07"]


async def test_returns_the_last_completed_run_of_a_session(client, horse, ride):
    runs = [
        build_program_run(),
        build_program_run(cueMode="timetable"),
        build_program_run(isCompleted=False),
    ]
    await save_program_ride(client, horse, day=7, runs=runs)

    [previous] = await list_previous_runs(client, ride)

    assert previous["run"]["cueMode"] == "timetable"


async def test_returns_one_run_for_each_class(client, horse):
    runs = [build_program_run(), build_program_run(classProgramId="V1")]
    await save_program_ride(client, horse, day=3, runs=runs[:1])
    await save_program_ride(client, horse, day=5, runs=runs[1:])
    ride = await save_program_ride(client, horse, day=10, runs=runs)

    assert await list_previous_dates(client, ride) == ["2027-01-03", "2027-01-05"]


async def test_ignores_an_incomplete_run_beside_another_class(client, horse, ride):
    runs = [build_program_run(isCompleted=False), build_program_run(classProgramId="T3")]
    await save_program_ride(client, horse, day=7, runs=runs)

    assert await list_previous_dates(client, ride) == []


async def test_ignores_another_horse(client, db_session, user, ride):
    await save_program_ride(client, await create_horse(db_session, owner=user), day=7)

    assert await list_previous_dates(client, ride) == []


async def test_skips_a_session_hidden_from_the_viewer(client, other_client, horse, ride):
    await save_program_ride(client, horse, day=3, visibility="public")
    await save_program_ride(client, horse, day=7, visibility="private")

    assert await list_previous_dates(other_client, ride) == ["2027-01-03"]


async def test_returns_nothing_for_a_session_without_a_horse(client, db_session, horse, ride):
    await save_program_ride(client, horse, day=7)
    await db_session.execute(delete(Horse))
    await db_session.commit()

    assert await list_previous_dates(client, ride) == []


async def test_returns_404_for_a_hidden_session(client, other_client, horse):
    ride = await save_program_ride(client, horse, day=10, visibility="private")

    response = await other_client.get(f"/sessions/{ride['id']}/previous-program-runs")

    assert response.status_code == 404
