import pytest

from tests.api_client import create_api_client, get_error, list_item_values
from tests.factories.events import create_event
from tests.factories.identities import create_identity
from tests.factories.sessions import save_session
from tests.factories.users import PASSWORD


@pytest.fixture
async def status_request(client, user):
    preview = (await client.get("/me/deletion-preview")).json()
    return {"userId": str(user.id), "statusToken": preview["statusToken"]}


async def post_status(client, status_request):
    return await client.post("/deletion-status", json=status_request)


async def test_deletion_revokes_the_tokens_of_other_devices(client, create_client, user):
    second_client = await create_client(user)

    await client.delete("/me")

    assert get_error(await second_client.get("/me")) == (401, "unauthorized")


async def test_deletion_revokes_the_apple_token(client, db_session, gateways, user):
    await create_identity(db_session, user=user, refresh_token="apple-token")

    await client.delete("/me")

    assert gateways.apple.revoked_tokens == ["apple-token"]


async def test_deletion_hides_a_public_session_before_erasure(client, other_client, horse):
    session = await save_session(client, horse, visibility="public")

    await client.delete("/me")

    assert get_error(await other_client.get(f"/sessions/{session['id']}")) == (404, "not_found")


async def test_address_starts_an_empty_account_before_erasure(app, anonymous_client, client, horse):
    await client.delete("/me")

    login = {"email": "rider@example.com", "password": PASSWORD}
    response = await anonymous_client.post(
        "/auth/sign-up", json=login | {"language": "sv", "timeZone": "Europe/Stockholm"}
    )

    new_client = create_api_client(app, response.json()["accessToken"])
    assert list_item_values(await new_client.get("/horses"), "id") == []


async def test_joined_event_stays_without_an_organizer(client, other_client, run_erasure):
    path = await create_event(client)
    await other_client.put(f"{path}/signup")

    await client.delete("/me")
    await run_erasure()

    assert (await other_client.get(path)).json()["organizer"] is None


async def test_status_of_an_existing_account(anonymous_client, status_request):
    assert (await post_status(anonymous_client, status_request)).json() == {"isDeleted": False}


async def test_status_after_deletion(anonymous_client, client, status_request):
    await client.delete("/me")

    assert (await post_status(anonymous_client, status_request)).json() == {"isDeleted": True}


async def test_status_after_erasure(anonymous_client, client, run_erasure, status_request):
    await client.delete("/me")
    await run_erasure()

    assert (await post_status(anonymous_client, status_request)).json() == {"isDeleted": True}


async def test_status_of_another_user_returns_403(anonymous_client, other_user, status_request):
    response = await post_status(anonymous_client, status_request | {"userId": str(other_user.id)})

    assert get_error(response) == (403, "forbidden")
