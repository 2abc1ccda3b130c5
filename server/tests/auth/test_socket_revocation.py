import pytest

from tests.auth.auth_requests import sign_in, sign_in_by_link
from tests.factories.users import PASSWORD


@pytest.fixture
async def socket(open_socket, unverified_user, worker_urls):
    return await open_socket(worker_urls[0], unverified_user)


async def test_signed_out_verification_closes_sockets(anonymous_client, gateways, socket):
    await sign_in_by_link(anonymous_client, gateways)

    assert await socket.receive_close_code() == 4401


async def test_password_change_closes_sockets(client, socket):
    await client.put("/me/password", json={"password": "long enough", "currentPassword": PASSWORD})

    assert await socket.receive_close_code() == 4401


async def test_sign_out_closes_sockets(anonymous_client, socket):
    refresh_token = (await sign_in(anonymous_client)).json()["refreshToken"]

    await anonymous_client.post("/auth/sign-out", json={"refreshToken": refresh_token})

    assert await socket.receive_close_code() == 4401
