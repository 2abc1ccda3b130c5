import asyncio
from datetime import timedelta

import pytest

from tests.api_client import get_error, list_item_values
from tests.factories.blocks import block_user
from tests.factories.feed import list_notification_titles, save_comment, save_result
from tests.factories.follows import follow_horse
from tests.factories.horses import add_member, create_horse
from tests.factories.media import list_stored_photo_ids, upload_photo
from tests.factories.records import NOW
from tests.factories.sessions import save_session
from tests.factories.users import create_user


@pytest.fixture
async def shared_horse(db_session, horse, other_user):
    """Owned by `user`. `other_user` has been its co-owner for a day."""
    created_at = NOW - timedelta(days=1)
    await add_member(
        db_session, horse=horse, user=other_user, role="coowner", created_at=created_at
    )
    return horse


@pytest.fixture
async def newer_coowner_client(db_session, create_client, shared_horse):
    coowner = await create_user(db_session)
    await add_member(db_session, horse=shared_horse, user=coowner, role="coowner")
    return await create_client(coowner)


async def set_horse_photo(client, horse):
    photo = await upload_photo(client)
    (await client.patch(f"/horses/{horse.id}", json={"photoId": photo["id"]})).raise_for_status()


async def download_horse_photo(client, horse):
    return await client.get((await client.get(f"/horses/{horse.id}")).json()["photo"]["url"])


async def list_roles(client):
    return list_item_values(await client.get("/horses"), "role")


async def test_horse_passes_to_the_longest_standing_coowner(
    client, other_client, newer_coowner_client
):
    await client.delete("/me")

    assert await list_roles(other_client) == ["owner"]


async def test_horse_survives_concurrent_deletions(client, other_client, newer_coowner_client):
    await asyncio.gather(client.delete("/me"), other_client.delete("/me"))

    assert await list_roles(newer_coowner_client) == ["owner"]


async def test_successor_is_notified(client, other_client, run_erasure, shared_horse):
    await client.delete("/me")
    await run_erasure()

    assert await list_notification_titles(other_client) == ["Du står nu som ägare till Hrafna"]


async def test_inherited_horse_keeps_its_photo(client, other_client, run_erasure, shared_horse):
    await set_horse_photo(client, shared_horse)

    await client.delete("/me")
    await run_erasure()

    assert (await download_horse_photo(other_client, shared_horse)).status_code == 200


async def test_horse_keeps_the_photo_of_an_erased_coowner(
    client, other_client, run_erasure, shared_horse
):
    await set_horse_photo(other_client, shared_horse)

    await other_client.delete("/me")
    await run_erasure()

    assert (await download_horse_photo(client, shared_horse)).status_code == 200


async def test_fellow_rider_does_not_inherit(client, other_client, db_session, horse, other_user):
    await add_member(db_session, horse=horse, user=other_user, role="rider")

    await client.delete("/me")

    assert get_error(await other_client.get(f"/horses/{horse.id}")) == (404, "not_found")


async def test_session_on_an_erased_horse_stays(client, other_client, run_erasure, shared_horse):
    session = await save_session(other_client, shared_horse)

    await client.delete(f"/horses/{shared_horse.id}")
    await run_erasure()

    response = await other_client.get(f"/sessions/{session['id']}")
    assert response.json() == session | {"horse": None}


async def test_photo_of_a_deleted_horse_is_erased(client, settings, run_erasure, horse):
    await set_horse_photo(client, horse)

    await client.delete(f"/horses/{horse.id}")
    await run_erasure()

    assert list_stored_photo_ids(settings.media_directory) == []


async def test_preview_names_the_successor(client, shared_horse):
    [outcome] = (await client.get("/me/deletion-preview")).json()["horses"]

    assert outcome["successor"]["displayName"] == "Sara Nyberg"


async def test_preview_lists_only_owned_horses(other_client, db_session, shared_horse, other_user):
    await create_horse(db_session, owner=other_user, name="Glói")

    [outcome] = (await other_client.get("/me/deletion-preview")).json()["horses"]

    assert (outcome["horse"]["name"], outcome["successor"]) == ("Glói", None)


async def test_erasure_withdraws_the_notifications_about_the_horses_results(
    client, other_client, horse, run_erasure
):
    await save_comment(other_client, await save_result(client, horse))

    await client.delete(f"/horses/{horse.id}")
    await run_erasure()

    assert await list_notification_titles(client) == []


async def test_erasure_withdraws_the_notifications_about_the_horses_followers(
    client, other_client, horse, run_erasure
):
    await other_client.put(f"/horses/{horse.id}/follow")

    await client.delete(f"/horses/{horse.id}")
    await run_erasure()

    assert await list_notification_titles(client) == []


async def test_inheritance_ends_the_follow_of_a_rider_whom_the_successor_blocked(
    db_session, create_client, client, other_user, shared_horse
):
    follower = await create_user(db_session)
    await follow_horse(db_session, follower=follower, horse=shared_horse)
    await block_user(db_session, blocker=other_user, blocked=follower)

    await client.delete("/me")

    follower_client = await create_client(follower)
    assert (await follower_client.get("/me/follows")).json()["horseIds"] == []
