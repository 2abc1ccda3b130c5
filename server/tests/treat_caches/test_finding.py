import math
from datetime import timedelta

import pytest
from sqlalchemy import select

from hovtakt.awards.models import Award
from tests.api_client import get_error, list_item_values
from tests.factories.blocks import block_user
from tests.factories.records import NOW
from tests.factories.treat_caches import post_find

BEARINGS_RAD = [index * math.tau / 8 for index in range(8)]


@pytest.mark.parametrize(("distance_m", "expected_status"), [(150, 201), (152, 422)])
async def test_find_is_checked_against_the_displayed_circle(
    follower_client, treat_cache, distance_m, expected_status
):
    responses = [
        await post_find(follower_client, treat_cache, distance_m=distance_m, bearing_rad=bearing)
        for bearing in BEARINGS_RAD
    ]

    assert {response.status_code for response in responses} == {expected_status}


async def test_find_by_the_owner_returns_403(client, treat_cache):
    assert get_error(await post_find(client, treat_cache)) == (403, "forbidden")


async def test_find_by_a_non_follower_returns_404(other_client, treat_cache):
    assert get_error(await post_find(other_client, treat_cache)) == (404, "not_found")


async def test_repeated_find_counts_once(follower_client, treat_cache):
    await post_find(follower_client, treat_cache)

    assert (await post_find(follower_client, treat_cache)).json()["finderCount"] == 1


@pytest.mark.parametrize(
    ("offset", "expected_found_at"),
    [
        (timedelta(minutes=4), "2027-01-14T12:04:00Z"),
        (timedelta(days=30), "2027-01-14T12:10:00Z"),
        (timedelta(days=-30), "2027-01-14T12:00:00Z"),
    ],
)
async def test_time_of_a_find_is_clamped_to_the_lifetime_of_the_cache(
    clock, follower_client, treat_cache, offset, expected_found_at
):
    clock.now += timedelta(minutes=10)

    response = await post_find(follower_client, treat_cache, found_at=NOW + offset)

    assert response.json()["foundAt"] == expected_found_at


async def test_owner_is_notified_once(gateways, user, follower_client, treat_cache):
    await post_find(follower_client, treat_cache)
    await post_find(follower_client, treat_cache)

    titles = [message.title for message in gateways.push.get_messages(user.id)]
    assert titles == ["Sara Nyberg hittade din godisgömma"]


async def test_delete_withdraws_the_notification(client, follower_client, treat_cache):
    await post_find(follower_client, treat_cache)

    await client.delete(f"/caches/{treat_cache['id']}")

    assert list_item_values(await client.get("/notifications"), "title") == []


async def test_finders_are_listed(client, follower_client, treat_cache):
    await post_find(follower_client, treat_cache)

    finders = list_item_values(await client.get(f"/caches/{treat_cache['id']}/finds"), "user")

    assert [finder["displayName"] for finder in finders] == ["Sara Nyberg"]


async def test_blocked_finder_is_neither_listed_nor_counted(
    db_session, user, other_user, client, follower_client, treat_cache
):
    await post_find(follower_client, treat_cache)

    await block_user(db_session, blocker=user, blocked=other_user)

    assert list_item_values(await client.get(f"/caches/{treat_cache['id']}/finds"), "user") == []
    assert list_item_values(await client.get("/caches"), "finderCount") == [0]


async def test_first_hide_and_first_find_grant_awards(
    db_session, user, other_user, follower_client, treat_cache
):
    await post_find(follower_client, treat_cache)

    rows = await db_session.execute(select(Award.user_id, Award.kind))
    assert dict(rows.all()) == {user.id: "hidden_caches_1", other_user.id: "found_caches_1"}
