import pytest

from tests.api_client import get_error
from tests.factories.feed import put_post
from tests.factories.horses import create_horse
from tests.factories.live_shares import SESSION_ID, put_share
from tests.factories.sessions import build_session_body


@pytest.fixture(autouse=True)
async def started_share(client, other_user):
    (await put_share(client, other_user)).raise_for_status()


async def test_rider_saves_the_shared_ride(client, horse):
    response = await client.post("/sessions", json=build_session_body(horse, id=SESSION_ID))

    assert response.status_code == 201


async def test_another_riders_session_cannot_take_the_id(db_session, other_client, other_user):
    horse = await create_horse(db_session, owner=other_user)

    response = await other_client.post("/sessions", json=build_session_body(horse, id=SESSION_ID))

    assert get_error(response) == (409, "conflict")


async def test_another_riders_post_cannot_take_the_id(other_client):
    assert get_error(await put_post(other_client, SESSION_ID)) == (409, "conflict")
