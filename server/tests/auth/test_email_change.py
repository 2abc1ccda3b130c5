import pytest

from tests.api_client import get_error
from tests.auth.auth_requests import get_latest_code, redeem_code, request_code, sign_in_by_link
from tests.factories.users import PASSWORD

pytestmark = pytest.mark.usefixtures("unverified_user")


async def change_email(client, *, email=" Correct@example.com", password=PASSWORD):
    return await client.put("/me/email", json={"email": email, "password": password})


async def test_corrected_address_is_verified_by_its_link(client, gateways):
    await change_email(client)

    await redeem_code(client, get_latest_code(gateways))

    account = (await client.get("/me")).json()
    assert (account["email"], account["isEmailVerified"]) == ("correct@example.com", True)


async def test_change_revokes_links_to_the_earlier_address(client, gateways):
    code = await request_code(client, gateways, purpose="verification")

    await change_email(client)

    assert get_error(await redeem_code(client, code)) == (410, "link_expired")


async def test_change_requires_the_password(client):
    assert get_error(await change_email(client, password="guess")) == (403, "wrong_password")


async def test_change_to_a_taken_address_returns_409(client, other_user):
    assert get_error(await change_email(client, email=other_user.email)) == (409, "email_taken")


async def test_verified_address_cannot_be_changed(client, gateways):
    await sign_in_by_link(client, gateways)

    assert get_error(await change_email(client)) == (409, "email_already_verified")
