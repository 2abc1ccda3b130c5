from tests.api_client import list_item_values
from tests.factories.follows import follow_user
from tests.factories.horses import create_horse
from tests.factories.records import mark_deleted
from tests.factories.users import create_user


async def test_search_ignores_accents_and_names_the_owner(client, db_session, other_user, horse):
    gloi = await create_horse(db_session, owner=other_user, name="Glói")

    response = await client.get("/search/horses", params={"q": "gloi"})

    assert response.json()["items"] == [
        {"id": str(gloi.id), "name": "Glói", "photo": None, "ownerName": "Sara Nyberg"}
    ]


async def test_search_omits_a_deleted_horse(client, db_session, horse):
    await mark_deleted(db_session, horse)

    assert list_item_values(await client.get("/search/horses?q=hrafna"), "name") == []


async def test_blank_query_suggests_a_followed_riders_horse(client, db_session, user, other_user):
    await follow_user(db_session, follower=user, user=other_user)
    await create_horse(db_session, owner=other_user, name="Glói")
    await create_horse(db_session, owner=await create_user(db_session), name="Vindur")

    assert list_item_values(await client.get("/search/horses"), "name") == ["Glói"]
