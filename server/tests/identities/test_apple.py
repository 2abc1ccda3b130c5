import hashlib

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from jwt.algorithms import RSAAlgorithm

from hovtakt.identities.apple import HttpAppleGateway
from hovtakt.identities.providers import (
    InvalidIdentityTokenError,
    ProviderUnavailableError,
    VerifiedIdentity,
)
from tests.identities.identity_tokens import (
    CLIENT_ID,
    INVALID_TOKEN_OPTIONS,
    KEY_ID,
    SIGNING_KEY,
    sign_identity_token,
)

ISSUER = "https://appleid.apple.com"
TEAM_KEY = ec.generate_private_key(ec.SECP256R1())


def sign_token(**overrides):
    claims = {"iss": ISSUER, "nonce": hashlib.sha256(b"nonce-1").hexdigest()}
    return sign_identity_token(**claims | overrides)


async def verify_token(gateway, token):
    return await gateway.verify_identity(
        identity_token=token, nonce="nonce-1", authorization_code="code-1"
    )


@pytest.fixture
def gateway(provider_server):
    jwk = RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
    provider_server.replies = {
        "/auth/keys": (200, {"keys": [jwk | {"kid": KEY_ID, "alg": "RS256", "use": "sig"}]}),
        "/auth/token": (200, {"refresh_token": "refresh-1", "id_token": sign_token()}),
        "/auth/revoke": (200, {}),
    }
    return HttpAppleGateway(
        client_id=CLIENT_ID,
        team_id="TEAM1",
        key_id="TEAMKEY1",
        private_key=jwt.Key.load(TEAM_KEY, "ES256"),
        base_url=provider_server.url,
    )


@pytest.mark.parametrize("email_verified", [True, "true"])
async def test_valid_token_gives_an_identity(gateway, email_verified):
    identity = await verify_token(gateway, sign_token(email_verified=email_verified))

    assert identity == VerifiedIdentity(
        subject="subject-1", email="rider@example.com", refresh_token="refresh-1"
    )


@pytest.mark.parametrize("case_name", INVALID_TOKEN_OPTIONS)
async def test_invalid_token_is_rejected(gateway, case_name):
    with pytest.raises(InvalidIdentityTokenError):
        await verify_token(gateway, sign_token(**INVALID_TOKEN_OPTIONS[case_name]))


async def test_malformed_token_is_rejected(gateway):
    with pytest.raises(InvalidIdentityTokenError):
        await verify_token(gateway, "not.a.tökén")


@pytest.mark.parametrize("nonce", [None, "nonce-1", hashlib.sha256(b"nonce-2").hexdigest()])
async def test_token_without_the_hashed_nonce_is_rejected(gateway, nonce):
    with pytest.raises(InvalidIdentityTokenError, match="nonce"):
        await verify_token(gateway, sign_token(nonce=nonce))


async def test_used_authorization_code_is_rejected(gateway, provider_server):
    provider_server.replies["/auth/token"] = (400, {"error": "invalid_grant"})

    with pytest.raises(InvalidIdentityTokenError, match="used or expired"):
        await verify_token(gateway, sign_token())


async def test_authorization_code_of_another_subject_is_rejected(gateway):
    with pytest.raises(InvalidIdentityTokenError, match="another subject"):
        await verify_token(gateway, sign_token(sub="subject-2"))


@pytest.mark.parametrize(
    ("path", "reply"),
    [
        ("/auth/keys", (500, {})),
        ("/auth/token", (500, {})),
        ("/auth/token", (400, {"error": "invalid_client"})),
    ],
)
async def test_failure_at_apple_is_reported_as_unavailable(gateway, provider_server, path, reply):
    provider_server.replies[path] = reply

    with pytest.raises(ProviderUnavailableError):
        await verify_token(gateway, sign_token())


async def test_revocation_posts_the_refresh_token(gateway, provider_server):
    await gateway.revoke_token("refresh-1")

    expected_fields = {
        "client_id": CLIENT_ID,
        "token": "refresh-1",
        "token_type_hint": "refresh_token",
    }
    assert provider_server.forms["/auth/revoke"].items() >= expected_fields.items()


async def test_client_secret_is_signed_with_the_team_key(gateway, provider_server):
    await gateway.revoke_token("refresh-1")

    secret = jwt.decode_complete(
        provider_server.forms["/auth/revoke"]["client_secret"],
        jwt.Key.load(TEAM_KEY.public_key(), "ES256"),
        algorithms=["ES256"],
        audience=ISSUER,
        issuer="TEAM1",
    )
    assert (secret["header"]["kid"], secret["payload"]["sub"]) == ("TEAMKEY1", CLIENT_ID)
