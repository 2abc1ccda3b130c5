import pytest

from tests.factories.follows import follow_user
from tests.factories.live_shares import (
    SHARE_PATH,
    build_received_position,
    handle_position_batch,
    put_share,
)


@pytest.fixture
async def viewer(db_session, client, user, other_user):
    """`other_user`, with whom `user` shares a ride at revision 1."""
    await follow_user(db_session, follower=other_user, user=user)
    (await put_share(client, other_user)).raise_for_status()
    return other_user


@pytest.fixture
def send_position(resources, user):
    return lambda **fields: handle_position_batch(
        resources, build_received_position(user, **fields)
    )


@pytest.fixture
def get_share(create_client, viewer):
    """Reads the share as `viewer`, at the clock's current time."""

    async def request_share():
        return await (await create_client(viewer)).get(SHARE_PATH)

    return request_share


@pytest.fixture
def get_pushed_titles(gateways, viewer):
    """Returns what was pushed to `viewer` after the notification of the start."""
    return lambda: [message.title for message in gateways.push.get_messages(viewer.id)[1:]]
