import pytest

from tests.factories.feed import save_post


@pytest.fixture
async def item(client):
    return await save_post(client)
