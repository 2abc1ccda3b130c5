import asyncio
from datetime import timedelta

import pytest
import uvicorn

from hovtakt.realtime.batching import MessageHandler
from hovtakt.realtime.publishing import Delivery, publish_messages
from hovtakt.realtime.server import run_socket_server
from tests.factories.realtime import TextMessage, receive_texts
from tests.factories.records import mark_deleted
from tests.workers import open_server_socket


async def echo_messages(context, batch):
    deliveries = [Delivery(user_ids=[item.sender_id], message=item.message) for item in batch]
    await publish_messages(context.db_session, deliveries)


@pytest.fixture
def failed_texts():
    return asyncio.Queue()


@pytest.fixture
async def server_url(app, resources, failed_texts):
    """A server in the test's process, so that it follows the `clock` fixture."""

    async def fail_batch(_context, batch):
        failed_texts.put_nowait(batch[0].message.text)
        raise RuntimeError("injected failure")

    handlers = {
        "echo": MessageHandler(schema=TextMessage, handle_batch=echo_messages),
        "fail": MessageHandler(schema=TextMessage, handle_batch=fail_batch),
    }
    server_socket, url = open_server_socket()
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    async with run_socket_server(resources, handlers) as socket_server:
        app.state.socket_server = socket_server
        serve_task = asyncio.create_task(server.serve([server_socket]))
        yield url
        server.should_exit = True
        await serve_task


@pytest.fixture
async def socket(open_socket, server_url, user):
    return await open_socket(server_url, user)


@pytest.mark.parametrize(
    "text", ['{"type":"ping"}', '{"type":"authenticate","accessToken":"invalid"}', "not JSON"]
)
async def test_first_message_without_a_valid_token_closes_with_4401(open_socket, server_url, text):
    socket = await open_socket(server_url)

    await socket.connection.send(text)

    assert await socket.receive_close_code() == 4401


async def test_deleted_user_cannot_authenticate(
    open_socket, server_url, create_access_token, db_session, user
):
    token = await create_access_token(user)
    await mark_deleted(db_session, user)
    socket = await open_socket(server_url)

    await socket.send_message("authenticate", accessToken=token)

    assert await socket.receive_close_code() == 4401


async def test_ping_is_answered(socket):
    assert await socket.exchange_message("ping") == {"type": "pong"}


async def test_server_asks_for_a_new_token_2_minutes_before_expiry(socket, clock):
    clock.now += timedelta(minutes=13)

    await socket.exchange_message("ping")

    assert await socket.receive_message() == {"type": "tokenExpiring"}


async def test_message_after_token_expiry_closes_with_4401(socket, clock):
    clock.now += timedelta(minutes=15)

    await socket.send_message("ping")

    assert await socket.receive_close_code() == 4401


async def test_silent_socket_closes_when_its_token_expires(
    open_socket, server_url, create_access_token, clock, user
):
    token = await create_access_token(user)
    clock.now += timedelta(minutes=15, milliseconds=-1)
    socket = await open_socket(server_url)

    await socket.send_message("authenticate", accessToken=token)

    assert await socket.receive_close_code() == 4408


async def test_renewed_socket_outlives_its_first_token(socket, create_access_token, clock, user):
    clock.now += timedelta(minutes=14)
    await socket.exchange_message("authenticate", accessToken=await create_access_token(user))

    clock.now += timedelta(minutes=10)

    assert await socket.exchange_message("ping") == {"type": "pong"}


async def test_renewal_as_another_user_closes_with_4401(socket, create_access_token, other_user):
    await socket.send_message("authenticate", accessToken=await create_access_token(other_user))

    assert await socket.receive_close_code() == 4401


async def test_message_above_4096_bytes_closes_with_1009(socket):
    await socket.connection.send("ö" * 2049)

    assert await socket.receive_close_code() == 1009


async def test_binary_frame_closes_with_1003(socket):
    await socket.connection.send(b"{}")

    assert await socket.receive_close_code() == 1003


async def test_burst_of_messages_is_rate_limited(socket):
    replies = [await socket.exchange_message("ping") for _ in range(50)]

    assert "rate_limited" in [reply.get("code") for reply in replies]


@pytest.mark.parametrize(
    ("text", "expected_field"),
    [("{", "message"), ('{"type":"unknown"}', "type"), ('{"type":"echo","text":1}', "text")],
)
async def test_invalid_message_gets_an_error_that_names_the_field(socket, text, expected_field):
    await socket.connection.send(text)

    assert list((await socket.receive_message())["details"]["fields"]) == [expected_field]


async def test_handler_gets_the_messages_of_a_sender_in_order(socket):
    for text in ["first", "second", "third"]:
        await socket.send_message("echo", text=text)

    assert await receive_texts(socket, 3) == ["first", "second", "third"]


async def test_handler_runs_again_after_an_exception(socket, failed_texts):
    await socket.send_message("fail", text="first")
    await asyncio.wait_for(failed_texts.get(), 30)

    await socket.send_message("fail", text="second")

    assert await asyncio.wait_for(failed_texts.get(), 30) == "second"
