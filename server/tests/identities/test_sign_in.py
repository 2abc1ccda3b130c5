from dataclasses import replace

import pytest

from hovtakt.identities.service import revoke_provider_tokens
from tests.api_client import get_error
from tests.auth.auth_requests import ACCOUNT_DEFAULTS, create_client_from_response, sign_in
from tests.factories.records import mark_deleted

IDENTITY_TOKEN = "subject-1 rider@example.com"


async def sign_in_with_apple(client, token=IDENTITY_TOKEN):
    body = {"identityToken": token, "authorizationCode": "code-1", "nonce": "nonce-1"}
    return await client.post("/auth/platform", json=body | ACCOUNT_DEFAULTS)


async def sign_in_with_google(client, token=IDENTITY_TOKEN):
    return await client.post("/auth/google", json={"identityToken": token, **ACCOUNT_DEFAULTS})


for_each_provider = pytest.mark.parametrize(
    "sign_in_with_provider", [sign_in_with_apple, sign_in_with_google]
)


def replace_gateways(app, **overrides):
    resources = app.state.resources
    app.state.resources = replace(resources, gateways=replace(resources.gateways, **overrides))


@for_each_provider
async def test_new_identity_creates_a_verified_account(
    anonymous_client, app, sign_in_with_provider
):
    client = create_client_from_response(app, await sign_in_with_provider(anonymous_client))

    expected_fields = {"email": "rider@example.com", "isEmailVerified": True, "displayName": None}
    assert (await client.get("/me")).json().items() >= expected_fields.items()


@for_each_provider
async def test_identity_joins_a_verified_account(anonymous_client, user, sign_in_with_provider):
    result = (await sign_in_with_provider(anonymous_client)).json()

    assert (result["userId"], result["isPasswordRevoked"]) == (str(user.id), False)


@for_each_provider
@pytest.mark.usefixtures("unverified_user")
async def test_identity_revokes_the_credentials_of_an_unverified_account(
    anonymous_client, client, sign_in_with_provider
):
    await sign_in_with_provider(anonymous_client)

    responses = [await client.get("/me"), await sign_in(anonymous_client)]
    assert [response.status_code for response in responses] == [401, 401]


@for_each_provider
async def test_invalid_token_returns_401(anonymous_client, sign_in_with_provider):
    response = await sign_in_with_provider(anonymous_client, "invalid")

    assert get_error(response) == (401, "invalid_identity_token")


@for_each_provider
async def test_unconfigured_provider_is_refused(anonymous_client, app, sign_in_with_provider):
    replace_gateways(app, apple=None, google=None)

    response = await sign_in_with_provider(anonymous_client)

    assert get_error(response) == (503, "provider_not_configured")


async def test_only_configured_providers_are_listed(anonymous_client, app):
    replace_gateways(app, apple=None)

    assert (await anonymous_client.get("/auth/providers")).json() == {"providers": ["google"]}


async def test_subject_keeps_its_account_after_an_address_change(
    anonymous_client, other_user, user
):
    await sign_in_with_google(anonymous_client)

    response = await sign_in_with_google(anonymous_client, f"subject-1 {other_user.email}")

    assert response.json()["userId"] == str(user.id)


async def test_equal_subjects_of_two_providers_are_unrelated(anonymous_client, user):
    await sign_in_with_google(anonymous_client)

    response = await sign_in_with_apple(anonymous_client, "subject-1 other@example.com")

    assert response.json()["userId"] != str(user.id)


async def test_identity_of_a_deleted_account_starts_a_new_one(anonymous_client, db_session, user):
    await sign_in_with_apple(anonymous_client)
    await mark_deleted(db_session, user)

    assert (await sign_in_with_apple(anonymous_client)).json()["userId"] != str(user.id)


async def test_stored_apple_token_is_revoked_once(anonymous_client, gateways, resources, user):
    await sign_in_with_apple(anonymous_client)

    for _ in range(2):
        async with resources.open_context() as context:
            await revoke_provider_tokens(context, user_id=user.id)

    assert gateways.apple.revoked_tokens == ["refresh-code-1"]
