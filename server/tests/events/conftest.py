import pytest

from tests.factories.events import create_event


@pytest.fixture
async def event_path(client, other_client):
    """An event that `user` organizes and `other_user` has signed up for."""
    path = await create_event(client)
    await other_client.put(f"{path}/signup")
    return path
