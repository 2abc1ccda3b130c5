import pytest

from tests.api_client import list_item_values
from tests.factories.blocks import block_user
from tests.factories.follows import follow_user
from tests.factories.horses import add_member
from tests.factories.records import NOW, mark_deleted
from tests.factories.stables import create_stable, join_stable
from tests.factories.users import create_user


async def search_names(client, query):
    return list_item_values(await client.get("/users", params={"q": query}), "displayName")


@pytest.mark.parametrize("query", ["thordis", "ÞÓRDÍS", " akesson  thor ", "A\u030akesson"])
async def test_search_ignores_case_accents_and_word_order(client, db_session, other_user, query):
    await create_user(db_session, display_name="Þórdís Åkesson")

    assert await search_names(client, query) == ["Þórdís Åkesson"]


@pytest.mark.parametrize("query", ["%", "_", "\\", "\N{FULLWIDTH PERCENT SIGN}"])
async def test_search_treats_wildcards_as_text(client, db_session, other_user, query):
    await create_user(db_session, display_name="100%_tölt\\")

    assert await search_names(client, query) == ["100%_tölt\\"]


async def test_search_omits_the_caller(client):
    assert await search_names(client, "elin") == []


@pytest.mark.parametrize("overrides", [{"deleted_at": NOW}, {"display_name": None}])
async def test_contacts_omit_deleted_and_unnamed_users(client, db_session, user, overrides):
    await follow_user(db_session, follower=await create_user(db_session, **overrides), user=user)

    assert await search_names(client, "") == []


async def test_block_hides_users_from_each_other(
    client, other_client, db_session, user, other_user
):
    await block_user(db_session, blocker=user, blocked=other_user)

    assert await search_names(client, "sara") == []
    assert await search_names(other_client, "elin") == []


async def test_search_returns_only_public_fields(client, db_session):
    stable = await create_stable(db_session)
    rider = await create_user(db_session, stable_id=stable.id)

    response = await client.get("/users", params={"q": "karin"})

    assert response.json()["items"] == [
        {
            "id": str(rider.id),
            "displayName": "Karin Berg",
            "photo": None,
            "stable": {"id": str(stable.id), "name": "Åsgården", "region": "Uppland"},
        }
    ]


async def test_search_continues_from_the_cursor(client, db_session):
    for name in ["Cia Ek", "Anna Ek", "Bo Ek"]:
        await create_user(db_session, display_name=name)
    cursor = (await client.get("/users", params={"q": "ek", "limit": 2})).json()["nextCursor"]

    response = await client.get("/users", params={"q": "ek", "cursor": cursor})

    assert list_item_values(response, "displayName") == ["Cia Ek"]


async def test_search_omits_a_deleted_user(client, db_session, other_user):
    await mark_deleted(db_session, other_user)

    assert await search_names(client, "sara") == []


@pytest.mark.parametrize("query", ["", "  "])
async def test_blank_query_omits_strangers(client, other_user, query):
    assert await search_names(client, query) == []


async def test_contacts_include_a_follower(client, db_session, user, other_user):
    await follow_user(db_session, follower=other_user, user=user)

    assert await search_names(client, "") == ["Sara Nyberg"]


async def test_contacts_include_a_followed_rider(client, db_session, user, other_user):
    await follow_user(db_session, follower=user, user=other_user)

    assert await search_names(client, "") == ["Sara Nyberg"]


async def test_contacts_include_a_stablemate(client, db_session, user, other_user):
    await join_stable(db_session, stable=await create_stable(db_session), users=[user, other_user])

    assert await search_names(client, "") == ["Sara Nyberg"]


async def test_contacts_include_a_member_of_an_own_horse(client, db_session, other_user, horse):
    await add_member(db_session, horse=horse, user=other_user, role="rider")

    assert await search_names(client, "") == ["Sara Nyberg"]


async def test_contacts_omit_a_member_of_a_deleted_horse(client, db_session, other_user, horse):
    await add_member(db_session, horse=horse, user=other_user, role="rider")
    await mark_deleted(db_session, horse)

    assert await search_names(client, "") == []


async def test_contact_with_several_relations_is_listed_once(client, db_session, user, other_user):
    await follow_user(db_session, follower=user, user=other_user)
    await follow_user(db_session, follower=other_user, user=user)

    assert await search_names(client, "") == ["Sara Nyberg"]
