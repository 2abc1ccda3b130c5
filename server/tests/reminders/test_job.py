import asyncio
from datetime import date, datetime

import pytest

from hovtakt.reminders.jobs import send_due_reminders
from hovtakt.reminders.service import send_daily_reminders
from tests.api_client import list_item_values
from tests.factories.horses import add_member, create_horse
from tests.factories.notifications import list_sent_bodies
from tests.factories.plans import post_tick, save_plan_item
from tests.factories.users import create_user
from tests.workers import run_workers

FRIDAY = 4
SUNDAY = 6
PLAN_BODY = "Töltpass, 40 min"
DELIVERY_TIMEOUT_S = 60


@pytest.fixture
def run_job(resources, clock):
    async def run_job_at(timestamp):
        clock.now = datetime.fromisoformat(timestamp)
        await send_due_reminders(resources)

    return run_job_at


async def wait_until_notified(client):
    async with asyncio.timeout(DELIVERY_TIMEOUT_S):
        while not list_item_values(await client.get("/notifications"), "id"):
            continue


@pytest.mark.parametrize(
    ("day", "local_date", "utc_offset"),
    [
        pytest.param(FRIDAY, "2027-01-15", "+01:00", id="standard time"),
        pytest.param(SUNDAY, "2027-03-28", "+02:00", id="daylight saving starts"),
        pytest.param(SUNDAY, "2027-10-31", "+01:00", id="daylight saving ends"),
    ],
)
async def test_reminder_is_sent_once_at_8_local_time(
    client, user, horse, gateways, run_job, day, local_date, utc_offset
):
    await save_plan_item(client, horse, day=day)
    sent_counts = []

    for local_time in ["07:59", "08:00", "08:01", "09:00"]:
        await run_job(f"{local_date}T{local_time}{utc_offset}")
        sent_counts.append(len(list_sent_bodies(gateways, user)))

    assert sent_counts == [0, 1, 1, 1]


async def test_concurrent_runs_send_a_reminder_once(client, user, horse, gateways, run_job):
    await save_plan_item(client, horse, day=FRIDAY)

    await asyncio.gather(*(run_job("2027-01-15T08:00+01:00") for _ in range(4)))

    assert list_sent_bodies(gateways, user) == [PLAN_BODY]


async def test_two_workers_restarted_across_8_send_a_reminder_once(client, horse, settings):
    await save_plan_item(client, horse, day=FRIDAY)

    with run_workers(settings, now=datetime.fromisoformat("2027-01-15T08:20+01:00")):
        await wait_until_notified(client)

    assert list_item_values(await client.get("/notifications"), "body") == [PLAN_BODY]


async def test_run_after_downtime_sends_todays_reminder(client, user, horse, gateways, run_job):
    await save_plan_item(client, horse, day=FRIDAY)
    await run_job("2027-01-15T07:55+01:00")

    await run_job("2027-01-15T10:30+01:00")

    assert list_sent_bodies(gateways, user) == [PLAN_BODY]


async def test_reminder_of_an_earlier_day_is_not_sent(client, user, horse, gateways, run_job):
    await save_plan_item(client, horse, day=FRIDAY)

    await run_job("2027-01-16T08:00+01:00")

    assert list_sent_bodies(gateways, user) == []


async def test_item_added_after_8_causes_no_reminder(create_client, user, horse, gateways, run_job):
    await run_job("2027-01-15T08:00+01:00")
    await save_plan_item(await create_client(user), horse, day=FRIDAY)

    await run_job("2027-01-15T08:01+01:00")

    assert list_sent_bodies(gateways, user) == []


async def test_account_created_after_8_gets_no_reminder_that_day(
    client, user, horse, gateways, run_job
):
    await save_plan_item(client, horse, day=3)

    await run_job("2027-01-14T13:01+01:00")

    assert list_sent_bodies(gateways, user) == []


async def test_ticked_item_causes_no_reminder(client, user, horse, gateways, run_job):
    await post_tick(client, await save_plan_item(client, horse, day=FRIDAY))

    await run_job("2027-01-15T08:00+01:00")

    assert list_sent_bodies(gateways, user) == []


async def test_each_member_is_reminded_in_their_own_time_zone(
    db_session, client, user, horse, gateways, run_job
):
    helsinki_user = await create_user(db_session, time_zone="Europe/Helsinki")
    await add_member(db_session, horse=horse, user=helsinki_user, role="rider")
    await save_plan_item(client, horse, day=FRIDAY)

    await run_job("2027-01-15T08:00+02:00")

    assert list_sent_bodies(gateways, helsinki_user) == [PLAN_BODY]
    assert list_sent_bodies(gateways, user) == []


async def test_shoeing_reminder_is_sent_three_days_before(db_session, user, gateways, run_job):
    await create_horse(
        db_session, owner=user, last_shoeing_date=date(2027, 1, 1), shoeing_interval_days=49
    )

    await run_job("2027-02-16T08:00+01:00")

    assert list_sent_bodies(gateways, user) == ["Hrafna ska skos om 3 dagar."]


async def test_run_that_passes_midnight_does_not_send_the_next_days_reminder(
    client, user, horse, resources, clock, gateways
):
    await save_plan_item(client, horse, day=FRIDAY)
    clock.now = datetime.fromisoformat("2027-01-15T00:00+01:00")

    async with resources.open_context() as context:
        await send_daily_reminders(context, user=user)

    assert list_sent_bodies(gateways, user) == []
