from uuid import UUID

from hovtakt.feed.removal import remove_item
from tests.api_client import list_item_values
from tests.factories.feed import list_feed_ids, save_post, save_result
from tests.factories.sessions import save_session


async def remove_as_operator(resources, item):
    async with resources.open_context() as context:
        await remove_item(context, item_id=UUID(item["id"]))


async def test_removed_session_leaves_the_diary(resources, client, horse):
    await remove_as_operator(resources, await save_session(client, horse))

    assert list_item_values(await client.get(f"/horses/{horse.id}/sessions"), "id") == []


async def test_removed_result_leaves_the_horse(resources, client, horse):
    await remove_as_operator(resources, await save_result(client, horse))

    assert list_item_values(await client.get(f"/horses/{horse.id}/results"), "id") == []


async def test_removed_post_leaves_the_feed(resources, client):
    await remove_as_operator(resources, await save_post(client))

    assert await list_feed_ids(client) == []
