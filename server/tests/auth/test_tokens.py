import asyncio
from datetime import timedelta

import jwt
import pytest
from sqlalchemy import text

from hovtakt.auth.service import start_auth_session
from tests.api_client import create_api_client, get_error
from tests.factories.records import mark_deleted


@pytest.fixture
async def tokens(resources, user):
    async with resources.open_context() as context:
        return await start_auth_session(context, user_id=user.id)


async def post_refresh(client, refresh_token):
    return await client.post("/auth/refresh", json={"refreshToken": refresh_token})


async def rotate_token(client, refresh_token):
    return (await post_refresh(client, refresh_token)).json()["refreshToken"]


async def test_access_token_expires_after_15_minutes(client, clock):
    clock.now += timedelta(minutes=15)

    assert get_error(await client.get("/me")) == (401, "unauthorized")


async def test_access_token_signed_with_another_key_is_refused(app, tokens):
    claims = jwt.decode(tokens.access_token, options={"verify_signature": False})
    client = create_api_client(app, jwt.encode(claims, jwt.Key.load("x" * 32, "HS256")))

    assert get_error(await client.get("/me")) == (401, "unauthorized")


async def test_access_token_of_a_deleted_account_is_refused(client, db_session, user):
    await mark_deleted(db_session, user)

    assert get_error(await client.get("/me")) == (401, "unauthorized")


async def test_refresh_returns_a_valid_access_token(app, anonymous_client, clock, tokens):
    clock.now += timedelta(days=30)

    response = await post_refresh(anonymous_client, tokens.refresh_token)

    client = create_api_client(app, response.json()["accessToken"])
    assert (await client.get("/me")).status_code == 200


async def test_late_retry_of_a_refresh_returns_the_same_token(anonymous_client, clock, tokens):
    lost_token = await rotate_token(anonymous_client, tokens.refresh_token)
    clock.now += timedelta(days=200)

    assert await rotate_token(anonymous_client, tokens.refresh_token) == lost_token


async def test_concurrent_refreshes_return_the_same_token(anonymous_client, tokens):
    first_token, second_token = await asyncio.gather(
        rotate_token(anonymous_client, tokens.refresh_token),
        rotate_token(anonymous_client, tokens.refresh_token),
    )

    assert first_token == second_token


async def test_refresh_token_is_refused_once_its_successor_is_used(anonymous_client, tokens):
    next_token = await rotate_token(anonymous_client, tokens.refresh_token)
    await rotate_token(anonymous_client, next_token)

    response = await post_refresh(anonymous_client, tokens.refresh_token)

    assert get_error(response) == (401, "unauthorized")


async def test_refresh_token_expires_after_a_year_without_use(anonymous_client, clock, tokens):
    clock.now += timedelta(days=365)

    assert (await post_refresh(anonymous_client, tokens.refresh_token)).status_code == 401


async def test_refresh_token_is_not_stored_in_plain_text(db_session, tokens):
    row_text = await db_session.scalar(text("SELECT auth_sessions::text FROM auth_sessions"))

    assert tokens.refresh_token not in row_text


async def test_sign_out_revokes_both_tokens(app, tokens):
    client = create_api_client(app, tokens.access_token)

    await client.post("/auth/sign-out", json={"refreshToken": tokens.refresh_token})

    assert (await client.get("/me")).status_code == 401
    assert (await post_refresh(client, tokens.refresh_token)).status_code == 401


async def test_sign_out_leaves_other_devices_signed_in(anonymous_client, client, tokens):
    await anonymous_client.post("/auth/sign-out", json={"refreshToken": tokens.refresh_token})

    assert (await client.get("/me")).status_code == 200
