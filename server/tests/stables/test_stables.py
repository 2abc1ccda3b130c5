from uuid import uuid4

import pytest

from tests.api_client import get_error, list_item_values
from tests.factories.stables import create_stable, join_stable
from tests.factories.users import create_user


async def post_stable(client, name="Stall Åsen", region="Uppland"):
    return await client.post("/stables", json={"name": name, "region": region})


async def get_own_stable(client):
    return (await client.get("/me")).json()["stable"]


@pytest.mark.parametrize("query", ["asgarden", " ÅSGÅRD ", "uppland", "uppland åsg"])
async def test_search_matches_name_and_region(client, db_session, query):
    await create_stable(db_session, name="Åsgården", region="Uppland")
    await create_stable(db_session, name="Norrsken", region="Jämtland")

    response = await client.get("/stables", params={"q": query})

    assert list_item_values(response, "name") == ["Åsgården"]


async def test_created_stable_has_no_members(client):
    stable = (await post_stable(client)).json()

    assert (stable["name"], stable["region"], stable["memberCount"]) == ("Stall Åsen", "Uppland", 0)


async def test_creating_a_differently_typed_duplicate_returns_the_first(client, other_client):
    first_stable = (await post_stable(client)).json()

    response = await post_stable(other_client, name=" stall   asen", region="UPPLAND")

    assert response.json() == first_stable


async def test_same_name_in_another_region_is_another_stable(client):
    await post_stable(client, region="Uppland")

    await post_stable(client, region="Skåne")

    assert sorted(list_item_values(await client.get("/stables"), "region")) == ["Skåne", "Uppland"]


@pytest.mark.parametrize("field", ["name", "region"])
async def test_blank_field_is_refused(client, field):
    assert get_error(await post_stable(client, **{field: "  "})) == (422, "validation_failed")


async def test_stable_number_21_in_a_day_is_refused(client):
    for index in range(20):
        await post_stable(client, name=f"Stall {index}")

    assert get_error(await post_stable(client)) == (429, "rate_limited")


async def test_joining_replaces_the_current_stable(client, db_session, user):
    await join_stable(db_session, stable=await create_stable(db_session), users=[user])
    stable = await create_stable(db_session, name="Norrsken")

    await client.put("/me/stable", json={"stableId": str(stable.id)})

    assert (await get_own_stable(client))["name"] == "Norrsken"


async def test_null_leaves_the_stable(client, db_session, user):
    await join_stable(db_session, stable=await create_stable(db_session), users=[user])

    await client.put("/me/stable", json={"stableId": None})

    assert await get_own_stable(client) is None


async def test_joining_an_unknown_stable_returns_404(client):
    response = await client.put("/me/stable", json={"stableId": str(uuid4())})

    assert get_error(response) == (404, "not_found")


async def test_members_omit_a_user_without_a_name(client, db_session, other_user):
    stable = await create_stable(db_session)
    unnamed_user = await create_user(db_session, display_name=None)
    await join_stable(db_session, stable=stable, users=[other_user, unnamed_user])

    response = await client.get(f"/stables/{stable.id}/members")

    assert list_item_values(response, "displayName") == ["Sara Nyberg"]


async def test_each_stable_counts_its_own_members(client, db_session, user, other_user):
    await join_stable(db_session, stable=await create_stable(db_session), users=[user, other_user])
    await create_stable(db_session, name="Norrsken")

    assert list_item_values(await client.get("/stables"), "memberCount") == [2, 0]
