from uuid import uuid4

from hovtakt.live_shares.viewers import remove_all_viewers, remove_mutual_viewers
from tests.api_client import get_error, list_item_values
from tests.factories.blocks import block_user
from tests.factories.live_shares import (
    SESSION_ID,
    SHARE_PATH,
    create_contact,
    end_share,
    put_share,
)
from tests.factories.records import mark_deleted
from tests.factories.users import create_user


async def test_start_notifies_the_viewer_with_a_link(gateways, viewer):
    [message] = gateways.push.get_messages(viewer.id)

    assert message.title == "Elin Lindqvist delar sin ritt med dig"
    assert message.url == f"hovtakt://live/{SESSION_ID}"


async def test_viewer_lists_the_share(other_client, viewer):
    assert list_item_values(await other_client.get("/live-shares"), "sessionId") == [SESSION_ID]


async def test_contact_who_was_not_chosen_gets_404(create_client, db_session, user, viewer):
    contact_client = await create_client(await create_contact(db_session, user))

    assert get_error(await contact_client.get(SHARE_PATH)) == (404, "not_found")


async def test_user_who_is_not_a_contact_is_skipped(client, db_session, viewer):
    response = await put_share(client, viewer, await create_user(db_session), revision=2)

    assert response.json() == {"viewerIds": [str(viewer.id)]}


async def test_31_viewers_return_422(client):
    body = {"revision": 1, "viewerIds": [str(uuid4()) for _ in range(31)]}

    assert get_error(await client.put(SHARE_PATH, json=body)) == (422, "validation_failed")


async def test_adding_a_viewer_does_not_notify_the_others_again(
    client, db_session, get_pushed_titles, user, viewer
):
    await put_share(client, viewer, await create_contact(db_session, user), revision=2)

    assert get_pushed_titles() == []


async def test_removed_viewer_gets_404(client, db_session, get_share, user):
    await put_share(client, await create_contact(db_session, user), revision=2)

    assert get_error(await get_share()) == (404, "not_found")


async def test_delayed_request_does_not_restore_a_removed_viewer(
    client, db_session, get_share, user, viewer
):
    await put_share(client, await create_contact(db_session, user), revision=3)

    await put_share(client, viewer, revision=2)

    assert get_error(await get_share()) == (404, "not_found")


async def test_viewer_cannot_change_the_viewers(other_client, user, viewer):
    assert get_error(await put_share(other_client, user, revision=2)) == (404, "not_found")


async def test_viewer_cannot_end_the_share(other_client, viewer):
    assert get_error(await end_share(other_client)) == (404, "not_found")


async def test_blocked_viewer_gets_404(db_session, get_share, user, viewer):
    await block_user(db_session, blocker=user, blocked=viewer)

    assert get_error(await get_share()) == (404, "not_found")


async def test_viewer_who_blocks_the_rider_gets_404(db_session, get_share, user, viewer):
    await block_user(db_session, blocker=viewer, blocked=user)

    assert get_error(await get_share()) == (404, "not_found")


async def test_block_of_another_user_keeps_the_viewer(db_session, get_share, user):
    await block_user(db_session, blocker=user, blocked=await create_user(db_session))

    assert (await get_share()).status_code == 200


async def test_share_of_a_deleted_rider_returns_404(db_session, get_share, user):
    await mark_deleted(db_session, user)

    assert get_error(await get_share()) == (404, "not_found")


async def test_remove_mutual_viewers_keeps_other_viewers(
    client, db_session, resources, user, viewer
):
    contact = await create_contact(db_session, user)
    await put_share(client, viewer, contact, revision=2)

    async with resources.open_context() as context:
        await remove_mutual_viewers(context, user_id=viewer.id, other_user_id=user.id)

    response = await put_share(client, viewer, contact, revision=2)
    assert response.json() == {"viewerIds": [str(contact.id)]}


async def test_remove_all_viewers_withdraws_their_notifications(
    other_client, resources, user, viewer
):
    async with resources.open_context() as context:
        await remove_all_viewers(context, rider_id=user.id)

    assert list_item_values(await other_client.get("/notifications"), "title") == []
