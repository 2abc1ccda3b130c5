import asyncio

import pytest

from tests.api_client import get_error, list_item_values
from tests.factories.feed import get_item, list_notification_titles, save_post
from tests.factories.follows import follow_horse, follow_user
from tests.factories.horses import add_member, create_horse
from tests.factories.records import mark_deleted
from tests.factories.stables import create_stable, join_stable
from tests.factories.users import create_user


@pytest.fixture(params=["caller_blocks", "caller_is_blocked"])
def create_block(request, client, other_client, user, other_user):
    """`await create_block()` separates `user` and `other_user`, once in each direction."""
    blocker_client, blocked_user = {
        "caller_blocks": (client, other_user),
        "caller_is_blocked": (other_client, user),
    }[request.param]

    async def send_block():
        (await blocker_client.put(f"/me/blocks/{blocked_user.id}")).raise_for_status()

    return send_block


@pytest.mark.parametrize(
    "suffix", ["", "/sessions", "/followers", "/followed-users", "/followed-horses"]
)
async def test_block_hides_the_profile(client, other_user, create_block, suffix):
    await create_block()

    assert get_error(await client.get(f"/users/{other_user.id}{suffix}")) == (404, "not_found")


async def test_block_ends_follows_of_the_rider_and_their_horses(
    client, db_session, user, other_user, create_block
):
    horse = await create_horse(db_session, owner=other_user)
    await follow_user(db_session, follower=user, user=other_user)
    await follow_horse(db_session, follower=user, horse=horse)

    await create_block()

    assert (await client.get("/me/follows")).json() == {"userIds": [], "horseIds": []}


async def test_block_prevents_a_new_follow(client, other_user, create_block):
    await create_block()

    assert get_error(await client.put(f"/users/{other_user.id}/follow")) == (404, "not_found")


async def test_concurrent_follow_does_not_outlive_a_block(client, other_user, create_block):
    await asyncio.gather(create_block(), client.put(f"/users/{other_user.id}/follow"))

    assert (await client.get("/me/follows")).json()["userIds"] == []


async def test_block_hides_a_stablemate(client, db_session, user, other_user, create_block):
    stable = await create_stable(db_session)
    await join_stable(db_session, stable=stable, users=[user, other_user])

    await create_block()

    response = await client.get(f"/stables/{stable.id}/members")
    assert list_item_values(response, "displayName") == ["Elin Lindqvist"]
    assert (await client.get(f"/stables/{stable.id}")).json()["memberCount"] == 1


async def test_block_hides_a_follower_of_a_third_rider(
    client, db_session, other_user, create_block
):
    rider = await create_user(db_session)
    await follow_user(db_session, follower=other_user, user=rider)

    await create_block()

    assert list_item_values(await client.get(f"/users/{rider.id}/followers"), "id") == []
    assert (await client.get(f"/users/{rider.id}")).json()["followerCount"] == 0


async def test_block_removes_a_horse_member_from_the_contacts(
    client, db_session, other_user, horse, create_block
):
    await add_member(db_session, horse=horse, user=other_user, role="rider")

    await create_block()

    assert list_item_values(await client.get("/users"), "id") == []


async def test_block_hides_the_owners_horse_from_search(
    client, db_session, other_user, create_block
):
    await create_horse(db_session, owner=other_user)

    await create_block()

    assert list_item_values(await client.get("/search/horses?q=hrafna"), "id") == []


async def test_block_hides_the_owners_name_on_a_shared_horse(
    client, db_session, user, other_user, create_block
):
    horse = await create_horse(db_session, owner=other_user)
    await add_member(db_session, horse=horse, user=user, role="rider")

    await create_block()

    assert list_item_values(await client.get("/search/horses?q=hrafna"), "ownerName") == [None]


async def test_block_hides_earlier_notifications(client, other_client, user, create_block):
    await other_client.put(f"/users/{user.id}/follow")

    await create_block()

    assert await list_notification_titles(client) == []


async def test_repeated_block_succeeds(client, other_user):
    await client.put(f"/me/blocks/{other_user.id}")

    assert (await client.put(f"/me/blocks/{other_user.id}")).status_code == 204


async def test_blocking_oneself_is_refused(client, user):
    assert get_error(await client.put(f"/me/blocks/{user.id}")) == (422, "validation_failed")


async def test_only_the_blocker_lists_the_block(client, other_client, other_user):
    await client.put(f"/me/blocks/{other_user.id}")

    assert list_item_values(await client.get("/me/blocks"), "displayName") == ["Sara Nyberg"]
    assert list_item_values(await other_client.get("/me/blocks"), "displayName") == []


async def test_block_list_omits_the_stable(client, db_session, other_user):
    await join_stable(db_session, stable=await create_stable(db_session), users=[other_user])
    await client.put(f"/me/blocks/{other_user.id}")

    assert list_item_values(await client.get("/me/blocks"), "stable") == [None]


async def test_block_list_omits_a_deleted_user(client, db_session, other_user):
    await client.put(f"/me/blocks/{other_user.id}")
    await mark_deleted(db_session, other_user)

    assert list_item_values(await client.get("/me/blocks"), "id") == []


async def test_unblocking_shows_the_profile_again(client, other_user):
    await client.put(f"/me/blocks/{other_user.id}")

    await client.delete(f"/me/blocks/{other_user.id}")

    assert (await client.get(f"/users/{other_user.id}")).status_code == 200


async def test_blocked_user_cannot_lift_the_block(client, other_client, user, other_user):
    await client.put(f"/me/blocks/{other_user.id}")

    await other_client.delete(f"/me/blocks/{user.id}")

    assert (await other_client.get(f"/users/{user.id}")).status_code == 404


async def test_block_removes_the_tags_of_the_rider_and_their_horse(
    db_session, create_client, other_client, user, horse
):
    item = await save_post(
        other_client, taggedUserIds=[str(user.id)], taggedHorseIds=[str(horse.id)]
    )
    third_client = await create_client(await create_user(db_session))

    await other_client.put(f"/me/blocks/{user.id}")

    post = (await get_item(third_client, item))["post"]
    assert (post["taggedUsers"], post["taggedHorses"]) == ([], [])
