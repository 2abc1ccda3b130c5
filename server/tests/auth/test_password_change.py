from datetime import timedelta

import pytest

from tests.api_client import get_error
from tests.auth.auth_requests import (
    create_client_from_response,
    redeem_code,
    request_code,
    sign_in,
    sign_in_by_link,
)
from tests.factories.users import PASSWORD

NEW_PASSWORD = "a new password"


async def change_password(client, *, current_password=None):
    body = {"password": NEW_PASSWORD, "currentPassword": current_password}
    return await client.put("/me/password", json=body)


@pytest.fixture
async def reset_response(anonymous_client, gateways, user):
    return await sign_in_by_link(anonymous_client, gateways, purpose="passwordReset")


@pytest.fixture
def reset_client(app, reset_response):
    return create_client_from_response(app, reset_response)


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 401)])
async def test_new_password_replaces_the_current_one(client, password, expected_status):
    await change_password(client, current_password=PASSWORD)

    assert (await sign_in(client, password=password)).status_code == expected_status


async def test_wrong_current_password_returns_403(client):
    response = await change_password(client, current_password="guess")

    assert get_error(response) == (403, "wrong_password")


async def test_guesses_at_the_current_password_are_limited(client):
    for _ in range(10):
        await change_password(client, current_password="guess")

    assert (await change_password(client, current_password=PASSWORD)).status_code == 429


async def test_change_signs_out_only_the_other_devices(client, create_client, user):
    other_device = await create_client(user)

    await change_password(client, current_password=PASSWORD)

    statuses = [(await device.get("/me")).status_code for device in (client, other_device)]
    assert statuses == [200, 401]


async def test_change_revokes_outstanding_links(anonymous_client, client, gateways):
    code = await request_code(anonymous_client, gateways)

    await change_password(client, current_password=PASSWORD)

    assert (await redeem_code(anonymous_client, code)).status_code == 410


async def test_token_alone_cannot_set_a_first_password(anonymous_client, app, gateways):
    client = create_client_from_response(app, await sign_in_by_link(anonymous_client, gateways))

    assert get_error(await change_password(client)) == (403, "password_reset_expired")


async def test_reset_link_sets_a_password_without_the_current_one(reset_client):
    await change_password(reset_client)

    assert (await sign_in(reset_client, password=NEW_PASSWORD)).status_code == 200


async def test_reset_link_allows_one_change(reset_client):
    await change_password(reset_client)

    assert get_error(await change_password(reset_client)) == (403, "password_reset_expired")


@pytest.mark.usefixtures("reset_client")
async def test_reset_link_allows_no_change_on_another_device(client):
    assert get_error(await change_password(client)) == (403, "password_reset_expired")


async def test_reset_expires_after_15_minutes(anonymous_client, app, clock, reset_response):
    clock.now += timedelta(minutes=15)
    body = {"refreshToken": reset_response.json()["refreshToken"]}
    refresh_response = await anonymous_client.post("/auth/refresh", json=body)

    response = await change_password(create_client_from_response(app, refresh_response))

    assert get_error(response) == (403, "password_reset_expired")
