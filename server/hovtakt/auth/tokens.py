import hashlib
from datetime import timedelta
from uuid import UUID

import jwt

from hovtakt.context import Context
from hovtakt.errors import UnauthorizedError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"


def encode_access_token(context: Context, *, user_id: UUID, auth_session_id: UUID) -> str:
    claims = {
        "sub": str(user_id),
        "sid": str(auth_session_id),
        "exp": context.now + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, _load_key(context), ALGORITHM)


def decode_access_token(context: Context, access_token: str) -> UUID:
    """Return the id of the token's `AuthSession`, or raise a 401."""
    try:
        claims = jwt.decode(
            access_token,
            _load_key(context),
            algorithms=[ALGORITHM],
            # PyJWT would compare `exp` with the system time instead of the injected clock.
            options={"require": ["sid", "exp"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("access token is invalid") from error
    if claims["exp"] <= context.now.timestamp():
        raise UnauthorizedError("access token has expired")
    return UUID(claims["sid"])


def hash_token(token: str) -> str:
    """Hash a random token for storage. Its entropy makes a salt and a slow hash unnecessary."""
    return hashlib.sha256(token.encode()).hexdigest()


def _load_key(context: Context) -> jwt.Key:
    return jwt.Key.load(context.settings.secret_key.get_secret_value(), ALGORITHM)
