from datetime import timedelta

from hovtakt.notifications.jobs import delete_expired_notifications
from tests.api_client import list_item_values
from tests.factories.blocks import block_user
from tests.factories.notifications import notify_users
from tests.factories.records import NOW, mark_deleted


async def get_unread_count(client):
    return (await client.get("/notifications/unread-count")).json()["unreadCount"]


async def send_two_an_hour_apart(resources, clock, user):
    await notify_users(resources, user, key="older", text="older")
    clock.now += timedelta(hours=1)
    await notify_users(resources, user, key="newer", text="newer")
    clock.now = NOW


async def test_item_has_its_actor_and_subject(resources, client, user, other_user):
    await notify_users(resources, user, actor=other_user)

    [item] = (await client.get("/notifications")).json()["items"]

    assert (item["actor"]["displayName"], item["url"]) == ("Sara Nyberg", "hovtakt://posts/1")


async def test_list_is_newest_first(resources, client, clock, user):
    await send_two_an_hour_apart(resources, clock, user)

    assert list_item_values(await client.get("/notifications"), "body") == ["newer", "older"]


async def test_list_omits_notifications_of_other_users(resources, client, other_user):
    await notify_users(resources, other_user)

    assert list_item_values(await client.get("/notifications"), "id") == []


async def test_list_follows_a_change_of_language(resources, client, user):
    await notify_users(resources, user)

    await client.patch("/me", json={"language": "en"})

    assert list_item_values(await client.get("/notifications"), "title") == ["New comment"]


async def test_later_block_hides_the_notification(resources, db_session, client, user, other_user):
    await notify_users(resources, user, actor=other_user)

    await block_user(db_session, blocker=user, blocked=other_user)

    assert list_item_values(await client.get("/notifications"), "id") == []


async def test_unread_count_omits_a_deleted_actor(resources, db_session, client, user, other_user):
    await notify_users(resources, user, actor=other_user)

    await mark_deleted(db_session, other_user)

    assert await get_unread_count(client) == 0


async def test_marking_read_leaves_newer_notifications_unread(resources, client, clock, user):
    await send_two_an_hour_apart(resources, clock, user)

    await client.post("/notifications/read", json={"until": NOW.isoformat()})

    assert list_item_values(await client.get("/notifications"), "isRead") == [False, True]


async def test_marking_read_affects_only_the_caller(
    resources, client, other_client, user, other_user
):
    await notify_users(resources, user, other_user)

    await client.post("/notifications/read", json={"until": NOW.isoformat()})

    assert (await get_unread_count(client), await get_unread_count(other_client)) == (0, 1)


async def test_marking_one_read_leaves_older_ones_unread(resources, client, clock, user):
    await send_two_an_hour_apart(resources, clock, user)
    [newer_id, _] = list_item_values(await client.get("/notifications"), "id")

    await client.post(f"/notifications/{newer_id}/read")

    assert list_item_values(await client.get("/notifications"), "isRead") == [True, False]


async def test_another_user_cannot_mark_one_read(resources, client, other_client, user):
    await notify_users(resources, user)
    [notification_id] = list_item_values(await client.get("/notifications"), "id")

    await other_client.post(f"/notifications/{notification_id}/read")

    assert await get_unread_count(client) == 1


async def test_job_deletes_notifications_older_than_90_days(resources, create_client, clock, user):
    await send_two_an_hour_apart(resources, clock, user)
    clock.now += timedelta(days=90, minutes=30)

    await delete_expired_notifications(resources)

    client = await create_client(user)
    assert list_item_values(await client.get("/notifications"), "body") == ["newer"]
