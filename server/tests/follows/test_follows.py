from datetime import timedelta
from uuid import uuid4

import pytest

from tests.api_client import get_error, list_item_values
from tests.factories.follows import follow_horse, follow_user
from tests.factories.horses import add_member, create_horse
from tests.factories.records import mark_deleted
from tests.factories.sessions import save_session
from tests.factories.users import create_user


async def get_follows(client):
    return (await client.get("/me/follows")).json()


async def test_following_a_rider_twice_stores_one_follow(client, other_user):
    await client.put(f"/users/{other_user.id}/follow")

    response = await client.put(f"/users/{other_user.id}/follow")

    assert response.status_code == 204
    assert await get_follows(client) == {"userIds": [str(other_user.id)], "horseIds": []}


async def test_following_a_horse_stores_the_follow(other_client, horse):
    await other_client.put(f"/horses/{horse.id}/follow")

    assert await get_follows(other_client) == {"userIds": [], "horseIds": [str(horse.id)]}


async def test_unfollowing_a_rider_keeps_the_follow_of_their_horse(other_client, user, horse):
    await other_client.put(f"/users/{user.id}/follow")
    await other_client.put(f"/horses/{horse.id}/follow")

    await other_client.delete(f"/users/{user.id}/follow")

    assert await get_follows(other_client) == {"userIds": [], "horseIds": [str(horse.id)]}


async def test_unfollowing_a_horse_ends_the_follow(other_client, horse):
    await other_client.put(f"/horses/{horse.id}/follow")

    await other_client.delete(f"/horses/{horse.id}/follow")

    assert (await get_follows(other_client))["horseIds"] == []


async def test_following_oneself_is_refused(client, user):
    assert get_error(await client.put(f"/users/{user.id}/follow")) == (422, "validation_failed")


@pytest.mark.parametrize("collection", ["users", "horses"])
async def test_following_an_unknown_target_returns_404(client, collection):
    assert get_error(await client.put(f"/{collection}/{uuid4()}/follow")) == (404, "not_found")


async def test_removed_follower_loses_access_through_rider_and_horse(
    client, other_client, db_session, user, other_user, horse
):
    await follow_user(db_session, follower=other_user, user=user)
    await follow_horse(db_session, follower=other_user, horse=horse)
    training_session = await save_session(client, horse, visibility="followers")

    await client.delete(f"/me/followers/{other_user.id}")

    assert (await other_client.get(f"/sessions/{training_session['id']}")).status_code == 404


async def test_removed_follower_keeps_following_another_owners_horse(
    client, other_client, db_session, user, other_user
):
    horse = await create_horse(db_session, owner=await create_user(db_session))
    await add_member(db_session, horse=horse, user=user, role="rider")
    await follow_horse(db_session, follower=other_user, horse=horse)

    await client.delete(f"/me/followers/{other_user.id}")

    assert (await get_follows(other_client))["horseIds"] == [str(horse.id)]


async def test_followers_are_paged_newest_first(client, other_client, db_session, clock, user):
    await follow_user(db_session, follower=await create_user(db_session), user=user)
    clock.now += timedelta(minutes=1)
    await other_client.put(f"/users/{user.id}/follow")
    path = f"/users/{user.id}/followers"

    first_page = await client.get(path, params={"limit": 1})
    second_page = await client.get(path, params={"cursor": first_page.json()["nextCursor"]})

    assert list_item_values(first_page, "displayName") == ["Sara Nyberg"]
    assert list_item_values(second_page, "displayName") == ["Karin Berg"]


async def test_follower_without_a_name_is_listed(client, db_session, user):
    follower = await create_user(db_session, display_name=None)
    await follow_user(db_session, follower=follower, user=user)

    response = await client.get(f"/users/{user.id}/followers")

    assert list_item_values(response, "id") == [str(follower.id)]


async def test_followed_riders_are_listed(other_client, db_session, user):
    await follow_user(db_session, follower=user, user=await create_user(db_session))

    response = await other_client.get(f"/users/{user.id}/followed-users")

    assert list_item_values(response, "displayName") == ["Karin Berg"]


async def test_followed_horses_omit_a_deleted_horse(client, db_session, user, other_user, horse):
    deleted_horse = await create_horse(db_session, owner=user, name="Glói")
    await follow_horse(db_session, follower=other_user, horse=horse)
    await follow_horse(db_session, follower=other_user, horse=deleted_horse)
    await mark_deleted(db_session, deleted_horse)

    response = await client.get(f"/users/{other_user.id}/followed-horses")

    assert list_item_values(response, "name") == ["Hrafna"]


async def test_followers_of_a_horse_are_listed(client, db_session, other_user, horse):
    await follow_horse(db_session, follower=other_user, horse=horse)

    response = await client.get(f"/horses/{horse.id}/followers")

    assert list_item_values(response, "displayName") == ["Sara Nyberg"]


async def test_horse_follower_count_omits_deleted_users(client, db_session, other_user, horse):
    await follow_horse(db_session, follower=await create_user(db_session), horse=horse)
    await follow_horse(db_session, follower=other_user, horse=horse)
    await mark_deleted(db_session, other_user)

    assert (await client.get(f"/horses/{horse.id}/follower-count")).json() == {"count": 1}
