from datetime import UTC, datetime
from unittest.mock import ANY

from tests.factories.sessions import build_program_run, save_ride, save_session


async def get_weeks(client, horse, week_count):
    response = await client.get(
        f"/horses/{horse.id}/weekly-statistics", params={"weekCount": week_count}
    )
    return response.json()["weeks"]


async def test_week_totals_its_sessions(client, horse):
    await save_session(client, horse, durationS=2700, distanceM=6000)
    await save_session(client, horse, durationS=1200, distanceM=2500)

    assert await get_weeks(client, horse, 1) == [
        {
            "weekStart": "2027-01-11",
            "isoYear": 2027,
            "isoWeek": 2,
            "sessionCount": 2,
            "distanceM": 8500,
            "durationS": 3900,
            "classProgramCount": 0,
            "sessionIds": ANY,
        }
    ]


async def test_week_lists_the_ids_of_its_sessions(client, horse):
    training_session = await save_session(client, horse)

    weeks = await get_weeks(client, horse, 2)

    assert [week["sessionIds"] for week in weeks] == [[], [training_session["id"]]]


async def test_session_on_monday_0030_in_stockholm_counts_in_the_new_week(client, horse):
    await save_session(client, horse, startedAt="2027-01-10T23:30:00Z", localDate="2027-01-11")

    weeks = await get_weeks(client, horse, 2)

    assert [(week["isoWeek"], week["sessionCount"]) for week in weeks] == [(1, 0), (2, 1)]


async def test_current_week_follows_the_time_zone_of_the_viewer(create_client, clock, user, horse):
    clock.now = datetime(2027, 1, 17, 23, 30, tzinfo=UTC)

    [week] = await get_weeks(await create_client(user), horse, 1)

    assert week["weekStart"] == "2027-01-18"


async def test_week_53_spans_the_new_year(client, horse):
    await save_session(client, horse, startedAt="2026-12-28T09:00:00Z")
    await save_session(client, horse, startedAt="2027-01-03T09:00:00Z")

    weeks = await get_weeks(client, horse, 4)

    assert [(week["isoYear"], week["isoWeek"], week["sessionCount"]) for week in weeks] == [
        (2026, 52, 0),
        (2026, 53, 2),
        (2027, 1, 0),
        (2027, 2, 0),
    ]


async def test_only_completed_runs_count_as_class_programs(client, horse):
    runs = [build_program_run(), build_program_run(), build_program_run(isCompleted=False)]
    await save_ride(client, horse, classProgramId="T1", programRuns=runs)

    [week] = await get_weeks(client, horse, 1)

    assert week["classProgramCount"] == 2
