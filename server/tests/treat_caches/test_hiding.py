import pytest

from tests.api_client import get_error, list_item_values
from tests.factories.treat_caches import build_cache_body, build_cache_record, create_cache


async def test_radius_defaults_to_150_m(treat_cache):
    assert treat_cache["radiusM"] == 150


async def test_hint_is_trimmed(client):
    assert (await create_cache(client, hint="  Vid bron "))["hint"] == "Vid bron"


async def test_repeated_post_returns_the_stored_cache(client, treat_cache):
    assert await create_cache(client, id=treat_cache["id"], hint="Annan") == treat_cache


@pytest.mark.parametrize(
    ("field", "value"),
    [("lat", 90.1), ("lng", -180.1), ("radiusM", 49), ("radiusM", 501), ("hint", "x" * 201)],
)
async def test_value_out_of_range_returns_422(client, field, value):
    response = await client.post("/caches", json=build_cache_body(**{field: value}))

    assert (response.status_code, list(response.json()["details"]["fields"])) == (422, [field])


async def test_cache_past_the_owner_limit_returns_422(db_session, user, client):
    db_session.add_all(build_cache_record(owner=user) for _ in range(100))
    await db_session.commit()

    response = await client.post("/caches", json=build_cache_body())

    assert get_error(response) == (422, "treat_cache_limit")


async def test_owner_edits_the_hint(client, treat_cache):
    await client.patch(f"/caches/{treat_cache['id']}", json={"hint": "Bakom stenen"})

    assert list_item_values(await client.get("/caches"), "hint") == ["Bakom stenen"]


async def test_radius_cannot_be_edited(client, treat_cache):
    response = await client.patch(f"/caches/{treat_cache['id']}", json={"hint": "", "radiusM": 50})

    assert get_error(response) == (422, "validation_failed")


async def test_deleted_cache_leaves_the_list(client, treat_cache):
    await client.delete(f"/caches/{treat_cache['id']}")

    assert list_item_values(await client.get("/caches"), "id") == []


async def test_repeated_delete_succeeds(client, treat_cache):
    await client.delete(f"/caches/{treat_cache['id']}")

    assert (await client.delete(f"/caches/{treat_cache['id']}")).status_code == 204


async def test_post_that_arrives_after_the_delete_returns_410(client):
    body = build_cache_body()
    await client.delete(f"/caches/{body['id']}")

    assert get_error(await client.post("/caches", json=body)) == (410, "treat_cache_deleted")


async def test_delete_by_a_non_follower_keeps_the_cache(client, other_client, treat_cache):
    await other_client.delete(f"/caches/{treat_cache['id']}")

    assert list_item_values(await client.get("/caches"), "id") == [treat_cache["id"]]
