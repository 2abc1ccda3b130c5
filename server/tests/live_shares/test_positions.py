from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from hovtakt.live_shares.jobs import check_silent_shares
from hovtakt.live_shares.models import LiveShare
from tests.api_client import get_error
from tests.factories.live_shares import (
    build_received_position,
    handle_position_batch,
    put_share,
)


async def test_late_viewer_gets_the_last_position(get_share, send_position):
    await send_position(lat=59.1, t=1000)
    await send_position(lat=59.2, t=2000)

    assert (await get_share()).json()["position"]["lat"] == 59.2


async def test_position_age_includes_the_age_of_the_fix(clock, get_share, send_position):
    await send_position(ageMs=4000)
    clock.now += timedelta(seconds=60)

    share = (await get_share()).json()

    assert (share["position"]["ageMs"], share["silenceMs"]) == (64_000, 60_000)


async def test_position_of_a_viewer_does_not_replace_that_of_the_rider(
    get_share, resources, user, viewer
):
    await handle_position_batch(
        resources, build_received_position(user, lat=59.1), build_received_position(viewer, lat=10)
    )

    assert (await get_share()).json()["position"]["lat"] == 59.1


async def test_older_position_is_dropped(get_share, send_position):
    await send_position(lat=59.2, t=2000)
    await send_position(lat=59.1, t=1000)

    assert (await get_share()).json()["position"]["lat"] == 59.2


async def test_positions_resume_after_the_phone_clock_is_set_back(clock, get_share, send_position):
    await send_position(lat=59.1, t=3_600_000)
    clock.now += timedelta(seconds=10)
    await send_position(lat=59.2, t=10_000)

    assert (await get_share()).json()["position"]["lat"] == 59.2


async def test_last_position_stays_for_12_hours(clock, get_share, resources, send_position):
    await send_position(lat=59.1)
    clock.now += timedelta(hours=11, minutes=59)

    await check_silent_shares(resources)

    assert (await get_share()).json()["position"]["lat"] == 59.1


async def test_share_returns_404_after_12_silent_hours(clock, get_share):
    clock.now += timedelta(hours=12)

    assert get_error(await get_share()) == (404, "not_found")


async def test_job_erases_a_share_after_12_silent_hours(clock, db_session, resources, viewer):
    clock.now += timedelta(hours=12)

    await check_silent_shares(resources)

    assert await db_session.scalar(select(LiveShare)) is None


async def test_batch_of_20_rides_takes_four_statements(
    client, resources, sql_statements, user, viewer
):
    session_ids = [str(uuid4()) for _ in range(20)]
    for session_id in session_ids:
        await put_share(client, viewer, session_id=session_id)
    batch = [build_received_position(user, sessionId=session_id) for session_id in session_ids]
    sql_statements.clear()

    await handle_position_batch(resources, *batch)

    assert len(sql_statements) == 4
