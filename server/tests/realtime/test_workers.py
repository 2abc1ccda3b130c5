from uuid import uuid4

import pytest
from sqlalchemy import text

from hovtakt.realtime.publishing import close_user_sockets, publish_messages
from tests.factories.notifications import notify_users, withdraw_key
from tests.factories.realtime import build_delivery, publish_texts, receive_texts


@pytest.fixture
async def socket(open_socket, worker_urls, user):
    return await open_socket(worker_urls[0], user)


@pytest.fixture
async def sockets(open_socket, worker_urls, user):
    """One socket of `user` on each worker."""
    return [await open_socket(url, user) for url in worker_urls]


async def test_notification_reaches_a_socket_on_each_worker(resources, sockets, user):
    await notify_users(resources, user)

    bodies = [(await socket.receive_message())["body"] for socket in sockets]
    assert bodies == ["Fin tölt!", "Fin tölt!"]


async def test_withdrawal_reaches_the_socket(resources, socket, user):
    await notify_users(resources, user)
    await socket.receive_message()

    await withdraw_key(resources, "post:1")

    expected = {"type": "notificationWithdrawn", "key": "post:1:comment:1"}
    assert await socket.receive_message() == expected


async def test_message_to_another_user_is_not_delivered(resources, socket, user, other_user):
    await publish_texts(resources, [other_user.id], "for Sara")
    await publish_texts(resources, [user.id], "for Elin")

    assert await receive_texts(socket) == ["for Elin"]


async def test_rolled_back_message_is_not_delivered(resources, socket, user):
    async with resources.open_context() as context:
        await publish_messages(context.db_session, [build_delivery([user.id], "rolled back")])
        await context.db_session.rollback()
    await publish_texts(resources, [user.id], "committed")

    assert await receive_texts(socket) == ["committed"]


async def test_largest_message_can_have_1000_recipients(resources, socket, user):
    await publish_texts(resources, [user.id, *(uuid4() for _ in range(999))], "x" * 4071)

    assert await receive_texts(socket) == ["x" * 4071]


async def test_message_above_4096_bytes_is_refused(resources, user):
    with pytest.raises(ValueError, match="at most 4096 bytes, got 4097"):
        await publish_texts(resources, [user.id], "x" * 4072)


async def test_sockets_of_a_user_are_closed_on_each_worker(db_session, sockets, user):
    await close_user_sockets(db_session, user_id=user.id)
    await db_session.commit()

    assert [await socket.receive_close_code() for socket in sockets] == [4401, 4401]


async def test_closing_one_user_leaves_others_open(resources, db_session, socket, user, other_user):
    await close_user_sockets(db_session, user_id=other_user.id)
    await db_session.commit()
    await publish_texts(resources, [user.id], "still open")

    assert await receive_texts(socket) == ["still open"]


async def test_stalled_client_is_dropped_and_blocks_no_other(
    resources, open_socket, worker_urls, socket, user, other_user
):
    stalled_socket = await open_socket(worker_urls[0], other_user)
    texts = [f"{index:04000}" for index in range(100)]

    # 20 MB exceeds the kernel's socket buffers and the send queue.
    for _ in range(50):
        await publish_texts(resources, [user.id, other_user.id], *texts)
        assert await receive_texts(socket, 100) == texts

    # 1006 results when the close frame timed out as well.
    assert await stalled_socket.receive_close_code() in {1013, 1006}


async def test_delivery_resumes_after_postgresql_drops_the_connections(
    resources, open_socket, worker_urls, sockets, user
):
    async with resources.engine.connect() as connection:
        await connection.execute(
            text(
                "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity"
                " WHERE datname = current_database() AND usename = current_user"
                " AND pid <> pg_backend_pid()"
            )
        )
    assert [await socket.receive_close_code() for socket in sockets] == [1013, 1013]

    new_sockets = [await open_socket(url, user) for url in worker_urls]
    await publish_texts(resources, [user.id], "resumed")

    assert [await receive_texts(socket) for socket in new_sockets] == [["resumed"], ["resumed"]]
