import time

import jwt

from tests.certificates import generate_rsa_key

CLIENT_ID = "se.hovtakt.app"
KEY_ID = "key-1"
SIGNING_KEY = generate_rsa_key()

# Arguments of `sign_identity_token` that both providers must reject.
INVALID_TOKEN_OPTIONS = {
    "wrong_audience": {"aud": "com.example.other"},
    "missing_audience": {"aud": None},
    "wrong_issuer": {"iss": "https://issuer.example"},
    "wrong_signature": {"key": generate_rsa_key()},
    "unknown_key_id": {"key_id": "key-2"},
    "symmetric_algorithm": {"key": "k" * 32, "algorithm": "HS256"},
    "expired": {"iat": 1_700_000_000, "exp": 1_700_000_600},
    "unverified_address": {"email_verified": False},
    "unverified_address_as_string": {"email_verified": "false"},
    "missing_verification": {"email_verified": None},
    "missing_address": {"email": None},
}


def sign_identity_token(*, key=SIGNING_KEY, key_id=KEY_ID, algorithm="RS256", **overrides):
    """An override of None removes that claim."""
    now_s = int(time.time())
    claims = {
        "aud": CLIENT_ID,
        "sub": "subject-1",
        "iat": now_s,
        "exp": now_s + 600,
        "email": "Rider@example.com",
        "email_verified": True,
    } | overrides
    payload = {name: value for name, value in claims.items() if value is not None}
    return jwt.encode(payload, jwt.Key.load(key, algorithm), algorithm, {"kid": key_id})
