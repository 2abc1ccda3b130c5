import asyncio
from datetime import timedelta

import pytest

from tests.api_client import get_error
from tests.auth.auth_requests import (
    create_client_from_response,
    redeem_code,
    request_code,
    sign_in_by_link,
)
from tests.factories.records import mark_deleted


@pytest.fixture
async def code(anonymous_client, gateways):
    return await request_code(anonymous_client, gateways)


async def test_link_signs_in_to_the_account_of_its_address(anonymous_client, code, user):
    assert (await redeem_code(anonymous_client, code)).json()["userId"] == str(user.id)


async def test_link_to_a_new_address_creates_a_verified_account(anonymous_client, app, code):
    client = create_client_from_response(app, await redeem_code(anonymous_client, code))

    expected_fields = {"email": "rider@example.com", "isEmailVerified": True, "hasPassword": False}
    assert (await client.get("/me")).json().items() >= expected_fields.items()


async def test_link_does_not_restore_a_deleted_account(anonymous_client, code, db_session, user):
    await mark_deleted(db_session, user)

    assert (await redeem_code(anonymous_client, code)).json()["userId"] != str(user.id)


async def test_used_code_returns_410(anonymous_client, code):
    await redeem_code(anonymous_client, code)

    assert get_error(await redeem_code(anonymous_client, code)) == (410, "link_expired")


async def test_concurrent_requests_use_a_code_once(anonymous_client, code):
    responses = await asyncio.gather(*(redeem_code(anonymous_client, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 410, 410]


@pytest.mark.parametrize(("elapsed_s", "expected_status"), [(899, 200), (900, 410)])
async def test_code_lasts_15_minutes(anonymous_client, clock, code, elapsed_s, expected_status):
    clock.now += timedelta(seconds=elapsed_s)

    assert (await redeem_code(anonymous_client, code)).status_code == expected_status


async def test_requesting_a_link_leaves_earlier_ones_valid(anonymous_client, code, gateways):
    await request_code(anonymous_client, gateways)

    assert (await redeem_code(anonymous_client, code)).status_code == 200


async def test_using_a_link_revokes_the_others_to_its_address(anonymous_client, code, gateways):
    await sign_in_by_link(anonymous_client, gateways)

    assert (await redeem_code(anonymous_client, code)).status_code == 410


async def test_preview_returns_address_and_purpose(anonymous_client, code):
    response = await anonymous_client.post("/auth/email-link/preview", json={"code": code})

    assert response.json() == {"email": "rider@example.com", "purpose": "signIn"}


async def test_neither_page_nor_preview_uses_the_code(anonymous_client, code):
    await anonymous_client.get("/open/email-link", params={"code": code})
    await anonymous_client.post("/auth/email-link/preview", json={"code": code})

    assert (await redeem_code(anonymous_client, code)).status_code == 200


async def test_page_links_to_the_app_with_the_code_encoded(anonymous_client):
    response = await anonymous_client.get("/open/email-link", params={"code": 'a"&b'})

    assert 'href="hovtakt://email-link?code=a%22%26b"' in response.text
