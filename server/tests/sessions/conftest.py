import pytest

from tests.factories.sessions import save_ride


@pytest.fixture
async def ride(client, horse):
    return await save_ride(client, horse)


@pytest.fixture
def ride_path(ride):
    return f"/sessions/{ride['id']}"
