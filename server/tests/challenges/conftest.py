import pytest

from tests.factories.horses import create_horse


@pytest.fixture
async def other_horse(db_session, other_user):
    return await create_horse(db_session, owner=other_user, name="Glói")
