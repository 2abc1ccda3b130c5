from datetime import timedelta

import pytest

from tests.api_client import get_error
from tests.factories.blocks import block_user
from tests.factories.feed import (
    get_item,
    list_comment_values,
    list_notification_titles,
    post_comment,
    save_comment,
    save_post,
    save_result,
)
from tests.factories.users import create_user


async def test_comments_are_listed_newest_first(client, clock, item):
    await save_comment(client, item, text="Först")
    clock.now += timedelta(seconds=1)
    await save_comment(client, item, text="Sedan")

    assert await list_comment_values(client, item, "text") == ["Sedan", "Först"]


@pytest.mark.parametrize("text", [" \n", "a" * 2001, "a\x00"], ids=["blank", "long", "NUL"])
async def test_invalid_text_is_a_422(client, item, text):
    assert get_error(await post_comment(client, item, text=text)) == (422, "validation_failed")


async def test_repeated_request_adds_one_comment(client, item):
    comment_id = await save_comment(client, item)

    response = await post_comment(client, item, id=comment_id)

    assert (response.status_code, (await get_item(client, item))["commentCount"]) == (204, 1)


async def test_id_of_another_riders_comment_is_a_409(client, other_client, item):
    comment_id = await save_comment(client, item)

    assert get_error(await post_comment(other_client, item, id=comment_id)) == (409, "conflict")


async def test_comment_notifies_the_items_author(client, other_client, item):
    await save_comment(other_client, item)

    [notification] = (await client.get("/notifications")).json()["items"]

    assert (notification["title"], notification["body"], notification["url"]) == (
        "Sara Nyberg kommenterade ditt inlägg",
        "Fin tölt!",
        f"hovtakt://feed/items/{item['id']}",
    )


async def test_author_deletes_their_comment(other_client, item):
    await other_client.delete(f"/comments/{await save_comment(other_client, item)}")

    assert await list_comment_values(other_client, item, "id") == []


async def test_items_author_deletes_another_riders_comment(client, other_client, item):
    await client.delete(f"/comments/{await save_comment(other_client, item)}")

    assert await list_comment_values(client, item, "id") == []


async def test_horses_owner_may_delete_a_comment_on_its_result(client, other_client, horse):
    result = await save_result(client, horse)
    await save_comment(other_client, result)

    assert await list_comment_values(client, result, "canDelete") == [True]


async def test_another_rider_cannot_delete(client, other_client, item):
    response = await other_client.delete(f"/comments/{await save_comment(client, item)}")

    assert get_error(response) == (403, "forbidden")


async def test_deleting_a_comment_withdraws_its_notification(client, other_client, item):
    await other_client.delete(f"/comments/{await save_comment(other_client, item)}")

    assert await list_notification_titles(client) == []


async def test_comment_of_a_blocked_rider_is_neither_listed_nor_counted(
    db_session, client, other_client, user, other_user, item
):
    await save_comment(other_client, item)
    await block_user(db_session, blocker=user, blocked=other_user)

    assert await list_comment_values(client, item, "id") == []
    assert (await get_item(client, item))["commentCount"] == 0


@pytest.fixture
async def third_client(db_session, create_client):
    return await create_client(await create_user(db_session))


async def test_block_by_the_items_author_hides_the_comment_from_everyone(
    client, other_client, third_client, other_user, item
):
    await save_comment(other_client, item)

    await client.put(f"/me/blocks/{other_user.id}")

    assert await list_comment_values(third_client, item, "id") == []


async def test_block_by_the_commenter_removes_the_comment_from_the_count(
    other_client, third_client, user, item
):
    await save_comment(other_client, item)

    await other_client.put(f"/me/blocks/{user.id}")

    assert (await get_item(third_client, item))["commentCount"] == 0


async def test_block_by_the_horses_owner_hides_a_comment_on_its_result(
    client, other_client, third_client, other_user, horse
):
    result = await save_result(client, horse)
    await save_comment(other_client, result)

    await client.put(f"/me/blocks/{other_user.id}")

    assert await list_comment_values(third_client, result, "id") == []


async def test_block_by_another_reader_keeps_the_comment_for_the_items_author(
    client, other_client, third_client, other_user, item
):
    await save_comment(other_client, item)

    await third_client.put(f"/me/blocks/{other_user.id}")

    assert await list_comment_values(client, item, "text") == ["Fin tölt!"]


async def test_block_keeps_the_comments_on_a_third_riders_item(
    client, other_client, third_client, other_user, item
):
    third_item = await save_post(third_client)
    await save_comment(other_client, third_item)

    await client.put(f"/me/blocks/{other_user.id}")

    assert (await get_item(third_client, third_item))["commentCount"] == 1
