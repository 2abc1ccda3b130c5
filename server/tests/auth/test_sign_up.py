import asyncio

import pytest

from tests.api_client import create_api_client, get_error
from tests.factories.records import mark_deleted

BODY = {
    "email": "new@example.com",
    "password": "long enough",
    "language": "en",
    "timeZone": "Atlantic/Reykjavik",
}


async def sign_up(client, **overrides):
    return await client.post("/auth/sign-up", json=BODY | overrides)


async def test_sign_up_creates_an_account_without_a_profile(app, anonymous_client):
    tokens = (await sign_up(anonymous_client, email=" New@Example.com ")).json()

    response = await create_api_client(app, tokens["accessToken"]).get("/me")

    expected_fields = {
        "id": tokens["userId"],
        "email": "new@example.com",
        "displayName": None,
        "language": "en",
        "timeZone": "Atlantic/Reykjavik",
        "defaultVisibility": "followers",
    }
    assert response.json().items() >= expected_fields.items()


async def test_sign_up_refuses_a_taken_address_in_another_case(anonymous_client, user):
    response = await sign_up(anonymous_client, email="RIDER@example.com")

    assert get_error(response) == (409, "email_taken")


async def test_sign_up_reuses_the_address_of_a_deleted_account(anonymous_client, db_session, user):
    await mark_deleted(db_session, user)

    response = await sign_up(anonymous_client, email=user.email)

    assert response.json()["userId"] != str(user.id)


async def test_concurrent_sign_ups_create_one_account(anonymous_client):
    responses = await asyncio.gather(sign_up(anonymous_client), sign_up(anonymous_client))

    assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "not-an-address"),
        ("password", "short"),
        ("password", "contains\x00nul"),
        ("language", "de"),
        ("timeZone", "Europe/Uppsala"),
    ],
)
async def test_sign_up_names_the_invalid_field(anonymous_client, field, value):
    response = await sign_up(anonymous_client, **{field: value})

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json()["details"]["fields"]) == [field]


@pytest.mark.parametrize(("suffix", "expected_status"), [("a", 200), ("b", 401)])
async def test_password_is_significant_past_72_bytes(anonymous_client, suffix, expected_status):
    await sign_up(anonymous_client, password="x" * 72 + "a")

    response = await anonymous_client.post(
        "/auth/sign-in", json={"email": BODY["email"], "password": "x" * 72 + suffix}
    )

    assert response.status_code == expected_status
