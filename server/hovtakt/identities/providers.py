"""The interfaces of the identity providers. Their methods raise the errors defined here."""

from dataclasses import dataclass, field
from typing import Literal, Protocol

from pydantic import BaseModel

from hovtakt.auth.email_address import EmailAddress
from hovtakt.errors import ApiError, UnauthorizedError

PROVIDER_TIMEOUT_S = 8
CLOCK_SKEW_S = 30


class InvalidIdentityTokenError(UnauthorizedError):
    code = "invalid_identity_token"


class ProviderUnavailableError(ApiError):
    status_code = 503
    code = "provider_unavailable"


class IdentityClaims(BaseModel):
    """What an identity token must state. Apple may send `email_verified` as a string."""

    iss: str
    sub: str
    email: EmailAddress
    email_verified: Literal[True, "true"]


@dataclass(frozen=True, kw_only=True)
class VerifiedIdentity:
    subject: str
    email: str
    refresh_token: str | None = field(default=None, repr=False)


class AppleGateway(Protocol):
    async def verify_identity(
        self, *, identity_token: str, nonce: str, authorization_code: str
    ) -> VerifiedIdentity:
        """`identity_token` must hold the SHA-256 hash of `nonce`."""

    async def revoke_token(self, refresh_token: str) -> None:
        """End the rider's authorization of the app."""


class GoogleGateway(Protocol):
    async def verify_identity(self, *, identity_token: str) -> VerifiedIdentity:
        """`identity_token` must have been issued for this app."""
