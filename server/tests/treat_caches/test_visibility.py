import re
from datetime import timedelta

from tests.api_client import get_error, list_item_values
from tests.factories.blocks import block_user
from tests.factories.follows import follow_user
from tests.factories.records import NOW, mark_deleted
from tests.factories.treat_caches import (
    TRUE_POINT,
    build_cache_body,
    build_cache_record,
    create_cache,
    post_find,
)


async def test_owner_receives_the_true_point(client, treat_cache):
    assert list_item_values(await client.get("/caches"), "point") == [TRUE_POINT]


async def test_follower_receives_the_same_circle_without_the_point(follower_client, treat_cache):
    response = await follower_client.get("/caches")

    assert response.json()["items"] == [treat_cache | {"point": None}]


async def test_no_response_to_a_non_owner_holds_the_true_point(follower_client, treat_cache):
    path = f"/caches/{treat_cache['id']}"

    responses = [
        await follower_client.get("/caches"),
        await follower_client.post(
            "/caches", json=build_cache_body(id=treat_cache["id"], lat=1, lng=1)
        ),
        await follower_client.patch(path, json={"hint": "Ny"}),
        await follower_client.delete(path),
        await post_find(follower_client, treat_cache, distance_m=400),
        await post_find(follower_client, treat_cache),
        await follower_client.get(f"{path}/finds"),
    ]

    assert [response.status_code for response in responses] == [200, 409, 403, 403, 422, 201, 200]
    combined_text = "".join(response.text for response in responses)
    assert re.findall(r"59\.934567\b|17\.412345\b", combined_text) == []


async def test_circle_is_unchanged_by_a_retry_an_edit_and_a_find(
    client, follower_client, treat_cache
):
    await create_cache(client, id=treat_cache["id"], radiusM=500)
    await client.patch(f"/caches/{treat_cache['id']}", json={"hint": "Ny"})
    await post_find(follower_client, treat_cache)

    response = await follower_client.get("/caches")

    assert list_item_values(response, "center") == [treat_cache["center"]]


async def test_rider_followed_by_the_owner_sees_no_cache(
    db_session, user, other_user, other_client, treat_cache
):
    await follow_user(db_session, follower=user, user=other_user)

    assert list_item_values(await other_client.get("/caches"), "id") == []


async def test_finders_return_404_for_a_non_follower(other_client, treat_cache):
    response = await other_client.get(f"/caches/{treat_cache['id']}/finds")

    assert get_error(response) == (404, "not_found")


async def test_block_hides_the_cache(db_session, user, other_user, follower_client, treat_cache):
    await block_user(db_session, blocker=user, blocked=other_user)

    assert list_item_values(await follower_client.get("/caches"), "id") == []


async def test_cache_of_a_deleted_account_is_hidden(db_session, user, follower_client, treat_cache):
    await mark_deleted(db_session, user)

    assert list_item_values(await follower_client.get("/caches"), "id") == []


async def test_capped_list_keeps_own_caches(db_session, user, other_user, follower_client):
    own_cache = await create_cache(follower_client)
    created_at = NOW + timedelta(minutes=1)
    db_session.add_all(build_cache_record(owner=user, created_at=created_at) for _ in range(500))
    await db_session.commit()

    cache_ids = list_item_values(await follower_client.get("/caches"), "id")

    assert (len(cache_ids), cache_ids[0]) == (500, own_cache["id"])
