"""Stand-ins for Apple and Google. Their identity token is the text `<subject> <address>`."""

from dataclasses import dataclass, field, replace

from hovtakt.identities.providers import (
    InvalidIdentityTokenError,
    ProviderUnavailableError,
    VerifiedIdentity,
)


def parse_identity_token(identity_token: str) -> VerifiedIdentity:
    subject, _, email = identity_token.partition(" ")
    if "@" not in email:
        raise InvalidIdentityTokenError("identityToken must be '<subject> <address>'")
    return VerifiedIdentity(subject=subject, email=email)


@dataclass
class FakeAppleGateway:
    revoked_tokens: list[str] = field(default_factory=list)
    is_available: bool = True

    async def verify_identity(
        self, *, identity_token: str, nonce: str, authorization_code: str
    ) -> VerifiedIdentity:
        identity = parse_identity_token(identity_token)
        return replace(identity, refresh_token=f"refresh-{authorization_code}")

    async def revoke_token(self, refresh_token: str) -> None:
        if not self.is_available:
            raise ProviderUnavailableError("is_available is False")
        self.revoked_tokens.append(refresh_token)


class FakeGoogleGateway:
    async def verify_identity(self, *, identity_token: str) -> VerifiedIdentity:
        return parse_identity_token(identity_token)
