import asyncio
from dataclasses import replace

import pytest
from sqlalchemy import delete, func, select

from hovtakt.notifications.kinds import NotificationText
from hovtakt.notifications.models import Notification
from hovtakt.notifications.sending import send_notification
from hovtakt.users.models import Language, User
from tests.api_client import list_item_values
from tests.factories.blocks import block_user
from tests.factories.notifications import (
    COMMENT_KIND,
    build_send_arguments,
    notify_users,
    withdraw_key,
)
from tests.factories.records import mark_deleted
from tests.factories.users import create_user


@pytest.fixture
def list_pushed(gateways):
    return lambda user, field="body": [
        getattr(message, field) for message in gateways.push.get_messages(user.id)
    ]


async def list_bodies(client):
    return list_item_values(await client.get("/notifications"), "body")


async def test_each_recipient_gets_their_own_language(resources, db_session, user, list_pushed):
    english_user = await create_user(db_session, language=Language.ENGLISH)

    await notify_users(resources, user, english_user)

    assert list_pushed(user, "title") == ["Ny kommentar"]
    assert list_pushed(english_user, "title") == ["New comment"]


async def test_parameter_can_differ_by_language(resources, user, list_pushed):
    await notify_users(resources, user, text={Language.SWEDISH: "maj", Language.ENGLISH: "May"})

    assert list_pushed(user) == ["maj"]


async def test_template_gets_the_actor_name(resources, user, other_user, list_pushed):
    kind = replace(COMMENT_KIND, sv=NotificationText(title="{actor} kommenterade"))

    await notify_users(resources, user, kind=kind, actor=other_user)

    assert list_pushed(user, "title") == ["Sara Nyberg kommenterade"]


async def test_braces_in_a_parameter_stay_text(resources, user, list_pushed):
    await notify_users(resources, user, text="{post_id} }")

    assert list_pushed(user) == ["{post_id} }"]


async def test_body_is_truncated_to_300_characters(resources, user, list_pushed):
    await notify_users(resources, user, text="🐴" * 2000)

    assert list_pushed(user) == ["🐴" * 299 + "…"]


async def test_concurrent_sends_of_one_key_push_once(resources, user, list_pushed):
    await asyncio.gather(*(notify_users(resources, user) for _ in range(4)))

    assert list_pushed(user) == ["Fin tölt!"]


async def test_used_key_still_reaches_a_new_recipient(resources, user, other_user, list_pushed):
    await notify_users(resources, user)

    await notify_users(resources, user, other_user)

    assert (list_pushed(user), list_pushed(other_user)) == (["Fin tölt!"], ["Fin tölt!"])


async def test_nothing_is_pushed_before_commit(resources, user, list_pushed):
    async with resources.open_context() as context:
        await send_notification(context, **build_send_arguments(user))

        assert list_pushed(user) == []


async def test_actor_is_not_notified(resources, user, list_pushed):
    await notify_users(resources, user, actor=user)

    assert list_pushed(user) == []


async def test_deleted_user_is_not_notified(resources, db_session, user, list_pushed):
    await mark_deleted(db_session, user)

    await notify_users(resources, user)

    assert list_pushed(user) == []


async def test_block_stops_both_directions(resources, db_session, user, other_user, list_pushed):
    await block_user(db_session, blocker=user, blocked=other_user)

    await notify_users(resources, user, actor=other_user)
    await notify_users(resources, other_user, actor=user)

    assert (list_pushed(user), list_pushed(other_user)) == ([], [])


@pytest.mark.parametrize(("category", "expected"), [("engagement", []), ("plan", ["Fin tölt!"])])
async def test_toggle_stops_only_its_category(
    resources, client, user, list_pushed, category, expected
):
    await client.put(f"/me/notification-settings/{category}", json={"isEnabled": False})

    await notify_users(resources, user)

    assert list_pushed(user) == expected


async def test_erasing_the_actor_removes_the_row(resources, db_session, user, other_user):
    await notify_users(resources, user, actor=other_user)

    await db_session.execute(delete(User).where(User.id == other_user.id))

    assert await db_session.scalar(select(func.count(Notification.id))) == 0


async def test_withdrawal_erases_the_texts(resources, db_session, user):
    await notify_users(resources, user)

    await withdraw_key(resources)

    assert await db_session.scalar(select(Notification.texts)) == {}


async def test_withdrawal_matches_whole_key_segments(resources, client, user):
    await notify_users(resources, user, key="post:1:comment:1", text="first post")
    await notify_users(resources, user, key="post:12:comment:2", text="twelfth post")

    await withdraw_key(resources, "post:1")

    assert await list_bodies(client) == ["twelfth post"]


async def test_withdrawal_can_be_limited_to_a_user(
    resources, client, other_client, user, other_user
):
    await notify_users(resources, user, other_user)

    await withdraw_key(resources, user_ids=[user.id])

    assert (await list_bodies(client), await list_bodies(other_client)) == ([], ["Fin tölt!"])


async def test_withdrawn_key_is_listed_again_without_a_push(resources, client, user, list_pushed):
    await notify_users(resources, user, text="first")
    await withdraw_key(resources)

    await notify_users(resources, user, text="second")

    assert (await list_bodies(client), list_pushed(user)) == (["second"], ["first"])
