import asyncio
from datetime import timedelta

from tests.api_client import get_error
from tests.auth.auth_requests import sign_in
from tests.factories.records import mark_deleted
from tests.factories.users import create_user


async def fail_sign_ins(client, attempt_count):
    return await asyncio.gather(*(sign_in(client, password="wrong") for _ in range(attempt_count)))


async def test_sign_in_ignores_case_and_surrounding_spaces(anonymous_client, user):
    response = await sign_in(anonymous_client, email="  Rider@EXAMPLE.com ")

    assert response.json()["userId"] == str(user.id)


async def test_sign_in_refuses_a_wrong_password(anonymous_client, user):
    response = await sign_in(anonymous_client, password="wrong")

    assert get_error(response) == (401, "invalid_credentials")


async def test_unknown_address_gets_the_same_response_as_a_wrong_password(anonymous_client, user):
    wrong_password_response = await sign_in(anonymous_client, password="wrong")

    response = await sign_in(anonymous_client, email="unknown@example.com")

    assert response.json() == wrong_password_response.json()


async def test_sign_in_refuses_an_account_without_a_password(anonymous_client, db_session):
    user = await create_user(db_session, password_hash=None)

    response = await sign_in(anonymous_client, email=user.email)

    assert get_error(response) == (401, "invalid_credentials")


async def test_sign_in_refuses_a_deleted_account(anonymous_client, db_session, user):
    await mark_deleted(db_session, user)

    assert get_error(await sign_in(anonymous_client)) == (401, "invalid_credentials")


async def test_ten_failures_block_the_correct_password(anonymous_client, user):
    await fail_sign_ins(anonymous_client, 10)

    response = await sign_in(anonymous_client)

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "900"


async def test_concurrent_failures_stay_within_the_limit(anonymous_client, user):
    responses = await fail_sign_ins(anonymous_client, 12)

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 2


async def test_rate_limit_ends_after_15_minutes(anonymous_client, clock, user):
    await fail_sign_ins(anonymous_client, 10)
    clock.now += timedelta(minutes=15)

    assert (await sign_in(anonymous_client)).status_code == 200


async def test_rate_limit_applies_per_address(anonymous_client, user, other_user):
    await fail_sign_ins(anonymous_client, 10)

    assert (await sign_in(anonymous_client, email=other_user.email)).status_code == 200


async def test_successful_sign_in_does_not_count_toward_the_limit(anonymous_client, user):
    await fail_sign_ins(anonymous_client, 9)
    await sign_in(anonymous_client)

    assert (await sign_in(anonymous_client)).status_code == 200
