import logging
from dataclasses import dataclass
from functools import partial

from anyio import to_thread
from google.auth.exceptions import TransportError
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_token

from hovtakt.identities.providers import (
    CLOCK_SKEW_S,
    PROVIDER_TIMEOUT_S,
    IdentityClaims,
    InvalidIdentityTokenError,
    ProviderUnavailableError,
    VerifiedIdentity,
)

logger = logging.getLogger(__name__)

GOOGLE_CERTIFICATES_URL = "https://www.googleapis.com/oauth2/v1/certs"
GOOGLE_ISSUERS = {"accounts.google.com", "https://accounts.google.com"}


@dataclass(frozen=True, kw_only=True)
class HttpGoogleGateway:
    client_id: str
    certificates_url: str

    async def verify_identity(self, *, identity_token: str) -> VerifiedIdentity:
        try:
            claims = await to_thread.run_sync(self._decode_token, identity_token)
        except TransportError as error:
            logger.warning("GET %s failed: %s", self.certificates_url, error)
            raise ProviderUnavailableError("Google's certificates are unavailable") from error
        # google-auth raises TypeError for a header whose algorithm does not fit the certificate.
        except (ValueError, TypeError) as error:
            raise InvalidIdentityTokenError(f"identityToken: {type(error).__name__}") from error
        if claims.iss not in GOOGLE_ISSUERS:
            raise InvalidIdentityTokenError(f"identityToken has the issuer {claims.iss!r}")
        return VerifiedIdentity(subject=claims.sub, email=claims.email)

    def _decode_token(self, token: str) -> IdentityClaims:
        payload = verify_token(
            token,
            partial(Request(), timeout=PROVIDER_TIMEOUT_S),  # type: ignore[arg-type]
            audience=self.client_id,
            certs_url=self.certificates_url,
            clock_skew_in_seconds=CLOCK_SKEW_S,
        )
        return IdentityClaims.model_validate(payload)
