from asyncio import gather

import pytest

from tests.api_client import get_error, list_item_values
from tests.factories.blocks import block_user
from tests.factories.follows import follow_user
from tests.factories.sessions import build_program_run, build_section, save_ride, save_session
from tests.factories.treat_caches import create_cache, post_find


async def get_awards(client, user):
    return (await client.get(f"/users/{user.id}/awards")).raise_for_status().json()


async def list_kinds(client, user):
    return sorted(award["kind"] for award in (await get_awards(client, user))["reached"])


async def list_feed_kinds(client):
    return sorted(list_item_values(await client.get("/feed"), "kind"))


@pytest.fixture
async def session(client, horse):
    return await save_session(client, horse)


@pytest.fixture
async def award_id(client, user, session):
    return (await get_awards(client, user))["reached"][0]["id"]


async def test_new_rider_has_no_awards(client, user):
    assert await list_kinds(client, user) == []


async def test_milestone_is_granted_once(client, user, horse, session):
    await save_session(client, horse)

    assert await list_kinds(client, user) == ["sessions_1"]


async def test_concurrent_sessions_reach_a_threshold_together(client, user, horse):
    await gather(*(save_session(client, horse, distanceM=25_000) for _ in range(2)))

    assert await list_kinds(client, user) == ["kilometres_50", "sessions_1"]


async def test_backdated_session_completes_a_streak(client, user, horse):
    for day in ["2026-12-21", "2027-01-10", "2027-01-11", "2027-01-03"]:
        await save_session(client, horse, startedAt=f"{day}T09:00:00Z")

    assert await list_kinds(client, user) == ["sessions_1", "weeks_4"]


async def test_completed_program_earns_an_award(client, user, horse):
    await save_ride(client, horse, classProgramId="T1", programRuns=[build_program_run()])

    assert await list_kinds(client, user) == ["programs_1", "sessions_1"]


async def test_hour_of_tolt_earns_an_award(client, user, horse):
    await save_ride(client, horse, durationS=3600, sections=[build_section(0, 0, 3600)])

    assert await list_kinds(client, user) == ["sessions_1", "tolt_hours_1"]


async def test_deleting_a_session_revokes_only_what_depended_on_it(client, user, horse, session):
    mistyped_session = await save_session(client, horse, distanceM=45_000)

    await client.delete(f"/sessions/{mistyped_session['id']}")

    assert await list_kinds(client, user) == ["sessions_1"]


async def test_found_treat_cache_earns_an_award(client, other_client, user, other_user, db_session):
    await follow_user(db_session, follower=user, user=other_user)

    await post_find(client, await create_cache(other_client))

    assert await list_kinds(client, user) == ["found_caches_1"]


async def test_deleting_a_session_keeps_the_award_of_a_removed_cache(client, user, session):
    cache = await create_cache(client)
    (await client.delete(f"/caches/{cache['id']}")).raise_for_status()

    await client.delete(f"/sessions/{session['id']}")

    assert await list_kinds(client, user) == ["hidden_caches_1"]


async def test_locked_milestone_has_progress(client, user, session):
    locked = (await get_awards(client, user))["locked"]

    assert {item["kind"]: item["progress"] for item in locked}["kilometres_50"] == 6000


async def test_new_award_is_uncelebrated(client, user, award_id):
    assert (await get_awards(client, user))["uncelebratedIds"] == [award_id]


async def test_celebration_is_recorded(client, user, award_id):
    await client.post("/awards/celebrated", json={"awardIds": [award_id]})

    assert (await get_awards(client, user))["uncelebratedIds"] == []


async def test_other_rider_sees_no_unshared_award_or_progress(other_client, user, award_id):
    assert await get_awards(other_client, user) == {
        "reached": [],
        "locked": [],
        "uncelebratedIds": [],
    }


async def test_other_rider_sees_a_shared_award(client, other_client, user, award_id):
    await client.put(f"/awards/{award_id}/share")

    assert await list_kinds(other_client, user) == ["sessions_1"]


@pytest.mark.parametrize(
    ("methods", "expected"),
    [([], ["session"]), (["PUT", "PUT"], ["award", "session"]), (["PUT", "DELETE"], ["session"])],
)
async def test_feed_holds_the_award_only_while_shared(client, award_id, methods, expected):
    for method in methods:
        (await client.request(method, f"/awards/{award_id}/share")).raise_for_status()

    assert await list_feed_kinds(client) == expected


async def test_revoked_award_leaves_the_feed(client, session, award_id):
    await client.put(f"/awards/{award_id}/share")

    await client.delete(f"/sessions/{session['id']}")

    assert await list_feed_kinds(client) == []


async def test_another_riders_award_cannot_be_shared(other_client, award_id):
    assert get_error(await other_client.put(f"/awards/{award_id}/share")) == (404, "not_found")


async def test_blocked_rider_cannot_list_awards(other_client, user, other_user, db_session):
    await block_user(db_session, blocker=user, blocked=other_user)

    assert get_error(await other_client.get(f"/users/{user.id}/awards")) == (404, "not_found")
