import pytest
from sqlalchemy import delete, select

from hovtakt.auth.models import AuthSession
from hovtakt.notifications.models import PushToken
from tests.api_client import get_error


async def list_push_tokens(db_session):
    statement = select(AuthSession.user_id, PushToken.token).join(PushToken)
    return (await db_session.execute(statement)).all()


@pytest.mark.parametrize(
    ("values", "expected"), [([], []), ([False, False], ["liveRides"]), ([False, True], [])]
)
async def test_category_is_on_unless_last_turned_off(client, values, expected):
    for is_enabled in values:
        await client.put("/me/notification-settings/liveRides", json={"isEnabled": is_enabled})

    response = await client.get("/me/notification-settings")

    assert response.json() == {"disabledCategories": expected}


async def test_unknown_category_returns_422(client):
    response = await client.put("/me/notification-settings/weather", json={"isEnabled": False})

    assert get_error(response) == (422, "validation_failed")


async def test_new_push_token_replaces_that_of_the_device(client, db_session, user):
    await client.put("/me/push-token", json={"token": "old"})

    await client.put("/me/push-token", json={"token": "new"})

    assert await list_push_tokens(db_session) == [(user.id, "new")]


async def test_push_token_moves_to_the_latest_account(client, other_client, db_session, other_user):
    await client.put("/me/push-token", json={"token": "shared"})

    await other_client.put("/me/push-token", json={"token": "shared"})

    assert await list_push_tokens(db_session) == [(other_user.id, "shared")]


async def test_push_token_is_removed_with_its_auth_session(client, db_session):
    (await client.put("/me/push-token", json={"token": "token"})).raise_for_status()

    await db_session.execute(delete(AuthSession))

    assert await db_session.scalar(select(PushToken)) is None
