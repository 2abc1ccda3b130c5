import asyncio
from datetime import timedelta

import pytest

from hovtakt.live_shares.jobs import check_silent_shares
from tests.api_client import list_item_values
from tests.factories.live_shares import end_share

STANDSTILL_TITLE = "Elin Lindqvist har inte rört sig på 5 minuter"
SILENCE_TITLE = "Ingen position från Elin Lindqvist på 5 minuter"


@pytest.fixture
def run_job_after(clock, resources):
    async def advance_and_run(**duration):
        clock.now += timedelta(**duration)
        await check_silent_shares(resources)

    return advance_and_run


@pytest.mark.parametrize(
    ("standstill_s", "is_paused", "expected_titles"),
    [
        (299, False, []),
        (300, False, [STANDSTILL_TITLE]),
        (1199, True, []),
        (1200, True, ["Elin Lindqvist har inte rört sig på 20 minuter"]),
    ],
)
async def test_standstill_alerts_after_5_minutes_or_20_when_paused(
    get_pushed_titles, send_position, standstill_s, is_paused, expected_titles
):
    await send_position(standstillS=standstill_s, isPaused=is_paused)

    assert get_pushed_titles() == expected_titles


async def test_one_standstill_alerts_once(get_pushed_titles, send_position):
    await send_position(standstillS=300)
    await send_position(standstillS=900)

    assert get_pushed_titles() == [STANDSTILL_TITLE]


async def test_second_standstill_alerts_again(get_pushed_titles, send_position):
    await send_position(standstillS=300)
    await send_position(standstillS=0)
    await send_position(standstillS=300)

    expected_titles = [STANDSTILL_TITLE, "Elin Lindqvist rör sig igen", STANDSTILL_TITLE]
    assert get_pushed_titles() == expected_titles


async def test_pause_during_a_standstill_is_not_reported_as_movement(
    get_pushed_titles, send_position
):
    await send_position(standstillS=300)
    await send_position(standstillS=0, isPaused=True)

    assert get_pushed_titles() == [STANDSTILL_TITLE]


async def test_list_shows_a_standstill(other_client, send_position, viewer):
    await send_position(standstillS=300)

    assert list_item_values(await other_client.get("/live-shares"), "alert") == ["standstill"]


@pytest.mark.parametrize(
    ("silence_s", "is_paused", "expected_titles"),
    [
        (299, False, []),
        (300, False, [SILENCE_TITLE]),
        (1199, True, []),
        (1200, True, ["Ingen position från Elin Lindqvist på 20 minuter"]),
    ],
)
async def test_silence_alerts_after_5_minutes_or_20_when_paused(
    get_pushed_titles, run_job_after, send_position, silence_s, is_paused, expected_titles
):
    await send_position(isPaused=is_paused)

    await run_job_after(seconds=silence_s)

    assert get_pushed_titles() == expected_titles


async def test_share_that_never_gets_a_position_alerts(get_pushed_titles, run_job_after):
    await run_job_after(minutes=5)

    assert get_pushed_titles() == [SILENCE_TITLE]


async def test_concurrent_jobs_alert_once(clock, get_pushed_titles, resources):
    clock.now += timedelta(minutes=5)

    await asyncio.gather(check_silent_shares(resources), check_silent_shares(resources))

    assert get_pushed_titles() == [SILENCE_TITLE]


async def test_repeated_old_fix_counts_as_silence(get_pushed_titles, run_job_after, send_position):
    await send_position(ageMs=240_000)

    await run_job_after(minutes=1)

    assert get_pushed_titles() == [SILENCE_TITLE]


async def test_repeated_old_fix_does_not_end_the_silence(get_share, run_job_after, send_position):
    await run_job_after(minutes=5)

    await send_position(ageMs=300_000)

    assert (await get_share()).json()["alert"] == "silence"


async def test_new_fix_ends_the_silence(get_pushed_titles, run_job_after, send_position):
    await run_job_after(minutes=5)

    await send_position()

    assert get_pushed_titles()[-1] == "Positionen från Elin Lindqvist kommer fram igen"


async def test_standstill_reported_after_a_silence_is_the_only_new_notification(
    get_pushed_titles, run_job_after, send_position
):
    await run_job_after(minutes=5)

    await send_position(standstillS=300)

    assert get_pushed_titles() == [SILENCE_TITLE, STANDSTILL_TITLE]


async def test_ended_share_causes_no_silence_alert(client, get_pushed_titles, run_job_after):
    await end_share(client)

    await run_job_after(minutes=5)

    assert get_pushed_titles() == ["Elin Lindqvist har avslutat ritten"]
