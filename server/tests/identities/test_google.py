import pytest
from cryptography.hazmat.primitives.asymmetric import ec

from hovtakt.identities.google import HttpGoogleGateway
from hovtakt.identities.providers import (
    InvalidIdentityTokenError,
    ProviderUnavailableError,
    VerifiedIdentity,
)
from tests.certificates import create_certificate
from tests.identities.identity_tokens import (
    CLIENT_ID,
    INVALID_TOKEN_OPTIONS,
    KEY_ID,
    SIGNING_KEY,
    sign_identity_token,
)


async def verify_token(gateway, **overrides):
    token = sign_identity_token(**{"iss": "https://accounts.google.com"} | overrides)
    return await gateway.verify_identity(identity_token=token)


@pytest.fixture
def gateway(provider_server):
    provider_server.replies["/certs"] = (200, {KEY_ID: create_certificate(SIGNING_KEY)})
    return HttpGoogleGateway(client_id=CLIENT_ID, certificates_url=f"{provider_server.url}/certs")


@pytest.mark.parametrize("issuer", ["accounts.google.com", "https://accounts.google.com"])
async def test_valid_token_gives_an_identity(gateway, issuer):
    identity = await verify_token(gateway, iss=issuer)

    assert identity == VerifiedIdentity(subject="subject-1", email="rider@example.com")


@pytest.mark.parametrize("case_name", INVALID_TOKEN_OPTIONS)
async def test_invalid_token_is_rejected(gateway, case_name):
    with pytest.raises(InvalidIdentityTokenError):
        await verify_token(gateway, **INVALID_TOKEN_OPTIONS[case_name])


async def test_algorithm_that_does_not_fit_the_certificate_is_rejected(gateway):
    with pytest.raises(InvalidIdentityTokenError):
        await verify_token(gateway, key=ec.generate_private_key(ec.SECP256R1()), algorithm="ES256")


async def test_malformed_token_is_rejected(gateway):
    with pytest.raises(InvalidIdentityTokenError):
        await gateway.verify_identity(identity_token="not.a.tökén")


async def test_failure_at_google_is_reported_as_unavailable(gateway, provider_server):
    provider_server.replies["/certs"] = (500, {})

    with pytest.raises(ProviderUnavailableError):
        await verify_token(gateway)
