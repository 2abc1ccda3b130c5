import hashlib
import logging
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cached_property
from typing import Any

import httpx
import jwt
from anyio import to_thread
from pydantic import ValidationError

from hovtakt.identities.providers import (
    CLOCK_SKEW_S,
    PROVIDER_TIMEOUT_S,
    IdentityClaims,
    InvalidIdentityTokenError,
    ProviderUnavailableError,
    VerifiedIdentity,
)

logger = logging.getLogger(__name__)

APPLE_ISSUER = "https://appleid.apple.com"
CLIENT_SECRET_ALGORITHM = "ES256"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


@dataclass(frozen=True, kw_only=True)
class HttpAppleGateway:
    """Calls the Sign in with Apple REST API at `base_url`."""

    client_id: str
    team_id: str
    key_id: str
    private_key: jwt.Key
    base_url: str

    async def verify_identity(
        self, *, identity_token: str, nonce: str, authorization_code: str
    ) -> VerifiedIdentity:
        payload = await to_thread.run_sync(self._decode_token, identity_token)
        if payload.get("nonce") != hashlib.sha256(nonce.encode()).hexdigest():
            raise InvalidIdentityTokenError("identityToken does not match nonce")
        try:
            claims = IdentityClaims.model_validate(payload)
        except ValidationError as error:
            raise InvalidIdentityTokenError("identityToken has no verified address") from error
        refresh_token = await self._exchange_code(authorization_code, subject=claims.sub)
        return VerifiedIdentity(subject=claims.sub, email=claims.email, refresh_token=refresh_token)

    async def revoke_token(self, refresh_token: str) -> None:
        await self._post_form("/auth/revoke", token=refresh_token, token_type_hint="refresh_token")

    @cached_property
    def _jwks_client(self) -> jwt.PyJWKClient:
        return jwt.PyJWKClient(f"{self.base_url}/auth/keys", timeout=PROVIDER_TIMEOUT_S)

    def _decode_token(self, token: str) -> dict[str, Any]:
        try:
            return jwt.decode(
                token,
                self._jwks_client.get_signing_key_from_jwt(token),
                algorithms=["RS256"],
                audience=self.client_id,
                issuer=APPLE_ISSUER,
                leeway=CLOCK_SKEW_S,
                options={"require": ["exp", "sub"]},
            )
        except jwt.PyJWKClientConnectionError as error:
            logger.warning("GET /auth/keys at Apple failed: %s", error)
            raise ProviderUnavailableError("Apple's signing keys are unavailable") from error
        except jwt.PyJWTError as error:
            raise InvalidIdentityTokenError(f"identityToken: {type(error).__name__}") from error

    async def _exchange_code(self, code: str, *, subject: str) -> str:
        """Return the refresh token. Apple accepts `code` once, which also prevents a replay."""
        response = await self._post_form("/auth/token", code=code, grant_type="authorization_code")
        if response.is_error:
            raise InvalidIdentityTokenError("authorizationCode is used or expired")
        tokens: dict[str, str] = response.json()
        payload = await to_thread.run_sync(self._decode_token, tokens["id_token"])
        if payload["sub"] != subject:
            raise InvalidIdentityTokenError("authorizationCode belongs to another subject")
        return tokens["refresh_token"]

    async def _post_form(self, path: str, **fields: str) -> httpx.Response:
        """Return a success or an `invalid_grant`, Apple's answer to a spent code or token."""
        form = {"client_id": self.client_id, "client_secret": self._sign_client_secret(), **fields}
        try:
            async with httpx.AsyncClient(timeout=PROVIDER_TIMEOUT_S) as client:
                response = await client.post(self.base_url + path, data=form)
            if response.is_client_error and "invalid_grant" in response.text:
                return response
            return response.raise_for_status()
        except httpx.HTTPError as error:
            logger.warning("POST %s at Apple failed: %r", path, error)
            raise ProviderUnavailableError(f"POST {path} at Apple failed") from error

    def _sign_client_secret(self) -> str:
        now = datetime.now(UTC)
        claims = {
            "iss": self.team_id,
            "sub": self.client_id,
            "aud": APPLE_ISSUER,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode(claims, self.private_key, CLIENT_SECRET_ALGORITHM, {"kid": self.key_id})
