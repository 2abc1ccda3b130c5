import pytest

from tests.factories.follows import follow_user
from tests.factories.treat_caches import create_cache


@pytest.fixture
async def treat_cache(client):
    """A cache of `user`, as its owner receives it."""
    return await create_cache(client)


@pytest.fixture
async def follower_client(db_session, user, other_user, other_client):
    await follow_user(db_session, follower=other_user, user=user)
    return other_client
