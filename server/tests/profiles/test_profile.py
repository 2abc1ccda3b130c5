from datetime import UTC, datetime

import pytest

from tests.api_client import get_error
from tests.factories.follows import follow_horse, follow_user
from tests.factories.horses import add_member, create_horse
from tests.factories.records import mark_deleted
from tests.factories.sessions import save_ride, save_session


async def get_profile(client, rider):
    return (await client.get(f"/users/{rider.id}")).raise_for_status().json()


async def get_total_distance_m(client, rider):
    return (await get_profile(client, rider))["totals"]["allTime"]["distanceM"]


@pytest.fixture
async def mixed_sessions(client, horse):
    for visibility, distance_m in [("public", 1000), ("followers", 2000), ("private", 4000)]:
        await save_session(client, horse, visibility=visibility, distanceM=distance_m)


async def test_own_totals_count_every_session(client, user, mixed_sessions):
    assert await get_total_distance_m(client, user) == 7000


async def test_totals_for_a_follower_omit_private_sessions(
    other_client, db_session, user, other_user, mixed_sessions
):
    await follow_user(db_session, follower=other_user, user=user)

    assert await get_total_distance_m(other_client, user) == 3000


async def test_totals_for_a_stranger_count_only_public_sessions(other_client, user, mixed_sessions):
    assert await get_total_distance_m(other_client, user) == 1000


async def test_totals_add_gait_times_across_months(client, user, horse):
    await save_ride(client, horse)
    await save_ride(client, horse, startedAt="2026-12-01T09:00:00Z")

    assert (await get_profile(client, user))["totals"]["allTime"] == {
        "sessionCount": 2,
        "distanceM": 4000,
        "durationS": 1400,
        "gaits": [
            {"gait": "walk", "durationS": 400},
            {"gait": "trot", "durationS": 600},
            {"gait": "tolt", "durationS": 400},
        ],
    }


async def test_periods_start_on_the_first_local_day(create_client, clock, user, horse):
    # 00:30 on 1 February in Stockholm.
    clock.now = datetime(2027, 1, 31, 23, 30, tzinfo=UTC)
    client = await create_client(user)
    for local_date in ["2026-12-31", "2027-01-01", "2027-01-31"]:
        await save_session(client, horse, startedAt=f"{local_date}T09:00:00Z")
    await save_session(client, horse, startedAt="2027-02-01T00:05:00+01:00", durationS=600)

    totals = (await get_profile(client, user))["totals"]

    counts = {period: totals[period]["sessionCount"] for period in totals}
    assert counts == {"month": 1, "year": 3, "allTime": 4}


async def test_following_count_includes_horses(client, db_session, user, other_user, horse):
    await follow_user(db_session, follower=other_user, user=user)
    await follow_horse(db_session, follower=other_user, horse=horse)

    profile = await get_profile(client, other_user)

    assert (profile["followerCount"], profile["followingCount"]) == (0, 2)


async def test_profile_tells_whether_the_rider_follows_the_caller(
    client, other_client, db_session, user, other_user
):
    await follow_user(db_session, follower=other_user, user=user)

    assert (await get_profile(client, other_user))["isFollower"] is True
    assert (await get_profile(other_client, user))["isFollower"] is False


async def test_profile_lists_owned_and_shared_horses(client, db_session, other_user, horse):
    await add_member(db_session, horse=horse, user=other_user, role="rider")
    await create_horse(db_session, owner=other_user, name="Glói")

    profile = await get_profile(client, other_user)

    assert [item["name"] for item in profile["horses"]] == ["Glói", "Hrafna"]


async def test_profile_holds_no_email_address(other_client, user):
    assert "rider@example.com" not in str(await get_profile(other_client, user))


async def test_profile_of_a_deleted_user_returns_404(client, db_session, other_user):
    await mark_deleted(db_session, other_user)

    assert get_error(await client.get(f"/users/{other_user.id}")) == (404, "not_found")
