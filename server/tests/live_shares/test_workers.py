"""The rider is connected to one worker process, and the viewers to another."""

from datetime import timedelta

import pytest

from hovtakt.live_shares.positions import handle_watching
from hovtakt.live_shares.schemas import WatchingMessage
from hovtakt.realtime.batching import ReceivedMessage
from tests.factories.blocks import block_user
from tests.factories.live_shares import (
    SESSION_ID,
    build_position,
    create_contact,
    end_share,
    put_share,
)
from tests.factories.realtime import publish_texts


@pytest.fixture
async def rider_socket(open_socket, worker_urls, user, viewer):
    return await open_socket(worker_urls[0], user)


@pytest.fixture
async def viewer_socket(open_socket, worker_urls, viewer):
    return await open_socket(worker_urls[1], viewer)


async def publish_position(socket, **overrides):
    """Return the acknowledgement."""
    return await socket.exchange_message("position", **build_position(**overrides))


async def drain_message_types(resources, socket, user):
    """Delivery is in commit order, so a sentinel follows everything published so far."""
    await publish_texts(resources, [user.id], "sentinel")
    message_types = []
    while (message_type := (await socket.receive_message())["type"]) != "text":
        message_types.append(message_type)
    return message_types


async def test_position_reaches_a_viewer_on_another_worker(rider_socket, viewer_socket):
    await publish_position(rider_socket, lat=59.92, lng=17.53, t=1000)

    assert await viewer_socket.receive_message() == {
        "type": "position",
        "sessionId": SESSION_ID,
        "lat": 59.92,
        "lng": 17.53,
        "t": 1000,
        "ageMs": 0,
        "isPaused": False,
        "standstillS": 0,
        "isStationary": False,
        "distanceM": 0,
        "durationS": 0,
    }


async def test_position_is_acknowledged(rider_socket, viewer):
    assert await publish_position(rider_socket) == {
        "type": "positionAck",
        "sessionId": SESSION_ID,
        "viewerIds": [str(viewer.id)],
        "watcherIds": [],
    }


@pytest.mark.parametrize(("elapsed_s", "expected_count"), [(24, 1), (25, 0)])
async def test_viewer_counts_as_watching_for_25_seconds(
    clock, resources, rider_socket, viewer, elapsed_s, expected_count
):
    clock.now -= timedelta(seconds=elapsed_s)
    message = WatchingMessage(session_id=SESSION_ID)
    async with resources.open_context() as context:
        await handle_watching(context, [ReceivedMessage(sender_id=viewer.id, message=message)])

    acknowledgement = await publish_position(rider_socket)

    assert len(acknowledgement["watcherIds"]) == expected_count


async def test_latitude_above_90_returns_an_error(rider_socket):
    reply = await publish_position(rider_socket, lat=91)

    assert (reply["code"], list(reply["details"]["fields"])) == ("validation_failed", ["lat"])


async def test_end_reaches_the_viewer(client, viewer_socket):
    await end_share(client)

    expected = {"type": "ended", "sessionId": SESSION_ID, "reason": "rideEnded"}
    assert await viewer_socket.receive_message() == expected


async def test_contact_who_was_not_chosen_receives_nothing(
    db_session, open_socket, resources, rider_socket, user, worker_urls
):
    contact = await create_contact(db_session, user)
    contact_socket = await open_socket(worker_urls[1], contact)
    await contact_socket.send_message("watching", sessionId=SESSION_ID)

    await publish_position(rider_socket)

    assert await drain_message_types(resources, contact_socket, contact) == []


async def test_removed_viewer_receives_the_end_and_no_position(
    client, db_session, resources, rider_socket, user, viewer, viewer_socket
):
    await put_share(client, await create_contact(db_session, user), revision=2)

    await publish_position(rider_socket)

    message_types = await drain_message_types(resources, viewer_socket, viewer)
    assert message_types == ["ended", "notificationWithdrawn"]


async def test_blocked_viewer_receives_no_position(
    db_session, resources, rider_socket, user, viewer, viewer_socket
):
    await block_user(db_session, blocker=user, blocked=viewer)

    await publish_position(rider_socket)

    assert await drain_message_types(resources, viewer_socket, viewer) == []


async def test_stalled_viewer_delays_no_other(
    client, db_session, open_socket, resources, rider_socket, user, viewer, worker_urls
):
    stalled_viewer = await create_contact(db_session, user)
    await put_share(client, stalled_viewer, viewer, revision=2)
    stalled_socket = await open_socket(worker_urls[1], stalled_viewer)
    viewer_socket = await open_socket(worker_urls[1], viewer)
    filler_texts = [f"{index:04000}" for index in range(1000)]

    # The filler's 20 MB exceed the kernel's socket buffers, so sends to the stalled viewer block.
    received_timestamps = []
    for timestamp in range(5):
        await publish_texts(resources, [stalled_viewer.id], *filler_texts)
        await publish_position(rider_socket, t=timestamp)
        received_timestamps.append((await viewer_socket.receive_message())["t"])

    assert received_timestamps == [0, 1, 2, 3, 4]
    assert await stalled_socket.receive_close_code() in {1013, 1006}
