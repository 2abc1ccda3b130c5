from datetime import timedelta
from uuid import uuid4

import pytest

from hovtakt.notifications.jobs import delete_expired_notifications
from tests.api_client import get_error, list_item_values
from tests.factories.blocks import block_user
from tests.factories.events import create_event
from tests.factories.feed import (
    get_item,
    list_feed_ids,
    list_notification_titles,
    put_post,
    save_post,
)
from tests.factories.media import upload_photo
from tests.factories.sessions import save_session


@pytest.mark.parametrize(
    "fields",
    [
        {"text": " \n"},
        {"text": "a" * 2001},
        {"photoIds": [str(uuid4()) for _ in range(7)]},
        {"taggedUserIds": [str(uuid4()) for _ in range(31)]},
    ],
)
async def test_post_outside_the_limits_is_a_422(client, fields):
    assert get_error(await put_post(client, **fields)) == (422, "validation_failed")


async def test_post_takes_2000_characters(client):
    item = await save_post(client, text="å" * 2000)

    assert item["post"]["text"] == "å" * 2000


async def test_repeated_request_changes_nothing(client):
    item = await save_post(client)

    assert await save_post(client, item["id"]) == item


async def test_changed_text_marks_the_post_as_edited(client):
    item = await save_post(client)

    post = (await save_post(client, item["id"], text="Ändrad"))["post"]

    assert (post["text"], post["isEdited"]) == ("Ändrad", True)


async def test_id_of_a_session_is_a_409(client, horse):
    session = await save_session(client, horse)

    assert get_error(await put_post(client, session["id"])) == (409, "conflict")


async def test_photo_shows_once_its_upload_arrives(client):
    photo_ids = [str(uuid4()), str(uuid4())]
    item = await save_post(client, text="", photoIds=photo_ids)

    photo = await upload_photo(client, photo_id=photo_ids[1])

    post = (await get_item(client, item))["post"]
    assert (post["photoIds"], post["photos"]) == (photo_ids, [photo])


async def test_edit_replaces_the_photos(client):
    first_id, second_id, third_id = (str(uuid4()) for _ in range(3))
    item = await save_post(client, photoIds=[first_id, second_id])

    edited = await save_post(client, item["id"], photoIds=[second_id, third_id])

    assert edited["post"]["photoIds"] == [second_id, third_id]


async def test_photo_of_another_rider_is_a_403(client, other_client):
    photo = await upload_photo(other_client)

    assert get_error(await put_post(client, photoIds=[photo["id"]])) == (403, "forbidden")


async def test_post_links_an_event(client):
    event_path = await create_event(client, title="Töltkväll")

    item = await save_post(client, eventId=event_path.removeprefix("/events/"))

    assert item["post"]["event"]["title"] == "Töltkväll"


async def test_unknown_event_is_a_422(client):
    assert get_error(await put_post(client, eventId=str(uuid4()))) == (
        422,
        "linked_event_not_found",
    )


async def test_another_rider_cannot_edit(client, other_client):
    item = await save_post(client)

    assert get_error(await put_post(other_client, item["id"])) == (403, "forbidden")


async def test_another_rider_cannot_delete(client, other_client):
    item = await save_post(client)

    assert get_error(await other_client.delete(f"/posts/{item['id']}")) == (403, "forbidden")


async def test_deleted_post_leaves_the_feed(client):
    item = await save_post(client)

    await client.delete(f"/posts/{item['id']}")

    assert await list_feed_ids(client) == []


async def test_blocked_rider_is_not_tagged(db_session, client, user, other_user):
    await block_user(db_session, blocker=other_user, blocked=user)

    item = await save_post(client, taggedUserIds=[str(other_user.id)])

    assert item["post"]["taggedUsers"] == []


async def test_rider_tagged_with_their_horse_is_notified_once(client, other_client, user, horse):
    await save_post(other_client, taggedUserIds=[str(user.id)], taggedHorseIds=[str(horse.id)])

    assert await list_notification_titles(client) == ["Sara Nyberg taggade dig i ett inlägg"]


async def test_owner_of_a_tagged_horse_is_notified(client, other_client, horse):
    await save_post(other_client, taggedHorseIds=[str(horse.id)])

    assert await list_notification_titles(client) == ["Sara Nyberg taggade din häst i ett inlägg"]


async def test_removing_a_tag_withdraws_its_notification(client, other_client, user):
    item = await save_post(other_client, taggedUserIds=[str(user.id)])

    await save_post(other_client, item["id"])

    assert await list_notification_titles(client) == []


async def test_tagging_again_does_not_alert_again(gateways, other_client, user):
    item = await save_post(other_client, taggedUserIds=[str(user.id)])
    await save_post(other_client, item["id"])

    await save_post(other_client, item["id"], taggedUserIds=[str(user.id)])

    assert len(gateways.push.get_messages(user.id)) == 1


async def test_edit_replaces_the_text_in_the_tag_notification(client, other_client, user):
    item = await save_post(other_client, text="Portkod 1234", taggedUserIds=[str(user.id)])

    await save_post(other_client, item["id"], text="Ring mig", taggedUserIds=[str(user.id)])

    assert list_item_values(await client.get("/notifications"), "body") == ["Ring mig"]


async def test_edit_does_not_alert_again_after_the_notification_expired(
    resources, clock, gateways, create_client, other_client, other_user, user
):
    item = await save_post(other_client, taggedUserIds=[str(user.id)])
    clock.now += timedelta(days=91)
    await delete_expired_notifications(resources)

    await save_post(await create_client(other_user), item["id"], taggedUserIds=[str(user.id)])

    assert len(gateways.push.get_messages(user.id)) == 1
