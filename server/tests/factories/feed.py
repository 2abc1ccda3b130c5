from uuid import uuid4

from tests.api_client import list_item_values
from tests.factories.merits import build_result_body


async def put_post(client, post_id=None, **overrides):
    return await client.put(
        f"/posts/{post_id or uuid4()}", json={"text": "Hej stallet!"} | overrides
    )


async def save_post(client, post_id=None, **overrides):
    """Return the post's feed item."""
    return (await put_post(client, post_id, **overrides)).raise_for_status().json()


async def save_result(client, horse, **overrides):
    """Return the result's feed item."""
    result_id = uuid4()
    await client.put(f"/horses/{horse.id}/results/{result_id}", json=build_result_body(**overrides))
    return await get_item(client, {"id": result_id})


async def get_item(client, item):
    return (await client.get(f"/feed/items/{item['id']}")).raise_for_status().json()


async def list_feed_ids(client):
    return list_item_values(await client.get("/feed"), "id")


async def like_item(client, item):
    return await client.put(f"/feed/items/{item['id']}/like")


async def unlike_item(client, item):
    return await client.delete(f"/feed/items/{item['id']}/like")


async def post_comment(client, item, **overrides):
    body = {"id": str(uuid4()), "text": "Fin tölt!"} | overrides
    return await client.post(f"/feed/items/{item['id']}/comments", json=body)


async def save_comment(client, item, **overrides):
    """Return the comment's id."""
    comment_id = str(uuid4())
    (await post_comment(client, item, id=comment_id, **overrides)).raise_for_status()
    return comment_id


async def list_comment_values(client, item, field):
    return list_item_values(await client.get(f"/feed/items/{item['id']}/comments"), field)


async def list_notification_titles(client):
    return list_item_values(await client.get("/notifications"), "title")
