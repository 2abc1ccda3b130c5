from tests.api_client import list_item_values
from tests.factories.blocks import block_user
from tests.factories.feed import (
    get_item,
    like_item,
    list_notification_titles,
    save_result,
    unlike_item,
)
from tests.factories.sessions import save_session


async def get_like_state(client, item):
    detail = await get_item(client, item)
    return detail["likeCount"], detail["isLiked"]


async def test_repeated_like_counts_once(other_client, item):
    await like_item(other_client, item)
    await like_item(other_client, item)

    assert await get_like_state(other_client, item) == (1, True)


async def test_unlike_removes_only_the_own_like(client, other_client, item):
    await like_item(client, item)
    await like_item(other_client, item)

    await unlike_item(other_client, item)

    assert await get_like_state(other_client, item) == (1, False)


async def test_likers_are_listed(client, other_client, item):
    await like_item(other_client, item)

    response = await client.get(f"/feed/items/{item['id']}/likes")

    assert list_item_values(response, "displayName") == ["Sara Nyberg"]


async def test_like_of_a_blocked_rider_is_not_counted(
    db_session, client, other_client, user, other_user, item
):
    await like_item(other_client, item)
    await block_user(db_session, blocker=user, blocked=other_user)

    assert await get_like_state(client, item) == (0, False)


async def test_toggling_alerts_once(gateways, other_client, user, item):
    await like_item(other_client, item)
    await unlike_item(other_client, item)
    await like_item(other_client, item)

    assert len(gateways.push.get_messages(user.id)) == 1


async def test_unlike_withdraws_the_notification(client, other_client, item):
    await like_item(other_client, item)

    await unlike_item(other_client, item)

    assert await list_notification_titles(client) == []


async def test_like_of_a_result_notifies_the_horses_owner(client, other_client, horse):
    await like_item(other_client, await save_result(client, horse))

    assert await list_notification_titles(client) == ["Sara Nyberg gillar din hästs resultat"]


async def test_deleting_a_session_withdraws_its_notifications(client, other_client, horse):
    session = await save_session(client, horse, visibility="public")
    await like_item(other_client, session)

    await client.delete(f"/sessions/{session['id']}")

    assert await list_notification_titles(client) == []
